export { lastReconciledAt } from './reconcile.js';
export { listSettlements } from './settlements.js';
