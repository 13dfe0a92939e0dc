import { PAY_METHODS } from '../../../../rules/payMethods.js';
import {
  PAGE_ROWS,
  pageOf,
  pageQuery,
  pageSchema,
  startAfter,
} from '../../../platform/paging.js';
import {
  boolean,
  clientRequestId,
  enumOf,
  id,
  idParams,
  integer,
  MAX_AMOUNT_P,
  nullable,
  object,
  paise,
  text,
} from '../../../platform/schemas.js';
import { cancelPayment } from './followUp.js';
import { getPayment, listRefundsOf } from './queries.js';
import { payment } from './schemas.js';
import { startPayment } from './start.js';
import { paymentView } from './view.js';

const paymentRequest = object(
  {
    purpose: text(40),
    amountP: paise,
    method: enumOf(PAY_METHODS),
    clientRequestId,
  },
  {
    refId: nullable(id),
    walletP: integer(0, MAX_AMOUNT_P),
    bankLinkId: id,
    cardId: id,
    saveCard: boolean,
    emiMonths: integer(1, 120),
    bankId: text(40),
  },
);

export function paymentRoutes(app, ctx) {
  app.post(
    '/payments',
    {
      schema: {
        summary:
          'Pay for something. Safe to send again with the same clientRequestId',
        body: paymentRequest,
        response: { 200: payment },
      },
    },
    async ({ userId, body }) =>
      paymentView(await startPayment(ctx, userId, body)),
  );

  app.get(
    '/payments',
    {
      schema: {
        summary: 'Payments, newest first',
        querystring: pageQuery(),
        response: { 200: pageSchema(payment) },
      },
    },
    async ({ userId, query }) => {
      const rows = await ctx.db.many`
        select * from payments where user_id = ${userId} and id < ${startAfter(query)}
        order by id desc limit ${PAGE_ROWS}`;
      return pageOf(rows.map(paymentView));
    },
  );

  app.get(
    '/payments/:id',
    {
      schema: {
        summary: 'One payment, with its refunds',
        params: idParams,
        response: { 200: payment },
      },
    },
    async ({ userId, params }) => {
      const row = await getPayment(ctx, userId, params.id);
      const refunds = row.refundedP > 0 ? await listRefundsOf(ctx, row) : [];
      return { ...paymentView(row), refunds };
    },
  );

  app.post(
    '/payments/:id/cancel',
    {
      schema: {
        summary:
          'Cancel a payment, if the bank confirms that nothing was debited',
        params: idParams,
        response: { 200: payment },
      },
    },
    async ({ userId, params }) =>
      paymentView(await cancelPayment(ctx, userId, params.id)),
  );
}
