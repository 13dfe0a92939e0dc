import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postJournalEntry } from '../../server/domains/money/index.js';
import { checkPurposes } from '../../server/domains/money/payments/purposes.js';
import { collectHooks } from '../../server/platform/modules.js';
import { sendNotice } from '../../server/platform/outbox.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const { api, ctx } = potli;

test('every table and view has an owner', async () => {
  const stored = await ctx.db.many`
    select table_name::text as name from information_schema.tables
    where table_schema = current_schema() and table_name not like 'kysely%'`;
  assert.deepEqual(
    stored.map(({ name }) => name).sort(),
    ['tables', 'views']
      .flatMap(key => collectHooks(ctx.allModules, key))
      .sort(),
  );
});

test('a job, notice or event that no module declares is refused', async () => {
  await assert.rejects(ctx.jobs.enqueue('mail.sned', {}), /job "mail.sned"/);
  assert.throws(() => sendNotice(ctx, { code: 'payed' }), /notice "payed"/);
  assert.throws(() => ctx.db.publish('orderState', {}), /event "orderState"/);
});

test('/health lists the features that 0.1.0 did', async () => {
  const released =
    `accountDeletion accounts addresses bankLinks bills cart catalogue delivery
    flights fulfilment ledger liveStatus mail membership notices orders passkeys payHub payments
    platform purchases ratings recharge recommendations search staff storefront support
    transactions transfers video wallet`.split(/\s+/);
  const { features } = await api.get('/health');
  assert.deepEqual(
    released.filter(name => !features.includes(name)),
    [],
  );
});

test('the database refuses an unknown ledger account', async () => {
  const { userId } = await potli.shopper();
  const legs = { cash: -100, walet: 100 };
  await assert.rejects(
    postJournalEntry(ctx, { userId, key: 'gift', reason: 'cashback', legs }),
    { constraint: 'known_account' },
  );
});

test('a purpose that the table of purposes lacks is refused at start', () =>
  assert.throws(
    () => checkPurposes({ allModules: [{ purposes: { giftCard: {} } }] }),
    /purpose "giftCard" is not in/,
  ));
