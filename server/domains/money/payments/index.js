export {
  countPaymentProblems,
  inspectPayment,
  listPaymentProblems,
  paymentsBeside,
  searchPayments,
} from './forStaff.js';
export {
  canRefundToBank,
  findPendingPayout,
  sendPayout,
  startPayout,
} from './payouts.js';
export {
  getPayment,
  hasPendingPayment,
  listPaymentsAndRefunds,
  listPaymentsFor,
} from './queries.js';
export { lastReconciledAt } from './reconcile.js';
export { recordPayment } from './record.js';
export { refundPayment } from './refunds.js';
export {
  payment as paymentSchema,
  refund as refundSchema,
  subject as subjectSchema,
} from './schemas.js';
export { AWAITS_BANK, stageIs } from './stages.js';
export { paymentView } from './view.js';
