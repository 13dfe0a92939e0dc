import { badField } from '../../platform/errors.js';
import { runHooks } from '../../platform/modules.js';
import { checkGroceryCap } from './prices.js';
import { lockProduct, productsByIds } from './products.js';

/** Lets other features, such as search, follow a change inside its transaction. */
export const announceChange = (ctx, groupIds) =>
  runHooks(ctx, 'productsChanged', { groupIds });

/** Runs `change(storedRow)` under the product's lock, and gives the Product as it then is. */
export const changeProduct = (ctx, id, change) =>
  ctx.db.transaction(async () => {
    const stored = await lockProduct(ctx, id);
    await change(stored);
    await announceChange(ctx, [stored.groupId]);
    const [product] = await productsByIds(ctx, { ids: [id] });
    return product;
  });

function checkProduct(product) {
  if (product.priceP > product.mrpP) {
    throw badField('priceP', 'aboveMrp', 'The price cannot be above the MRP.');
  }
  checkGroceryCap(product, product.priceP);
  if (product.onHand < product.held) {
    throw badField(
      'onHand',
      'belowHeld',
      `Unpaid orders hold ${product.held}, so the stock cannot be less.`,
    );
  }
}

/** Changes the fields of `productChangesSchema` that are given. */
export const updateProduct = (ctx, id, changes) =>
  changeProduct(ctx, id, async stored => {
    const {
      priceP = stored.priceP,
      mrpP = stored.mrpP,
      onHand = stored.onHand,
      primeEligible = stored.primeEligible,
    } = changes;
    checkProduct({ ...stored, priceP, mrpP, onHand });
    await ctx.db.run`
      update products
      set price_p = ${priceP}, mrp_p = ${mrpP}, on_hand = ${onHand}, prime_eligible = ${primeEligible}
      where id = ${id}`;
  });

/** Counts one buyer's stars towards every variant of the product. */
export const addRating = (ctx, { productId, stars }) =>
  ctx.db.transaction(async () => {
    const [rated] = await ctx.db.many`
      update products
      set rating = (rating::float8 * rating_count + ${stars}) / (rating_count + 1), rating_count = rating_count + 1
      where id in (
        select id from products where group_id = (select group_id from products where id = ${productId})
        order by id for no key update)
      returning group_id`;
    await announceChange(ctx, [rated.groupId]);
  });
