export * from './bills/index.js';
export * from './partnerOrders/index.js';
export { ORDER_KINDS } from './orderKinds.js';
