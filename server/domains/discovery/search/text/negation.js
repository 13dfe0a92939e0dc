import { fold, termsOf } from './words.js';

const WORD = '[\\p{L}\\p{M}]{3,20}';
const START = '(?<![\\p{L}\\p{M}])';
const AND = '(?: ?[,&/] ?| and | or )';
const END_OF_ITEM = `(?=$| ?[|().;]|${AND})`;
const LIST = `${WORD}(?: ${WORD}(?=${AND}))?(?:${AND}${WORD}${END_OF_ITEM}){0,6}`;

const NEGATIONS = new RegExp(
  [
    `(?:without|no|zero|free from|free of|bina|बिना) (?:added |any )?(${LIST})`,
    `non[ -]?(${WORD})`,
    `((?:${WORD} (?:&|and) )?${WORD})[ -]?free\\b(?! (?:size|from|of|delivery|shipping|standing))`,
    `(${WORD})(?:less\\b| ke bina| के बिना)`,
  ]
    .map(pattern => START + pattern)
    .join('|'),
  'gu',
);

const MAY_NEGATE = /\bno[n ]|without|zero|free|less|bina|बिना/i;

/** The words that only say that another is negated. */
export const NEGATORS = new Set(
  termsOf('without no non zero free added any bina बिना'),
);

/** The terms that a text says are absent: "sugar-free", "no parabens or dyes", "non-wired", "sleeveless". */
export const negatedIn = text =>
  MAY_NEGATE.test(text)
    ? [...fold(text).matchAll(NEGATIONS)].flatMap(([, ...lists]) =>
        termsOf(lists.find(Boolean)),
      )
    : [];
