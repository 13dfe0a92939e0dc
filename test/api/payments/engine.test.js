import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { placeOrder } from '../../../harness/orders.js';
import { orderEvent, sendEvent } from '../../../harness/partnerEvents.js';
import { addProducts } from '../../../harness/products.js';
import { DAY_S, HOUR_S } from '../../../rules/time.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { potliForTests } from '../../support/suite.js';
import { recordPayment } from '../../../server/domains/money/payments/record.js';

const potli = await potliForTests();
const { bank } = potli;
afterEach(() => bank.post('/behaviour', {}));

const TOP_UP = { purpose: 'addMoney', amountP: 199_010, method: 'upi' };

async function startTopUp(request) {
  const shopper = await potli.shopper();
  const payment = await shopper.pay({ ...TOP_UP, ...request });
  return {
    shopper,
    payment,
    answer: (outcome, more) =>
      bank.post('/answer', { paymentId: payment.id, outcome, ...more }),
    read: () => shopper.get(`/payments/${payment.id}`),
    bankItems: async () =>
      (await bank.get(`/statement?phone=${shopper.phone}`)).items.map(
        item => item.amountP,
      ),
  };
}

const callBack = (payment, status, headers) =>
  sendEvent(potli, 'gateway', orderEvent(payment, status), headers);

const forgetDifferences = () => potli.ctx.db.run`delete from bank_differences`;

test('only the bank’s success credits, to the paisa, however often it is told', async () => {
  await bank.post('/behaviour', { repeatedCallbacks: 1 });
  const { shopper, payment, answer, read, bankItems } = await startTopUp();
  assert.equal(payment.status, 'pending');
  assert.ok(payment.nextAction.url.startsWith(potli.urls.bank));
  assert.equal(await shopper.walletP(), 0);
  await answer('success');
  await answer('success');
  await potli.advance(HOUR_S);
  assert.equal((await read()).status, 'success');
  assert.match((await read()).gatewayRef, /^\d{12}$/);
  assert.equal(await shopper.walletP(), 199_010);
  assert.deepEqual(await bankItems(), [-199_010]);
});

test('one request sent ten times at once makes one payment', async () => {
  const shopper = await potli.shopper();
  const request = { ...TOP_UP, clientRequestId: 'same' };
  const payments = await Promise.all(
    Array.from({ length: 10 }, () => shopper.pay(request)),
  );
  assert.equal(new Set(payments.map(({ id }) => id)).size, 1);
  await assert.rejects(shopper.pay({ ...request, amountP: 100 }), {
    status: 409,
    code: 'requestIdReused',
  });
  assert.equal((await shopper.get('/payments')).items.length, 1);
});

test('a debit that ends in failure is reversed, and the wallet is unchanged', async () => {
  const { shopper, answer, read, bankItems } = await startTopUp();
  await answer('debitedThenFailed', { delayS: 20 });
  assert.equal((await read()).status, 'pending');
  await potli.advance(21);
  const { status, reversed } = await read();
  assert.deepEqual({ status, reversed }, { status: 'failed', reversed: true });
  assert.deepEqual(await bankItems(), [-199_010, 199_010]);
  assert.equal(await shopper.walletP(), 0);
});

test('a reversal is followed until the bank confirms it', async () => {
  const { answer, read } = await startTopUp();
  await bank.post('/behaviour', { slowReversals: 1 });
  await answer('debitedThenFailed');
  await potli.advance(HOUR_S);
  assert.equal((await read()).reversed, false);
  assert.match((await read()).reversalDueOn, /^\d{4}-\d\d-\d\d$/);
  await bank.post('/behaviour', {});
  await potli.advance(3 * HOUR_S);
  assert.equal((await read()).reversed, true);
});

test('the server chases a payment whose callback never comes', async () => {
  await bank.post('/behaviour', { lostCallbacks: 1 });
  const { answer, read } = await startTopUp();
  await answer('success');
  assert.equal((await read()).status, 'pending');
  await potli.advance(91);
  assert.equal((await read()).status, 'success');
});

test('a silent payment fails after five minutes, and a top-up that then succeeds is credited', async () => {
  const { shopper, answer, read } = await startTopUp();
  await answer('silent');
  await potli.advance(240);
  assert.equal((await read()).status, 'pending');
  await potli.advance(61);
  assert.equal((await read()).status, 'failed');
  await answer('success');
  assert.equal((await read()).status, 'success');
  assert.equal(await shopper.walletP(), 199_010);
});

test('a lost reply leaves the payment pending, and sending it again gives the bank’s page', async () => {
  const shopper = await potli.shopper();
  const request = { ...TOP_UP, clientRequestId: 'kept' };
  await bank.post('/behaviour', { lostReplies: 1 });
  const first = await shopper.pay(request);
  assert.deepEqual([first.status, first.needsResend], ['pending', true]);
  await bank.post('/behaviour', {});
  const second = await shopper.pay(request);
  assert.equal(second.id, first.id);
  assert.ok(second.nextAction.url);
});

test('a payment that never reached the bank fails', async () => {
  const shopper = await potli.shopper();
  await bank.post('/behaviour', { lostRequests: 1 });
  const { id } = await shopper.pay(TOP_UP);
  await bank.post('/behaviour', {});
  await potli.advance(91);
  assert.equal((await shopper.get(`/payments/${id}`)).stage, 'declined');
});

test('cancelling works only until the payer has approved', async () => {
  const untouched = await startTopUp();
  assert.equal(
    (await untouched.shopper.post(`/payments/${untouched.payment.id}/cancel`))
      .status,
    'failed',
  );

  const approved = await startTopUp();
  await approved.answer('success', { delayS: 30 });
  const kept = await approved.shopper.post(
    `/payments/${approved.payment.id}/cancel`,
  );
  assert.deepEqual([kept.status, kept.nextAction], ['pending', undefined]);
  await potli.advance(31);
  assert.equal((await approved.read()).status, 'success');
});

test('an event with a wrong signature is refused, and one with a wrong amount is listed', async t => {
  t.after(forgetDifferences);
  const { payment, read } = await startTopUp();
  assert.equal(
    await callBack(payment, 'paid', { 'x-signature': 'forged' }),
    401,
  );
  assert.equal(await callBack({ ...payment, amountP: 1 }, 'paid'), 200);
  assert.equal((await read()).status, 'pending');
  assert.deepEqual(await checkBooks(potli.ctx), [
    `Payment ${payment.id}: the bank debited ₹0.01, and our books say ₹0.00.`,
  ]);
});

test('an old failure notice does not undo a success', async () => {
  const { payment, answer, read } = await startTopUp();
  await answer('success');
  await callBack(payment, 'closed');
  assert.equal((await read()).status, 'success');
});

for (const [finder, afterDays, withinDays] of [
  ['follow-up', 2, 1],
  ['reconciliation', 4, 6],
]) {
  test(`the ${finder} finds a declined payment that the bank took ${afterDays} days later`, async () => {
    const { shopper, answer, read } = await startTopUp();
    await answer('declined');
    await potli.advance(afterDays * DAY_S);
    await bank.post('/behaviour', { lostCallbacks: 1 });
    await answer('success');
    assert.equal((await read()).status, 'failed');
    await potli.advance(withinDays * DAY_S);
    assert.equal(await shopper.walletP(), 199_010);
  });
}

test('a refund that has landed, and has yet to be settled, is no difference', async () => {
  const shopper = await potli.shopper();
  const order = await placeOrder(shopper, await addProducts(potli, [{}]));
  await potli.advance(DAY_S);
  await shopper.post(`/orders/${order.id}/cancel`);
  for (let day = 0; day < 9; day++) {
    await potli.advance(DAY_S);
    assert.deepEqual(
      await potli.ctx.db.many`select * from bank_differences`,
      [],
    );
  }
});

test('the daily reconciliation names a success for which the bank took nothing', async t => {
  t.after(forgetDifferences);
  const { payment } = await startTopUp();
  await callBack(payment, 'paid');
  await potli.advance(8 * DAY_S);
  assert.deepEqual(await checkBooks(potli.ctx), [
    `Payment ${payment.id}: the bank debited ₹0.00, and our books say ₹1,990.10.`,
  ]);
});

test('one long move of the clock keeps a time-out and the bank’s answer in their order', async () => {
  const [timely, late] = [await startTopUp(), await startTopUp()];
  await timely.answer('success', { delayS: 200 });
  await late.answer('success', { delayS: 400 });
  await potli.advance(HOUR_S);
  const stagesOf = async ({ read }) =>
    (await read()).history.map(({ stage }) => stage);
  assert.deepEqual(await stagesOf(timely), ['pending', 'paid']);
  assert.deepEqual(await stagesOf(late), ['pending', 'timedOut', 'paid']);
});

test('U16 is described as a risk check', async () => {
  const { answer, read } = await startTopUp({ amountP: 1000 });
  await answer('declined', { code: 'U16' });
  assert.match((await read()).message, /risk check/);
});

test('another user’s payment is not found', async () => {
  const { payment } = await startTopUp();
  const stranger = await potli.shopper();
  await assert.rejects(stranger.get(`/payments/${payment.id}`), {
    status: 404,
  });
  await assert.rejects(stranger.post(`/payments/${payment.id}/cancel`), {
    status: 404,
  });
});

test('a request that makes no sense names its field and records nothing', async () => {
  const shopper = await potli.shopper({ walletP: 500_000 });
  for (const [field, value] of [
    ['amountP', 0],
    ['amountP', 10.5],
    ['amountP', '100'],
    ['amountP', true],
    ['method', 'wallet'],
    ['method', 'cod'],
    ['walletP', 100],
    ['purpose', 'membership'],
    ['purpose', 'constructor'],
  ]) {
    await assert.rejects(shopper.pay({ ...TOP_UP, [field]: value }), {
      status: 400,
      field,
    });
  }
  assert.deepEqual((await shopper.get('/payments')).items, []);
});

test('a new payment is known before it is stored, exactly as it is then read', async () => {
  const { userId } = await potli.shopper();
  const record = () =>
    recordPayment(potli.ctx, {
      userId,
      key: 'receipt',
      purpose: 'membership',
      title: 'Membership',
      amountP: 100,
      method: 'store',
    });
  assert.deepEqual(await record(), await record());
});
