import { formatRupees } from '@potli/rules';
import { cancelledLines } from '@potli/rules/cancelling.js';
import { unitsIn } from '@potli/rules/cart.js';
import { sumOf } from '@potli/rules/money.js';
import { orderTotals } from '@potli/rules/orderPricing.js';
import { isOnItsWay } from '@potli/rules/orderProgress.js';
import { cashbackAtDelivery } from '@potli/rules/refunds.js';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider } from '../../components';
import { Saving, TotalRow } from '../../components/shop';
import { bankDoubtOf } from './progress';

function HowPaid({ order }) {
  const { t } = useTranslation('orders');
  const { paidP, payMethod, payments, paymentId } = order;
  const method = t(`payment:methods.${payMethod}`);
  if (!paymentId) {
    const doubt = bankDoubtOf(order);
    const standing = doubt ? t(`bank.${doubt}.status`) : t('bill.notPaid');
    return (
      <AmountRow
        label={method}
        value={isOnItsWay(order) ? formatRupees(order.totalP) : standing}
      />
    );
  }
  const { walletP } = payments.find(({ id }) => id === paymentId);
  const rest =
    payMethod === 'cod' ? t('bill.paidInCash') : t('bill.paidWith', { method });
  return [
    [t('bill.paidWith', { method: t('payment:methods.wallet') }), walletP],
    [rest, paidP - walletP],
  ]
    .filter(([, amountP]) => amountP > 0)
    .map(([label, amountP]) => (
      <AmountRow key={label} label={label} amountP={amountP} />
    ));
}

function Cashback({ order }) {
  const { t } = useTranslation('orders');
  const [label, amountP] = isOnItsWay(order)
    ? [t('bill.cashbackToCome'), cashbackAtDelivery(order)]
    : [
        t('bill.cashbackEarned'),
        order.cashbackCreditedP - order.cashbackTakenBackP,
      ];
  return (
    amountP > 0 && (
      <AmountRow signed color="positive" label={label} amountP={amountP} />
    )
  );
}

function Total({ order }) {
  const { t } = useTranslation('orders');
  const { paidP, refundedP, totalP, invoices = [] } = order;
  const gstP = sumOf(invoices, ({ kind, taxP }) =>
    kind === 'invoice' ? taxP : -taxP,
  );
  return (
    <TotalRow
      label={refundedP > 0 ? t('bill.finalTotal') : t('bill.total')}
      note={gstP > 0 && t('bill.withGst', { gstP })}
      totalP={paidP > 0 ? paidP - refundedP : totalP}
    />
  );
}

export function BillCard({ order }) {
  const { t } = useTranslation('orders');
  const ordered = [...order.lines, ...cancelledLines(order)];
  const { subtotalP, couponP, deliveryFeeP } = orderTotals(
    ordered,
    order.deliveryFeeP,
  );
  return (
    <Card paper>
      <AmountRow
        label={t('bill.ordered', { count: unitsIn(ordered) })}
        amountP={subtotalP}
      />
      <Saving
        label={t('cart:summary.coupon', { code: order.couponCode })}
        amountP={couponP}
      />
      {deliveryFeeP > 0 && (
        <AmountRow label={t('bill.delivery')} amountP={deliveryFeeP} />
      )}
      {order.payMethod === 'cod' && (
        <Saving label={t('status.cancelled')} amountP={order.cancelledP} />
      )}
      <HowPaid order={order} />
      <Saving label={t('status.refunded')} amountP={order.refundedP} />
      <Divider />
      <Total order={order} />
      <Cashback order={order} />
    </Card>
  );
}
