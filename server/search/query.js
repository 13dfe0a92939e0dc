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
  const read = await Promise.all(
    wordsOf(rest)
      .slice(0, MAX_WORDS)
      .map(typed =>
        vocabulary.remember(`${typed.word} ${typed.term} ${exact}`, () =>
          readWord(ctx, typed, exact),
        ),
      ),
  );
  const alone = read.map((word, at) =>
    at === read.length - 1 ? word.atEnd : word.inMiddle,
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
