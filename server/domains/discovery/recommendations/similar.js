import { docOf, highestOf, seek } from '../search/index.js';

// Of a longer list, only this many around the item are read, so a large shop takes no longer.
const MOST_READ = 3000;
const CANDIDATES = 80;
const SIMILAR_ITEMS = 40;

function sharedShare(words, otherWords) {
  const shared = [...words].filter(word => otherWords.has(word)).length;
  return shared && shared / (words.size + otherWords.size - shared);
}

function around(item, entries) {
  const start = Math.max(
    Math.min(
      seek(entries, 0, item) - MOST_READ / 2,
      entries.length - MOST_READ,
    ),
    0,
  );
  return entries.subarray(start, start + MOST_READ);
}

/** One variant in stock from each of the other groups in the list. */
function othersIn(index, item, postings, isAlike) {
  const docs = [];
  for (const entry of postings ? around(item, postings.read(index)) : []) {
    const doc = docOf(entry);
    const group = index.group[doc];
    if (
      isAlike(doc) &&
      index.isInStock[doc] &&
      group !== index.group[item] &&
      group !== index.group[docs.at(-1)]
    ) {
      docs.push(doc);
    }
  }
  return docs;
}

/** The same kind of thing at the nearest prices, and the best of the same leaf category, the most alike first. */
export function findSimilar(index, productId) {
  const item = index.ids.find(productId);
  if (item < 0) {
    return [];
  }
  const { kind, leafCategory, priceP, facetValues } = index;
  const isSameKind = doc => kind[doc] === kind[item];
  const nearnessInPrice = doc =>
    Math.min(priceP[doc], priceP[item]) / Math.max(priceP[doc], priceP[item]);
  const category = facetValues.categoryOf(facetValues.byId[leafCategory[item]]);
  const ofItsKind = othersIn(
    index,
    item,
    index.vocabulary.byId[kind[item]],
    isSameKind,
  );
  const besideIt = othersIn(
    index,
    item,
    category?.postings,
    doc => leafCategory[doc] === leafCategory[item],
  );
  const candidates = new Set([
    ...highestOf(index, ofItsKind, CANDIDATES, nearnessInPrice),
    ...highestOf(index, besideIt, CANDIDATES, doc => index.staticRank[doc]),
  ]);
  const wordsOf = doc =>
    new Set(index.titleOf(doc).filter(({ text }) => /^\D./.test(text)));
  const words = wordsOf(item);
  const likeness = doc =>
    2 * sharedShare(words, wordsOf(doc)) +
    isSameKind(doc) +
    (leafCategory[doc] === leafCategory[item]) +
    nearnessInPrice(doc) / 2;
  return highestOf(index, [...candidates], SIMILAR_ITEMS, likeness).map(
    doc => ({ groupId: index.groupIdOf(doc) }),
  );
}
