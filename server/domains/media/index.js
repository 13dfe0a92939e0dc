export * from './membership/index.js';
export * from './video/index.js';
