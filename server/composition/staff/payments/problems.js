import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { paymentView } from '../../../domains/money/index.js';
import { sql } from '../../../platform/database/index.js';
import { SHOPPER } from '../shoppers.js';

const SHOWN = 50;
// A payment or refund younger than this is under way, not stuck.
const PATIENCE_S = 5 * MINUTE_S;

/** The rows of each kind of problem. Each condition matches a partial index. */
export function problemRows({ clock }) {
  const before = addSeconds(clock.now(), -PATIENCE_S);
  return {
    payments: sql`select * from payments
      where stage in ('pending', 'timedOut', 'reversing') and created_at <= ${before}`,
    refunds: sql`select * from refunds where landed_at is null and created_at <= ${before}`,
    differences: sql`select * from bank_differences`,
    jobs: sql`select * from jobs where failures >= 3`,
  };
}

const withTotal = items => ({ items, total: items[0]?.total ?? 0 });

/** The oldest of each kind, and how many there are. */
export async function listProblems(ctx) {
  const { db } = ctx;
  const rows = problemRows(ctx);
  const oldestOf = owned => db.many`
    select stuck.*, ${SHOPPER}, count(*) over () as total
    from (${owned}) stuck join user_profiles u on u.id = stuck.user_id
    order by stuck.id limit ${SHOWN}`;
  const [payments, refunds, differences, jobs, { through }] = await Promise.all(
    [
      oldestOf(rows.payments),
      oldestOf(rows.refunds),
      db.many`
      select *, count(*) over () as total from (${rows.differences}) d
      order by found_at, payment_id limit ${SHOWN}`,
      db.many`
      select id::text, name, failures, run_at, payload->>'paymentId' as payment_id,
        count(*) over () as total
      from (${rows.jobs}) j order by j.id limit ${SHOWN}`,
      db.one`select max(through) as through from reconciliations`,
    ],
  );
  return {
    payments: withTotal(payments.map(paymentView)),
    refunds: withTotal(refunds),
    differences: withTotal(differences),
    jobs: withTotal(jobs),
    reconciledAt: through,
  };
}
