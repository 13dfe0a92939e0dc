export { gstRateOf, lacksGstRate } from './rates.js';
export { sellerOf } from './settings.js';
export { listUnratedProducts } from './unrated.js';
