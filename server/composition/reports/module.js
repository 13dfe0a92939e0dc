import { defineModule } from '../../platform/defineModule.js';
import { monthEndRoutes } from './monthEnd/routes.js';
import { overviewRoutes } from './overview/routes.js';

export default defineModule({
  routes(app, ctx) {
    overviewRoutes(app, ctx);
    monthEndRoutes(app, ctx);
  },
});
