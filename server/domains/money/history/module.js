import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['month_totals'],
  views: ['recounted_month_totals'],
  routes,
  deletion: { erases: ['month_totals'] },
  wording: new URL('wording/', import.meta.url),
});
