import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { advanceTo } from '../../../harness/afterSale.js';
import { addCoupon } from '../../../harness/coupons.js';
import {
  addFullTickets,
  addMostVariants,
  longest,
} from '../../../harness/fullLists.js';
import { fillCart, placeOrder } from '../../../harness/orders.js';
import { addPasskey } from '../../../harness/passkeys.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { newAccount } from '../../../harness/partnerOrders.js';
import { MAX_ADDRESS_LENGTHS } from '../../../rules/address.js';
import { BANNER_LIMITS } from '../../../rules/banners.js';
import { MAX_CART_LINES } from '../../../rules/cart.js';
import { DEFAULT_ZONE } from '../../../rules/delivery.js';
import { PRODUCT_LIMITS } from '../../../rules/products.js';
import { MAX_MESSAGE_LENGTH } from '../../../rules/tickets.js';
import { PAGE_ROWS } from '../../../server/platform/paging.js';

const PAST_EVERY_LIMIT = 210;
const FULL_ORDERS = 4;

const many = (length, make) => Array.from({ length }, (_, n) => make(n));

/** Calls `add(n)` until it is refused because the list is full. */
async function fill(add) {
  await assert.rejects(
    async () => {
      for (let n = 0; n < PAST_EVERY_LIMIT; n++) {
        await add(n);
      }
    },
    { status: 409, code: /^tooMany|Full$/ },
  );
}

const wordiest = n => ({
  title: longest(PRODUCT_LIMITS.title, `Kettle ${n} `),
  brand: longest(PRODUCT_LIMITS.name, `${n} `),
  description: longest(PRODUCT_LIMITS.description),
  attributes: Object.fromEntries(
    many(PRODUCT_LIMITS.attributes, at => [
      `Fact ${at}`,
      longest(PRODUCT_LIMITS.name),
    ]),
  ),
  images: many(
    PRODUCT_LIMITS.pictures,
    () => `https://pictures.example/${randomUUID()}.jpg`,
  ),
  priceP: 1000,
});

async function fillShop(potli, admin) {
  const products = await addProducts(potli, many(PAST_EVERY_LIMIT, wordiest));
  const { title, brand, images } = wordiest(0);
  const [varied] = await addMostVariants(potli, { title, brand, images });
  for (const { id } of products.slice(MAX_CART_LINES)) {
    await addDeal(potli, { productId: id, priceP: 900 });
    await addCoupon(potli, { amountP: 100, isListed: true });
  }
  await fill(n =>
    admin.post('/zones', {
      ...DEFAULT_ZONE,
      name: 'Hills',
      pincodes: [String(170_000 + n)],
    }),
  );
  await fill(() =>
    admin.post(`/banners/${randomUUID()}`, {
      front: 'home',
      title: longest(BANNER_LIMITS.title),
      q: 'bottle',
    }),
  );
  return { products, varied };
}

async function fillAccount(potli, shopper, products) {
  const line1 = longest(MAX_ADDRESS_LENGTHS.line1);
  await fill(n =>
    shopper.post('/addresses', {
      line1,
      line2: longest(MAX_ADDRESS_LENGTHS.line2, `${n} `),
      pincode: '560001',
    }),
  );
  await fill(n => shopper.put(`/products/${products[n].id}/wish`, {}));
  await fill(() => addPasskey(shopper, potli.urls.api));
  await fill(() => shopper.post('/saved-billers', newAccount()));
}

/** Fills the shop's and one shopper's lists. Gives the ids of the largest records, as `liveFully` does. */
export async function fillLists(potli, { shopper, admin }) {
  const { products, varied } = await fillShop(potli, admin);
  await fillAccount(potli, shopper, products);

  const fullCart = products.slice(0, MAX_CART_LINES);
  let order;
  for (let placed = 0; placed < FULL_ORDERS; placed++) {
    order = await placeOrder(shopper, fullCart, { payMethod: 'wallet' });
  }
  await advanceTo(potli, order, 'delivered');
  await fillCart(shopper, fullCart);

  const [ticket] = await addFullTickets(potli, shopper, PAGE_ROWS);
  await fill(() =>
    admin.post(`/tickets/${ticket.id}/reply`, {
      text: longest(MAX_MESSAGE_LENGTH),
      clientRequestId: randomUUID(),
    }),
  );
  await potli.advance(0);
  return {
    products: varied.id,
    p: varied.id,
    orders: order.id,
    tickets: ticket.id,
    shoppers: shopper.userId,
  };
}
