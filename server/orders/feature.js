import { wholeNumber } from '../platform/settings.js';
import { bookChecks } from './bookChecks.js';
import { deletion } from './deletion.js';
import { cancelExpiredOrders } from './holds.js';
import { orderPurpose } from './payment.js';
import { routes } from './routes.js';

export default {
  settings: { ORDER_HOLD_MINUTES: wholeNumber({ default: 15 }) },
  routes,
  purposes: { order: orderPurpose },
  jobs: { 'orders.cancelExpired': cancelExpiredOrders },
  schedules: { 'orders.cancelExpired': 10 },
  bookChecks,
  deletion,
};
