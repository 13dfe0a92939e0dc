import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { BASKET, sell } from '../../../harness/afterSale.js';
import { payFor, placeOrder, startOrder } from '../../../harness/orders.js';
import { orderEvent, sendEvent } from '../../../harness/partnerEvents.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, HOUR_S } from '../../../rules/time.js';
import {
  advanceOrder,
  failDelivery,
} from '../../../server/domains/commerce/index.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { ctx, bank } = potli;
afterEach(() => bank.post('/behaviour', {}));

const MUGS = [{ title: 'Mug', priceP: rupees(200), qty: 2 }];

test('Acceptance check 2: a ₹2,100 grocery basket puts ₹210 in the wallet at delivery', async () => {
  const { shopper, advance } = await sell(potli, BASKET);
  await advance('outForDelivery');
  assert.equal(await shopper.walletP(), 0);
  await advance('delivered');
  assert.equal(await shopper.walletP(), rupees(210));
});

test('“delivered” sent twice records the cash, credits the cashback and pushes once', async () => {
  const { shopper, orderId, advance, read } = await sell(potli, BASKET, {
    payMethod: 'cod',
  });
  assert.deepEqual((await advance('outForDelivery')).payments, []);
  const deliver = () => advanceOrder(ctx, { orderId, status: 'delivered' });
  await Promise.all([deliver(), deliver()]);
  await potli.advance(0);
  const { payments, statusHistory } = await read();
  assert.deepEqual(
    payments.map(paid => [paid.method, paid.amountP]),
    [['cod', rupees(2100)]],
  );
  assert.equal(statusHistory.at(-2).status, 'outForDelivery');
  assert.equal(await shopper.walletP(), rupees(210));
  const { items } = await potli.controls.get(`/push?phone=${shopper.phone}`);
  assert.equal(items.length, 4);
  assert.match(items[0].text, /delivered, and ₹210\.00 cashback/);
});

test('the shopper sees the courier and tracking number, which staff can correct', async () => {
  const { orderId, read } = await sell(potli, MUGS);
  const ship = details =>
    advanceOrder(ctx, { orderId, status: 'shipped', ...details });
  await assert.rejects(ship({ courier: 'Early' }), {
    code: 'wrongOrderStatus',
  });
  assert.equal(
    (await advanceOrder(ctx, { orderId, status: 'packed' })).courier,
    null,
  );
  await ship({ courier: 'Tez', trackingNumber: 'A1' });
  await ship({ trackingNumber: 'A2' });
  const { courier, trackingNumber } = await read();
  assert.deepEqual([courier, trackingNumber], ['Tez', 'A2']);
});

test('cancelling refunds the fee too, each part the way it came, and restocks, once', async () => {
  const sale = await sell(potli, MUGS, { walletP: rupees(150) });
  await sale.advance('packed');
  assert.equal(await sale.spentAtBankP(), rupees(290));
  const [cancelled] = await Promise.all([sale.cancel(), sale.cancel()]);
  assert.equal(cancelled.status, 'cancelled');
  assert.equal(cancelled.refundedP, rupees(440));
  assert.equal(await sale.shopper.walletP(), rupees(150));
  assert.equal(await sale.spentAtBankP(), 0);
  assert.equal(await sale.stock(), 10);
  await assert.rejects(
    advanceOrder(ctx, { orderId: sale.orderId, status: 'packed' }),
    { status: 409 },
  );
});

test('cancelling a cash order refunds nothing', async () => {
  const { shopper, cancel, stock } = await sell(potli, MUGS, {
    payMethod: 'cod',
  });
  assert.deepEqual((await cancel()).refunds, []);
  assert.equal(await shopper.walletP(), 0);
  assert.equal(await stock(), 10);
});

test('an unpaid order can be cancelled, but not while the bank has a payment for it', async () => {
  const { shopper, order, cancel, stock, advance } = await sell(potli, MUGS, {
    place: startOrder,
  });
  await assert.rejects(advance('packed'), { status: 409 });
  const payment = await payFor(shopper, order);
  await assert.rejects(cancel(), {
    code: 'paymentInProgress',
    paymentId: payment.id,
  });
  await shopper.post(`/payments/${payment.id}/cancel`);
  assert.equal((await cancel()).status, 'cancelled');
  assert.equal(await stock(), 10);
});

test('a shipped order cannot be cancelled, but a failed delivery refunds and restocks it', async () => {
  const sale = await sell(potli, MUGS);
  await sale.advance('shipped');
  await assert.rejects(sale.cancel(), { status: 409, code: 'alreadyShipped' });
  await sale.guarantee(rupees(40));
  const fail = () =>
    failDelivery(ctx, {
      orderId: sale.orderId,
      reason: 'Refused',
      restock: true,
    });
  const [failed] = await Promise.all([fail(), fail()]);
  assert.deepEqual(
    [failed.status, failed.deliveryFailure],
    ['cancelled', 'Refused'],
  );
  assert.equal(await sale.spentAtBankP(), 0);
  assert.equal(await sale.stock(), 10);
});

const FAULTS = {
  'refuses it at first': { refusedRefunds: 1 },
  'pays it but its reply is lost': { lostReplies: 1 },
};

for (const [fault, behaviour] of Object.entries(FAULTS)) {
  test(`a refund lands once when the bank ${fault}`, async () => {
    const sale = await sell(potli, MUGS);
    await bank.post('/behaviour', behaviour);
    await sale.cancel();
    await potli.advance(HOUR_S);
    assert.equal((await sale.read()).refunds[0].landedAt, null);
    await bank.post('/behaviour', {});
    await potli.advance(DAY_S);
    assert.notEqual((await sale.read()).refunds[0].landedAt, null);
    assert.equal(await sale.spentAtBankP(), 0);
  });
}

test('word that the money went back, arriving before word that it was paid, leaves the order unpaid', async () => {
  const { shopper, order, read } = await sell(potli, MUGS, {
    place: startOrder,
  });
  const payment = await payFor(shopper, order);
  for (const status of ['voided', 'paid']) {
    await sendEvent(potli, 'gateway', orderEvent(payment, status));
  }
  const { status, paidP, payments } = await read();
  assert.deepEqual(
    [status, paidP, payments[0].reversed],
    ['awaitingPayment', 0, true],
  );
});

test('two guarantee refunds at once cannot pass what was paid, and one sent twice pays once', async () => {
  const sale = await sell(potli, MUGS);
  await sale.advance('delivered');
  const outcomes = await Promise.allSettled([
    sale.guarantee(rupees(300)),
    sale.guarantee(rupees(300)),
  ]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), [
    'refundTooLarge',
    undefined,
  ]);
  await Promise.all([
    sale.guarantee(rupees(50), 'a'),
    sale.guarantee(rupees(50), 'a'),
  ]);
  await assert.rejects(sale.guarantee(rupees(60), 'a'), {
    code: 'requestIdReused',
  });
  assert.equal(await sale.spentAtBankP(), rupees(90));
  assert.equal((await sale.read()).guaranteeRefunds, undefined);
});

test('a parcel that never arrives is claimed, and ends as refunded', async () => {
  const sale = await sell(potli, MUGS);
  const claim = kind =>
    sale.shopper.post('/tickets', {
      orderId: sale.orderId,
      claim: kind,
      text: 'Help',
    });
  await assert.rejects(claim('notArrived'), { code: 'claimNotOpen' });
  await sale.advance('shipped');
  await assert.rejects(claim('notAsDescribed'), { code: 'claimNotOpen' });
  assert.equal((await claim('notArrived')).about, sale.order.number);
  assert.equal((await sale.guarantee(rupees(440))).status, 'refunded');
  assert.equal(await sale.stock(), 8);
});

test('an order refunded in full before dispatch is not sent', async () => {
  const sale = await sell(potli, MUGS);
  assert.equal((await sale.guarantee(rupees(440))).status, 'cancelled');
});

test('the guarantee refunds no cash that was never collected', async () => {
  const sale = await sell(potli, MUGS, { payMethod: 'cod' });
  await sale.advance('shipped');
  await assert.rejects(sale.guarantee(1), { code: 'refundTooLarge' });
});

test('guarantee refunds and cashback together stay within the payment, in either order', async () => {
  const after = await sell(potli, BASKET);
  await after.advance('delivered');
  await assert.rejects(after.guarantee(rupees(1890) + 1), {
    details: { refundableP: rupees(1890) },
  });
  assert.equal((await after.guarantee(rupees(1890))).canReturn, false);

  const before = await sell(potli, BASKET);
  await before.guarantee(rupees(2000));
  await before.advance('delivered');
  assert.equal(await before.shopper.walletP(), rupees(100));
});

test('orders are listed newest first in pages, and only to their owner', async () => {
  const { shopper, orderId, lines } = await sell(potli, [
    { title: 'Pen', priceP: 1000, stock: 30 },
  ]);
  for (let more = 0; more < 20; more++) {
    await placeOrder(shopper, lines);
  }
  const { items, nextCursor } = await shopper.get('/orders');
  assert.equal(items.length, 20);
  const rest = await shopper.get(`/orders?cursor=${nextCursor}`);
  assert.deepEqual(
    rest.items.map(({ id, payments }) => [id, payments.length]),
    [[orderId, 1]],
  );

  const other = await potli.shopper();
  assert.deepEqual((await other.get('/orders')).items, []);
  await assert.rejects(other.get(`/orders/${orderId}`), { status: 404 });
  for (const path of [
    `/orders/${orderId}/cancel`,
    `/orders/${orderId}/return`,
    '/tickets',
  ]) {
    await assert.rejects(
      other.post(path, { orderId, reason: 'No', text: 'No' }),
      { status: 404 },
    );
  }
});

test('the books name an order whose refunds or cashback were tampered with', async () => {
  const sale = await sell(potli, BASKET);
  await sale.advance('refunded');
  async function shift(paise) {
    await ctx.db
      .run`update returns set refund_p = refund_p + ${paise} where order_id = ${sale.orderId}`;
    await ctx.db.run`
      update fulfilments set cashback_credited_p = cashback_credited_p + ${paise} where order_id = ${sale.orderId}`;
  }
  await shift(1);
  const differences = await checkBooks(ctx).finally(() => shift(-1));
  assert.equal(
    differences.filter(text => text.includes(sale.order.number)).length,
    3,
  );
});
