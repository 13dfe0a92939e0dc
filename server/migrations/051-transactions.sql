create extension if not exists pg_trgm;
create extension if not exists btree_gin;

-- The history merges three tables by time, reading one page from each.
create index payments_by_time on payments (user_id, created_at, id);
create index refunds_by_time on refunds (user_id, created_at, id);
create function entry_key(id bigint) returns uuid language sql immutable parallel safe
  return lpad(to_hex(id), 32, '0')::uuid;
create index cashback_by_time on ledger_entries (user_id, created_at, entry_key(id))
  where account = 'wallet' and reason = 'cashback';

-- A filter or a search that few rows match must not read all the others.
create index payments_by_purpose on payments (user_id, purpose, created_at, id);
create index payments_unpaid on payments (user_id, stage) where stage <> 'paid';

create function payment_words(title text, bank_request jsonb, amount_p bigint)
returns text language sql immutable parallel safe
return title
  || ' ' || coalesce(bank_request #>> '{payee,vpa}', '')
  || ' ' || coalesce(bank_request #>> '{payee,note}', '')
  || ' ' || (amount_p * 0.01)::text;

create index payments_by_words on payments
  using gin (user_id, payment_words(title, bank_request, amount_p) gin_trgm_ops)
  with (gin_pending_list_limit = 512);
