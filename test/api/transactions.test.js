import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sql, together } from '../../server/platform/database/index.js';
import { beginTransaction } from '../../server/platform/database/transaction.js';
import { potliForTests } from '../support/suite.js';

const { db } = (await potliForTests()).ctx;
await db.run`create table numbers (n integer constraint is_positive check (n > 0))`;
beforeEach(() => db.run`delete from numbers`);

const insert = n => db.run`insert into numbers values (${n})`;
const send = n => db.withoutWaiting(insert(n));
const stored = async () =>
  (await db.many`select n from numbers order by n`).map(({ n }) => n);

test('a statement that nobody waited for is seen by the next, and commits', async () => {
  const seen = await db.transaction(async () => {
    await send(1);
    const soFar = await stored();
    await send(2);
    return soFar;
  });
  assert.deepEqual([seen, await stored()], [[1], [1, 2]]);
});

for (const [next, step] of Object.entries({
  'the commit': () => {},
  'a read': stored,
  'another like it': () => send(2),
  'a refusal': () => assert.fail('Refused'),
})) {
  test(`its failure is the transaction's, when ${next} follows`, async () => {
    const failing = db.transaction(async () => {
      db.afterCommit(() => assert.fail('Committed'));
      await send(1);
      await send(-1);
      await step();
    });
    await assert.rejects(failing, { constraint: 'is_positive' });
    assert.deepEqual(await stored(), []);
  });
}

test('a write that is under way when its transaction fails does not commit', async () => {
  const failing = db.transaction(() =>
    Promise.all([insert(1), Promise.reject(new Error('Refused'))]),
  );
  await assert.rejects(failing, /Refused/);
  assert.deepEqual(await stored(), []);
});

test('outside a transaction, it is waited for', () =>
  assert.rejects(send(-1), { constraint: 'is_positive' }));

test('no write is sent after a begin that failed', async () => {
  const trips = [];
  const transaction = beginTransaction({
    async send(statements) {
      trips.push(statements.map(({ text }) => text));
      throw new Error('Refused');
    },
  });
  await Promise.allSettled(
    [
      sql`select 1`,
      sql`with gone as (delete from numbers) select`,
      sql`select 2`,
    ].map(transaction.query),
  );
  assert.deepEqual(trips, [['begin', 'select 1']]);
});

test('a value that cannot be sent stops the commit that travels with it', async () => {
  const failing = db.transaction(async () => {
    await send(1);
    await db.withoutWaiting(db.run`select ${new Date(NaN)}::timestamptz`);
  });
  await assert.rejects(failing, /Invalid time/);
  assert.deepEqual(await stored(), []);
});

test('a failure that was caught still fails the transaction', async () => {
  const failing = db.transaction(async () => {
    await insert(1);
    await insert(-1).catch(() => {});
  });
  await assert.rejects(failing, { constraint: 'is_positive' });
  assert.deepEqual(await stored(), []);
});

test('a name or a value that is written into a statement stays text', async () => {
  const text = `a'b"c\\d; --`;
  const row =
    await db.one`select ${sql.lit(text)} as ${sql.id(text)} where ${true}`;
  assert.deepEqual(row, { [text]: text });
});

test('of queries that travel together, the first one given fails first', () =>
  assert.rejects(together(insert(-1), Promise.reject(new Error('Sooner'))), {
    constraint: 'is_positive',
  }));
