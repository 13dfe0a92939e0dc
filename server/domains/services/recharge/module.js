import { defineModule } from '../../../platform/defineModule.js';
import { purposeFor, unanswered } from '../partnerOrders/index.js';
import { orderKind } from './recharges.js';
import { routes } from './routes.js';

export default defineModule({
  needs: ['gateway', 'recharge'],
  routes,
  ...purposeFor(orderKind),
  deletion: { obstacles: { rechargeOpen: unanswered(orderKind) } },
  wording: new URL('wording/', import.meta.url),
});
