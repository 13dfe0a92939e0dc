alter table users
  alter phone drop not null,
  add deleted_at timestamptz,
  add constraint only_deleted_users_lack_a_phone check ((phone is null) = (deleted_at is not null));
create index users_deleted on users (id) where deleted_at is not null;

create index bank_links_by_account on bank_links (account_ref);

create table payouts (
  user_id uuid references users,
  id uuid unique,
  amount_p bigint not null check (amount_p > 0),
  outcome text not null default 'pending' check (outcome in ('pending', 'landed', 'refused')),
  -- Forgotten once the bank has answered.
  account_ref text,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create unique index one_pending_payout on payouts (user_id) where outcome = 'pending';

-- Where to send money that reaches a deleted account's wallet.
create table forwarding_accounts (
  user_id uuid primary key references users,
  account_ref text not null,
  expires_at timestamptz not null
);
