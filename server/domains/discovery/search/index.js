import { searchProducts } from './search.js';
import { keepVocabulary } from './vocabulary.js';

/** Gives `find(q)`: the first page of Products for those words, priced for no shopper. */
export function createProductFinder(ctx) {
  const withVocabulary = keepVocabulary(ctx);
  return async q => (await withVocabulary(searchProducts, { q })).items;
}
