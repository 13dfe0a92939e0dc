import { LRUCache } from 'lru-cache';
import { firstTrendingDay, listTrending } from './sales.js';
import { bestOf, listShelves, SHELVES_CHANGED } from './shelves.js';
import { findSimilar } from './similar.js';
import { arrangeStore } from './store.js';

// A process that missed the news of a change catches up within this time.
const REMEMBER_MS = 60_000;

/**
 * The lists that are the same for every shopper, remembered until the shelves change. They hold
 * only ids: prices and stock are read afresh for each reply.
 */
export function createRecommender(ctx) {
  const answers = new LRUCache({ max: 2000, ttl: REMEMBER_MS });
  ctx.db.subscribe(SHELVES_CHANGED, () => answers.clear());

  function remember(key, load) {
    let answer = answers.get(key);
    if (!answer) {
      answer = load();
      answers.set(key, answer);
      answer.catch(() => answers.delete(key));
    }
    return answer;
  }

  const shelves = grocery =>
    remember(`shelves ${grocery}`, () => listShelves(ctx.replica, { grocery }));

  return {
    store: grocery =>
      remember(`store ${grocery}`, async () =>
        arrangeStore(await shelves(grocery), grocery),
      ),
    bestIn: (category, grocery) =>
      remember(`best ${grocery} ${category}`, async () =>
        bestOf(
          (await shelves(grocery)).filter(shelf => shelf.category === category),
        ),
      ),
    trending: grocery =>
      remember(`trending ${grocery} ${firstTrendingDay(ctx)}`, () =>
        listTrending(ctx.replica, { grocery }),
      ),
    similarTo: groupId =>
      remember(`similar ${groupId}`, () => findSimilar(ctx.replica, groupId)),
  };
}
