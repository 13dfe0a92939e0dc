import { sql } from '../../../platform/database/index.js';
import { documentsIn } from './supplies.js';

// The ledger counts a sale when it is paid, and the register when it ships. These explain the gap.

// `offset 0` keeps the planner from reading every month's payments.
const salesEntries = period => sql`
  select e.reason, e.amount_p, p.purpose, p.ref_id
  from ledger_lines e, lateral (select purpose, ref_id from payment_outcomes where id = e.payment_id offset 0) p
  where account = 'sales' and reason <> 'settlement' and ${period.holds('dated_at')}`;

/** The orders whose money and documents differ within the month. */
export const unmatchedOrders = (period, entries = salesEntries(period)) => sql`
  select order_id, sum(paid_p) as paid_p, sum(refunded_p) as refunded_p,
    sum(invoiced_p) as invoiced_p, sum(credited_p) as credited_p
  from (
    select ref_id, amount_p * (reason = 'order')::integer, -amount_p * (reason <> 'order')::integer, 0, 0
    from (${entries}) e where purpose = 'order'
    union all
    select order_id, 0, 0, amount_p * (sign > 0)::integer, amount_p * (sign < 0)::integer
    from (${documentsIn(period)}) d
  ) as both_sides (order_id, paid_p, refunded_p, invoiced_p, credited_p)
  group by order_id having (sum(paid_p), sum(refunded_p)) <> (sum(invoiced_p), sum(credited_p))`;

/** What to add to the register's total to reach the ledger's sales. */
export const bridgeOf = ({ db }, period) => db.one`
  with entries as materialized (${salesEntries(period)})
  select coalesce(sum(greatest(paid_p - invoiced_p, 0)), 0) as paid_not_invoiced_p,
    coalesce(sum(least(paid_p - invoiced_p, 0)), 0) as invoiced_not_paid_p,
    coalesce(sum(least(credited_p - refunded_p, 0)), 0) as refunded_not_credited_p,
    coalesce(sum(greatest(credited_p - refunded_p, 0)), 0) as credited_not_refunded_p,
    (select coalesce(sum(amount_p), 0) from entries where purpose <> 'order') as services_p
  from (${unmatchedOrders(period, sql`table entries`)}) unmatched`;
