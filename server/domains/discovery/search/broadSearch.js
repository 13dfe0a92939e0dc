import { sql } from '../../../platform/database/index.js';
import { frontOfMatches } from './frontOfMatches.js';
import { entriesMatching, matchesAmong, NUMBERS } from './matches.js';
import { PAGE_SIZE, readCounts, readItems } from './results.js';
import { INDEXED_ONE_IN, isLarge, sampleMatching } from './sample.js';
import { frontOfShelves, shelvesInPriceRange } from './shelves.js';
import { allOf, anyOf, SAMPLES, tag } from './terms.js';

// For searches with too many matches to read them all. Only the counts are estimated.

const MANY_MATCHES = 1024;
const WANTED_SAMPLE = 150;
const LEAST_SAMPLE = 60;
const SHORTLIST_LENGTHS = [300, 600, 1200, 2400, 4800, 9600];
const VARIANTS_ALLOWED_FOR = 5;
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
  matchesAmong(ctx, unranked(search), sampleMatching(search.match, oneIn));

const hasAtLeast = async ({ db }, count, matches) =>
  Boolean(
    await db.one`select 1 from (${matches}) matches offset ${sql.lit(count - 1)} limit 1`,
  );

export function isBroad(ctx, search) {
  const { vocabulary, atLeast, atMost } = search;
  if (!isLarge(ctx, vocabulary) || atMost < MANY_MATCHES) {
    return false;
  }
  if (isByPrice(search)) {
    return hasAtLeast(ctx, MANY_MATCHES, everyMatch(ctx, unranked(search)));
  }
  return (
    atLeast >= MANY_MATCHES ||
    hasAtLeast(
      ctx,
      MANY_MATCHES / INDEXED_ONE_IN,
      sampleOf(ctx, search, INDEXED_ONE_IN),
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

/**
 * The matches likeliest to rank first: the thing itself, then what is no accessory; popular ones
 * ahead. A shortlist ranks each shorter one first, so pages agree whichever they are read from.
 */
function shortlist(ctx, search, length = null) {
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
        sql`select e.* from ${entriesMatching([allOf([search.match, ...kind])], condition)}`,
    ),
  );
  const entries = sql`(${sql.join(parts, sql` union all `)}) e`;
  const matches = matchesAmong(ctx, search, entries);
  const ends = sql.raw(`'{${SHORTLIST_LENGTHS}}'::bigint[]`);
  const listsJoined = sql`cardinality(${ends}) - width_bucket(row_number() over () - 1, ${ends})`;
  const points = sql`${sql.lit(SHORTLIST_POINTS)} * (${listsJoined})`;
  return sql`
    select group_id, shelf, brand, traits, key + ${NUMBERS} * ${points} as key
    from (${matches} limit (select ${length}::integer)) shortlisted`;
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
  const isRanked = search.sort === 'relevance' && search.words.length > 0;
  const reach = search.page * PAGE_SIZE * VARIANTS_ALLOWED_FOR;
  const length = SHORTLIST_LENGTHS.find(each => each >= reach);
  const items = await read(
    isRanked ? shortlist(ctx, search, length) : likelyFront(ctx, search),
  );
  return items.length === PAGE_SIZE
    ? items
    : read((isRanked ? shortlist : everyMatch)(ctx, search));
}

export async function searchBroadly(ctx, search) {
  const [counted, items] = await Promise.all([
    countInSample(ctx, search),
    readPage(ctx, search),
  ]);
  return { ...counted, items };
}
