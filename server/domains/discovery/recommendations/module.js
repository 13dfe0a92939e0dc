import { MINUTE_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { learnFromOrders, queueOrder } from './learning.js';
import { routes } from './routes.js';
import { reshelve, SHELVES_CHANGED } from './shelves.js';

export default defineModule({
  tables: [
    'shelf_items',
    'product_views',
    'orders_to_learn',
    'bought_together',
    'daily_sales',
  ],
  routes,
  jobs: { 'recommendations.learn': learnFromOrders },
  schedules: { 'recommendations.learn': MINUTE_S },
  deletion: { erases: ['product_views'], keeps: ['orders_to_learn'] },
  events: [SHELVES_CHANGED],
  on: { productsChanged: reshelve, orderStatusChanged: queueOrder },
});
