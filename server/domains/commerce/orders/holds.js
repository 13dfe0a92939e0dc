import {
  claimDeals,
  holdStock,
  lockProducts,
  releaseDeals,
  releaseHeldStock,
  restock,
  sellStock,
} from '../../catalogue/index.js';
import {
  lockCoupons,
  releaseCouponUse,
  takeCouponUse,
} from '../coupons/index.js';
import { releaseSlotPlace, takeSlotPlace } from '../delivery/index.js';
import { getOrder, unpaidOrder } from './queries.js';
import { setOrderStatus } from './status.js';

const lockProductsOf = (ctx, lines) =>
  lockProducts(
    ctx,
    lines.map(line => line.productId),
  );

/** Takes a new order's stock, deal quantity, coupon use and slot. Other buyers wait on these locks, so it comes last. */
export async function takeHolds(ctx, order) {
  await (order.placedAt ? sellStock : holdStock)(ctx, order.lines);
  await claimDeals(ctx, order);
  if (order.couponCode) {
    await takeCouponUse(ctx, order);
  }
  if (order.slotStart) {
    await takeSlotPlace(ctx, order);
  }
}

/**
 * Gives cancelled `lines` back to their deals, and `restockLines` of them to the shelf. Those that are
 * written off are locked too: a checkout that holds a product counts on nobody holding its deal.
 */
export async function takeBackSold(ctx, { userId, lines }, restockLines) {
  await ctx.db.withoutWaiting(lockProductsOf(ctx, lines));
  await restock(ctx, restockLines);
  await releaseDeals(ctx, { userId, lines });
}

/** Gives back what an order holds when all of it is cancelled. Of a placed one's goods, only `restockLines` go on sale again. */
export async function giveBackHolds(
  ctx,
  order,
  { restockLines = order.lines } = {},
) {
  if (order.placedAt) {
    await takeBackSold(ctx, order, restockLines);
  } else {
    await releaseHeldStock(ctx, order.lines);
    await releaseDeals(ctx, order);
  }
  if (order.couponCode) {
    await releaseCouponUse(ctx, order);
  }
  if (order.slotStart) {
    await releaseSlotPlace(ctx, order);
  }
}

export async function cancelReplacedOrders(ctx, replaced, newOrder) {
  if (replaced.length === 0) {
    return;
  }
  const cancelled = [];
  const { userId } = newOrder;
  for (const { id } of replaced) {
    cancelled.push(await setOrderStatus(ctx, { userId, id }, 'cancelled'));
  }
  // Locked together, since one order's products and then another's would not be in id order.
  const orders = [...cancelled, newOrder];
  const lines = orders.flatMap(order => order.lines);
  await lockProductsOf(ctx, lines);
  await lockCoupons(
    ctx,
    orders.flatMap(order => order.couponCode ?? []),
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
      isHoldOver(ctx, order) &&
      (await unpaidOrder(ctx, order))?.isReplaceable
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
