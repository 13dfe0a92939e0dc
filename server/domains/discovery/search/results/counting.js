import { discountPercent, rupees } from '../../../../../rules/money.js';
import { withRoom } from '../indexing/postings.js';
import { PASSES, verdictOn } from './filters.js';

export const BAND_TOPS_P = [
  100, 250, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000,
].map(rupees);
export const MIN_RATINGS = [3, 4];
export const MIN_DISCOUNTS = [10, 25, 50, 70];

/** Counts groups of variants. A group's variants come one after the other, and it counts once. */
class Tally {
  counts = new Int32Array(16);
  lastGroup = new Int32Array(16);
  /** The keys that were counted. */
  keys = [];

  reset(size = 0) {
    this.keys.forEach(key => (this.counts[key] = 0));
    this.keys = [];
    this.counts = withRoom(this.counts, size);
    this.lastGroup = withRoom(this.lastGroup, size);
  }

  add(key, group) {
    if (this.counts[key] === 0) {
      this.keys.push(key);
    } else if (this.lastGroup[key] === group) {
      return;
    }
    this.lastGroup[key] = group;
    this.counts[key]++;
  }
}

// A search runs to its end before the next starts, so they can all use the same memory.
const tallies = {
  values: new Tally(),
  prices: new Tally(),
  ratings: new Tally(),
  discounts: new Tally(),
  inStock: new Tally(),
  primeEligible: new Tally(),
};

function countValues(index, doc, verdict) {
  const { byId } = index.facetValues;
  const { items } = index.values;
  const isPlain = verdict === PASSES && index.isInStock[doc] === 1;
  for (
    let at = index.valuesStart[doc], end = index.valuesStart[doc + 1];
    at < end;
    at++
  ) {
    const id = items[at];
    if (
      isPlain ||
      ((verdict === PASSES || verdict === byId[id].facet) &&
        (index.isInStock[doc] || !byId[id].attribute))
    ) {
      tallies.values.add(id, index.group[doc]);
    }
  }
}

function countSteps(tally, steps, amount, group) {
  for (let step = 0; step < steps.length && amount >= steps[step]; step++) {
    tally.add(step, group);
  }
}

function countOffer(index, doc, verdict, priceP) {
  const group = index.group[doc];
  const passes = verdict === PASSES;
  if (passes || verdict === 'price') {
    let band = 0;
    while (band < BAND_TOPS_P.length && priceP > BAND_TOPS_P[band]) {
      band++;
    }
    tallies.prices.add(band, group);
  }
  if (passes || verdict === 'rating') {
    countSteps(tallies.ratings, MIN_RATINGS, index.rating[doc], group);
  }
  if (passes || verdict === 'discount') {
    countSteps(
      tallies.discounts,
      MIN_DISCOUNTS,
      discountPercent(index.mrpP[doc], priceP),
      group,
    );
  }
  if (passes && index.isInStock[doc]) {
    tallies.inStock.add(0, group);
  }
  if (passes && index.primeEligible[doc]) {
    tallies.primeEligible.add(0, group);
  }
}

/** Counts every facet over the matches. The tallies hold until the next call. */
export function countFacets(index, { docs }, filters, prices) {
  Object.values(tallies).forEach(tally => tally.reset());
  tallies.values.reset(index.facetValues.byId.length);
  for (let at = 0; at < docs.length; at++) {
    const doc = docs[at];
    const verdict = verdictOn(filters, doc);
    if (verdict) {
      countValues(index, doc, verdict);
      countOffer(index, doc, verdict, prices.of(doc));
    }
  }
  return tallies;
}
