import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInByApi } from '../../../harness/signIn.js';
import {
  bankAmounts,
  sendMoney,
  startTransfer,
} from '../../../harness/transfers.js';
import { HOUR_S, MINUTE_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const LOOKUPS = 20;
const STRANGER = { isShop: false, isVerifiedShop: false, isStranger: true };
const potli = await potliForTests({
  settings: { PAYEE_LOOKUPS_PER_HOUR: String(LOOKUPS) },
});
const { bank } = potli;

test('a payee is found by UPI ID or number, however it is typed, and need not use Potli', async () => {
  const [shopper, friend] = [
    await potli.shopper(),
    await potli.shopper({ name: 'Lata Nair' }),
  ];
  const resolve = body => shopper.post('/upi/resolve', body);
  assert.deepEqual(
    await resolve({ phone: `\u202a+91 ${friend.phone}\u202c` }),
    { vpa: friend.vpa, name: 'Lata Nair', ...STRANGER },
  );
  assert.deepEqual(await resolve({ vpa: ' Kabir.Sethi@OkSbi ' }), {
    vpa: 'kabir.sethi@oksbi',
    name: 'Kabir Sethi',
    ...STRANGER,
  });
  assert.equal((await resolve({ vpa: 'kesar@barodampay' })).name, 'Kesar');
  assert.equal(
    (await resolve({ phone: '9123456780' })).vpa,
    '9123456780@tamra',
  );
  await assert.rejects(resolve({ vpa: 'nobody@tamra' }), {
    status: 404,
    code: 'payeeNotFound',
  });
  await assert.rejects(resolve({ phone: '9812345699' }), {
    status: 404,
    code: 'numberNotOnUpi',
  });
  await assert.rejects(resolve({ vpa: 'lata@gmail.com' }), {
    status: 400,
    field: 'vpa',
  });
  await assert.rejects(resolve({}), { status: 400 });
  await assert.rejects(resolve({ vpa: friend.vpa, phone: friend.phone }), {
    status: 400,
  });
});

test('one user can look up only so many payees an hour', async () => {
  const [collector, other] = [await potli.shopper(), await potli.shopper()];
  const lookUp = user => user.post('/upi/resolve', { vpa: 'zoya@ybl' });
  await Promise.all(Array.from({ length: LOOKUPS }, () => lookUp(collector)));
  await assert.rejects(lookUp(collector), { status: 429 });
  await assert.rejects(startTransfer(collector), { status: 429 });
  assert.equal((await lookUp(other)).name, 'Zoya');
  await collector.delete('/me');
  const afresh = await signInByApi(potli, collector.phone);
  assert.notEqual(afresh.user.id, collector.userId);
  await assert.rejects(lookUp(afresh), { status: 429 });
  await potli.advance(HOUR_S);
  assert.equal((await lookUp(afresh)).name, 'Zoya');
});

test('a transfer goes from bank to bank, once, and leaves both wallets alone', async () => {
  const [shopper, friend] = [
    await potli.shopper({ walletP: 50_000 }),
    await potli.shopper(),
  ];
  const { transfer, payment, pay } = await startTransfer(shopper, {
    payeeVpa: friend.vpa,
    note: 'Coorg trip',
  });
  const read = () => shopper.get(`/transfers/${transfer.id}`);
  assert.deepEqual(
    [transfer.payeeName, transfer.status],
    [friend.name, 'awaitingPayment'],
  );
  assert.equal((await read()).status, 'pending');
  await assert.rejects(pay(), { status: 409, code: 'paymentInProgress' });
  await bank.post('/answer', { paymentId: payment.id, outcome: 'success' });
  const sent = await read();
  assert.deepEqual(
    [sent.status, sent.note, sent.payerId],
    ['success', 'Coorg trip', shopper.userId],
  );
  assert.match(sent.upiRef, /^\d{12}$/);
  await assert.rejects(pay(), { status: 409, code: 'alreadyPaid' });
  assert.deepEqual(
    [await bankAmounts(potli, shopper), await bankAmounts(potli, friend)],
    [[-25_050], [25_050]],
  );
  assert.deepEqual(
    [await shopper.walletP(), await friend.walletP()],
    [50_000, 0],
  );
});

test('a transfer is paid by its owner, by UPI alone and for its own amount', async () => {
  const [shopper, other] = [
    await potli.shopper({ walletP: 50_000 }),
    await potli.shopper(),
  ];
  const { transfer, pay } = await sendMoney(
    potli,
    shopper,
    {},
    { outcome: 'declined' },
  );
  for (const wrong of [
    { method: 'wallet' },
    { method: 'card' },
    { walletP: 1 },
  ]) {
    await assert.rejects(pay(wrong), { status: 400, code: 'methodNotAllowed' });
  }
  await assert.rejects(pay({ amountP: 1 }), {
    status: 409,
    code: 'amountChanged',
  });
  await assert.rejects(other.get(`/transfers/${transfer.id}`), { status: 404 });
  await assert.rejects(
    other.pay({
      purpose: 'transfer',
      refId: transfer.id,
      amountP: 25_050,
      method: 'upi',
    }),
    { status: 404 },
  );
  await assert.rejects(startTransfer(shopper, { payeeVpa: shopper.vpa }), {
    code: 'sameAccount',
  });
  assert.equal((await pay()).status, 'pending');
});

test('the limit, and a code’s payee, amount and minimum, are held on the server', async () => {
  const shopper = await potli.shopper();
  const prepare = (amountP, query, payeeVpa = 'tapri@ybl') =>
    shopper.post('/transfers', {
      payeeVpa,
      amountP,
      qrText: query && `upi://pay?pa=tapri%40ybl&${query}`,
    });
  assert.equal((await prepare(10_000_000)).amountP, 10_000_000);
  await assert.rejects(prepare(10_000_001), {
    status: 400,
    code: 'aboveTransferLimit',
    field: 'amountP',
  });
  await assert.rejects(prepare(0), { status: 400, field: 'amountP' });
  await assert.rejects(prepare(5999, 'am=60'), { code: 'amountLocked' });
  await assert.rejects(prepare(1099, 'mam=11'), { code: 'belowCodeMinimum' });
  await assert.rejects(prepare(6000, 'am=60', 'other@ybl'), {
    code: 'payeeNotInCode',
  });
  await assert.rejects(prepare(6000, 'cu=USD'), {
    code: 'badCurrency',
    field: 'qrText',
  });
  await assert.rejects(prepare(100, undefined, 'nobody@ybl'), {
    code: 'payeeNotFound',
  });
  const { payeeName, note } = await prepare(
    6000,
    'am=60&pn=Reserve+Bank&tn=Tea%00time',
  );
  assert.deepEqual(
    { payeeName, note },
    { payeeName: 'Tapri', note: 'Tea time' },
  );
});

test('a debited but failed transfer is reversed, and can be paid again', async () => {
  const shopper = await potli.shopper();
  const { transfer, pay } = await sendMoney(
    potli,
    shopper,
    {},
    { outcome: 'debitedThenFailed' },
  );
  await potli.advance(0);
  assert.equal(
    (await shopper.get(`/transfers/${transfer.id}`)).status,
    'failed',
  );
  assert.deepEqual((await shopper.get('/payees')).items, []);
  await bank.post('/answer', {
    paymentId: (await pay()).id,
    outcome: 'success',
  });
  assert.equal(
    (await shopper.get(`/transfers/${transfer.id}`)).status,
    'success',
  );
  assert.deepEqual(
    await bankAmounts(potli, shopper),
    [-25_050, 25_050, -25_050],
  );
});

test('a timed-out transfer cannot be paid again, warns of a new one, and may yet succeed', async () => {
  const shopper = await potli.shopper();
  const { transfer, payment, pay } = await sendMoney(
    potli,
    shopper,
    {},
    { outcome: 'silent' },
  );
  await potli.advance(HOUR_S);
  assert.equal(
    (await shopper.get(`/transfers/${transfer.id}`)).status,
    'failed',
  );
  await assert.rejects(pay(), { status: 409, code: 'paymentInProgress' });
  const { repeats } = await shopper.post('/transfers', transfer);
  assert.deepEqual([repeats.paymentId, repeats.isPaid], [payment.id, false]);
  await bank.post('/answer', { paymentId: payment.id, outcome: 'success' });
  assert.equal(
    (await shopper.get(`/transfers/${transfer.id}`)).status,
    'success',
  );
  assert.deepEqual(await bankAmounts(potli, shopper), [-25_050]);
});

test('only the same amount to the same payee within minutes counts as a repeat', async () => {
  const shopper = await potli.shopper();
  await sendMoney(potli, shopper, {}, { outcome: 'declined' });
  const { transfer, payment } = await sendMoney(potli, shopper);
  const repeated = async changes =>
    (await shopper.post('/transfers', { ...transfer, ...changes })).repeats
      ?.paymentId;
  assert.equal(transfer.repeats, undefined);
  assert.equal(await repeated(), payment.id);
  assert.equal(await repeated({ amountP: 25_051 }), undefined);
  assert.equal(await repeated({ payeeVpa: 'zoya@ybl' }), undefined);
  await potli.advance(10 * MINUTE_S);
  assert.equal(await repeated(), undefined);
});

test('the hub has the wallet, the primary account, and each payee once, latest first', async () => {
  const shopper = await potli.shopper({ walletP: 125_000 });
  for (const payeeVpa of ['zoya@ybl', 'kabir@ybl', 'zoya@ybl']) {
    await sendMoney(potli, shopper, { payeeVpa });
  }
  const { walletP, bankLink, payees, transactions } =
    await shopper.get('/pay-hub');
  assert.deepEqual([walletP, bankLink.vpa], [125_000, shopper.vpa]);
  assert.deepEqual(
    payees.map(({ name }) => name),
    ['Zoya', 'Kabir'],
  );
  assert.deepEqual(
    transactions.map(({ title }) => title),
    ['Zoya', 'Kabir', 'Zoya'],
  );
});

test('a payee who uses Potli is told of a transfer once the bank confirms it, under the bank’s name for the payer', async () => {
  const [payer, payee] = [
    await potli.shopper({ name: 'Lata Nair' }),
    await potli.shopper(),
  ];
  await payer.patch('/me', { name: 'Reserve Bank' });
  const toPayee = { payeeVpa: payee.vpa, note: 'Coorg trip' };
  const history = async (query = '') =>
    (await payee.get(`/transactions?${query}`)).items;
  await sendMoney(potli, payer, toPayee, { outcome: 'debitedThenFailed' });
  const { payment } = await sendMoney(potli, payer, toPayee, {
    outcome: 'silent',
  });
  await potli.advance(6 * MINUTE_S);
  assert.deepEqual(await history(), []);

  const confirm = () =>
    bank.post('/answer', { paymentId: payment.id, outcome: 'success' });
  const { ref } = await confirm().then(confirm);
  await potli.advance(0);
  const [{ receivedId }] = await history();
  const path = `/received-transfers/${receivedId}`;
  const { payerName, payerVpa, amountP, upiRef, account } =
    await payee.get(path);
  assert.deepEqual(
    [payerName, payerVpa, amountP, upiRef],
    ['Lata Nair', payer.vpa, 25_050, ref],
  );
  assert.deepEqual(
    (await payee.get('/notices')).items.map(({ text, about }) => [text, about]),
    [[`Lata Nair sent ₹250.50 to your ${account}.`, { receivedId }]],
  );
  for (const query of [
    'type=received',
    'status=success',
    'q=lata+coorg',
    `q=${ref}`,
  ]) {
    assert.equal((await history(query)).length, 1, query);
  }
  assert.deepEqual(await history('status=pending'), []);
  await assert.rejects(payer.get(path), { status: 404 });
});
