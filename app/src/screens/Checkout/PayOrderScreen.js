import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders';
import {
  ErrorNotice,
  Notice,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { PayButton, PayMethodPicker } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { useAttempt } from '../../hooks/useAttempt';
import { useMethodChoice } from '../../hooks/useMethodChoice';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatTime } from '../../utils/dates';
import { AmountToPay } from './AmountToPay';
import { OrderDelivery } from './OrderDelivery';
import { OrderSummary } from './OrderSummary';
import { paymentFor, refreshIfRefused } from './usePlaceOrder';

// Ids sort by creation.
const latestOf = payments =>
  [...payments].sort((a, b) => (a.id < b.id ? 1 : -1))[0];

export function PayOrderScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const { orderId } = route.params;
  const query = useOrder(orderId);
  useRefetchOnFocus(query);
  const order = query.data;
  const isUnpaid = order?.status === 'awaitingPayment';
  const choice = useMethodChoice({
    amountP: order?.totalP,
    purpose: 'order',
    preferred: order?.payMethod,
    like: order && latestOf(order.payments),
  });
  const { makeAttempt } = useAttempt();
  const paying = useMutation({
    mutationFn: how =>
      makeAttempt(attempt =>
        how.method === 'cod'
          ? attempt.payOnDelivery(order.id)
          : attempt.pay(paymentFor(order, how)),
      ),
    onError: refreshIfRefused,
  });

  async function pay() {
    const how = await choice.confirm();
    if (how) {
      paying.mutate(how);
    }
  }

  const placed = {
    icon: 'check-bold',
    title: t('placed.title'),
    message: t('errors.alreadyPlaced'),
    action: {
      label: t('placed.track'),
      onPress: () => navigation.popTo(Routes.Order, { id: orderId }),
    },
  };
  const expired = {
    icon: 'timer-sand-complete',
    title: t('payOrder.expired'),
    message: t('errors.orderExpired'),
    action: {
      label: t('payOrder.toCart'),
      onPress: () => navigation.popTo(Routes.Cart),
    },
  };
  const footer = isUnpaid && (
    <>
      <ErrorNotice error={paying.error} />
      <AmountToPay
        totalP={order.totalP}
        feeP={order.deliveryFeeP}
        choice={choice}
      />
      <PayButton choice={choice} loading={paying.isPending} onPress={pay} />
    </>
  );

  return (
    <Screen title={t('payOrder.title')} footer={footer}>
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} height={240} />}
        isEmpty={() => !isUnpaid}
        empty={order?.placedAt ? placed : expired}
      >
        {({ payBy }) => (
          <>
            <Notice
              tone="neutral"
              icon="timer-sand"
              title={t('payOrder.held', { time: formatTime(payBy) })}
              message={t('payOrder.choose')}
            />
            <OrderDelivery order={order} />
            <PayMethodPicker choice={choice} />
            <OrderSummary order={order} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
