import { defineModule } from '../../../platform/defineModule.js';
import { deliverNotice, NOTICE_SENT } from './deliver.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['notices', 'devices'],
  routes,
  jobs: { 'notices.send': deliverNotice },
  deletion: { erases: ['notices', 'devices'] },
  events: [NOTICE_SENT],
});
