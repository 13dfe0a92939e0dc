/* eslint-disable no-bitwise -- A set of the query's words is an integer, with a bit for each. */
import { docOf, roleOf, withRoom } from '../indexing/postings.js';
import { ROLE } from '../indexing/roles.js';
import { withEachUnit } from '../text/units.js';
import { isNumber } from '../text/words.js';
import { BestHits } from './ordering.js';
import { POINTS } from './weights.js';

/** A whole number of pages, so that none is part ranked and part not. */
export const SHORTLIST = 100;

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
  const { byId } = index.facetValues;
  const counts = new Int32Array(byId.length);
  const leaves = [];
  for (const phrase of expansions) {
    const postings = index.postingsOf(phrase);
    for (let at = 0; at < postings.length; at++) {
      if (roleOf(postings[at]) <= ROLE.possibleType) {
        const leaf = index.leafCategory[docOf(postings[at])];
        if (counts[leaf]++ === 0) {
          leaves.push(byId[leaf]);
        }
      }
    }
  }
  const shares = leaves
    .filter(({ terms }) => terms.length > 0)
    .map(({ id, products }) => [
      id,
      counts[id] / (products + DOUBT_IN_PRODUCTS),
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

function lowerRepeatedTitles({ titleHash, ids }, hits) {
  const bestByTitle = new Map();
  for (const hit of hits) {
    const rival = bestByTitle.get(titleHash[hit.doc]);
    const wins =
      !rival || (rival.key - hit.key || ids.compare(hit.doc, rival.doc)) < 0;
    if (wins) {
      bestByTitle.set(titleHash[hit.doc], hit);
    }
    if (rival) {
      (wins ? rival : hit).key += POINTS.repeatedTitle;
    }
  }
}

function rerank(index, shortlist, query) {
  const marked = markTerms(index, query.words);
  const pointsByCategory = new Map();
  for (const hit of shortlist) {
    const leaf = index.leafCategory[hit.doc];
    const forCategory =
      pointsByCategory.get(leaf) ??
      pointsByCategory.set(leaf, categoryPoints(index, leaf, query)).get(leaf);
    hit.key += titlePoints(index, hit.doc, query.words.length) + forCategory;
  }
  marked.forEach(id => (wordsByTerm[id] = 0));
}

/** Step 3: a page by relevance. The shortlist gets a closer look, and later pages follow as they are. */
export function rankedSlice(index, best, query, start, end) {
  if (start >= SHORTLIST) {
    return best.takeFrom(start);
  }
  if (query.words.length > 0) {
    rerank(index, best.hits, query);
  }
  lowerRepeatedTitles(index, best.hits);
  const ranked = new BestHits(index, end);
  best.hits.forEach(({ doc, key }) => ranked.offer(doc, key));
  return ranked.takeFrom(start);
}
