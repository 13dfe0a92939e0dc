import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { shopperClient } from './shopper.js';
import { translator } from './strings.js';

export const newPhone = () => String(randomInt(9_000_000_000, 10_000_000_000));

export async function latestCode(potli, phone) {
  const { items } = await potli.controls.get(`/sms?phone=${phone}`);
  return items[0].text.match(/\d{6}/)[0];
}

/** The body of POST /auth/otp/verify. */
export async function codeFor(potli, { phone }) {
  await potli.api.post('/auth/otp/request', { phone });
  return { phone, code: await latestCode(potli, phone) };
}

/** Gives a client like `potli.shopper()`'s, with the reply's `user`. */
export async function signInByApi(potli, phone, deviceName) {
  const body = { ...(await codeFor(potli, { phone })), deviceName };
  const reply = await potli.api.post('/auth/otp/verify', body);
  return shopperClient(potli.urls.api, { ...reply, phone });
}

/** Leaves one account unused for 400 days, without moving everyone's clock. */
export const makeDormant = (potli, { phone }) =>
  potli.controls.post('/dormant-accounts', { phone });

/** Gives the refusal that a right code meets, with its `recoveryToken` and `proofs`. */
export async function meetDormantAccount(potli, shopper) {
  const request = await codeFor(potli, shopper);
  const { body } = await potli.api.send('POST', '/auth/otp/verify', request);
  assert.equal(body.code, 'accountDormant');
  return body;
}

/** The `{recoveryToken}` of a new account, left unused after `prepare(shopper)`. */
export async function newDormantAccount(potli, prepare) {
  const shopper = await signInByApi(potli, newPhone());
  await prepare?.(shopper);
  await makeDormant(potli, shopper);
  const { recoveryToken } = await meetDormantAccount(potli, shopper);
  return { recoveryToken };
}

export async function askForCode(app, phone, t = translator('en')) {
  await app.fill(t('signIn:phone.label'), phone);
  await app.tap(t('signIn:phone.send'));
  await app.see(t('signIn:code.title'));
}

/** Signs in on the app's own screens. A new user is left at the one that asks for a name. */
export async function signInByCode(potli, app, phone, t = translator('en')) {
  await askForCode(app, phone, t);
  await app.fill(t('signIn:code.label'), await latestCode(potli, phone));
}
