export { listTransactions } from './history.js';
export { transaction as transactionSchema } from './schemas.js';
