import { addDays, addSeconds, DAY_S, istDay } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import {
  findPaymentById,
  recordDifference,
  stageIs,
  tryToEnquire,
} from '../payments/index.js';
import { takeBackWriteOffs } from '../writeOffs/index.js';
import { bookSettlements } from './settlements.js';

// Gateways settle after about two working days. Money that takes longer than this is missing.
const SETTLED_WITHIN_S = 7 * DAY_S;

const WAS_TAKEN = stageIs(({ status }) =>
  ['success', 'refunded'].includes(status),
);
const IS_REVERSAL = stageIs(
  ({ status, money }) =>
    status === 'failed' && ['returning', 'returned'].includes(money),
);

/**
 * Those of the `candidates` whose settlement lines our books contradict. A recent refund or
 * reversal may or may not have been settled yet, so the books give a range.
 */
const findDifferences = ({ db }, candidates, overdueAt) => db.many`
  select c.id as payment_id, taken_p - landed_p as ours_p, settled_p as banks_p
  from (${candidates}) c left join payments p on p.id = c.id
  cross join lateral (
    select coalesce(sum(gross_p), 0) as settled_p from settlement_lines
    where payment_id = c.id and kind in ('payment', 'refund')) lines
  cross join lateral (
    select coalesce(sum(r.amount_p - r.wallet_p), 0) as asked_p,
      coalesce(sum(r.amount_p - r.wallet_p) filter (where landed_at is not null), 0) as landed_p,
      coalesce(sum(r.amount_p - r.wallet_p) filter (where landed_at <= ${overdueAt}), 0) as overdue_p
    from refunds r
    where (r.user_id, r.payment_id) = (p.user_id, p.id)
      and payout_id is null and refused_at is null and not by_chargeback) refunded
  cross join lateral (
    select case when ${WAS_TAKEN} then p.amount_p - p.wallet_p else 0 end as taken_p,
      case when ${IS_REVERSAL} and (history -> -1 ->> 'at')::timestamptz > ${overdueAt}
        then p.amount_p - p.wallet_p else 0 end as reversing_p) booked
  where (p.id is null or p.provider = 'gateway')
    and settled_p not between taken_p - asked_p and taken_p + reversing_p - overdue_p`;

/** The payments with a new settlement line, and those whose money has become overdue since the last run. */
const candidatesSince = ({ through, settledThrough }, overdueAt) => sql`
  select payment_id as id from settlement_lines
  where day > ${settledThrough ?? '-infinity'}::text::date and payment_id is not null
  union
  select payment_id from ledger_entries
  where created_at between ${addSeconds(through ?? 0, -SETTLED_WITHIN_S - DAY_S)} and ${overdueAt}
    and account = 'bank' and reason <> 'settlement' and payment_id is not null`;

/** Asks the gateway again about each payment that differs, and lists those that still do. */
async function compare(ctx, candidates, overdueAt) {
  const { db } = ctx;
  const ids = (await findDifferences(ctx, candidates, overdueAt)).map(
    ({ paymentId }) => paymentId,
  );
  for (const id of ids) {
    const payment = await findPaymentById(ctx, id);
    if (payment) {
      await tryToEnquire(ctx, payment);
    }
  }
  const differences = await findDifferences(
    ctx,
    sql`select unnest(${ids}::uuid[]) as id`,
    overdueAt,
  );
  await db.transaction(async () => {
    await db.run`
      delete from bank_differences where payment_id in (
        select id::text from (${candidates}) c join payments using (id) where provider = 'gateway')`;
    for (const difference of differences) {
      await recordDifference(ctx, difference);
    }
  });
  const differing = differences.map(({ paymentId }) => paymentId);
  await takeBackWriteOffs(
    ctx,
    sql`select id from (${candidates}) c where id <> all(${differing}::uuid[])`,
  );
  return differences.length;
}

const progress = ({ db }) => db.one`
  select max(through) as through, max(settled_through) as settled_through,
    greatest(max(settled_through) + 1, (select max(day) from settlements)) as next_day,
    (select created_at from payments order by id limit 1) as first_paid_at
  from reconciliations`;

export const lastReconciledAt = async ctx => (await progress(ctx)).through;

/** Books the gateway's settlements up to yesterday, and compares them with our payments and refunds. */
export async function reconcile(ctx) {
  if (!ctx.providers.gateway) {
    return;
  }
  const now = ctx.clock.now();
  const yesterday = addDays(istDay(now), -1);
  const last = await progress(ctx);
  const firstDay = last.nextDay ?? istDay(last.firstPaidAt ?? now);
  for (let day = firstDay; day <= yesterday; day = addDays(day, 1)) {
    await bookSettlements(ctx, day);
  }
  const overdueAt = addSeconds(now, -SETTLED_WITHIN_S);
  const candidates = candidatesSince(last, overdueAt);
  const differences = await compare(ctx, candidates, overdueAt);
  await ctx.db.run`
    insert into reconciliations (through, settled_through, payments, differences)
    values (${now}, ${yesterday}, (select count(*) from (${candidates}) c), ${differences})
    on conflict do nothing`;
}
