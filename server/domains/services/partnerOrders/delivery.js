import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { bookLateDelivery, GIVEN_UP, isStillFollowed } from './givenUp.js';
import {
  findPartnerOrder,
  movePartnerOrder,
  noteAcknowledged,
} from './records.js';

const SHORTEST_WAIT_S = 5;
const LONGEST_WAIT_S = 15 * MINUTE_S;
// Long enough for a rolling restart, in which only some servers have the adapter.
const ADAPTER_GRACE_S = 5 * MINUTE_S;
const NOTICES = { partnerRemoved: 'partnerRemoved', [GIVEN_UP]: 'givenUp' };

/** No answer is never a failure: the partner may have acted and its reply been lost. */
export const askPartner = request =>
  request.catch(error => {
    if (error.code !== 'providerUnavailable') {
      throw error;
    }
    return { outcome: 'unknown' };
  });

/** A job's result. The longer an order has waited, the less often its partner is asked. */
export function askAgainLater({ clock }, { statusAt }) {
  const now = clock.now();
  const waitedS = (now - statusAt) / 1000;
  const waitS = Math.min(
    Math.max(waitedS / 2, SHORTEST_WAIT_S),
    LONGEST_WAIT_S,
  );
  return { againAt: addSeconds(now, waitS) };
}

async function succeed(ctx, kind, order, { ref }) {
  const delivered = await movePartnerOrder(ctx, order, {
    status: 'success',
    partnerRef: ref,
    notice: kind.notices.success,
  });
  await (delivered
    ? kind.onDelivered?.(ctx, delivered)
    : bookLateDelivery(ctx, order, ref));
}

async function fail(ctx, kind, order, { reason }) {
  const failed = await movePartnerOrder(ctx, order, {
    status: 'failed',
    failureReason: reason,
    refund: { amountP: order.amountP, reason: 'partnerFailed' },
    notice: { ...NOTICES, ...kind.notices }[reason] ?? kind.notices.failed,
  });
  if (failed) {
    await kind.onFailed?.(ctx, failed);
  }
}

const ENDINGS = { success: succeed, failed: fail };

/** Orders a paid order from its partner. Safe to repeat, and to run twice at once. */
export async function deliver(ctx, kind, key) {
  const order = await findPartnerOrder(ctx, kind, key);
  if (order?.status !== 'processing' && !isStillFollowed(ctx, order)) {
    return null;
  }
  const answer = await askPartner(kind.send(ctx, order));
  if (answer.outcome === 'pending' && !order.isAcknowledged) {
    await noteAcknowledged(ctx, order);
  }
  const end = ENDINGS[answer.outcome];
  if (!end) {
    return askAgainLater(ctx, order);
  }
  await ctx.db.transactionFor(order.userId, () =>
    end(ctx, kind, { ...order, status: 'processing' }, answer),
  );
  return null;
}

/** Fails and refunds an order for staff, inside the user's transaction. Gives false if it is not waiting. */
export async function giveUp(ctx, kind, { paymentId, ...key }) {
  const order = await findPartnerOrder(ctx, kind, key);
  const isWaiting =
    order?.status === 'processing' && order.paymentId === paymentId;
  if (isWaiting) {
    await fail(ctx, kind, order, { reason: GIVEN_UP });
  }
  return isWaiting;
}

/**
 * Makes the handler that takes over a job once the partner's adapter has been removed. No answer
 * can come any more, so `end(ctx, order)` settles an order that is still in `status`.
 */
export const withoutPartner = (kind, status, end) => async (ctx, key) => {
  const order = await findPartnerOrder(ctx, kind, key);
  if (order?.status !== status) {
    return null;
  }
  if (ctx.clock.now() < addSeconds(order.statusAt, ADAPTER_GRACE_S)) {
    return askAgainLater(ctx, order);
  }
  await ctx.db.transactionFor(order.userId, () => end(ctx, order));
  ctx.log.warn(
    { orderId: order.id, purpose: order.purpose, status },
    'an order was refunded without its partner’s answer, since the adapter is gone',
  );
  return null;
};

export const refundUndeliverable = kind =>
  withoutPartner(kind, 'processing', (ctx, order) =>
    fail(ctx, kind, order, { reason: 'partnerRemoved' }),
  );
