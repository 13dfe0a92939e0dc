import { sql } from '../../../platform/database/index.js';
import { defineModule } from '../../../platform/defineModule.js';
import { walletBalance } from './balances.js';
import { bookChecks } from './bookChecks.js';
import { commands } from './commands.js';

export default defineModule({
  tables: ['ledger_accounts', 'ledger_entries'],
  views: ['wallet_balances', 'cashback_by_payment', 'ledger_lines'],
  bookChecks,
  deletion: {
    keeps: ['ledger_accounts', 'ledger_entries'],
    withholdsRows: {
      ledger_accounts: sql`account in ('settled', 'gatewayFees', 'gstOnFees', 'writtenOff')`,
      ledger_entries: sql`reason in ('settlement', 'writeOff')`,
    },
  },
  on: {
    userFields: async (ctx, userId) => ({
      walletBalancePaise: await walletBalance(ctx, userId),
    }),
  },
  commands,
});
