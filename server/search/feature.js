import { indexProducts } from './indexing.js';
import { routes } from './routes.js';

export default { routes, productsChanged: indexProducts };
