import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { copyEmptyDatabase } from '../../harness/embedded.js';
import { openEmbedded } from '../../server/platform/database/embedded.js';
import { sql } from '../../server/platform/database/sql.js';

test('the embedded database flushes its log to disk before a commit returns', async t => {
  const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'potli-'));
  await copyEmptyDatabase(DATA_DIR);
  const { pool, close } = await openEmbedded({ DATA_DIR });
  t.after(() => close().then(() => fs.rmSync(DATA_DIR, { recursive: true })));
  await pool.send([sql`create table paise (amount bigint)`]);

  const flushed = [];
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', descriptor => {
    flushed.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  syncBuiltinESMExports();
  await pool.send([sql`insert into paise values (1)`]);

  const log = join(DATA_DIR, 'database/pg_wal');
  const segments = fs
    .readdirSync(log)
    .map(name => fs.statSync(join(log, name)).ino);
  assert.ok(flushed.some(file => segments.includes(file)));
});
