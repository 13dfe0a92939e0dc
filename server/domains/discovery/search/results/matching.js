import { sumOf } from '../../../../../rules/money.js';
import { docOf, roleOf, ROLES, seek, union } from '../indexing/postings.js';
import { guessesFor } from '../query/guesses.js';
import { halvesOf, relatedForms } from '../text/inflections.js';
import { typeNamed } from '../text/productTypes.js';
import { isNumber } from '../text/words.js';
import { POINTS } from './weights.js';

const NO_MATCH = -Infinity;
const LEAST_WEIGHT = 3;

// "Pepe Jeans" shirts are not jeans, and salt under "Oil & Masala" is not oil.
const NEVER_THE_THING = ['partOfBrand', 'mixedCategory', 'description'];

/** A clause scores a document by its role in the `postings`, or gives it `absent`. */
const clause = (postings, pointsFor, absent) => ({
  postings,
  points: ROLES.map(pointsFor),
  absent,
});

/** Scores the candidates clause by clause, and keeps those that none turns down, as `{docs, scores}`. */
export function score(candidates, clauses) {
  const docs = new Int32Array(candidates.length);
  const scores = new Float32Array(candidates.length);
  let count = candidates.length;
  for (let at = 0; at < count; at++) {
    docs[at] = docOf(candidates[at]);
  }
  for (const { postings, points, absent } of clauses) {
    let [kept, place] = [0, 0];
    for (let at = 0; at < count; at++) {
      const doc = docs[at];
      place = seek(postings, place, doc);
      const isThere = place < postings.length && docOf(postings[place]) === doc;
      const gain = isThere ? points[roleOf(postings[place++])] : absent;
      if (gain !== NO_MATCH) {
        docs[kept] = doc;
        scores[kept++] = scores[at] + gain;
      }
    }
    count = kept;
  }
  return { docs: docs.subarray(0, count), scores: scores.subarray(0, count) };
}

/** Each word's share of the query's meaning, by BM25's inverse document frequency. */
function sharesOf(index, lists) {
  const all = index.size - index.removals;
  const weights = lists.map(
    ({ length }) =>
      LEAST_WEIGHT + Math.log(1 + (all - length + 0.5) / (length + 0.5)),
  );
  const total = sumOf(weights, weight => weight);
  return weights.map(weight => weight / total);
}

function pointsForWord(word, share, query, role) {
  if (word.negation || role === 'negated') {
    return word.negation && role === 'negated'
      ? POINTS.saysItIsWithout
      : NO_MATCH;
  }
  const asAsked =
    word.isAfterName && (role === 'purpose' || role === 'detail')
      ? 'name'
      : role;
  const headShare = word === query.head ? (word.compound ? 0.3 : 1) : 0;
  return (
    share * POINTS.role[asAsked] + headShare * (POINTS.headRole[role] ?? 0)
  );
}

/** The clauses that find nothing themselves: what must be absent, and a head noun of several words. */
function sideClauses(index, { words, head }) {
  const absences = words
    .filter(({ negation }) => negation === 'implied')
    .map(({ postings }) =>
      clause(
        postings,
        role =>
          ({
            negated: POINTS.saysItIsWithout,
            description: POINTS.role.description,
            mixedCategory: 0,
          })[role] ?? NO_MATCH,
        0,
      ),
    );
  if (!head?.compound) {
    return absences;
  }
  const postings = union(head.compound.map(phrase => index.postingsOf(phrase)));
  return [...absences, clause(postings, role => POINTS.headRole[role] ?? 0, 0)];
}

export const soughtWords = ({ words }) =>
  words.filter(({ negation }) => negation !== 'implied');

/** Step 2: the products that have every word that any product has. */
export function matchEveryWord(index, query) {
  const words = soughtWords(query)
    .filter(({ postings }) => postings.length > 0)
    .sort((a, b) => a.postings.length - b.postings.length);
  const shares = sharesOf(
    index,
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
  ['type', 'headNoun', 'brand', 'attribute', 'category'].includes(role),
);

/** False when the query names a type of product and the matches only mention it, as a "whisky glass" does. */
export function hasTheThing({ head, namesType }, { docs }) {
  let place = 0;
  return (
    !namesType ||
    docs.some(doc => {
      place = seek(head.postings, place, doc);
      return IS_THE_THING[roleOf(head.postings[place])];
    })
  );
}

/** Other forms of a word, its halves, a quantity's number, and the commoner words that it may be a slip for. */
const looseFormsOf = (index, word) =>
  index.remember(`loose ${word.word}`, () =>
    isNumber(word.term)
      ? (word.parts?.slice(0, 1) ?? [])
      : [
          ...relatedForms(word.term),
          ...(word.postings.length > 0
            ? []
            : halvesOf(word.word, 3)
                .filter(halves =>
                  halves.every(half => index.postingsOf(half).length > 0),
                )
                .flat()),
          ...(word.postings.length > 30 ? [] : guessesFor(index, word, true))
            .filter(({ products }) => products > word.postings.length * 10)
            .flatMap(({ meanings }) => meanings),
        ].filter(form => index.postingsOf(form).length > 0),
  );

/** The products that have at least `leastShare` of the query's meaning, counting loose forms of its words. */
export function matchSomeWords(index, query, { leastShare, exact }) {
  const words = soughtWords(query)
    .map(word => {
      const forms = exact || word.negation ? [] : looseFormsOf(index, word);
      return {
        word,
        loose: union([
          word.postings,
          ...forms.map(form => index.postingsOf(form)),
        ]),
      };
    })
    .filter(({ loose }) => loose.length > 0)
    .sort((a, b) => b.loose.length - a.loose.length);
  const shares = sharesOf(
    index,
    words.map(({ loose }) => loose),
  );
  const clauses = words.flatMap(({ word, loose }, at) => {
    const forHaving = (points, role) =>
      shares[at] * points * (NEVER_THE_THING.includes(role) ? 0.5 : 1);
    const isLoose = loose.length > word.postings.length;
    const found = role =>
      forHaving(isLoose ? POINTS.hasLooseForm : POINTS.hasWord, role) +
      pointsForWord(word, shares[at], query, role);
    const asMeant = role =>
      forHaving(POINTS.hasWord - POINTS.hasLooseForm, role);
    return [
      clause(loose, found, 0),
      ...(isLoose ? [clause(word.postings, asMeant, 0)] : []),
    ];
  });
  // A product with only the commonest words cannot reach the share, so they bring no candidates.
  let share = 0;
  const telling = words.filter((_, at) => (share += shares[at]) >= leastShare);
  return score(union(telling.map(({ loose }) => loose)), [
    ...clauses,
    ...sideClauses(index, query),
  ]);
}
