-- An order's lines and totals are what will ship. cancelled_p is what has been taken off its total.
alter table orders add cancelled_p bigint not null default 0 check (cancelled_p >= 0);

-- lines holds whole copies, since a line with no units left is deleted. Only staff give a reason.
create table cancellations (
  user_id uuid,
  order_id uuid,
  id uuid,
  client_request_id text,
  reason text,
  lines jsonb not null,
  amount_p bigint not null check (amount_p >= 0),
  refund_p bigint not null check (refund_p between 0 and amount_p),
  created_at timestamptz not null,
  primary key (user_id, order_id, id),
  unique (order_id, client_request_id),
  foreign key (user_id, order_id) references orders
);

alter table guarantee_refunds add lines jsonb not null default '[]';

alter table returns
  add reason_code text,
  add refund_to_bank boolean not null default false,
  add coupon_p bigint not null default 0,
  add delivery_fee_p bigint not null default 0;

-- The fee came back with the return that brought the last unit.
update returns set delivery_fee_p = o.delivery_fee_p
from orders o, (
  select user_id, order_id, max(id::text)::uuid as last_id, sum((line ->> 'qty')::integer) as qty
  from returns, jsonb_array_elements(lines) line where status = 'received' group by user_id, order_id) back
where (returns.user_id, returns.order_id, returns.id) = (back.user_id, back.order_id, back.last_id)
  and o.id = back.order_id
  and back.qty = (select sum(qty) from order_lines l where (l.user_id, l.order_id) = (o.user_id, o.id));

alter table fulfilments
  add cash_collected_p bigint not null default 0,
  add cash_collected_by text,
  add cash_collected_at timestamptz;

insert into fulfilments as old (user_id, order_id, cash_collected_p, cash_collected_at)
select user_id, ref_id, amount_p, created_at from payment_outcomes where purpose = 'order' and method = 'cod'
on conflict (user_id, order_id) do update set cash_collected_p = excluded.cash_collected_p,
  cash_collected_by = old.courier, cash_collected_at = excluded.cash_collected_at;

create index fulfilments_by_cash_collected on fulfilments (cash_collected_at) where cash_collected_at is not null;
create index fulfilments_by_tracking_number on fulfilments (tracking_number);

create view cash_collections as
select user_id, order_id, tracking_number, cash_collected_by as courier, cash_collected_p as amount_p,
  cash_collected_at as collected_at
from fulfilments where cash_collected_at is not null;
