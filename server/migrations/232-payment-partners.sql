alter table payments
  add provider text check (provider in ('gateway', 'upi')),
  -- The adapter's own text for this payment.
  add handle text,
  -- Where the payer approves it, while it is pending.
  add next_action jsonb,
  -- When the pad's credential went to the bank, which happens at most once.
  add sent_at timestamptz,
  add status_checks smallint not null default 0;

-- Release 0.1.0 had one partner, which it told of a payment at once and asked about freely.
update payments set
  provider = case purpose when 'transfer' then 'upi' else 'gateway' end,
  next_action = case when stage = 'pending' and bank_page_url is not null
    then jsonb_build_object('url', bank_page_url) end,
  sent_at = case when purpose = 'transfer' then created_at end,
  status_checks = 3
where method in ('upi', 'card', 'emi', 'netbanking');
alter table payments drop bank_page_url;

alter table saved_cards add issuer text;
alter table bank_links add bank_id text, add maps_number boolean not null default true;

-- A user has one bound phone. No key reaches sessions, so a phone can be bound before it has one.
create table upi_bindings (
  user_id uuid references users,
  session_id uuid,
  device text,
  attempt jsonb,
  primary key (user_id, session_id)
);

alter table refunds
  -- Set while it waits for the shopper to say where it should go.
  add refused_at timestamptz,
  -- The payout that carries it, in place of the gateway.
  add payout_id uuid,
  -- A lost chargeback had already returned this money.
  add by_chargeback boolean not null default false,
  add bank_ref text;

alter table payouts
  add refund_id uuid,
  -- `{name, to}`. Forgotten once the payout is no longer followed.
  add recipient jsonb,
  add landed_at timestamptz,
  drop constraint payouts_outcome_check,
  add check (outcome in ('pending', 'landed', 'refused', 'reversed'));
update payouts p set recipient = jsonb_build_object(
  'name', (select name from users where id = p.user_id),
  'to', jsonb_strip_nulls(jsonb_build_object('accountRef', account_ref,
    'vpa', (select vpa from bank_links l where (l.user_id, l.account_ref) = (p.user_id, p.account_ref)))))
where account_ref is not null;
alter table payouts drop account_ref;
drop index one_pending_payout;
create unique index one_pending_wallet_payout on payouts (user_id) where outcome = 'pending' and refund_id is null;
create index payouts_pending on payouts (created_at) where outcome = 'pending';

create table disputes (
  id text primary key,
  user_id uuid not null,
  payment_id uuid not null,
  amount_p bigint not null,
  status text not null check (status in ('open', 'won', 'lost')),
  respond_by timestamptz,
  created_at timestamptz not null,
  foreign key (user_id, payment_id) references payments
);
create index disputes_by_payment on disputes (payment_id);
create index disputes_open on disputes (respond_by) where status = 'open';

-- The gateway's account of each transfer to the shop. A line with no user is not in the ledger.
create table settlement_lines (
  id text primary key,
  day date not null,
  utr text not null,
  kind text not null,
  payment_id uuid,
  user_id uuid references users,
  gross_p bigint not null,
  fee_p bigint not null,
  tax_p bigint not null
);
create index settlement_lines_by_day on settlement_lines (day);
create index settlement_lines_by_payment on settlement_lines (payment_id);

-- The sums of those lines: one row for each credit on the shop's bank statement.
create table settlements (
  id uuid primary key,
  day date not null,
  utr text not null,
  payments_p bigint not null,
  refunds_p bigint not null,
  chargebacks_p bigint not null,
  fees_p bigint not null,
  tax_p bigint not null,
  other_p bigint not null,
  net_p bigint not null check (net_p = payments_p - refunds_p - chargebacks_p - fees_p - tax_p + other_p),
  unique (day, utr)
);

alter table reconciliations add settled_through date;

-- A queued request to withdraw a card or a UPI ID did not say whose it was.
update jobs set payload = payload || '{"customer": {"id": "00000000-0000-0000-0000-000000000000"}}'
where name in ('payments.forgetCard', 'bankLinks.withdraw');
