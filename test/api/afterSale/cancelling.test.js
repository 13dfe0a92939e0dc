import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BASKET, sell } from '../../../harness/afterSale.js';
import { addCoupon } from '../../../harness/coupons.js';
import { placeOrder, startOrder } from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { rupees } from '../../../rules/money.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const SOCKS = [{ title: 'Socks', priceP: rupees(100), qty: 3 }];
const MUGS = [{ title: 'Mug', priceP: rupees(300), qty: 2 }];

test('some units are cancelled once, refunded and restocked, and the fee stays with the rest', async () => {
  const sale = await sell(potli, SOCKS);
  const request = { ...sale.units(0, 1), clientRequestId: 'one' };
  const [order] = await Promise.all([
    sale.cancel(request),
    sale.cancel(request),
  ]);
  assert.deepEqual(
    [order.status, order.lines[0].qty, order.totalP, order.cancelledP],
    ['placed', 2, rupees(240), rupees(100)],
  );
  assert.deepEqual(
    [await sale.spentAtBankP(), await sale.stock()],
    [rupees(240), 8],
  );
  await assert.rejects(sale.cancel({ ...request, ...sale.units(0, 2) }), {
    code: 'requestIdReused',
  });

  assert.equal((await sale.cancel(sale.units(0, 2))).status, 'cancelled');
  assert.deepEqual([await sale.spentAtBankP(), await sale.stock()], [0, 10]);
});

test('a cash order collects less, earns cashback on what ships, and notes who holds the cash', async () => {
  const sale = await sell(potli, BASKET, { payMethod: 'cod' });
  assert.deepEqual((await sale.cancel(sale.units(1, 1))).refunds, []);
  const { paidP, invoices } = await sale.advance('delivered');
  assert.deepEqual([paidP, invoices[0].amountP], [rupees(1800), rupees(1800)]);
  assert.equal(await sale.shopper.walletP(), rupees(90));
  assert.deepEqual(
    await potli.ctx.db
      .one`select courier, amount_p from cash_collections where order_id = ${sale.orderId}`,
    { courier: 'Tez Express', amountP: rupees(1800) },
  );
  await assert.rejects(sale.sendBack(sale.units(1, 1)), {
    code: 'tooManyToReturn',
  });
});

test('a shopper cannot go under the minimum for free delivery; staff can, and no fee is added', async () => {
  const sale = await sell(potli, MUGS);
  await assert.rejects(sale.cancel(sale.units(0, 1)), {
    status: 409,
    code: 'belowFreeDelivery',
    minimumP: rupees(499),
  });
  const order = await sale.cancelByStaff(sale.units(0, 1));
  assert.deepEqual(
    [order.totalP, order.cancellations[0].reason],
    [rupees(300), 'Out of stock'],
  );
  assert.equal(await sale.stock(), 8);
});

test('a shopper cannot go under a coupon’s minimum, and a unit is refunded less its share', async () => {
  const { code } = await addCoupon(potli, {
    amountP: rupees(100),
    minimumP: rupees(1000),
  });
  const sale = await sell(potli, [{ priceP: rupees(600), qty: 3 }], {
    coupon: code,
  });
  assert.equal((await sale.cancel(sale.units(0, 1))).refundedP, 56_666);
  await assert.rejects(sale.cancel(sale.units(0, 1)), {
    code: 'belowCouponMinimum',
  });
  assert.equal((await sale.cancel()).refundedP, rupees(1700));
});

test('a cancelled unit goes back to its deal', async () => {
  const [{ id: productId }] = await addProducts(potli, [{}]);
  await addDeal(potli, { productId, priceP: rupees(100), quantity: 5 });
  const shopper = await potli.shopper();
  const { id } = await placeOrder(shopper, [{ productId, qty: 3 }]);
  await shopper.post(`/orders/${id}/cancel`, {
    lines: [{ productId, qty: 2 }],
  });
  assert.equal((await shopper.get(`/products/${productId}`)).deal.left, 4);
});

test('part of an unpaid or shipped order, or more than there is, is refused', async () => {
  const unpaid = await sell(potli, SOCKS, { place: startOrder });
  await assert.rejects(unpaid.cancel(unpaid.units(0, 1)), {
    code: 'notPlaced',
  });

  const sale = await sell(potli, SOCKS);
  const [one] = sale.units(0, 1).lines;
  for (const lines of [[], [one, one], [{ ...one, qty: 4 }], unpaid.lines]) {
    await assert.rejects(sale.cancel({ lines }), {
      status: 400,
      field: 'lines',
    });
  }
  await sale.advance('shipped');
  await assert.rejects(sale.cancel({ lines: [one] }), {
    code: 'alreadyShipped',
  });
});
