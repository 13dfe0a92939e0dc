import { MINUTE_S } from '../../../rules/time.js';
import { defineModule } from '../../platform/defineModule.js';
import { dealsMatchClaims } from './deals/bookChecks.js';
import { commands } from './import/commands.js';
import { forgetOldChanges } from './products/changeLog.js';
import { routes } from './products/routes.js';
import { applyDuePrices } from './products/sales.js';

export default defineModule({
  tables: [
    'products',
    'stock_counters',
    'price_history',
    'product_changes',
    'listing_rules',
    'pictures',
    'categories',
    'category_aliases',
    'import_reports',
    'import_choices',
    'deals',
    'deal_claims',
  ],
  views: [
    'product_listings',
    'product_stamps',
    'products_lacking_gst_rate',
    'category_listings',
    'deal_listings',
    'catalogue_changes',
    'spent_deals',
  ],
  routes,
  jobs: {
    'catalogue.applyDuePrices': applyDuePrices,
    'catalogue.forgetOldChanges': forgetOldChanges,
  },
  schedules: {
    'catalogue.applyDuePrices': 10,
    'catalogue.forgetOldChanges': 10 * MINUTE_S,
  },
  events: ['catalogueChanged'],
  hooks: ['productsSaved', 'unshippedUnits', 'categoryMoved'],
  bookChecks: [dealsMatchClaims],
  deletion: { keeps: ['deal_claims'] },
  commands,
});
