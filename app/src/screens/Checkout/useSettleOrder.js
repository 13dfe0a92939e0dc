import { payOnDelivery } from '../../api/checkout';
import { refreshAfterPayment } from '../../api/payments';
import { queryClient } from '../../api/queryClient';
import * as Routes from '../../constants/routes.js';
import { openSuccess, usePayment } from '../../hooks/usePayment';

/** After a refusal, the stock, prices, slots or wallet on the screen are out of date. */
export const refreshIfRefused = error =>
  error.isRefusal && queryClient.invalidateQueries();

/** Gives `settle(order, how)`, which takes an order on to its confirmation. With `replace`, paying closes this screen. */
export function useSettleOrder({ replace }) {
  const { pay } = usePayment();

  return async function settle(order, how) {
    const success = { name: Routes.OrderPlaced, params: { orderId: order.id } };
    if (how.method !== 'cod') {
      await pay(
        { purpose: 'order', refId: order.id, amountP: order.totalP, ...how },
        { success, replace },
      );
      return;
    }
    if (!order.placedAt) {
      await payOnDelivery(order.id);
    }
    openSuccess({ success });
    refreshAfterPayment();
  };
}
