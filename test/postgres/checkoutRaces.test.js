import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../harness/eventually.js';
import {
  fillCart,
  orderRequest,
  payFor,
  startOrder,
  stockOf,
} from '../../harness/orders.js';
import { addDeal, addProducts } from '../../harness/products.js';
import { staffClient } from '../../harness/staff.js';
import { DEFAULT_ZONE } from '../../rules/delivery.js';
import { potliForTests } from '../support/suite.js';

const WALLET_P = 10_000_000;

const potli = await potliForTests({ settings: { SLOT_CAPACITY: '5' } });
const servers = [potli.urls.api, (await potli.addServer()).url];
const atEither = (shopper, turn) => shopper.at(servers[turn % 2]);
const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, turn) => make(turn)));

const buyers = await times(50, async turn =>
  atEither(await potli.shopper({ walletP: WALLET_P }), turn),
);

/** How often each outcome came: `done`, or the code of a refusal. */
async function tally(attempts) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(attempts)) {
    const outcome = reason ? reason.code : 'done';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Every buyer gets as far as the pay button, and then all press it at once. */
async function raceFor(product, { coupon, ...choices } = {}) {
  const requests = await times(buyers.length, async turn => {
    await fillCart(buyers[turn], [product], coupon);
    return orderRequest(buyers[turn], { payMethod: 'wallet', ...choices });
  });
  return tally(
    buyers.map(async (buyer, turn) =>
      payFor(buyer, await buyer.post('/orders', requests[turn])),
    ),
  );
}

const salesOf = product => potli.ctx.db.one`
  select count(distinct order_id) as orders, count(payments.id) as charges, sum(amount_p) as charged_p
  from order_lines left join payments on ref_id = order_id where product_id = ${product.id}`;

test('50 buyers racing for 5 units make 5 orders and 5 charges', async () => {
  const [phone] = await addProducts(potli, [{ priceP: 100_000, stock: 5 }]);
  assert.deepEqual(await raceFor(phone), { done: 5, soldOut: 45 });
  assert.deepEqual(await salesOf(phone), {
    orders: 5,
    charges: 5,
    chargedP: 500_000,
  });
  assert.equal(await stockOf(buyers[0], phone), 0);
});

test('50 buyers racing for a slot’s 5 places make 5 orders and 5 charges', async () => {
  const [rice] = await addProducts(potli, [{ priceP: 100_000, stock: 100 }]);
  const slotStart = (await buyers[0].get('/checkout')).slots.at(-1).start;
  assert.deepEqual(await raceFor(rice, { deliveryType: 'slot', slotStart }), {
    done: 5,
    slotFull: 45,
  });
  assert.deepEqual(await salesOf(rice), {
    orders: 5,
    charges: 5,
    chargedP: 500_000,
  });
  assert.equal(await stockOf(buyers[0], rice), 95);
});

test('50 buyers racing for a deal’s 5 units make 5 orders, and nobody pays more than they saw', async () => {
  const [watch] = await addProducts(potli, [{ priceP: 100_000, stock: 100 }]);
  await addDeal(potli, { productId: watch.id, priceP: 60_000, quantity: 5 });
  assert.deepEqual(await raceFor(watch), { done: 5, totalChanged: 45 });
  assert.deepEqual(await salesOf(watch), {
    orders: 5,
    charges: 5,
    chargedP: 300_000,
  });
  assert.equal(await stockOf(buyers[0], watch), 95);
});

test('50 buyers racing for a coupon’s 5 uses get 5, and nobody pays more than they saw', async () => {
  const [lamp] = await addProducts(potli, [{ priceP: 100_000 }]);
  await potli.controls.post('/coupons', { code: 'FIVE', percent: 10, uses: 5 });
  assert.deepEqual(await raceFor(lamp, { coupon: 'FIVE' }), {
    done: 5,
    totalChanged: 45,
  });
  assert.deepEqual(await salesOf(lamp), {
    orders: 5,
    charges: 5,
    chargedP: 450_000,
  });
});

test('orders of different goods that swap two coupons do not deadlock', async () => {
  const codes = ['LEFT', 'RIGHT'];
  await times(2, turn =>
    potli.controls.post('/coupons', {
      code: codes[turn],
      percent: 5,
      uses: 99,
    }),
  );
  const products = await addProducts(potli, Array(20).fill({}));
  async function swap(product, turn) {
    for (const coupon of [
      ...(turn % 4 < 2 ? codes : codes.toReversed()),
      null,
    ]) {
      await startOrder(buyers[turn], [product], { coupon });
    }
  }
  assert.deepEqual(await tally(products.map(swap)), { done: 20 });
});

test('a zone that staff save in one process is used by the other', async () => {
  const [{ id }] = await addProducts(potli, [{}]);
  const admin = await staffClient(potli, 'admin');
  await admin.post('/zones', {
    ...DEFAULT_ZONE,
    pincodes: ['744'],
    isServed: false,
  });
  await eventually(async () => {
    const estimate = await buyers[1].get(
      `/delivery?productId=${id}&pincode=744301`,
    );
    assert.equal(estimate.served, false);
  });
});

test('one request sent 10 times at once makes one order and one payment', async () => {
  const shopper = await potli.shopper({ walletP: WALLET_P });
  const [kettle] = await addProducts(potli, [{ priceP: 100_000 }]);
  await fillCart(shopper, [kettle]);
  const request = await orderRequest(shopper, { payMethod: 'wallet' });
  const payments = await times(10, async turn => {
    const phone = atEither(shopper, turn);
    return payFor(phone, await phone.post('/orders', request), {
      clientRequestId: 'same',
    });
  });
  assert.equal(new Set(payments.map(({ id }) => id)).size, 1);
  assert.deepEqual(await salesOf(kettle), {
    orders: 1,
    charges: 1,
    chargedP: 100_000,
  });
  assert.equal(await shopper.walletP(), WALLET_P - 100_000);
});

test('two checkouts cannot spend the same wallet money', async () => {
  const [kettle] = await addProducts(potli, [{ priceP: 100_000 }]);
  await times(10, async () => {
    const shopper = await potli.shopper({ walletP: 150_000 });
    // A payment with the bank keeps the first order from being replaced by the second.
    const first = await startOrder(shopper, [kettle]);
    const pending = await payFor(shopper, first);
    const second = await startOrder(shopper, [kettle]);
    await shopper.post(`/payments/${pending.id}/cancel`);
    const attempts = [first, second].map((order, turn) =>
      payFor(atEither(shopper, turn), order, { method: 'wallet' }),
    );
    assert.deepEqual(await tally(attempts), { done: 1, walletTooLow: 1 });
    assert.equal(await shopper.walletP(), 50_000);
  });
});

test('carts with the same items in opposite order do not deadlock, nor do orders that replace each other', async () => {
  const products = await addProducts(potli, Array(4).fill({ stock: 1000 }));
  await times(4, turn =>
    addDeal(potli, {
      productId: products[turn].id,
      priceP: 10_000,
      quantity: 1000,
    }),
  );
  async function shop(buyer, turn) {
    const lines = turn % 4 < 2 ? products : products.toReversed();
    await startOrder(buyer, lines.slice(0, 2));
    await startOrder(buyer, lines.slice(2));
    await startOrder(buyer, lines, { payMethod: 'cod' });
    await payFor(
      buyer,
      await startOrder(buyer, lines, { payMethod: 'wallet' }),
    );
  }
  assert.deepEqual(await tally(buyers.map(shop)), { done: 50 });
  assert.deepEqual(
    await times(4, turn => stockOf(buyers[0], products[turn])),
    [900, 900, 900, 900],
  );
});
