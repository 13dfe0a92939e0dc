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
import { MIN_RATINGS } from './indexing/steps.js';
import { SORT_KEYS } from './results/scan.js';

const MAX_PAGE = 100_000;
const MAX_CHOSEN = 40;

const q = text(200, 0);
const name = text(200, 0);
const brand = array(name, MAX_CHOSEN);
const priceP = integer(0, MAX_AMOUNT_P);

export const searchQuery = object(
  {},
  {
    q,
    category: name,
    subcategory: name,
    brand,
    brandLike: name,
    attribute: array(
      { ...text(401), allOf: [{ pattern: '^[^:]+:.' }] },
      MAX_CHOSEN,
    ),
    grocery: boolean,
    minPriceP: priceP,
    maxPriceP: priceP,
    minRating: { type: 'integer', enum: MIN_RATINGS },
    minDiscount: integer(1, 99),
    inStock: boolean,
    primeEligible: boolean,
    exact: boolean,
    sort: enumOf(Object.keys(SORT_KEYS)),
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
    brandCount: count,
    attributes: array(object({ name: string, values: namedCounts })),
    prices: array(
      object({ minPriceP: count, maxPriceP: nullable(count), count }),
    ),
    ratings: array(object({ minRating: count, count })),
    discounts: array(object({ minDiscount: count, count })),
    inStock: count,
    primeEligible: count,
  }),
  correctedTo: nullable(string),
  guesses: array(
    object({
      typed: string,
      meant: string,
      kind: enumOf(['spelling', 'completion', 'sound']),
    }),
  ),
  missingWords: array(string),
  priceInWords: object({}, { minPriceP: count, maxPriceP: count }),
  closestFrom: nullable(count),
  broader: array(suggestion),
});

export const suggestionsQuery = object(
  {},
  { q, grocery: boolean, category: name, subcategory: name, brand },
);

export const suggestions = listOf(suggestion);
