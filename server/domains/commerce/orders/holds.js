import {
  claimDeals,
  holdStock,
  lockProducts,
  releaseDeals,
  releaseHeldStock,
  restock,
  sellStock,
} from '../../catalogue/index.js';
import { hasPendingPayment } from '../../money/index.js';
import { releaseSlotPlace, takeSlotPlace } from '../delivery/index.js';
import { getOrder } from './queries.js';
import { setOrderStatus } from './status.js';

/** Takes a new order's stock, deal quantity and slot. Other buyers wait on these locks, so it comes last. */
export async function takeHolds(ctx, order) {
  await (order.placedAt ? sellStock : holdStock)(ctx, order.lines);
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

export async function cancelReplacedOrders(ctx, replaced, newOrder) {
  if (replaced.length === 0) {
    return;
  }
  const cancelled = [];
  for (const order of replaced) {
    cancelled.push(await setOrderStatus(ctx, order, 'cancelled'));
  }
  // Locked together, since one order's products and then another's would not be in id order.
  const lines = [...cancelled, newOrder].flatMap(order => order.lines);
  await lockProducts(
    ctx,
    lines.map(line => line.productId),
  );
  for (const order of cancelled) {
    await giveBackHolds(ctx, order);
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
      await giveBackHolds(ctx, await setOrderStatus(ctx, order, 'cancelled'));
    }
  });

export async function cancelExpiredOrders(ctx) {
  const expired = await ctx.db.many`
    select user_id, id from orders where status = 'awaitingPayment' and hold_until <= ${ctx.clock.now()}`;
  for (const { userId, id } of expired) {
    await cancelIfExpired(ctx, userId, id);
  }
}
