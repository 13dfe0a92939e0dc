import { readLines } from './wordLists.js';
import { phraseOf } from './words.js';

/** By each of its names, a type of product: `{term, names, parents}`. `term` is its first name. */
const TYPES = new Map();

function declare(written) {
  const names = written.split('/').map(phraseOf);
  const type = TYPES.get(names[0]) ?? {
    term: names[0],
    names: [],
    parents: [],
  };
  type.names = [...new Set([...type.names, ...names])];
  names.forEach(name => TYPES.set(name, type));
  return type;
}

for (const line of readLines('product-types.txt')) {
  const [members, parent] = line.split(':').reverse();
  const parents = parent ? [declare(parent)] : [];
  members
    .split(',')
    .forEach(member => declare(member).parents.push(...parents));
}

export const typeNamed = phrase => TYPES.get(phrase);

export const TYPE_WORDS = new Set(
  [...TYPES.keys()].flatMap(name => name.split(' ')),
);

/** A type and all that it is a kind of: sneaker, shoe, footwear. */
export const lineageOf = type => [type, ...type.parents.flatMap(lineageOf)];

// The first that fits is taken.
const SPECIFICATIONS = [
  ['laptop', /\d ?gb\b.*\b(ssd|windows|ryzen)\b|\b(intel|ryzen)\b.*\d ?gb\b/i],
  ['tablet', /\b(tab|tablet|i?pad)\b.*\d ?gb\b/i],
  [
    'phone',
    /\d ?gb ram\b.{0,9}\d ?[gt]b\b|\d ?gb ?[,+/|] ?\d+ ?gb (storage|rom)\b/i,
  ],
];

/** A product's memory and storage as a title would give them. Alone, "Memory" may be a pen drive's. */
export function capacitiesIn({ RAM, Memory, Storage, ROM }) {
  const [memory, storage] = [RAM ?? Memory, Storage ?? ROM];
  return memory && storage ? `${memory} RAM, ${storage} storage` : '';
}

/** The type that a title's specifications give away, as "8GB RAM, 128GB Storage" does a phone. */
export const typeBySpecification = title =>
  TYPES.get(SPECIFICATIONS.find(([, signs]) => signs.test(title))?.[0]);
