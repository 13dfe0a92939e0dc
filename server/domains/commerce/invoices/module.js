import { defineModule } from '../../../platform/defineModule.js';
import { bookChecks } from './bookChecks.js';
import { mailDocuments } from './mail.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['invoice_series', 'invoices', 'invoice_lines'],
  views: ['invoice_summaries', 'invoiced_items'],
  routes,
  jobs: { 'invoices.mail': mailDocuments },
  bookChecks,
  // Section 36 of the CGST Act has them kept, buyer and all.
  deletion: { keeps: ['invoices'] },
  wording: new URL('wording/', import.meta.url),
});
