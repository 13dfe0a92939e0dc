import { defineModule } from '../../platform/defineModule.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['tickets'],
  routes,
  mailedNotices: ['ticketAnswered'],
  deletion: {
    obstacles: {
      claimOpen: ({ db }, userId) => db.one`
        select id from tickets where user_id = ${userId} and status = 'open' and claim is not null limit 1`,
    },
    erases: ['tickets'],
  },
  wording: new URL('wording/', import.meta.url),
});
