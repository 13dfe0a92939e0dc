import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cartQuantities,
  fillCart,
  orderRequest,
  payFor,
  placeOrder,
  startOrder,
} from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { comparedParts } from '../../../rules/orderChanges.js';
import { addDays, istDay, startOfIstDay } from '../../../rules/time.js';
import { updateProduct } from '../../../server/domains/catalogue/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

/** A shopper at the pay button, and the request that says all that their screen shows. */
async function atCheckout(lines, deliveryType = 'standard') {
  const shopper = await potli.shopper();
  await fillCart(shopper, lines);
  const { cart, addresses, deliveryOptions } = await shopper.get('/checkout');
  const shown = comparedParts({
    lines: cart.lines,
    address: addresses[0],
    deliveryDay: deliveryOptions.find(({ type }) => type === deliveryType).day,
  });
  const request = await orderRequest(shopper, { deliveryType, shown });
  return { shopper, shown, order: () => shopper.post('/orders', request) };
}

test('an order that is as it was shown is made', async () => {
  const { order } = await atCheckout(await addProducts(potli, [{}, {}]));
  assert.equal((await order()).status, 'awaitingPayment');
});

test('a deal that ends is refused, with the old and the new price', async () => {
  const [phone] = await addProducts(potli, [
    { title: 'Phone', priceP: 6_299_900 },
  ]);
  await addDeal(potli, { productId: phone.id, priceP: 4_724_900, lastsS: 600 });
  const { order } = await atCheckout([phone]);
  await potli.advance(600);
  const line = { productId: phone.id, qty: 1 };
  await assert.rejects(order(), {
    status: 409,
    code: 'totalChanged',
    message: /Phone is now ₹62,999.00, not ₹47,249.00/,
    changes: [
      {
        kind: 'price',
        productId: phone.id,
        was: { ...line, priceP: 4_724_900 },
        now: { ...line, priceP: 6_299_900 },
      },
    ],
  });
});

test('an item swapped on another phone for one of the same price is refused', async () => {
  const [mug, jug] = await addProducts(potli, [{}, { title: 'Jug' }]);
  const { shopper, order } = await atCheckout([mug]);
  await fillCart(shopper, [jug]);
  await assert.rejects(order(), {
    status: 409,
    code: 'orderChanged',
    message: /Jug has been added/,
  });
  assert.deepEqual((await shopper.get('/orders')).items, []);
});

test('an address edited on another phone is refused', async () => {
  const { shopper, shown, order } = await atCheckout(
    await addProducts(potli, [{}]),
  );
  await shopper.put(`/addresses/${shopper.addressId}`, {
    ...shown.address,
    line1: '9 Lake View',
  });
  await assert.rejects(order(), {
    code: 'orderChanged',
    message: /9 Lake View/,
  });
});

test('“tomorrow” chosen at 23:58 is refused at 00:01', async () => {
  const now = potli.ctx.clock.now();
  const midnight = startOfIstDay(addDays(istDay(now), 2));
  await potli.advance((midnight - now) / 1000 - 120);
  const { shown, order } = await atCheckout(
    await addProducts(potli, [{}]),
    'oneDay',
  );
  await potli.advance(180);
  const was = shown.deliveryDay;
  await assert.rejects(order(), {
    code: 'orderChanged',
    changes: [{ kind: 'deliveryDay', was, now: addDays(was, 1) }],
  });
});

test('five in the cart and three in stock offers the three, and removes nothing', async () => {
  const [lamp] = await addProducts(potli, [{ title: 'Lamp' }]);
  const { shopper, order } = await atCheckout([{ ...lamp, qty: 5 }]);
  await updateProduct(potli.ctx, lamp.id, { onHand: 3 });
  await assert.rejects(order(), {
    status: 409,
    code: 'notEnoughStock',
    message: /Only 3 left of Lamp/,
    productIds: [lamp.id],
    maxQty: 3,
  });
  assert.deepEqual(await cartQuantities(shopper), { [lamp.id]: 5 });
  const { cart, shortLines } = await shopper.get('/checkout?whatIsLeft=true');
  assert.deepEqual([cart.totalP, shortLines[0].qty], [60_000, 5]);
});

test('a product that is withdrawn while in the cart is refused by name, though an own order holds it', async () => {
  const [kettle] = await addProducts(potli, [{ title: 'Kettle' }]);
  const { shopper, order } = await atCheckout([kettle]);
  await startOrder(shopper, [kettle]);
  await updateProduct(potli.ctx, kettle.id, { status: 'withdrawn' });
  await assert.rejects(order(), {
    code: 'soldOut',
    message: /Kettle is no longer sold/,
  });
  await assert.rejects(fillCart(shopper, [kettle]), { code: 'soldOut' });
});

test('the last unit of a deal stays the shopper’s while their payment is with the bank', async () => {
  const [watch] = await addProducts(potli, [{ priceP: 100_000, stock: 1 }]);
  await addDeal(potli, { productId: watch.id, priceP: 60_000, quantity: 1 });
  const shopper = await potli.shopper();
  const payment = await payFor(shopper, await startOrder(shopper, [watch]));
  const { lines, heldProducts } = await shopper.get('/cart');
  for (const product of [lines[0].product, heldProducts[0]]) {
    assert.deepEqual([product.stock, product.priceP], [1, 60_000]);
  }
  await assert.rejects(startOrder(shopper, [watch]), {
    code: 'paymentInProgress',
    paymentId: payment.id,
  });
  assert.deepEqual(await cartQuantities(shopper), { [watch.id]: 1 });
  await shopper.post(`/payments/${payment.id}/cancel`);
  assert.equal((await placeOrder(shopper, [watch])).totalP, 60_000);
});
