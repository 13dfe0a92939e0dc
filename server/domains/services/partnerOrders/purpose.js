import { conflict } from '../../../platform/errors.js';
import { deliver } from './delivery.js';
import { getPurchase, movePurchase } from './records.js';

/**
 * Gives the `purposes` and `jobs` of a feature that sells what a partner delivers. Its `offer` has:
 *
 *   purpose                  its name in the payment engine
 *   notices                  `{success, failed}`, the codes of what the user is told
 *   subjectOf(purchase)      optional: the values from which an app words its payment
 *   order(ctx, purchase)     asks the partner under the purchase's id, and gives `{outcome, ref?}`
 *
 * and any of these, which take the same arguments and run inside a transaction:
 *
 *   checkPayable             throws why it cannot be paid
 *   onPaid, onDelivered, onFailed
 */
export function purposeFor(offer) {
  const job = `${offer.purpose}.deliver`;
  const paidFor = (ctx, { userId, refId }) =>
    getPurchase(ctx, offer, { userId, id: refId });

  async function owed(ctx, request) {
    const purchase = await paidFor(ctx, request);
    await offer.checkPayable?.(ctx, purchase);
    if (purchase.payBy <= ctx.clock.now()) {
      throw conflict(
        'priceExpired',
        'This price is out of date. Check it again before paying.',
      );
    }
    return {
      amountP: purchase.amountP,
      title: purchase.title,
      subject: offer.subjectOf?.(purchase),
    };
  }

  async function onSuccess(ctx, payment) {
    const purchase = {
      ...(await paidFor(ctx, payment)),
      paymentId: payment.id,
    };
    await movePurchase(ctx, purchase, { status: 'processing' });
    await offer.onPaid?.(ctx, purchase);
    await ctx.jobs.enqueue(job, { userId: purchase.userId, id: purchase.id });
  }

  return {
    purposes: {
      [offer.purpose]: { owed, onSuccess },
    },
    jobs: { [job]: (ctx, key) => deliver(ctx, offer, key) },
  };
}
