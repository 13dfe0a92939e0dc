import { readWordList } from './equivalents.js';
import { isUnit } from './units.js';
import { isNumber, wordsOf } from './words.js';

const ACCESSORIES = new Set(readWordList('accessories.txt').flat());
const QUALIFIERS = new Set(readWordList('qualifiers.txt').flat());

// Neither `12,000` nor the bracket in `80 cm (32 inches) TV` ends a name.
const END_OF_NAME =
  /(?<=.{3})(?:\s(?:for|with|w\/|compatible|fits|by|(?<!\d\s)in|(?:pack|set) of|[-–—/])\s|\s\+\s?[a-z]{4}|[|[:]|,(?!\d{3})|\((?!\d[^)]{0,12}\) \w))/gi;
const WHAT_IT_IS_FOR = /\s(?:for|compatible|fits)\s[^(|[]*/i;
const MODEL_CODE = /(?<=[\s-])[a-z]*\d\S*\s*$/i;
const OTHER_NAME = /(?<=[a-z]{3})\/[a-z]+(?: [a-z]+)?\s*$/i;

export const isAccessory = term => ACCESSORIES.has(term);

const canNameAThing = ({ term }) =>
  term.length > 1 && !isNumber(term) && !isUnit(term);

/** The word of a name that says what it is. */
export const thingIn = words =>
  words.findLast(word => canNameAThing(word) && !QUALIFIERS.has(word.term)) ??
  words.findLast(canNameAThing);

/** `Organic - Turmeric` goes on past its dash, since a qualifier alone names nothing. */
export function nameIn(text) {
  for (const { index } of text.matchAll(END_OF_NAME)) {
    const name = text.slice(0, index);
    if (!QUALIFIERS.has(name.toLowerCase())) {
      return name;
    }
  }
  return text;
}

/**
 * In `Spigen back cover for iPhone 13 (black)`, the name is `Spigen back cover`, its last word
 * is the thing itself, and `iPhone 13` is only what it is for. `Salt/Uppu` names two `things`.
 */
export function readTitle(title) {
  const written = nameIn(title);
  const name = wordsOf(written);
  const thingBefore = ending =>
    thingIn(name.slice(0, name.length - wordsOf(ending?.[0]).length));
  const thing = thingBefore(MODEL_CODE.exec(written));
  const otherName = written.includes('/') && OTHER_NAME.exec(written);
  const rest = title.slice(written.length);
  const purpose = WHAT_IT_IS_FOR.exec(rest)?.[0] ?? '';
  return {
    name,
    thing,
    things: [...new Set([thing, otherName && thingBefore(otherName)])].filter(
      Boolean,
    ),
    details: wordsOf(rest.replace(purpose, ' ')),
    purpose: wordsOf(purpose),
  };
}
