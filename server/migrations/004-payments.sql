create table bank_links (
  user_id uuid references users,
  id uuid,
  account_ref text not null,
  bank_name text not null,
  masked_account text not null,
  account_type text not null,
  vpa text not null,
  has_pin boolean not null,
  is_primary boolean not null,
  primary key (user_id, id),
  unique (user_id, account_ref)
);
create unique index one_primary_bank_link on bank_links (user_id) where is_primary;

create table saved_cards (
  user_id uuid references users,
  id uuid,
  token text not null,
  network text not null,
  last4 text not null,
  primary key (user_id, id),
  unique (user_id, token)
);

create table payments (
  user_id uuid references users,
  id uuid unique,
  client_request_id text not null,
  request_fingerprint text not null,
  purpose text not null,
  ref_id uuid,
  title text not null,
  method text not null,
  amount_p bigint not null check (amount_p > 0),
  wallet_p bigint not null check (wallet_p between 0 and amount_p),
  refunded_p bigint not null default 0,
  stage text not null,
  claims_ref boolean not null default true,
  source jsonb not null,
  bank_request jsonb,
  bank_page_url text,
  response_code text,
  gateway_ref text,
  history jsonb not null,
  created_at timestamptz not null,
  primary key (user_id, id),
  unique (user_id, client_request_id),
  constraint refunds_within_payment check (refunded_p between 0 and amount_p)
);
create index payments_by_ref on payments (user_id, ref_id);
create unique index paid_once on payments (user_id, ref_id, purpose) where claims_ref;
create index payments_by_gateway_ref on payments (gateway_ref) where gateway_ref is not null;
create index payments_open on payments (stage, created_at)
  where stage in ('pending', 'timedOut', 'reversing');

create table refunds (
  user_id uuid,
  id uuid,
  payment_id uuid not null,
  key text not null,
  reason text not null,
  amount_p bigint not null check (amount_p > 0),
  wallet_p bigint not null check (wallet_p between 0 and amount_p),
  created_at timestamptz not null,
  landed_at timestamptz,
  primary key (user_id, id),
  unique (user_id, payment_id, key),
  foreign key (user_id, payment_id) references payments
);
create index refunds_on_their_way on refunds (created_at) where landed_at is null;

-- Payments on which the bank's statement and our books disagree, for staff to look into.
create table bank_differences (
  payment_id text primary key,
  ours_p bigint not null,
  banks_p bigint not null,
  found_at timestamptz not null
);

create table reconciliations (
  through timestamptz primary key,
  payments integer not null,
  differences integer not null
);
