import { isUnaskedAccessory, isUnaskedNiche } from '../text/niches.js';
import { isOnlyMention } from './clauses.js';
import { FAILS, PASSES, verdictOn } from './filters.js';
import { BestHits } from './ordering.js';
import { POINTS } from './weights.js';

/** For each sort, a key by which the highest comes first. */
export const SORT_KEYS = {
  relevance: null,
  priceAsc: (_index, _doc, priceP) => -priceP,
  priceDesc: (_index, _doc, priceP) => priceP,
  rating: (index, doc) =>
    Math.round(index.rating[doc] * 1e6) * 2 ** 30 + index.ratingCount[doc],
  discount: (index, doc, priceP) => 1 - priceP / index.mrpP[doc],
  newest: (index, doc) => index.createdAt[doc],
};

const DOUBLINGS = Float32Array.from({ length: 64 }, (_, words) =>
  Math.log2(words + 10),
);

/** The points that need no look at the product's words, and so can be given to every match. */
const quickPoints = (index, doc, niches) =>
  POINTS.eachDoublingOfLength *
    DOUBLINGS[index.titleStart[doc + 1] - index.titleStart[doc]] +
  (isUnaskedAccessory(index.niches[doc], niches)
    ? POINTS.unaskedAccessory
    : 0) +
  (isUnaskedNiche(index.niches[doc], niches) ? POINTS.unaskedNiche : 0);

function scanBlock(index, { docs, scores, count }, search, found) {
  const { query, filters, prices, sort, tally, mentions } = search;
  const { best, leader } = found;
  const keyOf = SORT_KEYS[sort];
  const hasWords = query.words.length > 0;
  for (let at = 0; at < count; at++) {
    const doc = docs[at];
    const verdict = filters.length > 0 ? verdictOn(filters, doc) : PASSES;
    const isMatch = mentions === 'counted' || !isOnlyMention(scores[at]);
    if (verdict === FAILS || !(isMatch || mentions === 'last')) {
      continue;
    }
    const priceP = prices.of(doc);
    if (isMatch) {
      tally?.add(doc, verdict, priceP);
    }
    if (verdict !== PASSES) {
      continue;
    }
    const relevance =
      scores[at] +
      index.staticRank[doc] +
      (hasWords ? quickPoints(index, doc, query.niches) : 0) +
      (priceP < index.priceP[doc] ? POINTS.onDeal : 0);
    const key = keyOf === null ? relevance : +keyOf(index, doc, priceP);
    const isNewGroup = index.group[doc] !== leader.group;
    if (isNewGroup && found.total++ > 0) {
      best.offer(leader.doc, leader.key);
    }
    if (
      isNewGroup ||
      key > leader.key ||
      (key === leader.key && relevance > leader.relevance)
    ) {
      leader.group = index.group[doc];
      leader.doc = doc;
      leader.key = key;
      leader.relevance = relevance;
    }
  }
}

/**
 * One pass over the matches, which fills the search's `tally` and pauses after each block. Gives the
 * `total` of groups that pass the filters, and in `best` the best variant of the first `wanted` groups.
 * Products that only mention a word are, by the search's `mentions`, `counted`, put `last` or `hidden`.
 */
export function* scan(index, blocks, search, wanted) {
  // The best variant so far of the group that is being read.
  const leader = { group: -1, doc: -1, key: -Infinity, relevance: -Infinity };
  const best = new BestHits(index, wanted);
  const found = { total: 0, best, leader };
  for (const block of blocks) {
    yield scanBlock(index, block, search, found);
  }
  if (found.total > 0) {
    best.offer(leader.doc, leader.key);
  }
  return { total: found.total, best };
}
