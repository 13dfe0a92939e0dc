import { pageQuery, pageSchema, startAfter } from '../../../platform/paging.js';
import { idParams } from '../../../platform/schemas.js';
import { cancelOrder } from './cancelling.js';
import { listOrders, orderDetail } from './detail.js';
import { orderPage } from './orderPage.js';
import { requestReturn } from './returns.js';
import { cancelRequest, ownOrder, returnRequest } from './schemas.js';

const oneOrder = { params: idParams, response: { 200: ownOrder } };

const whichOrder = ({ userId, params }) => ({ userId, orderId: params.id });

export function routes(app, ctx) {
  app.get(
    '/orders',
    {
      schema: {
        summary: 'Orders, newest first',
        querystring: pageQuery(),
        response: { 200: pageSchema(ownOrder) },
      },
    },
    async ({ userId, query }) =>
      orderPage(await listOrders(ctx, userId, startAfter(query))),
  );

  app.get(
    '/orders/:id',
    {
      schema: {
        summary: 'One order, with its courier, payments, refunds and returns',
        ...oneOrder,
      },
    },
    request => orderDetail(ctx, whichOrder(request)),
  );

  app.post(
    '/orders/:id/cancel',
    {
      schema: {
        summary:
          'Cancel and refund some of an order that has not shipped, or with no lines all of it',
        body: cancelRequest,
        ...oneOrder,
      },
    },
    request => cancelOrder(ctx, { ...request.body, ...whichOrder(request) }),
  );

  app.post(
    '/orders/:id/return',
    {
      schema: {
        summary: 'Ask to return some of an order, or with no lines all of it',
        body: returnRequest,
        ...oneOrder,
      },
    },
    request => requestReturn(ctx, { ...request.body, ...whichOrder(request) }),
  );
}
