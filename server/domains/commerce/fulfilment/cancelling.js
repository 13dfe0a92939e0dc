import { conflict } from '../../../platform/errors.js';
import { giveBackHolds, setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { payBack } from './money.js';
import { tellShopper } from './notices.js';
import { reasonOf } from './schemas.js';

async function callOff(ctx, order, reason) {
  await setOrderStatus(ctx, order, 'cancelled');
  await payBack(ctx, order, {
    key: 'cancelled',
    reason,
    refundP: order.paidP - order.refundedP,
  });
  await giveBackHolds(ctx, order);
}

/** The shopper's own cancelling. Safe to repeat. */
export const cancelOrder = (ctx, which) =>
  changeOrder(ctx, which, async order => {
    if (order.status === 'cancelled') {
      return;
    }
    if (!order.canCancel) {
      throw conflict(
        'alreadyShipped',
        'This order has shipped, so it can’t be cancelled.',
      );
    }
    const pending = order.payments.find(({ status }) => status === 'pending');
    if (pending) {
      throw conflict(
        'paymentInProgress',
        'A payment for this is still with the bank.',
        { paymentId: pending.id },
      );
    }
    await callOff(ctx, order, 'cancelled');
  });

/** Takes `{orderId, reason}`; the shopper sees the reason. Safe to repeat. */
export const failDelivery = (ctx, request) =>
  changeOrder(ctx, request, async order => {
    const reason = reasonOf(request);
    if (order.deliveryFailure) {
      return;
    }
    if (!order.placedAt) {
      throw conflict('wrongOrderStatus', 'This order was never placed.');
    }
    await ctx.db.run`
      insert into fulfilments (user_id, order_id, delivery_failure) values (${order.userId}, ${order.id}, ${reason})
      on conflict (user_id, order_id) do update set delivery_failure = excluded.delivery_failure`;
    await tellShopper(ctx, order, 'deliveryFailed');
    await callOff(ctx, order, 'deliveryFailed');
  });
