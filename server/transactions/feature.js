import { pageOf, pageSchema } from '../platform/paging.js';
import { listTransactions } from './history.js';
import { historyQuery, transaction } from './schemas.js';

export default {
  routes(app, ctx) {
    app.get(
      '/transactions',
      {
        schema: {
          summary:
            'Payments, refunds and cashback, newest first. `type` is a purpose, “refund” or “cashback”; `q` finds a name, UPI ID, note, amount or reference',
          querystring: historyQuery,
          response: { 200: pageSchema(transaction) },
        },
      },
      async ({ userId, query }) =>
        pageOf(await listTransactions(ctx, userId, query)),
    );
  },
};
