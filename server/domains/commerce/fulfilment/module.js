import { defineModule } from '../../../platform/defineModule.js';
import { bookChecks } from './bookChecks.js';
import { deletion } from './deletion.js';
import { mailedNotices } from './notices.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['fulfilments', 'cancellations', 'returns', 'guarantee_refunds'],
  views: ['cash_collections'],
  events: ['orderChanged'],
  hooks: ['guaranteeRefunded'],
  routes,
  mailedNotices,
  bookChecks,
  deletion,
  wording: new URL('wording/', import.meta.url),
});
