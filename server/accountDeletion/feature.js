import { HOUR_S } from '../../rules/time.js';
import { sql } from '../platform/database/index.js';
import { countGauge } from '../platform/gauges.js';
import { continueAfterPayout } from './deleting.js';
import { eraseUser } from './erasing.js';
import { forwardLateMoney } from './forwarding.js';
import { routes } from './routes.js';
import { notices } from './wording.js';

export default {
  routes,
  payoutEnded: continueAfterPayout,
  jobs: {
    'accountDeletion.eraseAgain': eraseUser,
    'accountDeletion.forward': forwardLateMoney,
  },
  schedules: { 'accountDeletion.forward': HOUR_S },
  notices,
  mailedNotices: Object.keys(notices),
  gauges: {
    deleted_accounts_with_money: countGauge(
      'Deleted accounts whose wallet is not empty',
      sql`select count(*) from users join ledger_accounts on user_id = id
        where deleted_at is not null and account = 'wallet' and balance_p > 0`,
    ),
  },
  deletion: { keeps: ['forwarding_accounts'] },
};
