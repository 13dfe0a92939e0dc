import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['ratings'],
  views: ['item_ratings'],
  routes,
  deletion: { erases: ['ratings'] },
});
