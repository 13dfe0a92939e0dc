import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { advanceTo } from '../../../harness/afterSale.js';
import { placeOrder, startOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import {
  receiveMoney,
  sendMoney,
  startTransfer,
} from '../../../harness/transfers.js';
import { paiseFromDecimal, sumOf } from '../../../rules/money.js';
import { daysOfMonth } from '../../../rules/months.js';
import { addDays, DAY_S, istDay, MINUTE_S } from '../../../rules/time.js';
import { refundUnderGuarantee } from '../../../server/domains/commerce/index.js';
import { LATEST_ROWS } from '../../../server/domains/money/history/history.js';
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

const found = async (shopper, q) =>
  (await shopper.get(`/transactions?${new URLSearchParams({ q })}`)).items;

test('a payment by wallet and UPI gives both parts, and either amount finds it', async () => {
  const shopper = await potli.shopper({ walletP: 33_325 });
  const order = await startOrder(shopper, groceries, { payMethod: 'upi' });
  const { id } = await shopper.pay({
    purpose: 'order',
    refId: order.id,
    amountP: 210_000,
    walletP: 33_325,
    method: 'upi',
  });
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  for (const q of ['333.25 order', '1,766.75', '2100.00', 'wallet upi order']) {
    const rows = await found(shopper, q);
    assert.deepEqual(
      rows.map(row => [row.paymentId, row.walletP]),
      [[id, 33_325]],
      q,
    );
  }
});

test('a word that rows show finds them, in either language', async () => {
  const shopper = await potli.shopper();
  await buyWithRefund(shopper);
  await topUp(shopper, 10_000);
  await sendMoney(potli, shopper, {}, { outcome: 'declined' });
  await receiveMoney(potli, shopper);
  const inWallet = ['addMoney', 'cashback', 'refund'];
  const expected = {
    refund: ['refund'],
    रिफंड: ['refund'],
    wallet: inWallet,
    वॉलेट: inWallet,
    ऑर्डर: ['cashback', 'order', 'refund'],
    'failed rohan': ['transfer'],
    'received cricket': ['received'],
    ransf: [],
  };
  for (const [q, types] of Object.entries(expected)) {
    const rows = await found(shopper, q);
    assert.deepEqual(
      rows
        .map(({ kind, purpose }) => (kind === 'payment' ? purpose : kind))
        .sort(),
      types,
      q,
    );
  }
});

async function statementOf({ accessToken }, period) {
  const reply = await fetch(
    `${potli.urls.api}/transactions/statement?${new URLSearchParams(period)}`,
    {
      headers: { authorization: `Bearer ${accessToken}` },
    },
  );
  return parse(await reply.text(), { columns: true, bom: true });
}

test('each month totals the money that moved, as its statement does, whose cells stay text', async () => {
  const shopper = await potli.shopper();
  await buyWithRefund(shopper);
  await topUp(shopper, 10_000);
  await sendMoney(potli, shopper);
  await sendMoney(potli, shopper, {}, { outcome: 'debitedThenFailed' });
  await receiveMoney(potli, shopper, {
    payerName: '=1+1',
    note: '@SUM(A1), "चाय"',
  });
  const { items } = await shopper.get('/transactions/months');
  assert.deepEqual(
    items.map(({ inP, outP }) => [inP, outP]),
    [[146_000, 235_050], ...Array(5).fill([0, 0])],
  );
  const rows = await statementOf(shopper, daysOfMonth(items[0].month));
  const total = column =>
    sumOf(rows, row => paiseFromDecimal(row[column] || '0'));
  assert.deepEqual(
    [rows.length, total('Money in'), total('Money out')],
    [7, 146_000, 235_050],
  );
  assert.deepEqual(
    [rows[0].Details, rows[0].Note],
    ["'=1+1", `'@SUM(A1), "चाय"`],
  );
  assert.match(rows[0].Reference, /^'\d{12}$/);
  await assert.rejects(
    shopper.get('/transactions/statement?from=2025-01-01&to=2026-01-02'),
    { status: 400, field: 'to' },
  );
  assert.deepEqual(
    await potli.ctx.db.many`select * from month_totals order by 1, 2`,
    await potli.ctx.db.many`select * from recounted_month_totals order by 1, 2`,
  );
});

test('a long history is searched newest first, and totalled and written out by Indian months', async () => {
  const shopper = await potli.shopper();
  await potli.ctx.db.run`
    insert into received_transfers (user_id, id, payer_name, payer_vpa, account, vpa, amount_p, note, created_at)
    select ${shopper.userId}, gen_random_uuid(), 'Lata Nair', 'lata@ybl', '', '', 100, n,
      timestamptz '2025-03-01 00:00+05:30' + n * interval '1 minute'
    from generate_series(-1, ${LATEST_ROWS}::integer) as n`;
  assert.equal((await found(shopper, 'lata'))[0].note, String(LATEST_ROWS));
  assert.deepEqual(
    (await found(shopper, 'lata -1')).map(({ note }) => note),
    ['-1'],
  );
  assert.deepEqual(
    (await shopper.get('/transactions/months')).items.slice(-2),
    [
      { month: '2025-03', inP: 100 * (LATEST_ROWS + 1), outP: 0 },
      { month: '2025-02', inP: 100, outP: 0 },
    ],
  );
  assert.equal(
    (await statementOf(shopper, daysOfMonth('2025-03'))).length,
    LATEST_ROWS + 1,
  );
});
