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
import { repeatsSchema } from '../../money/index.js';
import { getPartnerOrder } from './records.js';

export const partnerOrderSchema = ownFields =>
  object(
    {
      id: string,
      userId: string,
      amountP: count,
      refundP: count,
      status: string,
      statusAt: time,
      paymentId: nullable(string),
      partnerRef: nullable(string),
      failureReason: nullable(string),
      createdAt: time,
      ...ownFields,
    },
    { repeats: repeatsSchema },
  );

export const partnerOrderView = order => ({ ...order.details, ...order });

const listPaid = ({ db }, { purpose }, userId, query) => db.many`
  select * from partner_orders
  where user_id = ${userId} and purpose = ${purpose} and status <> 'awaitingPayment'
    and id < ${startAfter(query)}
  order by id desc limit ${PAGE_ROWS}`;

/** Adds `GET /<noun>s` and `GET /<noun>s/:id`. */
export function partnerOrderRoutes(app, ctx, { kind, noun, schema, view }) {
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
      pageOf((await listPaid(ctx, kind, userId, query)).map(view)),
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
      view(await getPartnerOrder(ctx, kind, { userId, id })),
  );
}
