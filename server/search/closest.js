import { sumOf } from '../../rules/money.js';
import { loosely } from './ranking.js';
import { allOf } from './terms.js';

const MAX_WORDS = 8;
export const T = { tiers: 24, share: 0.5, rows: 200, few: 10 };

const byShare = (a, b) => b.share - a.share;

function subsetsOf(words) {
  return Array.from({ length: 2 ** words.length - 1 }, (_, index) => {
    const kept = words.filter(
      (_word, at) => Math.floor((index + 1) / 2 ** at) % 2 === 1,
    );
    return { kept, share: sumOf(kept, word => word.share) };
  });
}

/**
 * Queries for the products that have only some of the words, from those that miss the least of
 * the meaning down to those that have `leastShare` of it.
 */
export function closestTiers(allWords, leastShare) {
  const words = allWords.toSorted(byShare).slice(0, MAX_WORDS);
  return subsetsOf(words)
    .filter(({ share }) => share >= leastShare)
    .sort(byShare)
    .filter(({ kept }, place) => place < T.tiers || kept.length <= 2)
    .map(({ kept }, place) =>
      allOf([
        ...kept.map(word => loosely(word)),
        ...words
          .filter(word => place < T.tiers && !kept.includes(word))
          .map(word => `!${loosely(word)}`),
      ]),
    );
}
