import { defineModule } from '../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  routes,
});
