import { DAY_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';
import { settings } from './settings.js';
import { forgetPastSlots } from './slots.js';
import { keepZonesAtHand, ZONES_CHANGED } from './zones.js';

export default defineModule({
  tables: ['slot_places', 'delivery_zones'],
  settings,
  routes,
  start: keepZonesAtHand,
  jobs: { 'delivery.tidy': forgetPastSlots },
  schedules: { 'delivery.tidy': DAY_S },
  events: [ZONES_CHANGED],
});
