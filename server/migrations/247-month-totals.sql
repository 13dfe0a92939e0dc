-- Money in and out in each Indian month. Triggers keep it, so that it costs a payment no round trip.
create table month_totals (
  user_id uuid,
  month text,
  in_p bigint not null,
  out_p bigint not null,
  primary key (user_id, month)
) with (fillfactor = 70);

create function ist_month(at timestamptz) returns text language sql stable parallel safe
return to_char(at at time zone interval '05:30', 'YYYY-MM');

-- A top-up, or a transfer between the user's own accounts, only moves their money about.
create function is_spending(stage text, purpose text, subject jsonb) returns boolean language sql immutable parallel safe
return stage = 'paid' and purpose <> 'addMoney' and subject ->> 'via' is distinct from 'self';

create view recounted_month_totals as
select user_id, ist_month(created_at) as month, sum(in_p)::bigint as in_p, sum(out_p)::bigint as out_p from (
  select user_id, created_at, 0 as in_p, amount_p as out_p from payments where is_spending(stage, purpose, subject)
  union all
  select r.user_id, r.created_at, r.amount_p, 0
  from refunds r join payments p on (p.user_id, p.id) = (r.user_id, r.payment_id)
  where r.landed_at is not null and is_spending(p.stage, p.purpose, p.subject)
  union all
  select user_id, created_at, amount_p, 0 from ledger_entries where account = 'wallet' and reason = 'cashback'
  union all
  select user_id, created_at, amount_p, 0 from received_transfers
) as moved group by 1, 2;

insert into month_totals
select * from recounted_month_totals where user_id in (select id from users where deleted_at is null);

create function count_money_out() returns trigger language plpgsql as $$
begin
  insert into month_totals as total values (new.user_id, ist_month(new.created_at), 0, new.amount_p)
  on conflict (user_id, month) do update set out_p = total.out_p + excluded.out_p;
  return null;
end $$;

-- No stage follows `paid`, so a payment is never taken off again.
create trigger count_paid_at_once after insert on payments for each row
when (is_spending(new.stage, new.purpose, new.subject)) execute function count_money_out();
create trigger count_paid after update of stage on payments for each row
when (old.stage <> 'paid' and is_spending(new.stage, new.purpose, new.subject)) execute function count_money_out();

create function add_money_in(receiver uuid, at timestamptz, paise bigint) returns void language sql as $$
  insert into month_totals as total values (receiver, ist_month(at), paise, 0)
  on conflict (user_id, month) do update set in_p = total.in_p + excluded.in_p
$$;

create function count_money_in() returns trigger language plpgsql as $$
begin
  perform add_money_in(new.user_id, new.created_at, new.amount_p);
  return null;
end $$;

create trigger count_received after insert on received_transfers for each row execute function count_money_in();
create trigger count_cashback after insert on ledger_entries for each row
when (new.account = 'wallet' and new.reason = 'cashback') execute function count_money_in();

-- A refund that has landed is on its way again if its payout is reversed.
create function count_refund() returns trigger language plpgsql as $$
declare
  refund refunds := case tg_op when 'DELETE' then old else new end;
  change_p bigint := case when new.landed_at is null then 0 else new.amount_p end
    - case when old.landed_at is null then 0 else old.amount_p end;
begin
  if change_p <> 0 then
    perform add_money_in(refund.user_id, refund.created_at, change_p) from payments
    where (user_id, id) = (refund.user_id, refund.payment_id) and is_spending(stage, purpose, subject);
  end if;
  return null;
end $$;

create trigger count_refund after insert or update or delete on refunds for each row execute function count_refund();
