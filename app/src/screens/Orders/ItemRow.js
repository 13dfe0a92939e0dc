import { formatRupees } from '@potli/rules';
import { grossOf } from '@potli/rules/orderPricing.js';
import { brandedTitle } from '@potli/rules/titles.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Amount, Row, Text, Touchable } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';
import { variantFacts } from '../../utils/variants';

/** A line of an order. With `cancelledAs`, the words for why, it is struck out. */
export function ItemRow({ line, note, cancelledAs }) {
  const navigation = useNavigation();
  const { productId, qty, priceP } = line;
  const ink = cancelledAs ? 'quiet' : 'navy';
  const facts = [
    ...variantFacts(line),
    qty > 1 && `${qty} × ${formatRupees(priceP)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate(Routes.Product, { id: productId })}
    >
      <ProductPicture
        image={line.image}
        size={64}
        ground="canvas"
        style={cancelledAs && styles.faded}
      />
      <View style={styles.words}>
        <Text variant="label" color={ink} numberOfLines={2}>
          {brandedTitle(line)}
        </Text>
        <Row spread wrap style={styles.figures}>
          <Text variant="caption" color="quiet" style={styles.facts}>
            {facts}
          </Text>
          {cancelledAs ? (
            <Text struck color={ink}>
              {formatRupees(grossOf(line))}
            </Text>
          ) : (
            <Amount variant="strong" amountP={grossOf(line)} />
          )}
        </Row>
        {Boolean(note) && (
          <Text variant="caption" color="quiet">
            {note}
          </Text>
        )}
        {cancelledAs && (
          <View style={styles.cancelled}>
            <Text variant="caption" weight="medium" color="negative">
              {cancelledAs}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  figures: { rowGap: 0 },
  facts: { flexShrink: 1 },
  faded: { opacity: 0.45 },
  cancelled: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.negativeGround,
  },
});
