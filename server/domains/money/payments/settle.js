import { awaitsBank } from '../../../../rules/paymentStanding.js';
import { json } from '../../../platform/database/index.js';
import { conflict } from '../../../platform/errors.js';
import { sendNotice } from '../../../platform/outbox.js';
import { postJournalEntry } from '../ledger/index.js';
import { purposeOf } from './purposes.js';
import { getPayment } from './queries.js';
import { refundLateMoney } from './refunds.js';
import { legsBetween, nextStage, outsidePart } from './stages.js';

export const MOVES_MONEY = ['success', 'debitedThenFailed', 'reversed'];

// An answer that the payer waited for on the screen needs no notice.
const NOTICES = {
  timedOut: 'paymentTimedOut',
  reversing: 'reversalStarted',
  reversed: 'paymentReversed',
  paidLate: 'latePaymentRefunded',
};
const LATE_NOTICES = {
  paid: 'latePaymentSucceeded',
  declined: 'latePaymentDeclined',
};

/** Does all that follows from a payment reaching its stage: the ledger, its purpose, jobs and notices. */
export async function enterStage(ctx, payment, from) {
  const { id: paymentId, userId, stage } = payment;
  const purpose = purposeOf(ctx, payment);
  const legs = legsBetween(payment, from, stage, purpose);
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
  if (stage !== 'paid' && from === 'pending') {
    await purpose.onFailure?.(ctx, payment);
  }
  if (stage === 'reversing') {
    await ctx.jobs.enqueue('payments.reverse', { userId, paymentId });
  }
  if (stage === 'paidLate') {
    await refundLateMoney(ctx, payment);
  }

  const isLate = from !== null && from !== 'pending';
  const code =
    delivery?.notice ?? NOTICES[stage] ?? (isLate && LATE_NOTICES[stage]);
  if (code) {
    const params = { amountP: outsidePart(payment), title: payment.title };
    await sendNotice(ctx, { userId, code, params, about: { paymentId } });
  }
}

function saveReport({ db, clock }, payment, stage, report) {
  const isNew = stage !== payment.stage;
  const source = {
    ...payment.source,
    ...(report.source && { label: report.source }),
  };
  return db.one`
    update payments set stage = ${stage},
      claims_ref = claims_ref and ${report.keepsClaim},
      response_code = coalesce(${report.code ?? null}, case when ${!isNew || awaitsBank({ stage })} then response_code end),
      gateway_ref = coalesce(${report.ref ?? null}, gateway_ref),
      bank_page_url = coalesce(${report.url ?? null}, bank_page_url),
      source = ${json(source)},
      history = history || ${json(isNew ? [{ stage, at: clock.now() }] : [])}
    where user_id = ${payment.userId} and id = ${payment.id}
    returning *`;
}

const saveCard = ({ db }, { userId, id }, { token, network, last4 }) => db.run`
  insert into saved_cards (user_id, id, token, network, last4)
  values (${userId}, ${id}, ${token}, ${network}, ${last4}) on conflict do nothing`;

/** The one way in for an outcome, whether by callback, enquiry, time-out or reconciliation. */
export function applyReport(ctx, { userId, id }, report) {
  return ctx.db.transactionFor(userId, async () => {
    const before = await getPayment(ctx, userId, id);
    const statesAmount =
      MOVES_MONEY.includes(report.outcome) || report.amountP !== undefined;
    if (statesAmount && report.amountP !== outsidePart(before)) {
      throw conflict(
        'amountMismatch',
        'The bank’s amount is not this payment’s.',
      );
    }
    const purpose = purposeOf(ctx, before);
    const next = nextStage(before.stage, report, purpose);
    if (!next) {
      const isProgress = report.outcome === 'pending' && awaitsBank(before);
      return isProgress
        ? saveReport(ctx, before, before.stage, { ...report, keepsClaim: true })
        : before;
    }
    // What cannot be recalled stays claimed while the bank is silent, so that it is not sent twice.
    const keepsClaim =
      next === 'paid' || (next === 'timedOut' && Boolean(purpose.irrevocable));
    const after = await saveReport(ctx, before, next, {
      ...report,
      keepsClaim,
    });
    if (report.outcome === 'success' && report.card) {
      await saveCard(ctx, after, report.card);
    }
    await enterStage(ctx, after, before.stage);
    return after;
  });
}
