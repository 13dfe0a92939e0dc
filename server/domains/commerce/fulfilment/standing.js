import { sumOf } from '../../../../rules/money.js';
import { isLate, needsRepacking } from '../../../../rules/orderProgress.js';
import {
  cashbackOwed,
  guaranteeLimit,
  qtyIn,
  returnRefund,
} from '../../../../rules/refunds.js';
import {
  canCancel,
  returnsCloseAt,
  whyNoReturn,
} from '../../../../rules/returns.js';
import { orderView } from '../orders/index.js';

const linesOf = entries => entries.flatMap(entry => entry.lines);

const dated = entry => ({ ...entry, createdAt: new Date(entry.createdAt) });

function withRefundedUnits(row) {
  const { lines, returns, guaranteeRefunds } = row;
  const returned = linesOf(
    returns.filter(({ status }) => status === 'received'),
  );
  const guaranteed = linesOf(guaranteeRefunds);
  return {
    ...orderView(row),
    lines: lines.map(line => ({
      ...line,
      returnedQty: qtyIn(returned, line),
      guaranteedQty: qtyIn(guaranteed, line),
    })),
    cashbackTakenBackP: sumOf(
      [...returns, ...guaranteeRefunds],
      entry => entry.cashbackP,
    ),
  };
}

// An open return has no amounts stored, since a guarantee refund may yet change them.
function amountsOf(order, entry) {
  if (entry.status === 'open') {
    return returnRefund(order, entry.lines);
  }
  const goodsP = sumOf(
    order.lines,
    line => line.priceP * qtyIn(entry.lines, line),
  );
  const dueP = goodsP - entry.couponP + entry.deliveryFeeP - entry.cashbackP;
  const alreadyRefundedP =
    entry.status === 'received' ? dueP - entry.refundP : 0;
  return { goodsP, alreadyRefundedP };
}

/** A row of `selectOrders`, with what follows from it at `now`. */
export function standingOf(row, now) {
  const order = withRefundedUnits(row);
  const refundableP = guaranteeLimit(order);
  return {
    ...order,
    cancellations: order.cancellations.map(dated),
    returns: order.returns.map(entry => ({
      ...dated(entry),
      ...amountsOf(order, entry),
    })),
    refundableP,
    cashbackOwedP: cashbackOwed(order),
    isPartlyRefunded: order.status === 'refunded' && refundableP > 0,
    isLate: isLate(order, now),
    needsRepacking: needsRepacking(order),
    canCancel: canCancel(order),
    canReturn: !whyNoReturn(order, now),
    returnsCloseAt: returnsCloseAt(order),
    asOf: now,
  };
}
