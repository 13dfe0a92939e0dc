import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  cartQuantities,
  fillCart,
  makeMember,
  placeOrder,
  startOrder,
} from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { updateProduct } from '../../../server/domains/catalogue/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

async function cartOf(product) {
  return fillCart(await potli.shopper(), await addProducts(potli, [product]));
}

test('a new shopper’s cart is empty and costs nothing', async () => {
  const { lines, totalP } = await (await potli.shopper()).get('/cart');
  assert.deepEqual({ lines, totalP }, { lines: [], totalP: 0 });
});

test('₹498.99 pays for delivery, and ₹499.00 does not', async () => {
  assert.equal((await cartOf({ priceP: 49_899 })).totalP, 53_899);
  assert.equal((await cartOf({ priceP: 49_900 })).totalP, 49_900);
  assert.equal((await cartOf({ priceP: 49_901 })).totalP, 49_901);
});

test('free delivery goes when the cart falls below the threshold', async () => {
  const shopper = await potli.shopper();
  const [mug] = await addProducts(potli, [{ priceP: 25_000 }]);
  assert.equal((await fillCart(shopper, [{ ...mug, qty: 2 }])).deliveryFeeP, 0);
  const cart = await fillCart(shopper, [mug]);
  assert.deepEqual(
    [cart.deliveryFeeP, cart.missingForFreeDeliveryP],
    [4000, 24_900],
  );
  assert.equal((await placeOrder(shopper, [mug])).totalP, 29_000);
});

test('the total decides cash and EMI, to the paisa', async () => {
  for (const [priceP, method, isOffered] of [
    [299_999, 'emi', false],
    [300_000, 'emi', true],
    [300_001, 'emi', true],
    [4_999_999, 'cod', true],
    [5_000_000, 'cod', true],
    [5_000_001, 'cod', false],
  ]) {
    assert.equal(
      (await cartOf({ priceP })).payMethods.includes(method),
      isOffered,
      `${method} at ${priceP}`,
    );
  }
});

test('only groceries count towards cashback', async () => {
  const shopper = await potli.shopper();
  const [rice, toffee, kettle] = await addProducts(potli, [
    { priceP: 199_999, isGrocery: true },
    { priceP: 1, isGrocery: true },
    { priceP: 500_000 },
  ]);
  assert.equal((await fillCart(shopper, [rice, kettle])).cashbackP, 9999);
  assert.equal(
    (await placeOrder(shopper, [rice, toffee, kettle])).cashbackP,
    20_000,
  );
});

test('adding again cannot take a line past the stock', async () => {
  const shopper = await potli.shopper();
  const [lamp, gone] = await addProducts(potli, [{ stock: 3 }, { stock: 0 }]);
  await fillCart(shopper, [{ ...lamp, qty: 3 }]);
  await assert.rejects(fillCart(shopper, [{ ...lamp, qty: 4 }]), {
    status: 409,
    code: 'notEnoughStock',
    maxQty: 3,
  });
  await assert.rejects(fillCart(shopper, [lamp, gone]), {
    status: 409,
    code: 'soldOut',
    productIds: [gone.id],
  });
  assert.deepEqual(await cartQuantities(shopper), { [lamp.id]: 3 });
});

test('a bad cart names its field and changes nothing', async () => {
  const shopper = await potli.shopper();
  const [{ id: productId }] = await addProducts(potli, [{}]);
  await fillCart(shopper, [{ productId, qty: 10 }]);
  const line = { productId, qty: 1 };
  for (const [status, field, lines] of [
    ...[0, 11, -1, 1.5, '2', null].map(qty => [
      400,
      'lines.0.qty',
      [{ productId, qty }],
    ]),
    [400, 'lines.0.productId', [{ productId: 'kettle', qty: 1 }]],
    [400, 'lines.1.productId', [line, line]],
    [404, 'lines.0.productId', [{ productId: randomUUID(), qty: 1 }, line]],
    [400, 'lines', Array(101).fill(line)],
    [400, 'lines', undefined],
  ]) {
    await assert.rejects(shopper.put('/cart', { lines }), { status, field });
  }
  assert.deepEqual(await cartQuantities(shopper), { [productId]: 10 });
});

test('a line shows that its price or stock changed, and does not block the others', async () => {
  const shopper = await potli.shopper();
  const [pan, mug] = await addProducts(potli, [
    { priceP: 30_000, mrpP: 50_000 },
    {},
  ]);
  await fillCart(shopper, [{ ...pan, qty: 3 }]);
  await updateProduct(potli.ctx, pan.id, { priceP: 35_000, onHand: 1 });
  const {
    lines: [changed],
  } = await fillCart(shopper, [{ ...pan, qty: 3 }, mug]);
  assert.deepEqual(
    [changed.addedAtP, changed.priceP, changed.product.stock],
    [30_000, 35_000, 1],
  );
  assert.equal((await fillCart(shopper, [pan])).lines[0].addedAtP, 35_000);
});

test('a phone with an old copy of the cart cannot overwrite it', async () => {
  const shopper = await potli.shopper();
  const [mug, pan] = await addProducts(potli, [{}, {}]);
  const { version } = await fillCart(shopper, [mug]);
  const latest = await fillCart(shopper, [mug, pan]);
  await assert.rejects(shopper.put('/cart', { lines: [], version }), {
    status: 409,
    code: 'cartChanged',
  });
  assert.deepEqual(
    (await shopper.put('/cart', { lines: [], version: latest.version })).lines,
    [],
  );
});

test('only a member’s cart has a deal’s price in the half hour before it starts', async () => {
  const [member, other] = [await potli.shopper(), await potli.shopper()];
  await makeMember(potli, member);
  const [watch] = await addProducts(potli, [{ priceP: 100_000 }]);
  await addDeal(potli, {
    productId: watch.id,
    priceP: 60_000,
    startsInS: 31 * 60,
    lastsS: 600,
  });
  const totals = async () => [
    (await fillCart(member, [watch])).totalP,
    (await fillCart(other, [watch])).totalP,
  ];
  assert.deepEqual(await totals(), [100_000, 100_000]);
  await potli.advance(60);
  assert.deepEqual(await totals(), [60_000, 100_000]);
  await potli.advance(30 * 60);
  assert.deepEqual(await totals(), [60_000, 60_000]);
  await potli.advance(600);
  assert.deepEqual(await totals(), [100_000, 100_000]);
});

test('a deal’s limit counts across a shopper’s orders, and then the usual price is back', async () => {
  const shopper = await potli.shopper();
  const [watch] = await addProducts(potli, [{ priceP: 100_000 }]);
  await addDeal(potli, {
    productId: watch.id,
    priceP: 60_000,
    limitPerShopper: 2,
  });
  assert.equal((await placeOrder(shopper, [watch])).totalP, 60_000);
  await assert.rejects(fillCart(shopper, [{ ...watch, qty: 2 }]), {
    status: 409,
    code: 'dealLimit',
    maxQty: 1,
  });
  assert.equal((await placeOrder(shopper, [watch])).totalP, 60_000);
  assert.equal(
    (await placeOrder(shopper, [{ ...watch, qty: 3 }])).totalP,
    300_000,
  );
});

test('a shopper’s own unpaid order does not take the last unit or the deal from their cart', async () => {
  const shopper = await potli.shopper();
  const [watch] = await addProducts(potli, [{ priceP: 100_000, stock: 1 }]);
  await addDeal(potli, {
    productId: watch.id,
    priceP: 60_000,
    quantity: 1,
    limitPerShopper: 1,
  });
  await startOrder(shopper, [watch]);
  await assert.rejects(fillCart(await potli.shopper(), [watch]), {
    code: 'soldOut',
  });
  const {
    lines: [line],
  } = await shopper.get('/cart');
  assert.deepEqual([line.priceP, line.product.stock], [60_000, 1]);
  assert.equal((await placeOrder(shopper, [watch])).totalP, 60_000);
});
