import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BASKET, listenToHub, sell } from '../../harness/afterSale.js';
import { addCoupon } from '../../harness/coupons.js';
import { giveEmail } from '../../harness/email.js';
import { eventually } from '../../harness/eventually.js';
import { orderRequest, placeOrder, startOrder } from '../../harness/orders.js';
import { addDeal, addProducts } from '../../harness/products.js';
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

test('staff write off an order while a shopper checks out again with its deal and coupon, and both get through', async () => {
  const agent = await staffClient(potli);
  const goods = await addProducts(potli, [{ priceP: rupees(900) }]);
  await addDeal(potli, { productId: goods[0].id, priceP: rupees(700) });
  const { code: coupon } = await addCoupon(potli, { percent: 10, maxUses: 5 });
  const [first, second] = [await potli.shopper(), await potli.shopper()];
  const lost = await placeOrder(first, goods, { coupon, payMethod: 'cod' });
  await startOrder(second, goods, { coupon });
  const again = await orderRequest(second);
  const untilWaiting = count =>
    eventually(async () =>
      assert.equal(
        await ctx.db.run`
          select from pg_locks where not granted and pid in (
            select pid from pg_locks join pg_database d on d.oid = database where datname = current_database())`,
        count,
      ),
    );

  const racing = await ctx.db.transaction(async () => {
    await ctx.db
      .run`select from coupons where code = ${coupon} for no key update`;
    const ordering = second.post('/orders', again);
    await untilWaiting(1);
    const writingOff = agent.post(`/orders/${lost.id}/fail-delivery`, {
      reason: 'Lost',
    });
    await untilWaiting(2);
    return [ordering, writingOff];
  });
  assert.deepEqual(
    (await Promise.all(racing)).map(({ status }) => status),
    ['awaitingPayment', 'cancelled'],
  );
});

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

const tenPacked = () =>
  tenTimes(async () => {
    const sale = await sell(potli, BASKET);
    await sale.advance('packed');
    return sale;
  });

test('no checkout waits while an invoice number is being taken', async () => {
  const { orderId, lines, advance } = await sell(potli, BASKET);
  await advance('packed');
  const buyer = (await potli.shopper()).at(other.url);
  const order = await ctx.db.transaction(async () => {
    await advanceOrder(ctx, { orderId, status: 'shipped' });
    return placeOrder(buyer, lines, { payMethod: 'cod' });
  });
  assert.equal(order.status, 'placed');
});

test('invoice numbers have no gap or repeat across processes, even when one is killed', async () => {
  const packer = await staffClient(potli, 'packer');
  const doomed = await potli.addServer();
  const sales = [...(await tenPacked()), ...(await tenPacked())];
  const ids = sales.map(sale => sale.orderId);
  const ship = (url, orderIds) =>
    packer
      .at(url)
      .post('/orders/advance', { orderIds, status: 'shipped', courier: 'Dak' });

  const firstShipped = new Promise(resolve =>
    ctx.db.subscribe(
      'orderStatus',
      ({ status }) => status === 'shipped' && resolve(),
    ),
  );
  await Promise.allSettled([
    ...ids.map(id => ship(doomed.url, [id])),
    firstShipped.then(() => doomed.stop('SIGKILL')),
  ]);
  await Promise.all([
    ship(potli.urls.api, ids),
    ship(other.url, ids.toReversed()),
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
