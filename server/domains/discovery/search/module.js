import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { indexProducts } from './indexing.js';
import { routes } from './routes.js';

export default defineModule({
  tables: [
    'search_entries',
    'search_words',
    'search_shelves',
    'search_edition',
    'search_count_changes',
  ],
  settings: { SEARCH_EXACT_COUNTS_UP_TO: wholeNumber({ default: 25_000 }) },
  routes,
  on: { productsChanged: indexProducts },
});
