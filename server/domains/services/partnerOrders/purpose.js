import { conflict } from '../../../platform/errors.js';
import { deliver, refundUndeliverable } from './delivery.js';
import { getPartnerOrder, movePartnerOrder } from './records.js';

/**
 * Gives the `purposes` and jobs of a module that sells what a partner delivers. Its `kind` has:
 *
 *   purpose                  its name in the payment engine
 *   notices                  `{success, failed}`, the codes of what the user is told
 *   subjectOf(order)         optional: the values from which an app words its payment
 *   send(ctx, order)         asks the partner under the order's id, and gives `{outcome, ref?, reason?}`.
 *                            A failure's `reason` may have a notice of its own
 *
 * and any of these, which take the same arguments and run inside a transaction:
 *
 *   checkPayable             throws why it cannot be paid
 *   onPaid, onDelivered, onFailed
 */
export function purposeFor(kind) {
  const job = `${kind.purpose}.deliver`;
  const paidFor = (ctx, { userId, refId }) =>
    getPartnerOrder(ctx, kind, { userId, id: refId });

  async function owed(ctx, request) {
    const order = await paidFor(ctx, request);
    await kind.checkPayable?.(ctx, order);
    if (order.payBy <= ctx.clock.now()) {
      throw conflict(
        'priceExpired',
        'This price is out of date. Check it again before paying.',
      );
    }
    const { amountP, title } = order;
    return { amountP, title, subject: kind.subjectOf?.(order) };
  }

  async function onSuccess(ctx, payment) {
    const order = {
      ...(await paidFor(ctx, payment)),
      paymentId: payment.id,
    };
    await movePartnerOrder(ctx, order, { status: 'processing' });
    await kind.onPaid?.(ctx, order);
    await ctx.jobs.enqueue(job, { userId: order.userId, id: order.id });
  }

  return {
    purposes: {
      [kind.purpose]: { owed, onSuccess },
    },
    jobs: { [job]: (ctx, key) => deliver(ctx, kind, key) },
    jobsWhenOff: { [job]: refundUndeliverable(kind) },
  };
}
