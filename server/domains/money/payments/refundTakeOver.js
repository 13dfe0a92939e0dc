import { conflict } from '../../../platform/errors.js';
import { chargedBackP, listDisputesOf } from './disputes.js';
import { askPartner } from './partners.js';
import { payOutRefund } from './payouts.js';
import { findRefund, getPayment, listRefusedRefunds } from './queries.js';
import { recipientFrom } from './recipients.js';
import { landInWallet } from './refundEndings.js';
import { applyReport } from './settle.js';

const mayBeChargedBack = async (ctx, payment, refund) =>
  (await chargedBackP(ctx, refund)) > 0 ||
  (await listDisputesOf(ctx, payment)).some(({ status }) => status === 'open');

/**
 * Sends a refused refund to `recipient` or else to the wallet, inside the user's transaction. No
 * gateway has a call that withdraws a refund, so only its refusal shows that it will not pay too.
 * A shop that has given up its gateway can get no refusal, and takes that risk.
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
  if (!refund.refusedAt && ctx.providers.gateway) {
    throw conflict(
      'refundWithGateway',
      'The gateway may still pay this refund. Have them cancel it, and then try again.',
    );
  }
  await (recipient
    ? payOutRefund(ctx, refund, recipient)
    : landInWallet(ctx, refund));
}

/**
 * The gateway may have begun to reverse a payment since it refused the refund, and its event been
 * lost. Throws while that is under way, and when the gateway cannot say.
 */
export async function checkForReversal(ctx, payment) {
  if (
    payment.provider === 'gateway' &&
    ctx.providers.gateway &&
    (await listRefusedRefunds(ctx, payment)).length > 0
  ) {
    const report = await askPartner(ctx, payment);
    await applyReport(ctx, payment, report);
    if (report.outcome === 'debitedThenFailed') {
      throw conflict(
        'reversalUnderWay',
        'The bank is already returning this money to the account that paid.',
      );
    }
  }
}

/** Sends a payment's refused refunds where the shopper now says: `{wallet: true}`, or a payout's destination. */
export async function redirectRefunds(ctx, userId, paymentId, to) {
  const payment = await getPayment(ctx, userId, paymentId);
  await checkForReversal(ctx, payment);
  await ctx.db.transactionFor(userId, async () => {
    const refused = await listRefusedRefunds(ctx, payment);
    if (refused.length === 0) {
      throw conflict(
        'noRefundWaiting',
        'No refund of this payment is waiting for you.',
      );
    }
    const recipient = to.wallet ? null : await recipientFrom(ctx, userId, to);
    for (const { id: refundId } of refused) {
      await takeOverRefund(ctx, payment, { refundId, recipient });
    }
  });
}
