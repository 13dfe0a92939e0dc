import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['wishlist_items'],
  routes,
  deletion: { erases: ['wishlist_items'] },
});
