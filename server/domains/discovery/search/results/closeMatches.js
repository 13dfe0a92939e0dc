import { sumOf } from '../../../../../rules/money.js';
import { union } from '../indexing/postings.js';
import { guessesFor } from '../query/guesses.js';
import { halvesOf, relatedForms } from '../text/inflections.js';
import { isNumber } from '../text/words.js';
import {
  asBlocks,
  blocksOf,
  clause,
  NEVER_THE_THING,
  pointsForWord,
  sharesOf,
  sideClauses,
  soughtWords,
} from './clauses.js';
import { BestHits } from './ordering.js';
import { HEAD_SHARE, POINTS } from './weights.js';

const MAX_CLOSEST = 200;

/** A word's other `forms` with the commoner words that it may be a slip for, and its `parts`: its halves, or a quantity's number. */
function looseFormsOf(index, word) {
  const isKnown = term => index.postingsOf(term).length > 0;
  const products = index.postingsOf(word.term).length;
  return index.remember(`loose ${word.word} ${word.term}`, () =>
    isNumber(word.term)
      ? { forms: [], parts: word.parts?.slice(0, 1) ?? [] }
      : {
          forms: [
            ...relatedForms(word.term),
            ...(products > 30 ? [] : guessesFor(index, word, true)).flatMap(
              guess => (guess.products > products * 10 ? guess.meanings : []),
            ),
          ].filter(isKnown),
          parts: halvesOf(word.word, 3)
            .filter(halves => halves[0].length > 3 && halves.every(isKnown))
            .flat(),
        },
  );
}

export const hasOnlyLooseForms = (index, word) =>
  word.postings.length === 0 &&
  Object.values(looseFormsOf(index, word)).flat().length > 0;

/** The products that have at least `leastShare` of the query's meaning, counting loose forms of its words. */
export function matchSomeWords(index, query, { leastShare, exact }) {
  const widened = (postings, terms = []) =>
    union([postings, ...terms.map(term => index.postingsOf(term))]);
  const words = soughtWords(query)
    .map(word => {
      const { forms, parts } =
        exact || word.negation ? {} : looseFormsOf(index, word);
      const loose = widened(word.postings, forms);
      return { word, loose, partial: widened(loose, parts) };
    })
    .filter(({ partial }) => partial.length > 0)
    .sort((a, b) => b.loose.length - a.loose.length);
  const shares = sharesOf(
    index,
    words.map(({ word }) => word),
    words.map(({ loose }) => loose),
  );
  const clauses = words.flatMap(({ word, loose, partial }, at) => {
    const tiers = [
      [partial, POINTS.hasPartOfWord],
      [loose, POINTS.hasLooseForm - POINTS.hasPartOfWord],
      [word.postings, POINTS.hasWord - POINTS.hasLooseForm],
    ];
    return [...new Set(tiers.map(([postings]) => postings))].map(postings => {
      const points =
        shares[at] *
        sumOf(tiers, ([list, gain]) => (list === postings ? gain : 0));
      // With nothing better, a "wrinkle-free" shirt is the closest to `wrinkle`.
      const isLastResort = role =>
        role === 'negated' && !word.negation && leastShare === 0;
      const byRole = role =>
        postings === partial && !isLastResort(role)
          ? pointsForWord(
              word,
              shares[at],
              query,
              role,
              HEAD_SHARE.inCloseMatch,
            )
          : 0;
      return clause(
        postings,
        role =>
          points * (NEVER_THE_THING.includes(role) ? 0.5 : 1) + byRole(role),
        0,
      );
    });
  });
  // A product with only the commonest words cannot reach the share, so they bring no candidates.
  let share = 0;
  const rarest = words.filter((_, at) => (share += shares[at]) >= leastShare);
  // What is close to mustard oil is another oil, not a mustard shirt.
  const heads = words.filter(
    ({ word }) => word === query.head && word.compound && words.length === 2,
  );
  const telling = heads.length > 0 ? heads : rarest;
  return blocksOf(
    union(
      telling.map(({ loose, partial }) => (loose.length > 0 ? loose : partial)),
    ),
    [...clauses, ...sideClauses(index, query, HEAD_SHARE.inCloseMatch)],
  );
}

/** What takes the place of the matches when there are none. Of equals, the shorter title is kept. */
export function* closestMatches(index, query, exact) {
  const { titleStart } = index;
  const best = new BestHits(index, MAX_CLOSEST);
  for (const { docs, scores, count } of matchSomeWords(index, query, {
    exact,
    leastShare: 0,
  })) {
    for (let at = 0; at < count; at++) {
      const doc = docs[at];
      best.offer(doc, scores[at] - (titleStart[doc + 1] - titleStart[doc]));
    }
    yield;
  }
  return asBlocks(best.take());
}
