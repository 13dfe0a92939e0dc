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

function saveReport({ db, clock }, payment, { stage, keepsClaim }, report) {
  const isNew = stage !== payment.stage;
  const source = {
    ...payment.source,
    ...(report.source && { label: report.source }),
  };
  const code =
    report.code ?? (awaitsBank({ stage }) ? payment.responseCode : null);
  const nextAction =
    stage === 'pending' && (payment.nextAction ?? report.nextAction);
  return db.one`
    update payments set stage = ${stage},
      claims_ref = claims_ref and ${keepsClaim},
      response_code = ${code},
      gateway_ref = ${report.ref ?? payment.gatewayRef},
      handle = ${report.handle ?? payment.handle},
      next_action = nullif(${json(nextAction || null)}, 'null'),
      source = ${json(source)},
      history = history || ${json(isNew ? [{ stage, at: clock.now() }] : [])}
    where user_id = ${payment.userId} and id = ${payment.id}
    returning *`;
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
    return moveOn(ctx, before, stage, report);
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
