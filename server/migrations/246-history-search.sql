-- One person's thread.
create index payments_by_payee on payments (user_id, (bank_request #>> '{payee,vpa}'), created_at, id)
  where purpose = 'transfer';
create index received_transfers_by_payer on received_transfers (user_id, payer_vpa, created_at, id);

-- What a search reads: tags, which match only whole, then a bar, then text, of which any part matches.
drop index payments_by_words;
drop function payment_words;

-- The index may not read other scripts, so text that has any is tagged.
create function script_tag(typed text) returns text language sql immutable parallel safe
return case when octet_length(typed) > length(typed) then ' #utf' else '' end;

create function payment_words(
  purpose text, method text, stage text, gateway_ref text, title text, bank_request jsonb,
  amount_p bigint, wallet_p bigint, refunded_p bigint)
returns text language sql immutable parallel safe
return '#' || purpose || ' #' || method
  || ' #' || case when refunded_p = amount_p then 'refunded' else stage end
  || case when wallet_p > 0 then ' #wallet' else '' end
  || coalesce(' #' || gateway_ref, '')
  || script_tag(title) || script_tag(bank_request #>> '{payee,note}')
  || ' | ' || title
  || coalesce(' ' || (bank_request #>> '{payee,vpa}'), '')
  || coalesce(' ' || (bank_request #>> '{payee,note}'), '')
  || ' ' || (amount_p * 0.01)::text
  || case when wallet_p > 0 and wallet_p < amount_p
    then ' ' || (wallet_p * 0.01)::text || ' ' || ((amount_p - wallet_p) * 0.01)::text else '' end;

create function credit_words(upi_ref text, payer_name text, payer_vpa text, note text, amount_p bigint)
returns text language sql immutable parallel safe
return coalesce('#' || upi_ref, '') || script_tag(payer_name) || script_tag(note)
  || ' | ' || payer_name || ' ' || payer_vpa
  || coalesce(' ' || note, '') || ' ' || (amount_p * 0.01)::text;

-- The planner expects every user to have few rows, and would sooner read them all by another index.
-- No other index holds the user's id as text, so a search that names the user that way uses these.
create index payments_by_words on payments using gin ((user_id::text),
  payment_words(purpose, method, stage, gateway_ref, title, bank_request, amount_p, wallet_p, refunded_p) gin_trgm_ops)
  with (gin_pending_list_limit = 512);
create index received_transfers_by_words on received_transfers using gin ((user_id::text),
  credit_words(upi_ref, payer_name, payer_vpa, note, amount_p) gin_trgm_ops)
  with (gin_pending_list_limit = 128);

create index cashback_of_payment on ledger_entries (user_id, payment_id)
  where account = 'wallet' and reason = 'cashback';

analyze payments, received_transfers;
