import { sql } from '../../../platform/database/index.js';
import { PAGE_ROWS } from '../../../platform/paging.js';
import { paymentView } from '../payments/index.js';
import { hasStatus, hasWords, inPeriod, transactionId } from './filters.js';

const NEARBY_ROWS = 300;

const OF_PAYMENT = sql`p.id as payment_id, p.purpose, p.title, p.subject, p.stage, p.refunded_p, p.bank_request, p.gateway_ref`;

const SOURCES = {
  payment: (userId, { type }) => sql`
    select 'payment' as kind, p.id as key, p.created_at, p.amount_p, p.method,
      true as has_landed, ${OF_PAYMENT}
    from payments p
    where p.user_id = ${userId} ${type ? sql`and p.purpose = ${type}` : sql``}`,
  refund: userId => sql`
    select 'refund' as kind, t.id as key, t.created_at, t.amount_p,
      case when t.wallet_p = t.amount_p then 'wallet' else p.method end as method,
      t.landed_at is not null as has_landed, ${OF_PAYMENT}
    from refunds t join payments p on (p.user_id, p.id) = (t.user_id, t.payment_id)
    where t.user_id = ${userId}`,
  cashback: userId => sql`
    select 'cashback' as kind, entry_key(t.id) as key, t.created_at, t.amount_p,
      'wallet' as method, true as has_landed, ${OF_PAYMENT}
    from ledger_entries t left join payments p on (p.user_id, p.id) = (t.user_id, t.payment_id)
    where t.user_id = ${userId} and t.account = 'wallet' and t.reason = 'cashback'`,
  // The payer takes the payee's place, so that one search finds money sent and received.
  received: userId => sql`
    select 'received' as kind, t.id as key, t.created_at, t.amount_p, 'upi' as method,
      true as has_landed, null::uuid as payment_id, null as purpose, t.payer_name as title,
      null::jsonb as subject, null as stage, 0 as refunded_p,
      jsonb_build_object('payee', jsonb_build_object('vpa', t.payer_vpa, 'note', t.note)) as bank_request,
      t.upi_ref as gateway_ref
    from received_transfers t where t.user_id = ${userId}`,
};
const KINDS = Object.keys(SOURCES);

function kindsOf(type) {
  if (!type) {
    return KINDS;
  }
  return KINDS.includes(type) ? [type] : ['payment'];
}

const newest = (rows, limit) =>
  sql`(${rows} order by created_at desc, key desc limit ${sql.lit(limit)})`;

/**
 * A common word fills the page from the latest rows. A rare one is left to the index of words:
 * `offset 0` stops the planner from walking the whole history in order instead.
 */
function searched(rows, isMatch, limit) {
  const nearby = sql`select * from ${newest(rows, NEARBY_ROWS)} as latest where ${isMatch}`;
  const anywhere = sql`
    select * from (${rows} and ${isMatch} offset 0) as matches
    where (select count(*) from nearby) < ${limit}`;
  return sql`(
    with nearby as ${newest(nearby, limit)}
    select * from nearby where (select count(*) from nearby) = ${limit}
    union all ${newest(anywhere, limit)})`;
}

function statusOf(row) {
  if (row.kind === 'payment') {
    return paymentView(row).status;
  }
  return row.hasLanded ? 'success' : 'pending';
}

const transactionView = row => ({
  ...row,
  id: transactionId(row),
  receivedId: row.kind === 'received' ? row.key : null,
  status: statusOf(row),
  isScanned: Boolean(row.bankRequest?.payee?.qrText),
});

/** Newest first. `filters.type` is a purpose, `refund`, `cashback` or `received`. */
export async function listTransactions(
  { db },
  userId,
  filters,
  limit = PAGE_ROWS,
) {
  const pages = kindsOf(filters.type).map(kind => {
    const rows = sql`
      select * from (${SOURCES[kind](userId, filters)} and ${hasStatus(kind, filters)}) as source
      where ${inPeriod(filters)}`;
    return filters.q
      ? searched(rows, hasWords(filters), limit)
      : newest(rows, limit);
  });
  const merged = sql`select * from (${sql.join(pages, sql` union all `)}) as pages`;
  const rows = await db.many`${newest(merged, limit)}`;
  return rows.map(transactionView);
}
