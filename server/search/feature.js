import { wholeNumber } from '../platform/settings.js';
import { indexProducts } from './indexing.js';
import { routes } from './routes.js';

export default {
  settings: { SEARCH_EXACT_COUNTS_UP_TO: wholeNumber({ default: 25_000 }) },
  routes,
  productsChanged: indexProducts,
};
