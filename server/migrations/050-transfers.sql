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
