import { validate as isId } from 'uuid';
import { addSeconds, HOUR_S } from '../../../../rules/time.js';
import { enquire } from './followUp.js';
import { findPaymentById } from './queries.js';
import { MOVES_MONEY } from './settle.js';

// Each run looks back a little further, in case the two clocks differ.
const OVERLAP_S = HOUR_S;

/** Those of the bank's lines that our books contradict. A refund or payout on its way may be on either side. */
const findDifferences = ({ db }, lines) => db.many`
  with ours as (
    select line.payment_id, line.banks_p,
      case when p.stage in ('paid', 'reversing', 'paidLate', 'refundedLate')
        then p.amount_p - p.wallet_p else 0 end - coalesce(r.landed_p, 0) as ours_p,
      coalesce(r.on_its_way_p, 0) as on_its_way_p
    from unnest(
      ${lines.map(line => line.paymentId)}::text[],
      ${lines.map(line => (isId(line.paymentId) ? line.paymentId : null))}::uuid[],
      ${lines.map(line => line.netDebitP)}::bigint[]) as line (payment_id, id, banks_p)
    left join payments p on p.id = line.id
    cross join lateral (
      select sum(credit_p) filter (where has_landed) as landed_p,
        sum(credit_p) filter (where not has_landed) as on_its_way_p
      from (
        select amount_p - wallet_p, landed_at is not null from refunds
        where user_id = p.user_id and payment_id = p.id
        union all
        select amount_p, outcome = 'landed' from payouts where id = line.id and outcome <> 'refused'
      ) as credit (credit_p, has_landed)) r)
  select payment_id, ours_p, banks_p as net_debit_p from ours
  where banks_p not between ours_p - on_its_way_p and ours_p`;

/** Money that went back after the statement was drawn up is judged on the next one. */
async function withoutOutdated({ db }, differences, { to }) {
  const ids = differences.map(line => line.paymentId).filter(isId);
  const rows = await db.many`
    select id from payments p where id = any(${ids}::uuid[]) and (
      stage = 'reversed' and (history -> -1 ->> 'at')::timestamptz >= ${to}
      or exists (select from refunds where user_id = p.user_id and payment_id = p.id and landed_at >= ${to}))`;
  const outdated = new Set(rows.map(({ id }) => id));
  return differences.filter(line => !outdated.has(line.paymentId));
}

/** Asks the bank again about each payment that differs, and gives those that still do. */
async function settleDifferences(ctx, lines, period) {
  const differing = await findDifferences(ctx, lines);
  for (const { paymentId } of differing) {
    const payment = isId(paymentId) && (await findPaymentById(ctx, paymentId));
    if (payment) {
      await enquire(ctx, payment).catch(err =>
        ctx.log.warn({ err, paymentId }, 'a status check failed'),
      );
    }
  }
  return withoutOutdated(ctx, await findDifferences(ctx, differing), period);
}

const recordDifferences = ({ db, clock }, lines, differences) =>
  db.transaction(async () => {
    await db.run`delete from bank_differences where payment_id = any(${lines.map(line => line.paymentId)})`;
    for (const { paymentId, oursP, netDebitP } of differences) {
      await db.run`
        insert into bank_differences (payment_id, ours_p, banks_p, found_at)
        values (${paymentId}, ${oursP}, ${netDebitP}, ${clock.now()}) on conflict do nothing`;
    }
  });

/** A line of nothing for each debit that we booked in the period and the bank does not know of. */
async function missingLines({ db, providers }, { from, to }, statedIds) {
  const unstated = await db.many`
    select payment_id::text from ledger_entries
    where created_at between ${from} and ${to} and account = 'bank' and amount_p < 0
    except select unnest(${statedIds}::text[])`;
  const lines = [];
  for (const { paymentId } of unstated) {
    // One that we heard of late was on an earlier statement.
    const { outcome } = await providers.bank.getPayment({ paymentId });
    if (!MOVES_MONEY.includes(outcome)) {
      lines.push({ paymentId, netDebitP: 0 });
    }
  }
  return lines;
}

export const lastReconciledAt = async ({ db }) =>
  (await db.one`select max(through) as through from reconciliations`).through;

/** Compares the bank's statement since the last run with our books. */
export async function reconcile(ctx) {
  const { db, clock, providers } = ctx;
  const through = await lastReconciledAt(ctx);
  const period = {
    from: through ? addSeconds(through, -OVERLAP_S) : new Date(0),
    to: clock.now(),
  };
  let differenceCount = 0;
  async function compare(lines) {
    const differences = await settleDifferences(ctx, lines, period);
    await recordDifferences(ctx, lines, differences);
    differenceCount += differences.length;
  }

  const statedIds = [];
  let cursor;
  do {
    const page = await providers.bank.statement({ ...period, cursor });
    await compare(page.items);
    page.items.forEach(line => statedIds.push(line.paymentId));
    cursor = page.cursor;
  } while (cursor);
  await compare(await missingLines(ctx, period, statedIds));
  await db.run`
    insert into reconciliations (through, payments, differences)
    values (${period.to}, ${statedIds.length}, ${differenceCount}) on conflict do nothing`;
}
