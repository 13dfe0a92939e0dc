import { anyReading, phrase } from './terms.js';
import { countOf } from './wordLookUp.js';

const ODDS = { together: 2, sideBySide: 3 };

/** How much the products that have this spelling with the words on either side speak for it. */
async function supportFor(ctx, vocabulary, { term }, [before, after]) {
  const own = phrase(term);
  const pairs = [
    before && [anyReading(before.looseReadings), own],
    after && [own, anyReading(after.looseReadings)],
  ].filter(Boolean);
  let support = 0;
  for (const pair of pairs) {
    const together = await countOf(ctx, vocabulary, pair.join('&'));
    if (together > 0) {
      const sideBySide = await countOf(ctx, vocabulary, pair.join('<->'));
      support +=
        ODDS.together +
        Math.log(together) +
        (sideBySide > 0 ? ODDS.sideBySide : 0);
    }
  }
  return support;
}

/**
 * The spelling that the misspelt word `at` most likely stands for beside its neighbours. A whole
 * letter's difference that no neighbour bears out gives none: `coca cola` is not `cocoa cold`.
 */
export async function spellingInContext(ctx, vocabulary, words, at) {
  const { spellings } = words[at];
  const neighbours = [words[at - 1], words[at + 1]].map(
    word => word?.products > 0 && word,
  );
  if (!neighbours.some(Boolean)) {
    return spellings[0];
  }
  const weighed = await Promise.all(
    spellings
      .filter(({ term }) => !neighbours.some(word => word.term === term))
      .map(async spelling => ({
        ...spelling,
        support: await supportFor(ctx, vocabulary, spelling, neighbours),
      })),
  );
  return weighed
    .filter(({ support, slips }) => support > 0 || slips < 1)
    .sort((a, b) => b.odds + b.support - a.odds - a.support)[0];
}
