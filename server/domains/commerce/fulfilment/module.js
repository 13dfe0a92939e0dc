import { defineModule } from '../../../platform/defineModule.js';
import { bookChecks } from './bookChecks.js';
import { deletion } from './deletion.js';
import { mailedNotices } from './notices.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['fulfilments', 'returns', 'guarantee_refunds'],
  routes,
  mailedNotices,
  bookChecks,
  deletion,
  wording: new URL('wording/', import.meta.url),
});
