import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['addresses'],
  views: ['delivery_addresses'],
  routes,
  deletion: { erases: ['addresses'] },
});
