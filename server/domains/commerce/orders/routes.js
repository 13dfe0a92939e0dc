import {
  clientRequestId,
  idParams,
  object,
} from '../../../platform/schemas.js';
import { checkoutPage } from './checkoutPage.js';
import { switchToCash } from './payment.js';
import { createOrder } from './place.js';
import {
  checkout,
  checkoutQuery,
  order,
  orderRequest,
  orderView,
} from './schemas.js';

export function routes(app, ctx) {
  app.get(
    '/checkout',
    {
      schema: {
        summary:
          'The cart or one group of it, with the addresses, delivery options and slots to choose from',
        querystring: checkoutQuery,
        response: { 200: checkout },
      },
    },
    ({ userId, query }) => checkoutPage(ctx, userId, query.group),
  );

  app.post(
    '/orders',
    {
      schema: {
        summary:
          'Order the cart or one group of it. Safe to send again with the same clientRequestId',
        body: orderRequest,
        response: { 200: order },
      },
    },
    async ({ userId, body }) => orderView(await createOrder(ctx, userId, body)),
  );

  app.post(
    '/orders/:id/pay-on-delivery',
    {
      schema: {
        summary: 'Place an unpaid order as cash on delivery',
        params: idParams,
        body: object({}, { clientRequestId }),
        response: { 200: order },
      },
    },
    async ({ userId, params, body }) =>
      orderView(
        await switchToCash(ctx, userId, params.id, body.clientRequestId),
      ),
  );
}
