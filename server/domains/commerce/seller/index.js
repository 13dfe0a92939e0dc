export { gstRateOf, lacksGstRate, requireGstRates } from './rates.js';
export { sellerOf } from './settings.js';
export { listUnratedProducts } from './unrated.js';
