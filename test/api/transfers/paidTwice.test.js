import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendEvent } from '../../../harness/partnerEvents.js';
import { sendMoney, startTransfer } from '../../../harness/transfers.js';
import { DAY_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const LATE = { outcome: 'success', delayS: 600 };

async function warnings(shopper, sent) {
  await potli.advance(0);
  const { items } = await shopper.get('/notices');
  const transfers = await Promise.all(
    sent.map(({ transfer }) => shopper.get(`/transfers/${transfer.id}`)),
  );
  return [
    items.filter(({ title }) => title === 'You paid twice').length,
    ...transfers.map(({ isPaidTwice }) => isPaidTwice),
  ];
}

for (const last of ['the first', 'its retry']) {
  test(`a failed transfer and its retry both succeed, ${last} last: "You paid twice"`, async () => {
    const shopper = await potli.shopper();
    const first = await sendMoney(potli, shopper, {}, LATE);
    await potli.advance(500);
    const retry = await startTransfer(shopper);
    const endings = [
      () => potli.advance(100),
      () =>
        potli.bank.post('/answer', {
          paymentId: retry.payment.id,
          outcome: 'success',
        }),
    ];
    for (const end of last === 'the first' ? endings.reverse() : endings) {
      await end();
    }
    assert.deepEqual(await warnings(shopper, [first, retry]), [1, true, true]);
  });
}

const RETRIES = {
  'Try again': async first => ({ ...first, payment: await first.pay() }),
  'a new transfer': (_first, shopper) => startTransfer(shopper),
};

for (const [way, sendAgain] of Object.entries(RETRIES)) {
  test(`a declined transfer that succeeds after ${way} has: "You paid twice"`, async () => {
    const shopper = await potli.shopper();
    const first = await sendMoney(potli, shopper, {}, { outcome: 'declined' });
    const retry = await sendAgain(first, shopper);
    await potli.bank.post('/answer', {
      paymentId: retry.payment.id,
      outcome: 'success',
    });
    assert.deepEqual(await warnings(shopper, [first, retry]), [
      0,
      false,
      false,
    ]);
    const { id: paymentId, amountP } = first.payment;
    await sendEvent(potli, 'upi', {
      kind: 'payment',
      paymentId,
      amountP,
      outcome: 'success',
    });
    assert.deepEqual(await warnings(shopper, [first, retry]), [1, true, true]);
  });
}

test('a late success that was not retried, and a transfer repeated after it, are no double payment', async () => {
  const shopper = await potli.shopper();
  const first = await sendMoney(potli, shopper, {}, LATE);
  await potli.advance(500);
  await potli.advance(100);
  await potli.advance(1);
  const second = await sendMoney(potli, shopper);
  assert.deepEqual(await warnings(shopper, [first, second]), [0, false, false]);
});

test('a transfer that nobody tried to pay is forgotten after a month, however long the server was off', async () => {
  for (const days of [31, 100]) {
    const shopper = await potli.shopper();
    const { transfer: paid } = await sendMoney(potli, shopper);
    const { payeeVpa, amountP } = paid;
    await shopper.post('/transfers', { payeeVpa, amountP });
    await potli.advance(days * DAY_S);
    assert.deepEqual(
      await potli.ctx.db
        .many`select id from transfers where user_id = ${shopper.userId}`,
      [{ id: paid.id }],
    );
  }
});
