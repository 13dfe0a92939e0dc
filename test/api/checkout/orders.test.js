import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cartQuantities,
  fillCart,
  makeMember,
  orderRequest,
  payFor,
  placeOrder,
  startOrder,
  statusOf,
  stockOf,
} from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { addDays, istDay } from '../../../rules/time.js';
import { openContext } from '../../../server/context.js';
import { updateProduct } from '../../../server/domains/catalogue/index.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { SLOT_CAPACITY: '1', SLOT_HOURS: '8-10,18-21' },
});
const [mug, rice, bulky] = await addProducts(potli, [
  { priceP: 20_000 },
  { priceP: 120_000, isGrocery: true },
  { priceP: 10_000, primeEligible: false },
]);

const freeSlot = async shopper =>
  (await shopper.get('/checkout')).slots.findLast(slot => slot.left > 0);
const placesIn = async (shopper, { start }) =>
  (await shopper.get('/checkout')).slots.find(slot => slot.start === start)
    .left;

test('each delivery option has its own day and fee', async () => {
  const shopper = await potli.shopper();
  for (const [lines, deliveryType, days, feeP] of [
    [[mug], 'standard', 4, 4000],
    [[mug], 'twoDay', 2, 5900],
    [[mug, rice], 'oneDay', 1, 9900],
    [[mug, rice], 'standard', 4, 0],
    [[rice], 'standard', 1, 0],
  ]) {
    const order = await placeOrder(shopper, lines, { deliveryType });
    assert.equal(order.deliveryDay, addDays(istDay(order.createdAt), days));
    assert.equal(order.totalP - order.subtotalP, feeP);
  }
});

test('a member pays for no delivery option, unless a line is not eligible', async () => {
  const member = await potli.shopper();
  await makeMember(potli, member);
  async function feesFor(lines) {
    await fillCart(member, lines);
    return (await member.get('/checkout')).deliveryOptions.map(
      option => option.feeP,
    );
  }
  assert.deepEqual(await feesFor([mug]), [0, 0, 0, 0]);
  assert.deepEqual(await feesFor([mug, bulky]), [4000, 5900, 9900, 4000]);
  assert.equal(
    (await placeOrder(member, [mug], { deliveryType: 'oneDay' })).totalP,
    20_000,
  );
});

test('a slot keeps the operator’s hours, and takes no more than its capacity', async () => {
  const [first, second] = [await potli.shopper(), await potli.shopper()];
  const slot = await freeSlot(first);
  const inSlot = {
    deliveryType: 'slot',
    slotStart: `${slot.day}T18:00:00+05:30`,
  };
  await startOrder(first, [mug], inSlot);
  assert.deepEqual(
    [await placesIn(first, slot), await placesIn(second, slot)],
    [1, 0],
  );
  const order = await placeOrder(first, [mug], inSlot);
  assert.deepEqual(
    [order.deliveryDay, order.slotEnd, order.deliveryFeeP],
    [slot.day, `${slot.day}T15:30:00.000Z`, 4000],
  );
  const stock = await stockOf(second, mug);
  await assert.rejects(startOrder(second, [mug], inSlot), {
    status: 409,
    code: 'slotFull',
  });
  assert.equal(await stockOf(second, mug), stock);
});

test('a bad order names its field and changes nothing', async () => {
  const shopper = await potli.shopper();
  await assert.rejects(
    startOrder(shopper, [mug], { group: 'grocery', totalP: 24_000 }),
    { status: 409, code: 'cartEmpty' },
  );
  const request = await orderRequest(shopper);
  for (const [field, change] of [
    ['deliveryType', { deliveryType: 'drone' }],
    ['payMethod', { payMethod: 'cheque' }],
    ['totalP', { totalP: 240.5 }],
    ['clientRequestId', { clientRequestId: '' }],
    ['group', { group: 'toys' }],
    ...[
      undefined,
      null,
      'tomorrow',
      '2020-01-01T08:00:00+05:30',
      '2016-12-31T23:59:60Z',
    ].map(slotStart => ['slotStart', { deliveryType: 'slot', slotStart }]),
  ]) {
    await assert.rejects(shopper.post('/orders', { ...request, ...change }), {
      status: 400,
      field,
    });
  }
  assert.deepEqual((await shopper.get('/orders')).items, []);
  assert.deepEqual(await cartQuantities(shopper), { [mug.id]: 1 });
});

test('one group can be ordered alone, at its own total', async () => {
  const shopper = await potli.shopper();
  assert.equal(
    (await placeOrder(shopper, [mug, rice], { group: 'shop' })).totalP,
    24_000,
  );
  assert.deepEqual(await cartQuantities(shopper), { [rice.id]: 1 });
});

test('the cart keeps its lines until the order is placed, and then loses only those', async () => {
  const shopper = await potli.shopper({ walletP: 500_000 });
  const order = await startOrder(shopper, [{ ...mug, qty: 2 }, bulky], {
    payMethod: 'wallet',
  });
  assert.deepEqual(await cartQuantities(shopper), {
    [mug.id]: 2,
    [bulky.id]: 1,
  });
  await fillCart(shopper, [{ ...mug, qty: 3 }, bulky, rice]);
  await payFor(shopper, order);
  assert.deepEqual(await cartQuantities(shopper), {
    [mug.id]: 1,
    [rice.id]: 1,
  });
});

test('an item that sold out in the cart is named and removed, and the rest can be ordered', async () => {
  const shopper = await potli.shopper();
  const [last] = await addProducts(potli, [{ stock: 1 }]);
  await fillCart(shopper, [last, mug]);
  const request = await orderRequest(shopper);
  await placeOrder(await potli.shopper(), [last]);
  await assert.rejects(shopper.post('/orders', request), {
    status: 409,
    code: 'soldOut',
    productIds: [last.id],
  });
  assert.deepEqual(await cartQuantities(shopper), { [mug.id]: 1 });
  assert.equal(
    (await shopper.post('/orders', { ...request, totalP: 24_000 })).lines
      .length,
    1,
  );
});

test('an order whose total is not the one shown is refused, by a paisa or by a changed cart', async () => {
  const shopper = await potli.shopper();
  const unpaid = await startOrder(shopper, [mug]);
  const request = await orderRequest(shopper);
  for (const totalP of [23_999, 24_001]) {
    await assert.rejects(shopper.post('/orders', { ...request, totalP }), {
      status: 409,
      code: 'totalChanged',
      totalP: 24_000,
    });
  }
  await fillCart(shopper, [mug, bulky]);
  await assert.rejects(shopper.post('/orders', request), {
    code: 'totalChanged',
    totalP: 34_000,
  });
  assert.equal(await statusOf(shopper, unpaid), 'awaitingPayment');
});

test('an order keeps its prices, and a repeat of its request gives the same order', async () => {
  const shopper = await potli.shopper();
  const [pan] = await addProducts(potli, [{ priceP: 60_000, stock: 5 }]);
  await fillCart(shopper, [pan]);
  const request = await orderRequest(shopper, { payMethod: 'cod' });
  const order = await shopper.post('/orders', request);
  assert.deepEqual(order.statusHistory, [
    { status: 'placed', at: order.placedAt },
  ]);
  await updateProduct(potli.ctx, pan.id, { priceP: 50_000 });
  assert.deepEqual(await shopper.post('/orders', request), order);
  await assert.rejects(
    shopper.post('/orders', { ...request, payMethod: 'upi' }),
    { status: 409, code: 'requestIdReused' },
  );
  assert.equal(await stockOf(shopper, pan), 4);
});

test('an unpaid order gives back its stock, deal quantity and slot after 15 minutes', async () => {
  const [shopper, other] = [await potli.shopper(), await potli.shopper()];
  const [pan] = await addProducts(potli, [{ stock: 5 }]);
  await addDeal(potli, { productId: pan.id, priceP: 15_000, quantity: 3 });
  const slot = await freeSlot(shopper);
  const order = await startOrder(shopper, [{ ...pan, qty: 2 }], {
    deliveryType: 'slot',
    slotStart: slot.start,
  });
  async function onOffer() {
    const { stock, deal } = await other.get(`/products/${pan.id}`);
    return [
      await statusOf(shopper, order),
      stock,
      deal.left,
      await placesIn(other, slot),
    ];
  }
  await potli.advance(14 * 60);
  assert.deepEqual(await onOffer(), ['awaitingPayment', 3, 1, 0]);
  await potli.advance(60);
  assert.deepEqual(await onOffer(), ['cancelled', 5, 3, 1]);
  await assert.rejects(payFor(shopper, order), {
    status: 409,
    code: 'orderExpired',
  });
  assert.deepEqual(await cartQuantities(shopper), { [pan.id]: 2 });
});

test('a new order replaces unpaid ones, and at most three can wait on the bank', async () => {
  const shopper = await potli.shopper();
  const [pan] = await addProducts(potli, [{ stock: 10 }]);
  const abandoned = await startOrder(shopper, [pan]);
  const payments = [];
  for (let waiting = 0; waiting < 3; waiting++) {
    payments.push(await payFor(shopper, await startOrder(shopper, [pan])));
  }
  assert.equal(await statusOf(shopper, abandoned), 'cancelled');
  await assert.rejects(startOrder(shopper, [pan]), {
    status: 409,
    code: 'tooManyUnpaidOrders',
  });
  await shopper.post(`/payments/${payments[0].id}/cancel`);
  await startOrder(shopper, [pan]);
  assert.equal(await stockOf(shopper, pan), 7);
});

test('the book checks name an order that disagrees with its lines, payment, stock, deal or slot', async () => {
  const shopper = await potli.shopper();
  const [pan] = await addProducts(potli, [{ sku: 'PAN' }]);
  const deal = await addDeal(potli, { productId: pan.id, priceP: 10_000 });
  const { id, number } = await startOrder(shopper, [pan], {
    deliveryType: 'slot',
    slotStart: (await freeSlot(shopper)).start,
  });
  const { db } = potli.ctx;
  const rewrite = async (status, placedAt, qty) => {
    await db.run`update orders set status = ${status}, placed_at = ${placedAt} where id = ${id}`;
    await db.run`update order_lines set qty = ${qty} where order_id = ${id}`;
  };
  await rewrite('cancelled', new Date(), 2);
  const differences = await checkBooks(potli.ctx);
  await rewrite('awaitingPayment', null, 1);
  for (const difference of [
    `Order ${number} charges ₹100.00 for goods, but its lines come to ₹200.00.`,
    `Order ${number} should have been paid ₹140.00, but its payments come to ₹0.00.`,
    'Product PAN has 1 held, but unpaid orders have 0.',
    `Deal ${deal.id} has given out 1, but orders have 0.`,
    `Order ${number} and its place in a delivery slot do not match.`,
  ]) {
    assert.ok(differences.includes(difference), difference);
  }
});

test('slot hours that overlap and a pincode that is not one stop the server from starting', async () => {
  const env = {
    ...potli.env,
    SLOT_HOURS: '7-10,9-11',
    SERVED_PINCODES: '560;110',
  };
  await assert.rejects(
    openContext({ env }),
    /SLOT_HOURS: must be ranges.*\n.*SERVED_PINCODES: must be pincodes/,
  );
});
