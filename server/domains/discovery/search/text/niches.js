/* eslint-disable no-bitwise -- A set of niches is a byte, with a bit for each. */
import { readLines } from './wordLists.js';
import { phrasesIn, readPhrases } from './words.js';

const ACCESSORIES = readPhrases('accessories.txt');
const ACCESSORY = 1;

const NICHE_OF = new Map(
  readLines('niches.txt').flatMap((line, at) =>
    phrasesIn(line).map(term => [term, 2 << at]),
  ),
);

/** The niches that these terms speak of. Only one of the `heads` makes an accessory. */
export const nichesOf = (terms, heads = terms) =>
  terms.reduce(
    (niches, term) => niches | NICHE_OF.get(term),
    heads.some(term => ACCESSORIES.has(term)) ? ACCESSORY : 0,
  );

export const isUnaskedAccessory = (niches, asked) =>
  (niches & ~asked & ACCESSORY) > 0;

export const isUnaskedNiche = (niches, asked) => (niches & ~asked) > ACCESSORY;
