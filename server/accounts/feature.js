import { DAY_S } from '../../rules/time.js';
import { wholeNumber } from '../platform/settings.js';
import { forgetExpiredCodes } from './codes.js';
import { deletion } from './deletion.js';
import { createShopperGuard } from './guard.js';
import { routes } from './routes.js';
import { forgetExpiredSignIns } from './signIns.js';

export default {
  settings: { REFRESH_TOKEN_DAYS: wholeNumber({ default: 60 }) },
  guards: { shopper: createShopperGuard },
  routes,
  jobs: {
    async 'accounts.tidy'(ctx) {
      await forgetExpiredCodes(ctx);
      await forgetExpiredSignIns(ctx);
    },
  },
  schedules: { 'accounts.tidy': DAY_S },
  deletion,
};
