import { useMutation } from '@tanstack/react-query';
import { refreshAfterPayment } from '../../api/afterPayment';
import { confirmRepeat } from '../../api/repeats';
import { useAttempt } from '../../hooks/useAttempt';

/** After a refusal, the stock, prices, slots or wallet on the screen are out of date. */
export const refreshIfRefused = error =>
  error.isRefusal && refreshAfterPayment({ purpose: 'order' });

export const paymentFor = (order, how) => ({
  purpose: 'order',
  refId: order.id,
  amountP: order.totalP,
  ...how,
});

/** A mutation of `{request, how}`. */
export function usePlaceOrder(pendingPaymentId) {
  const { makeAttempt } = useAttempt();
  return useMutation({
    mutationFn: ({ request, how }) =>
      makeAttempt(
        async ({ placeOrder, pay }) => {
          if (!(await confirmRepeat(pendingPaymentId))) {
            return;
          }
          const order = await placeOrder(request);
          if (how.method !== 'cod') {
            await pay(paymentFor(order, how));
          }
        },
        { replace: true },
      ),
    onError: refreshIfRefused,
  });
}
