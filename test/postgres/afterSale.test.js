import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { BASKET, listenToHub, sell } from '../../harness/afterSale.js';
import { giveEmail } from '../../harness/email.js';
import { placeOrder } from '../../harness/orders.js';
import { staffClient } from '../../harness/staff.js';
import { rupees } from '../../rules/money.js';
import {
  advanceOrder,
  receiveReturn,
} from '../../server/domains/commerce/index.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const other = await potli.addServer();
const { ctx } = potli;

const tenTimes = work => Promise.all(Array.from({ length: 10 }, work));

test('the hub tells of a change, and of a sign-out, made in another process', async t => {
  const { shopper, orderId, advance } = await sell(potli, BASKET);
  const hub = await listenToHub(other.url, () => shopper.accessToken);
  t.after(hub.stop);
  const [change] = await Promise.all([
    hub.next('orderStatus'),
    advance('packed'),
  ]);
  assert.deepEqual([change.orderId, change.status], [orderId, 'packed']);
  await Promise.all([hub.next('closed'), shopper.post('/auth/sign-out')]);
});

test('cancelling while staff ship ends as one or the other', () =>
  tenTimes(async () => {
    const sale = await sell(potli, BASKET);
    const { orderId } = sale;
    await sale.advance('packed');
    const [cancel, ship] = await Promise.allSettled([
      sale.shopper.at(other.url).post(`/orders/${orderId}/cancel`),
      advanceOrder(ctx, { orderId, status: 'shipped' }),
    ]);
    assert.notEqual(cancel.status, ship.status);
    assert.equal((cancel.reason ?? ship.reason).status, 409);
    const { status, refundedP } = await sale.read();
    assert.deepEqual(
      [status, refundedP, await sale.stock()],
      cancel.value ? ['cancelled', rupees(2100), 10] : ['shipped', 0, 8],
    );
  }));

test('a return and two guarantee refunds at once give back no more than was paid', () =>
  tenTimes(async () => {
    const sale = await sell(potli, BASKET);
    await sale.advance('returnRequested');
    await Promise.allSettled([
      sale.guarantee(rupees(1000)),
      receiveReturn(ctx, { orderId: sale.orderId }),
      sale.guarantee(rupees(1000)),
    ]);
    const { status, refundedP } = await sale.read();
    assert.deepEqual([status, refundedP], ['refunded', rupees(1890)]);
  }));

test('mail and pushes sent by another process reach the inboxes', async t => {
  const { shopper, orderId, advance } = await sell(potli, BASKET);
  await advance('packed');
  await giveEmail(potli, shopper, 'far@example.com');
  await ctx.jobs.stop();
  t.after(() => ctx.jobs.start());
  await advanceOrder(ctx, { orderId, status: 'shipped' });
  await shopper.at(other.url).post('/clock-moved');
  for (const inbox of [
    '/mail?to=far@example.com',
    `/push?phone=${shopper.phone}`,
  ]) {
    assert.match(
      (await potli.controls.get(inbox)).items[0].text,
      /has shipped/,
    );
  }
});

test('two processes number invoices with no gap or repeat, and no checkout waits for a number', async () => {
  const packer = await staffClient(potli, 'packer');
  const sales = await tenTimes(async () => {
    const sale = await sell(potli, BASKET);
    await sale.advance('packed');
    return sale;
  });
  const [first, ...rest] = sales;
  const events = new EventEmitter();
  const holding = ctx.db.transaction(async () => {
    await advanceOrder(ctx, { orderId: first.orderId, status: 'shipped' });
    events.emit('numbered');
    await once(events, 'checkedOut');
  });
  await once(events, 'numbered');
  await placeOrder((await potli.shopper()).at(other.url), first.lines);
  events.emit('checkedOut');
  await Promise.all([
    holding,
    ...rest.map(({ orderId }, place) =>
      packer
        .at(place % 2 ? other.url : potli.urls.api)
        .post(`/orders/${orderId}/advance`, { status: 'shipped' }),
    ),
  ]);
  const invoices = (
    await Promise.all(sales.map(sale => sale.invoices()))
  ).flat();
  const serials = invoices
    .map(({ number }) => Number(number.slice(-7)))
    .sort((a, b) => a - b);
  assert.deepEqual(
    serials,
    sales.map((_sale, place) => serials[0] + place),
  );
});
