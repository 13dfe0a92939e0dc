import { sql } from '../../../platform/database/index.js';
import { PAGE_ROWS } from '../../../platform/paging.js';
import { paymentStatus } from '../payments/index.js';
import { allOf, kindsFor, passes, transactionId } from './filters.js';
import { IS_REFUNDED, readSearch, searchConditions } from './search.js';
import { SOURCES } from './sources.js';

const LATEST_ROWS = 60;
const MANY_MATCHES = sql.lit(120);

// Shown the limit, the planner expects a user's whole history to fit in it, and so sorts all of it.
const newest = (rows, limit) =>
  sql`(${rows} order by created_at desc, key desc limit (select ${sql.lit(limit)}))`;

/**
 * A common word fills the page from the latest rows. Otherwise the index of words gives a rare
 * word's few rows, in no order. Once it has given many, reading on back from the newest is quicker.
 */
function searched({ own, indexed, isMatch, limit }) {
  const amongLatest = count =>
    newest(
      sql`select * from ${newest(own, count)} as latest where ${isMatch}`,
      limit,
    );
  const isFull = sql`(select count(*) from recent) = ${sql.lit(limit)}`;
  const areMany = sql`(select count(*) from matches) = ${MANY_MATCHES}`;
  return sql`(
    with recent as materialized ${amongLatest(LATEST_ROWS)},
      matches as materialized (${indexed} and ${isMatch} and not ${isFull} limit ${MANY_MATCHES})
    select * from recent where ${isFull}
    union all
    ${newest(sql`select * from matches where not ${areMany}`, limit)}
    union all
    select * from ${amongLatest(Number.MAX_SAFE_INTEGER)} as whole where ${areMany})`;
}

function pageOfKind(kind, { userId, filters, search, limit }) {
  const hasWords = [
    ...searchConditions(kind, search),
    ...(filters.status === 'refunded' ? [IS_REFUNDED] : []),
  ];
  const rows = sql`select * from (${SOURCES[kind]}) as source where ${passes(kind, filters)}`;
  const own = sql`${rows} and user_id = ${userId}`;
  if (hasWords.length === 0) {
    return newest(own, limit);
  }
  const indexed = sql`${rows} and owner_of_words = ${userId}`;
  return searched({ own, indexed, isMatch: allOf(hasWords), limit });
}

function statusOf(row) {
  if (row.kind === 'payment') {
    return paymentStatus(row);
  }
  return row.hasLanded ? 'success' : 'pending';
}

const transactionView = row => ({
  ...row,
  id: transactionId(row),
  receivedId: row.kind === 'received' ? row.key : null,
  status: statusOf(row),
});

/** Newest first. `filters` are those of `historyQuery`. */
export async function listTransactions(
  ctx,
  userId,
  filters,
  limit = PAGE_ROWS,
) {
  const search = readSearch(ctx, filters.q);
  const pages = kindsFor(filters).map(kind =>
    pageOfKind(kind, { userId, filters, search, limit }),
  );
  if (pages.length === 0) {
    return [];
  }
  const merged = sql`select * from (${sql.join(pages, sql` union all `)}) as pages`;
  const rows = await ctx.db.many`
    select page.*, (
      select status from complaints where user_id = page.user_id and payment_id = page.key
      order by number desc limit 1) as complaint_status
    from ${newest(merged, limit)} as page order by created_at desc, key desc`;
  return rows.map(transactionView);
}
