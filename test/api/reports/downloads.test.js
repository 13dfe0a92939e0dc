import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, readdirSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { eventually } from '../../../harness/eventually.js';
import { monthFile } from '../../../harness/monthEnd.js';
import { staffClient } from '../../../harness/staff.js';
import { potliForTests } from '../../support/suite.js';

// The bulk lane then has one connection, which a download that kept it would deny to the next.
const potli = await potliForTests({ settings: { DATABASE_POOL_SIZE: '6' } });
const admin = await staffClient(potli, 'admin');
const { userId } = await potli.shopper();
const ENTRIES = 4000;
const QUERY = { month: '2026-06', name: 'ledger.csv' };

process.env.TMPDIR = mkdtempSync(join(potli.env.DATA_DIR, 'spool'));
const untilSpooled = count =>
  eventually(() => assert.equal(readdirSync(process.env.TMPDIR).length, count));

// Money that goes back and forth, with reasons long enough to fill a socket's buffers.
await potli.ctx.db.run`
  insert into ledger_entries (user_id, account, amount_p, balance_p, journal_entry, reason, created_at)
  select ${userId}, account, side * (n % 2 * 2 - 1), side * (n % 2), n, repeat('x', 2000), '2026-06-15'
  from generate_series(1, ${ENTRIES}::integer) n, (values ('wallet', 1), ('cashback', -1)) legs (account, side)
  order by n`;

const startDownload = () =>
  get(`${potli.urls.api}/staff/month-end/file?${new URLSearchParams(QUERY)}`, {
    agent: false,
    headers: { authorization: `Bearer ${admin.token}` },
  }).on('error', () => {});

test('a downloader who stops reading holds no connection, and leaves no file', async () => {
  const stalled = startDownload();
  await once(stalled, 'response');
  const whole = await monthFile(potli, admin, QUERY);
  assert.equal(whole.trimEnd().split('\n').length, 2 * ENTRIES + 1);
  await untilSpooled(1);
  stalled.destroy();
  await untilSpooled(0);
});

/** Has `answer(firstRows)` stand in for each of an export's reads after its first. */
function replaceLaterReads(t, answer) {
  const { db } = potli.ctx;
  const { many } = db;
  let firstRows;
  t.mock.method(db, 'many', async (strings, ...values) => {
    if (!strings[0].startsWith('fetch')) {
      return many(strings, ...values);
    }
    return firstRows
      ? answer(firstRows)
      : (firstRows = await many(strings, ...values));
  });
}

test('a file is sent before its end is read, and the work stops when the downloader leaves', async t => {
  replaceLaterReads(t, firstRows => wait(1, firstRows));
  const endless = startDownload();
  await once(endless, 'response');
  endless.destroy();
  await untilSpooled(0);
});

test('a file whose reading fails is not taken for a whole one', async t => {
  replaceLaterReads(t, () => Promise.reject(new Error('Connection lost')));
  await assert.rejects(monthFile(potli, admin, QUERY));
  await untilSpooled(0);
});
