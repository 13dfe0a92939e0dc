import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import { placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { sendMoney, startTransfer } from '../../../harness/transfers.js';
import { addDays, DAY_S, istDay, MINUTE_S } from '../../../rules/time.js';
import { refundUnderGuarantee } from '../../../server/domains/commerce/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const startTopUp = (shopper, amountP, method = 'upi') =>
  shopper.pay({ purpose: 'addMoney', amountP, method });

async function topUp(...request) {
  const { id } = await startTopUp(...request);
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
}

const groceries = await addProducts(potli, [
  { priceP: 210_000, isGrocery: true },
]);

/** Pays ₹2,100 in cash, and gets ₹210 of cashback and a ₹50 refund. Gives the payment's title. */
async function buyWithRefund(shopper) {
  const order = await placeOrder(shopper, groceries, { payMethod: 'cod' });
  await advanceTo(potli, order, 'delivered');
  await refundUnderGuarantee(potli.ctx, {
    orderId: order.id,
    amountP: 5000,
    reason: 'Torn bag',
    clientRequestId: order.id,
  });
  return `Order ${order.number}`;
}

async function readAll(shopper, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await shopper.get(`${path}?${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor && `cursor=${page.nextCursor}`;
  } while (cursor);
  return items;
}

test('top-ups, by any bank method and even all at once, stop at ₹10,000.00', async () => {
  const shopper = await potli.shopper({ walletP: 100_000 });
  for (const method of ['upi', 'card', 'netbanking']) {
    await topUp(shopper, 100_000, method);
  }
  assert.deepEqual(await shopper.get('/wallet'), {
    balanceP: 400_000,
    roomP: 600_000,
    limitP: 1_000_000,
  });
  await assert.rejects(startTopUp(shopper, 600_001), {
    status: 409,
    code: 'walletLimit',
    roomP: 600_000,
  });
  const tries = await Promise.allSettled(
    [1, 2, 3].map(() => topUp(shopper, 600_000)),
  );
  assert.equal(tries.filter(({ status }) => status === 'fulfilled').length, 1);
  assert.equal(await shopper.walletP(), 1_000_000);
});

test('a top-up that timed out keeps its room until the bank answers, since it may yet be credited', async () => {
  const shopper = await potli.shopper();
  const answer = ({ id }, outcome) =>
    potli.bank.post('/answer', { paymentId: id, outcome });
  const late = await startTopUp(shopper, 600_000);
  const lost = await startTopUp(shopper, 400_000);
  await potli.advance(6 * MINUTE_S);
  await assert.rejects(startTopUp(shopper, 1), { code: 'walletLimit' });
  await answer(late, 'success');
  await answer(lost, 'declined');
  const { balanceP, roomP } = await shopper.get('/wallet');
  assert.deepEqual([balanceP, roomP], [600_000, 400_000]);
});

test('a cancelled top-up gives its room back, and refunds and cashback land in a full wallet', async () => {
  const shopper = await potli.shopper();
  const { id } = await startTopUp(shopper, 1_000_000);
  assert.equal((await shopper.get('/wallet')).roomP, 0);
  await shopper.post(`/payments/${id}/cancel`);
  await topUp(shopper, 1_000_000);
  await buyWithRefund(shopper);
  assert.deepEqual(await shopper.get('/wallet'), {
    balanceP: 1_026_000,
    roomP: 0,
    limitP: 1_000_000,
  });
});

test('pages miss and repeat nothing, even when everything happened at one moment', async t => {
  const shopper = await potli.shopper();
  const moment = potli.ctx.clock.now();
  t.mock.method(potli.ctx.clock, 'now', () => moment);
  for (let n = 0; n < 11; n++) {
    await buyWithRefund(shopper);
  }
  const history = await readAll(shopper, '/transactions');
  assert.deepEqual(
    [history.length, new Set(history.map(({ id }) => id)).size],
    [33, 33],
  );

  const statement = (await readAll(shopper, '/wallet/statement')).reverse();
  let balanceP = 0;
  for (const entry of statement) {
    balanceP += entry.amountP;
    assert.equal(entry.balanceP, balanceP);
    assert.match(entry.title, /^Order/);
  }
  assert.deepEqual([statement.length, balanceP], [22, await shopper.walletP()]);
});

test('the history is filtered and searched', async () => {
  const shopper = await potli.shopper();
  const order = await buyWithRefund(shopper);
  await potli.advance(3 * DAY_S);
  const { transfer } = await sendMoney(potli, shopper, {
    amountP: 245_000,
    note: 'कूर्ग trip, 50% share',
  });
  await sendMoney(
    potli,
    shopper,
    { payeeVpa: 'kabir@ybl' },
    { outcome: 'declined' },
  );
  await startTransfer(shopper, { payeeVpa: 'zoya@ybl' });
  const { upiRef, createdAt } = await shopper.get(`/transfers/${transfer.id}`);
  const yesterday = addDays(istDay(createdAt), -1);
  const rohan = ['payment Rohan Kulkarni'];
  const basket = [`cashback ${order}`, `payment ${order}`, `refund ${order}`];
  const transfers = ['payment Kabir', ...rohan, 'payment Zoya'];
  const expected = [
    [{ type: 'transfer' }, transfers],
    [{ type: 'refund' }, [`refund ${order}`]],
    [{ type: 'cashback' }, [`cashback ${order}`]],
    [{ status: 'failed' }, ['payment Kabir']],
    [{ status: 'pending' }, ['payment Zoya']],
    [{ status: 'success', type: 'transfer' }, rohan],
    [{ from: yesterday }, transfers],
    [{ to: yesterday }, basket],
    [{ q: 'pt-' }, basket],
    ...['kulk roh', '@tamra', 'कूर्ग', '₹ 2,450', 'Rs.2450.00', '%', upiRef].map(
      q => [{ q }, rohan],
    ),
    ...['_', '\\', "'; --"].map(q => [{ q }, []]),
  ];
  for (const [filters, titles] of expected) {
    const { items } = await shopper.get(
      `/transactions?${new URLSearchParams(filters)}`,
    );
    assert.deepEqual(
      items.map(({ kind, title }) => `${kind} ${title}`).sort(),
      titles,
      JSON.stringify(filters),
    );
  }
  assert.deepEqual(
    (await (await potli.shopper()).get(`/transactions?q=${upiRef}`)).items,
    [],
  );
});

test('every payment is under a status, and a timed-out one under Pending too', async () => {
  const shopper = await potli.shopper();
  const order = await placeOrder(shopper, groceries);
  await shopper.post(`/orders/${order.id}/cancel`);
  await sendMoney(potli, shopper, {}, { outcome: 'silent' });
  await potli.advance(6 * MINUTE_S);
  const listed = async status =>
    (await shopper.get(`/transactions?status=${status}`)).items
      .filter(({ kind }) => kind === 'payment')
      .map(item => [item.purpose, item.subject, item.status]);
  const timedOut = [['transfer', {}, 'failed']];
  assert.deepEqual(await listed('success'), []);
  assert.deepEqual(await listed('pending'), timedOut);
  assert.deepEqual(await listed('failed'), timedOut);
  assert.deepEqual(await listed('refunded'), [
    ['order', { number: order.number }, 'refunded'],
  ]);
});

test('a bad filter or cursor is refused by name', async () => {
  const shopper = await potli.shopper();
  const bad = [
    ['from', '2027-02-30'],
    ['to', '9999-12-31'],
    ['status', 'lost'],
    ['cursor', '1_2'],
    ['q', '%00'],
  ];
  for (const [field, value] of bad) {
    await assert.rejects(shopper.get(`/transactions?${field}=${value}`), {
      status: 400,
      field,
    });
  }
  await assert.rejects(shopper.get('/wallet/statement?cursor=1e30'), {
    status: 400,
    field: 'cursor',
  });
});
