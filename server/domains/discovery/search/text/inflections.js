import { readLines } from './wordLists.js';

// The first rule that fits is used. A term need not be a real word, only the same for both
// forms: `hoodie` and `hoodies` are both `hoody`.
const SINGULAR_RULES = [
  [/^(bus|cactus|plus|gas|lens|canvas|thermos)(es)?$/, '$1'],
  [/(kni|wi)ves$/, '$1fe'],
  [/(hal|cal|el|ar|lea|oa)ves$/, '$1f'],
  [/(..)ies?$/, '$1y'],
  [/(...o)es?$/, '$1'],
  [/(ch|sh|ss|..x|zz)es?$/, '$1'],
  [/(.[^s])s$/, '$1'],
];

function singular(word) {
  if (!word.endsWith('s') && !word.endsWith('e')) {
    return word;
  }
  const rule = SINGULAR_RULES.find(([ending]) => ending.test(word));
  return rule ? word.replace(...rule) : word;
}

const SPELLINGS = new Map(
  readLines('spellings.txt')
    .map(line => line.split(', ').map(singular))
    .flatMap(forms => forms.map(form => [form, forms[0]])),
);

/** The term under which a lower-case word is indexed. */
export function stem(word) {
  const one = singular(word);
  return SPELLINGS.get(one) ?? one;
}

/** Spellings that may be other forms of a term: `print`, `printed`, `printing`, `printer`. */
export function relatedForms(term) {
  const root = term.replace(/(?<=...)(ing|ed|er|en|e)$/, '');
  if (!/^[a-z]{3,}$/.test(root)) {
    return [];
  }
  const roots = [root, root + root.at(-1), root.replace(/(.)\1$/, '$1')];
  const forms = roots.flatMap(start =>
    ['', 'e', 'ed', 'er', 'ing'].map(ending => start + ending),
  );
  return [...new Set(forms)].filter(form => form !== term);
}

/** Every way to read a word as two: `air fryer`, `airf ryer` and so on. */
export function halvesOf(word, shortest) {
  const halves = [];
  for (let cut = shortest; cut <= word.length - shortest; cut++) {
    halves.push([stem(word.slice(0, cut)), stem(word.slice(cut))]);
  }
  return halves;
}
