import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BASKET, sell } from '../../../harness/afterSale.js';
import { rupees } from '../../../rules/money.js';
import {
  addDays,
  istDay,
  MINUTE_S,
  startOfIstDay,
} from '../../../rules/time.js';
import {
  advanceOrder,
  receiveReturn,
  rejectReturn,
} from '../../../server/domains/commerce/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { ctx } = potli;

const SOCKS = [{ title: 'Socks', priceP: rupees(100), qty: 3 }];

async function deliver(goods, how) {
  const sale = await sell(potli, goods, how);
  await sale.advance('delivered');
  /** Returns those units, and gives the refund, which must be the one shown beforehand. */
  async function refundFor(request) {
    const shownP = (await sale.sendBack(request)).returns.at(-1).refundP;
    assert.equal(
      (await sale.advance('refunded')).returns.at(-1).refundP,
      shownP,
    );
    return shownP;
  }
  return { ...sale, refundFor };
}

test('an order comes back in parts: the wallet’s share first, and the fee with the last', async () => {
  const sale = await deliver(SOCKS, { walletP: rupees(120) });
  assert.equal(await sale.refundFor(sale.units(0, 1)), rupees(100));
  assert.equal(await sale.shopper.walletP(), rupees(100));
  assert.equal(await sale.stock(), 8);
  assert.equal(await sale.refundFor(), rupees(240));
  assert.equal(await sale.shopper.walletP(), rupees(120));
  assert.equal(await sale.spentAtBankP(), 0);
  assert.equal(await sale.stock(), 10);
  await assert.rejects(sale.sendBack(), { code: 'nothingToReturn' });
});

test('cash is refunded to the wallet', async () => {
  const sale = await deliver(SOCKS, { payMethod: 'cod' });
  await sale.refundFor();
  assert.equal(await sale.shopper.walletP(), rupees(340));
});

test('cash is refunded to the bank of a shopper who asks for that', async () => {
  const sale = await deliver(SOCKS, { payMethod: 'cod' });
  assert.equal((await sale.read()).canRefundToBank, true);
  await sale.refundFor({ refundToBank: true });
  assert.equal(await sale.spentAtBankP(), -rupees(340));
  assert.equal(await sale.shopper.walletP(), 0);
});

test('cashback is worked out again on what is kept, and taken back out of the refund', async () => {
  const sale = await deliver(BASKET);
  assert.equal(
    await sale.refundFor(sale.units(1, 1)),
    rupees(300 - (210 - 90)),
  );
  assert.equal(await sale.refundFor(), rupees(1800 - 90));
  assert.equal(await sale.spentAtBankP(), rupees(210));
  assert.equal(await sale.shopper.walletP(), rupees(210));
});

test('cashback that a small refund cannot cover comes off the next, whatever its kind', async () => {
  const sale = await deliver([
    { title: 'Salt', priceP: rupees(20), isGrocery: true },
    { title: 'Ghee', priceP: rupees(1980), isGrocery: true },
  ]);
  assert.equal(await sale.refundFor(sale.units(0, 1)), 0);
  assert.equal((await sale.read()).cashbackOwedP, rupees(200 - 99 - 20));
  assert.equal((await sale.guarantee(rupees(100))).refundedP, rupees(19));
  await sale.refundFor();
  assert.equal(await sale.spentAtBankP(), await sale.shopper.walletP());
});

test('a guarantee refund made while a return is open comes off that return', async () => {
  const sale = await deliver(SOCKS);
  await sale.sendBack();
  await sale.guarantee(rupees(300));
  assert.equal((await sale.advance('refunded')).returns[0].refundP, rupees(40));
  assert.equal(await sale.spentAtBankP(), 0);
});

test('one return is open at a time, and receiving it twice refunds and restocks once', async () => {
  const sale = await deliver(SOCKS);
  const { orderId } = sale;
  const [{ id: returnId }] = (await sale.sendBack(sale.units(0, 1))).returns;
  await assert.rejects(sale.sendBack(), { status: 409, code: 'returnOpen' });
  await Promise.all([
    receiveReturn(ctx, { orderId, restock: true }),
    receiveReturn(ctx, { orderId, restock: true }),
  ]);
  await sale.sendBack();
  const order = await receiveReturn(ctx, { orderId, returnId });
  assert.deepEqual(
    [order.status, order.refundedP],
    ['returnRequested', rupees(100)],
  );
  assert.equal(await sale.stock(), 8);
});

test('a rejected return leaves the order as it was, and credits no second cashback', async () => {
  const { shopper, orderId, sendBack } = await deliver(BASKET);
  await sendBack();
  assert.equal(
    (await advanceOrder(ctx, { orderId, status: 'delivered' })).status,
    'returnRequested',
  );
  const order = await rejectReturn(ctx, {
    orderId,
    reason: 'The seal is broken',
  });
  assert.deepEqual(
    [order.status, order.refundedP, order.canReturn],
    ['delivered', 0, true],
  );
  assert.equal(order.returns[0].rejection, 'The seal is broken');
  assert.equal(await shopper.walletP(), rupees(210));
  await assert.rejects(receiveReturn(ctx, { orderId }), {
    code: 'returnNotOpen',
  });
});

test('a bad return is refused by its field, and changes nothing', async () => {
  const sale = await deliver(SOCKS);
  const [one] = sale.units(0, 1).lines;
  const badLines = [
    [],
    [one, one],
    [{ ...one, qty: 4 }],
    [{ ...one, qty: 0 }],
    [{ ...one, productId: sale.orderId }],
  ];
  for (const lines of badLines) {
    await assert.rejects(sale.sendBack({ lines }), {
      status: 400,
      field: /^lines/,
    });
  }
  await assert.rejects(sale.sendBack({ reason: '  ' }), {
    status: 400,
    field: 'reason',
  });
  await assert.rejects(sale.sendBack({ refundP: 1 }), {
    code: 'refundChanged',
    refundP: rupees(340),
  });
  assert.deepEqual((await sale.read()).returns, []);
});

test('an order that has not arrived cannot be returned', async () => {
  const sale = await sell(potli, SOCKS);
  await sale.advance('outForDelivery');
  await assert.rejects(sale.sendBack(), { code: 'notDelivered' });
});

test('Acceptance check 6: returns are open to the end of day 10, and closed on day 11', async () => {
  const sale = await deliver(SOCKS);
  const deliveredOn = istDay((await sale.read()).statusHistory.at(-1).at);
  const untilDay11S =
    (startOfIstDay(addDays(deliveredOn, 11)) - ctx.clock.now()) / 1000;
  await potli.advance(untilDay11S - MINUTE_S);
  assert.equal((await sale.read()).canReturn, true);
  await potli.advance(MINUTE_S);
  assert.equal((await sale.read()).canReturn, false);
  await assert.rejects(sale.sendBack(), { status: 409, code: 'returnsClosed' });
});
