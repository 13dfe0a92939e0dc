import { addSeconds, DAY_S, MINUTE_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { engineOf, startEngine } from './engine.js';
import { refreshSegments } from './indexing/storedSegments.js';
import { routes } from './routes.js';
import { forgetOldSearches } from './staff/searchCounts.js';
import { SYNONYMS_CHANGED } from './staff/synonyms.js';

const MANY_NEW_DOCUMENTS = 5000;

/** After an import has committed. Its caller waits for the indexing, so that no shopper has to. */
async function indexSavedProducts(ctx) {
  const follower = engineOf(ctx)?.follower;
  if (!follower) {
    return refreshSegments(ctx);
  }
  const sizeBefore = follower.index.size;
  await follower.catchUp();
  if (follower.index.size - sizeBefore > MANY_NEW_DOCUMENTS) {
    const at = addSeconds(ctx.clock.now(), 5 * MINUTE_S);
    await ctx.jobs.enqueue('search.refreshSegments', {}, { at });
  }
}

async function tidy(ctx) {
  await forgetOldSearches(ctx);
  await refreshSegments(ctx);
}

export default defineModule({
  tables: ['search_segments', 'search_synonyms', 'search_counts'],
  start: (ctx, { api }) => (api ? startEngine(ctx) : undefined),
  routes,
  jobs: { 'search.tidy': tidy, 'search.refreshSegments': refreshSegments },
  schedules: { 'search.tidy': DAY_S },
  events: [SYNONYMS_CHANGED],
  on: {
    productsSaved: ctx =>
      ctx.db.inTransaction() ||
      indexSavedProducts(ctx).catch(err =>
        ctx.log.warn({ err }, 'the saved products will be indexed later'),
      ),
  },
});
