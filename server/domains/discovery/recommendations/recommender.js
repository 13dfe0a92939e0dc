import { LRUCache } from 'lru-cache';
import { inTurns, searchEngineOf } from '../search/index.js';
import { firstTrendingDay, listTrending, SALES_COUNTED } from './sales.js';
import { listShelves } from './shelves.js';
import { findSimilar } from './similar.js';
import { arrangeStore } from './store.js';

// A process that missed the news of a change catches up within this time.
const REMEMBER_MS = 60_000;

// Ranking the shelves reads every product, so a large shop does not do it again for each sale.
const restMsFor = index => Math.floor(index.size / 10_000) * 300;
// From this size, a shopper is shown the last ranking while the next is made.
const TOO_LARGE_TO_WAIT = 50_000;

/**
 * The lists that are the same for every shopper, remembered until the catalogue changes. They hold
 * only ids: prices and stock are read afresh for each reply. Call `refresh` first.
 */
export function createRecommender(ctx) {
  const answers = new LRUCache({ max: 2000, ttl: REMEMBER_MS });
  let [index, revision, restsUntil] = [null, null, 0];
  const forget = () => {
    answers.clear();
    restsUntil = 0;
  };
  ctx.db.subscribe('catalogueChanged', forget);
  ctx.db.subscribe(SALES_COUNTED, forget);

  function remember(key, load) {
    let answer = answers.get(key);
    if (!answer) {
      answer = load();
      answers.set(key, answer);
      answer.catch(() => answers.delete(key));
    }
    return answer;
  }

  const lastStores = new Map();
  async function store(grocery) {
    const next = remember(`store ${grocery}`, async () => {
      const shelves = await inTurns(listShelves(index, { grocery }));
      lastStores.set(grocery, await arrangeStore(ctx, shelves, grocery));
      return lastStores.get(grocery);
    });
    return (index.size >= TOO_LARGE_TO_WAIT && lastStores.get(grocery)) || next;
  }

  return {
    async refresh() {
      index = await searchEngineOf(ctx).currentIndex();
      if (index.revision !== revision && performance.now() >= restsUntil) {
        answers.clear();
        revision = index.revision;
        restsUntil = performance.now() + restMsFor(index);
      }
    },
    store,
    bestIn: async (category, grocery) =>
      (await store(grocery)).categories.find(({ name }) => name === category)
        ?.best ?? [],
    trending: grocery =>
      remember(`trending ${grocery} ${firstTrendingDay(ctx)}`, () =>
        listTrending(ctx.replica, { grocery }),
      ),
    similarTo: productId =>
      remember(`similar ${productId}`, async () =>
        findSimilar(index, productId),
      ),
  };
}
