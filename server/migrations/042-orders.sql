create sequence order_numbers start 100001;

create table orders (
  user_id uuid references users,
  id uuid unique,
  number text not null unique default 'PT-' || nextval('order_numbers'),
  client_request_id text not null,
  request_fingerprint text not null,
  status text not null,
  status_history jsonb not null,
  address_id uuid not null,
  address jsonb not null,
  delivery_type text not null,
  delivery_day date not null,
  slot_start timestamptz,
  slot_end timestamptz,
  pay_method text not null,
  subtotal_p bigint not null check (subtotal_p > 0),
  delivery_fee_p bigint not null check (delivery_fee_p >= 0),
  total_p bigint not null check (total_p = subtotal_p + delivery_fee_p),
  cashback_p bigint not null check (cashback_p >= 0),
  hold_until timestamptz not null,
  created_at timestamptz not null,
  placed_at timestamptz,
  -- Asking by this column, not user_id, never reads a shopper's other orders.
  unpaid_by uuid generated always as (case when status = 'awaitingPayment' then user_id end) stored,
  primary key (user_id, id),
  -- Led by user_id, it would pass for the primary key until the table has statistics.
  unique (client_request_id, user_id)
);
create index orders_unpaid on orders (unpaid_by) where unpaid_by is not null;
create index orders_by_status on orders (status, delivery_day, id);

-- A copy of each product as it was bought. No foreign key reaches products: its share lock would
-- make the buyers of a popular item wait on each other.
create table order_lines (
  user_id uuid,
  order_id uuid,
  product_id uuid,
  position integer not null,
  group_id uuid not null,
  sku text not null,
  title text not null,
  brand text not null,
  options jsonb not null,
  image text,
  is_grocery boolean not null,
  qty integer not null check (qty > 0),
  price_p bigint not null check (price_p > 0),
  mrp_p bigint not null,
  deal_id uuid,
  primary key (user_id, order_id, product_id),
  foreign key (user_id, order_id) references orders
);
create index order_lines_by_product on order_lines (user_id, product_id);

-- A row for each place taken, not a counter, so that giving one back needs no lock on the slot.
create table slot_places (
  order_id uuid primary key references orders (id),
  slot_start timestamptz not null
);
create index slot_places_by_slot on slot_places (slot_start);
