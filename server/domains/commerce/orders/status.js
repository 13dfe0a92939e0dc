import { json } from '../../../platform/database/index.js';
import { conflict } from '../../../platform/errors.js';
import { runHooks } from '../../../platform/modules.js';
import { orderColumns } from './queries.js';

// A return can be rejected, or be of a part and followed by another, so some statuses lead back.
// The purchase guarantee can refund an order in full at any time after dispatch.
const TRANSITIONS = {
  awaitingPayment: ['placed', 'cancelled'],
  placed: ['packed', 'cancelled'],
  packed: ['shipped', 'cancelled'],
  shipped: ['outForDelivery', 'cancelled', 'refunded'],
  outForDelivery: ['delivered', 'cancelled', 'refunded'],
  cancelled: [],
  delivered: ['returnRequested', 'refunded'],
  returnRequested: ['returned', 'delivered', 'refunded'],
  returned: ['refunded'],
  refunded: ['returnRequested'],
};

export const ORDER_STATUSES = Object.keys(TRANSITIONS);

/** Moves an order on, tells whoever follows orders, and gives the order as it now is. */
export function setOrderStatus(ctx, { userId, id, payMethod = null }, status) {
  const { db } = ctx;
  const allowedFrom = ORDER_STATUSES.filter(from =>
    TRANSITIONS[from].includes(status),
  );
  return db.transactionFor(userId, async () => {
    const at = ctx.clock.now();
    const step = json([{ status, at }]);
    const placedAt = status === 'placed' ? at : null;
    const order = await db.one`
      update orders o set status = ${status}, status_history = status_history || ${step},
        pay_method = coalesce(${payMethod}, pay_method), placed_at = coalesce(placed_at, ${placedAt})
      where user_id = ${userId} and id = ${id} and array_position(${allowedFrom}::text[], status) > 0
      returning ${orderColumns},
        (select email is not null from user_profiles where id = o.user_id) as shopper_has_email`;
    if (!order) {
      throw conflict(
        'wrongOrderStatus',
        'This order has moved on, so that can no longer be done.',
      );
    }
    db.publish('orderStatus', { userId, orderId: id, status, at });
    await runHooks(ctx, 'orderStatusChanged', order);
    return order;
  });
}
