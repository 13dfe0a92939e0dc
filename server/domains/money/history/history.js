import { sql } from '../../../platform/database/index.js';
import { PAGE_ROWS } from '../../../platform/paging.js';
import { paymentStatus } from '../payments/index.js';
import { allOf, kindsFor, passes, transactionId } from './filters.js';
import { IS_REFUNDED, readSearch, searchConditions } from './search.js';
import { SOURCES } from './sources.js';

// In a large shop, reading this many of a user's rows costs about as much as asking the index of words.
export const LATEST_ROWS = 2000;

// Shown the limit, the planner expects a user's whole history to fit in it, and so sorts all of it.
const newest = (rows, limit) =>
  sql`(${rows} order by created_at desc, key desc limit (select ${sql.lit(limit)}))`;

/** Asks the index of words only if the latest rows neither fill the page nor are all that there is. */
function searched({ own, indexed, isMatch, limit }) {
  const recent = sql`select * from ${newest(own, LATEST_ROWS)} as latest where ${isMatch}`;
  return sql`(
    with recent as materialized ${newest(recent, limit)},
      may_be_more as (
        select (select count(*) from recent) < ${sql.lit(limit)}
          and exists (select from ${newest(own, LATEST_ROWS + 1)} as latest offset ${sql.lit(LATEST_ROWS)}))
    select * from recent where not (table may_be_more)
    union all
    ${newest(sql`${indexed} and ${isMatch} and (table may_be_more)`, limit)})`;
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
