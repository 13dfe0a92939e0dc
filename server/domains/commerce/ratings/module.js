import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['ratings', 'review_reports'],
  views: ['item_ratings'],
  routes,
  deletion: { erases: ['review_reports', 'ratings'] },
});
