import { sql } from '../../platform/database/index.js';
import { defineModule } from '../../platform/defineModule.js';
import { recoveryRoutes } from './recovery.js';
import { noteGuaranteeRefund } from './refundLine.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['tickets'],
  views: ['ticket_summaries'],
  routes(app, ctx) {
    routes(app, ctx);
    recoveryRoutes(app, ctx);
  },
  on: {
    ownershipProof: () => 'support',
    guaranteeRefunded: noteGuaranteeRefund,
  },
  mailedNotices: ['ticketAnswered'],
  deletion: {
    obstacles: {
      claimOpen: ({ db }, userId) => db.one`
        select id from tickets where user_id = ${userId} and status = 'open' and claim is not null limit 1`,
    },
    erases: ['tickets'],
    hasLongRows: ['tickets'],
    withholdsRows: { tickets: sql`is_recovery` },
  },
  wording: new URL('wording/', import.meta.url),
});
