import { outsidePart } from './stages.js';

/** What has been written off counts as ours, so only a new difference is listed. */
export const recordDifference = (
  { db, clock },
  { paymentId, oursP, banksP },
) => db.run`
  insert into bank_differences (payment_id, ours_p, banks_p, found_at)
  select payment_id::text, ours_p + coalesce(off_p, 0), banks_p, ${clock.now()}
  from (values (${paymentId}::uuid, ${oursP}::bigint, ${banksP}::bigint)) as found (payment_id, ours_p, banks_p)
  left join written_off_differences using (payment_id)
  where off_p is distinct from banks_p - ours_p
  on conflict (payment_id) do update set ours_p = excluded.ours_p, banks_p = excluded.banks_p`;

/** Lists a payment for staff. `banksFrom(oursP)` gives the partner's net debit from the one that we booked. */
export async function listDifference(ctx, { userId, id }, banksFrom) {
  const { oursP } = await ctx.db.one`
    select coalesce(-sum(amount_p), 0) as ours_p from ledger_entries
    where user_id = ${userId} and account = 'bank' and payment_id = ${id} 
      and reason not in ('settlement', 'writeOff')`;
  await recordDifference(ctx, {
    paymentId: id,
    oursP,
    banksP: banksFrom(oursP),
  });
}

/** For a payment that its partner has sent back. It is listed until refunds account for all of it. */
export async function listReversal(ctx, payment) {
  const { userId, id } = payment;
  const { refundedP } = await ctx.db.one`
    select coalesce(sum(amount_p - wallet_p), 0) as refunded_p from refunds
    where user_id = ${userId} and payment_id = ${id} and by_reversal`;
  const unexplainedP = outsidePart(payment) - refundedP;
  await (unexplainedP > 0
    ? listDifference(ctx, payment, oursP => oursP - unexplainedP)
    : ctx.db.run`delete from bank_differences where payment_id = ${id}`);
}
