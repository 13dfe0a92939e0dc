import { HOUR_S } from '../../../rules/time.js';
import { sql } from '../../platform/database/index.js';
import { defineModule } from '../../platform/defineModule.js';
import { countGauge } from '../../platform/gauges.js';
import { continueAfterPayout, continueAfterRefund } from './deleting.js';
import { eraseUser } from './erasing.js';
import { forwardLateMoney } from './forwarding.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['deletion_requests', 'forwarding_accounts'],
  routes,
  jobs: {
    'accountDeletion.eraseAgain': eraseUser,
    'accountDeletion.forward': forwardLateMoney,
  },
  schedules: { 'accountDeletion.forward': HOUR_S },
  mailedNotices: ['payoutRefused', 'deletionStopped'],
  gauges: {
    deleted_accounts_with_money: countGauge(
      'Deleted accounts whose wallet is not empty',
      sql`select count(*) from user_profiles join wallet_balances on user_id = id
        where deleted_at is not null and balance_p > 0`,
    ),
  },
  deletion: { erases: ['deletion_requests'], keeps: ['forwarding_accounts'] },
  wording: new URL('wording/', import.meta.url),
  on: { payoutEnded: continueAfterPayout, refundLanded: continueAfterRefund },
});
