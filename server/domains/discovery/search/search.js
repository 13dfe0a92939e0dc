import { codeOf } from './indexing/analyser.js';
import { NO_POSTINGS } from './indexing/postings.js';
import { understand } from './query/understand.js';
import { broaderSearches } from './results/broader.js';
import { score, soughtWords } from './results/clauses.js';
import { hasOnlyLooseForms, matchSomeWords } from './results/closeMatches.js';
import { countFacets } from './results/counting.js';
import { facetsOf } from './results/facets.js';
import { categoryNamed, filtersOf } from './results/filters.js';
import { hasTheThing, matchEveryWord } from './results/matching.js';
import { bestVariants, firstOf, sliceOf } from './results/ordering.js';
import { rankedSlice } from './results/ranking.js';
import { POINTS } from './results/weights.js';

const PAGE_SIZE = 20;

/** With fewer matches than this, close ones make up the number. */
const FEW_MATCHES = 10;
const MAX_CLOSEST = 200;
const LEAST_SHARE_OF_CLOSE_MATCH = 0.45;

// A plain word or a short number is more likely meant as text than as a SKU.
const MAY_BE_CODE = /^(?=.*[\d_/-])(?!\d{1,3}$)\S+$/;

const withCode = (index, q = '') =>
  MAY_BE_CODE.test(q.trim())
    ? ['sku', 'barcode'].flatMap(column => index.withCode(column, codeOf(q)))
    : [];

function asMatches(docs, scoreOf) {
  const sorted = Int32Array.from(docs).sort();
  return { docs: sorted, scores: Float32Array.from(sorted, scoreOf) };
}

function everyProduct(index, { category }) {
  if (category) {
    return score(
      categoryNamed(index, category)?.postings.read(index) ?? NO_POSTINGS,
      [],
    );
  }
  return score(index.everything.read(index), []);
}

function closestMatches(index, query, options) {
  const { docs, scores } = matchSomeWords(index, query, options);
  const { sortKey } = index;
  docs.forEach(
    (doc, at) =>
      (sortKey[doc] =
        scores[at] - (index.titleStart[doc + 1] - index.titleStart[doc])),
  );
  return asMatches(firstOf(index, docs, MAX_CLOSEST), doc => sortKey[doc]);
}

/** What the words find. No filter has a say in it, so a filter's count is what choosing it gives. */
function findMatches(index, request, query, coded) {
  const sought = soughtWords(query);
  if (sought.length === 0 && !query.isOnlySigns && coded.length === 0) {
    return { matches: everyProduct(index, request), areClosest: false };
  }
  const matches = matchEveryWord(index, query);
  const lacksWord = sought.some(({ postings }) => postings.length === 0);
  if (coded.length > 0) {
    const scores = new Map(
      lacksWord
        ? []
        : Array.from(matches.docs, (doc, at) => [doc, matches.scores[at]]),
    );
    coded.forEach(doc => scores.set(doc, POINTS.hasCode));
    return {
      matches: asMatches(scores.keys(), doc => scores.get(doc)),
      areClosest: false,
    };
  }
  return matches.docs.length > 0 &&
    !sought.some(word => hasOnlyLooseForms(index, word))
    ? { matches, areClosest: lacksWord || !hasTheThing(query, matches) }
    : {
        matches: closestMatches(index, query, { ...request, leastShare: 0 }),
        areClosest: true,
      };
}

function closeMatchesAfter(index, shown, search, { exact }) {
  const matches = matchSomeWords(index, search.query, {
    exact,
    leastShare: LEAST_SHARE_OF_CLOSE_MATCH,
  });
  const others = firstOf(
    index,
    bestVariants(index, matches, search),
    4 * FEW_MATCHES,
  ).filter(
    doc => !shown.some(other => index.group[other] === index.group[doc]),
  );
  return rankedSlice(
    index,
    others,
    search.query,
    0,
    FEW_MATCHES - shown.length,
  );
}

/**
 * Understands the query, matches and counts, and ranks. Gives the page's `docs`, which pages.js
 * then reads, and the rest of the `reply`. `request` holds the parameters of GET /products.
 */
export function searchIndex(index, request, { prices, staffSynonyms }) {
  const { q, sort = 'relevance', page = 1 } = request;
  const coded = withCode(index, q);
  const query = understand(
    index,
    { q, exact: request.exact || coded.length > 0 },
    staffSynonyms,
  );

  const { matches, areClosest } = findMatches(index, request, query, coded);
  const filters = filtersOf(index, request, query, prices);
  const search = { query, filters, prices, sort };
  const found = bestVariants(index, matches, search);
  const facets = facetsOf(index, countFacets(index, matches, filters, prices), {
    request,
    filters,
    total: found.length,
  });

  const [start, end] = [(page - 1) * PAGE_SIZE, page * PAGE_SIZE];
  const docs =
    sort === 'relevance'
      ? rankedSlice(index, found, query, start, end)
      : sliceOf(index, found, start, end);
  const needsMore =
    !areClosest &&
    docs.length > 0 &&
    found.length < FEW_MATCHES &&
    coded.length === 0 &&
    isPlain(request);
  const close = needsMore
    ? closeMatchesAfter(index, docs, search, request)
    : [];

  const total = found.length + close.length;
  const exactCount = areClosest ? 0 : found.length;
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
          : soughtWords(query).flatMap(({ word, postings }) =>
              postings.length > 0 ? [] : word,
            ),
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

/** Whether this is the first page of a search with no filter or sort chosen. */
export const isPlain = request =>
  (request.page ?? 1) === 1 &&
  (request.sort ?? 'relevance') === 'relevance' &&
  !CHOICES.some(name => request[name]);
