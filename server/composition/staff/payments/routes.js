import { listSettlements } from '../../../domains/money/index.js';
import { pageOf, pageQuery, pageSchema } from '../../../platform/paging.js';
import { idParams } from '../../../platform/schemas.js';
import { forAdmins, forStaff } from '../access.js';
import { lookUpQuery } from '../lookUp.js';
import { listProblems } from './problems.js';
import { findPayments, paymentDetail } from './queries.js';
import { problems, settlement, staffPayment } from './schemas.js';

export function paymentRoutes(app, ctx) {
  app.get(
    '/staff/payments',
    forStaff('Payments by mobile number, bank reference or id, newest first', {
      querystring: lookUpQuery,
      reply: pageSchema(staffPayment),
    }),
    ({ query }) => findPayments(ctx, query),
  );

  app.get(
    '/staff/payments/:id',
    forStaff('A payment with its history and refunds', {
      params: idParams,
      reply: staffPayment,
    }),
    ({ params }) => paymentDetail(ctx, params.id),
  );

  app.get(
    '/staff/problems',
    forStaff('What is stuck, or disagrees with the bank', { reply: problems }),
    () => listProblems(ctx),
  );

  app.get(
    '/staff/settlements',
    forAdmins('What the gateway has paid the shop, newest first', {
      querystring: pageQuery(),
      reply: pageSchema(settlement),
    }),
    async ({ query }) => pageOf(await listSettlements(ctx, query)),
  );
}
