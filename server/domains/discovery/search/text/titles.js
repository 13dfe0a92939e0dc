import { negatedIn } from './negation.js';
import {
  lineageOf,
  TYPE_WORDS,
  typeBySpecification,
  typeNamed,
} from './productTypes.js';
import { isUnit } from './units.js';
import { findPhrases, isNumber, readPhrases, termsOf } from './words.js';

export const COLOURS = readPhrases('colours.txt');
export const QUALIFIERS = new Set([
  ...readPhrases('qualifiers.txt'),
  ...COLOURS,
]);
const FLAVOURS = ['fruit', 'vegetable', 'spice', 'dry fruit'].map(typeNamed);

// Neither `12,000` nor the bracket in `80 cm (32 inches) TV` ends a name.
const END_OF_NAME =
  /(?<=.{3})(?:\s-?(?:for|with|without|w\/|compatible|fits|by|(?<!\d\s)in(?![ -]ear)|(?:pack|set) of|[-–—])\s|\s\+\s?(?=[a-z]{4})|[|[:]|,(?!\d{3})|\((?![^)]{0,14}\) \w))/gi;
const PURPOSE = /\s-?(?:for|compatible|fits)\s[^(|[]*/gi;
const STARTS_AN_EXTRA = /^\s-?(?:for|with|w\/|compatible|fits|\+)/i;

const mayBeNoun = term =>
  term.length > 1 &&
  !isNumber(term) &&
  !isUnit(term) &&
  !QUALIFIERS.has(term) &&
  !/...(ed|able)$/.test(term);

const isFlavour = type =>
  lineageOf(type)
    .slice(1)
    .some(kind => FLAVOURS.includes(kind));

/** The last type named, unless it only widens or flavours the one before: "cashew nuts", "face wash lemon". A toy phone is a toy. */
function lastTypeIn(terms) {
  const named = findPhrases(terms, typeNamed, 1, TYPE_WORDS);
  const uncoloured = named.filter(({ found }) => !COLOURS.has(found.term));
  // In "mustard printed kaftan" mustard is a colour, and in "mustard seeds" the thing itself.
  const mayBeColour = terms.some(term => /men$|...ed$/.test(term));
  return (uncoloured.length > 0 || mayBeColour ? uncoloured : named).reduce(
    (earlier, later) =>
      earlier &&
      (earlier.found.term === 'toy' ||
        lineageOf(earlier.found).includes(later.found) ||
        (isFlavour(later.found) && !isFlavour(earlier.found)))
        ? { ...earlier, reach: later.end }
        : { ...later, reach: later.end },
    null,
  );
}

/**
 * What a name says that the thing is. `at` is the place of its head noun, and `type` its product
 * type. A type that another noun follows, as in "mug magic", is only `possible`.
 */
export function headOf(terms) {
  const named = lastTypeIn(terms);
  const lastNoun = terms.findLastIndex(mayBeNoun);
  if (!named) {
    return {
      at:
        lastNoun >= 0 ? lastNoun : terms.findLastIndex(term => !isNumber(term)),
    };
  }
  const following = terms.slice(named.reach).filter(mayBeNoun);
  if (following.some(term => /...[eo]r$/.test(term))) {
    return { at: lastNoun };
  }
  return following.length > 0
    ? { at: lastNoun, possible: named.found }
    : { at: named.end - 1, type: named.found };
}

/** A text in parts, each after the first starting with what set it off. */
export function partsOf(text) {
  if (text.search(END_OF_NAME) < 0) {
    return [text];
  }
  const cuts = [
    0,
    ...[...text.matchAll(END_OF_NAME)].map(({ index }) => index),
  ];
  return cuts.map((cut, at) => text.slice(cut, cuts[at + 1]));
}

function statedIn(text) {
  const negated = negatedIn(text);
  return termsOf(text).filter(term => !negated.includes(term));
}

function withoutBrand(terms, brand) {
  const start = terms.findIndex((_, at) =>
    brand.every((term, step) => terms[at + step] === term),
  );
  return start < 0 ? terms : terms.toSpliced(start, brand.length);
}

/**
 * In "Spigen back cover for iPhone 13 (black)", the `name` is "back cover", its `head` noun and its
 * `type` are cover, "iPhone 13" is its `purpose`, and "black" a detail. All are terms.
 */
export function readTitle(title, brand = []) {
  const [first, ...later] = partsOf(title);
  const rest = later.join('');
  let name = withoutBrand(statedIn(first), brand);
  let { at, type, possible } = headOf(name);
  if (possible && first.includes('/')) {
    // "Salt/Uppu" only gives the thing a second name.
    const before = headOf(withoutBrand(statedIn(first.split('/')[0]), brand));
    ({ at, type, possible } =
      before.type === possible ? before : { at, possible });
  }
  // "Mach3 - Shaving razor" and "Pack of 2 bras" say what they are only further on.
  for (const part of later.slice(0, 2)) {
    if (type || possible || STARTS_AN_EXTRA.test(part)) {
      break;
    }
    const terms = statedIn(part);
    const further = headOf(terms);
    if (!name.some(mayBeNoun) || (further.type && !isFlavour(further.type))) {
      ({ type, possible } = further);
      at = name.length + further.at;
      name = [...name, ...terms];
    }
  }
  return {
    name,
    head: name[at],
    type: type ?? typeBySpecification(title),
    possible,
    details: termsOf(rest.replace(PURPOSE, ' ')),
    purpose: termsOf(rest.match(PURPOSE)?.join(' ')),
  };
}
