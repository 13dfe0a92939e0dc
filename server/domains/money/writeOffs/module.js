import { defineModule } from '../../../platform/defineModule.js';
import { bookChecks } from './bookChecks.js';
import { bookChargebackLosses } from './chargebacks.js';

export default defineModule({
  tables: ['written_off_differences'],
  bookChecks,
  on: {
    disputeChanged: bookChargebackLosses,
    refundLanded: bookChargebackLosses,
  },
});
