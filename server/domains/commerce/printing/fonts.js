import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// Poppins has Latin and Devanagari. Each of India's other scripts has a Noto font of its own.
const OTHER_SCRIPTS = [
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];

const letterOf = script => `\\p{Script=${script}}`;

// U+200C and U+200D choose how the letters beside them join.
const RUN = new RegExp(
  [
    ...OTHER_SCRIPTS.map(
      script => `(?<${script}>(?:${letterOf(script)}[\\u200c\\u200d]?)+)`,
    ),
    `[^${OTHER_SCRIPTS.map(letterOf).join('')}]+`,
  ].join('|'),
  'gu',
);

const opened = new Map();

/** Kept between documents, since reading a font takes longer than setting a page. */
export function fontFor(isBold, script) {
  const name = script?.toLowerCase();
  const file = name
    ? `@fontsource/noto-sans-${name}/files/noto-sans-${name}-${name}-${isBold ? 700 : 400}-normal.woff`
    : `./fonts/Poppins-${isBold ? 'Bold' : 'Regular'}.ttf`;
  if (!opened.has(file)) {
    opened.set(file, require('fontkit').openSync(require.resolve(file)));
  }
  return opened.get(file);
}

/** Cuts a text where its font must change, into `{text, font}`. */
export const runsOf = (text, isBold) =>
  [...text.matchAll(RUN)].map(match => ({
    text: match[0],
    font: fontFor(
      isBold,
      OTHER_SCRIPTS.find(script => match.groups[script]),
    ),
  }));
