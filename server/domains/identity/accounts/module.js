import { DAY_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { atLeastOne, wholeNumber } from '../../../platform/settings.js';
import { forgetExpiredCodes } from './codes.js';
import { deletion } from './deletion.js';
import { emailRoutes } from './emails/routes.js';
import { createShopperGuard } from './guard.js';
import { profileRoutes } from './profileRoutes.js';
import { recoveryRoutes } from './recovery/routes.js';
import { sessionRoutes } from './sessionRoutes.js';
import { forgetExpiredSessions, SESSION_ENDED } from './sessions.js';
import { signInRoutes } from './signInRoutes.js';
import { smsSettings } from './smsLimits.js';
import { startActivityRecords } from './users.js';

export default defineModule({
  tables: [
    'users',
    'sign_in_codes',
    'sessions',
    'email_addresses',
    'activity_records',
  ],
  views: ['user_profiles', 'open_sessions', 'deleted_numbers'],
  settings: {
    REFRESH_TOKEN_DAYS: wholeNumber({ default: 60 }),
    DORMANT_AFTER_DAYS: atLeastOne({ default: 90 }),
    ...smsSettings,
  },
  guards: { shopper: createShopperGuard },
  start: startActivityRecords,
  routes(app, ctx) {
    signInRoutes(app, ctx);
    recoveryRoutes(app, ctx);
    sessionRoutes(app, ctx);
    profileRoutes(app, ctx);
    emailRoutes(app, ctx);
  },
  jobs: {
    async 'accounts.tidy'(ctx) {
      await forgetExpiredCodes(ctx);
      await forgetExpiredSessions(ctx);
    },
  },
  schedules: { 'accounts.tidy': DAY_S },
  deletion,
  events: [SESSION_ENDED],
  hooks: [
    'userFields',
    'signedIn',
    'emailConfirmed',
    'ownershipProof',
    'accountDetached',
    'numberChanged',
  ],
  mailedNotices: ['newSignIn', 'accountDetached'],
  wording: new URL('wording/', import.meta.url),
});
