/* eslint-disable no-bitwise */
import { rupees, sumOf } from '../../../../rules/money.js';
import { sql } from '../../../platform/database/index.js';
import { nameKey } from './terms.js';

/** The bits that search_traits() sets. One for each price band follows them. */
const TRAIT = { inStock: 1, primeEligible: 2, rated3: 4, rated4: 8 };
const FIRST_BAND = 16;

export const MIN_RATINGS = [4, 3];

const BAND_TOPS_P = [
  100, 250, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000,
].map(rupees);
const BANDS = [...BAND_TOPS_P, null].map((maxPriceP, at) => ({
  minPriceP: at === 0 ? 0 : BAND_TOPS_P[at - 1] + 1,
  maxPriceP,
}));

export const traitsAndBand = sql.raw(
  `e.traits | (${FIRST_BAND} << width_bucket(e.price_p - 1, '{${BAND_TOPS_P}}'::bigint[]))`,
);

export const traitsWanted = ({ inStock, primeEligible, minRating }) =>
  (inStock ? TRAIT.inStock : 0) |
  (primeEligible ? TRAIT.primeEligible : 0) |
  (minRating ? TRAIT[`rated${minRating}`] : 0);

/** Adds up `[name, count]` pairs, taking names that the filters take as one as one. */
function countByName(pairs) {
  const counts = new Map();
  for (const [name, count] of pairs.filter(([named]) => named)) {
    const key = nameKey(name);
    const counted = counts.get(key) ?? { name, count: 0 };
    counted.count += count;
    counts.set(key, counted);
  }
  return [...counts.values()].sort(
    (a, b) => b.count - a.count || (a.name < b.name ? -1 : 1),
  );
}

/** `kinds` are `[shelf, traits, count]` and `brands` are `[name, count]`, over one product in `oneIn`. */
export function facetsOf({ kinds, brands, oneIn = 1 }, { shelvesById }) {
  const countWith = trait =>
    oneIn * sumOf(kinds, ([, traits, count]) => (traits & trait ? count : 0));
  const countShelvesBy = level =>
    countByName(
      kinds.map(([shelf, , count]) => [
        shelvesById.get(shelf)?.[level],
        count * oneIn,
      ]),
    );
  const isOffered = ({ count }) => count > 0;
  return {
    categories: countShelvesBy('category'),
    subcategories: countShelvesBy('subcategory'),
    brands: countByName(brands.map(([name, count]) => [name, count * oneIn])),
    prices: BANDS.map((band, at) => ({
      ...band,
      count: countWith(FIRST_BAND << at),
    })).filter(isOffered),
    ratings: MIN_RATINGS.map(minRating => ({
      minRating,
      count: countWith(traitsWanted({ minRating })),
    })).filter(isOffered),
    inStock: countWith(TRAIT.inStock),
    primeEligible: countWith(TRAIT.primeEligible),
  };
}
