import {
  claimDeals,
  holdStock,
  releaseDeals,
  releaseHeldStock,
  restock,
} from '../catalogue/index.js';
import { releaseSlotPlace, takeSlotPlace } from '../delivery/index.js';
import { hasPendingPayment } from '../payments/index.js';
import { getOrder } from './queries.js';
import { setOrderStatus } from './status.js';

/** Sets aside an order's stock, deal quantity and slot. Other buyers wait on these locks, so it comes last. */
export async function takeHolds(ctx, order) {
  await holdStock(ctx, order.lines);
  await claimDeals(ctx, order);
  if (order.slotStart) {
    await takeSlotPlace(ctx, order);
  }
}

/** Gives back the stock, deal quantity and slot of an order that is being cancelled, paid or not. */
export async function giveBackHolds(ctx, order) {
  await (order.placedAt ? restock : releaseHeldStock)(ctx, order.lines);
  await releaseDeals(ctx, order);
  if (order.slotStart) {
    await releaseSlotPlace(ctx, order);
  }
}

const cancelUnpaid = async (ctx, order) =>
  giveBackHolds(ctx, await setOrderStatus(ctx, order, 'cancelled'));

export async function cancelReplacedOrders(ctx, replaced, newOrder) {
  if (replaced.length === 0) {
    return;
  }
  // Locked together, since one order's products and then another's would not be in id order.
  const orderIds = [...replaced, newOrder].map(order => order.id);
  await ctx.db.run`
    select from products where id in (
      select product_id from order_lines where user_id = ${newOrder.userId} and order_id = any(${orderIds}::uuid[]))
    order by id for no key update`;
  for (const order of replaced) {
    await cancelUnpaid(ctx, order);
  }
}

export const isHoldOver = ({ clock }, order) => order.holdUntil <= clock.now();

export const cancelIfExpired = (ctx, userId, id) =>
  ctx.db.transactionFor(userId, async () => {
    const order = await getOrder(ctx, userId, id);
    if (
      order.status === 'awaitingPayment' &&
      isHoldOver(ctx, order) &&
      !(await hasPendingPayment(ctx, { userId, refId: id }))
    ) {
      await cancelUnpaid(ctx, order);
    }
  });

export async function cancelExpiredOrders(ctx) {
  const expired = await ctx.db.many`
    select user_id, id from orders where status = 'awaitingPayment' and hold_until <= ${ctx.clock.now()}`;
  for (const { userId, id } of expired) {
    await cancelIfExpired(ctx, userId, id);
  }
}
