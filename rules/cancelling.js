import { sumOf } from './money.js';
import { grossOf, orderTotals, unitsOf } from './orderPricing.js';
import { goodwillOutstanding, qtyIn } from './refunds.js';

// An order's lines and totals are always what will ship. What was taken off is in its `cancellations`.

export const cancelledLines = ({ cancellations = [] }) =>
  cancellations.flatMap(entry => entry.lines);

function asOrdered(order, line) {
  const parts = [line, ...cancelledLines(order)].filter(
    ({ productId }) => productId === line.productId,
  );
  return {
    ...line,
    qty: sumOf(parts, part => part.qty),
    couponP: sumOf(parts, part => part.couponP),
  };
}

/**
 * What cancelling `units` does: the `lines` that go, the `rest`, the `amountP` by which the order
 * falls, and the refund as `returnRefund` gives it.
 */
export function cancellationOf(order, units) {
  const split = order.lines.map(line => {
    const ordered = asOrdered(order, line);
    const from = ordered.qty - line.qty;
    const to = from + qtyIn(units, line);
    return [unitsOf(ordered, from, to), unitsOf(ordered, to, ordered.qty)];
  });
  const [lines, rest] = [0, 1].map(side =>
    split.map(pair => pair[side]).filter(line => line.qty > 0),
  );
  const { subtotalP, couponP, deliveryFeeP, totalP } = orderTotals(
    lines,
    rest.length === 0 ? order.deliveryFeeP : 0,
  );
  const alreadyRefundedP = Math.min(totalP, goodwillOutstanding(order));
  return {
    lines,
    rest,
    amountP: totalP,
    goodsP: subtotalP,
    couponP,
    deliveryFeeP,
    cashbackP: 0,
    alreadyRefundedP,
    refundP: order.paidP > 0 ? totalP - alreadyRefundedP : 0,
  };
}

/** The minimum that the order relied on and that `rest` would miss, as `{code, minimumP}`, if any. */
export function minimumMissedBy(order, rest) {
  const minimums = [
    {
      code: 'belowFreeDelivery',
      minimumP: order.freeDeliveryMinimumP,
      countedOf: grossOf,
    },
    {
      code: 'belowCouponMinimum',
      minimumP: order.couponMinimumP,
      countedOf: line => (line.bearsCoupon ? grossOf(line) : 0),
    },
  ];
  const isMissed = ({ minimumP, countedOf }) =>
    sumOf(rest, countedOf) < Math.min(minimumP, sumOf(order.lines, countedOf));
  return rest.length > 0 ? minimums.find(isMissed) : undefined;
}
