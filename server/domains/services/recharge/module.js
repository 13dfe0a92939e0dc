import { defineModule } from '../../../platform/defineModule.js';
import { purposeFor, unanswered } from '../partnerOrders/index.js';
import { offer } from './recharges.js';
import { routes } from './routes.js';

export default defineModule({
  needs: ['bank', 'recharge'],
  routes,
  ...purposeFor(offer),
  deletion: { obstacles: { rechargeOpen: unanswered(offer) } },
  wording: new URL('wording/', import.meta.url),
});
