import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';
import { settings } from './settings.js';

export default defineModule({
  tables: ['slot_places'],
  settings,
  routes,
});
