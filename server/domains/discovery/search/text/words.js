import { cleanTyped } from '../../../../../rules/typedInput.js';
import { singular } from './inflections.js';
import { normaliseQuantities } from './units.js';

const MAX_WORD_LENGTH = 30;
const WORD = new RegExp(
  `\\d{1,${MAX_WORD_LENGTH}}(?:[./]\\d{1,4})?|\\p{L}[\\p{L}\\p{M}]{0,${MAX_WORD_LENGTH}}`,
  'gu',
);
const BETWEEN_DIMENSIONS =
  /x(?= ?\d)(?<=\d ?(?:in|inch|ft|feet|cm|mm)?\.? *[dhlw]? ?x)/g;
const BARCODE_PADDING = /\b0+(?=\d{10,13}\b)/g;
const PLAIN_ASCII = /^[ -~]*$/;

const FILLERS = new Set(
  `an and at by for from in of on or the to with
   aur chahiye ka ke ki ko liye wala wale wali
   और का की के को चाहिए में लिए वाला वाली वाले`.split(/\s+/),
);

const withoutMarks = text =>
  cleanTyped(text.replace(/[™®©℠]/g, ' ').replace(/[´‘’ʼ]/g, "'"))
    .replace(/[¼-¾]/g, ' $&')
    .replace(/[“”″]/g, '"')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\u093c|\ufe0f/g, '')
    .replace(/\u0901|[नम]्(?=[क-धप-भस])/g, '\u0902')
    .replace(/⁄/g, '/');

/** Lower case, without accents, and with one spelling for Devanagari's dots and nasals. */
export const fold = text =>
  (PLAIN_ASCII.test(text) ? text : withoutMarks(text)).toLowerCase();

export const isNumber = term => term.charCodeAt(0) <= 57;

export const isBarcode = term => /^\d{7}/.test(term);

const spelledOut = text =>
  fold(text)
    .replace(BARCODE_PADDING, '')
    .replace(/(?<=\d),(?=(\d\d,)*\d{3}(?!\d))/g, '')
    .replace(/(?<=\d)(?:"|'')/g, ' inch ')
    .replace(/(?<=\d)'(?!s)/g, ' feet ')
    .replace(/['`]/g, '')
    .replace(BETWEEN_DIMENSIONS, ' ')
    .replace(/\bt(?:ee)?[- ]+(?=shirt)/g, 't');

/**
 * The words of a title or a query as `{word, term}`: as written, and as indexed. Letters and
 * digits are separate words, so `5kg` and `5 kg` read alike.
 */
export function wordsOf(text) {
  const written = (text && spelledOut(text).match(WORD)) || [];
  const words = written.map(word => ({ word, term: singular(word) }));
  const telling = normaliseQuantities(words).filter(
    ({ term }) => !FILLERS.has(term),
  );
  // On its own, `on` is more likely the start of `onion`.
  return telling.length > 0 ? telling : words;
}

export const termsOf = text => wordsOf(text).map(({ term }) => term);
