create table coupons (
  id uuid primary key,
  code text not null unique,
  kind text not null,
  percent integer check (percent between 1 and 100),
  max_off_p bigint check (max_off_p > 0),
  amount_p bigint check (amount_p > 0),
  minimum_p bigint not null check (minimum_p >= 0),
  starts_at timestamptz not null,
  ends_at timestamptz,
  categories text[] not null,
  brands text[] not null,
  first_order_only boolean not null,
  is_listed boolean not null,
  uses_per_number integer,
  -- Only a coupon with a limit is counted, so that orders with any other never wait for its row.
  max_uses integer,
  uses_left integer check (uses_left between 0 and max_uses)
);

alter table carts add coupon_code text;

alter table orders
  add coupon_code text,
  add is_buy_now boolean not null default false;
create index orders_by_coupon on orders (coupon_code, id) where coupon_code is not null;

-- The zone with no pincodes is everywhere else. It has no row until staff change it.
create table delivery_zones (
  id uuid primary key,
  name text not null,
  pincodes text[] not null,
  is_served boolean not null,
  standard_days integer not null check (standard_days > 0),
  grocery_days integer check (grocery_days between 1 and standard_days),
  speeds text[] not null,
  cut_off_hour integer not null check (cut_off_hour between 1 and 24),
  closed_weekdays integer[] not null check (cardinality(closed_weekdays) < 7),
  holidays text[] not null,
  takes_cash boolean not null
);

-- A shopper's next order replaces each unpaid one that has no payment with the bank.
create view unpaid_orders as
select unpaid_by as user_id, o.id, coupon_code, pending.id as pending_payment_id, pending.id is null as is_replaceable,
  (select jsonb_agg(jsonb_build_object('productId', product_id, 'dealId', deal_id, 'qty', qty))
    from order_lines l where (l.user_id, l.order_id) = (o.user_id, o.id)) as lines
from orders o left join lateral (
  select id from payment_outcomes p where (p.user_id, p.ref_id) = (o.user_id, o.id) and is_pending limit 1
) pending on true
where unpaid_by is not null;

create view delivery_addresses as
select user_id, id, is_default, label, name, phone, line1, line2, city, state, pincode from addresses;

-- A keyed hash of a deleted account's mobile number, so that the number's limits outlive the account.
alter table users add number_hash text;
create index users_by_number_hash on users (number_hash) where number_hash is not null;
create view deleted_numbers as select id as user_id, number_hash from users where number_hash is not null;
