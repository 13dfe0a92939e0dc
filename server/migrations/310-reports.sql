create index orders_by_time_placed on orders (placed_at) where placed_at is not null;
create index payments_at_gateway on payments (created_at) where provider = 'gateway';
create index settlement_lines_by_time on settlement_lines (timezone('Asia/Kolkata', day::timestamp));
analyze settlement_lines;

create view placed_orders as
select user_id, id, status, pay_method, total_p, placed_at, delivery_day, slot_end
from orders where placed_at is not null;

create view sold_items as
select user_id, order_id, product_id, title, image, qty, price_p * qty - coupon_p as amount_p from order_lines;

create view gateway_attempts as
select method, stage, created_at from payments where provider = 'gateway';

-- A settlement is booked after its day has ended, and belongs to that day's month all the same.
-- `offset 0` keeps the planner from reading every month's entries to find one month's.
create view ledger_lines as
select id, created_at as dated_at, journal_entry, reason, account, amount_p, user_id, payment_id
from ledger_entries where reason <> 'settlement'
union all
select e.id, timezone('Asia/Kolkata', l.day::timestamp), journal_entry, 'settlement', account, amount_p, e.user_id, e.payment_id
from settlement_lines l, lateral (
  select * from ledger_entries where (user_id, journal_entry) = (l.user_id, 'settlement:' || l.id) offset 0) e
where l.user_id is not null;

create view settlement_summaries as
select day, utr, payments_p, refunds_p, chargebacks_p, fees_p, tax_p, other_p, net_p from settlements;

create view settled_items as
select id, day, utr, kind, payment_id, user_id is not null as is_booked, gross_p, fee_p, tax_p from settlement_lines;
