export { findRequestedOrder } from './byRequest.js';
export { giveBackHolds, takeBackSold } from './holds.js';
export { getOrder, getOrderById, orderColumns } from './queries.js';
export { reduceOrder } from './reduce.js';
export { order as orderSchema, orderView } from './schemas.js';
export { ORDER_STATUSES, setOrderStatus } from './status.js';
