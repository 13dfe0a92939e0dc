import { sql } from '../platform/database/index.js';
import { searchBroadly } from './broadSearch.js';
import { closestTiers, T } from './closest.js';
import { facetsOf } from './facets.js';
import { entriesMatching, matchesAmong } from './matches.js';
import { planSearch } from './plan.js';
import { understand } from './query.js';
import { relevanceOf } from './ranking.js';
import { PAGE_SIZE, readResults } from './results.js';
import { broaderQueries } from './suggestions.js';
import { allOf } from './terms.js';

/** In a catalogue up to this size, every match is ranked and counted. */
export const SMALL_CATALOGUE = 25_000;
const MAX_MATCHES_READ = 1000;

async function findExact(ctx, search) {
  const { vocabulary, match, atLeast, atMost } = search;
  const matches = matchesAmong(ctx, search, entriesMatching([match]));
  if (vocabulary.products <= SMALL_CATALOGUE) {
    return readResults(ctx, search, matches);
  }
  if (atLeast < MAX_MATCHES_READ) {
    const results = await readResults(
      ctx,
      search,
      sql`${matches} limit ${sql.lit(MAX_MATCHES_READ)}`,
    );
    if (results.entries < MAX_MATCHES_READ) {
      return results;
    }
  }
  const likely = Math.sqrt(Math.max(atLeast, MAX_MATCHES_READ) * atMost);
  return searchBroadly(ctx, search, likely);
}

function findClosest(ctx, search, leastShare) {
  const { words, tags, hasCategories } = search;
  const tiers = closestTiers(words, leastShare).map(tier =>
    allOf([tier, ...tags]),
  );
  const relevance = relevanceOf(words, { isClosest: true, hasCategories });
  const matches = matchesAmong(
    ctx,
    { ...search, relevance },
    entriesMatching(tiers),
  );
  return readResults(ctx, search, sql`${matches} limit ${sql.lit(T.rows)}`);
}

const NARROWING = [
  'category',
  'minPriceP',
  'maxPriceP',
  'minRating',
  'inStock',
  'primeEligible',
];

const isPlain = request =>
  request.sort === 'relevance' &&
  request.brand.length === 0 &&
  !NARROWING.some(filter => request[filter]);

/** Fills the first page up with close matches. The filters' counts stay those of the exact ones. */
async function addClosest(ctx, search, exact) {
  const close = await findClosest(ctx, search, T.share);
  const shown = new Set(exact.items.map(({ groupId }) => groupId));
  const others = close.items.filter(({ groupId }) => !shown.has(groupId));
  const items = [...exact.items, ...others].slice(0, T.few);
  return {
    ...exact,
    items,
    total: items.length,
    closestFrom: others.length > 0 ? exact.total : null,
  };
}

async function find(ctx, search, request) {
  const exact = await findExact(ctx, search);
  const { words } = search;
  const canLoosen =
    words.length > 1 ||
    words[0]?.looseReadings.length > words[0]?.readings.length;
  if (canLoosen && exact.total === 0) {
    return { ...(await findClosest(ctx, search, 0)), closestFrom: 0 };
  }
  return canLoosen &&
    exact.total < T.few &&
    exact.items.length > 0 &&
    isPlain(request)
    ? addClosest(ctx, search, exact)
    : exact;
}

export async function searchProducts(ctx, vocabulary, request) {
  const query = await understand(ctx, vocabulary, request);
  const search = planSearch(vocabulary, request, query);
  const results = await find(ctx, search, request);
  const { items, total } = results;
  const totalIsEstimate = results.oneIn > 1;
  const hasMore = totalIsEstimate
    ? items.length === PAGE_SIZE
    : request.page * PAGE_SIZE < total;
  const closestFrom = search.lacksWords ? 0 : results.closestFrom;
  return {
    items,
    total,
    totalIsEstimate,
    nextPage: hasMore ? request.page + 1 : null,
    facets: facetsOf(results, vocabulary),
    correctedTo: query.correctedTo,
    priceInWords: query.priceInWords,
    closestFrom: total > 0 ? closestFrom ?? null : null,
    broader: total > 0 ? [] : broaderQueries(vocabulary, request, query),
  };
}
