export {
  askAgainLater,
  askPartner,
  deliver,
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
