import { addDays, startOfIstDay } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { AWAITS_BANK, stageIs } from '../payments/index.js';
import { SOURCES } from './sources.js';

const ALWAYS = sql`true`;
const KINDS = Object.keys(SOURCES);

const statusIs = wanted => stageIs(({ status }) => status === wanted);

export const STATUS_CONDITIONS = {
  success: {
    payment: sql`${statusIs('success')} and refunded_p < amount_p`,
    refund: sql`has_landed`,
    cashback: ALWAYS,
    received: ALWAYS,
  },
  // A payment that timed out is listed here as well as under `failed`.
  pending: { payment: AWAITS_BANK, refund: sql`not has_landed` },
  failed: { payment: statusIs('failed') },
  // These are found as a word is, by their tag.
  refunded: { payment: ALWAYS },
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

export const allOf = conditions =>
  sql.join([ALWAYS, ...conditions.filter(Boolean)], sql` and `);

/** The kinds of row that can pass the filters. */
export const kindsFor = ({ type, status, direction, vpa }) =>
  KINDS.filter(
    kind =>
      (!type || kind === (KINDS.includes(type) ? type : 'payment')) &&
      (!status || kind in STATUS_CONDITIONS[status]) &&
      (!direction || (kind === 'payment') === (direction === 'out')) &&
      (!vpa || kind === 'payment' || kind === 'received'),
  );

export const passes = (kind, { type, status, vpa, cursor, from, to }) =>
  allOf([
    type && !KINDS.includes(type) && sql`purpose = ${type}`,
    status && STATUS_CONDITIONS[status][kind],
    vpa && sql`vpa = ${vpa.toLowerCase()}`,
    vpa && kind === 'payment' && sql`purpose = 'transfer'`,
    cursor && olderThan(cursor),
    from && sql`created_at >= ${startOfIstDay(from)}`,
    to && sql`created_at < ${startOfIstDay(addDays(to, 1))}`,
  ]);
