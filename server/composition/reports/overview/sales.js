import { addDays, istDay, startOfIstDay } from '../../../../rules/time.js';
import { stageIs } from '../../../domains/money/index.js';
import { sql } from '../../../platform/database/index.js';

const DAYS_CHARTED = 30;

const WAS_TAKEN = stageIs(({ money }) => money === 'kept');

/** The orders placed on a day up to the moment `until`, less those since cancelled. */
const soldBy = (until, firstDay = istDay(until)) => sql`
  select * from placed_orders
  where placed_at between ${startOfIstDay(firstDay)} and ${until} and status <> 'cancelled'`;

/** A day's trade up to the moment `until`. A payment that is pending, or that its payer left, is no attempt. */
export async function tradeBy({ db }, until) {
  const sales = await db.one`
    select count(*) as orders, coalesce(sum(total_p), 0) as sales_p from (${soldBy(until)}) sold`;
  const payments = await db.many`
    select method, count(*) as attempts, count(*) filter (where ${WAS_TAKEN}) as successes
    from gateway_attempts
    where created_at between ${startOfIstDay(istDay(until))} and ${until} and stage not in ('pending', 'abandoned')
    group by method order by attempts desc, method`;
  return { ...sales, payments };
}

export async function salesByDay({ db }, now) {
  const firstDay = addDays(istDay(now), 1 - DAYS_CHARTED);
  const rows = await db.many`
    select timezone('Asia/Kolkata', placed_at)::date as day, count(*) as orders, sum(total_p) as sales_p
    from (${soldBy(now, firstDay)}) sold group by 1`;
  return Array.from({ length: DAYS_CHARTED }, (_, place) =>
    addDays(firstDay, place),
  ).map(
    day => rows.find(row => row.day === day) ?? { day, orders: 0, salesP: 0 },
  );
}

/** An order that the wallet paid a part of counts under both of its methods. */
export const salesByMethod = ({ db }, now) => db.many`
  select part.method, sum(part.sales_p) as sales_p
  from (${soldBy(now)}) o
  left join lateral (
    select method, least(wallet_p, o.total_p) as wallet_p from payment_outcomes
    where (user_id, ref_id) = (o.user_id, o.id) and is_paid limit 1) paid on true
  cross join lateral (values
    ('wallet', paid.wallet_p),
    (coalesce(paid.method, o.pay_method), o.total_p - coalesce(paid.wallet_p, 0))) as part (method, sales_p)
  where part.sales_p > 0 group by part.method order by 2 desc, 1`;

export const topProducts = ({ db }, now, limit) => db.many`
  select product_id as id, max(title) as title, max(image) as image, sum(qty) as units, sum(amount_p) as sales_p
  from (${soldBy(now)}) o join sold_items l on (l.user_id, l.order_id) = (o.user_id, o.id)
  group by product_id order by sales_p desc, product_id limit ${limit}`;
