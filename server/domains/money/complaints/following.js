import { isComplaintOpen } from '../../../../rules/complaints.js';
import { isPeakHour } from '../../../../rules/npci.js';
import { addSeconds, DAY_S, HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import { sendNotice } from '../../../platform/outbox.js';
import { customerOf } from '../bankLinks/index.js';

// NPCI allows three checks a day, from 3 minutes after the bank took the complaint.
export const FIRST_CHECK_AFTER_S = 4 * MINUTE_S;
const CHECK_EVERY_S = 9 * HOUR_S;
const PEAK_WAIT_S = 30 * MINUTE_S;
const FOLLOWED_FOR_S = 60 * DAY_S;

/** Takes the bank's word on a complaint that has not ended, and gives the complaint. */
export function applyStanding(ctx, { userId, complaintId, status, ref }) {
  const now = ctx.clock.now();
  return ctx.db.transactionFor(userId, async () => {
    const complaint = await ctx.db.one`
      update complaints set status = ${status}, ref = coalesce(${ref ?? null}, ref),
        accepted_at = coalesce(accepted_at, ${status === 'refused' ? null : now}),
        ended_at = ${status === 'open' ? null : now}
      where user_id = ${userId} and id::text = ${complaintId} and ended_at is null
      returning *`;
    if (complaint?.endedAt) {
      await sendNotice(ctx, {
        userId,
        code: status === 'closed' ? 'complaintClosed' : 'complaintRefused',
        params: { number: `PC-${complaint.number}` },
        about: { paymentId: complaint.paymentId },
      });
    }
    return complaint;
  });
}

/** Raises a complaint, or checks on one that the bank has. Gives nothing when the bank does not answer. */
export async function askBank(
  ctx,
  { userId, id: complaintId, paymentId, reason },
) {
  const customer = await customerOf(ctx, userId);
  const standing = await ctx.providers.upi
    .complain({ customer, complaintId, paymentId, reason })
    .catch(err => {
      ctx.log.warn({ err, complaintId }, 'the bank did not answer a complaint');
    });
  return standing && applyStanding(ctx, { ...standing, userId, complaintId });
}

export async function followComplaint(ctx, { userId, id }) {
  const { db, clock, providers } = ctx;
  const now = clock.now();
  const complaint = await db.one`
    select * from complaints
    where user_id = ${userId} and id = ${id} and created_at > ${addSeconds(now, -FOLLOWED_FOR_S)}`;
  if (!complaint || !isComplaintOpen(complaint) || !providers.upi) {
    return undefined;
  }
  if (isPeakHour(now)) {
    return { againAt: addSeconds(now, PEAK_WAIT_S) };
  }
  // The check is counted before it is made, so that a job that runs twice asks once.
  const againAt = addSeconds(now, CHECK_EVERY_S);
  const isDue = await db.run`
    update complaints set check_at = ${againAt} where user_id = ${userId} and id = ${id} and check_at <= ${now}`;
  if (isDue) {
    await askBank(ctx, complaint);
  }
  return { againAt };
}
