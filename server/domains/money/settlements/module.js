import { DAY_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { defineModule } from '../../../platform/defineModule.js';
import { bookChecks } from './bookChecks.js';
import { reconcile } from './reconcile.js';

export default defineModule({
  tables: ['settlements', 'settlement_lines', 'reconciliations'],
  views: ['settlement_summaries', 'settled_items'],
  jobs: { 'payments.reconcile': reconcile },
  schedules: { 'payments.reconcile': DAY_S },
  bookChecks,
  deletion: {
    keeps: ['settlement_lines'],
    withholdsRows: { settlement_lines: sql`true` },
  },
});
