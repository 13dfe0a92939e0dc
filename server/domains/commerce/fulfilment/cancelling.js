import { conflict } from '../../../platform/errors.js';
import { paymentInProgress } from '../../money/index.js';
import { issueCreditNotes } from '../invoices/index.js';
import { giveBackHolds, setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { payBack } from './money.js';
import { tellShopper } from './notices.js';
import { cancelPart, isRepeat, requireMinimums } from './partCancelling.js';
import { reasonOf } from './schemas.js';
import { areSameUnits, sellableOf } from './units.js';

/** Cancels all that is left of an order. `goods` is what `sellableOf` takes. */
async function callOff(ctx, order, reason, goods) {
  const restockLines = sellableOf(order.lines, goods);
  await setOrderStatus(ctx, order, 'cancelled');
  await payBack(ctx, order, {
    key: 'cancelled',
    reason,
    refundP: order.paidP - order.refundedP,
  });
  await issueCreditNotes(ctx, order);
  await giveBackHolds(ctx, order, { restockLines });
}

function requireCancellable(order) {
  if (!order.canCancel) {
    throw conflict(
      'alreadyShipped',
      'This order has shipped, so it can’t be cancelled.',
    );
  }
  const pending = order.payments.find(({ status }) => status === 'pending');
  if (pending) {
    throw paymentInProgress(pending.id);
  }
}

/** Runs `whole` or `part` on the order, by what `request.lines` leaves of it. */
const cancelUnits = (ctx, request, { whole, part }) =>
  changeOrder(ctx, request, async order => {
    if (order.status === 'cancelled' || isRepeat(order, request)) {
      return;
    }
    requireCancellable(order);
    const isWhole = areSameUnits(request.lines ?? order.lines, order.lines);
    await (isWhole ? whole : part)(order);
  });

/** The shopper's own cancelling. Takes `{userId, orderId, lines?, clientRequestId?}`. */
export const cancelOrder = (ctx, request) =>
  cancelUnits(ctx, request, {
    whole: order => callOff(ctx, order, 'cancelled', { restock: true }),
    part: order =>
      cancelPart(ctx, order, { ...request, restock: true }, requireMinimums),
  });

async function callOffByStaff(ctx, order, request) {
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
  await callOff(ctx, order, 'deliveryFailed', request);
}

/** Takes `{orderId, reason, restock?, writeOff?}`; the shopper sees the reason. Safe to repeat. */
export const failDelivery = (ctx, request) =>
  changeOrder(ctx, request, order => callOffByStaff(ctx, order, request));

/** Staff's cancelling of some units. Takes what `failDelivery` does, with `lines` and `clientRequestId`. */
export const cancelLines = (ctx, request) =>
  cancelUnits(ctx, request, {
    whole: order => callOffByStaff(ctx, order, request),
    async part(order) {
      await tellShopper(ctx, order, 'itemsCancelled');
      await cancelPart(ctx, order, { ...request, reason: reasonOf(request) });
    },
  });
