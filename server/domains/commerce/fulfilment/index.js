export { cancelOrder, failDelivery } from './cancelling.js';
export { advanceOrder } from './delivery.js';
export { orderDetail } from './detail.js';
export { refundUnderGuarantee } from './guarantee.js';
export {
  markReturned,
  receiveReturn,
  rejectReturn,
  requestReturn,
} from './returns.js';
export { orderDetailSchema } from './schemas.js';
