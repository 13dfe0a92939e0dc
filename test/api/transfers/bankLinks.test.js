import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendMoney, withoutBankLink } from '../../../harness/transfers.js';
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

async function onBankPage(shopper, link, action, form) {
  const { id, url } = await shopper.post(`/bank-links/${link.id}/actions`, {
    action,
  });
  const ending = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(form),
  });
  assert.equal(new URL(ending.url).pathname, '/bank/return');
  return shopper.get(`/bank-links/${link.id}/actions/${id}`);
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

test('the PIN is set, used, locked and reset on the bank’s page', async () => {
  const shopper = await potli.shopper();
  const link = await linkNeelam(shopper);
  const balance = pin => onBankPage(shopper, link, 'balance', { pin });
  const setPin = pin =>
    onBankPage(shopper, link, 'setPin', { card: '111111', pin, again: pin });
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
  assert.equal((await balance('1357')).status, 'success');
});
