import { rupees } from '../../../../rules/money.js';
import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { bookChecks } from './bookChecks.js';
import { mailConfirmation } from './confirmationMail.js';
import { deletion } from './deletion.js';
import { cancelExpiredOrders } from './holds.js';
import { orderPurpose } from './payment.js';
import { routes } from './routes.js';
import { unshippedUnits } from './unshipped.js';
import { listUndeliveredOrders } from './undelivered.js';

export default defineModule({
  tables: ['orders', 'order_lines'],
  views: [
    'order_summaries',
    'ordered_items',
    'unpaid_orders',
    'placed_orders',
    'sold_items',
  ],
  settings: {
    ORDER_HOLD_MINUTES: wholeNumber({ default: 15 }),
    CASH_ORDERS_PER_NUMBER: wholeNumber({ default: 5 }),
    CASH_PER_NUMBER_P: wholeNumber({ default: rupees(1_00_000) }),
  },
  routes,
  purposes: { order: orderPurpose },
  jobs: {
    'orders.cancelExpired': cancelExpiredOrders,
    'orders.mailConfirmation': mailConfirmation,
  },
  schedules: { 'orders.cancelExpired': 10 },
  bookChecks,
  deletion,
  events: ['orderStatus'],
  hooks: ['orderStatusChanged'],
  on: { unshippedUnits, cancellablePurchases: listUndeliveredOrders },
  wording: new URL('wording/', import.meta.url),
});
