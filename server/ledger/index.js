export { postMovement } from './movements.js';
export { walletBalance } from './balances.js';
export { checkBooks } from './bookChecks.js';
