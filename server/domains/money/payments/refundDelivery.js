import { addSeconds, DAY_S, HOUR_S } from '../../../../rules/time.js';
import { conflict } from '../../../platform/errors.js';
import { listDifference } from './differences.js';
import { chargedBackP, isDisputed } from './disputes.js';
import { askPartner, keyOf, partner } from './partners.js';
import { payOutRefund } from './payouts.js';
import { findRefund, getPayment, listRefundsOf } from './queries.js';
import { recipientFrom } from './recipients.js';
import {
  holdForShopper,
  landByChargeback,
  landInBank,
  landInWallet,
} from './refundEndings.js';
import { applyReport } from './settle.js';
import { ageS, outsidePart } from './stages.js';

const isWithGateway = refund =>
  Boolean(refund) && !refund.landedAt && !refund.refusedAt && !refund.payoutId;

/**
 * A gateway also refuses to refund money that has gone back by a reversal or a chargeback. Gives
 * what its refusal comes to: `refused`, `chargedBack`, or `pending` while that is in doubt.
 */
async function readRefusal(ctx, payment, refund) {
  const report = await askPartner(ctx, payment);
  await applyReport(ctx, payment, report);
  if ((await chargedBackP(ctx, refund)) >= outsidePart(refund)) {
    return 'chargedBack';
  }
  const isOwed =
    ['success', 'unknown'].includes(report.outcome) &&
    !(await isDisputed(ctx, payment));
  return isOwed ? 'refused' : 'pending';
}

const ENDINGS = {
  landed: landInBank,
  refused: holdForShopper,
  chargedBack: landByChargeback,
};

/** Books the gateway's final answer about a refund that it was sent. */
export const endRefund = (ctx, sent, { outcome, ref }) =>
  ctx.db.transactionFor(sent.userId, async () => {
    const { userId, paymentId } = sent;
    const refund = await findRefund(ctx, userId, sent.id);
    if (isWithGateway(refund)) {
      await ENDINGS[outcome](ctx, refund, ref);
    } else if (!refund && outcome === 'landed') {
      // It was withdrawn meanwhile for a reversal, so the money has gone back twice.
      await listDifference(
        ctx,
        { userId, id: paymentId },
        oursP => oursP - outsidePart(sent),
      );
    }
  });

/** The job that asks the gateway for a refund until it lands or is refused. Safe to repeat. */
export async function sendRefund(ctx, { userId, refundId }) {
  const refund = await findRefund(ctx, userId, refundId);
  if (!isWithGateway(refund)) {
    return null;
  }
  const payment = await getPayment(ctx, userId, refund.paymentId);
  const answer = await partner(ctx, 'gateway').refund({
    ...keyOf(payment),
    refundId,
    amountP: outsidePart(refund),
  });
  const outcome =
    answer.outcome === 'refused'
      ? await readRefusal(ctx, payment, refund)
      : answer.outcome;
  if (ENDINGS[outcome]) {
    await endRefund(ctx, refund, { ...answer, outcome });
    return null;
  }
  const waitS = ageS(ctx, refund.createdAt) < DAY_S ? HOUR_S : 6 * HOUR_S;
  return { againAt: addSeconds(ctx.clock.now(), waitS) };
}

/** Sends a payment's refused refunds where the shopper now says: `{wallet: true}`, or a payout's destination. */
export const redirectRefunds = (ctx, userId, paymentId, to) =>
  ctx.db.transactionFor(userId, async () => {
    const refunds = await listRefundsOf(
      ctx,
      await getPayment(ctx, userId, paymentId),
    );
    const refused = refunds.filter(({ refusedAt }) => refusedAt);
    if (refused.length === 0) {
      throw conflict(
        'noRefundWaiting',
        'No refund of this payment is waiting for you.',
      );
    }
    const recipient = to.wallet ? null : await recipientFrom(ctx, userId, to);
    for (const refund of refused) {
      await (recipient
        ? payOutRefund(ctx, refund, recipient)
        : landInWallet(ctx, refund));
    }
  });
