export * from './cart/index.js';
export * from './coupons/index.js';
export * from './delivery/index.js';
export * from './fulfilment/index.js';
export * from './invoices/index.js';
export * from './orders/index.js';
export { pdfSchema } from './printing/index.js';
export * from './ratings/index.js';
export * from './seller/index.js';
