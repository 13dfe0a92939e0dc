import { docOf, posting, union } from '../indexing/postings.js';
import { ROLE } from '../indexing/roles.js';
import { guessesFor } from '../query/guesses.js';
import { halvesOf, relatedForms } from '../text/inflections.js';
import { isNumber } from '../text/words.js';
import {
  asBlocks,
  blocksOf,
  clause,
  pointsForWord,
  sharesOf,
  sideClauses,
  soughtWords,
} from './clauses.js';
import { BestHits } from './ordering.js';
import { CLOSENESS, HEAD_SHARE, POINTS } from './weights.js';

const MAX_CLOSEST = 200;
const RARE_PRODUCTS = 30;

/** The word's other forms, and the far commoner words that it may be a slip for. */
function formsOf(index, word) {
  const { length } = word.postings;
  const mayBeSlip =
    length <= RARE_PRODUCTS && !word.guess && !isNumber(word.term);
  return (mayBeSlip ? guessesFor(index, word, true) : [])
    .flatMap(guess => (guess.products > 10 * length ? guess.meanings : []))
    .concat(relatedForms(word.term));
}

/** A quantity's number, or the two words that a word is made of. */
const partsOf = (index, { word, parts }) =>
  parts?.slice(0, 1) ??
  halvesOf(word, 3)
    .filter(halves => halves[0].length > 3 && !isNumber(word))
    .filter(halves => halves.every(half => index.postingsOf(half).length > 0))
    .flat();

/** The `postings` of a word, its forms and its parts. Parts bring `candidates` only when nothing else does. */
function loosely(index, word) {
  const widened = (postings, role, terms) =>
    union([
      postings,
      ...terms.map(term =>
        index.postingsOf(term).map(entry => posting(docOf(entry), role)),
      ),
    ]);
  const key = `loose ${word.word} ${word.term} ${word.expansions}`;
  return index.remember(key, () => {
    const whole = widened(word.postings, ROLE.otherForm, formsOf(index, word));
    const postings = widened(whole, ROLE.partOfWord, partsOf(index, word));
    return { postings, candidates: whole.length > 0 ? whole : postings };
  });
}

/** The products that may have `leastShare` of the query's meaning, counting loose forms of its words. */
export function matchSomeWords(index, query, { leastShare, exact }) {
  const words = soughtWords(query)
    .map(word => {
      const { postings, candidates = postings } =
        exact || word.negation ? word : loosely(index, word);
      return { word, postings, candidates };
    })
    .filter(({ postings }) => postings.length > 0)
    .sort((a, b) => b.candidates.length - a.candidates.length);
  const shares = sharesOf(
    index,
    words.map(({ word }) => word),
    words.map(({ candidates }) => candidates),
  );
  const clauses = words.map(({ word, postings }, at) =>
    clause(
      postings,
      role =>
        shares[at] * POINTS.hasWord * (CLOSENESS[role] ?? 1) +
        pointsForWord(word, shares[at], query, role, HEAD_SHARE.inCloseMatch),
      0,
    ),
  );
  // A product with only the commonest words cannot reach the share, so they bring no candidates.
  let share = 0;
  const rarest = words.filter((_, at) => (share += shares[at]) >= leastShare);
  // What is close to mustard oil is another oil, not a mustard shirt.
  const heads = words.filter(
    ({ word }) => word === query.head && word.compound && words.length === 2,
  );
  const telling = heads.length > 0 ? heads : rarest;
  return blocksOf(union(telling.map(({ candidates }) => candidates)), [
    ...clauses,
    ...sideClauses(index, query, HEAD_SHARE.inCloseMatch),
  ]);
}

/** What takes the place of the matches when there are none. Of equals, the shorter title is kept. */
export function* closestMatches(index, query, exact) {
  const { titleStart } = index;
  const best = new BestHits(index, MAX_CLOSEST);
  const blocks = matchSomeWords(index, query, { exact, leastShare: 0 });
  for (const { docs, scores, count } of blocks) {
    for (let at = 0; at < count; at++) {
      const doc = docs[at];
      best.offer(doc, scores[at] - (titleStart[doc + 1] - titleStart[doc]));
    }
    yield;
  }
  return asBlocks(best.hits);
}
