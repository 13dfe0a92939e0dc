import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['carts'],
  views: ['cart_items'],
  routes,
  deletion: { erases: ['carts'] },
});
