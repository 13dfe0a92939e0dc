import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { deletion, withdrawUpiId } from './deletion.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['bank_links'],
  needs: ['bank'],
  settings: { BANK_ACCOUNT_REQUESTS_PER_HOUR: wholeNumber({ default: 200 }) },
  routes,
  jobs: { 'bankLinks.withdraw': withdrawUpiId },
  deletion,
});
