import { readFileSync } from 'node:fs';
import { isDevanagari, plainSpelling } from './sounds.js';
import { termsOf } from './words.js';

/** The lines of a file in data/, each as its comma-separated phrases, each as its terms. */
export const readWordList = file =>
  readFileSync(new URL(`../data/${file}`, import.meta.url), 'utf8')
    .split('\n')
    .filter(line => line.trim() && !line.startsWith('#'))
    .map(line => line.split(',').map(phrase => termsOf(phrase).join(' ')));

const LINES = readWordList('equivalents.txt');

function lookUpBy(keyOf) {
  const byKey = new Map();
  for (const phrases of LINES) {
    for (const key of phrases.map(keyOf)) {
      byKey.set(key, [...new Set([...(byKey.get(key) ?? []), ...phrases])]);
    }
  }
  return phrase =>
    (byKey.get(keyOf(phrase)) ?? []).filter(other => other !== phrase);
}

/** Other names for the same thing, in English and Hindi. */
export const equivalentsOf = lookUpBy(phrase => phrase);

// A short vowel or a last nasal, which people spell as they please: `tamater`, `sarso`.
const UNSTRESSED = /\Ba\B|e(?=[lr]$)|(?<=o)n$/g;

/** The same, for a Hindi word that is spelt otherwise than in the list. */
export const equivalentsBySound = lookUpBy(phrase => {
  const plain = plainSpelling(phrase);
  return plain.length < 5 ? plain : plain.replace(UNSTRESSED, '');
});

/** The same, for a word of the list that is still being typed. */
export const equivalentsByStart = start =>
  start.length < (isDevanagari(start) ? 2 : 3)
    ? []
    : LINES.filter(phrases =>
        phrases.some(
          phrase => phrase.startsWith(start) && !phrase.includes(' '),
        ),
      ).flat();
