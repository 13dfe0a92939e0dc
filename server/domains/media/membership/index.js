export { redeemReceipt } from './subscriptions.js';
