import { cardTitle } from '@potli/rules/titles.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../api/serverClock';
import { prefetchProduct } from '../../api/storefront';
import { colors, space } from '../../constants/theme';
import { useCurrentProduct } from '../../hooks/useCurrentProduct';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { whyUnavailable } from '../../utils/availability';
import { dealTime } from '../../utils/deals';
import { ProductPicture } from '../ProductPicture';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AddPack } from './AddPack';
import { PackLine } from './PackLine';
import { discountWords, LowestPrice, Price } from './Price';
import { RatingPill } from './RatingPill';
import { WishButton } from './WishButton';

const TALL = 4 / 3;

/** `asDeal` shows the price of a deal that has yet to open, and says when it does. */
function Card({ product: listed, width, isTall, asDeal, style }) {
  const { t } = useTranslation('product');
  const product = useCurrentProduct(listed);
  const open = useOpenProduct(product, { pictureSize: width });
  const { brand, mrpP, stock, deal, isGrocery } = product;
  const isUpcoming = asDeal && deal?.isOpen === false;
  const { priceP } = isUpcoming ? deal : product;
  const discount = stock > 0 ? discountWords({ priceP, mrpP }) : '';
  return (
    <View style={[{ width }, style]}>
      <Touchable
        onPressIn={() => prefetchProduct(product.id)}
        onPress={open}
        style={styles.body}
      >
        <View>
          <ProductPicture
            image={product.images[0]}
            size={width}
            radius="product"
            style={[
              styles.picture,
              isTall ? { height: Math.round(width * TALL) } : styles.square,
              stock === 0 && styles.faded,
            ]}
          />
          {!asDeal && <RatingPill product={product} />}
          {stock === 0 && (
            <StatusPill
              tone="negative"
              label={whyUnavailable(product)}
              style={styles.pill}
            />
          )}
          {asDeal && discount !== '' && (
            <StatusPill tone="positive" label={discount} style={styles.pill} />
          )}
        </View>
        <View style={styles.words}>
          <View style={styles.top}>
            <Text variant="strong" numberOfLines={1} style={styles.brand}>
              {brand}
            </Text>
            {!asDeal && discount !== '' && (
              <Text variant="caption" weight="medium" color="positive">
                {discount}
              </Text>
            )}
          </View>
          <Text
            variant={brand ? 'caption' : 'label'}
            color={brand ? 'quiet' : 'navy'}
            numberOfLines={2}
          >
            {cardTitle(product)}
          </Text>
          {isGrocery && <PackLine product={{ ...product, priceP }} />}
          <Price priceP={priceP} mrpP={mrpP} />
          {deal && (asDeal || deal.applies) && <LowestPrice deal={deal} />}
          {isUpcoming && (
            <Text variant="caption" weight="medium" color="caution">
              {t('shop:startsAt', {
                time: dealTime(deal.startsAt, serverNow()),
              })}
            </Text>
          )}
        </View>
      </Touchable>
      <WishButton product={product} style={styles.heart} />
      {isGrocery && !asDeal && <AddPack key={product.id} product={product} />}
    </View>
  );
}

export const ProductCard = memo(Card);

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  picture: { borderWidth: 1, borderColor: colors.hairline },
  square: { padding: space.lg },
  faded: { opacity: 0.5 },
  pill: { position: 'absolute', top: space.md, left: space.sm },
  heart: { top: 0, right: 0 },
  words: { paddingTop: space.sm, paddingHorizontal: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  brand: { flex: 1 },
});
