import { sql } from '../../../platform/database/index.js';
import { entriesMatching, matchesAmong, NUMBERS } from './matches.js';
import { PAGE_SIZE } from './results.js';

const VALUE = sql`div(abs(key), ${NUMBERS})::bigint`;

// The lowest and highest step in the index search_by_term of what sorts ahead of `key`.
const STEPS_AHEAD = {
  priceAsc: sql`0, search_price_step(${VALUE})`,
  priceDesc: sql`search_price_step(${VALUE}), 1023`,
  rating: sql`search_rating_step(${VALUE}), 1535`,
};

/**
 * All the matches that sort by price or rating as high as one of `sample`, which holds one group
 * in `oneIn`. That one is taken far enough down to be beyond the page 99 times in 100.
 */
export function frontOfMatches(ctx, search, sample, oneIn) {
  const expected = (search.page * PAGE_SIZE) / oneIn;
  const passedOver = Math.ceil(expected + 2.5 * Math.sqrt(expected));
  const entries = entriesMatching(
    [search.match],
    sql`search_steps(price_p, deal_price_p, rating_rank) && (select steps from edge)`,
  );
  return sql`
    with edge as materialized (
      select key, search_steps_between(${STEPS_AHEAD[search.sort]}) as steps from (
        select max(key) as key from (${sample}) sample group by group_id
        order by key desc offset (select ${passedOver}::integer) limit 1) chosen)
    select * from (${matchesAmong(ctx, search, entries)}) front where key >= (select key from edge)`;
}
