import { fillPurchases, fillSavedThings, fillTickets } from './account.js';
import { fillCatalogue } from './catalogue.js';
import { fillReviews, fillShop } from './shop.js';

/** Fills the shop's and one shopper's lists. Gives the largest `order`, and the `ids` of the largest records. */
export async function fillLists(potli, { shopper, admin }) {
  const { products, ids } = await fillCatalogue(potli, admin);
  const coupon = await fillShop(potli, admin, products);
  await fillReviews(potli, ids.products);
  await fillSavedThings(potli, shopper, products);
  const order = await fillPurchases(potli, shopper, { products, coupon });
  const ticket = await fillTickets(potli, shopper, admin);
  await potli.advance(0);
  return {
    order,
    ids: {
      ...ids,
      coupons: coupon.id,
      orders: order.id,
      tickets: ticket.id,
      shoppers: shopper.userId,
    },
  };
}
