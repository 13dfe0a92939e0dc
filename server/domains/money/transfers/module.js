import { DAY_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { transfer } from './purpose.js';
import { recordCredit } from './received.js';
import { routes } from './routes.js';
import { forgetUnpaid } from './transfers.js';

export default defineModule({
  tables: ['transfers', 'payees', 'received_transfers'],
  needs: ['upi'],
  settings: {
    PAYEE_LOOKUPS_PER_HOUR: wholeNumber({ default: 300 }),
    REPEAT_WARNING_MINUTES: wholeNumber({ default: 10 }),
  },
  routes,
  purposes: { transfer },
  jobs: {
    'transfers.recordCredit': recordCredit,
    'transfers.forgetUnpaid': forgetUnpaid,
  },
  on: { upiCredited: recordCredit },
  schedules: { 'transfers.forgetUnpaid': DAY_S },
  deletion: { erases: ['transfers', 'payees', 'received_transfers'] },
  wording: new URL('wording/', import.meta.url),
});
