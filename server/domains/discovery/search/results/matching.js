import { NO_POSTINGS } from '../indexing/postings.js';
import { lineageOf, typeNamed } from '../text/productTypes.js';
import { QUALIFIERS } from '../text/titles.js';
import {
  asBlocks,
  blocksOf,
  clause,
  hasMatch,
  NEVER_THE_THING,
  NO_MATCH,
  pointsForWord,
  sharesOf,
  sideClauses,
  soughtWords,
} from './clauses.js';
import { closestMatches, hasOnlyLooseForms } from './closeMatches.js';
import { categoryNamed } from './filters.js';
import { POINTS } from './weights.js';

function clausesForEveryWord(index, query, words, notTheThing) {
  const shares = sharesOf(
    index,
    words,
    words.map(({ postings }) => postings),
  );
  const clauses = words.map((word, at) => {
    const isThing = word === query.head && query.namesType;
    const isRefused = role =>
      (isThing && notTheThing.includes(role)) ||
      (role === 'mixedCategory' && (word.isListed || typeNamed(word.term)));
    return clause(
      word.postings,
      role =>
        isRefused(role)
          ? NO_MATCH
          : pointsForWord(word, shares[at], query, role),
      NO_MATCH,
    );
  });
  return [...clauses, ...sideClauses(index, query)];
}

const ONLY_MENTIONED = ['name', 'detail', 'purpose'];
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
  const words = sought
    .filter(({ postings }) => postings.length > 0)
    .sort((a, b) => a.postings.length - b.postings.length);
  const lacksWord = words.length < sought.length;
  const candidates = words[0]?.postings ?? NO_POSTINGS;
  const clauses = clausesForEveryWord(index, query, words, NEVER_THE_THING);
  const blocks = blocksOf(candidates, clauses);
  if (coded.length > 0) {
    return {
      blocks: withCoded(lacksWord ? [] : blocks, coded),
      areClosest: false,
    };
  }
  // A "whisky glass" only mentions `whisky`, so a shop with nothing else lacks it.
  const beingIt = query.namesType ? [refusing(ONLY_MENTIONED, query.head)] : [];
  if (!lacksWord && hasMatch(candidates, [...clauses, ...beingIt])) {
    return { blocks, areClosest: false };
  }
  // But whoever types more of its title, as in `crystal whisky`, is looking for that product.
  if (!lacksWord && query.namesType && saysMoreThanType(query)) {
    const inTitle = [
      ...clausesForEveryWord(index, query, words, []),
      ...words.map(word => refusing(NOT_IN_TITLE, word)),
    ];
    if (hasMatch(candidates, inTitle)) {
      return { blocks: blocksOf(candidates, inTitle), areClosest: false };
    }
  }
  const willDo =
    hasMatch(candidates, clauses) &&
    !sought.some(word => hasOnlyLooseForms(index, word));
  return {
    blocks: willDo ? blocks : yield* closestMatches(index, query, exact),
    areClosest: true,
  };
}
