import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../../harness/eventually.js';
import {
  fillCart,
  orderRequest,
  placeOrder,
  stockOf,
} from '../../../harness/orders.js';
import { pgbouncer, startPgBouncer } from '../../../harness/pgbouncer.js';
import { administer, turnReadOnly } from '../../../harness/postgres.js';
import { addProducts } from '../../../harness/products.js';
import { silenceableProxy } from '../../../harness/silenceableProxy.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({ settings: { QUERY_TIMEOUT_SECONDS: '3' } });
const { api, env } = potli;
const directUrl = env.DATABASE_URL;
const [kettle] = await addProducts(potli, [
  { title: 'Kettle', priceP: 92_900, stock: 10 },
]);

const reconnectTo = DATABASE_URL =>
  potli.restart(() => Object.assign(env, { DATABASE_URL }));

test('a request’s query is ended at its time limit', async () => {
  const { db } = potli.ctx;
  await assert.rejects(
    db.inLane('general', () => db.run`select pg_sleep(60)`),
    { code: '57014' },
  );
});

test('a database that turns read-only gives 503, also at /health, until it recovers', async () => {
  const shopper = await potli.shopper();
  const recover = await turnReadOnly(directUrl);
  await eventually(() => shopper.get('/cart'));
  await assert.rejects(fillCart(shopper, [kettle]), {
    status: 503,
    code: 'unavailable',
  });
  await eventually(() => shopper.get('/cart'));
  await assert.rejects(api.get('/health'), { status: 503 });

  await recover();
  await eventually(() => api.get('/health'));
  assert.equal(
    (await eventually(() => fillCart(shopper, [kettle]))).subtotalP,
    92_900,
  );
});

test('connections that go silent are all dropped when the first is found', async t => {
  const proxy = await silenceableProxy(directUrl);
  await reconnectTo(proxy.url);
  t.after(() => reconnectTo(directUrl).finally(proxy.close));
  const { db } = potli.ctx;
  await db.inLane('paying', () =>
    Promise.all(Array.from({ length: 10 }, () => db.run`select pg_sleep(0.1)`)),
  );

  proxy.silence();
  let refusals = 0;
  while ((await api.send('GET', '/health')).status === 503) {
    refusals += 1;
    assert.ok(
      refusals <= 2,
      'each silent connection had to time out by itself',
    );
  }
  assert.ok(refusals > 0);
});

test('the locks of a process that freezes inside a checkout lapse', async t => {
  const [unlucky, other] = [await potli.shopper(), await potli.shopper()];
  const frozen = await potli.addServer({
    plugin: new URL('../../../harness/freezeInCheckout.js', import.meta.url)
      .href,
  });
  t.after(() => frozen.stop('SIGKILL'));
  await fillCart(unlucky, [kettle]);
  const request = await orderRequest(unlucky, { payMethod: 'cod' });
  const stuck = unlucky.at(frozen.url).send('POST', '/orders', request);
  await eventually(() =>
    assert.rejects(
      administer(directUrl, 'select from stock_counters for update nowait'),
      {
        code: '55P03',
      },
    ),
  );

  await placeOrder(other, [kettle], { payMethod: 'cod' });
  process.kill(frozen.pid, 'SIGCONT');
  assert.equal((await stuck).status, 503);
  assert.equal(await stockOf(other, kettle), 9);
});

test('a job or a staff request that stalls loses its locks before a payment gives up on them', async () => {
  const { db } = potli.ctx;
  async function outwait(lane, key) {
    const lock = () => db.run`select pg_advisory_xact_lock(${key}::bigint)`;
    let resume;
    const stalled = db.inLane(lane, () =>
      db.transaction(async () => {
        await lock();
        await new Promise(resolve => (resume = resolve));
      }),
    );
    await eventually(() => assert.ok(resume));
    await db.inLane('paying', lock).finally(resume);
    await assert.rejects(stalled);
  }
  await Promise.all(
    ['jobs', 'staff'].map((lane, n) => outwait(lane, 9000 + n)),
  );
});

test(
  'it sells from behind PgBouncer in session mode',
  { skip: !pgbouncer && !process.env.CI && 'needs pgbouncer' },
  async t => {
    const pooler = await startPgBouncer(directUrl);
    t.after(() => reconnectTo(directUrl).finally(pooler.close));

    await reconnectTo(pooler.url);
    assert.equal(
      (await placeOrder(await potli.shopper(), [kettle])).status,
      'placed',
    );
  },
);
