import { rankCoupons } from '../../../../rules/cart.js';
import { listOf } from '../../../platform/schemas.js';
import { couponOfferSchema, listedCoupons } from '../coupons/index.js';
import { cartView, getCart } from './read.js';
import { cart, cartRequest } from './schemas.js';
import { replaceCart } from './write.js';

export function routes(app, ctx) {
  app.get(
    '/cart',
    {
      schema: {
        summary:
          'The cart at today’s prices, with its total by standard delivery',
        response: { 200: cart },
      },
    },
    async ({ userId }) => cartView(ctx, await getCart(ctx, userId)),
  );

  app.put(
    '/cart',
    {
      schema: {
        summary:
          'Replace the cart. With a version, only if that is still the cart’s',
        body: cartRequest,
        response: { 200: cart },
      },
    },
    async ({ userId, body }) =>
      cartView(ctx, await replaceCart(ctx, userId, body)),
  );

  app.get(
    '/cart/coupons',
    {
      schema: {
        summary:
          'The coupons on offer, the best for this cart first, and why the others do not apply',
        response: { 200: listOf(couponOfferSchema) },
      },
    },
    async ({ userId }) => {
      const current = await getCart(ctx, userId);
      return { items: rankCoupons(await listedCoupons(ctx, current), current) };
    },
  );
}
