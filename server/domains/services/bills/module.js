import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { purposeFor, unanswered } from '../partnerOrders/index.js';
import { checkForBill } from './dueBills.js';
import { orderKind } from './orderKind.js';
import { routes } from './routes.js';

const { purposes, jobs, jobsWhenOff } = purposeFor(orderKind);

export default defineModule({
  tables: ['saved_billers', 'paid_bills'],
  needs: ['gateway', 'billers'],
  settings: { BILL_LOOKUPS_PER_HOUR: wholeNumber({ default: 120 }) },
  routes,
  purposes,
  jobs: { ...jobs, 'bill.check': checkForBill },
  jobsWhenOff,
  deletion: {
    obstacles: { billOpen: unanswered(orderKind) },
    erases: ['saved_billers'],
  },
  wording: new URL('wording/', import.meta.url),
});
