import { discountPercent, formatRupees } from '@potli/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { i18n } from '../../i18n';
import { Amount } from '../Amount';
import { Text } from '../Text';

/** "20% off", or '' at the full price. */
export function discountWords({ priceP, mrpP }) {
  const percent = discountPercent(mrpP, priceP);
  return percent > 0 ? i18n.t('product:percentOff', { percent }) : '';
}

export const Mrp = ({ mrpP, variant = 'caption', color = 'quiet' }) => (
  <Text
    struck
    variant={variant}
    color={color}
    aria-label={`${i18n.t('product:mrp')} ${formatRupees(mrpP)}`}
  >
    {formatRupees(mrpP)}
  </Text>
);

/** The law wants this beside every price cut that is announced. */
export const LowestPrice = ({ deal, color = 'quiet' }) => (
  <Text variant="caption" color={color}>
    {i18n.t('product:deal.lowest', { priceP: deal.lowestPriceP })}
  </Text>
);

/** The price, and beside it the MRP struck out when that is higher. */
export const Price = ({ priceP, mrpP }) => (
  <View style={styles.price}>
    <Amount amountP={priceP} />
    {mrpP > priceP && <Mrp mrpP={mrpP} />}
  </View>
);

const styles = StyleSheet.create({
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
