import { allOf, anyOf, phrase } from './terms.js';
import { readWordList } from './text/equivalents.js';
import { countOf } from './wordLookUp.js';

const ASIDES = readWordList('asides.txt')
  .flat()
  .map(aside => aside.split(' '))
  .sort((a, b) => b.length - a.length);
const FIRST_TERMS = new Set(ASIDES.map(([first]) => first));

function asidesAmong(terms) {
  const found = [];
  for (let start = 0; start < terms.length; start++) {
    const aside =
      FIRST_TERMS.has(terms[start]) &&
      ASIDES.find(listed =>
        listed.every((term, at) => term === terms[start + at]),
      );
    if (aside) {
      found.push({ start, end: start + aside.length });
      start += aside.length - 1;
    }
  }
  return found;
}

/**
 * Leaves out `best`, `cheap` and `mujhe`. Such a word stays if a product has it beside its
 * neighbour, as in `Good Day` and `Fisher Price`, or has every word of the query.
 */
export async function withoutAsides(ctx, vocabulary, words) {
  const terms = words.map(({ term }) => term);
  let kept = words;
  for (const { start, end } of asidesAmong(terms)) {
    const span = (from, to) => phrase(terms.slice(from, to).join(' '));
    const asPartOfAName = [
      allOf(terms.map(term => phrase(term))),
      start > 0 && span(start - 1, end),
      end < terms.length && span(start, end + 1),
    ].filter(Boolean);
    if ((await countOf(ctx, vocabulary, anyOf(asPartOfAName))) === 0) {
      const aside = words.slice(start, end);
      kept = kept.filter(word => !aside.includes(word));
    }
  }
  return kept.length > 0 ? kept : words;
}
