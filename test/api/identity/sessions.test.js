import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listenToHub } from '../../../harness/afterSale.js';
import { signInByApi } from '../../../harness/signIn.js';
import { staffClient } from '../../../harness/staff.js';
import { HOUR_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const SIGNED_OUT = { status: 401, code: 'signedOut' };

async function withTwoPhones() {
  const first = await potli.shopper();
  const second = await signInByApi(potli, first.phone, 'Pixel 9');
  return { first, second };
}

test('a new sign-in is announced on the other phones, and not on its own', async t => {
  await potli.ctx.jobs.stop();
  t.after(() => potli.ctx.jobs.start());
  const { first, second } = await withTwoPhones();
  await first.put('/device', { token: 'old-phone', platform: 'ios' });
  await second.put('/device', { token: 'new-phone', platform: 'android' });
  const hub = await listenToHub(potli.urls.api, () => first.accessToken);
  t.after(hub.stop);

  const [heard] = await Promise.all([hub.next('notice'), potli.advance(0)]);
  assert.equal(heard.title, 'New sign-in to your account');
  const { items } = await potli.controls.get(`/push?phone=${first.phone}`);
  assert.deepEqual(
    items.map(push => push.tokens),
    [['old-phone']],
  );
});

test('the new phone is not shown the news of itself, and cannot mark it as read', async () => {
  const { first, second } = await withTwoPhones();
  await potli.advance(0);
  const [{ id }] = (await first.get('/notices')).items;
  const { items, unread } = await second.get('/notices');
  assert.deepEqual([items, unread], [[], 0]);
  await second.post('/notices/read', { throughId: id });
  await assert.rejects(second.post(`/notices/${id}/read`), { status: 404 });
  assert.deepEqual(await first.get('/notices/unread'), { unread: 1 });
});

test('a user lists their phones and signs one out, but nobody else’s', async () => {
  const { first, second } = await withTwoPhones();
  const { items } = await first.get('/me/sessions');
  assert.deepEqual(
    items.map(({ deviceName, isCurrent }) => [deviceName, isCurrent]),
    [
      ['Pixel 9', false],
      ['', true],
    ],
  );
  const path = `/me/sessions/${items[0].id}`;
  await assert.rejects((await potli.shopper()).delete(path), { status: 404 });
  await second.get('/me');
  await first.delete(path);
  await assert.rejects(second.get('/me'), SIGNED_OUT);
  assert.equal((await first.get('/me/sessions')).items.length, 1);
});

test('support finds a shopper by number and signs a phone out, in the log', async () => {
  const { first, second } = await withTwoPhones();
  const agent = await staffClient(potli);
  const [{ id }] = (await agent.get(`/shoppers?q=0${first.phone}`)).items;
  const [newest] = (await agent.get(`/shoppers/${id}`)).sessions;
  const { sessions, actions } = await agent.post(`/shoppers/${id}/sign-out`, {
    sessionId: newest.id,
  });
  await assert.rejects(second.get('/me'), SIGNED_OUT);
  assert.deepEqual(
    [sessions.length, actions[0].action],
    [1, 'shopper.signedOut'],
  );
});

test('a refresh token ends its sign-in long afterwards, even a spent one, and a forged one does not', async () => {
  const shopper = await potli.shopper();
  const { refreshToken } = shopper;
  const revoke = token =>
    potli.api.post('/auth/revoke', { refreshToken: token });
  await potli.advance(HOUR_S);
  await assert.rejects(revoke(`${refreshToken}x`), SIGNED_OUT);
  await shopper.get('/me');
  await revoke(refreshToken);
  await revoke(refreshToken);
  await assert.rejects(shopper.get('/me'), SIGNED_OUT);
});
