import { docOf, intersection, NO_POSTINGS, union } from './postings.js';

function isInTitle({ titleTerms: { items }, titleStart }, doc, ids) {
  for (let at = titleStart[doc]; at + ids.length <= titleStart[doc + 1]; at++) {
    let matched = 0;
    while (matched < ids.length && items[at + matched] === ids[matched]) {
      matched++;
    }
    if (matched === ids.length) {
      return true;
    }
  }
  return false;
}

/** The documents whose title has the terms of a phrase in a row, each with the better role of its first and last. */
export function sideBySide(index, phrase) {
  const terms = phrase.split(' ').map(text => index.vocabulary.get(text));
  if (terms.includes(undefined)) {
    return NO_POSTINGS;
  }
  const ids = terms.map(({ id }) => id);
  const [first, last] = [terms[0].read(index), terms.at(-1).read(index)];
  const found = intersection(last, first).filter(entry =>
    isInTitle(index, docOf(entry), ids),
  );
  return union([found, intersection(first, found)]);
}
