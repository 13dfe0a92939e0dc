import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendJson } from '../../../dev/support/http.js';
import { signInByApi } from '../../../harness/signIn.js';
import { sendMoney, withoutBankLink } from '../../../harness/transfers.js';
import { bindPhone, typeOnPad } from '../../../harness/upi.js';
import { addDays, DAY_S, istDay, startOfIstDay } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

async function linkNeelam(shopper) {
  const [{ accountRef }] = (await shopper.get('/banks/neelam/accounts')).items;
  return shopper.post('/bank-links', { accountRef });
}

const linkedBanks = async shopper =>
  (await shopper.get('/bank-links')).items.map(link => [
    link.bankName,
    link.isPrimary,
  ]);

async function onPad(shopper, link, request, typed) {
  const path = `/bank-links/${link.id}/actions`;
  const { id, challenge } = await shopper.post(path, request);
  return shopper.post(`${path}/${id}`, {
    ...request,
    credential: await typeOnPad(challenge, typed),
  });
}

test('accounts are found under the signed-in number, and nobody else’s can be linked or used', async () => {
  const [shopper, other] = [await potli.shopper(), await potli.shopper()];
  assert.equal((await shopper.get('/banks')).items[0].name, 'Tamra Bank');
  const [account] = (await shopper.get('/banks/tamra/accounts')).items;
  assert.equal(account.isLinked, true);
  assert.deepEqual((await shopper.get('/banks/kesar/accounts')).items, []);
  await assert.rejects(shopper.get('/banks/moon/accounts'), { status: 404 });
  await assert.rejects(other.post('/bank-links', account), { status: 404 });
  const path = `/bank-links/${(await linkNeelam(shopper)).id}`;
  await assert.rejects(other.post(`${path}/primary`), { status: 404 });
  await assert.rejects(other.post(`${path}/actions`, { action: 'balance' }), {
    status: 404,
  });
  await assert.rejects(other.delete(path), { status: 404 });
  assert.deepEqual(await linkedBanks(other), [['Tamra Bank', true]]);
});

test('one account is always the primary one, and pays unless another is chosen', async () => {
  const shopper = await potli.shopper();
  const [neelam] = await Promise.all([
    linkNeelam(shopper),
    linkNeelam(shopper),
  ]);
  assert.deepEqual(await linkedBanks(shopper), [
    ['Tamra Bank', true],
    ['Neelam Bank', false],
  ]);
  await shopper.post(`/bank-links/${neelam.id}/primary`);
  assert.equal(
    (await sendMoney(potli, shopper)).payment.source.vpa,
    neelam.vpa,
  );
  await shopper.delete(`/bank-links/${neelam.id}`);
  assert.deepEqual(await linkedBanks(shopper), [['Tamra Bank', true]]);
  await assert.rejects(shopper.post('/upi/resolve', { vpa: neelam.vpa }), {
    code: 'payeeNotFound',
  });
});

test('with no account linked, UPI asks for one', async () => {
  const shopper = await withoutBankLink(await potli.shopper());
  assert.equal((await shopper.get('/pay-hub')).bankLink, null);
  await assert.rejects(sendMoney(potli, shopper), { code: 'noBankLink' });
});

test('the PIN is set, used, locked, reset and changed on the pad', async () => {
  const shopper = await potli.shopper();
  const link = await linkNeelam(shopper);
  const balance = pin => onPad(shopper, link, { action: 'balance' }, { pin });
  const setPin = pin =>
    onPad(
      shopper,
      link,
      { action: 'setPin', proof: { cardLast6: '111111', cardExpiry: '12/39' } },
      { newPin: pin, again: pin },
    );
  assert.equal(link.hasPin, false);
  assert.equal((await balance('1234')).code, 'AM');
  await setPin('246810');
  assert.equal((await shopper.get('/bank-links')).items[1].hasPin, true);
  assert.deepEqual(await balance('246810'), {
    status: 'success',
    balanceP: 2_500_000,
  });
  for (const code of ['ZM', 'ZM', 'Z6']) {
    assert.deepEqual(await balance('0000'), { status: 'failed', code });
  }
  assert.equal((await balance('246810')).code, 'Z6');
  await setPin('1357');
  await onPad(
    shopper,
    link,
    { action: 'changePin' },
    { pin: '1357', newPin: '9753', again: '9753' },
  );
  assert.equal((await balance('9753')).status, 'success');
});

test('nothing is linked until the SIM is proved, in time, and in three tries a day', async () => {
  const now = potli.ctx.clock.now();
  await potli.advance((startOfIstDay(addDays(istDay(now), 1)) - now) / 1000);
  const shopper = await potli.shopper({ bankLink: false });
  const status = async () => (await shopper.get('/upi/binding')).status;
  assert.equal(await status(), 'none');
  assert.equal(
    await bindPhone(potli, shopper, { from: '9000000001' }),
    'wrongNumber',
  );
  const { text } = await shopper.post('/upi/binding', { device: 'mine' });
  assert.equal(await status(), 'pending');
  await potli.advance(46);
  await potli.bank.post('/sms', { from: shopper.phone, text });
  assert.equal(await status(), 'expired');
  await assert.rejects(linkNeelam(shopper), { status: 409, code: 'notBound' });
  await assert.rejects(
    shopper.post('/bank-links', { accountRef: `tamra:${shopper.phone}` }),
    { code: 'notBound' },
  );
  assert.equal(await bindPhone(potli, shopper), 'bound');
  await assert.rejects(bindPhone(potli, shopper), { status: 429 });
  assert.equal((await linkNeelam(shopper)).isPrimary, true);
  await shopper.delete('/me');
  const afresh = await signInByApi(potli, shopper.phone);
  await assert.rejects(afresh.post('/upi/binding', { device: 'mine' }), {
    status: 429,
  });
});

test('a new phone verifies again and takes the old one’s place, as does a new SIM', async () => {
  const old = await potli.shopper();
  const fresh = await signInByApi(potli, old.phone);
  await assert.rejects(sendMoney(potli, fresh), { code: 'notBound' });
  await bindPhone(potli, fresh, { device: 'new phone' });
  await sendMoney(potli, fresh);
  await assert.rejects(sendMoney(potli, old), { code: 'notBound' });

  const { body } = await sendJson(
    'GET',
    `${potli.urls.api}/banks/tamra/accounts`,
    undefined,
    {
      authorization: `Bearer ${fresh.accessToken}`,
      'upi-device': 'new phone, another SIM',
    },
  );
  assert.equal(body.code, 'notBound');
  assert.equal((await fresh.get('/payment-options')).isBound, false);
});

test('money sent to a mobile number lands in the primary account, while its owner agrees to that', async () => {
  const [shopper, payer] = [await potli.shopper(), await potli.shopper()];
  const reached = async () =>
    (await payer.post('/upi/resolve', { phone: shopper.phone })).vpa;
  const neelam = await linkNeelam(shopper);
  assert.equal(await reached(), shopper.vpa);
  await shopper.post(`/bank-links/${neelam.id}/primary`);
  assert.equal(await reached(), neelam.vpa);
  await shopper.patch(`/bank-links/${neelam.id}`, { mapNumber: false });
  assert.doesNotMatch(await reached().catch(error => error.code), /@potli/);
});

test('a UPI ID can be chosen, and a taken one brings suggestions', async () => {
  const choose = async (shopper, vpa) =>
    shopper.patch(`/bank-links/${(await linkNeelam(shopper)).id}`, { vpa });
  const [meera, other] = [await potli.shopper(), await potli.shopper()];
  assert.equal((await choose(meera, ' Meera@Potli')).vpa, 'meera@potli');
  assert.equal(
    (await other.post('/upi/resolve', { vpa: 'meera@potli' })).name,
    meera.name,
  );
  const { code, suggestions } = await choose(other, 'meera@potli').catch(
    error => error,
  );
  assert.equal(code, 'vpaTaken');
  assert.equal((await choose(other, suggestions[0])).vpa, suggestions[0]);
});

test('a UPI ID that the bank writes in capitals is kept in lower case, as credits are matched', async t => {
  const { providers } = potli.ctx;
  const { upi } = providers;
  const shopper = await potli.shopper();
  providers.upi = {
    __proto__: upi,
    linkAccount: async request => ({
      ...(await upi.linkAccount(request)),
      vpa: 'Loud@Potli',
    }),
  };
  t.after(() => (providers.upi = upi));
  assert.equal((await linkNeelam(shopper)).vpa, 'loud@potli');
});

test('25 account searches and 50 balance checks a day reach the bank, and no more', async () => {
  const shopper = await potli.shopper();
  const [link] = (await shopper.get('/bank-links')).items;
  const search = () => shopper.get('/banks/tamra/accounts');
  const balance = () => onPad(shopper, link, { action: 'balance' });
  for (const [ask, length] of [
    [search, 25],
    [balance, 50],
  ]) {
    await Promise.all(Array.from({ length }, ask));
    await assert.rejects(ask(), { status: 429 });
  }
  await potli.advance(DAY_S);
  assert.equal((await balance()).status, 'success');
  assert.deepEqual((await potli.bank.get('/npci')).breaches, []);
});
