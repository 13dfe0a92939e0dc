export * from './accounts/index.js';
export * from './addresses/index.js';
export * from './passkeys/index.js';
