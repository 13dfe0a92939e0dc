import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import fc from 'fast-check';
import {
  lengthen,
  shorten,
} from '../../../dev/standIns/bank/adapters/shortIds.js';
import { TEST_PASSWORD } from '../../../dev/standIns/bank/process/directory.js';
import { eventually } from '../../../harness/eventually.js';
import {
  bankMovements,
  payFor,
  startOrder,
  statusOf,
} from '../../../harness/orders.js';
import { orderEvent, sendEvent } from '../../../harness/partnerEvents.js';
import { addProducts } from '../../../harness/products.js';
import { startTransfer } from '../../../harness/transfers.js';
import { approveWithPin, payInUpiApp } from '../../../harness/upi.js';
import { parseUpiQr } from '../../../rules/index.js';
import { HOUR_S, MINUTE_S } from '../../../rules/time.js';
import { smsMessage } from '../../../server/providers/sms/templates.js';
import { payByCard } from '../../support/cardPage.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { bank } = potli;
const misbehave = wishes => bank.post('/behaviour', wishes);
afterEach(() => misbehave({}));

const PRICE_P = 600_000;
const mixers = await addProducts(potli, [{ priceP: PRICE_P }]);

async function checkOut(how, wishes) {
  const shopper = await potli.shopper(wishes);
  const order = await startOrder(shopper, mixers);
  const payment = await payFor(shopper, order, how);
  return {
    shopper,
    order,
    payment,
    read: () => shopper.get(`/payments/${payment.id}`),
    leave: () => shopper.post(`/payments/${payment.id}/cancel`),
    answer: (outcome, delayS) =>
      bank.post('/answer', { paymentId: payment.id, outcome, delayS }),
    moved: () => bankMovements(potli, shopper),
    async notices() {
      await potli.advance(0);
      return (await shopper.get('/notices')).items.map(({ code }) => code);
    },
  };
}

test('any id survives being shortened for the gateway', () =>
  fc.assert(
    fc.property(fc.uuid(), id =>
      assert.deepEqual([shorten(id).length, lengthen(shorten(id))], [22, id]),
    ),
    { seed: 22 },
  ));

test('a shopper with no linked bank pays in another UPI app, after a wrong PIN, and never returns', async () => {
  const { shopper, order, payment, read, moved, notices } = await checkOut(
    { upiApp: 'phonepe' },
    { bankLink: false },
  );
  assert.deepEqual(Object.keys(payment.nextAction), ['upiLink']);
  assert.equal(parseUpiQr(payment.nextAction.upiLink).amountP, PRICE_P);

  assert.match(
    await payInUpiApp(potli, payment, '0000'),
    /That PIN was refused/,
  );
  const { status, responseCode, nextAction } = await read();
  assert.deepEqual(
    [status, responseCode, nextAction],
    ['pending', 'ZM', payment.nextAction],
  );

  assert.match(await payInUpiApp(potli, payment), /Paid to Potli/);
  const { source, provider } = await read();
  assert.deepEqual([source.label, provider], ['PhonePe', 'gateway']);
  assert.equal(await statusOf(shopper, order), 'placed');
  assert.deepEqual(await notices(), ['latePaymentSucceeded']);
  assert.deepEqual(await moved(), [-PRICE_P]);
});

test('the bank’s “retried” answer places the order, and refunds nothing', async () => {
  const { answer, read, moved } = await checkOut({ method: 'card' });
  await answer('retried');
  await potli.advance(HOUR_S);
  assert.deepEqual(
    (await read()).history.map(({ stage }) => stage),
    ['pending', 'paid'],
  );
  assert.deepEqual(await moved(), [-PRICE_P]);
});

test('a friend pays the QR code from their own Potli, and the refund goes back to them', async () => {
  const { shopper, order, payment, moved } = await checkOut({ upiApp: 'qr' });
  const friend = await potli.shopper();
  const qrText = payment.nextAction.upiLink;
  await approveWithPin(
    friend,
    (await startTransfer(friend, { ...parseUpiQr(qrText), qrText })).payment,
  );
  await shopper.post(`/orders/${order.id}/cancel`);
  await potli.advance(0);
  assert.deepEqual(
    [await moved(), await bankMovements(potli, friend)],
    [[], [-PRICE_P, PRICE_P]],
  );
});

for (const [name, behaviour] of [
  ['cannot cancel', {}],
  ['does not answer', { lostRequests: 1 }],
]) {
  test(`one who walks away pays another way at once though the gateway ${name}, and late money goes back`, async () => {
    const { shopper, order, payment, leave, read, moved } = await checkOut(
      { upiApp: 'gpay', walletP: 100 },
      { walletP: PRICE_P },
    );
    await misbehave(behaviour);
    assert.equal((await leave()).status, 'failed');
    await misbehave({});
    assert.equal(
      (await payFor(shopper, order, { method: 'wallet' })).status,
      'success',
    );
    await payInUpiApp(potli, payment);
    await potli.advance(0);
    assert.equal((await read()).status, 'refunded');
    assert.deepEqual(await moved(), [100 - PRICE_P, PRICE_P - 100]);
  });
}

test('a gateway that can cancel is asked to', async () => {
  await misbehave({ cancellations: 1 });
  const { leave, answer } = await checkOut({ method: 'card' });
  await leave();
  await assert.rejects(answer('success'), { status: 409 });
});

test('money for a top-up that was given up is refunded, so that the cap holds', async () => {
  const shopper = await potli.shopper();
  const { id } = await shopper.pay({
    purpose: 'addMoney',
    amountP: 1_000_000,
    method: 'card',
  });
  await shopper.post(`/payments/${id}/cancel`);
  await bank.post('/answer', { paymentId: id, outcome: 'success' });
  await potli.advance(0);
  assert.equal(await shopper.walletP(), 0);
  assert.deepEqual(
    await bankMovements(potli, shopper),
    [-1_000_000, 1_000_000],
  );
});

test('a late success that the gateway itself refunds goes back once', async () => {
  const { payment, answer, read, moved } = await checkOut();
  await misbehave({ refusedRefunds: 1 });
  await answer('success', 6 * MINUTE_S);
  await potli.advance(7 * MINUTE_S);
  assert.equal((await read()).stage, 'paidLate');
  await bank.post('/reverse', { id: payment.id });
  await misbehave({});
  await potli.advance(2 * HOUR_S);
  const { stage, refunds } = await read();
  assert.deepEqual([stage, refunds], ['reversed', []]);
  assert.deepEqual(await moved(), [-PRICE_P, PRICE_P]);
});

test('debitedThenFailed, success and reversed send the money back once, and credit nothing', async () => {
  const { shopper, order, payment, moved } = await checkOut();
  const topUp = await shopper.pay({
    purpose: 'addMoney',
    amountP: PRICE_P,
    method: 'card',
  });
  await misbehave({ slowReversals: 1 });
  for (const each of [payment, topUp]) {
    await bank.post('/answer', {
      paymentId: each.id,
      outcome: 'debitedThenFailed',
    });
    await sendEvent(potli, 'gateway', orderEvent(each, 'paid'));
  }
  await misbehave({});
  await potli.advance(HOUR_S);
  const { items } = await shopper.get('/payments');
  assert.deepEqual(
    items.map(({ stage, refundedP }) => [stage, refundedP]),
    Array(2).fill(['reversed', 0]),
  );
  assert.deepEqual(await moved(), [-PRICE_P, -PRICE_P, PRICE_P, PRICE_P]);
  assert.deepEqual(
    [await shopper.walletP(), await statusOf(shopper, order)],
    [0, 'cancelled'],
  );
});

for (const [outcome, notice] of [
  ['success', 'latePaymentSucceeded'],
  ['declined', 'paymentDeclined'],
]) {
  test(`${outcome} ten seconds after the payer finished brings a notice`, async () => {
    const { answer, notices } = await checkOut();
    await answer(outcome, 10);
    await potli.advance(10);
    assert.deepEqual(await notices(), [notice]);
  });
}

test('events about other things get a 200, so that no webhook is disabled', async () => {
  await misbehave({ foreignEvents: 1 });
  const { shopper, answer } = await checkOut();
  await answer('success');
  await approveWithPin(shopper, (await startTransfer(shopper)).payment);
  assert.deepEqual(await bank.get('/webhooks'), { disabled: [], failing: 0 });
  assert.equal(
    await sendEvent(potli, 'payouts', {
      kind: 'payout',
      payoutId: 'salary-07',
    }),
    200,
  );
});

test('a gateway’s form is posted by a page of ours, and its POST back ends in a GET', async () => {
  const { shopper, order, payment } = await checkOut({
    method: 'netbanking',
    bankId: 'kesar',
  });
  const post = (url, fields) =>
    fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  async function submitFormIn(response) {
    const page = await response.text();
    const fields = [
      ...page.matchAll(
        /<input\s+type="hidden"\s+name="(.*?)"\s+value="(.*?)"/g,
      ),
    ];
    return post(
      /action="(.*?)"/.exec(page)[1],
      fields.map(field => field.slice(1)),
    );
  }
  const { url } = payment.nextAction;
  assert.equal((await fetch(`${url}0`)).status, 404);
  const signIn = await submitFormIn(await fetch(url));
  const ending = await submitFormIn(
    await post(signIn.url, { password: TEST_PASSWORD }),
  );
  assert.deepEqual(
    [ending.redirected, ending.status, ending.url],
    [true, 200, `${potli.urls.api}/bank/return`],
  );
  assert.equal(await statusOf(shopper, order), 'placed');
  assert.equal((await fetch(url)).status, 404);
});

test('EMI has each issuer’s rates and minimum, and a saved card knows its issuer', async () => {
  const { shopper, payment, read } = await checkOut({
    method: 'emi',
    emiMonths: 3,
    emiIssuer: 'neelam',
  });
  assert.deepEqual(
    [payment.source.emi.yearlyRateBp, payment.source.emi.monthlyP],
    [1300, 204_349],
  );
  await payByCard(payment.nextAction.url, {
    number: '5555 5555 5555 4444',
    save: 'on',
  });
  assert.equal((await read()).status, 'success');

  const { cards, emiRates } = await shopper.get('/payment-options');
  assert.deepEqual(
    [cards[0].issuer, emiRates[0]],
    ['neelam', { months: 3, yearlyRateBp: 1600 }],
  );
  const order = await startOrder(shopper, mixers);
  const byEmi = how => payFor(shopper, order, { method: 'emi', ...how });
  await assert.rejects(byEmi({ emiMonths: 6, emiIssuer: 'panna' }), {
    code: 'badEmiMonths',
  });
  await assert.rejects(byEmi({ emiMonths: 9, cardId: cards[0].id }), {
    code: 'badEmiMonths',
  });
  assert.equal(
    (await byEmi({ emiMonths: 6, cardId: cards[0].id })).source.emi
      .yearlyRateBp,
    1400,
  );
});

test('a bank or method that is down is listed, and refused before anything is recorded', async () => {
  const down = [{ method: 'card' }, { method: 'upi', bankId: 'tamra' }];
  await misbehave({ down });
  await potli.advance(MINUTE_S);
  const shopper = await potli.shopper();
  const order = await startOrder(shopper, mixers);
  assert.deepEqual((await shopper.get('/payment-options')).down, down);
  for (const method of ['card', 'upi']) {
    await assert.rejects(payFor(shopper, order, { method }), {
      status: 409,
      code: 'methodDown',
    });
  }
  assert.deepEqual((await shopper.get('/payments')).items, []);
  assert.equal(
    (await payFor(shopper, order, { upiApp: 'bhim' })).status,
    'pending',
  );
  await misbehave({});
  await potli.advance(MINUTE_S);
  assert.deepEqual((await shopper.get('/payment-options')).down, []);
});

test('while the gateway hangs, the ways to pay are given as they last stood', async t => {
  const shopper = await potli.shopper();
  const before = await shopper.get('/payment-options');
  await potli.advance(MINUTE_S);
  const { providers } = potli.ctx;
  const { gateway } = providers;
  let giveUp;
  providers.gateway = {
    listOptions: () => new Promise((_answer, fail) => (giveUp = fail)),
  };
  t.after(() => {
    providers.gateway = gateway;
    giveUp(new Error('timed out'));
  });

  let meanwhile;
  shopper.get('/payment-options').then(options => (meanwhile = options));
  await eventually(() => assert.ok(meanwhile));
  assert.deepEqual(meanwhile, before);
});

test('a sign-in code names its template, and the carrier drops any other text', async () => {
  const phone = '9000000001';
  await potli.api.post('/auth/otp/request', { phone });
  const message = smsMessage({
    phone,
    name: 'signInCode',
    variables: { code: '123456' },
  });
  await potli.ctx.providers.sms.send({
    ...message,
    text: 'Your code is 123456',
  });
  const [arrived, ...others] = (await potli.controls.get(`/sms?phone=${phone}`))
    .items;
  assert.deepEqual([arrived.template, others], ['signInCode.en', []]);
  assert.ok(arrived.text.startsWith(arrived.variables.code));
  assert.equal(
    (await potli.controls.get(`/sms/dropped?phone=${phone}`)).items.length,
    1,
  );
});
