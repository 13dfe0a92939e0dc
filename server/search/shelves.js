import { sql } from '../platform/database/index.js';
import { passesFilters } from './matches.js';
import { PAGE_SIZE } from './results.js';

// From-clauses for browsing with no words, which read the shelves' own indexes. Those hold the
// regular price, so entries with a deal are always fetched beside them.

const ORDERS = {
  relevance: ['standing', 'desc', '>'],
  rating: ['rating_rank', 'desc', '>'],
  priceDesc: ['price_p', 'desc', '>'],
  priceAsc: ['price_p', 'asc', '<'],
};

const hasDeal = ({ clock }) =>
  sql`(e.deal_until > (select ${clock.now()}::timestamptz))`;

function fromEachShelf(ctx, search, entries) {
  const ids = sql`(select ${search.shelves.map(({ id }) => id)}::bigint[])`;
  return sql`(
    select entries.* from unnest(${ids}) as chosen (id), lateral (${entries}) entries
    union all
    select * from search_entries e where ${hasDeal(
      ctx,
    )} and shelf + 0 = any(${ids}::bigint[])) e`;
}

const inPriceRange = (ctx, { minPriceP, maxPriceP }) => sql`
  select * from search_entries e
  where shelf = chosen.id and ${hasDeal(ctx)} is not true
    and price_p between (select ${minPriceP}::bigint) and (select ${maxPriceP}::bigint)
  order by price_p`;

export const shelvesInPriceRange = (ctx, search) =>
  fromEachShelf(ctx, search, inPriceRange(ctx, search));

/** Each group's best variant, in the sort's order, only as far down each shelf as this page can reach. */
export function frontOfShelves(ctx, search) {
  const [column, direction, beats] = ORDERS[search.sort].map(word =>
    sql.raw(word),
  );
  const isListed = sql`${hasDeal(ctx)} is not true and ${passesFilters(
    search,
  )}`;
  return fromEachShelf(
    ctx,
    search,
    sql`
      select candidate.* from (
        select * from search_entries where shelf = chosen.id
        order by ${column} ${direction}, no ${direction} offset 0) candidate
      where exists (${inPriceRange(ctx, search)} limit 1 offset 0)
        and (select ${isListed} from (select candidate.*) e)
        and not exists (
          select from products variant,
            lateral (select * from search_entries where product_id = variant.id offset 0) e
          where variant.group_id = candidate.group_id and variant.id <> candidate.product_id
            and ${isListed} and (e.${column}, e.no) ${beats} (candidate.${column}, candidate.no)
          offset 0)
      limit (select ${search.page * PAGE_SIZE}::integer)`,
  );
}
