import editDistance from 'damerau-levenshtein';
import { isDevanagari, pronounce, soundOf } from './text/sounds.js';

const LEAST_LIKENESS = 0.5;
const SAME_LIKENESS = 0.04;

const squeeze = word => word.replace(/(.)\1/g, '$1');

function slipsAllowed({ length }) {
  if (length < 4) {
    return length === 3 ? 0.7 : 0;
  }
  return length < 7 ? 1.4 : 2.4;
}

const sortedLetters = word => [...word].sort().join('');

// Doubling a letter, swapping two, or spelling by ear is a likelier slip than any other.
function slipsBetween(typed, candidate) {
  const edits = Math.min(
    editDistance(typed.term, candidate.term).steps,
    editDistance(typed.word, candidate.word).steps,
    editDistance(typed.word, candidate.term).steps,
  );
  const onlyDoubling = squeeze(typed.term) === squeeze(candidate.term);
  const soundsAlike = soundOf(typed.term) === soundOf(candidate.term);
  const onlySwapping =
    sortedLetters(typed.word) === sortedLetters(candidate.word);
  const startsAlike = typed.term[0] === candidate.term[0];
  return (
    edits * (onlyDoubling ? 0.4 : soundsAlike || onlySwapping ? 0.7 : 1) +
    (startsAlike ? 0 : 0.3)
  );
}

/** The candidates that `typed` may be a slip for, likeliest first. */
export const likelySpellings = (typed, candidates) =>
  candidates
    .filter(
      ({ term }) =>
        term.length > 2 && isDevanagari(term) === isDevanagari(typed.term),
    )
    .map(candidate => ({ ...candidate, slips: slipsBetween(typed, candidate) }))
    .filter(({ slips }) => slips > 0 && slips <= slipsAllowed(typed.word))
    .map(candidate => ({
      ...candidate,
      odds: Math.log(candidate.products) - 6 * candidate.slips,
    }))
    .sort((a, b) => b.odds - a.odds);

/** The candidates in the other script that are said most like `typed`. */
export function transliterations(typed, candidates) {
  const said = pronounce(typed.word);
  const likenessTo = word => editDistance(said, pronounce(word)).similarity;
  const scored = candidates
    .filter(({ term }) => isDevanagari(term) !== isDevanagari(typed.term))
    .map(candidate => ({
      ...candidate,
      likeness: Math.max(
        likenessTo(candidate.word),
        likenessTo(candidate.term),
      ),
    }))
    .filter(({ likeness }) => likeness >= LEAST_LIKENESS);
  const fit = ({ likeness, products }) => likeness + 0.025 * Math.log(products);
  const best = Math.max(...scored.map(fit));
  return scored.filter(candidate => fit(candidate) > best - SAME_LIKENESS);
}

/** The index knows `jeans` as `jean`, so `जींस` is looked up without its last sound too. */
export function soundsToLookUp(term) {
  const sound = soundOf(term);
  const sounds =
    isDevanagari(term) && /[सज]$/.test(term)
      ? [sound, sound.slice(0, -1)]
      : [sound];
  return sounds.filter(Boolean);
}
