import {
  bankDeadline,
  complaintReasons,
  isComplaintOpen,
  lateReversal,
} from '../../../../rules/complaints.js';
import { addSeconds, DAY_S, istDay } from '../../../../rules/time.js';
import { conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { getPayment } from '../payments/index.js';
import { askBank, FIRST_CHECK_AFTER_S } from './following.js';

const LIMIT = { name: 'complaints', max: 20, windowS: DAY_S };

const listComplaints = ({ db }, { userId, id }) => db.many`
  select * from complaints where user_id = ${userId} and payment_id = ${id} order by number desc`;

const openReasons = ({ providers }, payment, earlier) =>
  providers.upi ? complaintReasons(payment, earlier) : [];

function complaintView({ clock }, complaint, payment) {
  const answerDueOn = bankDeadline(payment, complaint.createdAt);
  return {
    ...complaint,
    number: `PC-${complaint.number}`,
    answerDueOn,
    isOverdue: isComplaintOpen(complaint) && istDay(clock.now()) > answerDueOn,
  };
}

export async function readComplaints(ctx, userId, paymentId) {
  const payment = await getPayment(ctx, userId, paymentId);
  const complaints = await listComplaints(ctx, payment);
  return {
    items: complaints.map(complaint => complaintView(ctx, complaint, payment)),
    reasons: openReasons(ctx, payment, complaints),
    lateReversal: lateReversal(payment, ctx.clock.now()),
  };
}

async function recordComplaint(ctx, payment, reason) {
  const { userId } = payment;
  const earlier = await listComplaints(ctx, payment);
  const same = earlier.find(
    other => other.reason === reason && other.status !== 'refused',
  );
  if (same) {
    return { complaint: same };
  }
  const reasons = openReasons(ctx, payment, earlier);
  if (!reasons.includes(reason)) {
    throw conflict(
      'complaintNotPossible',
      'The bank does not take that complaint about this payment as it now stands.',
      { reasons },
    );
  }
  await consumeRateLimit(ctx, LIMIT, userId);
  const now = ctx.clock.now();
  const complaint = await ctx.db.one`
    insert into complaints (user_id, id, payment_id, reason, status, check_at, created_at)
    values (${userId}, ${newId()}, ${payment.id}, ${reason}, 'sending', ${addSeconds(now, FIRST_CHECK_AFTER_S)}, ${now})
    returning *`;
  await ctx.jobs.enqueue(
    'complaints.follow',
    { userId, id: complaint.id },
    { at: complaint.checkAt },
  );
  return { complaint, isNew: true };
}

/** It is stored before the bank is called, so that it is sent again if the bank does not answer. */
export async function raiseComplaint(ctx, userId, paymentId, reason) {
  const payment = await getPayment(ctx, userId, paymentId);
  const { complaint, isNew } = await ctx.db.transactionFor(userId, () =>
    recordComplaint(ctx, payment, reason),
  );
  const answered = isNew && (await askBank(ctx, complaint));
  return complaintView(ctx, answered || complaint, payment);
}
