create table ledger_accounts (
  user_id uuid references users,
  account text,
  balance_p bigint not null,
  primary key (user_id, account),
  constraint wallet_not_negative check (account <> 'wallet' or balance_p >= 0),
  constraint owed_not_negative check (account not in ('held', 'returning') or balance_p >= 0)
) with (fillfactor = 70);

create table ledger_entries (
  user_id uuid,
  account text,
  id bigint generated always as identity,
  movement text not null,
  amount_p bigint not null check (amount_p <> 0),
  balance_p bigint not null,
  reason text not null,
  payment_id uuid,
  created_at timestamptz not null,
  primary key (user_id, account, id),
  constraint movement_posted_once unique (user_id, movement, account)
);
create index ledger_entries_by_time on ledger_entries using brin (created_at);

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'ledger entries are append-only';
end $$;

create trigger append_only before update or delete or truncate on ledger_entries
for each statement execute function refuse_ledger_change();

create function refuse_unbalanced_movement() returns trigger language plpgsql as $$
begin
  if exists (select from added group by user_id, movement having sum(amount_p) <> 0) then
    raise exception 'a ledger movement must sum to zero';
  end if;
  return null;
end $$;

create trigger balanced after insert on ledger_entries referencing new table as added
for each statement execute function refuse_unbalanced_movement();
