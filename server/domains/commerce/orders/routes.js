import {
  clientRequestId,
  count,
  idParams,
  object,
} from '../../../platform/schemas.js';
import { cartView, topUpCart } from '../cart/index.js';
import { checkoutPage } from './checkoutPage.js';
import { switchToCash } from './payment.js';
import { createOrder } from './place.js';
import { getOrder } from './queries.js';
import {
  checkout,
  checkoutQuery,
  order,
  orderedAgain,
  orderRequest,
  orderView,
} from './schemas.js';
import { gstIn } from './tax.js';

export function routes(app, ctx) {
  app.get(
    '/checkout',
    {
      schema: {
        summary:
          'The cart, one group of it or one product, with the addresses, delivery options and slots to choose from',
        querystring: checkoutQuery,
        response: { 200: checkout },
      },
    },
    ({ userId, query }) => checkoutPage(ctx, userId, query),
  );

  app.post(
    '/orders',
    {
      schema: {
        summary:
          'Order the cart, one group of it or one product. Safe to send again with the same clientRequestId',
        body: orderRequest,
        response: { 200: object({ ...order.properties, gstP: count }) },
      },
    },
    async ({ userId, body }) => {
      const made = await createOrder(ctx, userId, body);
      return { ...orderView(made), gstP: gstIn(ctx, made) };
    },
  );

  app.post(
    '/orders/:id/again',
    {
      schema: {
        summary:
          'Put an order’s items in the cart, as far as the stock allows. Safe to repeat',
        params: idParams,
        response: { 200: orderedAgain },
      },
    },
    async ({ userId, params }) => {
      const { lines } = await getOrder(ctx, userId, params.id);
      const { cart, short } = await topUpCart(ctx, userId, lines);
      return { cart: cartView(ctx, cart), short };
    },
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
