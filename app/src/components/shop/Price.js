import { discountPercent, formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';

/** The price, and the MRP struck out when that is higher: beneath it, or beside it with `inline`. */
export function Price({ priceP, mrpP, variant = 'strong', inline, style }) {
  const { t } = useTranslation('product');
  return (
    <View style={[inline && styles.inline, style]}>
      <Text variant={variant}>{formatRupees(priceP)}</Text>
      {mrpP > priceP && (
        <Text
          struck
          variant="caption"
          color="quiet"
          aria-label={`${t('mrp')} ${formatRupees(mrpP)}`}
        >
          {formatRupees(mrpP)}
        </Text>
      )}
    </View>
  );
}

export function DiscountPill({ priceP, mrpP, style }) {
  const { t } = useTranslation('product');
  const percent = discountPercent(mrpP, priceP);
  return (
    percent > 0 && (
      <StatusPill
        tone="positive"
        label={t('percentOff', { percent })}
        style={style}
      />
    )
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
