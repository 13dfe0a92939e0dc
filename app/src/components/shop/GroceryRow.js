import { bareTitle, brandedTitle } from '@potli/rules/titles.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { prefetchProduct } from '../../api/storefront';
import { colors, radii, space } from '../../constants/theme';
import { useCurrentProduct } from '../../hooks/useCurrentProduct';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { unbroken } from '../../utils/unbroken';
import { Amount } from '../Amount';
import { ProductPicture } from '../ProductPicture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ADD_WIDTH, AddToCart } from './AddToCart';
import { PackLine } from './PackLine';
import { discountWords, Mrp } from './Price';

const PICTURE_SIZE = 76;

/** One line of a list of groceries. Together they look like one paper card. */
function Line({ product: listed, isFirst, isLast }) {
  const product = useCurrentProduct(listed);
  const open = useOpenProduct(product, { pictureSize: PICTURE_SIZE });
  const { brand, priceP, mrpP } = product;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        onPressIn={() => prefetchProduct(product.id)}
        onPress={open}
        style={styles.body}
      >
        <ProductPicture
          image={product.images[0]}
          size={PICTURE_SIZE}
          ground="canvas"
        />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {brandedTitle({ brand, title: bareTitle(product) })}
          </Text>
          <PackLine product={product} />
          <View style={styles.prices}>
            <Amount amountP={priceP} />
            {mrpP > priceP && (
              <Text variant="caption" weight="medium" color="positive">
                <Mrp mrpP={mrpP} /> {unbroken(discountWords(product))}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {(product.isGrocery || product.variantCount === 1) && (
        <AddToCart product={product} style={styles.add} />
      )}
    </View>
  );
}

export const GroceryRow = memo(Line);

const styles = StyleSheet.create({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  words: { flex: 1, alignSelf: 'stretch' },
  prices: {
    flexGrow: 1,
    minHeight: 42,
    justifyContent: 'center',
    marginRight: ADD_WIDTH + space.xs,
  },
  add: { position: 'absolute', right: space.sm, bottom: space.sm },
});
