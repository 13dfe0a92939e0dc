import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S } from '../../../rules/time.js';
import { pageCountOf } from '../../support/pdf.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const [packer, agent] = await Promise.all(
  ['packer', 'agent'].map(role => staffClient(potli, role)),
);

const JARS = [{ title: 'Pickle jar', priceP: rupees(600), qty: 3 }];

async function saleAt(status) {
  const sale = await sell(potli, JARS);
  const { returns } = await sale.advance(status);
  const act = (name, body) =>
    agent.post(`/orders/${sale.orderId}/${name}`, {
      reason: 'Cracked',
      returnId: returns[0]?.id,
      ...body,
    });
  return { ...sale, act };
}

const print = (paper, sales) =>
  fetch(`${potli.urls.api}/staff/orders/print`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${packer.token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ paper, orderIds: sales.map(sale => sale.orderId) }),
  });

test('a whole queue is advanced, with a line for each order that could not be', async () => {
  const [fine, cancelled, changed] = [
    await saleAt('packed'),
    await saleAt('packed'),
    await saleAt('packed'),
  ];
  const { items: orderIds } = await packer.get(
    '/orders/queue/ids?status=packed',
  );
  await cancelled.cancel();
  await changed.cancel(changed.units(0, 1));
  const ship = courier =>
    packer.post('/orders/advance', {
      orderIds,
      from: 'packed',
      status: 'shipped',
      courier,
    });

  assert.equal((await ship('')).refused[0].code, 'noCourier');
  const { changedIds, refused } = await ship('Dak Express');
  assert.deepEqual(changedIds, [fine.orderId]);
  assert.deepEqual(
    refused.map(({ number, code }) => [number, code]),
    [
      [cancelled.order.number, 'wrongOrderStatus'],
      [changed.order.number, 'needsRepacking'],
    ],
  );
  const { courier, actions } = await agent.get(`/orders/${fine.orderId}`);
  assert.deepEqual([courier, actions.length], ['Dak Express', 1]);
});

test('units cancelled after the pick list was printed hold the parcel back', async () => {
  const sales = [await saleAt('placed'), await saleAt('placed')];
  const [before, after] = sales;
  await before.cancel(before.units(0, 1));
  await potli.advance(1);
  await (await print('pickList', sales)).arrayBuffer();
  await after.cancel(after.units(0, 1));
  const orderIds = sales.map(sale => sale.orderId);
  await packer.post('/orders/advance', { orderIds, status: 'packed' });
  const { changedIds, refused } = await packer.post('/orders/advance', {
    orderIds,
    status: 'shipped',
    courier: 'Dak Express',
  });
  assert.deepEqual(
    [changedIds, refused.map(({ code }) => code)],
    [[before.orderId], ['needsRepacking']],
  );
});

test('a step is refused when units were cancelled while its form was open', async () => {
  const sale = await saleAt('placed');
  const pack = units =>
    packer.post(`/orders/${sale.orderId}/advance`, { status: 'packed', units });
  await sale.cancel(sale.units(0, 1));
  await assert.rejects(pack(3), { code: 'totalChanged' });
  assert.equal((await pack(2)).status, 'packed');
});

test('each paper is one PDF, without the orders that it does not apply to', async () => {
  const sales = [
    await saleAt('packed'),
    await saleAt('shipped'),
    await saleAt('shipped'),
    await saleAt('cancelled'),
  ];
  assert.equal(await pageCountOf(await print('pickList', sales)), 2);
  assert.equal(await pageCountOf(await print('labels', sales)), 3);
  assert.equal(await pageCountOf(await print('invoices', sales)), 2);
  const refusal = await print('invoices', sales.slice(0, 1));
  assert.equal((await refusal.json()).code, 'nothingToPrint');
});

test('the longest address and tracking still make one label', async () => {
  const sale = await saleAt('packed');
  const long = length => 'Wide Mansion '.repeat(20).slice(0, length);
  const address = {
    name: long(80),
    line1: long(200),
    line2: long(200),
    city: long(80),
  };
  await potli.ctx.db.run`
    update orders set address = address || ${JSON.stringify(address)}::text::jsonb where id = ${sale.orderId}`;
  for (const trackingNumber of ['EE123456789IN', long(60), 'डाक 12']) {
    await sale.act('advance', {
      status: 'shipped',
      courier: long(60),
      trackingNumber,
    });
    assert.equal(await pageCountOf(await print('labels', [sale])), 1);
  }
});

test('of two staff who mark one order shipped, the second is told and changes nothing', async () => {
  const sale = await saleAt('packed');
  const ship = (courier, trackingNumber) =>
    sale.act('advance', {
      from: 'packed',
      status: 'shipped',
      courier,
      trackingNumber,
    });
  await ship('Dak Express', 'DX42');
  await assert.rejects(ship('Own rider', ''), {
    status: 409,
    message: /Imran Shaikh has marked it shipped \(Dak Express DX42\)/,
  });
  assert.equal((await sale.read()).trackingNumber, 'DX42');
});

test('of two agents who cancel the same missing unit, the second is stopped', async () => {
  const sale = await saleAt('placed');
  const cancel = clientRequestId =>
    sale.act('cancel-lines', {
      ...sale.units(0, 1),
      totalP: rupees(1800),
      clientRequestId,
    });
  await cancel('first');
  assert.equal((await cancel('first')).actions.length, 1);
  await assert.rejects(cancel('second'), { code: 'totalChanged' });
  assert.equal(await sale.spentAtBankP(), rupees(1200));
});

const WAYS_BACK = {
  'receive-return': 'returnRequested',
  'fail-delivery': 'shipped',
  'cancel-lines': 'placed',
  refund: 'placed',
};

for (const [name, status] of Object.entries(WAYS_BACK)) {
  test(`${name} puts on sale only what staff say can be sold`, async () => {
    async function restocked(choiceFor) {
      const sale = await saleAt(status);
      await sale.act(name, {
        ...(name === 'refund'
          ? { amountP: sale.order.totalP }
          : { lines: sale.lines }),
        clientRequestId: 'one',
        ...choiceFor(sale),
      });
      return (await sale.stock()) - 7;
    }
    const allBut = qty => sale => ({
      restock: true,
      writeOff: sale.units(0, qty).lines,
    });
    assert.equal(await restocked(() => ({})), 0);
    assert.equal(await restocked(() => ({ restock: true })), 3);
    assert.equal(await restocked(allBut(1)), 2);
    await assert.rejects(restocked(allBut(4)), { field: 'writeOff' });
  });
}

test('a packer sees no payments and cannot refund', async () => {
  const sale = await saleAt('placed');
  await sale.act('cancel-lines', {
    ...sale.units(0, 1),
    clientRequestId: 'one',
  });
  const path = `/orders/${sale.orderId}`;
  const pages = [
    await packer.post(`${path}/advance`, { status: 'packed' }),
    ...(await Promise.all(
      [path, '/orders', '/counts'].map(each => packer.get(each)),
    )),
  ];
  assert.doesNotMatch(
    JSON.stringify(pages),
    /"(payments|paymentId|refunds|paidP|refundP|walletBalancePaise|problems)"/,
  );
  for (const name of Object.keys(WAYS_BACK)) {
    await assert.rejects(packer.post(`${path}/${name}`), { status: 403 });
  }
  await assert.rejects(packer.get('/payments'), { status: 403 });
});

test('the console’s lists say “partly refunded” and “late” as the shopper’s order does', async () => {
  const [kept, stuck] = [
    await saleAt('delivered'),
    await saleAt('outForDelivery'),
  ];
  await kept.sendBack({
    ...kept.units(0, 1),
    reason: 'टूटा या ख़राब',
    reasonCode: 'damaged',
  });
  assert.equal(
    (await kept.advance('refunded')).returns[0].reasonCode,
    'damaged',
  );
  await potli.advance(10 * DAY_S);
  const staff = await staffClient(potli);
  for (const [sale, flags] of [
    [kept, [true, false]],
    [stuck, [false, true]],
  ]) {
    const { items } = await staff.get(`/orders?q=${sale.order.number}`);
    for (const { isPartlyRefunded, isLate } of [items[0], await sale.read()]) {
      assert.deepEqual([isPartlyRefunded, isLate], flags);
    }
  }
});
