import { anyReading } from './terms.js';
import { equivalentsOf } from './text/equivalents.js';
import { singular } from './text/inflections.js';
import { isUnit } from './text/units.js';
import { isNumber } from './text/words.js';
import { countOf, RARE_WORD_PRODUCTS } from './wordLookUp.js';

// What a word of the query means beside the next one. Each step takes the words and gives them.

/** `5 kg` is one word, which a product with a 5 and a kg elsewhere does not have. */
export function joinQuantities(words) {
  const isQuantity = at =>
    at >= 0 && isNumber(words[at].term) && isUnit(words[at + 1]?.term);
  return words.flatMap((word, at) => {
    if (!isQuantity(at)) {
      return isQuantity(at - 1) ? [] : word;
    }
    const unit = words[at + 1];
    const reading = `${word.term} ${unit.term}`;
    return {
      ...word,
      word: `${word.word} ${unit.word}`,
      readings: [reading],
      looseReadings: [reading],
      parts: [word.term],
      isQuantity: true,
    };
  });
}

const withCompounds = (word, readings, products) => ({
  ...word,
  ...(products > 0 &&
    word.correction && {
      correction: undefined,
      readings: [word.term],
      products: 0,
    }),
  compounds: [...word.compounds, ...readings],
  products: word.products + products,
  looseProducts: word.looseProducts + products,
});

/** Lets two words stand for one: `blue tooth` for `bluetooth`, `kali mirch` for `black pepper`. */
export async function joinCompounds(ctx, vocabulary, given) {
  const words = [...given];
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
      const products = isInDoubt
        ? await countOf(ctx, vocabulary, anyReading(readings))
        : 0;
      words[at - 1] = withCompounds(first, readings, products);
      words[at] = {
        ...withCompounds(second, readings, products),
        withPrevious: readings,
      };
    }
  }
  return words;
}
