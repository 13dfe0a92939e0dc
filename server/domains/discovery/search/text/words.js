import { cleanTyped } from '../../../../../rules/typedInput.js';
import { remembering } from '../../../../platform/remembering.js';
import { stem } from './inflections.js';
import { joinQuantities } from './units.js';
import { filesIn, lazily, readLines } from './wordLists.js';

const WORD =
  /\d{1,30}(?:[./]\d{1,4})?|\bc\+\+|\b[cf]#|\p{L}[\p{L}\p{M}]{0,30}/gu;
const MIXED_FRACTION = /\b(\d{1,3})[- ]([1357])\/([248])\b/g;
const BETWEEN_DIMENSIONS =
  /x(?= ?\d)(?<=\d ?(?:in|inch|ft|feet|cm|mm)?\.? *[dhlw]? ?x)/g;

const STOP_WORDS = new Set(
  `an and at by for from in of on or the to with
   aur chahiye ka ke ki ko liye na ni nu wala wale wali
   और का की के को चाहिए में लिए वाला वाली वाले साठी জন্য માટે ના ની નું కోసం`.split(
    /\s+/,
  ),
);

const ACCENTS_AND_NUKTAS = /[\u0300-\u036f]|\u093c|\u09bc|\u0abc|\u0cbc/g;

// Malayalam writes these closing consonants either as one letter, or as two and a joiner.
const CHILLUS = { ൺ: 'ണ്', ൻ: 'ന്', ർ: 'ര്', ൽ: 'ല്', ൾ: 'ള്', ൿ: 'ക്' };

const withoutMarks = text =>
  cleanTyped(text.replace(/[™®©℠]/g, ' ').replace(/[´‘’ʼ]/g, "'"))
    .replace(/[¼-¾]/g, ' $&')
    .replace(/[“”″]/g, '"')
    .normalize('NFKD')
    .replace(ACCENTS_AND_NUKTAS, '')
    .normalize('NFC')
    .replace(/\u0901|[नम]्(?=[क-धप-भस])/g, '\u0902')
    .replace(/[ൺ-ൿ]/g, letter => CHILLUS[letter])
    .replace(/⁄/g, '/');

/** Lower case, without accents, and with one spelling for the dots and nasals of Indian scripts. */
export const fold = text =>
  (/^[ -~]*$/.test(text) ? text : withoutMarks(text)).toLowerCase();

export const isNumber = term => term.charCodeAt(0) <= 57;

const withPlainNumbers = text =>
  text
    .replace(/(?<=\d),(?=(\d\d,){0,9}\d{3}(?!\d))/g, '')
    .replace(/(?<=\d)(?:"|'')/g, ' inch ')
    .replace(/(?<=\d)'(?!s)/g, ' feet ')
    .replace(/(?<=\w)\+(?![\w+])/g, ' plus ')
    .replace(/['`]/g, '')
    .replace(MIXED_FRACTION, (_, whole, above, below) => +whole + above / below)
    .replace(BETWEEN_DIMENSIONS, ' ');

function spelledOut(text) {
  const folded = fold(text);
  const plain = /[\d+'`]/.test(folded) ? withPlainNumbers(folded) : folded;
  return plain.replace(/\bt(?:ee)?[- ]+(?=shirt)/g, 't');
}

const wordFrom = remembering(word => ({ word, term: stem(word) }), 10_000);

/**
 * The words of a title or a query as `{word, term}`: as written, and as indexed. Letters and
 * digits are separate words, so `iphone13` and `iphone 13` read alike.
 */
export function wordsOf(text) {
  const written = (text && spelledOut(text).match(WORD)) || [];
  const words = joinQuantities(written.map(wordFrom));
  const telling = words.filter(({ term }) => !STOP_WORDS.has(term));
  // On its own, `on` is more likely the start of `onion`.
  return telling.length > 0 ? telling : words;
}

export const termsOf = text => wordsOf(text).map(({ term }) => term);

/** A phrase is terms with spaces between them. */
export const phraseOf = text => termsOf(text).join(' ');

export const phrasesIn = list => list.split(',').map(phraseOf).filter(Boolean);

export const readPhrases = file => new Set(readLines(file).flatMap(phrasesIn));

export const LONGEST_PHRASE = 4;

/**
 * The longest runs of `terms` for which `lookUp(phrase)` gives something, as `{start, end, found}`.
 * A set of all the `words` that such phrases have spares most look-ups.
 */
export function findPhrases(terms, lookUp, shortest = 1, words) {
  const runs = [];
  for (let start = 0; start < terms.length; start++) {
    const furthest = Math.min(start + LONGEST_PHRASE, terms.length);
    let longest;
    for (let end = start + shortest; end <= furthest; end++) {
      if (words && !words.has(terms[end - 1])) {
        break;
      }
      const found = lookUp(terms.slice(start, end).join(' '));
      if (found) {
        longest = { start, end, found };
      }
    }
    if (longest) {
      runs.push(longest);
      start = longest.end - 1;
    }
  }
  return runs;
}

const englishTerms = lazily(
  () => new Set(filesIn('english').flatMap(readLines).map(stem)),
);

export const isEnglish = term => englishTerms().has(term);
