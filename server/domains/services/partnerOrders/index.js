export { askAgainLater, askPartner, deliver } from './delivery.js';
export { purposeFor } from './purpose.js';
export {
  createPurchase,
  findPurchase,
  getPurchase,
  movePurchase,
  unanswered,
} from './records.js';
export { purchaseRoutes, purchaseSchema, purchaseView } from './routes.js';
