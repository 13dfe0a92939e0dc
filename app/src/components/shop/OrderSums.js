import { useTranslation } from 'react-i18next';
import { Amount } from '../Amount';
import { AmountRow } from '../AmountRow';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { Text } from '../Text';

export const TotalRow = ({ label, note, totalP }) => (
  <Row accessible spread wrap>
    <Text variant="heading">
      {label}
      {note && <Text variant="caption" color="quiet">{` ${note}`}</Text>}
    </Text>
    <Amount variant="title" amountP={totalP} />
  </Row>
);

export const Saving = ({ label, amountP }) =>
  amountP > 0 && (
    <AmountRow label={label} amountP={-amountP} color="positive" />
  );

/** How `cartTotals` get from the MRP to the total. `children` are notes on the delivery fee. */
export function OrderSums({ totals, children }) {
  const { t } = useTranslation('cart');
  const { itemCount: count, deliveryFeeP } = totals;
  const free = { value: t('summary.free'), color: 'positive' };
  return (
    <>
      <AmountRow label={t('summary.mrp', { count })} amountP={totals.mrpP} />
      <Saving label={t('summary.discount')} amountP={totals.savingsP} />
      <Saving
        label={t('summary.coupon', { code: totals.coupon?.code })}
        amountP={totals.couponP}
      />
      <AmountRow
        label={t('summary.delivery')}
        amountP={deliveryFeeP}
        {...(deliveryFeeP === 0 && free)}
      />
      {children}
      <Divider />
      <TotalRow label={t('summary.total')} totalP={totals.totalP} />
    </>
  );
}
