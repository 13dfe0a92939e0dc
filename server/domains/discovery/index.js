export * from './banners/index.js';
export * from './recommendations/index.js';
export * from './search/index.js';
