import { addSeconds, DAY_S, HOUR_S } from '../../../../rules/time.js';
import { listDifference } from './differences.js';
import { chargedBackP, isDisputed } from './disputes.js';
import { askPartner, keyOf, partner } from './partners.js';
import { findRefund, getPayment, listRefusedRefunds } from './queries.js';
import {
  holdForShopper,
  landByChargeback,
  landByReversal,
  landInBank,
} from './refundEndings.js';
import { refundPayment, splitRefund } from './refunds.js';
import { applyReport } from './settle.js';
import { ageS, outsidePart } from './stages.js';

const isWithGateway = refund =>
  Boolean(refund) && !refund.landedAt && !refund.refusedAt && !refund.payoutId;

/**
 * A gateway also refuses to refund money that has gone back by a reversal or a chargeback. Gives
 * what its refusal comes to: `refused`, `reversed`, `chargedBack`, or `pending` while in doubt.
 */
async function readRefusal(ctx, payment, refund) {
  const report = await askPartner(ctx, payment);
  const { stage } = await applyReport(ctx, payment, report);
  if (report.outcome === 'reversed' && stage === 'paid') {
    return 'reversed';
  }
  if ((await chargedBackP(ctx, refund)) > 0) {
    return 'chargedBack';
  }
  const isOwed =
    ['success', 'unknown'].includes(report.outcome) &&
    !(await isDisputed(ctx, payment));
  return isOwed ? 'refused' : 'pending';
}

/** Lands as much of a refund as lost chargebacks have returned, and asks the gateway for any rest. */
async function setAgainstChargeback(ctx, refund) {
  const { userId, id: refundId } = refund;
  const coveredP = await chargedBackP(ctx, refund);
  if (coveredP === 0) {
    // Another refund has just used it up.
    return ctx.jobs.enqueue('payments.refund', { userId, refundId });
  }
  const restP = outsidePart(refund) - coveredP;
  return landByChargeback(
    ctx,
    restP > 0 ? await splitRefund(ctx, refund, restP) : refund,
  );
}

const ENDINGS = {
  landed: landInBank,
  refused: holdForShopper,
  reversed: landByReversal,
  chargedBack: setAgainstChargeback,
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

/** A refund that was waiting for the shopper has landed as far as a lost chargeback covers it. */
export async function landChargedBackRefunds(ctx, { userId, paymentId: id }) {
  for (const refund of await listRefusedRefunds(ctx, { userId, id })) {
    if ((await chargedBackP(ctx, refund)) > 0) {
      await setAgainstChargeback(ctx, refund);
    }
  }
}

/** Books what lost chargebacks have returned, up to `mostP`, as a refund that has landed. */
export async function refundByChargeback(ctx, payment, { key, mostP }) {
  const about = { userId: payment.userId, paymentId: payment.id };
  const amountP = Math.min(
    mostP,
    payment.amountP - payment.refundedP,
    await chargedBackP(ctx, about),
  );
  if (amountP > 0) {
    const refund = await refundPayment(ctx, {
      ...about,
      amountP,
      key,
      reason: 'chargedBack',
    });
    await landByChargeback(ctx, refund, { notice: 'topUpChargedBack' });
  }
}
