import { DAY_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { indexSavedProducts, startEngine } from './engine.js';
import { deleteOrphanedDocuments } from './indexing/documents.js';
import { routes } from './routes.js';
import { forgetOldSearches } from './staff/searchCounts.js';
import { SYNONYMS_CHANGED } from './staff/synonyms.js';

async function tidy(ctx) {
  await forgetOldSearches(ctx);
  await deleteOrphanedDocuments(ctx);
}

export default defineModule({
  tables: ['search_documents', 'search_synonyms', 'search_counts'],
  start: (ctx, { api }) => (api ? startEngine(ctx) : undefined),
  routes,
  jobs: { 'search.tidy': tidy },
  schedules: { 'search.tidy': DAY_S },
  events: [SYNONYMS_CHANGED],
  on: { productsSaved: indexSavedProducts },
});
