import assert from 'node:assert/strict';
import { test } from 'node:test';
import { giveEmail } from '../../../harness/email.js';
import { addPasskey, signChallenge } from '../../../harness/passkeys.js';
import { shopperClient } from '../../../harness/shopper.js';
import {
  makeDormant,
  meetDormantAccount,
  newPhone,
  signInByApi,
} from '../../../harness/signIn.js';
import { staffClient } from '../../../harness/staff.js';
import { bindPhone, typeOnPad } from '../../../harness/upi.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, HOUR_S } from '../../../rules/time.js';
import { replyToTicket } from '../../../server/domains/support/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { api } = potli;
const OWNER = { name: 'Zubeida Q', walletP: rupees(8000) };
const DORMANT = { status: 409, code: 'accountDormant' };
const EXPIRED = { status: 409, code: 'recoveryExpired' };

async function takeOverNumber(shopper) {
  await makeDormant(potli, shopper);
  const { recoveryToken, proofs } = await meetDormantAccount(potli, shopper);
  const recover = (way, more) =>
    api.post(`/auth/recovery/${way}`, { recoveryToken, ...more });
  return { proofs, recover };
}

test('a code alone opens nothing after 90 days without a request, counted from the upgrade if none is on record', async () => {
  const [idle, busy, early, late] = await Promise.all(
    [1, 2, 3, 4].map(() => potli.shopper(OWNER)),
  );
  await potli.ctx.db.run`
    update users set last_active_at = null, created_at = '2020-01-01'
    where id in (${early.userId}, ${late.userId})`;
  await potli.advance(50 * DAY_S);
  await busy.get('/me');
  await potli.advance(40 * DAY_S - HOUR_S);
  await signInByApi(potli, early.phone);
  await potli.advance(HOUR_S);
  await signInByApi(potli, busy.phone);
  await assert.rejects(signInByApi(potli, late.phone), DORMANT);

  // Being refused is not activity, so a second code does no better.
  await meetDormantAccount(potli, idle);
  const refusal = await meetDormantAccount(potli, idle);
  assert.deepEqual(Object.keys(refusal), [
    'code',
    'message',
    'recoveryToken',
    'proofs',
  ]);
});

test('a passkey opens it', async () => {
  const owner = await potli.shopper(OWNER);
  const key = await addPasskey(owner, potli.urls.api);
  const { proofs, recover } = await takeOverNumber(owner);
  assert.ok(proofs.includes('passkey'));
  const signed = await signChallenge(api, key, owner.phone);
  const { user } = await api.post('/auth/passkey/verify', signed);
  assert.equal(user.walletBalancePaise, OWNER.walletP);
  await assert.rejects(recover('new-account'), EXPIRED);
});

test('a code mailed to a confirmed address opens it', async () => {
  const owner = await potli.shopper(OWNER);
  const mails = await giveEmail(potli, owner, 'zubeida@example.com');
  const { proofs, recover } = await takeOverNumber(owner);
  assert.ok(proofs.includes('email'));
  await recover('email/request');
  const [code] = (await mails())[0].text.match(/\d{6}/);
  const wrong = code === '000000' ? '111111' : '000000';
  await assert.rejects(recover('email/verify', { code: wrong }), {
    code: 'wrongCode',
  });
  assert.equal((await recover('email/verify', { code })).user.id, owner.userId);
});

test('the PIN of an account already linked opens it, and leaves the phone bound', async () => {
  const owner = await potli.shopper(OWNER);
  const { proofs, recover } = await takeOverNumber(owner);
  assert.ok(proofs.includes('pin'));
  const { text } = await recover('pin/binding', { device: 'a new phone' });
  assert.deepEqual(await recover('pin/request'), { status: 'pending' });
  await potli.bank.post('/sms', { from: owner.phone, text });

  async function type(typed) {
    const { id, challenge } = await recover('pin/request');
    return recover('pin/verify', {
      id,
      credential: await typeOnPad(challenge, typed),
    });
  }
  await assert.rejects(type({ pin: '9999' }), {
    code: 'pinRefused',
    responseCode: 'ZM',
  });
  await assert.rejects(signInByApi(potli, owner.phone), DORMANT);
  const back = shopperClient(potli.urls.api, await type());
  assert.equal(await back.walletP(), OWNER.walletP);
  assert.equal((await back.get('/upi/binding')).status, 'bound');
});

test('an address that was never confirmed proves nothing, and a token lapses', async () => {
  const owner = await potli.shopper({ ...OWNER, bankLink: false });
  await owner.patch('/me', { email: 'mistyped@example.com' });
  const { proofs, recover } = await takeOverNumber(owner);
  assert.deepEqual(proofs, ['support']);
  await assert.rejects(recover('pin/request'), { code: 'proofNotOffered' });
  await assert.rejects(recover('email/request'), { code: 'proofNotOffered' });
  const forged = { recoveryToken: `${owner.phone}.9999999999999.x` };
  await assert.rejects(recover('new-account', forged), EXPIRED);
  await potli.advance(HOUR_S);
  await assert.rejects(recover('new-account'), EXPIRED);
});

test('support is asked by a ticket, and reopens it', async () => {
  const owner = await potli.shopper(OWNER);
  const { recover } = await takeOverNumber(owner);
  const asked = await recover('support', { text: 'I bought a kettle' });
  assert.deepEqual(Object.keys(asked), ['number']);
  await assert.rejects(signInByApi(potli, owner.phone), DORMANT);

  const agent = await staffClient(potli);
  const [ticket] = (await agent.get('/tickets/waiting')).items;
  assert.deepEqual([ticket.number, ticket.isRecovery], [asked.number, true]);
  await agent.post(`/shoppers/${ticket.userId}/reopen`, { reason: 'Knew it' });
  assert.equal((await signInByApi(potli, owner.phone)).user.id, owner.userId);
});

test('what the number’s holder and support wrote to each other never reaches the account’s owner', async () => {
  const owner = await potli.shopper(OWNER);
  const mails = await giveEmail(potli, owner, 'away@example.com');
  const key = await addPasskey(owner, potli.urls.api);
  const { recover } = await takeOverNumber(owner);
  const { number } = await recover('support', { text: 'I am Ravi, of Pune' });
  const agent = await staffClient(potli);
  const [{ id }] = (await agent.get(`/tickets?q=${number}`)).items;
  const path = `/tickets/${id}`;
  await replyToTicket(potli.ctx, { ticketId: id, text: 'Called Ravi' });
  await potli.advance(0);

  const signed = await signChallenge(api, key, owner.phone);
  const back = shopperClient(
    potli.urls.api,
    await api.post('/auth/passkey/verify', signed),
  );
  for (const page of ['/tickets', '/notices', '/me/data-copy']) {
    assert.doesNotMatch(JSON.stringify(await back.get(page)), /Ravi/);
  }
  assert.doesNotMatch(JSON.stringify(await mails()), /Ravi/);
  await assert.rejects(back.get(path), { status: 404 });
  await assert.rejects(back.post(`${path}/close`), { status: 404 });
  await assert.rejects(back.post(`${path}/messages`, { text: 'Who?' }), {
    status: 404,
  });
});

test('a fresh start is empty, and support restores the old account whole on its owner’s new number', async () => {
  const owner = await potli.shopper(OWNER);
  const mails = await giveEmail(potli, owner, 'moved@example.com');
  const key = await addPasskey(owner, potli.urls.api);
  const pagesOf = shopper =>
    Promise.all(
      ['/addresses', '/wallet/statement'].map(path => shopper.get(path)),
    );
  const before = await pagesOf(owner);

  const { recover } = await takeOverNumber(owner);
  const starts = await Promise.allSettled(
    [1, 2].map(() => recover('new-account')),
  );
  assert.equal(starts.filter(({ value }) => value).length, 1);
  const stranger = await signInByApi(potli, owner.phone);
  assert.deepEqual([stranger.user.name, await stranger.walletP()], ['', 0]);
  assert.deepEqual((await stranger.get('/bank-links')).items, []);
  await assert.rejects(owner.get('/me'), { code: 'signedOut' });
  await assert.rejects(
    api.post(
      '/auth/passkey/verify',
      await signChallenge(api, key, owner.phone),
    ),
    { code: 'accountDetached' },
  );
  assert.ok(
    (await mails()).some(({ subject }) =>
      /no longer on your number/.test(subject),
    ),
  );

  const agent = await staffClient(potli);
  const { items } = await agent.get(`/shoppers?q=${owner.phone}`);
  assert.deepEqual(
    items.map(({ standing }) => standing),
    ['active', 'detached'],
  );
  const phone = newPhone();
  const stopgap = await signInByApi(potli, phone);
  const restore = (more, staff = agent) =>
    staff.post(`/shoppers/${owner.userId}/restore`, {
      phone,
      reason: 'Knew it',
      ...more,
    });
  await assert.rejects(restore(), { code: 'numberInUse' });
  await assert.rejects(restore({ detachOther: true }), { code: 'adminOnly' });
  await restore({ detachOther: true }, await staffClient(potli, 'admin'));
  await assert.rejects(restore(), { code: 'notDetached' });
  await assert.rejects(stopgap.get('/me'), { code: 'signedOut' });

  const restored = await signInByApi(potli, phone);
  assert.equal(await restored.walletP(), OWNER.walletP);
  assert.deepEqual(await pagesOf(restored), before);
  // The old number's UPI ID is now the stranger's to take, so no payout may go to it.
  await assert.rejects(restored.delete('/me'), {
    obstacles: ['nowhereToPayOut'],
  });
  assert.equal((await stranger.get('/me')).phone, owner.phone);
});

test('an account restored on its own number takes its UPI ID back from the account that came between', async () => {
  const owner = await potli.shopper(OWNER);
  const { phone } = owner;
  async function linkAccount(shopper) {
    await bindPhone(potli, shopper);
    return shopper.post('/bank-links', { accountRef: `tamra:${phone}` });
  }
  const { recover } = await takeOverNumber(owner);
  await linkAccount(
    shopperClient(potli.urls.api, await recover('new-account')),
  );
  const admin = await staffClient(potli, 'admin');
  await admin.post(`/shoppers/${owner.userId}/restore`, {
    phone,
    reason: 'Started afresh by mistake',
    detachOther: true,
  });
  await potli.advance(0);

  const restored = await signInByApi(potli, phone);
  const { vpa } = await linkAccount(restored);
  await potli.bank.post('/credit', { vpa, amountP: 700, payerName: 'Ravi' });
  const { items } = await restored.get('/transactions?type=received');
  assert.deepEqual(
    items.map(({ amountP }) => amountP),
    [700],
  );
});
