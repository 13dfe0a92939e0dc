import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { everyItem, staffClient } from '../../../harness/staff.js';
import { MINUTE_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({ settings: { LOG_LEVEL: 'silent' } });
const [agent, admin] = await Promise.all([
  staffClient(potli),
  staffClient(potli, 'admin'),
]);
const [kettle] = await addProducts(potli, [
  { title: 'Kettle', priceP: 60_000 },
]);

const idsOf = items => items.map(({ id }) => id);

async function orderAt(status, options) {
  const shopper = await potli.shopper({ walletP: 120_000 });
  const lines = [{ productId: kettle.id, qty: 2 }];
  const order = await placeOrder(shopper, lines, {
    payMethod: 'wallet',
    ...options,
  });
  const path = `/orders/${order.id}`;
  if (status !== 'placed') {
    await potli.controls.post(`${path}/advance`, { status });
  }
  const logged = async () => (await agent.get(path)).actions;
  return { shopper, order, path, logged };
}

test('the queue to pack has addresses, puts the soonest due first, and pages without gaps', async () => {
  const standard = [];
  for (let made = 0; made < 21; made++) {
    standard.push((await orderAt('placed')).order);
  }
  const { order: fast } = await orderAt('placed', {
    deliveryType: 'oneDay',
    payMethod: 'cod',
  });
  const queue = await everyItem(agent, '/orders/queue', { status: 'placed' });
  assert.deepEqual(idsOf(queue), idsOf([fast, ...standard]));
  assert.deepEqual(queue[0].address, fast.address);
  assert.equal((await agent.get('/counts')).placed, 22);
});

test('an order is found by its number or its shopper’s mobile, as people type them', async () => {
  const { shopper, order } = await orderAt('placed');
  const digits = order.number.slice(3);
  const mobile = `+91 ${shopper.phone.slice(0, 5)}-${shopper.phone.slice(5)}`;
  for (const q of [
    order.number,
    digits,
    `#pt ${digits} `,
    `PT–${digits}`,
    order.id.toUpperCase(),
    mobile,
  ]) {
    assert.deepEqual(
      idsOf(await everyItem(agent, '/orders', { q })),
      [order.id],
      q,
    );
  }
  assert.deepEqual(await everyItem(agent, '/orders', { q: "%' or 1=1" }), []);
});

test('each step is logged once with who and when, and the shopper sees the tracking', async () => {
  const { shopper, path, logged } = await orderAt('placed');
  const step = body => agent.post(`${path}/advance`, body);
  await assert.rejects(step({ status: 'delivered' }), { status: 409 });
  await step({ status: 'packed' });
  await step({
    status: 'shipped',
    courier: ' Dak  Express ',
    trackingNumber: 'DX1',
  });
  await step({ status: 'shipped', trackingNumber: '\u200bDX2' });
  await step({ status: 'outForDelivery' });
  await Promise.all([
    step({ status: 'delivered' }),
    step({ status: 'delivered' }),
  ]);

  const seen = await shopper.get(path);
  assert.deepEqual(
    [seen.status, seen.courier, seen.trackingNumber],
    ['delivered', 'Dak Express', 'DX2'],
  );
  const actions = await logged();
  assert.deepEqual(
    actions.map(({ details }) => details.status),
    ['packed', 'shipped', 'shipped', 'outForDelivery', 'delivered'],
  );
  assert.ok(
    actions.every(
      ({ staffName, at }) => staffName === agent.name && at >= seen.placedAt,
    ),
  );
});

test('a wrong tracking number can be taken away', async () => {
  const { shopper, path } = await orderAt('packed');
  for (const trackingNumber of ['DX1', '']) {
    await agent.post(`${path}/advance`, {
      status: 'shipped',
      courier: 'Own rider',
      trackingNumber,
    });
    assert.equal((await shopper.get(path)).trackingNumber, trackingNumber);
  }
});

test('an action whose log entry cannot be written does not happen', async t => {
  const { shopper, path } = await orderAt('delivered');
  const { db } = potli.ctx;
  await db.run`alter table staff_actions add constraint broken check (false) not valid`;
  t.after(() => db.run`alter table staff_actions drop constraint broken`);
  const refund = { amountP: 100, reason: 'Dented', clientRequestId: 'one' };
  await assert.rejects(agent.post(`${path}/refund`, refund), { status: 500 });
  assert.equal(await shopper.walletP(), 0);
});

test('a failed delivery is refunded once', async () => {
  const { shopper, path, logged } = await orderAt('outForDelivery');
  const fail = reason => agent.post(`${path}/fail-delivery`, { reason });
  await assert.rejects(fail('  '), { status: 400, field: 'reason' });
  await Promise.all([fail('Door locked'), fail('Door locked')]);
  assert.equal(await shopper.walletP(), 120_000);
  assert.deepEqual(
    (await logged()).map(({ details }) => details),
    [{ reason: 'Door locked', restock: false, refundedP: 120_000 }],
  );
});

test('a decision on a return applies to that return, never to a later one', async () => {
  const { shopper, path, logged } = await orderAt('delivered');
  const lines = [{ productId: kettle.id, qty: 1 }];
  const ask = async () =>
    (
      await shopper.post(`${path}/return`, { reason: 'Leaks', lines })
    ).returns.at(-1).id;
  const first = await ask();
  await agent.post(`${path}/reject-return`, {
    returnId: first,
    reason: 'Used',
  });
  const second = await ask();
  await assert.rejects(
    agent.post(`${path}/receive-return`, { returnId: first }),
    { status: 409 },
  );
  await agent.post(`${path}/receive-return`, { returnId: second });
  await agent.post(`${path}/receive-return`, { returnId: second });
  assert.equal(await shopper.walletP(), 60_000);
  assert.deepEqual(
    (await logged()).map(({ action }) => action),
    ['order.returnRejected', 'order.returnReceived'],
  );
});

test('a guarantee refund that is retried pays once, and never more than was paid', async () => {
  const { shopper, path, logged } = await orderAt('delivered');
  const request = {
    amountP: 70_000,
    refundableP: 120_000,
    reason: 'Dented',
    clientRequestId: 'one',
  };
  const refund = changes =>
    agent.post(`${path}/refund`, { ...request, ...changes });
  await Promise.all([refund(), refund(), refund()]);
  await assert.rejects(refund({ amountP: 100 }), { code: 'requestIdReused' });
  await assert.rejects(refund({ clientRequestId: 'two' }), {
    code: 'refundTooLarge',
    refundableP: 50_000,
  });
  for (const amountP of [0, -1, 1.5, '100', 1e30]) {
    await assert.rejects(refund({ amountP }), {
      status: 400,
      field: 'amountP',
    });
  }
  assert.equal(await shopper.walletP(), 70_000);
  assert.equal((await logged()).length, 1);
});

test('of two agents who settle the same claim at once, one is stopped', async () => {
  const { shopper, path } = await orderAt('delivered');
  const settle = staff =>
    staff.send('POST', `${path}/refund`, {
      amountP: 20_000,
      refundableP: 120_000,
      reason: 'Dented',
      clientRequestId: randomUUID(),
    });
  const replies = await Promise.all([settle(agent), settle(admin)]);
  assert.deepEqual(replies.map(({ body }) => body.code).sort(), [
    'refundableChanged',
    undefined,
  ]);
  assert.equal(await shopper.walletP(), 20_000);
});

test('tickets come longest waiting first, and a page continues past one that was answered', async () => {
  const tickets = [];
  for (let made = 0; made < 22; made++) {
    const shopper = await potli.shopper();
    tickets.push({
      shopper,
      ...(await shopper.post('/tickets', { text: `Question ${made}` })),
    });
  }
  const [first, ...rest] = tickets;
  await potli.advance(10 * MINUTE_S);
  await agent.post(`/tickets/${first.id}/reply`, { text: 'Which one?' });
  await first.shopper.post(`/tickets/${first.id}/messages`, {
    text: 'The red one',
  });
  assert.deepEqual(
    idsOf(await everyItem(agent, '/tickets/waiting')),
    idsOf([...rest, first]),
  );

  const { items, nextCursor } = await agent.get('/tickets/waiting');
  assert.ok(items[0].waitedS >= 10 * MINUTE_S);
  await agent.post(`/tickets/${items.at(-1).id}/reply`, { text: 'Done' });
  const next = await agent.get(`/tickets/waiting?cursor=${nextCursor}`);
  assert.deepEqual(idsOf(next.items), idsOf([rest.at(-1), first]));
  await assert.rejects(agent.get('/tickets/waiting?cursor=soon'), {
    status: 400,
    field: 'cursor',
  });
});

test('a ticket comes with its order and payments; replying and closing are logged once', async () => {
  const { shopper, order } = await orderAt('shipped');
  const { id } = await shopper.post('/tickets', {
    orderId: order.id,
    text: 'Where is it?',
  });
  const path = `/tickets/${id}`;
  const ticket = await agent.get(path);
  assert.deepEqual(
    [ticket.shopper.phone, ticket.order.number, idsOf(ticket.payments)],
    [shopper.phone, order.number, [order.paymentId]],
  );

  const reply = () =>
    agent.post(`${path}/reply`, { text: 'On its way', clientRequestId: 'one' });
  const close = () => agent.post(`${path}/close`);
  await Promise.all([reply(), reply()]);
  await Promise.all([close(), close()]);
  const { messages } = await shopper.get(path);
  assert.deepEqual(
    messages.slice(1).map(sent => [sent.agent, sent.text]),
    [['Imran', 'On its way']],
  );
  assert.deepEqual(
    idsOf(await everyItem(agent, '/tickets', { status: 'closed' })),
    [id],
  );
  const log = await everyItem(admin, '/actions', { staffId: agent.id });
  assert.deepEqual(
    log.filter(({ subjectId }) => subjectId === id).map(({ action }) => action),
    ['ticket.closed', 'ticket.answered'],
  );
});
