import { negatedIn, NEGATORS } from '../text/negation.js';
import { nichesOf } from '../text/niches.js';
import { takePriceLimits } from '../text/prices.js';
import { typeNamed } from '../text/productTypes.js';
import { translationsOf } from '../text/synonyms.js';
import { COLOURS, headOf, partsOf } from '../text/titles.js';
import {
  findPhrases,
  isEnglish,
  isNumber,
  phraseOf,
  readPhrases,
  termsOf,
  wordsOf,
} from '../text/words.js';
import { expand } from './expansions.js';
import { guessesFor, likeliestBeside } from './guesses.js';

const MAX_WORDS = 16;
const STOP_PHRASES = readPhrases('stop-phrases.txt');

const RARE_PRODUCTS = 12;

// The `no` of `ghau no lot` negates nothing.
const withoutGujaratiOf = text =>
  text.replace(/\S+ no \S+/g, phrase =>
    translationsOf(phraseOf(phrase)).length > 0 ? '' : phrase,
  );

/** A word's `negation` is `stated` if a product must say that it is free of it, and `implied` if silence will do. */
function readWords(text) {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const negated = negatedIn(withoutGujaratiOf(text)).filter(term =>
    words.some(word => word.term === term),
  );
  const namesMore = words.some(
    ({ term }) => !negated.includes(term) && !NEGATORS.has(term),
  );
  const negation =
    namesMore && /without|bina|बिना/.test(text) ? 'implied' : 'stated';
  const afterName = termsOf(partsOf(text).slice(1).join(''));
  return words
    .filter(({ term }) => negated.length === 0 || !NEGATORS.has(term))
    .map(({ word, term, parts = null }) => ({
      word,
      term,
      parts,
      negation: negated.includes(term) ? negation : null,
      isAfterName: afterName.includes(term),
      guess: null,
    }));
}

/** Leaves out `best`, `cheap` and `mujhe`, unless they are part of a name, as in `Good Day` and `Fisher Price`. */
function withoutStopPhrases(index, words) {
  const terms = words.map(({ term }) => term);
  const isNameWith = (neighbour, start, end) =>
    terms[neighbour] &&
    !typeNamed(terms[neighbour]) &&
    terms[neighbour].length > 2 &&
    index.postingsOf(terms.slice(start, end).join(' ')).length > 0;
  const dropped = findPhrases(terms, phrase => STOP_PHRASES.has(phrase))
    .filter(
      ({ start, end }) =>
        !isNameWith(start - 1, start - 1, end) &&
        !isNameWith(end, start, end + 1),
    )
    .flatMap(({ start, end }) => words.slice(start, end));
  return dropped.length < words.length
    ? words.filter(word => !dropped.includes(word))
    : words;
}

/** Sellers misspell too, so a rare word gives way to a far commoner type, or long word, that sounds the same. */
function givesWay({ word, postings }, { meanings: [meant], products, cost }) {
  const timesCommoner = products / postings.length;
  return (
    (typeNamed(meant) && word.length > 3 && cost < 1.5 && timesCommoner > 10) ||
    (isEnglish(meant) && word.length > 6 && cost < 1 && timesCommoner > 3)
  );
}

function withGuess(index, word, at, words) {
  const products = word.postings.length;
  if (
    products > RARE_PRODUCTS ||
    word.isListed ||
    isNumber(word.term) ||
    (products > 0 && index.facetValues.brandPhrases.has(word.term))
  ) {
    return word;
  }
  const guesses = guessesFor(index, word, at === words.length - 1).filter(
    guess => products === 0 || givesWay(word, guess),
  );
  const guess = likeliestBeside(index, guesses, [words[at - 1], words[at + 1]]);
  return guess ? { ...word, guess, term: guess.meanings[0] } : word;
}

/** The word that says what is wanted, and whether it names a product type. A brand's name has none. */
function headNounOf(index, words) {
  const { brandPhrases } = index.facetValues;
  const inBrand = findPhrases(
    words.map(({ term }) => term),
    phrase => brandPhrases.has(phrase) && !typeNamed(phrase),
    2,
  ).flatMap(({ start, end }) => words.slice(start, end));
  const named = words
    .filter(
      word =>
        word.english &&
        !word.isAfterName &&
        !word.negation &&
        !inBrand.includes(word),
    )
    .flatMap(word =>
      (word.parts ? [word.term] : word.english.split(' ')).map(term => ({
        term,
        word,
      })),
    );
  const { at, type } = headOf(named.map(({ term }) => term));
  return {
    head: named[at]?.word,
    namesType: Boolean(type) && !COLOURS.has(type.term),
  };
}

/** A phrase as the catalogue writes it. */
export const written = ({ vocabulary }, phrase) =>
  phrase.replace(/\S+/g, term => vocabulary.get(term)?.word ?? term);

function describeGuesses(index, words, pricePhrases) {
  const isRespelt = ({ guess }) => guess?.kind === 'spelling';
  const shown = word =>
    isRespelt(word) ? written(index, word.term) : word.word;
  return {
    guesses: words
      .filter(({ guess }) => guess)
      .map(({ word, term, guess }) => ({
        typed: word,
        meant: written(index, term),
        kind: guess.kind,
      })),
    correctedTo: words.some(isRespelt)
      ? [...words.map(shown), ...pricePhrases].join(' ')
      : null,
  };
}

/** Step 1: what the shopper's text asks for, in this catalogue. With `exact`, nothing is guessed. */
export function understand(index, { q = '', exact = false }, staffSynonyms) {
  const { rest, limits, phrases } = takePriceLimits(q);
  const typed = readWords(rest);
  const literal = expand(
    index,
    exact ? typed : withoutStopPhrases(index, typed),
    staffSynonyms,
  );
  const guessed = exact
    ? literal
    : literal.map((word, at) => withGuess(index, word, at, literal));
  const words = guessed.some(({ guess }) => guess)
    ? expand(index, guessed, staffSynonyms)
    : literal;
  const { head, namesType } = headNounOf(index, words);
  const { guesses, correctedTo } = describeGuesses(index, words, phrases);
  return {
    words,
    head,
    namesType,
    niches: nichesOf(
      words.flatMap(({ term, expansions }) => [term, ...expansions]),
    ),
    isOnlySigns: q.trim() !== '' && words.length + phrases.length === 0,
    priceInWords: limits,
    guesses,
    correctedTo,
  };
}
