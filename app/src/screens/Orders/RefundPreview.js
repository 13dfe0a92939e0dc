import { walletShareOfRefund } from '@potli/rules/refunds.js';
import { useTranslation } from 'react-i18next';
import { AmountRow, BandedCard, Divider, Text } from '../../components';

const rowsOf = amounts =>
  amounts
    .filter(([, amountP]) => amountP)
    .map(([label, amountP]) => (
      <AmountRow key={label} label={label} amountP={amountP} />
    ));

/** The rows between the goods' price and their refund. */
export function Adjustments({ refund }) {
  const { t } = useTranslation('orders');
  return rowsOf([
    [t('bill.coupon'), -refund.couponP],
    [t('bill.delivery'), refund.deliveryFeeP],
    [t('return.cashback'), -refund.cashbackP],
    [t('return.alreadyRefunded'), -refund.alreadyRefundedP],
  ]);
}

/** `refund` is what `returnRefund` gives, and `when` says when it is sent. */
export function RefundPreview({ order, refund, toBank, when }) {
  const { t } = useTranslation('orders');
  const payment = order.payments.find(({ id }) => id === order.paymentId);
  const walletP = toBank ? 0 : walletShareOfRefund(payment, refund.refundP);
  return (
    <BandedCard icon="cash-refund" title={t('return.yourRefund')}>
      <AmountRow label={t('bill.goods')} amountP={refund.goodsP} />
      <Adjustments refund={refund} />
      <Divider />
      <AmountRow total label={t('return.refund')} amountP={refund.refundP} />
      {rowsOf([
        [t('refunds.to.wallet'), walletP],
        [t('refunds.to.bank'), refund.refundP - walletP],
      ])}
      <Text variant="caption" color="quiet">
        {when}
      </Text>
    </BandedCard>
  );
}
