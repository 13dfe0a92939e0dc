export { cancelLines, cancelOrder, failDelivery } from './cancelling.js';
export { advanceOrder, notePicked } from './delivery.js';
export { orderDetail } from './detail.js';
export { refundUnderGuarantee } from './guarantee.js';
export { printLabels } from './papers/labels.js';
export { printPickList } from './papers/pickList.js';
export {
  countQueues,
  orderIdsTrackedAs,
  ordersByIds,
  queuedOrderIds,
  QUEUES,
} from './queues.js';
export {
  markReturned,
  receiveReturn,
  rejectReturn,
  requestReturn,
} from './returns.js';
export { orderDetailSchema, parcelSchema, unitsSchema } from './schemas.js';
export { orderPage } from './orderPage.js';
