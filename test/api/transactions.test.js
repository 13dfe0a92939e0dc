import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { together } from '../../server/platform/database/index.js';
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
  const sent = [];
  async function query(text) {
    sent.push(text);
    assert.notEqual(text, 'begin');
  }
  const transaction = beginTransaction({ query }, 'begin');
  await Promise.allSettled(
    ['select 1', 'with gone as (delete from numbers) select', 'select 2'].map(
      text => transaction.query(text, []),
    ),
  );
  assert.deepEqual(sent, ['begin', 'select 1']);
});

test('of queries that travel together, the first one given fails first', () =>
  assert.rejects(together(insert(-1), Promise.reject(new Error('Sooner'))), {
    constraint: 'is_positive',
  }));
