import { LRUCache } from 'lru-cache';
import { sumOf } from '../../../../rules/money.js';

const MAX_REMEMBERED = 10_000;

async function loadVocabulary({ db }) {
  const { edition, shelves } = await db.one`
    select edition, (
      select coalesce(json_agg(json_build_object('id', id, 'category', category,
        'subcategory', subcategory, 'isGrocery', is_grocery, 'products', products)), '[]')
      from search_shelves where products > 0) as shelves
    from search_edition`;
  const lookUps = new LRUCache({
    max: MAX_REMEMBERED,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: lookUp }) => lookUp(),
  });
  const vocabulary = {
    shelves,
    shelvesById: new Map(shelves.map(shelf => [shelf.id, shelf])),
    products: sumOf(shelves, shelf => shelf.products),
    isStale: false,
    remember: (key, lookUp) => lookUps.fetch(key, { context: lookUp }),
    sawEdition(current) {
      vocabulary.isStale ||= current !== edition;
    },
  };
  return vocabulary;
}

/**
 * What this process knows of the catalogue's shelves and words; never of prices, stock or
 * results. Every search reads the index's edition along with its products, and is done again if
 * some process has changed the words since.
 */
export function keepVocabulary(ctx) {
  let known;
  async function current() {
    if (!known || known.isStale) {
      known = await loadVocabulary(ctx);
    }
    return known;
  }
  return async function withVocabulary(answer, request) {
    const vocabulary = await current();
    const result = await answer(ctx, vocabulary, request);
    return vocabulary.isStale ? answer(ctx, await current(), request) : result;
  };
}
