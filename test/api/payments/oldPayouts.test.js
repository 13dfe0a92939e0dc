import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bankAmounts } from '../../../harness/transfers.js';
import { HOUR_S } from '../../../rules/time.js';
import { isDeleted } from '../../../server/domains/identity/index.js';
import { loadSnapshot, releases } from '../../releases/snapshot.js';
import { potliForTests } from '../../support/suite.js';

const [leaving, gone, payout] = [randomUUID(), randomUUID(), randomUUID()];
const snapshot = Object.fromEntries(releases())['0.1.0'];
const at = `'${snapshot.takenAt}'`;

// The release's record has no deletion under way, so these are the rows that one would have left.
const statements = [
  ...snapshot.statements,
  `insert into users (id, phone, created_at, deleted_at)
    values ('${leaving}', '9000000001', ${at}, null), ('${gone}', null, ${at}, ${at})`,
  `insert into ledger_entries (user_id, account, movement, amount_p, balance_p, reason, created_at) values
    ('${leaving}', 'cash', 'opening', -700, -700, 'addMoney', ${at}),
    ('${leaving}', 'wallet', 'opening', 700, 700, 'addMoney', ${at}),
    ('${leaving}', 'wallet', '${payout}', -700, 0, 'payout', ${at}),
    ('${leaving}', 'returning', '${payout}', 700, 700, 'payout', ${at}),
    ('${gone}', 'cash', 'opening', -300, -300, 'addMoney', ${at}),
    ('${gone}', 'wallet', 'opening', 300, 300, 'addMoney', ${at})`,
  `insert into ledger_accounts select user_id, account, sum(amount_p) from ledger_entries
    where user_id in ('${leaving}', '${gone}') group by 1, 2`,
  `insert into payouts values ('${leaving}', '${payout}', 700, 'pending', 'tamra:9000000001', ${at})`,
  `insert into jobs (name, payload, run_at)
    values ('payments.payOut', '{"userId": "${leaving}", "id": "${payout}"}', ${at})`,
  `insert into forwarding_accounts values ('${gone}', 'tamra:9000000002', 'infinity')`,
];

const potli = await potliForTests({
  prepare: env => loadSnapshot(env, { ...snapshot, statements }),
});

test('a payout that 0.1.0 left pending ends its deletion, and money that it was to forward arrives', async () => {
  await potli.advance(HOUR_S);
  await potli.advance(HOUR_S);
  assert.ok(await isDeleted(potli.ctx, leaving));
  assert.deepEqual(await bankAmounts(potli, { phone: '9000000001' }), [700]);
  assert.deepEqual(await bankAmounts(potli, { phone: '9000000002' }), [300]);
});
