import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPasskey, signChallenge } from '../../../harness/passkeys.js';
import { newPhone } from '../../../harness/signIn.js';
import { MINUTE_S } from '../../../rules/time.js';
import { readAllSettings } from '../../../server/context.js';
import { onPostgres, potliForTests } from '../../support/suite.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const IOS = 'https://localhost';

const potli = await potliForTests({
  settings: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});
const { api } = potli;
const verify = body => api.post('/auth/passkey/verify', body);
const REFUSED = { status: 400, code: 'passkeyRefused', field: 'credential' };

async function withPasskey(origin = IOS) {
  const shopper = await potli.shopper();
  const key = await addPasskey(shopper, origin);
  const answer = how => signChallenge(api, key, shopper.phone, how);
  return { shopper, key, answer };
}

for (const [platform, origin] of Object.entries({
  iOS: IOS,
  Android: ANDROID,
})) {
  test(`a passkey made on ${platform} signs in, with the number typed any way`, async () => {
    const { shopper, answer } = await withPasskey(origin);
    const phone = `+91 ${shopper.phone}`;
    const { user, refreshToken } = await verify({ ...(await answer()), phone });
    assert.equal(user.id, shopper.userId);
    await api.post('/auth/refresh', { refreshToken });

    const [listed] = (await shopper.get('/auth/passkeys')).items;
    assert.equal(listed.name, 'Pixel 9');
    assert.ok(listed.lastUsedAt);
    await potli.advance(0);
    assert.deepEqual(
      (await shopper.get('/notices')).items.map(({ code }) => code),
      ['newSignIn', 'passkeyAdded'],
    );
  });
}

test('a challenge works once, on any process', async () => {
  const { answer } = await withPasskey();
  const other = onPostgres ? await potli.addServer() : null;
  const shopper = await potli.shopper();
  const elsewhere = body =>
    shopper.at(other?.url ?? potli.urls.api).post('/auth/passkey/verify', body);

  const first = await answer();
  await elsewhere(first);
  await assert.rejects(verify(first), REFUSED);

  const raced = await answer();
  const results = await Promise.allSettled(
    [verify, elsewhere, verify, elsewhere].map(send => send(raced)),
  );
  assert.equal(results.filter(result => result.value).length, 1);
  await other?.stop();
});

test('a stale, foreign, unverified or forged answer is refused', async () => {
  const { shopper, key, answer } = await withPasskey();
  const { phone } = shopper;
  const stale = await answer();
  await potli.advance(5 * MINUTE_S);
  const forged = await answer();
  forged.credential.response.signature = stale.credential.response.signature;
  const forCreating = await shopper.post('/auth/passkeys/options');
  const signed = challenge => key.get({ rpId: 'localhost', challenge });
  for (const body of [
    stale,
    forged,
    await answer({ origin: 'https://potli.example' }),
    await answer({ isVerified: false }),
    { ...(await signChallenge(api, key, newPhone())), phone },
    { phone, credential: signed('bWFkZSB1cA') },
    { phone, credential: signed(forCreating.challenge) },
  ]) {
    await assert.rejects(verify(body), REFUSED);
  }
});

test('nothing shows whether a number has an account', async () => {
  const { key } = await withPasskey();
  const { shopper: other } = await withPasskey();
  async function repliesFor(phone) {
    const options = await api.post('/auth/passkey/request', { phone });
    const refusal = await verify({ phone, credential: key.get(options) }).catch(
      error => error.body,
    );
    return { ...options, challenge: options.challenge.length, refusal };
  }
  const known = await repliesFor(other.phone);
  assert.equal(known.refusal.code, 'passkeyOfOtherNumber');
  assert.deepEqual(await repliesFor(newPhone()), known);
});

test('only its owner can remove a passkey, and it then signs nobody in', async () => {
  const { shopper, key, answer } = await withPasskey();
  const path = `/auth/passkeys/${key.id}`;
  await assert.rejects((await potli.shopper()).delete(path), { status: 404 });
  await shopper.delete(path);
  assert.deepEqual(await shopper.get('/auth/passkeys'), { items: [] });
  await assert.rejects(verify(await answer()), { code: 'passkeyUnknown' });
});

test('a broken, attested or already saved credential is not added', async () => {
  const { key } = await withPasskey();
  const shopper = await potli.shopper();
  const copy = key.create(await shopper.post('/auth/passkeys/options'));
  const garbled = field => ({
    ...copy,
    response: { ...copy.response, [field]: 'AAAA' },
  });
  for (const credential of [
    garbled('attestationObject'),
    garbled('clientDataJSON'),
    copy,
  ]) {
    await assert.rejects(
      shopper.post('/auth/passkeys', { name: 'Copy', credential }),
      REFUSED,
    );
  }
  await assert.rejects(addPasskey(shopper, IOS, { fmt: 'tpm' }), REFUSED);
  assert.deepEqual(await shopper.get('/auth/passkeys'), { items: [] });
});

test('an account keeps at most ten', async () => {
  const shopper = await potli.shopper();
  await Promise.allSettled(
    Array.from({ length: 12 }, () => addPasskey(shopper, IOS)),
  );
  assert.equal((await shopper.get('/auth/passkeys')).items.length, 10);
  await assert.rejects(addPasskey(shopper, IOS), { code: 'tooManyPasskeys' });
});

test('the association files come from the settings, which are checked', async () => {
  assert.deepEqual(await api.get('/.well-known/apple-app-site-association'), {
    webcredentials: { apps: ['ABCDE12345.com.potli.app'] },
    applinks: {
      details: [
        { appIDs: ['ABCDE12345.com.potli.app'], components: [{ '/': '/p/*' }] },
      ],
    },
  });
  const [{ relation, target }] = await api.get('/.well-known/assetlinks.json');
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'com.potli.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
  assert.throws(
    () => readAllSettings({ APPLE_TEAM_ID: 'x', ANDROID_CERT_SHA256: 'FB' }),
    /APPLE_TEAM_ID.*\n.*ANDROID_CERT_SHA256/,
  );
});
