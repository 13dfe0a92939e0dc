import { sellHeldStock } from '../../catalogue/index.js';
import { takeFromCart } from '../cart/index.js';
import { setOrderStatus } from './status.js';

/** All that placing an order means, but for its stock, which callers move last to hold its locks briefly. */
export async function markPlaced(ctx, unpaid) {
  const order = await setOrderStatus(ctx, unpaid, 'placed');
  if (!order.isBuyNow) {
    await takeFromCart(ctx, order);
  }
  if (order.shopperHasEmail) {
    await ctx.jobs.enqueue('orders.mailConfirmation', {
      userId: order.userId,
      orderId: order.id,
    });
  }
  return order;
}

/** Places an order that holds its stock, now that `payMethod` has paid for it or will on delivery. */
export async function confirmOrder(ctx, { userId, id, payMethod }) {
  const order = await markPlaced(ctx, { userId, id, payMethod });
  await sellHeldStock(ctx, order.lines);
  return order;
}
