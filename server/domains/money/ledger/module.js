import { defineModule } from '../../../platform/defineModule.js';
import { walletBalance } from './balances.js';
import { bookChecks } from './bookChecks.js';
import { commands } from './commands.js';

export default defineModule({
  tables: ['ledger_accounts', 'ledger_entries'],
  views: ['wallet_balances', 'cashback_by_payment', 'ledger_lines'],
  bookChecks,
  deletion: { keeps: ['ledger_accounts', 'ledger_entries'] },
  on: {
    userFields: async (ctx, userId) => ({
      walletBalancePaise: await walletBalance(ctx, userId),
    }),
  },
  commands,
});
