-- What befalls an order after it is placed. The row appears with the first thing to record.
create table fulfilments (
  user_id uuid,
  order_id uuid,
  courier text,
  tracking_number text,
  delivery_failure text,
  cashback_credited_p bigint not null default 0 check (cashback_credited_p >= 0),
  primary key (user_id, order_id),
  foreign key (user_id, order_id) references orders
);

-- In both tables below, cashback_p was taken back out of the refund, and refund_p is what was left.
create table returns (
  user_id uuid,
  order_id uuid,
  id uuid,
  status text not null,
  reason text not null,
  rejection text,
  lines jsonb not null,
  cashback_p bigint not null default 0 check (cashback_p >= 0),
  refund_p bigint not null default 0 check (refund_p >= 0),
  created_at timestamptz not null,
  primary key (user_id, order_id, id),
  foreign key (user_id, order_id) references orders
);
create unique index one_open_return on returns (user_id, order_id) where status = 'open';

create table guarantee_refunds (
  user_id uuid,
  order_id uuid,
  client_request_id text,
  reason text not null,
  cashback_p bigint not null check (cashback_p >= 0),
  refund_p bigint not null check (refund_p >= 0),
  created_at timestamptz not null,
  primary key (user_id, order_id, client_request_id),
  foreign key (user_id, order_id) references orders
);
