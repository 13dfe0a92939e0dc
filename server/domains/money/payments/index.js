export { recordDifference } from './differences.js';
export {
  countPaymentProblems,
  inspectPayment,
  listPaymentProblems,
  paymentsBeside,
  searchPayments,
} from './forStaff.js';
export { tryToEnquire } from './followUp.js';
export { canPayOrdersBy } from './methods.js';
export { submitCredential } from './opening.js';
export { bankReturnUrl } from './partners.js';
export { findPendingPayout, payOutWallet, sendPayout } from './payouts.js';
export {
  findPaymentById,
  getPayment,
  listPaymentsAndRefunds,
  listPaymentsFor,
} from './queries.js';
export {
  canRefundToBank,
  destinationFields,
  primaryRecipient,
  recipientFrom,
} from './recipients.js';
export { recordPayment } from './record.js';
export { refundByChargeback, sendRefund } from './refundDelivery.js';
export { checkForReversal, takeOverRefund } from './refundTakeOver.js';
export { refundPayment } from './refunds.js';
export {
  payment as paymentSchema,
  refund as refundSchema,
  subject as subjectSchema,
} from './schemas.js';
export { AWAITS_BANK, stageIs } from './stages.js';
export { paymentInProgress } from './start.js';
export { findNoticeTitle, titleIn } from './titles.js';
export { paymentStatus, paymentView } from './view.js';
