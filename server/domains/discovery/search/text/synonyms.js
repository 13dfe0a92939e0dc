import { typeNamed } from './productTypes.js';
import { isIndic, plainSpelling } from './sounds.js';
import { addTo, filesIn, lazily, readLines } from './wordLists.js';
import { isEnglish, phrasesIn } from './words.js';

// Titles use the words of these lists too, so `cashew` also looks for `kaju`. A Roman word of
// another list would mostly meet a brand that happens to be spelt like it.
const USED_IN_TITLES = /hindi|indian-english|trade-names/;

const lists = lazily(() => {
  const [toEnglish, fromEnglish] = [new Map(), new Map()];
  const tradeNames = new Set();
  for (const file of filesIn('synonyms')) {
    const isInTitles = USED_IN_TITLES.test(file);
    for (const line of readLines(file)) {
      const [english, others] = line.split('=').map(phrasesIn);
      const words = others.filter(word => isInTitles || !isEnglish(word));
      words.forEach(word => addTo(toEnglish, word, english));
      words.forEach(word => file.includes('trade') && tradeNames.add(word));
      const inTitles = words.filter(
        word =>
          isIndic(word) || (isInTitles && !isEnglish(word) && !typeNamed(word)),
      );
      english.forEach(name => addTo(fromEnglish, name, inTitles));
    }
  }
  return { toEnglish, fromEnglish, tradeNames };
});

/** The English for a phrase of an Indian language, or of Indian English. */
export const translationsOf = phrase => lists().toEnglish.get(phrase) ?? [];

export const isTradeName = phrase => lists().tradeNames.has(phrase);

/** What else a title may call the thing that has this English name. */
export const otherNamesOf = phrase => [
  ...(typeNamed(phrase)?.names ?? []),
  ...(lists().fromEnglish.get(phrase) ?? []),
];

// What people spell as they please: `tamater`, `sarso`, `thakkali`, `milagu`.
const UNSTRESSED = /\Ba\B|e(?=[lr]$)|(?<=o)n$|(?<=[tdbkg])h|u$/g;

function looseSpelling(phrase) {
  const plain = plainSpelling(phrase.replace(/zh/g, 'l'));
  return plain.length < 5 ? plain : plain.replace(UNSTRESSED, '');
}

const bySound = lazily(() => {
  const map = new Map();
  lists().toEnglish.forEach((english, word) =>
    addTo(map, looseSpelling(word), english),
  );
  return map;
});

const LONGEST_ENDING = 6;

/** A listed word with an ending for its plural or case, which may take the place of its last vowel. */
function translationsOfStem(word) {
  const shortest = Math.max(3, word.length - LONGEST_ENDING, word.length / 2);
  for (let length = word.length - 1; length >= shortest; length--) {
    const english = translationsOf(word.slice(0, length));
    if (english.length > 0) {
      return english;
    }
  }
  return [];
}

/** The English for a word that is spelt otherwise than in the lists. */
export const translationsBySound = word =>
  bySound().get(looseSpelling(word)) ?? [];

export const translationsByStem = word =>
  isIndic(word) ? translationsOfStem(word) : [];

/** The English for the listed words that are still being typed. */
export function translationsByStart(start) {
  const english = [];
  if (start.length >= (isIndic(start) ? 2 : 4)) {
    lists().toEnglish.forEach((names, word) => {
      if (word.startsWith(start) && !word.includes(' ')) {
        english.push(names[0]);
      }
    });
  }
  return [...new Set(english)];
}
