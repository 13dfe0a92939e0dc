import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { PAGE_ROWS } from '../../../platform/paging.js';
import {
  canRefundToBank,
  listPaymentsAndRefunds,
  paymentView,
} from '../../money/index.js';
import { selectOrders } from './queries.js';
import { standingOf } from './standing.js';

function withPayments(order, money) {
  const payments = money.payments.filter(({ refId }) => refId === order.id);
  return {
    ...order,
    payments: payments.map(paymentView),
    refunds: money.refunds.filter(({ paymentId }) =>
      payments.some(({ id }) => id === paymentId),
    ),
  };
}

const mayRefundCash = order => order.payMethod === 'cod' && order.canReturn;

/** `condition` picks orders of one user. */
async function findOrders(ctx, condition) {
  const rows = await ctx.db.many`
    ${selectOrders} where ${condition} order by o.id desc limit ${PAGE_ROWS}`;
  if (rows.length === 0) {
    return [];
  }
  const money = await listPaymentsAndRefunds(ctx, {
    userId: rows[0].userId,
    purpose: 'order',
    refIds: rows.map(({ id }) => id),
  });
  const orders = rows.map(row => standingOf(row, ctx.clock.now()));
  const hasBank =
    orders.some(mayRefundCash) && (await canRefundToBank(ctx, rows[0].userId));
  return orders.map(order => ({
    ...withPayments(order, money),
    canRefundToBank: hasBank && mayRefundCash(order),
  }));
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
  const { userId } = found(owner, 'order');
  return db.transactionFor(userId, async () => {
    const before = await orderDetail(ctx, which);
    await change(before);
    const after = await orderDetail(ctx, which);
    // A new status has an event of its own.
    if (after.status === before.status) {
      db.publish('orderChanged', { userId, orderId: after.id });
    }
    return after;
  });
}
