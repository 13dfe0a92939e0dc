/* eslint-disable no-bitwise -- A set of the query's words is an integer, with a bit for each. */
import { docOf, ROLE, roleOf, withRoom } from '../indexing/postings.js';
import { withEachUnit } from '../text/units.js';
import { isNumber } from '../text/words.js';
import { firstOf, sliceOf } from './ordering.js';
import { POINTS } from './weights.js';

/** A whole number of pages, so that none is part ranked and part not. */
const SHORTLIST = 100;

// So that a category of one product is no proof.
const DOUBT_IN_PRODUCTS = 2;

function sizeOf(set) {
  let size = 0;
  for (let rest = set; rest > 0; rest &= rest - 1) {
    size++;
  }
  return size;
}

/**
 * How full of the thing each leaf category is, from 0 to 1. That is what its name means in this
 * catalogue: the milk under Dairy rather than the one under Face care.
 */
function fullnessByCategory(index, expansions) {
  const counts = new Map();
  for (const entry of expansions.flatMap(phrase =>
    Array.from(index.postingsOf(phrase)),
  )) {
    const leaf = index.leafCategory[docOf(entry)];
    if (
      roleOf(entry) <= ROLE.possibleType &&
      index.facetValues.byId[leaf].terms.length > 0
    ) {
      counts.set(leaf, (counts.get(leaf) ?? 0) + 1);
    }
  }
  const shares = [...counts].map(([leaf, count]) => [
    leaf,
    count / (index.facetValues.byId[leaf].products + DOUBT_IN_PRODUCTS),
  ]);
  const enough = Math.min(
    shares.reduce((most, [, share]) => Math.max(most, share), 0.1),
    0.5,
  );
  return new Map(
    shares.map(([leaf, share]) => [leaf, Math.min(share / enough, 1)]),
  );
}

/** By term id, the words that it stands for. It is shared by all searches, and blank between them. */
let wordsByTerm = new Int32Array(0);
const WORDS = (1 << 16) - 1;
const AS_TYPED = 1 << 20;
const AS_NUMBER = 1 << 21;

/** A bare number also stands for itself with any unit, so that `4 x 6` is beside "4 ft x 6 ft". */
const termsFor = ({ term, parts, expansions }) =>
  parts
    ? [term]
    : [
        ...expansions.join(' ').split(' '),
        ...(isNumber(term) ? withEachUnit(term) : []),
      ];

function markTerms({ vocabulary }, words) {
  wordsByTerm = withRoom(wordsByTerm, vocabulary.byId.length);
  const marked = [];
  words.forEach((word, at) => {
    const isAsTyped = text =>
      word.isTranslated
        ? word.english.split(' ').includes(text)
        : text === word.term;
    for (const text of termsFor(word)) {
      const id = vocabulary.get(text)?.id;
      if (
        id !== undefined &&
        (text === word.term || !words.some(({ term }) => term === text))
      ) {
        wordsByTerm[id] |=
          (1 << at) |
          (isAsTyped(text) ? AS_TYPED : 0) |
          (isNumber(text) ? AS_TYPED | AS_NUMBER : 0);
        marked.push(id);
      }
    }
  });
  return marked;
}

function titlePoints({ titleTerms, titleStart }, doc, wordCount) {
  let [asTyped, pairs, reversedPairs, before] = [0, 0, 0, 0];
  for (let at = titleStart[doc]; at < titleStart[doc + 1]; at++) {
    const marks = wordsByTerm[titleTerms.items[at]];
    const here = marks & WORDS;
    asTyped |= marks & AS_TYPED ? here : 0;
    // One term can stand for two words, as `bluetooth` does for `blue tooth`.
    pairs |= ((before | (marks & AS_NUMBER ? 0 : here)) << 1) & here;
    reversedPairs |= (here << 1) & before;
    before = here;
  }
  return (
    (POINTS.asTyped * sizeOf(asTyped)) / wordCount +
    POINTS.eachPairSideBySide * sizeOf(pairs) +
    POINTS.eachPairReversed * sizeOf(reversedPairs & ~pairs)
  );
}

function categoryPoints(index, leaf, { words, head }) {
  const named = index.facetValues.byId[leaf].terms.reduce(
    (set, text) => set | wordsByTerm[index.vocabulary.get(text)?.id],
    0,
  );
  const thing = head?.compound ?? head?.expansions ?? [];
  const fullness = index.remember(`fullness ${thing}`, () =>
    fullnessByCategory(index, thing),
  );
  return (
    (POINTS.categoryNamesWord * sizeOf(named & WORDS)) / words.length +
    POINTS.categoryIsFullOfIt * (fullness.get(leaf) ?? 0)
  );
}

function lowerRepeatedTitles({ titleHash, sortKey, ids }, docs) {
  const bestByTitle = new Map();
  for (const doc of docs) {
    const rival = bestByTitle.get(titleHash[doc]);
    const wins =
      rival === undefined ||
      (sortKey[rival] - sortKey[doc] || ids.compare(doc, rival)) < 0;
    if (wins) {
      bestByTitle.set(titleHash[doc], doc);
    }
    if (rival !== undefined) {
      sortKey[wins ? rival : doc] += POINTS.repeatedTitle;
    }
  }
}

function rerank(index, shortlist, query) {
  const marked = markTerms(index, query.words);
  const pointsByCategory = new Map();
  for (let at = 0; at < shortlist.length; at++) {
    const doc = shortlist[at];
    const leaf = index.leafCategory[doc];
    const forCategory =
      pointsByCategory.get(leaf) ??
      pointsByCategory.set(leaf, categoryPoints(index, leaf, query)).get(leaf);
    index.sortKey[doc] +=
      titlePoints(index, doc, query.words.length) + forCategory;
  }
  marked.forEach(id => (wordsByTerm[id] = 0));
}

/** Step 3: a page by relevance. The best matches get a closer look, and the rest follow as they are. */
export function rankedSlice(index, docs, query, start, end) {
  if (start >= SHORTLIST) {
    return sliceOf(index, docs, start, end);
  }
  const shortlist = firstOf(index, docs, SHORTLIST);
  if (query.words.length > 0) {
    rerank(index, shortlist, query);
  }
  lowerRepeatedTitles(index, shortlist);
  return sliceOf(index, shortlist, start, end);
}
