import { sql } from '../platform/database/index.js';
import {
  entriesMatching,
  matchesAmong,
  NUMBERS,
  passesFilters,
} from './matches.js';
import { PAGE_SIZE, readCounts, readItems } from './results.js';
import { allOf, anyOf, SAMPLES, tag } from './terms.js';

// For searches with too many matches to read them all. Only the counts are estimated.

const WANTED_SAMPLE = 150;
const LEAST_SAMPLE = 60;
const SHORTLIST_PART = sql.lit(150);
const IS_POPULAR = sql`standing >= 1500`;

async function countInSample(ctx, search, likely) {
  const unranked = { ...search, sort: 'rating' };
  const sparsestFirst = SAMPLES.filter(
    oneIn => likely / oneIn >= WANTED_SAMPLE,
  ).reverse();
  const count = query =>
    readCounts(
      ctx,
      search,
      matchesAmong(ctx, unranked, entriesMatching([query])),
    );
  for (const oneIn of sparsestFirst) {
    const sample = await count(allOf([search.match, tag.sample(oneIn)]));
    if (sample.total >= LEAST_SAMPLE) {
      // Three standard deviations are added, so that the estimate errs high.
      const generous = Math.round(
        (sample.total + 3 * Math.sqrt(sample.total)) * oneIn,
      );
      return { ...sample, oneIn, total: Math.min(generous, search.atMost) };
    }
  }
  return count(search.match);
}

const SHELF_ORDERS = {
  relevance: ['standing', 'desc'],
  rating: ['rating_rank', 'desc'],
  priceDesc: ['price_p', 'desc'],
  priceAsc: ['price_p', 'asc'],
};

/** Reads each shelf in the order of its index, only as far as this page can reach. */
function frontOfShelves(ctx, search) {
  const [column, direction] = SHELF_ORDERS[search.sort];
  const [value, beats] = [`e.${column}`, direction === 'asc' ? '<' : '>'].map(
    text => sql.raw(text),
  );
  const shelves = sql`(select ${search.shelves.map(({ id }) => id)}::bigint[])`;
  const now = sql`(select ${ctx.clock.now()}::timestamptz)`;
  const isListed = sql`(e.deal_until > ${now}) is not true and (${passesFilters(
    search,
  )}) is not false`;
  return sql`(
    select front.* from unnest(${shelves}) as chosen (id), lateral (
      select candidate.* from (
        select * from search_entries e where shelf = chosen.id
        order by ${value} ${sql.raw(direction)}, no ${sql.raw(
    direction,
  )} offset 0) candidate
      where (select ${isListed} from (select candidate.*) e) and not exists (
        select from products variant, lateral (select * from search_entries where product_id = variant.id offset 0) e
        where variant.group_id = candidate.group_id and variant.id <> candidate.product_id and ${isListed}
          and (${value}, e.no) ${beats} (${sql.raw(
    `candidate.${column}`,
  )}, candidate.no) offset 0)
      limit (select ${search.page * PAGE_SIZE}::integer)) front
    union all
    select * from search_entries where deal_until > ${now} and shelf + 0 = any(${shelves}::bigint[])) e`;
}

/** The matches likeliest to rank first: popular ones, the thing itself, and what is no accessory. */
function shortlist(ctx, search) {
  const { match, words } = search;
  const things = words
    .flatMap(word => word.readings)
    .map(reading => tag.thing(reading.split(' ').at(-1)));
  const parts = [
    entriesMatching([match], IS_POPULAR),
    entriesMatching([allOf([match, anyOf(things)])]),
    entriesMatching(
      [`!${tag.accessory}`, tag.accessory].map(kind => allOf([match, kind])),
    ),
  ].map(entries => sql`(select e.* from ${entries} limit ${SHORTLIST_PART})`);
  return matchesAmong(
    ctx,
    search,
    sql`(${sql.join(parts, sql` union all `)}) e`,
  );
}

async function readPage(ctx, search) {
  const read = matches => readItems(ctx, search, matches);
  if (search.isWholeShelves) {
    return read(matchesAmong(ctx, search, frontOfShelves(ctx, search)));
  }
  const everyMatch = matchesAmong(ctx, search, entriesMatching([search.match]));
  if (search.sort !== 'relevance' || search.words.length === 0) {
    return read(everyMatch);
  }
  const first = shortlist(ctx, search);
  const items = await read(first);
  return items.length === PAGE_SIZE
    ? items
    : read(sql`
        select group_id, shelf, brand, traits, key + ${NUMBERS} * 1000000 as key from (${first}) shortlisted
        union all ${everyMatch}`);
}

export async function searchBroadly(ctx, search, likely) {
  const [counted, items] = await Promise.all([
    countInSample(ctx, search, likely),
    readPage(ctx, search),
  ]);
  return { ...counted, items };
}
