export {
  askAgainLater,
  askPartner,
  deliver,
  giveUp,
  withoutPartner,
} from './delivery.js';
export { purposeFor } from './purpose.js';
export {
  createPartnerOrder,
  findPartnerOrder,
  getPartnerOrder,
  movePartnerOrder,
  unanswered,
} from './records.js';
export {
  partnerOrderRoutes,
  partnerOrderSchema,
  partnerOrderView,
} from './routes.js';
export { listStuckPartnerOrders } from './stuck.js';
