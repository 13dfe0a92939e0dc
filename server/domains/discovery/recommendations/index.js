export { historyOf } from './history.js';
export { createRecommender } from './recommender.js';
export { boughtWith } from './sales.js';
export { picksFor, worthBuyingAgain } from './taste.js';
