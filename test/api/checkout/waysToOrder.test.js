import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import {
  cartQuantities,
  fillCart,
  placeOrder,
  startOrder,
} from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { updateProduct } from '../../../server/domains/catalogue/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const [mug, earphones, television] = await addProducts(potli, [
  {},
  { priceP: 99_900 },
  { priceP: 5_000_000 },
]);
const byCash = { payMethod: 'cod' };

test('buying now leaves the cart and its coupon alone, even a line of the same product', async () => {
  const shopper = await potli.shopper();
  await potli.controls.post('/coupons', { code: 'TEN', percent: 10 });
  const buyNow = { productId: mug.id, qty: 2 };
  const inCart = [{ ...mug, qty: 3 }, earphones];
  const plain = await placeOrder(shopper, inCart, { buyNow, coupon: 'TEN' });
  const withCoupon = await placeOrder(shopper, inCart, {
    buyNow: { ...buyNow, coupon: 'ten' },
  });
  assert.deepEqual([plain.totalP, withCoupon.totalP], [44_000, 40_000]);
  assert.deepEqual(await cartQuantities(shopper), {
    [mug.id]: 3,
    [earphones.id]: 1,
  });
  assert.equal((await shopper.get('/cart')).coupon.code, 'TEN');
});

test('ordering again fills the cart with what is left, names the rest, and adds nothing twice', async () => {
  const shopper = await potli.shopper();
  const [few, gone] = await addProducts(potli, [
    { title: 'Few', stock: 4 },
    { title: 'Gone', stock: 1 },
  ]);
  const order = await placeOrder(shopper, [
    { ...mug, qty: 2 },
    { ...few, qty: 3 },
    gone,
  ]);
  await fillCart(shopper, [earphones]);
  await updateProduct(potli.ctx, few.id, { priceP: 15_000 });
  await shopper.post(`/orders/${order.id}/again`);
  const { cart, short } = await shopper.post(`/orders/${order.id}/again`);
  assert.deepEqual(await cartQuantities(shopper), {
    [earphones.id]: 1,
    [mug.id]: 2,
    [few.id]: 1,
  });
  assert.equal(cart.totalP, 154_900);
  assert.deepEqual(
    short.map(({ title, addedQty }) => [title, addedQty]),
    [
      ['Few', 1],
      ['Gone', 0],
    ],
  );
});

test('a buyer’s GSTIN is checked, kept on the order, and offered next time', async () => {
  const shopper = await potli.shopper();
  await assert.rejects(
    startOrder(shopper, [earphones], { buyerGstin: '27ZZZCY0000Y1Z5' }),
    { status: 400, code: 'badGstin', field: 'buyerGstin' },
  );
  const gstP = async query =>
    (await shopper.get(`/checkout${query}`)).deliveryOptions[0].gstP;
  const buyer = { buyerGstin: '27ZZZCY0000Y1Z4', buyerName: 'Example Traders' };
  assert.deepEqual(
    [await gstP(''), await gstP(`?buyerGstin=${buyer.buyerGstin}`)],
    [15_238, 15_239],
  );
  const order = await placeOrder(shopper, [earphones], {
    ...buyer,
    buyerGstin: '27 zzzcy0000y 1z4',
  });
  assert.equal(order.buyerGstin, buyer.buyerGstin);
  assert.deepEqual((await shopper.get('/checkout')).lastBuyer, buyer);
});

test('a number has five cash orders on their way, however they came to be cash', async () => {
  const shopper = await potli.shopper();
  const orders = [];
  while (orders.length < 5) {
    orders.push(await placeOrder(shopper, [mug], byCash));
  }
  const refusal = { status: 409, code: 'tooManyCashOrders', max: 5 };
  await assert.rejects(placeOrder(shopper, [mug], byCash), refusal);
  const { deliveryOptions } = await shopper.get('/checkout');
  assert.equal(deliveryOptions[0].cashRefusal.code, refusal.code);

  const unpaid = await startOrder(shopper, [mug]);
  const switchToCash = () =>
    shopper.post(`/orders/${unpaid.id}/pay-on-delivery`);
  await assert.rejects(switchToCash(), refusal);
  await advanceTo(potli, orders[0], 'delivered');
  assert.equal((await switchToCash()).status, 'placed');
});

test('a number’s cash orders come to at most ₹1,00,000 together', async () => {
  const shopper = await potli.shopper();
  const first = await placeOrder(shopper, [television], byCash);
  await placeOrder(shopper, [television], byCash);
  await assert.rejects(placeOrder(shopper, [mug], byCash), {
    status: 409,
    code: 'tooMuchCashDue',
  });
  await shopper.post(`/orders/${first.id}/cancel`);
  assert.equal((await placeOrder(shopper, [mug], byCash)).status, 'placed');
});
