import { formatRupees } from '@potli/rules';
import { unitsIn } from '@potli/rules/cart.js';
import { cashbackAtDelivery } from '@potli/rules/refunds.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, BandedCard, Divider, Sheet } from '../../components';
import { formatDateTime } from '../../utils/dates';
import { Details } from './Details';
import { LinesAndTotal, LineTitles } from './Lines';
import { isOnItsWay } from './progress';

function HowPaid({ order }) {
  const { t } = useTranslation('orders');
  const { totalP, payMethod, payments, paymentId } = order;
  const walletP = payments.find(({ id }) => id === paymentId)?.walletP ?? 0;
  const method = t(
    `payment:methods.${walletP === totalP ? 'wallet' : payMethod}`,
  );
  if (!paymentId && !isOnItsWay(order)) {
    return <AmountRow label={method} value={t('bill.notPaid')} />;
  }
  return walletP > 0 && walletP < totalP ? (
    <AmountRow
      label={`${t('payment:methods.wallet')} + ${method}`}
      value={[walletP, totalP - walletP].map(formatRupees).join(' + ')}
    />
  ) : (
    <AmountRow label={method} amountP={totalP} />
  );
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

export function ItemsCard({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [showsDetails, setShowsDetails] = useState(false);

  function goTo(route, id) {
    setShowsDetails(false);
    navigation.navigate(route, { id });
  }
  return (
    <>
      <BandedCard
        icon="package-variant-closed"
        title={t('items', { count: unitsIn(order.lines) })}
        action={{
          label: t('bill.details'),
          onPress: () => setShowsDetails(true),
        }}
      >
        <LineTitles lines={order.lines} numberOfLines={2} />
        <LinesAndTotal
          order={order}
          caption={order.paymentId ? t('bill.totalPaid') : t('bill.total')}
        />
        <Divider />
        <HowPaid order={order} />
        <Cashback order={order} />
      </BandedCard>
      <Sheet
        visible={showsDetails}
        onClose={() => setShowsDetails(false)}
        title={t('numbered', { number: order.number })}
        subtitle={formatDateTime(order.createdAt)}
      >
        <Details order={order} goTo={goTo} />
      </Sheet>
    </>
  );
}
