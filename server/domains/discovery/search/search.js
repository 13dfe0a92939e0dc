import { broaderQueries } from './broader.js';
import { everyMatch, isBroad, searchBroadly } from './broadSearch.js';
import { addClosest, canLoosen, FEW_MATCHES, findClosest } from './closest.js';
import { facetsOf } from './facets.js';
import { planSearch } from './plan.js';
import { understand } from './query.js';
import { PAGE_SIZE, readResults } from './results.js';

const FILTERS = [
  'category',
  'minPriceP',
  'maxPriceP',
  'minRating',
  'inStock',
  'primeEligible',
];

const findExact = async (ctx, search) =>
  (await isBroad(ctx, search))
    ? searchBroadly(ctx, search)
    : readResults(ctx, search, everyMatch(ctx, search));

const isPlain = request =>
  request.sort === 'relevance' &&
  request.brand.length === 0 &&
  !FILTERS.some(filter => request[filter]);

async function find(ctx, search, request) {
  const exact = await findExact(ctx, search);
  if (exact.total >= FEW_MATCHES || !canLoosen(search.words)) {
    return exact;
  }
  if (exact.total === 0) {
    return findClosest(ctx, search);
  }
  return request.page === 1 && isPlain(request)
    ? addClosest(ctx, search, exact)
    : exact;
}

export async function searchProducts(
  ctx,
  vocabulary,
  { sort = 'relevance', page = 1, brand = [], ...rest },
) {
  const request = { ...rest, sort, page, brand: brand.filter(Boolean) };
  const query = await understand(ctx, vocabulary, request);
  const search = planSearch(vocabulary, request, query);
  const results = await find(ctx, search, request);
  const { items, total, closestFrom = null } = results;
  const totalIsEstimate = results.oneIn > 1;
  const hasMore = totalIsEstimate
    ? items.length === PAGE_SIZE
    : page * PAGE_SIZE < total;
  return {
    items,
    total,
    totalIsEstimate,
    nextPage: hasMore ? page + 1 : null,
    facets: facetsOf(results, vocabulary),
    correctedTo: query.correctedTo,
    priceInWords: query.priceInWords,
    ...(total > 0
      ? { closestFrom: search.lacksWords ? 0 : closestFrom, broader: [] }
      : {
          closestFrom: null,
          broader: broaderQueries(vocabulary, request, query),
        }),
  };
}
