import {
  correctInContext,
  joinCompounds,
  joinQuantities,
} from './neighbours.js';
import { readWord } from './readings.js';
import { takePriceLimits } from './text/prices.js';
import { wordsOf } from './text/words.js';

const MAX_WORDS = 16;

export const asShown = ({ correction, word }) => correction ?? word;

/** Reads what a shopper typed as `{words, priceInWords, correctedTo}`. */
export async function understand(ctx, vocabulary, { q = '', exact = false }) {
  const { rest, limits, phrases } = takePriceLimits(q);
  const alone = await Promise.all(
    wordsOf(rest)
      .slice(0, MAX_WORDS)
      .map((typed, at, { length }) => {
        const isLast = at === length - 1;
        return vocabulary.remember(
          `${typed.word} ${typed.term} ${isLast} ${exact}`,
          () => readWord(ctx, typed, { isLast, exact }),
        );
      }),
  );
  const joined = await joinCompounds(ctx, vocabulary, joinQuantities(alone));
  const isCorrected = joined.some(({ correction }) => correction);
  const words = isCorrected
    ? await correctInContext(ctx, vocabulary, joined)
    : joined;
  return {
    words,
    priceInWords: limits,
    correctedTo: isCorrected
      ? [...words.map(asShown), ...phrases].join(' ')
      : null,
  };
}
