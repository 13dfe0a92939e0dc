import { wholeNumber } from '../platform/settings.js';
import { deletion, withdrawUpiId } from './deletion.js';
import { routes } from './routes.js';

export default {
  needs: ['bank'],
  settings: { BANK_ACCOUNT_REQUESTS_PER_HOUR: wholeNumber({ default: 200 }) },
  routes,
  jobs: { 'bankLinks.withdraw': withdrawUpiId },
  deletion,
};
