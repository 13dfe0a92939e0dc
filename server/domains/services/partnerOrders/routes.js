import {
  PAGE_ROWS,
  pageOf,
  pageQuery,
  pageSchema,
  startAfter,
} from '../../../platform/paging.js';
import {
  count,
  idParams,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { getPurchase } from './records.js';

export const purchaseSchema = ownFields =>
  object({
    id: string,
    userId: string,
    amountP: count,
    refundP: count,
    status: string,
    statusAt: time,
    paymentId: nullable(string),
    partnerRef: nullable(string),
    createdAt: time,
    ...ownFields,
  });

export const purchaseView = purchase => ({ ...purchase.details, ...purchase });

const listPaid = ({ db }, { purpose }, userId, query) => db.many`
  select * from purchases
  where user_id = ${userId} and purpose = ${purpose} and status <> 'awaitingPayment'
    and id < ${startAfter(query)}
  order by id desc limit ${PAGE_ROWS}`;

/** Adds `GET /<noun>s` and `GET /<noun>s/:id`. */
export function purchaseRoutes(app, ctx, { offer, noun, schema, view }) {
  app.get(
    `/${noun}s`,
    {
      schema: {
        summary: `The ${noun}s that were paid for, newest first`,
        querystring: pageQuery(),
        response: { 200: pageSchema(schema) },
      },
    },
    async ({ userId, query }) =>
      pageOf((await listPaid(ctx, offer, userId, query)).map(view)),
  );

  app.get(
    `/${noun}s/:id`,
    {
      schema: {
        summary: `One ${noun}`,
        params: idParams,
        response: { 200: schema },
      },
    },
    async ({ userId, params: { id } }) =>
      view(await getPurchase(ctx, offer, { userId, id })),
  );
}
