/* eslint-disable no-bitwise -- The steps that an offer reaches are an integer, with a bit for each. */
import { discountPercent, rupees } from '../../../../../rules/money.js';

const BAND_TOPS_P = [
  100, 250, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000,
].map(rupees);
export const MIN_RATINGS = [4, 3];
const MIN_DISCOUNTS = [10, 25, 50, 70];

/** The choices of the facets that are the same in every catalogue, each at the place of its bit. */
export const STEPS = Object.entries({
  inStock: [{}],
  primeEligible: [{}],
  rating: MIN_RATINGS.map(minRating => ({ minRating })),
  discount: MIN_DISCOUNTS.map(minDiscount => ({ minDiscount })),
  price: [...BAND_TOPS_P, null].map((maxPriceP, at) => ({
    minPriceP: at === 0 ? 0 : BAND_TOPS_P[at - 1] + 1,
    maxPriceP,
  })),
}).flatMap(([facet, choices]) => choices.map(choice => ({ facet, choice })));

export function stepsReached(index, doc, priceP) {
  const discount = discountPercent(index.mrpP[doc], priceP);
  let reached = index.isInStock[doc] | (index.primeEligible[doc] << 1);
  let place = 2;
  for (const least of MIN_RATINGS) {
    reached |= Number(index.rating[doc] >= least) << place++;
  }
  for (const least of MIN_DISCOUNTS) {
    reached |= Number(discount >= least) << place++;
  }
  for (const topP of BAND_TOPS_P) {
    place += Number(priceP > topP);
  }
  return reached | (1 << place);
}
