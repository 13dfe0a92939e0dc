import { PAY_METHODS } from '../../../../rules/payMethods.js';
import { UPI_APP_CHOICES } from '../../../../rules/upiApps.js';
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
import { callerOf, credentialSchema } from '../bankLinks/index.js';
import { cancelPayment } from './cancel.js';
import { submitCredential } from './opening.js';
import { getPayment, listRefundsOf } from './queries.js';
import { destinationFields } from './recipients.js';
import { redirectRefunds } from './refundTakeOver.js';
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
    upiApp: enumOf(UPI_APP_CHOICES),
    platform: enumOf(['android', 'ios']),
    cardId: id,
    saveCard: boolean,
    emiMonths: integer(1, 120),
    emiIssuer: text(40),
    bankId: text(40),
  },
);

async function readPayment(ctx, userId, paymentId) {
  const row = await getPayment(ctx, userId, paymentId);
  const refunds = row.refundedP > 0 ? await listRefundsOf(ctx, row) : [];
  return { ...paymentView(row), refunds };
}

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
    async request =>
      paymentView(await startPayment(ctx, callerOf(request), request.body)),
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
    ({ userId, params }) => readPayment(ctx, userId, params.id),
  );

  app.post(
    '/payments/:id/submit',
    {
      schema: {
        summary:
          'Send the PIN pad’s credential for a payment from a linked account. Only the first is sent on',
        params: idParams,
        body: object({ credential: credentialSchema }),
        response: { 200: payment },
      },
    },
    async request =>
      paymentView(
        await submitCredential(
          ctx,
          callerOf(request),
          request.params.id,
          request.body.credential,
        ),
      ),
  );

  app.post(
    '/payments/:id/refund-destination',
    {
      schema: {
        summary: 'Say where a refund that the bank refused should go',
        params: idParams,
        body: object({}, { wallet: boolean, ...destinationFields }),
        response: { 200: payment },
      },
    },
    async ({ userId, params, body }) => {
      await redirectRefunds(ctx, userId, params.id, body);
      return readPayment(ctx, userId, params.id);
    },
  );

  app.post(
    '/payments/:id/cancel',
    {
      schema: {
        summary:
          'Give up a payment that the payer has not approved. Money that still arrives is refunded',
        params: idParams,
        response: { 200: payment },
      },
    },
    async ({ userId, params }) =>
      paymentView(await cancelPayment(ctx, userId, params.id)),
  );
}
