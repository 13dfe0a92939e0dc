import { sql } from '../../../platform/database/index.js';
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

const LEAST_PRICE = sql`least(deal_price_p, price_p)`;

/** `isWorthPricing` may read the `regular` entries, to spare working out a deal that cannot matter. */
function fromEachShelf(ctx, search, entries, isWorthPricing = sql`true`) {
  const { shelves, minPriceP, maxPriceP } = search;
  const ids = shelves.map(({ id }) => id);
  const chosen = sql`unnest((select ${ids}::bigint[])) as chosen (id)`;
  return sql`(
    with regular as (select entries.* from ${chosen}, lateral (${entries}) entries)
    select * from regular
    union all
    select on_deal.* from ${chosen}, lateral (
      select * from search_entries e where shelf = chosen.id and ${hasDeal(ctx)} offset 0) on_deal
    where price_p >= ${minPriceP} and ${LEAST_PRICE} <= ${maxPriceP} and ${isWorthPricing}) e`;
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
  const isListed = sql`${hasDeal(ctx)} is not true and ${passesFilters(search)}`;
  const reach = sql`(select ${search.page * PAGE_SIZE}::integer)`;
  const atBest = search.sort === 'priceAsc' ? LEAST_PRICE : column;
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
      limit ${reach}`,
    sql`((select ${column} from regular order by 1 ${direction} offset ${reach} - 1 limit 1)
      ${beats} ${atBest}) is not true`,
  );
}
