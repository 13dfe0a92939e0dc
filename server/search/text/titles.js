import { readWordList } from './equivalents.js';
import { isUnit } from './units.js';
import { isNumber, wordsOf } from './words.js';

const ACCESSORIES = new Set(readWordList('accessories.txt').flat());

const END_OF_NAME =
  /\s(?:for|with|w\/|compatible|fits|by|(?<!\d\s)in|(?:pack|set) of|[-–—/])\s|[,(|[:]/gi;
const WHAT_IT_IS_FOR = /\s(?:for|compatible|fits)\s[^(|[]*/i;

export const isAccessory = term => ACCESSORIES.has(term);

const canNameAThing = ({ term }) =>
  term.length > 1 && !isNumber(term) && !isUnit(term);

/**
 * In `Spigen back cover for iPhone 13 (black)`, the name is `Spigen back cover`, its last word
 * is the thing itself, and `iPhone 13` is only what it is for.
 */
export function readTitle(title) {
  const nameEnd =
    [...title.matchAll(END_OF_NAME)].find(({ index }) => index > 2)?.index ??
    title.length;
  const name = wordsOf(title.slice(0, nameEnd));
  const rest = title.slice(nameEnd);
  const purpose = WHAT_IT_IS_FOR.exec(rest)?.[0] ?? '';
  return {
    name,
    thing: name.findLast(canNameAThing),
    details: wordsOf(rest.replace(purpose, ' ')),
    purpose: wordsOf(purpose),
  };
}
