-- Recharges, bills and flight bookings: what is paid here and delivered by a partner.
create table purchases (
  user_id uuid references users,
  id uuid,
  purpose text not null,
  title text not null,
  amount_p bigint not null check (amount_p > 0),
  details jsonb not null,
  quote_key text,
  status text not null default 'awaitingPayment',
  pay_by timestamptz not null,
  payment_id uuid,
  partner_ref text,
  refund_p bigint not null default 0 check (refund_p between 0 and amount_p),
  created_at timestamptz not null,
  status_at timestamptz not null,
  primary key (user_id, id),
  foreign key (user_id, payment_id) references payments
);
create unique index one_open_quote on purchases (user_id, quote_key) where status = 'awaitingPayment';
create index purchases_unpaid on purchases (pay_by) where status = 'awaitingPayment';
create index purchases_paid on purchases (user_id, purpose, id) where status <> 'awaitingPayment';
create index purchases_with_partner on purchases (status_at) where status in ('processing', 'cancelling');
