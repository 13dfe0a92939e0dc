import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signInByApi } from '../../../harness/signIn.js';
import { loadSnapshot, releases } from '../../releases/snapshot.js';
import { potliForTests } from '../../support/suite.js';

const PHONE = '9000000001';
const user = `'${randomUUID()}'`;
const snapshot = new Map(releases()).get('0.1.0');
const daysAgo = days =>
  `'${snapshot.takenAt}'::timestamptz - interval '${days} days'`;

const received = (name, vpa, amountP, days) => `
  insert into received_transfers (user_id, id, payer_name, payer_vpa, account, vpa, amount_p, created_at)
  values (${user}, gen_random_uuid(), '${name}', '${vpa}', 'Tamra Bank', 'Meera@Potli', ${amountP}, ${daysAgo(days)})`;

// Release 0.1.0 stored a UPI ID as its bank spelt it, and the release's record has no capitals.
const PAST = [
  `insert into users (id, phone, created_at) values (${user}, '${PHONE}', ${daysAgo(9)})`,
  `insert into bank_links values
    (${user}, gen_random_uuid(), 'tamra:${PHONE}', 'Tamra Bank', '0001', 'savings', 'Meera@Potli', true, true)`,
  `insert into payees values
    (${user}, 'ASHA@tamra', 'Asha', ${daysAgo(8)}), (${user}, 'Asha@Tamra', 'Asha Rao', ${daysAgo(7)})`,
  `insert into payments (user_id, id, client_request_id, request_fingerprint, purpose, title, method,
      amount_p, wallet_p, stage, source, bank_request, history, created_at)
    values (${user}, gen_random_uuid(), 'first', '', 'transfer', 'Asha Rao', 'upi',
      100, 0, 'declined', '{}', '{"payee": {"vpa": "Asha@Tamra"}}', '[]', ${daysAgo(6)})`,
  received('Ravi', 'ravi@tamra', 200, 5),
  received('Ravi Iyer', 'Ravi@Tamra', 300, 4),
  received('Asha Rao', 'Asha@Tamra', 400, 3),
  received('Meera', 'Meera@Potli', 500, 2),
];

const potli = await potliForTests({
  prepare: env =>
    loadSnapshot(env, {
      ...snapshot,
      statements: [...snapshot.statements, ...PAST],
    }),
});
const shopper = await signInByApi(potli, PHONE);

test('each person who was paid or sent money under 0.1.0 is listed once, the latest first', async () => {
  const { people, payees } = await shopper.get('/pay-hub');
  const named = list => list.map(({ vpa, name }) => `${name} ${vpa}`);
  assert.deepEqual(named(people), [
    'Asha Rao asha@tamra',
    'Ravi Iyer ravi@tamra',
  ]);
  assert.deepEqual(named(payees), ['Asha Rao asha@tamra']);
});

test('a person’s thread has what 0.1.0 stored under any spelling of their UPI ID', async () => {
  const { items } = await shopper.get('/transactions?vpa=asha@tamra');
  assert.deepEqual(
    items.map(({ amountP }) => amountP),
    [400, 100],
  );
});
