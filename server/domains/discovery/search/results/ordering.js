import quickselect from 'quickselect';
import { isUnaskedAccessory, isUnaskedNiche } from '../text/niches.js';
import { PASSES, verdictOn } from './filters.js';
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
function quickPoints(index, doc, { words, niches }) {
  return words.length === 0
    ? 0
    : POINTS.eachDoublingOfLength *
        DOUBLINGS[index.titleStart[doc + 1] - index.titleStart[doc]] +
        (isUnaskedAccessory(index.niches[doc], niches)
          ? POINTS.unaskedAccessory
          : 0) +
        (isUnaskedNiche(index.niches[doc], niches) ? POINTS.unaskedNiche : 0);
}

/** Of each group, the best variant that passes the filters. Its key is left in `index.sortKey`. */
export function bestVariants(
  index,
  { docs, scores },
  { query, filters, prices, sort },
) {
  const { group, sortKey } = index;
  const keyOf = SORT_KEYS[sort];
  const best = new Int32Array(docs.length);
  let [count, bestRelevance] = [0, 0];
  for (let at = 0; at < docs.length; at++) {
    const doc = docs[at];
    if (filters.length > 0 && verdictOn(filters, doc) !== PASSES) {
      continue;
    }
    const priceP = prices.of(doc);
    const relevance =
      scores[at] +
      index.staticRank[doc] +
      quickPoints(index, doc, query) +
      (priceP < index.priceP[doc] ? POINTS.onDeal : 0);
    sortKey[doc] = keyOf ? keyOf(index, doc, priceP) : relevance;
    const isNewGroup = count === 0 || group[best[count - 1]] !== group[doc];
    if (
      isNewGroup ||
      (sortKey[doc] - sortKey[best[count - 1]] || relevance - bestRelevance) > 0
    ) {
      count += Number(isNewGroup);
      best[count - 1] = doc;
      bestRelevance = relevance;
    }
  }
  return best.subarray(0, count);
}

// The product's id settles ties, so pages agree whichever process serves them.
const bySortKey =
  ({ sortKey, ids }) =>
  (a, b) =>
    sortKey[b] - sortKey[a] || ids.compare(a, b);

/** The first `count` documents, in no order. It moves them to the front, and sorts nothing. */
export function firstOf(index, docs, count) {
  if (count > 0 && count < docs.length) {
    quickselect(docs, count, 0, docs.length - 1, bySortKey(index));
  }
  return docs.subarray(0, count);
}

/** The documents from place `start` up to `end`, in order. A late page costs little more than the first. */
export function sliceOf(index, docs, start, end) {
  const upToEnd = firstOf(index, docs, end);
  firstOf(index, upToEnd, start);
  return Array.from(upToEnd.subarray(start)).sort(bySortKey(index));
}

/** The `count` documents with the highest `keyOf(doc)`, in order. */
export function highestOf(index, docs, count, keyOf) {
  docs.forEach(doc => (index.sortKey[doc] = keyOf(doc)));
  return sliceOf(index, Int32Array.from(docs), 0, count);
}
