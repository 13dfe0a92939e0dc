import { sql } from '../../../platform/database/index.js';
import { conflict } from '../../../platform/errors.js';
import { postWriteOff } from './posting.js';

/**
 * For each payment with a lost or accepted chargeback, the loss that the ledger lacks. There is no
 * loss in one that the shop won after all, nor in the part that stood in for a refund.
 */
export const UNBOOKED_LOSSES = sql`
  select payment_id, greatest(lost_p - refunded_p, 0) - booked_p as unbooked_p from (
    select user_id, payment_id, sum(amount_p * (status <> 'won')::integer) as lost_p
    from disputes where answer = 'accepted' or status = 'lost' group by user_id, payment_id) d
  cross join lateral (
    select coalesce(sum(amount_p - wallet_p), 0) as refunded_p from refunds
    where (user_id, payment_id) = (d.user_id, d.payment_id) and by_chargeback) refunded
  cross join lateral (
    select coalesce(sum(amount_p), 0) as booked_p from ledger_entries
    where (user_id, account, payment_id, reason) = (d.user_id, 'chargebacks', d.payment_id, 'writeOff')) booked`;

/** Runs inside the user's transaction, and is safe to repeat. */
export async function bookChargebackLosses(ctx, about) {
  const loss = await ctx.db.one`
    select unbooked_p from (${UNBOOKED_LOSSES}) losses where payment_id = ${about.paymentId}`;
  if (loss?.unbookedP) {
    await postWriteOff(ctx, about, 'chargebacks', loss.unbookedP);
  }
}

/** Records that the shop has `contested` or `accepted` a chargeback, inside the user's transaction. */
export async function answerChargeback(ctx, payment, { disputeId, answer }) {
  const dispute = await ctx.db.one`
    update disputes set answer = ${answer}
    where id = ${disputeId} and payment_id = ${payment.id} and status = 'open' and answer is null
    returning *`;
  if (!dispute) {
    throw conflict(
      'alreadyPutRight',
      'This chargeback has already been answered or decided.',
    );
  }
  await bookChargebackLosses(ctx, dispute);
}
