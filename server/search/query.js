import { readWord } from './readings.js';
import { equivalentsOf } from './text/equivalents.js';
import { singular } from './text/inflections.js';
import { takePriceLimits } from './text/prices.js';
import { isNumber, wordsOf } from './text/words.js';
import { countProductsWith, RARE_WORD_PRODUCTS } from './wordLookUp.js';

const MAX_WORDS = 16;

const withReadings = (word, readings, products) => ({
  ...word,
  correction: products > 0 ? undefined : word.correction,
  compounds: [...word.compounds, ...readings],
  products: word.products + products,
  looseProducts: word.looseProducts + products,
});

/** Lets two words stand for one: `blue tooth` for `bluetooth`, `kali mirch` for `black pepper`. */
async function joinNeighbours(words, countOf) {
  for (let at = 1; at < words.length; at++) {
    const pair = words.slice(at - 1, at + 1);
    const [first, second] = pair;
    if (!pair.some(({ term }) => isNumber(term))) {
      const readings = [
        singular(first.word + second.word),
        ...equivalentsOf(`${first.term} ${second.term}`),
      ];
      const isInDoubt = pair.some(
        word => word.correction || word.products <= RARE_WORD_PRODUCTS,
      );
      const counts = isInDoubt ? await Promise.all(readings.map(countOf)) : [];
      const products = Math.max(0, ...counts);
      words[at - 1] = withReadings(first, readings, products);
      words[at] = {
        ...withReadings(second, readings, products),
        withPrevious: readings,
      };
    }
  }
  return words;
}

/** Reads what a shopper typed as `{words, priceInWords, correctedTo}`. */
export async function understand(ctx, vocabulary, { q = '', exact = false }) {
  const { rest, limits, phrases } = takePriceLimits(q);
  const typedWords = wordsOf(rest).slice(0, MAX_WORDS);
  const read = await Promise.all(
    typedWords.map((typed, at) => {
      const isLast = at === typedWords.length - 1;
      return vocabulary.remember(
        `${typed.word} ${typed.term} ${isLast} ${exact}`,
        () => readWord(ctx, typed, { isLast, exact }),
      );
    }),
  );
  const countOf = reading => {
    const term = reading.split(' ').at(-1);
    return vocabulary.remember(term, () => countProductsWith(ctx, term));
  };
  const words = await joinNeighbours(
    read.map(word => ({ ...word, compounds: [], withPrevious: [] })),
    countOf,
  );
  const corrected = words.map(({ correction, word }) => correction ?? word);
  return {
    words,
    priceInWords: limits,
    correctedTo: words.some(({ correction }) => correction)
      ? [...corrected, ...phrases].join(' ')
      : null,
  };
}
