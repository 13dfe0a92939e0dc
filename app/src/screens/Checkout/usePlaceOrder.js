import { useMutation } from '@tanstack/react-query';
import { refreshAfterPayment } from '../../api/afterPayment';
import { keepWhatIsLeft } from '../../api/cartStore';
import { confirmRepeat } from '../../api/repeats';
import { useAttempt } from '../../hooks/useAttempt';

// The sheet of changes explains these.
const NOT_AS_SHOWN = [
  'soldOut',
  'notEnoughStock',
  'notOnSale',
  'totalChanged',
  'orderChanged',
];

/** After a refusal, the stock, prices, slots or wallet on the screen are out of date. */
export const refreshIfRefused = error =>
  error.isRefusal && refreshAfterPayment({ purpose: 'order' });

export const paymentFor = (order, how) => ({
  purpose: 'order',
  refId: order.id,
  amountP: order.totalP,
  ...how,
});

/** `place()` orders and pays for what is on the screen at that moment, so it also serves as Retry. */
export function usePlaceOrder({ page, delivery, request, query }, choice) {
  const { makeAttempt } = useAttempt();
  const placing = useMutation({
    mutationFn: ({ steps }) => makeAttempt(steps, { replace: true }),
    onError: refreshIfRefused,
  });
  const { error, variables } = placing;
  const isComplete =
    page?.cart.lines.length > 0 &&
    !query.isPlaceholderData &&
    !delivery.missing;

  async function orderAndPay(attempt, how) {
    const order = { ...request(), payMethod: how.method };
    if (!(await confirmRepeat(page.pendingPaymentId))) {
      return;
    }
    if (!order.buyNow) {
      await keepWhatIsLeft(page.shortLines);
    }
    const made = await attempt.placeOrder(order);
    if (how.method !== 'cod') {
      await attempt.pay(paymentFor(made, how));
    }
  }

  async function place() {
    const how = isComplete && (await choice.confirm());
    // With nothing to order, the attempt still finds out what became of the one before.
    const steps = attempt => how && orderAndPay(attempt, how);
    if (how || !isComplete) {
      placing.mutate({ steps, method: how.method });
    }
  }

  const wasNotAsShown = NOT_AS_SHOWN.includes(error?.code);
  const shortIds = page?.shortLines.map(line => line.productId) ?? [];
  return {
    place,
    isPending: placing.isPending,
    problem: wasNotAsShown && !query.isError ? null : error,
    outOfStockIds: [
      ...shortIds,
      ...(error?.code === 'soldOut' ? error.productIds : []),
    ],
    canGoOn: wasNotAsShown && isComplete && variables.method === choice.method,
  };
}
