import { MINUTE_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { learnFromOrders, queueOrder } from './learning.js';
import { routes } from './routes.js';
import { SALES_COUNTED } from './sales.js';

export default defineModule({
  tables: [
    'product_views',
    'orders_to_learn',
    'bought_together',
    'daily_sales',
  ],
  routes,
  jobs: { 'recommendations.learn': learnFromOrders },
  schedules: { 'recommendations.learn': MINUTE_S },
  deletion: { erases: ['product_views'], keeps: ['orders_to_learn'] },
  events: [SALES_COUNTED],
  on: { orderStatusChanged: queueOrder },
});
