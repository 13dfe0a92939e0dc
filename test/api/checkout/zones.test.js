import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillCart, orderRequest, placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { staffClient } from '../../../harness/staff.js';
import { DEFAULT_ZONE } from '../../../rules/delivery.js';
import { addDays, HOUR_S, istDay, startOfIstDay } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
// The tests run at 3 pm.
const today = addDays(istDay(potli.ctx.clock.now()), 1);
await potli.advance(
  (startOfIstDay(today) - potli.ctx.clock.now()) / 1000 + 15 * HOUR_S,
);
const admin = await staffClient(potli, 'admin');
const [headphones, milk] = await addProducts(potli, [{}, { isGrocery: true }]);

async function addZone(zone) {
  const { items } = await admin.post('/zones', { ...DEFAULT_ZONE, ...zone });
  return items.find(({ name }) => name === zone.name);
}

async function shopperAt(pincode) {
  const shopper = await potli.shopper();
  await shopper.put(`/addresses/${shopper.addressId}`, {
    line1: '1 Jetty Road',
    pincode,
  });
  return shopper;
}

await addZone({
  name: 'Islands',
  pincodes: ['744'],
  standardDays: 12,
  groceryDays: null,
  speeds: [],
  takesCash: false,
});

test('the product, the cart, checkout and the order give one date, after the cut-off and a holiday', async () => {
  await addZone({
    name: 'Port Blair',
    pincodes: ['7441'],
    standardDays: 6,
    cutOffHour: 14,
    holidays: [addDays(today, 3)],
  });
  for (const [pincode, days] of [
    ['744301', 12],
    ['744101', 8],
    ['560038', 4],
  ]) {
    const shopper = await shopperAt(pincode);
    const dates = [
      (await shopper.get(`/delivery?productId=${headphones.id}`)).options[0]
        .day,
      (await fillCart(shopper, [headphones])).delivery.options[0].day,
      (await shopper.get('/checkout')).deliveryOptions[0].day,
      (await placeOrder(shopper, [headphones])).deliveryDay,
    ];
    assert.deepEqual(dates, Array(4).fill(addDays(today, days)), pincode);
  }
});

test('the islands are promised no next day, no cash and no groceries', async () => {
  const shopper = await shopperAt('744301');
  await fillCart(shopper, [headphones]);
  const { deliveryOptions, slots } = await shopper.get('/checkout');
  assert.deepEqual(
    [deliveryOptions.map(({ type }) => type), slots],
    [['standard'], []],
  );
  const request = await orderRequest(shopper);
  const order = change => shopper.post('/orders', { ...request, ...change });
  await assert.rejects(order({ deliveryType: 'oneDay' }), {
    status: 400,
    code: 'deliveryNotOffered',
  });
  await assert.rejects(order({ payMethod: 'cod' }), { code: 'codNotOffered' });
  await assert.rejects(
    shopper.post(`/orders/${(await order()).id}/pay-on-delivery`),
    { code: 'codNotOffered' },
  );
  assert.equal(
    (await shopper.get(`/delivery?productId=${milk.id}`)).served,
    false,
  );
  await assert.rejects(placeOrder(shopper, [headphones, milk]), {
    code: 'groceriesNotServed',
  });
});

test('milk with headphones comes in four days, and alone tomorrow', async () => {
  const shopper = await potli.shopper();
  const { delivery } = await fillCart(shopper, [headphones, milk]);
  assert.deepEqual(
    [delivery.options[0].day, delivery.groceryDay],
    [addDays(today, 4), addDays(today, 1)],
  );
  const order = await placeOrder(shopper, [headphones, milk], {
    group: 'grocery',
  });
  assert.equal(order.deliveryDay, delivery.groceryDay);
});

test('staff close a zone, remove it, and change everywhere else', async () => {
  const shopper = await shopperAt('194101');
  const estimate = () => shopper.get(`/delivery?productId=${headphones.id}`);
  const ladakh = await addZone({
    name: 'Ladakh',
    pincodes: ['194'],
    isServed: false,
  });
  assert.equal((await estimate()).served, false);
  const elsewhere = (await admin.post(`/zones/${ladakh.id}/remove`)).items.at(
    -1,
  );
  await admin.post(`/zones/${elsewhere.id}`, { ...elsewhere, standardDays: 5 });
  assert.equal((await estimate()).options[0].day, addDays(today, 5));
  await assert.rejects(admin.post(`/zones/${elsewhere.id}/remove`), {
    status: 409,
  });
});

test('staff are told what is wrong with a zone', async () => {
  for (const [field, zone] of [
    ['pincodes', { pincodes: ['744'] }],
    ['pincodes', { pincodes: [] }],
    ['groceryDays', { groceryDays: 5 }],
    ['closedWeekdays', { closedWeekdays: [0, 1, 2, 3, 4, 5, 6] }],
    ['holidays.0', { holidays: ['2027-02-30'] }],
  ]) {
    await assert.rejects(addZone({ pincodes: ['19'], ...zone }), {
      status: 400,
      field,
    });
  }
});
