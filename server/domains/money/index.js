export * from './attempts/index.js';
export * from './bankLinks/index.js';
export * from './history/index.js';
export * from './ledger/index.js';
export * from './payments/index.js';
export * from './settlements/index.js';
export * from './transfers/index.js';
export * from './wallet/index.js';
