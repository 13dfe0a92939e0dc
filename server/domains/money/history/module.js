import { defineModule } from '../../../platform/defineModule.js';
import { pageOf, pageSchema } from '../../../platform/paging.js';
import { listTransactions } from './history.js';
import { historyQuery, transaction } from './schemas.js';

export default defineModule({
  routes(app, ctx) {
    app.get(
      '/transactions',
      {
        schema: {
          summary:
            'Payments, refunds, cashback and money from other users, newest first. `type` is a purpose, “refund”, “cashback” or “received”; `q` finds a name, UPI ID, note, amount or reference',
          querystring: historyQuery,
          response: { 200: pageSchema(transaction) },
        },
      },
      async ({ userId, query }) =>
        pageOf(await listTransactions(ctx, userId, query)),
    );
  },
});
