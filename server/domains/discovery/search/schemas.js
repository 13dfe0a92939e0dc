import {
  array,
  boolean,
  count,
  enumOf,
  integer,
  listOf,
  MAX_AMOUNT_P,
  nullable,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { productFields } from '../../catalogue/index.js';
import { MIN_RATINGS } from './facets.js';
import { MAX_BRANDS } from './results.js';

const MAX_PAGE = 100_000;

const q = text(200, 0);
const name = text(200, 0);
const priceP = integer(0, MAX_AMOUNT_P);

export const searchQuery = object(
  {},
  {
    q,
    category: name,
    brand: array(name, MAX_BRANDS),
    grocery: boolean,
    minPriceP: priceP,
    maxPriceP: priceP,
    minRating: { type: 'integer', enum: MIN_RATINGS },
    inStock: boolean,
    primeEligible: boolean,
    exact: boolean,
    sort: enumOf(['relevance', 'priceAsc', 'priceDesc', 'rating']),
    page: integer(1, MAX_PAGE),
  },
);

const suggestion = object({
  text: string,
  kind: enumOf(['query', 'brand', 'category']),
});
const namedCounts = array(object({ name: string, count }));

export const searchResults = object({
  items: array(object({ ...productFields, variantCount: count })),
  total: count,
  totalIsEstimate: boolean,
  nextPage: nullable(count),
  facets: object({
    categories: namedCounts,
    subcategories: namedCounts,
    brands: namedCounts,
    prices: array(
      object({ minPriceP: count, maxPriceP: nullable(count), count }),
    ),
    ratings: array(object({ minRating: count, count })),
    inStock: count,
    primeEligible: count,
  }),
  correctedTo: nullable(string),
  priceInWords: object({}, { minPriceP: count, maxPriceP: count }),
  closestFrom: nullable(count),
  broader: array(suggestion),
});

export const suggestionsQuery = object({}, { q, grocery: boolean });

export const suggestions = listOf(suggestion);
