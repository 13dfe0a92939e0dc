import { awaitsBank } from '../../../../rules/paymentStanding.js';
import { json } from '../../../platform/database/index.js';
import { postJournalEntry } from '../ledger/index.js';
import { listDifference, listReversal } from './differences.js';
import { noticeFor, tellPayer } from './notices.js';
import { purposeOf } from './purposes.js';
import { getPayment, listRefusedRefunds } from './queries.js';
import { landByReversal } from './refundEndings.js';
import { refundLateMoney, withdrawLateRefund } from './refunds.js';
import { legsBetween, nextStage, outsidePart } from './stages.js';

const MOVES_MONEY = ['success', 'debitedThenFailed', 'reversed'];

/** Does all that follows from a payment reaching its stage: the ledger, its purpose, jobs and notices. */
export async function enterStage(ctx, payment, before) {
  const { id: paymentId, userId, stage } = payment;
  const purpose = purposeOf(ctx, payment);
  const legs = legsBetween(payment, before?.stage, stage, purpose);
  if (Object.values(legs).some(Boolean)) {
    const reason =
      stage === 'paid' || stage === 'pending'
        ? payment.purpose
        : 'paymentFailed';
    await postJournalEntry(ctx, {
      userId,
      key: `${paymentId}:${stage}`,
      reason,
      paymentId,
      legs,
    });
  }

  const delivery =
    stage === 'paid' ? await purpose.onSuccess?.(ctx, payment) : null;
  if (stage !== 'paid' && before?.stage === 'pending') {
    await purpose.onFailure?.(ctx, payment);
  }
  if (stage === 'reversing') {
    await ctx.jobs.enqueue('payments.reverse', { userId, paymentId });
  }
  if (stage === 'paidLate') {
    await refundLateMoney(ctx, payment);
  }

  const notice = delivery?.notice ?? noticeFor(ctx, payment, before);
  if (notice) {
    await tellPayer(ctx, notice, payment, outsidePart(payment));
  }
}

async function saveReport(
  { db, clock },
  before,
  { stage, keepsClaim },
  report,
) {
  const step = { stage, at: clock.now().toISOString() };
  const after = {
    ...before,
    stage,
    claimsRef: before.claimsRef && keepsClaim,
    responseCode:
      report.code ?? (awaitsBank({ stage }) ? before.responseCode : null),
    gatewayRef: report.ref ?? before.gatewayRef,
    handle: report.handle ?? before.handle,
    nextAction:
      (stage === 'pending' && (before.nextAction ?? report.nextAction)) || null,
    source: report.source
      ? { ...before.source, label: report.source }
      : before.source,
    history:
      stage === before.stage ? before.history : [...before.history, step],
  };
  await db.withoutWaiting(db.run`
    update payments set stage = ${stage}, claims_ref = ${after.claimsRef},
      response_code = ${after.responseCode}, gateway_ref = ${after.gatewayRef}, handle = ${after.handle},
      next_action = nullif(${json(after.nextAction)}, 'null'), source = ${json(after.source)},
      history = ${json(after.history)}
    where user_id = ${after.userId} and id = ${after.id}`);
  return after;
}

const saveCard = (
  { db },
  { userId, id },
  { token, network, last4, issuer = null },
) => db.run`
  insert into saved_cards (user_id, id, token, network, last4, issuer)
  values (${userId}, ${id}, ${token}, ${network}, ${last4}, ${issuer}) on conflict do nothing`;

async function moveOn(ctx, before, stage, report) {
  // What cannot be recalled stays claimed while the bank is silent, so that it is not sent twice.
  const keepsClaim =
    stage === 'paid' ||
    (stage === 'timedOut' && Boolean(purposeOf(ctx, before).irrevocable));
  const after = await saveReport(ctx, before, { stage, keepsClaim }, report);
  if (report.outcome === 'success' && report.card) {
    await saveCard(ctx, after, report.card);
  }
  await enterStage(ctx, after, before);
  return after;
}

/** The partner has sent the money back. If we have spent or returned it too, a person must look. */
async function applyReversal(ctx, before, stage, report) {
  const isInTime =
    before.stage === 'paidLate' ? await withdrawLateRefund(ctx, before) : stage;
  if (isInTime) {
    const unrefunded = await getPayment(ctx, before.userId, before.id);
    return moveOn(ctx, unrefunded, stage, report);
  }
  if (before.stage !== 'reversed') {
    await listReversal(ctx, before);
    for (const refund of await listRefusedRefunds(ctx, before)) {
      await landByReversal(ctx, refund);
    }
  }
  return before;
}

/** The one way in for an outcome, whether by event, enquiry, time-out or reconciliation. */
export const applyReport = (ctx, { userId, id }, report) =>
  ctx.db.transactionFor(userId, async () => {
    const { outcome, amountP } = report;
    const before = await getPayment(ctx, userId, id);
    if (MOVES_MONEY.includes(outcome) && amountP !== outsidePart(before)) {
      await listDifference(ctx, before, () => amountP ?? 0);
      return before;
    }
    const stage = nextStage(before.stage, report, purposeOf(ctx, before));
    if (outcome === 'reversed') {
      return applyReversal(ctx, before, stage, report);
    }
    if (stage) {
      return moveOn(ctx, before, stage, report);
    }
    return outcome === 'pending' && awaitsBank(before)
      ? saveReport(
          ctx,
          before,
          { stage: before.stage, keepsClaim: true },
          report,
        )
      : before;
  });
