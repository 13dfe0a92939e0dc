import { engineOf } from './engine.js';

export { engineOf as searchEngineOf };
export { docOf, seek } from './indexing/postings.js';
export { highestOf } from './results/ordering.js';
export {
  DAYS_KEPT as SEARCH_DAYS_KEPT,
  listSearches,
} from './staff/searchCounts.js';
export { listSynonyms, removeSynonym, saveSynonym } from './staff/synonyms.js';
export { inTurns } from './turns.js';

/** Gives `find(q)`: the first page of Products on sale for those words, priced for no shopper. */
export const createProductFinder = ctx => async q => {
  const { items } = await engineOf(ctx).search({ q });
  return items.map(item => JSON.parse(item));
};
