export { askAgainLater, askPartner, deliver } from './delivery.js';
export { purposeFor } from './purpose.js';
export { createPurchase, getPurchase, movePurchase } from './records.js';
export { purchaseRoutes, purchaseSchema, purchaseView } from './routes.js';
