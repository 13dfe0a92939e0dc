import { wholeNumber } from '../platform/settings.js';
import { transfer } from './purpose.js';
import { routes } from './routes.js';

export default {
  needs: ['bank'],
  settings: {
    PAYEE_LOOKUPS_PER_HOUR: wholeNumber({ default: 300 }),
    REPEAT_WARNING_MINUTES: wholeNumber({ default: 10 }),
  },
  routes,
  purposes: { transfer },
  deletion: { erases: ['transfers', 'payees'] },
};
