import { sql } from '../platform/database/index.js';
import { frontOfMatches } from './frontOfMatches.js';
import { entriesMatching, matchesAmong, NUMBERS } from './matches.js';
import { PAGE_SIZE, readCounts, readItems } from './results.js';
import { frontOfShelves, shelvesInPriceRange } from './shelves.js';
import { allOf, anyOf, SAMPLES, tag } from './terms.js';

// For searches with too many matches to read them all. Only the counts are estimated.

const MANY_MATCHES = 1024;
const PROBE_ONE_IN = 16;
const WANTED_SAMPLE = 150;
const LEAST_SAMPLE = 60;
const SHORTLIST_LENGTH = 300;
const SHORTLIST_POINTS = 1_000_000;
// The condition of the index search_popular_by_term.
const IS_POPULAR = sql`standing >= 1500`;

const isByPrice = search => search.isWholeShelves && search.hasPriceRange;

const unranked = search =>
  search.sort === 'relevance' ? { ...search, sort: 'rating' } : search;

const likelyMatches = ({ atLeast, atMost }) =>
  Math.sqrt(Math.max(atLeast, MANY_MATCHES) * atMost);

export const everyMatch = (ctx, search) =>
  matchesAmong(
    ctx,
    search,
    isByPrice(search)
      ? shelvesInPriceRange(ctx, search)
      : entriesMatching([search.match]),
  );

const sampleOf = (ctx, search, oneIn) =>
  matchesAmong(
    ctx,
    unranked(search),
    entriesMatching([allOf([search.match, tag.sample(oneIn)])]),
  );

const hasAtLeast = async ({ db }, count, matches) =>
  Boolean(
    await db.one`select 1 from (${matches}) matches offset ${sql.lit(
      count - 1,
    )} limit 1`,
  );

export function isBroad(ctx, search) {
  const { vocabulary, atLeast, atMost } = search;
  if (
    vocabulary.products <= ctx.settings.SEARCH_EXACT_COUNTS_UP_TO ||
    atMost < MANY_MATCHES
  ) {
    return false;
  }
  if (isByPrice(search)) {
    return hasAtLeast(ctx, MANY_MATCHES, everyMatch(ctx, unranked(search)));
  }
  return (
    atLeast >= MANY_MATCHES ||
    hasAtLeast(
      ctx,
      MANY_MATCHES / PROBE_ONE_IN,
      sampleOf(ctx, search, PROBE_ONE_IN),
    )
  );
}

async function countInSample(ctx, search) {
  const sparsestFirst = SAMPLES.filter(
    oneIn => likelyMatches(search) / oneIn >= WANTED_SAMPLE,
  ).reverse();
  for (const oneIn of sparsestFirst) {
    const sample = await readCounts(ctx, search, sampleOf(ctx, search, oneIn));
    if (sample.total >= LEAST_SAMPLE) {
      // Three standard deviations are added, so that the estimate errs high.
      const generous = Math.round(
        (sample.total + 3 * Math.sqrt(sample.total)) * oneIn,
      );
      return { ...sample, oneIn, total: Math.min(generous, search.atMost) };
    }
  }
  return readCounts(ctx, search, everyMatch(ctx, unranked(search)));
}

/** The matches likeliest to rank first: the thing itself, then what is no accessory; popular ones ahead. */
function shortlist(ctx, search) {
  const isTheThing = anyOf(
    search.words
      .slice(-2)
      .flatMap(word => word.readings)
      .map(reading => tag.thing(reading.split(' ').at(-1))),
  );
  const kinds = [
    [isTheThing],
    [`!${isTheThing}`, `!${tag.accessory}`],
    [`!${isTheThing}`, tag.accessory],
  ];
  const parts = kinds.flatMap(kind =>
    [IS_POPULAR, sql`not ${IS_POPULAR}`].map(
      condition =>
        sql`select e.* from ${entriesMatching(
          [allOf([search.match, ...kind])],
          condition,
        )}`,
    ),
  );
  const entries = sql`(${sql.join(parts, sql` union all `)}) e`;
  return sql`${matchesAmong(ctx, search, entries)} limit ${sql.lit(
    SHORTLIST_LENGTH,
  )}`;
}

/** Every match down to some place in the order, which is likely to lie beyond this page. */
function likelyFront(ctx, search) {
  if (search.sort === 'relevance') {
    const popular = entriesMatching([search.match], IS_POPULAR);
    return matchesAmong(ctx, search, popular);
  }
  // A sparser sample is quicker to read, and leaves more matches ahead of each of its own.
  const oneIn = SAMPLES.findLast(n => n ** 2 <= likelyMatches(search));
  return frontOfMatches(ctx, search, sampleOf(ctx, search, oneIn), oneIn);
}

async function readPage(ctx, search) {
  const read = matches => readItems(ctx, search, matches);
  if (search.isWholeShelves) {
    return read(matchesAmong(ctx, search, frontOfShelves(ctx, search)));
  }
  if (search.sort !== 'relevance' || search.words.length === 0) {
    const front = await read(likelyFront(ctx, search));
    return front.length === PAGE_SIZE ? front : read(everyMatch(ctx, search));
  }
  const first = shortlist(ctx, search);
  const items = await read(first);
  return items.length === PAGE_SIZE
    ? items
    : read(sql`
        select group_id, shelf, brand, traits, key + ${NUMBERS} * ${sql.lit(
        SHORTLIST_POINTS,
      )} as key
        from (${first}) shortlisted
        union all ${everyMatch(ctx, search)}`);
}

export async function searchBroadly(ctx, search) {
  const [counted, items] = await Promise.all([
    countInSample(ctx, search),
    readPage(ctx, search),
  ]);
  return { ...counted, items };
}
