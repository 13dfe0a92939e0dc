import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendEvent } from '../../../harness/partnerEvents.js';
import {
  receiveMoney,
  sendMoney,
  startTransfer,
} from '../../../harness/transfers.js';
import { approveWithPin } from '../../../harness/upi.js';
import { MINUTE_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const rowsOf = async (shopper, query = '') =>
  (await shopper.get(`/transactions?${query}`)).items.map(
    ({ kind, title, amountP }) => [kind, title, amountP],
  );

const noticeCount = async shopper =>
  (await shopper.get('/notices')).items.length;

test('a credit that the bank reports many times, even at once, is listed and announced once', async () => {
  const shopper = await potli.shopper();
  const credit = {
    kind: 'credit',
    ref: '700618273645',
    vpa: shopper.vpa.toUpperCase(),
    payer: { name: 'Lata Nair', vpa: 'Lata@ybl' },
    amountP: 64_000,
  };
  const events = [credit, credit, credit, { ...credit, vpa: 'nobody@tamra' }];
  assert.deepEqual(
    await Promise.all(events.map(event => sendEvent(potli, 'upi', event))),
    [200, 200, 200, 200],
  );
  await potli.advance(0);
  assert.deepEqual(await rowsOf(shopper, 'vpa=lata@ybl'), [
    ['received', 'Lata Nair', 64_000],
  ]);
  assert.equal(await noticeCount(shopper), 1);
});

test('a payee on Potli gets one row, whether or not the bank reports the credit', async () => {
  const [payer, told, untold] = [
    await potli.shopper({ name: 'Lata Nair' }),
    await potli.shopper(),
    await potli.shopper(),
  ];
  await sendMoney(potli, payer, { payeeVpa: told.vpa });
  const { payment } = await startTransfer(payer, { payeeVpa: untold.vpa });
  await sendEvent(potli, 'upi', {
    kind: 'payment',
    paymentId: payment.id,
    outcome: 'success',
    amountP: 25_050,
    code: '00',
    ref: '700618273646',
  });
  await potli.advance(2 * MINUTE_S);
  assert.deepEqual(await rowsOf(told), [['received', 'Lata Nair', 25_050]]);
  assert.deepEqual(await rowsOf(untold), [['received', payer.vpa, 25_050]]);
  assert.deepEqual(
    [await noticeCount(told), await noticeCount(untold)],
    [1, 1],
  );
});

test('links and gallery codes are held to NPCI’s rules before the bank sees them', async () => {
  const shopper = await potli.shopper();
  const cases = [
    ['link', 'zoya@ybl', 100, 'linkNotAllowed'],
    ['link', 'kirana@ybl', 100, 'linkNotAllowed'],
    ['link', 'books.online@ybl', 500_000, 'success'],
    ['gallery', 'zoya@ybl', 200_000, 'success'],
    ['gallery', 'zoya@ybl', 200_001, 'aboveGalleryLimit'],
    ['gallery', 'kirana@ybl', 200_001, 'aboveGalleryLimit'],
    ['gallery', 'books.online@ybl', 200_001, 'success'],
    ['scan', 'zoya@ybl', 200_001, 'success'],
  ];
  for (const [via, payeeVpa, amountP, expected] of cases) {
    const outcome = await startTransfer(shopper, {
      via,
      payeeVpa,
      amountP,
      qrText: `upi://pay?pa=${payeeVpa}`,
    }).then(
      async ({ payment }) => (await approveWithPin(shopper, payment)).status,
      ({ code }) => code,
    );
    assert.equal(outcome, expected, `${via} ${payeeVpa} ${amountP}`);
  }
  assert.deepEqual((await potli.bank.get('/npci')).breaches, []);
});

test('someone is a stranger until they have been paid, whatever they have sent', async () => {
  const shopper = await potli.shopper();
  const payeeVpa = 'farhan.qadri@kesar';
  const isStranger = async vpa =>
    (await shopper.post('/upi/resolve', { vpa })).isStranger;
  await receiveMoney(potli, shopper);
  await sendMoney(potli, shopper, { payeeVpa }, { outcome: 'declined' });
  const { payees, people } = await shopper.get('/pay-hub');
  assert.deepEqual(
    [payees, people],
    [[], [{ vpa: payeeVpa, name: 'Farhan Qadri' }]],
  );
  assert.equal(await isStranger(payeeVpa), true);
  await sendMoney(potli, shopper, { payeeVpa });
  for (const vpa of [payeeVpa, shopper.vpa, 'books.online@ybl']) {
    assert.equal(await isStranger(vpa), false, vpa);
  }
});
