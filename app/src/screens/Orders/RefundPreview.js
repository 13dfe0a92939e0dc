import { walletShareOfRefund } from '@potli/rules/refunds.js';
import { useTranslation } from 'react-i18next';
import { AmountRow, BandedCard, Divider, Text } from '../../components';

/** `refund` is what `returnRefund` gives. */
export function RefundPreview({ order, refund }) {
  const { t } = useTranslation('orders');
  const payment = order.payments.find(({ id }) => id === order.paymentId);
  const walletP = walletShareOfRefund(payment, refund.refundP);
  const rowsOf = amounts =>
    amounts
      .filter(([, amountP]) => amountP !== 0)
      .map(([label, amountP]) => (
        <AmountRow key={label} label={label} amountP={amountP} />
      ));
  return (
    <BandedCard icon="cash-refund" title={t('return.yourRefund')}>
      {rowsOf([
        [t('bill.goods'), refund.goodsP],
        [t('bill.delivery'), refund.deliveryFeeP],
        [t('return.cashback'), -refund.cashbackP],
        [t('return.alreadyRefunded'), -refund.alreadyRefundedP],
      ])}
      <Divider />
      <AmountRow total label={t('return.refund')} amountP={refund.refundP} />
      {rowsOf([
        [t('refunds.to.wallet'), walletP],
        [t('refunds.to.bank'), refund.refundP - walletP],
      ])}
      <Text variant="caption" color="quiet">
        {t('return.when')}
      </Text>
    </BandedCard>
  );
}
