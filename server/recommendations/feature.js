import { MINUTE_S } from '../../rules/time.js';
import { learnFromOrders, queueOrder } from './learning.js';
import { routes } from './routes.js';
import { reshelve } from './shelves.js';

export default {
  routes,
  productsChanged: reshelve,
  orderStatusChanged: queueOrder,
  jobs: { 'recommendations.learn': learnFromOrders },
  schedules: { 'recommendations.learn': MINUTE_S },
  deletion: { erases: ['product_views'], keeps: ['orders_to_learn'] },
};
