import { withoutAsides } from './asides.js';
import { spellingInContext } from './corrections.js';
import { joinCompounds, joinQuantities } from './neighbours.js';
import { readWord } from './readings.js';
import { takePriceLimits } from './text/prices.js';
import { nameIn } from './text/titles.js';
import { termsOf, wordsOf } from './text/words.js';

const MAX_WORDS = 16;

export const asShown = ({ correction, word }) => correction ?? word;

const lookUp = (ctx, vocabulary, { word, term }, exact) =>
  vocabulary.remember(`${word} ${term} ${exact}`, () =>
    readWord(ctx, vocabulary, { word, term }, exact),
  );

/** A corrected word means all that it would if it had been typed right. */
async function corrected(ctx, vocabulary, words, at) {
  const word = words[at];
  const spelling = await spellingInContext(ctx, vocabulary, words, at);
  const { atEnd: meant } = await lookUp(
    ctx,
    vocabulary,
    spelling ?? word,
    true,
  );
  return {
    ...word,
    correction: spelling?.word,
    readings: meant.readings,
    looseReadings: [...new Set([...meant.readings, ...word.looseReadings])],
    products: meant.products,
    homeShelves: meant.homeShelves,
  };
}

const isCorrected = ({ correction }) => correction;

/** Reads what a shopper typed. `afterName` are the terms that follow a "for" or a "with". */
export async function understand(ctx, vocabulary, { q = '', exact = false }) {
  const { rest, limits, phrases } = takePriceLimits(q);
  const typed = wordsOf(rest).slice(0, MAX_WORDS);
  const telling = exact ? typed : await withoutAsides(ctx, vocabulary, typed);
  const read = await Promise.all(
    telling.map(word => lookUp(ctx, vocabulary, word, exact)),
  );
  const alone = read.map((word, at) =>
    at === read.length - 1 ? word.atEnd : word.inMiddle,
  );
  const joined = await joinCompounds(ctx, vocabulary, joinQuantities(alone));
  const words = joined.some(isCorrected)
    ? await Promise.all(
        joined.map((word, at) =>
          isCorrected(word) ? corrected(ctx, vocabulary, joined, at) : word,
        ),
      )
    : joined;
  return {
    words,
    afterName: termsOf(rest.slice(nameIn(rest).length)),
    priceInWords: limits,
    correctedTo: words.some(isCorrected)
      ? [...words.map(asShown), ...phrases].join(' ')
      : null,
  };
}
