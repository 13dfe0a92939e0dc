import { count, idParams, listOf, object } from '../../../platform/schemas.js';
import { productFields } from '../../catalogue/index.js';
import { addToWishlist, listWishlist, removeFromWishlist } from './wishlist.js';

const response = {
  200: listOf(object({ ...productFields, variantCount: count })),
};

export function routes(app, ctx) {
  const wishlistOf = async userId => ({
    items: await listWishlist(ctx, userId),
  });
  const changing = (summary, change) => ({
    schema: { summary, params: idParams, response },
    async handler({ userId, params }) {
      await change(ctx, { userId, productId: params.id });
      return wishlistOf(userId);
    },
  });

  app.get(
    '/wishlist',
    { schema: { summary: 'The saved items, at today’s prices', response } },
    ({ userId }) => wishlistOf(userId),
  );
  app.put(
    '/products/:id/wish',
    changing('Save a product to the wishlist', addToWishlist),
  );
  app.delete(
    '/products/:id/wish',
    changing('Take an item off the wishlist', removeFromWishlist),
  );
}
