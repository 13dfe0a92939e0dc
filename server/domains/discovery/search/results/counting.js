import { discountPercent, rupees } from '../../../../../rules/money.js';
import { withRoom } from '../indexing/postings.js';
import { PASSES, verdictOn } from './filters.js';

export const BAND_TOPS_P = [
  100, 250, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000,
].map(rupees);
export const MIN_RATINGS = [3, 4];
export const MIN_DISCOUNTS = [10, 25, 50, 70];

// Every choice has a counter. Each facet's start here, and the catalogue's values follow, by id.
const [IN_STOCK, PRIME_ELIGIBLE, RATINGS] = [0, 1, 2];
const DISCOUNTS = RATINGS + MIN_RATINGS.length;
const PRICES = DISCOUNTS + MIN_DISCOUNTS.length;
const VALUES = PRICES + BAND_TOPS_P.length + 1;

// A search runs to its end before the next starts, so they can all use the same memory.
const shared = { counts: new Int32Array(0), lastGroups: new Int32Array(0) };

/** A group's variants come one after the other, and it counts once. */
function add(counts, lastGroups, choice, group) {
  counts[choice] += Number(lastGroups[choice] !== group);
  lastGroups[choice] = group;
}

function countValues(index, doc, verdict) {
  const { counts, lastGroups } = shared;
  const { byId } = index.facetValues;
  const { items } = index.values;
  const group = index.group[doc];
  const passes = verdict === PASSES;
  const isInStock = index.isInStock[doc] === 1;
  const end = index.valuesStart[doc + 1];
  for (let at = index.valuesStart[doc]; at < end; at++) {
    const id = items[at];
    if (
      (passes || verdict === byId[id].facet) &&
      (isInStock || !byId[id].attribute)
    ) {
      add(counts, lastGroups, VALUES + id, group);
    }
  }
}

function countSteps(first, steps, amount, group) {
  for (let step = 0; step < steps.length && amount >= steps[step]; step++) {
    add(shared.counts, shared.lastGroups, first + step, group);
  }
}

function countOffer(index, doc, verdict, priceP) {
  const { counts, lastGroups } = shared;
  const group = index.group[doc];
  const passes = verdict === PASSES;
  if (passes || verdict === 'price') {
    let band = 0;
    while (band < BAND_TOPS_P.length && priceP > BAND_TOPS_P[band]) {
      band++;
    }
    add(counts, lastGroups, PRICES + band, group);
  }
  if (passes || verdict === 'rating') {
    countSteps(RATINGS, MIN_RATINGS, index.rating[doc], group);
  }
  if (passes || verdict === 'discount') {
    countSteps(
      DISCOUNTS,
      MIN_DISCOUNTS,
      discountPercent(index.mrpP[doc], priceP),
      group,
    );
  }
  if (passes && index.isInStock[doc]) {
    add(counts, lastGroups, IN_STOCK, group);
  }
  if (passes && index.primeEligible[doc]) {
    add(counts, lastGroups, PRIME_ELIGIBLE, group);
  }
}

/** Most variants differ from the one before them only in an option, and add nothing to the other counts. */
const hasSameOffer = (index, doc, other) =>
  index.group[doc] === index.group[other] &&
  index.priceP[doc] === index.priceP[other] &&
  index.mrpP[doc] === index.mrpP[other] &&
  index.rating[doc] === index.rating[other] &&
  index.isInStock[doc] <= index.isInStock[other] &&
  index.primeEligible[doc] <= index.primeEligible[other] &&
  index.hasDeal[doc] + index.hasDeal[other] === 0;

/** Counts every facet over the matches. The counts hold until the next call. */
export function countFacets(index, { docs }, filters, prices) {
  const choices = VALUES + index.facetValues.byId.length;
  shared.counts = withRoom(shared.counts, choices).fill(0, 0, choices);
  shared.lastGroups = withRoom(shared.lastGroups, choices).fill(-1, 0, choices);
  for (let at = 0, counted = -1; at < docs.length; at++) {
    const doc = docs[at];
    const verdict = filters.length > 0 ? verdictOn(filters, doc) : PASSES;
    if (verdict) {
      countValues(index, doc, verdict);
      if (counted < 0 || !hasSameOffer(index, doc, counted)) {
        countOffer(index, doc, verdict, prices.of(doc));
        counted = verdict === PASSES ? doc : counted;
      }
    }
  }
  const { counts } = shared;
  return {
    inStock: counts[IN_STOCK],
    primeEligible: counts[PRIME_ELIGIBLE],
    ratings: counts.subarray(RATINGS),
    discounts: counts.subarray(DISCOUNTS),
    prices: counts.subarray(PRICES),
    values: counts.subarray(VALUES, choices),
  };
}
