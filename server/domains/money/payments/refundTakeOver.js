import { conflict } from '../../../platform/errors.js';
import { chargedBackP, listDisputesOf } from './disputes.js';
import { payOutRefund } from './payouts.js';
import { findRefund } from './queries.js';
import { landInWallet } from './refundEndings.js';

const mayBeChargedBack = async (ctx, payment, refund) =>
  (await chargedBackP(ctx, refund)) > 0 ||
  (await listDisputesOf(ctx, payment)).some(({ status }) => status === 'open');

/**
 * Sends a refund that the gateway has refused, or is sitting on, to `recipient` or else to the
 * wallet, inside the user's transaction. Should the gateway pay it too, its settlement shows a difference.
 */
export async function takeOverRefund(ctx, payment, { refundId, recipient }) {
  const refund = await findRefund(ctx, payment.userId, refundId);
  if (refund?.paymentId !== payment.id || refund.landedAt || refund.payoutId) {
    throw conflict(
      'alreadyPutRight',
      'This refund has landed, or has already been sent elsewhere.',
    );
  }
  if (await mayBeChargedBack(ctx, payment, refund)) {
    throw conflict(
      'chargedBack',
      'A chargeback has returned this money, or still may.',
    );
  }
  await (recipient
    ? payOutRefund(ctx, refund, recipient)
    : landInWallet(ctx, refund));
}
