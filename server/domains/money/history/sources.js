import { sql } from '../../../platform/database/index.js';

const OF_PAYMENT = sql`
  p.id as payment_id, p.purpose, p.title, p.subject, p.stage, p.refunded_p, p.gateway_ref as ref,
  p.bank_request #>> '{payee,vpa}' as vpa, p.bank_request #>> '{payee,note}' as note,
  p.bank_request #>> '{payee,qrText}' is not null as is_scanned,
  payment_words(p.purpose, p.method, p.stage, p.gateway_ref, p.title, p.bank_request,
    p.amount_p, p.wallet_p, p.refunded_p) as words, p.user_id::text as owner_of_words`;

/** Every user's rows of each kind, with the same columns. `is_counted` marks those in the month's totals. */
export const SOURCES = {
  payment: sql`
    select 'payment' as kind, p.user_id, p.id as key, p.created_at, p.amount_p, p.wallet_p, p.method,
      true as has_landed, is_spending(p.stage, p.purpose, p.subject) as is_counted, ${OF_PAYMENT}
    from payments p`,
  refund: sql`
    select 'refund' as kind, t.user_id, t.id as key, t.created_at, t.amount_p, t.wallet_p,
      case when t.wallet_p = t.amount_p then 'wallet' else p.method end as method,
      t.landed_at is not null as has_landed,
      t.landed_at is not null and is_spending(p.stage, p.purpose, p.subject) as is_counted, ${OF_PAYMENT}
    from refunds t join payments p on (p.user_id, p.id) = (t.user_id, t.payment_id)`,
  cashback: sql`
    select 'cashback' as kind, t.user_id, entry_key(t.id) as key, t.created_at, t.amount_p,
      t.amount_p as wallet_p, 'wallet' as method, true as has_landed, true as is_counted, ${OF_PAYMENT}
    from ledger_entries t left join payments p on (p.user_id, p.id) = (t.user_id, t.payment_id)
    where t.account = 'wallet' and t.reason = 'cashback'`,
  received: sql`
    select 'received' as kind, user_id, id as key, created_at, amount_p, 0 as wallet_p, 'upi' as method,
      true as has_landed, true as is_counted, null::uuid as payment_id, null::text as purpose,
      payer_name as title, null::jsonb as subject, null::text as stage, 0 as refunded_p, upi_ref as ref,
      payer_vpa as vpa, note, false as is_scanned,
      credit_words(upi_ref, payer_name, payer_vpa, note, amount_p) as words, user_id::text as owner_of_words
    from received_transfers`,
};
