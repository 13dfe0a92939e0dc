import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { payFor, startOrder, statusOf } from '../../../harness/orders.js';
import { sendEvent } from '../../../harness/partnerEvents.js';
import { addProducts } from '../../../harness/products.js';
import { bankAmounts, startTransfer } from '../../../harness/transfers.js';
import { approveWithPin, typeOnPad } from '../../../harness/upi.js';
import {
  addDays,
  DAY_S,
  HOUR_S,
  istDay,
  MINUTE_S,
  startOfIstDay,
} from '../../../rules/time.js';
import { requireBound } from '../../../server/domains/money/index.js';
import { contentsOf } from '../../support/contents.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { bank, ctx } = potli;
const misbehave = wishes => bank.post('/behaviour', wishes);
afterEach(() => misbehave({}));

const lamps = await addProducts(potli, [{ priceP: 90_000 }]);
const newTransfer = async (shopper, fields) =>
  (await startTransfer(shopper, fields)).payment;
const submit = (shopper, { id }, credential) =>
  shopper.post(`/payments/${id}/submit`, { credential });
const read = (shopper, { id }) => shopper.get(`/payments/${id}`);
const statusChecks = async () =>
  (await bank.get('/npci')).calls.statusCheck ?? 0;

function advanceToHour(hour) {
  const now = ctx.clock.now();
  return potli.advance(
    (startOfIstDay(addDays(istDay(now), 1)) - now) / 1000 + hour * HOUR_S,
  );
}

/** What a module that listens to the hook would hear. */
function listenTo(t, hook) {
  const heard = [];
  ctx.allModules.push({ on: { [hook]: (_ctx, event) => heard.push(event) } });
  t.after(() => ctx.allModules.pop());
  return heard;
}

test('a transfer is sent once, only after the pad, and its credential is neither stored nor of use again', async () => {
  const shopper = await potli.shopper();
  const [first, second] = [
    await newTransfer(shopper),
    await newTransfer(shopper),
  ];
  const credential = await typeOnPad(first.nextAction.challenge);
  assert.deepEqual(await bankAmounts(potli, shopper), []);
  await Promise.all([1, 2, 3].map(() => submit(shopper, first, credential)));
  assert.equal((await read(shopper, first)).status, 'success');
  assert.equal((await submit(shopper, second, credential)).stage, 'declined');
  assert.deepEqual(await bankAmounts(potli, shopper), [-25_050]);
  assert.ok(!JSON.stringify(await contentsOf(ctx.db)).includes(credential));
  const { provider, handle } = await ctx.db
    .one`select * from payments where id = ${first.id}`;
  assert.match(`${provider} ${handle}`, /^upi TMR[0-9a-f]{32}$/);
});

test('a credential for another payment, an altered one, and one for a cancelled payment move nothing', async () => {
  const shopper = await potli.shopper();
  const [small, large] = [
    await newTransfer(shopper, { amountP: 1 }),
    await newTransfer(shopper),
  ];
  assert.equal(
    (await submit(shopper, large, await typeOnPad(small.nextAction.challenge)))
      .stage,
    'declined',
  );
  assert.equal(
    (
      await submit(
        shopper,
        small,
        `${await typeOnPad(small.nextAction.challenge)}0`,
      )
    ).stage,
    'declined',
  );
  const left = await newTransfer(shopper);
  await shopper.post(`/payments/${left.id}/cancel`);
  assert.equal((await approveWithPin(shopper, left)).responseCode, 'ZA');
  assert.deepEqual(await bankAmounts(potli, shopper), []);
});

for (const [fault, status, debits] of [
  ['lostRequests', 'failed', []],
  ['lostReplies', 'success', [-25_050]],
]) {
  test(`after ${fault} a credential is not sent again, cannot be cancelled, and ends as ${status}`, async () => {
    const shopper = await potli.shopper();
    const payment = await newTransfer(shopper);
    await misbehave({ [fault]: 1, lostCallbacks: 1 });
    const sent = await approveWithPin(shopper, payment);
    assert.deepEqual(
      [sent.responseCode, sent.nextAction, sent.needsResend],
      ['01', undefined, false],
    );
    assert.equal(
      (await shopper.post(`/payments/${payment.id}/cancel`)).status,
      'pending',
    );
    await misbehave({});
    assert.equal((await approveWithPin(shopper, payment)).status, 'pending');
    await potli.advance(91);
    assert.equal((await read(shopper, payment)).status, status);
    assert.deepEqual(await bankAmounts(potli, shopper), debits);
  });
}

test('a purchase from a linked account fails on a wrong PIN, and only the gateway can settle it', async () => {
  const shopper = await potli.shopper();
  const order = await startOrder(shopper, lamps);
  const wrong = await approveWithPin(
    shopper,
    await payFor(shopper, order),
    '0000',
  );
  assert.deepEqual([wrong.stage, wrong.responseCode], ['declined', 'ZM']);

  await misbehave({ afterApproval: { outcome: 'success', delayS: 60 } });
  const { id: paymentId, amountP } = await approveWithPin(
    shopper,
    await payFor(shopper, order),
  );
  await sendEvent(potli, 'upi', {
    kind: 'payment',
    paymentId,
    amountP,
    outcome: 'success',
  });
  assert.equal(await statusOf(shopper, order), 'awaitingPayment');
  await potli.advance(60);
  assert.equal(await statusOf(shopper, order), 'placed');
});

test('the pad’s page still pays when it is opened in a plain browser', async () => {
  const shopper = await potli.shopper();
  const payment = await newTransfer(shopper);
  const { url } = await fetch(payment.nextAction.url, {
    method: 'POST',
    body: new URLSearchParams({ pin: '1234' }),
  });
  assert.equal(url, `${potli.urls.api}/bank/return`);
  assert.equal((await read(shopper, payment)).status, 'success');
});

test('NPCI is asked about a deemed transfer three times in all, from 90 seconds on', async () => {
  await advanceToHour(1);
  const shopper = await potli.shopper();
  await misbehave({ afterApproval: { outcome: 'success', delayS: DAY_S } });
  const before = await statusChecks();
  const payment = await newTransfer(shopper);
  await potli.advance(MINUTE_S);
  assert.equal((await approveWithPin(shopper, payment)).responseCode, 'RB');
  await potli.advance(31);
  assert.equal(await statusChecks(), before);
  for (const seconds of [
    MINUTE_S,
    5 * MINUTE_S,
    HOUR_S,
    3 * HOUR_S,
    3 * HOUR_S,
    DAY_S,
  ]) {
    await potli.advance(seconds);
  }
  assert.equal(await statusChecks(), before + 3);
  assert.equal((await read(shopper, payment)).status, 'success');
});

test('NPCI is not asked in peak hours, and is afterwards', async () => {
  await advanceToHour(11.5);
  const shopper = await potli.shopper();
  await misbehave({ staleRecords: 1 });
  const payment = await approveWithPin(shopper, await newTransfer(shopper));
  await potli.advance(31 * MINUTE_S);
  assert.equal((await read(shopper, payment)).stage, 'timedOut');
  await potli.advance(2 * HOUR_S);
  assert.equal((await read(shopper, payment)).status, 'success');
  assert.deepEqual((await bank.get('/npci')).breaches, []);
});

test('money from another app, and from another user, is handed on as a credit', async t => {
  const heard = listenTo(t, 'upiCredited');
  const [payer, payee] = [await potli.shopper(), await potli.shopper()];
  const outside = await bank.post('/credit', {
    vpa: payee.vpa,
    amountP: 500,
    payerName: 'Zoya Khan',
  });
  const { gatewayRef } = await approveWithPin(
    payer,
    await newTransfer(payer, { payeeVpa: payee.vpa }),
  );
  assert.deepEqual(
    heard.map(credit => [
      credit.ref,
      credit.vpa,
      credit.payer.name,
      credit.amountP,
    ]),
    [
      [outside.ref, payee.vpa, 'Zoya Khan', 500],
      [gatewayRef, payee.vpa, payer.name, 25_050],
    ],
  );
  assert.deepEqual(await bankAmounts(potli, payee), [500, 25_050]);
});

test('a complaint needs a reason that fits, and its closing is handed on', async t => {
  const heard = listenTo(t, 'complaintChanged');
  const shopper = await potli.shopper();
  const { id: paymentId } = await approveWithPin(
    shopper,
    await newTransfer(shopper, { payeeVpa: 'kirana@ybl' }),
  );
  const complain = reason =>
    ctx.providers.upi.complain({
      complaintId: randomUUID(),
      paymentId,
      reason,
    });
  assert.equal((await complain('U010')).status, 'refused');
  const { status, ref } = await complain('U008');
  assert.equal(status, 'open');
  await potli.advance(DAY_S);
  assert.deepEqual(
    heard.map(event => [event.userId, event.status, event.ref]),
    [[shopper.userId, 'closed', ref]],
  );
});

test('the bank knows accounts, UPI numbers and shops, and refuses a link to a person', async () => {
  const resolve = ctx.providers.upi.resolvePayee;
  assert.equal(
    (await resolve({ vpa: '50100123456@tmra0001234.ifsc.npci' })).mcc,
    '0000',
  );
  assert.equal((await resolve({ number: '12345678' })).vpa, '12345678@tamra');
  assert.equal((await resolve({ vpa: 'books.online@ybl' })).verified, true);

  const { userId, phone } = await potli.shopper();
  const callBank = await requireBound(
    ctx,
    await ctx.db.one`select * from upi_bindings where user_id = ${userId}`,
  );
  const action = {
    id: randomUUID(),
    kind: 'pay',
    accountRef: `tamra:${phone}`,
    amountP: 100,
    payee: { vpa: 'zoya@ybl' },
    via: 'link',
  };
  const credential = await typeOnPad(
    (await callBank('prepare', { action })).challenge,
  );
  assert.equal((await callBank('submit', { action, credential })).code, 'U16');
  assert.match(
    (await bank.get('/npci')).breaches.join(),
    /not a verified shop/,
  );
});
