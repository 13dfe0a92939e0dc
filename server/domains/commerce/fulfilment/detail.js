import { sumOf } from '../../../../rules/money.js';
import {
  cashbackOwed,
  guaranteeLimit,
  returnRefund,
} from '../../../../rules/refunds.js';
import {
  canCancel,
  returnsCloseAt,
  whyNoReturn,
} from '../../../../rules/returns.js';
import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { PAGE_ROWS } from '../../../platform/paging.js';
import { listPaymentsAndRefunds, paymentView } from '../../money/index.js';
import { orderColumns, orderView } from '../orders/index.js';

const selectOrders = sql`
  select ${orderColumns}, courier, tracking_number, delivery_failure,
    coalesce(cashback_credited_p, 0) as cashback_credited_p,
    (select coalesce(json_agg(json_build_object(
        'id', id, 'status', status, 'reason', reason, 'rejection', rejection, 'lines', lines,
        'cashbackP', cashback_p, 'refundP', refund_p, 'createdAt', created_at) order by id), '[]')
      from returns r where (r.user_id, r.order_id) = (o.user_id, o.id)) as returns,
    (select coalesce(json_agg(json_build_object(
        'clientRequestId', client_request_id, 'reason', reason,
        'cashbackP', cashback_p, 'refundP', refund_p) order by created_at), '[]')
      from guarantee_refunds g where (g.user_id, g.order_id) = (o.user_id, o.id)) as guarantee_refunds
  from orders o left join fulfilments f on (f.user_id, f.order_id) = (o.user_id, o.id)`;

function linesWithReturns({ lines, returns }) {
  const cameBack = returns
    .filter(({ status }) => status === 'received')
    .flatMap(entry => entry.lines);
  return lines.map(line => ({
    ...line,
    returnedQty: sumOf(cameBack, ({ productId, qty }) =>
      productId === line.productId ? qty : 0,
    ),
  }));
}

function withMoney(row, money) {
  const payments = money.payments.filter(({ refId }) => refId === row.id);
  const paid = payments.find(({ stage }) => stage === 'paid');
  return {
    ...orderView(row),
    lines: linesWithReturns(row),
    payments: payments.map(paymentView),
    refunds: money.refunds.filter(({ paymentId }) =>
      payments.some(({ id }) => id === paymentId),
    ),
    paymentId: paid?.id ?? null,
    paidP: paid?.amountP ?? 0,
    refundedP: paid?.refundedP ?? 0,
    cashbackTakenBackP: sumOf(
      [...row.returns, ...row.guaranteeRefunds],
      entry => entry.cashbackP,
    ),
  };
}

// An open return has no amounts stored, since a guarantee refund may yet change them.
const returnView = (order, entry) => ({
  ...entry,
  ...(entry.status === 'open' && returnRefund(order, entry.lines)),
  createdAt: new Date(entry.createdAt),
});

const withWhatIsOpen = (order, now) => ({
  ...order,
  returns: order.returns.map(entry => returnView(order, entry)),
  refundableP: guaranteeLimit(order),
  cashbackOwedP: cashbackOwed(order),
  canCancel: canCancel(order),
  canReturn: !whyNoReturn(order, now),
  returnsCloseAt: returnsCloseAt(order),
  asOf: now,
});

/** `condition` picks orders of one user. */
async function findOrders(ctx, condition) {
  const rows = await ctx.db
    .many`${selectOrders} where ${condition} order by o.id desc limit ${PAGE_ROWS}`;
  if (rows.length === 0) {
    return [];
  }
  const money = await listPaymentsAndRefunds(ctx, {
    userId: rows[0].userId,
    purpose: 'order',
    refIds: rows.map(({ id }) => id),
  });
  return rows.map(row =>
    withWhatIsOpen(withMoney(row, money), ctx.clock.now()),
  );
}

export const listOrders = (ctx, userId, cursor) =>
  findOrders(ctx, sql`o.user_id = ${userId} and o.id < ${cursor}`);

// Staff give no `userId`, and reach any order.
const isOrder = ({ orderId, userId = null }) =>
  sql`o.id = ${orderId} and o.user_id = coalesce(${userId}, o.user_id)`;

/** An order with its courier, payments, refunds and returns. Send it through `orderDetailSchema`. */
export async function orderDetail(ctx, which) {
  const [order] = await findOrders(ctx, isOrder(which));
  return found(order, 'order');
}

/** Runs `change(order)` with the order's shopper locked, and gives the order as it then is. */
export async function changeOrder(ctx, which, change) {
  const { db } = ctx;
  const condition = isOrder(which);
  const owner = await db.one`select user_id from orders o where ${condition}`;
  return db.transactionFor(found(owner, 'order').userId, async () => {
    await change(await orderDetail(ctx, which));
    return orderDetail(ctx, which);
  });
}
