alter table transfers
  -- How the payee's address reached the app. Null in the transfers of release 0.1.0.
  add via text,
  add is_to_shop boolean not null default false;

-- Someone who has only sent money is listed too, with no last_paid_at.
alter table payees alter last_paid_at drop not null, add last_received_at timestamptz;
create index payees_by_latest on payees (user_id, greatest(last_paid_at, last_received_at));

create index received_transfers_by_ref on received_transfers (user_id, upi_ref);

update jobs set name = 'transfers.recordCredit', payload = jsonb_build_object(
  'ref', payload -> 'upiRef', 'vpa', payload -> 'vpa', 'payer', jsonb_build_object('vpa', payload -> 'payerVpa'),
  'amountP', payload -> 'amountP', 'note', payload -> 'note', 'paidAt', payload -> 'paidAt')
where name = 'transfers.tellPayee';

create table complaints (
  user_id uuid,
  id uuid,
  number bigint generated always as identity (start with 20001),
  payment_id uuid not null,
  reason text not null,
  status text not null check (status in ('sending', 'open', 'closed', 'refused')),
  ref text,
  -- The bank is not asked about it again before this.
  check_at timestamptz not null,
  created_at timestamptz not null,
  accepted_at timestamptz,
  ended_at timestamptz,
  primary key (user_id, id),
  foreign key (user_id, payment_id) references payments
);
create index complaints_by_payment on complaints (user_id, payment_id);
