import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor } from '../../dev/support/http.js';
import { DAY_S, HOUR_S } from '../../rules/time.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const { api, controls } = potli;

async function requestCode(phone, asTyped = phone) {
  await api.post('/auth/otp/request', { phone: asTyped });
  const { items } = await controls.get(`/sms?phone=${phone}`);
  return /\d{6}/.exec(items[0].text)[0];
}

const verify = (phone, code) => api.post('/auth/otp/verify', { phone, code });
const refresh = (tokens, clientRequestId) =>
  api.post('/auth/refresh', {
    refreshToken: tokens.refreshToken,
    clientRequestId,
  });
const as = ({ accessToken }) =>
  clientFor(potli.urls.api, { authorization: `Bearer ${accessToken}` });

test('a code signs a new user in once, however the number is typed', async () => {
  const code = await requestCode('9876500001', '+91 98765 00001');
  const signIn = await verify('09876500001', code);
  assert.equal(signIn.user.phone, '9876500001');
  assert.equal(signIn.user.walletBalancePaise, 0);
  assert.equal(
    (await as(signIn).patch('/me', { name: ' Meera  Nair ' })).name,
    'Meera Nair',
  );
  await assert.rejects(verify('9876500001', code), { code: 'codeExpired' });
});

test('the code is not stored as it was sent', async () => {
  const code = await requestCode('9876500002');
  const { codeHash } = await potli.ctx.db
    .one`select * from sign_in_codes where recipient = '9876500002'`;
  assert.doesNotMatch(codeHash, new RegExp(code));
});

test('a code stops working after five tries, even when they come at once', async () => {
  const code = await requestCode('9876500003');
  const wrong = code === '000000' ? '000001' : '000000';
  const tries = await Promise.allSettled(
    Array.from({ length: 9 }, () => verify('9876500003', wrong)),
  );
  assert.equal(
    tries.filter(({ reason }) => reason.code === 'wrongCode').length,
    5,
  );
  await assert.rejects(verify('9876500003', code), { code: 'codeExpired' });
});

test('a code stops working after five minutes', async () => {
  const code = await requestCode('9876500004');
  await potli.advance(301);
  await assert.rejects(verify('9876500004', code), { code: 'codeExpired' });
});

test('a number gets five codes in a quarter of an hour', async () => {
  for (let sent = 0; sent < 5; sent++) {
    await requestCode('9876500005');
  }
  await assert.rejects(requestCode('9876500005'), { status: 429 });
  await potli.advance(901);
  assert.match(await requestCode('9876500005'), /^\d{6}$/);
});

test('an access token expires, and the refresh token replaces it', async () => {
  const shopper = await controls.post('/shoppers');
  await potli.advance(HOUR_S);
  await assert.rejects(as(shopper).get('/me'), { status: 401 });
  const renewed = await refresh(shopper);
  assert.notEqual(renewed.refreshToken, shopper.refreshToken);
  assert.equal((await as(renewed).get('/me')).phone, shopper.phone);
});

test('a refresh token used again later ends that sign-in', async () => {
  const shopper = await controls.post('/shoppers');
  const renewed = await refresh(shopper);
  await potli.advance(120);
  await assert.rejects(refresh(shopper), { status: 401 });
  await assert.rejects(refresh(renewed), { status: 401 });
  await assert.rejects(as(renewed).get('/me'), { status: 401 });
});

test('a lost refresh reply signs nobody out', async () => {
  const shopper = await controls.post('/shoppers');
  const lost = await refresh(shopper, 'first-try');
  assert.equal((await refresh(shopper)).refreshToken, lost.refreshToken);
  await potli.advance(DAY_S);
  assert.equal(
    (await refresh(shopper, 'first-try')).refreshToken,
    lost.refreshToken,
  );
});

test('a refresh token lasts 60 days', async () => {
  const shopper = await controls.post('/shoppers');
  await potli.advance(60 * DAY_S + 1);
  await assert.rejects(refresh(shopper), { status: 401 });
});

test('signing out ends both tokens at once', async () => {
  const shopper = await controls.post('/shoppers');
  await as(shopper).post('/auth/sign-out');
  await assert.rejects(as(shopper).get('/me'), { status: 401 });
  await assert.rejects(refresh(shopper), { status: 401 });
});

test('bad input names its field and changes nothing', async () => {
  const shopper = await potli.shopper({ name: 'Meera Nair' });
  await assert.rejects(api.post('/auth/otp/request', { phone: '12345' }), {
    status: 400,
    field: 'phone',
  });
  await assert.rejects(api.post('/auth/otp/request'), {
    status: 400,
    field: 'phone',
  });
  for (const name of ['', '  ', 'a\u0000b', '\ud800', 7, 'x'.repeat(81)]) {
    await assert.rejects(shopper.patch('/me', { name }), {
      status: 400,
      field: 'name',
    });
  }
  await assert.rejects(
    shopper.patch('/me', { name: 'Other', email: 'meera@' }),
    { field: 'email' },
  );
  assert.equal((await shopper.get('/me')).name, 'Meera Nair');
});
