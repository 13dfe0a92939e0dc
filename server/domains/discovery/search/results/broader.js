import { FACET } from '../indexing/facetValues.js';
import { docOf } from '../indexing/postings.js';
import { written } from '../query/understand.js';
import { isNumber } from '../text/words.js';

const MAX_BROADER = 6;

function largestCategories(index, grocery) {
  const isInStore = ({ postings }) =>
    postings
      .read(index)
      .some(
        entry =>
          grocery === undefined ||
          index.isGrocery[docOf(entry)] === Number(grocery),
      );
  const [subcategories, categories] = [FACET.subcategory, FACET.category].map(
    level =>
      index.facetValues.byId
        .filter(value => value.facet === level && isInStore(value))
        .sort((a, b) => b.products - a.products || (a.name < b.name ? -1 : 1)),
  );
  return [...subcategories, ...categories]
    .slice(0, MAX_BROADER)
    .map(({ name }) => name);
}

/** What to try when nothing was found: fewer words, or the largest categories. */
export function broaderSearches(index, { q = '', grocery }, { words }) {
  const known = words
    .filter(
      ({ postings, term, negation }) =>
        postings.length > 0 && !isNumber(term) && !negation,
    )
    .map(({ guess, term, word }) => (guess ? written(index, term) : word));
  const offer = (kind, texts) =>
    [...new Set(texts)].filter(Boolean).map(text => ({ text, kind }));
  return [
    ...offer(
      'query',
      [known.join(' '), ...known].filter(
        text => text !== q.trim().toLowerCase(),
      ),
    ),
    ...offer(
      'category',
      index.remember(`largest ${grocery}`, () =>
        largestCategories(index, grocery),
      ),
    ),
  ].slice(0, MAX_BROADER);
}
