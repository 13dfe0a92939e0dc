alter table ledger_entries rename movement to journal_entry;
alter table ledger_entries rename constraint movement_posted_once to journal_entry_posted_once;

alter function refuse_unbalanced_movement rename to refuse_unbalanced_journal_entry;
create or replace function refuse_unbalanced_journal_entry() returns trigger language plpgsql as $$
begin
  if exists (select from added group by user_id, journal_entry having sum(amount_p) <> 0) then
    raise exception 'a journal entry must sum to zero';
  end if;
  return null;
end $$;

alter table ledger_entries disable trigger append_only;
update ledger_entries set account = 'refundsPayable' where account = 'returning';
alter table ledger_entries enable trigger append_only;
update ledger_accounts set account = 'refundsPayable' where account = 'returning';

-- The chart of accounts. ledger/journal.js says what each holds.
create function is_ledger_account(account text) returns boolean language sql immutable parallel safe
return account in ('wallet', 'held', 'sales', 'payees', 'refundsPayable', 'cashback', 'forfeited',
  'bank', 'cash', 'store', 'settled', 'gatewayFees', 'gstOnFees', 'chargebacks');

alter table ledger_accounts
  drop constraint owed_not_negative,
  add constraint owed_not_negative check (account not in ('held', 'refundsPayable') or balance_p >= 0),
  add constraint known_account check (is_ledger_account(account));
alter table ledger_entries add constraint known_account check (is_ledger_account(account));
