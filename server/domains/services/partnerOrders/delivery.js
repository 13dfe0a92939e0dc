import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { findPurchase, movePurchase } from './records.js';

const SHORTEST_WAIT_S = 5;
const LONGEST_WAIT_S = 15 * MINUTE_S;

/** No answer is never a failure: the partner may have acted and its reply been lost. */
export const askPartner = request =>
  request.catch(error => {
    if (error.code !== 'providerUnavailable') {
      throw error;
    }
    return { outcome: 'pending' };
  });

/** A job's result. The longer a purchase has waited, the less often its partner is asked. */
export function askAgainLater({ clock }, { statusAt }) {
  const now = clock.now();
  const waitedS = (now - statusAt) / 1000;
  const waitS = Math.min(
    Math.max(waitedS / 2, SHORTEST_WAIT_S),
    LONGEST_WAIT_S,
  );
  return { againAt: addSeconds(now, waitS) };
}

async function succeed(ctx, offer, purchase, { ref }) {
  const delivered = await movePurchase(ctx, purchase, {
    status: 'success',
    partnerRef: ref,
    notice: offer.notices.success,
  });
  if (delivered) {
    await offer.onDelivered?.(ctx, delivered);
  }
}

async function fail(ctx, offer, purchase) {
  const failed = await movePurchase(ctx, purchase, {
    status: 'failed',
    refund: { amountP: purchase.amountP, reason: 'partnerFailed' },
    notice: offer.notices.failed,
  });
  if (failed) {
    await offer.onFailed?.(ctx, failed);
  }
}

const ENDINGS = { success: succeed, failed: fail };

/** Orders a paid purchase from its partner. Safe to repeat, and to run twice at once. */
export async function deliver(ctx, offer, key) {
  const purchase = await findPurchase(ctx, offer, key);
  if (purchase?.status !== 'processing') {
    return null;
  }
  const answer = await askPartner(offer.order(ctx, purchase));
  const end = ENDINGS[answer.outcome];
  if (!end) {
    return askAgainLater(ctx, purchase);
  }
  await ctx.db.transactionFor(purchase.userId, () =>
    end(ctx, offer, purchase, answer),
  );
  return null;
}
