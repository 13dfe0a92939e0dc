import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { skipTo } from '../../../harness/monthEnd.js';
import { payFor, startOrder } from '../../../harness/orders.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { addDays, istDay } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const sellAt = (price, how) =>
  sell(potli, [{ title: `Item at ${price}`, priceP: rupees(price) }], how);

test('the overview sets today beside the same hours a week ago, and counts the work that is late', async () => {
  const weekAgo = addDays(istDay(potli.ctx.clock.now()), 1);
  const today = addDays(weekAgo, 7);
  await skipTo(potli, `${weekAgo}T00:05+05:30`);
  const { shopper, orderId } = await sellAt(500, { deliveryType: 'standard' });
  await shopper.post('/tickets', { orderId, text: 'When will it come?' });
  await skipTo(potli, `${weekAgo}T18:00+05:30`);
  await (await sellAt(600)).advance('shipped');

  await skipTo(potli, `${today}T02:00+05:30`);
  await sellAt(700, { payMethod: 'cod' });
  await sellAt(800, { payMethod: 'card', walletP: rupees(50) });
  await (await sellAt(900)).cancel();
  const unpaid = await sellAt(1000, { place: startOrder });
  const { id: paymentId } = await payFor(unpaid.shopper, unpaid.order);
  await potli.bank.post('/answer', { paymentId, outcome: 'declined' });

  const overview = await (await staffClient(potli, 'admin')).get('/overview');
  assert.deepEqual(overview.today, {
    orders: 2,
    salesP: rupees(1500),
    payments: [
      { method: 'upi', attempts: 2, successes: 1 },
      { method: 'card', attempts: 1, successes: 1 },
    ],
  });
  assert.equal(overview.weekAgo.salesP, rupees(500));
  assert.equal(overview.days.length, 30);
  assert.deepEqual(
    overview.days.filter(({ orders }) => orders > 0),
    [
      { day: weekAgo, orders: 2, salesP: rupees(1100) },
      { day: today, orders: 2, salesP: rupees(1500) },
    ],
  );
  assert.deepEqual(overview.methods, [
    { method: 'card', salesP: rupees(750) },
    { method: 'cod', salesP: rupees(700) },
    { method: 'wallet', salesP: rupees(50) },
  ]);
  assert.deepEqual(
    overview.products.map(({ title }) => title),
    ['Item at 800', 'Item at 700'],
  );
  const { toPack, onTheWay, tickets } = overview.work;
  assert.deepEqual(
    [toPack, onTheWay, tickets],
    [
      { waiting: 3, late: 1 },
      { waiting: 1, late: 1 },
      { waiting: 1, late: 1 },
    ],
  );
});
