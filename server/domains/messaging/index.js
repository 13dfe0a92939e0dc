export * from './notices/index.js';
