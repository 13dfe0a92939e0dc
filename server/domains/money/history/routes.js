import { Readable } from 'node:stream';
import { addDays } from '../../../../rules/time.js';
import { badField } from '../../../platform/errors.js';
import { pageOf, pageSchema } from '../../../platform/paging.js';
import { listOf } from '../../../platform/schemas.js';
import { getUser } from '../../identity/index.js';
import { listTransactions } from './history.js';
import { listMonths } from './months.js';
import { historyQuery, monthTotals, period, transaction } from './schemas.js';
import { writeStatement } from './statement.js';

const LONGEST_STATEMENT_DAYS = 366;

export function routes(app, ctx) {
  app.get(
    '/transactions',
    {
      schema: {
        summary:
          'Payments, refunds, cashback and money received, newest first. `type` is a purpose, “refund”, “cashback” or “received”; `vpa` gives the transfers to and from one UPI ID; `q` finds a name, UPI ID, note, amount, reference or a word that the row shows',
        querystring: historyQuery,
        response: { 200: pageSchema(transaction) },
      },
    },
    async ({ userId, query }) =>
      pageOf(await listTransactions(ctx, userId, query)),
  );

  app.get(
    '/transactions/months',
    {
      schema: {
        summary: 'Money in and out for each month, newest first',
        response: { 200: listOf(monthTotals) },
      },
    },
    async ({ userId }) => ({ items: await listMonths(ctx, userId) }),
  );

  app.get(
    '/transactions/statement',
    {
      schema: {
        summary: `The transactions of up to ${LONGEST_STATEMENT_DAYS} days, as a CSV file`,
        querystring: period,
      },
    },
    async ({ userId, query: { from, to } }, reply) => {
      if (to < from || to >= addDays(from, LONGEST_STATEMENT_DAYS)) {
        throw badField(
          'to',
          'badRequest',
          `A statement covers from 1 to ${LONGEST_STATEMENT_DAYS} days.`,
        );
      }
      const user = await getUser(ctx, userId);
      return reply
        .type('text/csv; charset=utf-8')
        .header('cache-control', 'no-store')
        .header(
          'content-disposition',
          `attachment; filename="potli-statement-${from}-to-${to}.csv"`,
        )
        .send(Readable.from(writeStatement(ctx, user, { from, to })));
    },
  );
}
