create or replace function is_ledger_account(account text) returns boolean language sql immutable parallel safe
return account in ('wallet', 'held', 'sales', 'payees', 'refundsPayable', 'cashback', 'forfeited',
  'bank', 'cash', 'store', 'settled', 'gatewayFees', 'gstOnFees', 'chargebacks', 'writtenOff');

-- off_p is the partner's figure less ours, as far as staff have accepted it.
create table written_off_differences (
  payment_id uuid primary key,
  off_p bigint not null
);

alter table disputes add answer text check (answer in ('contested', 'accepted'));

-- The partner has said that it has the order, so asking about it again cannot place it.
alter table partner_orders add is_acknowledged boolean not null default false;

create index payments_by_payee_handle on payments (split_part(bank_request #>> '{payee,vpa}', '@', 1), id)
  where purpose = 'transfer';
