import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { DAY_S } from '../../../rules/time.js';
import { sql } from '../../../server/platform/database/index.js';
import { liveFully, OPENING_WALLET } from '../../support/fullLife.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { db } = potli.ctx;

const copyFor = shopper => shopper.get('/me/data-copy');

const owner = await potli.shopper(OPENING_WALLET);
await liveFully(potli, owner);
await potli.ctx.jobs.stop();
// More than are read at once.
await db.run`
  insert into received_transfers (user_id, id, payer_name, payer_vpa, account, vpa, amount_p, created_at)
  select ${owner.userId}, gen_random_uuid(), 'Lata Nair', 'lata@ybl', '', '', 100, now() from generate_series(1, 501)`;
const copy = await copyFor(owner);

test('the copy has every row of every table that holds a user’s data', async () => {
  const tables = await db.many`
    select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
    union
    select table_name::text from information_schema.columns natural join information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE' and column_name = 'user_id'`;
  for (const { name } of tables) {
    const { count } = await db.one`
      select count(*) from ${sql.id(name)} where user_id = ${owner.userId}`;
    assert.equal(copy[name]?.length, count, name);
    assert.ok(
      copy[name].every(row => row.user_id === owner.userId),
      name,
    );
  }
  assert.ok(new Set(copy.received_transfers.map(({ id }) => id)).size > 500);
  assert.equal(copy.account.phone, owner.phone);
  assert.equal(copy.tickets[0].messages[0].text, 'When is the pick-up?');
});

test('it holds no credential', async () => {
  const secrets = await db.many`
    select token as secret from saved_cards union select token from devices
    union select public_key from passkeys union select account_ref from bank_links`;
  const text = JSON.stringify(copy);
  assert.ok(secrets.length >= 4);
  assert.deepEqual(
    secrets.filter(({ secret }) => text.includes(secret)),
    [],
  );
});

test('it holds no note of staff’s', async () => {
  const { shopper, advance, guarantee } = await sell(potli, [
    { priceP: 60_000 },
  ]);
  await advance('delivered');
  await guarantee(100);
  const [refund] = (await copyFor(shopper)).guarantee_refunds;
  assert.deepEqual([refund.refund_p, refund.reason], [100, undefined]);
});

test('it holds nothing of what the gateway settles with the shop, or charges it', async () => {
  const { shopper } = await sell(potli, [{ priceP: 60_000 }]);
  await potli.advance(6 * DAY_S);
  const { utr } =
    await db.one`select utr from settlement_lines where user_id = ${shopper.userId}`;
  assert.doesNotMatch(
    JSON.stringify(await copyFor(shopper)),
    new RegExp(`${utr}|gatewayFees|gstOnFees|"settled"`),
  );
});
