export { postJournalEntry } from './journal.js';
export { walletBalance } from './balances.js';
export { checkBooks } from './bookChecks.js';
