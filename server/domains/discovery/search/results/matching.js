import { NO_POSTINGS } from '../indexing/postings.js';
import { lineageOf, typeNamed } from '../text/productTypes.js';
import { QUALIFIERS } from '../text/titles.js';
import {
  asBlocks,
  blocksOf,
  clause,
  hasMatch,
  NO_MATCH,
  pointsForWord,
  sharesOf,
  sideClauses,
  soughtWords,
} from './clauses.js';
import { closestMatches } from './closeMatches.js';
import { categoryNamed } from './filters.js';
import { POINTS } from './weights.js';

/** Salt under "Oil & Masala" is not oil, and a "Pepe Jeans" shirt only mentions jeans, unless its `brandCounts`. */
function clausesForEveryWord(index, query, words, { brandCounts } = {}) {
  const shares = sharesOf(
    index,
    words,
    words.map(({ postings }) => postings),
  );
  const clauses = words.map((word, at) => {
    const isThing = word === query.head && query.namesType;
    const namesGoods = isThing || word.isListed || typeNamed(word.term);
    const isSold = isThing || (word === query.head && word.isSold);
    function pointsFor(role) {
      if (
        (role === 'mixedCategory' && namesGoods) ||
        (role === 'description' && isSold)
      ) {
        return NO_MATCH;
      }
      return role === 'partOfBrand' && isThing && !brandCounts
        ? POINTS.onlyMentioned
        : pointsForWord(word, shares[at], query, role);
    }
    return clause(word.postings, pointsFor, NO_MATCH);
  });
  return [...clauses, ...sideClauses(index, query)];
}

const NOT_WHAT_IT_IS = ['name', 'detail', 'purpose'];
const NOT_IN_TITLE = ['category', 'mixedCategory', 'description'];

const refusing = (roles, { postings }) =>
  clause(postings, role => (roles.includes(role) ? NO_MATCH : 0), NO_MATCH);

/** `cashew nuts` says no more than `cashew`, nor `drill kit` than `drill`. */
function saysMoreThanType({ words, head }) {
  const type = typeNamed(head.english);
  const kinds = type ? lineageOf(type) : [];
  return words.some(
    (word, at) =>
      word !== head &&
      word.english &&
      !kinds.includes(typeNamed(word.english)) &&
      !(at > words.indexOf(head) && QUALIFIERS.has(word.term)),
  );
}

function withCoded(blocks, coded) {
  const keys = new Map();
  for (const { docs, scores, count } of blocks) {
    docs.subarray(0, count).forEach((doc, at) => keys.set(doc, scores[at]));
  }
  coded.forEach(doc => keys.set(doc, POINTS.hasCode));
  return asBlocks(Array.from(keys, ([doc, key]) => ({ doc, key })));
}

/**
 * Step 2: the `blocks` of products that have every word that any product has, or else of those that
 * `areClosest`. No filter has a say in it, so a filter's count is what choosing it gives.
 */
export function* findMatches(index, { category, exact }, query, coded) {
  const sought = soughtWords(query);
  if (sought.length === 0 && !query.isOnlySigns && coded.length === 0) {
    const scope = category
      ? categoryNamed(index, category)?.postings
      : index.everything;
    return {
      blocks: blocksOf(scope?.read(index) ?? NO_POSTINGS, []),
      areClosest: false,
    };
  }
  const words = sought.toSorted(
    (a, b) => a.postings.length - b.postings.length,
  );
  const candidates = words[0]?.postings ?? NO_POSTINGS;
  const clauses = clausesForEveryWord(index, query, words);
  const blocks = blocksOf(candidates, clauses);
  if (coded.length > 0) {
    return { blocks: withCoded(blocks, coded), areClosest: false };
  }
  // A "whisky glass" is not whisky, so a shop with nothing else lacks it.
  const beingIt = query.namesType ? [refusing(NOT_WHAT_IT_IS, query.head)] : [];
  if (hasMatch(candidates, [...clauses, ...beingIt])) {
    return { blocks, areClosest: false };
  }
  if (!hasMatch(candidates, clauses, { orMention: true })) {
    return {
      blocks: yield* closestMatches(index, query, exact),
      areClosest: true,
    };
  }
  // But whoever types more of its title, as in `crystal whisky`, is looking for that product.
  const inTitle = [
    ...clausesForEveryWord(index, query, words, { brandCounts: true }),
    ...words.map(word => refusing(NOT_IN_TITLE, word)),
  ];
  return query.namesType &&
    saysMoreThanType(query) &&
    hasMatch(candidates, inTitle)
    ? { blocks: blocksOf(candidates, inTitle), areClosest: false }
    : { blocks, areClosest: true };
}
