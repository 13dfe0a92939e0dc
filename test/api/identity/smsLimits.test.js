import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { newPhone } from '../../../harness/signIn.js';
import { HOUR_S } from '../../../rules/time.js';
import { sendCode } from '../../../server/domains/identity/index.js';
import { potliForTests } from '../../support/suite.js';

const PER_ADDRESS = 8;
const IN_ALL = 20;
const potli = await potliForTests({
  settings: {
    CODES_PER_ADDRESS_PER_HOUR: String(PER_ADDRESS),
    CODES_TO_NEW_NUMBERS_PER_HOUR: String(IN_ALL),
  },
});
beforeEach(() => potli.advance(HOUR_S));

const askFrom = (address, phone = newPhone()) =>
  sendCode(potli.ctx, phone, { address });

async function countSent(tries, ask) {
  const results = await Promise.allSettled(
    Array.from({ length: tries }, (_, place) => ask(place)),
  );
  const refusals = results.flatMap(({ reason }) => reason ?? []);
  refusals.forEach(refusal => assert.equal(refusal.status, 429));
  return tries - refusals.length;
}

test('one address gets few codes to new numbers, while a known user behind it still signs in', async () => {
  const ask = phone => potli.api.post('/auth/otp/request', { phone });
  assert.equal(await countSent(30, () => ask(newPhone())), PER_ADDRESS);
  await ask((await potli.shopper()).phone);
});

test('an IPv6 /64 is one address, as is IPv4 in either form', async () => {
  assert.equal(
    await countSent(30, n => askFrom(`2001:db8:0:1:${n}::1`)),
    PER_ADDRESS,
  );
  await askFrom('2001:db8:0:2::1');
  const forms = ['192.0.2.7', '::ffff:192.0.2.7'];
  assert.equal(await countSent(30, n => askFrom(forms[n % 2])), PER_ADDRESS);
});

test('many addresses together meet a ceiling, which spares known users', async () => {
  assert.equal(await countSent(40, n => askFrom(`192.0.2.${n}`)), IN_ALL);
  await askFrom('192.0.2.200', (await potli.shopper()).phone);
});

test('a blocked address uses up nobody’s allowance', async () => {
  await countSent(PER_ADDRESS, () => askFrom('192.0.2.1'));
  const victims = [
    [newPhone(), 0],
    [(await potli.shopper()).phone, 2],
  ];
  for (const [phone, spared] of victims) {
    assert.equal(
      await countSent(25, () => askFrom('192.0.2.1', phone)),
      spared,
    );
    assert.equal(await countSent(6, n => askFrom(`198.51.100.${n}`, phone)), 5);
  }
});
