import { ROLE, roleOf, ROLES, seek } from '../indexing/postings.js';
import { lineageOf, typeNamed } from '../text/productTypes.js';
import {
  clause,
  NEVER_THE_THING,
  NO_MATCH,
  pointsForWord,
  score,
  sharesOf,
  sideClauses,
  soughtWords,
} from './clauses.js';

/** Step 2: the products that have every word that any product has. */
export function matchEveryWord(index, query) {
  const words = soughtWords(query)
    .filter(({ postings }) => postings.length > 0)
    .sort((a, b) => a.postings.length - b.postings.length);
  const shares = sharesOf(
    index,
    words,
    words.map(({ postings }) => postings),
  );
  const clauses = words.map((word, at) => {
    const isThing = word === query.head && query.namesType;
    const isRefused = role =>
      (isThing && NEVER_THE_THING.includes(role)) ||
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
  return score(words[0]?.postings ?? [], [
    ...clauses,
    ...sideClauses(index, query),
  ]);
}

const IS_THE_THING = ROLES.map(role =>
  [
    'type',
    'widerType',
    'headNoun',
    'possibleType',
    'brand',
    'attribute',
    'category',
  ].includes(role),
);

// Clothes are often sold only as part of a set: "kurta with churidar".
const isClothing = ({ english }) =>
  typeNamed(english) &&
  lineageOf(typeNamed(english)).includes(typeNamed('clothing'));

function namesAny({ postings }, docs, isEnough) {
  let place = 0;
  return docs.some(doc => {
    place = seek(postings, place, doc);
    return isEnough(roleOf(postings[place]));
  });
}

/**
 * False when the query names a type of product and the matches only mention it, as a "whisky glass"
 * does. `kurta dupatta` is answered by a kurta that comes with one.
 */
export const hasTheThing = (query, { docs }) =>
  !query.namesType ||
  namesAny(
    query.head,
    docs,
    role =>
      IS_THE_THING[role] || (role === ROLE.detail && isClothing(query.head)),
  ) ||
  soughtWords(query).some(
    word =>
      !word.isAfterName && namesAny(word, docs, role => role === ROLE.type),
  );
