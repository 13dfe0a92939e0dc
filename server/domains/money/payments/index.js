export { getBankOffers } from './bankOffers.js';
export { findPendingPayout, sendPayout, startPayout } from './payouts.js';
export {
  getPayment,
  hasPendingPayment,
  listPaymentsAndRefunds,
  listPaymentsFor,
} from './queries.js';
export { recordPayment } from './record.js';
export { refundPayment } from './refunds.js';
export { payment as paymentSchema, refund as refundSchema } from './schemas.js';
export { paymentView } from './view.js';
export { bankReturnUrl } from './start.js';
