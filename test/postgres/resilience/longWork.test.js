import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { silenceableProxy } from '../../../harness/silenceableProxy.js';
import { openDatabase } from '../../../server/platform/database/index.js';
import { isConnectionLost } from '../../../server/platform/database/outage.js';

const QUERY_TIMEOUT_SECONDS = 2;
const LONGER_THAN_A_FREEZE_MAY_LAST_S = 3 * QUERY_TIMEOUT_SECONDS + 1;

async function openThroughProxy(t) {
  const proxy = await silenceableProxy(process.env.TEST_POSTGRES_URL);
  const db = await openDatabase(
    {
      DATABASE_URL: proxy.url,
      DATABASE_POOL_SIZE: 30,
      QUERY_TIMEOUT_SECONDS,
    },
    { warn() {} },
  );
  t.after(() => {
    proxy.close();
    return db.close();
  });
  return { db, proxy };
}

const inBulk = (db, work) => db.inLane('bulk', () => db.transaction(work));
const lock = (db, key = 0) =>
  db.run`select pg_advisory_xact_lock(${process.pid}::integer, ${key}::integer)`;

describe('work that may take minutes', { concurrency: true }, () => {
  for (const lane of ['staff', 'jobs', 'bulk']) {
    test(`a silent connection of the ${lane} lane is dropped without waiting for the lane’s time limit`, async t => {
      const { db, proxy } = await openThroughProxy(t);
      const ask = () => db.inLane(lane, () => db.one`select 1 as answer`);
      await ask();
      proxy.silence();
      await assert.rejects(ask(), isConnectionLost);
      assert.deepEqual(await ask(), { answer: 1 });
    });
  }

  test('a query that is only slow is left to finish', async t => {
    const { db } = await openThroughProxy(t);
    const seconds = 2 * QUERY_TIMEOUT_SECONDS;
    assert.equal(
      await inBulk(db, () => db.run`select pg_sleep(${seconds})`),
      1,
    );
  });

  test('an import that waits for its file keeps its transaction', async t => {
    const { db } = await openThroughProxy(t);
    const transactionId = () => db.one`select pg_current_xact_id()::text`;
    await inBulk(db, async () => {
      const before = await transactionId();
      await wait(LONGER_THAN_A_FREEZE_MAY_LAST_S * 1000);
      assert.deepEqual(await transactionId(), before);
    });
  });

  test('an import that is no longer heard from, as when it freezes, loses its lock', async t => {
    const frozen = await openThroughProxy(t);
    const healthy = await openThroughProxy(t);
    await assert.rejects(
      inBulk(frozen.db, async () => {
        await lock(frozen.db);
        frozen.proxy.silence();
        await lock(healthy.db);
      }),
      isConnectionLost,
    );
  });

  test(
    'a transaction that is cut off at a new statement loses its lock',
    { timeout: 60_000 },
    async t => {
      const { db, proxy } = await openThroughProxy(t);
      const healthy = await openThroughProxy(t);
      const cutOff = db.inLane('paying', () =>
        db.transaction(async () => {
          await lock(db, 1);
          proxy.silenceReplies();
          await db.run`select ${'new'}::text`;
        }),
      );
      await assert.rejects(cutOff, isConnectionLost);
      assert.equal(await lock(healthy.db, 1), 1);
    },
  );
});
