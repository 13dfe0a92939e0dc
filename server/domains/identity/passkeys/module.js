import { HOUR_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { forgetExpiredChallenges } from './challenges.js';
import { listPasskeys } from './keys.js';
import { settings } from './relyingParty.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['passkeys', 'spent_challenges'],
  settings,
  routes,
  jobs: { 'passkeys.tidy': forgetExpiredChallenges },
  schedules: { 'passkeys.tidy': HOUR_S },
  mailedNotices: ['passkeyAdded'],
  deletion: { erases: ['passkeys'] },
  on: {
    ownershipProof: async (ctx, userId) =>
      (await listPasskeys(ctx, userId)).length > 0 && 'passkey',
  },
  wording: new URL('wording/', import.meta.url),
});
