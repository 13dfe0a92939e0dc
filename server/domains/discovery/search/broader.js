import { shelvesFor } from './plan.js';
import { asShown } from './query.js';
import { isNumber } from './text/words.js';

const MAX_BROADER = 6;

/** What to try when nothing was found: fewer words, or the largest categories. */
export function broaderQueries(vocabulary, { q = '', grocery }, { words }) {
  const known = words
    .filter(({ products, term }) => products > 0 && !isNumber(term))
    .map(asShown);
  const categories = shelvesFor(vocabulary, { grocery })
    .sort((a, b) => b.products - a.products)
    .map(shelf => shelf.subcategory || shelf.category);
  const offer = (kind, texts) =>
    [...new Set(texts)].filter(Boolean).map(text => ({ text, kind }));
  return [
    ...offer(
      'query',
      [known.join(' '), ...known].filter(
        text => text !== q.trim().toLowerCase(),
      ),
    ),
    ...offer('category', categories),
  ].slice(0, MAX_BROADER);
}
