-- A transfer's status is that of its payment, and is not kept twice.
create table transfers (
  user_id uuid references users,
  id uuid,
  payee_vpa text not null,
  payee_name text not null,
  amount_p bigint not null check (amount_p > 0),
  note text,
  qr_text text,
  created_at timestamptz not null,
  primary key (user_id, id)
);

create table payees (
  user_id uuid references users,
  vpa text,
  name text not null,
  last_paid_at timestamptz not null,
  primary key (user_id, vpa)
);
create index payees_by_time on payees (user_id, last_paid_at);

-- The payee's own record of a transfer from another user, under the id of the payment.
create table received_transfers (
  user_id uuid references users,
  id uuid,
  payer_name text not null,
  payer_vpa text not null,
  account text not null,
  vpa text not null,
  amount_p bigint not null check (amount_p > 0),
  note text,
  upi_ref text,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index received_transfers_by_time on received_transfers (user_id, created_at, id);
create index bank_links_by_vpa on bank_links (vpa);
