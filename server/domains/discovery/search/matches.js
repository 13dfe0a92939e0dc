import { sql } from '../../../platform/database/index.js';
import { joinDeal, productColumns } from '../../catalogue/index.js';
import { traitsAndBand } from './facets.js';

/**
 * A from-clause for the entries `e` that match each of an array of tsqueries, one query after
 * the other. Under a limit, the later ones are never run. The planner cannot see the queries, so
 * it always takes the index and keeps one plan for them all.
 */
export const entriesMatching = (queries, condition = sql`true`) => sql`
  unnest((select ${queries}::tsquery[])) as tier (query),
  lateral (select * from search_entries where terms @@ tier.query and ${condition} offset 0) e`;

const priceNow = (ctx, userId) => sql`
  case when e.deal_until > ${ctx.clock.now()} then (
    select price_p from (
      select ${productColumns} from product_listings p ${joinDeal(ctx, userId)} where p.id = e.product_id) priced)
  else e.price_p end`;

/** The filters that are not terms of the index. */
export const passesFilters = ({ traits, minPriceP, maxPriceP }) => sql`
  e.traits & ${traits} = ${traits} and e.price_p + 0 between ${minPriceP} and ${maxPriceP}`;

// A sort key holds the entry's number in its low bits, and the highest key comes first.
export const NUMBERS = sql.raw(String(2 ** 31));

const SORT_KEYS = {
  relevance: relevance => sql`${relevance} * ${NUMBERS} + e.no`,
  rating: () => sql`e.rating_rank * ${NUMBERS} + e.no`,
  priceDesc: () => sql`e.price_p::numeric * ${NUMBERS} + e.no`,
  priceAsc: () => sql`-(e.price_p::numeric * ${NUMBERS} + e.no)`,
};

/** Those of `entries` that pass the search's filters at this shopper's prices, each with its sort key. */
export const matchesAmong = (ctx, search, entries) => sql`
  select e.group_id, e.shelf, e.brand, ${traitsAndBand} as traits,
    ${SORT_KEYS[search.sort](search.relevance)} as key
  from (
    select e.no, e.group_id, e.shelf, e.brand, e.traits, e.terms, e.standing, e.brevity, e.rating_rank,
      ${priceNow(ctx, search.userId)} as price_p
    from ${entries} offset 0) e
  where ${passesFilters(search)}`;
