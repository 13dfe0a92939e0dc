import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BASKET, listenToHub, sell } from '../../../harness/afterSale.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const agent = await staffClient(potli);

const KETTLE_AND_PAN = [{ priceP: rupees(929) }, { priceP: rupees(1500) }];

async function saleAt(status, goods = KETTLE_AND_PAN) {
  const sale = await sell(potli, goods);
  await sale.advance(status);
  return {
    ...sale,
    refundUnits: (units, clientRequestId = 'one') =>
      agent.post(`/orders/${sale.orderId}/refund`, {
        ...units,
        reason: 'Missing',
        clientRequestId,
      }),
    async returnUnits(units) {
      await sale.sendBack(units);
      return sale.advance('refunded');
    },
  };
}

test('a ₹929 item that the guarantee refunded and is then returned gives ₹929 in all', async () => {
  const sale = await saleAt('delivered');
  await sale.guarantee(rupees(929));
  const { refundedP, returns } = await sale.returnUnits(sale.units(0, 1));
  assert.deepEqual(
    [refundedP, returns[0].alreadyRefundedP],
    [rupees(929), rupees(929)],
  );
  assert.equal((await sale.returnUnits()).returns[1].refundP, rupees(1500));
});

test('an amount that names no units comes off a later cancellation, and only once', async () => {
  const sale = await saleAt('placed');
  await sale.guarantee(rupees(1000));
  assert.equal((await sale.cancel(sale.units(0, 1))).refundedP, rupees(1000));
  await sale.advance('delivered');
  assert.equal(
    (await sale.returnUnits()).returns[0].refundP,
    rupees(1500 - 71),
  );
});

test('named units are refunded once, get a credit note, and cannot be returned', async () => {
  const sale = await saleAt('delivered');
  const kettle = sale.units(0, 1);
  await Promise.all([sale.refundUnits(kettle), sale.refundUnits(kettle)]);
  await assert.rejects(sale.refundUnits(sale.units(1, 1)), {
    code: 'requestIdReused',
  });
  await assert.rejects(sale.refundUnits(kettle, 'two'), {
    code: 'refundTooLarge',
  });
  await assert.rejects(sale.sendBack(kettle), { code: 'tooManyToReturn' });
  const { refundedP, invoices } = await sale.returnUnits();
  assert.equal(refundedP, rupees(2429));
  assert.deepEqual(
    invoices.map(({ amountP }) => amountP),
    [2429, 929, 1500].map(rupees),
  );
  assert.equal(await sale.stock(), 9);
});

test('units that are in an open return, or have not shipped, cannot be named', async () => {
  for (const status of ['returnRequested', 'packed']) {
    const sale = await saleAt(status);
    await assert.rejects(sale.refundUnits(sale.units(0, 1)), { status: 409 });
  }
});

test('groceries refunded on the way earn no cashback', async () => {
  const sale = await saleAt('shipped', BASKET);
  await sale.refundUnits(sale.units(1, 1));
  assert.equal((await sale.advance('delivered')).cashbackCreditedP, rupees(90));
});

test('a return’s amounts add up to its refund, before and after it is received', async () => {
  const sale = await saleAt('delivered', [{ priceP: rupees(179) }]);
  await sale.guarantee(rupees(19));
  for (const { returns } of [
    await sale.sendBack(),
    await sale.advance('refunded'),
  ]) {
    const [{ goodsP, deliveryFeeP, alreadyRefundedP, refundP }] = returns;
    assert.deepEqual(
      [goodsP, deliveryFeeP, alreadyRefundedP, refundP],
      [179, 40, 19, 200].map(rupees),
    );
  }
});

test('the hub tells of new tracking, and of a refund that has not landed', async t => {
  const { shopper, orderId, guarantee } = await saleAt('shipped');
  const hub = await listenToHub(potli.urls.api, () => shopper.accessToken);
  t.after(hub.stop);
  const changes = [
    () =>
      agent.post(`/orders/${orderId}/advance`, {
        status: 'shipped',
        trackingNumber: 'DX2',
      }),
    () => guarantee(rupees(10)),
  ];
  for (const change of changes) {
    const [heard] = await Promise.all([hub.next('orderChanged'), change()]);
    assert.deepEqual(heard, { orderId });
  }
});

test('every unit of an order that earned cashback can be named, which ends the order', async () => {
  const sale = await saleAt('delivered', BASKET);
  const lines = [sale.units(0, 2), sale.units(1, 1)].flatMap(
    units => units.lines,
  );
  const { status, refundedP } = await sale.refundUnits({ lines });
  assert.deepEqual([status, refundedP], ['refunded', rupees(2100 - 210)]);
});

test('named units that come to the order less its cashback leave the rest returnable and uncredited', async () => {
  const sale = await saleAt('delivered', [
    { priceP: rupees(1890), isGrocery: true },
    { priceP: rupees(210), isGrocery: true },
  ]);
  const { status, invoices } = await sale.refundUnits(sale.units(0, 1));
  assert.deepEqual([status, invoices[1].amountP], ['delivered', rupees(1890)]);
  assert.equal((await sale.returnUnits()).refundedP, rupees(1890));
});
