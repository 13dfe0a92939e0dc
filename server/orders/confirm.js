import { takeFromCart } from '../cart/index.js';
import { sellHeldStock } from '../catalogue/index.js';
import { mailConfirmation } from './confirmationMail.js';
import { setOrderStatus } from './status.js';

/** Places an unpaid order, now that `payMethod` has paid for it or will on delivery. */
export async function confirmOrder(ctx, { userId, id, payMethod }) {
  const order = await setOrderStatus(ctx, { userId, id, payMethod }, 'placed');
  await takeFromCart(ctx, userId, order.lines);
  await mailConfirmation(ctx, order);
  await sellHeldStock(ctx, order.lines);
  return order;
}
