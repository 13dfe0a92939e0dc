import { DAY_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { forgetExpiredCodes } from './codes.js';
import { deletion } from './deletion.js';
import { createShopperGuard } from './guard.js';
import { routes } from './routes.js';
import { forgetExpiredSessions, SESSION_ENDED } from './sessions.js';

export default defineModule({
  tables: ['users', 'sign_in_codes', 'sessions'],
  views: ['user_profiles', 'open_sessions', 'deleted_numbers'],
  settings: { REFRESH_TOKEN_DAYS: wholeNumber({ default: 60 }) },
  guards: { shopper: createShopperGuard },
  routes,
  jobs: {
    async 'accounts.tidy'(ctx) {
      await forgetExpiredCodes(ctx);
      await forgetExpiredSessions(ctx);
    },
  },
  schedules: { 'accounts.tidy': DAY_S },
  deletion,
  events: [SESSION_ENDED],
  hooks: ['userFields'],
});
