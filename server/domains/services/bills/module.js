import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { purposeFor, unanswered } from '../partnerOrders/index.js';
import { checkForBill } from './dueBills.js';
import { offer } from './offer.js';
import { routes } from './routes.js';

const { purposes, jobs } = purposeFor(offer);

export default defineModule({
  tables: ['saved_billers', 'paid_bills'],
  needs: ['bank', 'billers'],
  settings: { BILL_LOOKUPS_PER_HOUR: wholeNumber({ default: 120 }) },
  routes,
  purposes,
  jobs: { ...jobs, 'bill.check': checkForBill },
  deletion: {
    obstacles: { billOpen: unanswered(offer) },
    erases: ['saved_billers'],
  },
  wording: new URL('wording/', import.meta.url),
});
