import { addDays, startOfIstDay } from '../../../../rules/time.js';
import { cleanTyped } from '../../../../rules/typedInput.js';
import { sql } from '../../../platform/database/index.js';
import { AWAITS_BANK, stageIs } from '../payments/index.js';

const ALWAYS = sql`true`;
const NEVER = sql`false`;

const statusIs = wanted => stageIs(({ status }) => status === wanted);

export const STATUS_CONDITIONS = {
  success: {
    payment: sql`${statusIs('success')} and p.refunded_p < p.amount_p`,
    refund: sql`t.landed_at is not null`,
    cashback: ALWAYS,
    received: ALWAYS,
  },
  // A payment that timed out is listed here as well as under `failed`.
  pending: { payment: AWAITS_BANK, refund: sql`t.landed_at is null` },
  failed: { payment: statusIs('failed') },
  refunded: {
    payment: sql`(p.user_id, p.id) in (select user_id, payment_id from refunds)
      and (${statusIs('refunded')} or p.refunded_p = p.amount_p)`,
  },
};

/** A transaction's id holds its place in the history, and so serves as the cursor. */
export const TRANSACTION_ID =
  '^\\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$';

export const transactionId = ({ createdAt, key }) =>
  `${createdAt.getTime()}_${key}`;

function olderThan(cursor) {
  const [ms, key] = cursor.split('_');
  return sql`(created_at, key) < (${new Date(Number(ms))}, ${key})`;
}

const allOf = conditions =>
  sql.join([ALWAYS, ...conditions.filter(Boolean)], sql` and `);

export const inPeriod = ({ cursor, from, to }) =>
  allOf([
    cursor && olderThan(cursor),
    from && sql`created_at >= ${startOfIstDay(from)}`,
    to && sql`created_at < ${startOfIstDay(addDays(to, 1))}`,
  ]);

function hasWord(word) {
  const figures = cleanTyped(word).replace(/^(?:₹|rs\.?)|,/gi, '');
  const wanted = /^[\d.]*$/.test(figures) ? figures : word;
  const pattern = `%${wanted.replace(/[\\%_]/g, '\\$&')}%`;
  const inWords = sql`payment_words(title, bank_request, amount_p) ilike ${pattern}`;
  return /^\d{12}$/.test(wanted)
    ? sql`(gateway_ref = ${wanted} or ${inWords})`
    : inWords;
}

export const hasWords = ({ q = '' }) =>
  allOf(q.split(/\s+/).filter(Boolean).map(hasWord));

export const hasStatus = (kind, { status }) =>
  status ? (STATUS_CONDITIONS[status][kind] ?? NEVER) : ALWAYS;
