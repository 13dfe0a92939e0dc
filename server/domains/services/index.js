export * from './bills/index.js';
export * from './partnerOrders/index.js';
