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
    async ({ userId }) => cartView(await getCart(ctx, userId)),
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
    async ({ userId, body }) => cartView(await replaceCart(ctx, userId, body)),
  );
}
