import { formatRupees } from '../../../../rules/index.js';
import { guaranteeRefund } from '../../../../rules/refunds.js';
import { conflict } from '../../../platform/errors.js';
import { giveBackHolds, setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { payBack } from './money.js';
import { reasonOf } from './schemas.js';

// With a return open, the order ends when staff decide on that.
const STATUS_AFTER_FULL_REFUND = {
  placed: 'cancelled',
  packed: 'cancelled',
  shipped: 'refunded',
  outForDelivery: 'refunded',
  delivered: 'refunded',
};

function isRepeat(order, { clientRequestId, amountP }) {
  const earlier = order.guaranteeRefunds.find(
    entry => entry.clientRequestId === clientRequestId,
  );
  if (earlier && earlier.refundP + earlier.cashbackP !== amountP) {
    throw conflict(
      'requestIdReused',
      'That request was used for a different refund.',
    );
  }
  return Boolean(earlier);
}

async function endFullyRefunded(ctx, order) {
  const status = STATUS_AFTER_FULL_REFUND[order.status];
  if (status) {
    await setOrderStatus(ctx, order, status);
  }
  if (status === 'cancelled') {
    await giveBackHolds(ctx, order);
  }
}

/** Takes `{orderId, amountP, reason, clientRequestId}`. The same id refunds once. */
export const refundUnderGuarantee = (ctx, request) =>
  changeOrder(ctx, request, async order => {
    const { amountP, clientRequestId } = request;
    const { refundableP } = order;
    const reason = reasonOf(request);
    if (isRepeat(order, request)) {
      return;
    }
    if (amountP > refundableP) {
      throw conflict(
        'refundTooLarge',
        `Only ${formatRupees(refundableP)} is left to refund.`,
        { refundableP },
      );
    }
    const { refundP, cashbackP } = guaranteeRefund(order, amountP);
    await ctx.db.run`
      insert into guarantee_refunds (user_id, order_id, client_request_id, reason, cashback_p, refund_p, created_at)
      values (${order.userId}, ${order.id}, ${clientRequestId}, ${reason}, ${cashbackP}, ${refundP}, ${order.asOf})`;
    await payBack(ctx, order, {
      key: `guarantee:${clientRequestId}`,
      reason: 'guarantee',
      refundP,
      cashbackP,
    });
    if (amountP === refundableP) {
      await endFullyRefunded(ctx, order);
    }
  });
