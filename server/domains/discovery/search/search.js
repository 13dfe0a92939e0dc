import { codeOf } from './indexing/analyser.js';
import { understand } from './query/understand.js';
import { broaderSearches } from './results/broader.js';
import { soughtWords } from './results/clauses.js';
import { matchSomeWords } from './results/closeMatches.js';
import { Tally } from './results/counting.js';
import { facetsOf } from './results/facets.js';
import { filtersOf } from './results/filters.js';
import { findMatches } from './results/matching.js';
import { rankedSlice, SHORTLIST } from './results/ranking.js';
import { scan } from './results/scan.js';

const PAGE_SIZE = 20;

/** With fewer matches than this, close ones make up the number. */
const FEW_MATCHES = 10;
const CLOSE_SHORTLIST = 40;
const LEAST_SHARE_OF_CLOSE_MATCH = 0.45;

// A plain word or a short number is more likely meant as text than as a SKU.
const MAY_BE_CODE = /^(?=.*[\d_/-])(?!\d{1,3}$)\S+$/;

const withCode = (index, q = '') =>
  MAY_BE_CODE.test(q.trim())
    ? ['sku', 'barcode'].flatMap(column => index.withCode(column, codeOf(q)))
    : [];

function* closeMatchesAfter(index, shown, search, { exact }) {
  const { query } = search;
  const blocks = matchSomeWords(index, query, {
    exact,
    leastShare: LEAST_SHARE_OF_CLOSE_MATCH,
  });
  const uncounted = { ...search, tally: null, mentions: 'hidden' };
  const { best } = yield* scan(index, blocks, uncounted, CLOSE_SHORTLIST);
  const groups = shown.map(doc => index.group[doc]);
  best.hits = best.hits.filter(({ doc }) => !groups.includes(index.group[doc]));
  return rankedSlice(index, best, query, 0, FEW_MATCHES - shown.length);
}

/**
 * Understands the query, matches and counts, and ranks. Gives the page's `docs`, which pages.js
 * then reads, and the rest of the `reply`. `request` holds the parameters of GET /products.
 * It is a generator, so that `inTurns` can pause a long search.
 */
export function* searchIndex(index, request, { prices, staffSynonyms }) {
  const { q, sort = 'relevance', page = 1 } = request;
  const coded = withCode(index, q);
  const query = understand(
    index,
    { q, exact: request.exact || coded.length > 0 },
    staffSynonyms,
  );

  const { blocks, areClosest } = yield* findMatches(
    index,
    request,
    query,
    coded,
  );
  const filters = filtersOf(index, request, query, prices);
  const tally = new Tally(index, filters);
  const mentions = areClosest
    ? 'counted'
    : hasNoChoices(request)
      ? 'last'
      : 'hidden';
  const search = { query, filters, prices, sort, tally, mentions };
  const [start, end] = [(page - 1) * PAGE_SIZE, page * PAGE_SIZE];
  const isRanked = sort === 'relevance';
  const wanted = isRanked ? Math.max(end, SHORTLIST) : end;
  const found = yield* scan(index, blocks, search, wanted);
  const facets = facetsOf(index, search, request);
  const docs = isRanked
    ? rankedSlice(index, found.best, query, start, end)
    : found.best.takeFrom(start);
  const needsMore =
    docs.length > 0 &&
    found.total < FEW_MATCHES &&
    coded.length === 0 &&
    isPlain(request);
  const close = needsMore
    ? yield* closeMatchesAfter(index, docs, search, request)
    : [];

  const total = found.total + close.length;
  const exactCount = areClosest ? 0 : tally.total;
  return {
    docs: [...docs, ...close],
    reply: {
      total,
      totalIsEstimate: false,
      nextPage: end < total ? page + 1 : null,
      facets,
      correctedTo: query.correctedTo,
      guesses: query.guesses,
      missingWords:
        coded.length > 0
          ? []
          : soughtWords(query)
              .filter(({ postings }) => postings.length === 0)
              .map(({ word }) => word),
      priceInWords: query.priceInWords,
      closestFrom: exactCount < total ? exactCount : null,
      broader: total > 0 ? [] : broaderSearches(index, request, query),
    },
  };
}

const CHOICES =
  'category subcategory brand attribute minPriceP maxPriceP minRating minDiscount inStock primeEligible'.split(
    ' ',
  );

const hasNoChoices = request =>
  (request.sort ?? 'relevance') === 'relevance' &&
  !CHOICES.some(name => request[name]);

/** Whether this is the first page of a search with no filter or sort chosen. */
export const isPlain = request =>
  (request.page ?? 1) === 1 && hasNoChoices(request);
