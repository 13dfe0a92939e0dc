alter table transfers
  -- How the payee's address reached the app. Null in the transfers of release 0.1.0.
  add via text,
  add is_to_shop boolean not null default false;

-- Release 0.1.0 kept the bank's capitals in a UPI ID. They are now matched in lower case.
update bank_links set vpa = lower(vpa) where vpa <> lower(vpa);
update transfers set payee_vpa = lower(payee_vpa) where payee_vpa <> lower(payee_vpa);
update received_transfers set payer_vpa = lower(payer_vpa) where payer_vpa <> lower(payer_vpa);
update payments set bank_request = jsonb_set(bank_request, '{payee,vpa}', to_jsonb(lower(bank_request #>> '{payee,vpa}')))
where purpose = 'transfer' and bank_request #>> '{payee,vpa}' <> lower(bank_request #>> '{payee,vpa}');

delete from payees earlier using payees later
where later.user_id = earlier.user_id and lower(later.vpa) = lower(earlier.vpa)
  and (later.last_paid_at, later.vpa) > (earlier.last_paid_at, earlier.vpa);
update payees set vpa = lower(vpa) where vpa <> lower(vpa);

-- Someone who has only sent money is listed too, with no last_paid_at.
alter table payees alter last_paid_at drop not null, add last_received_at timestamptz;

insert into payees (user_id, vpa, name, last_received_at)
select distinct on (user_id, payer_vpa) user_id, payer_vpa, payer_name, created_at from received_transfers r
where not exists (select from bank_links own where (own.user_id, own.vpa) = (r.user_id, r.payer_vpa))
order by user_id, payer_vpa, created_at desc
on conflict (user_id, vpa) do update set last_received_at = excluded.last_received_at;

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
