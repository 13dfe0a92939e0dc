import { bookChecks } from './bookChecks.js';

export default {
  bookChecks,
  deletion: { keeps: ['ledger_accounts', 'ledger_entries'] },
};
