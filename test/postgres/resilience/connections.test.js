import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import pg from 'pg';
import { eventually } from '../../../harness/eventually.js';
import {
  fillCart,
  orderRequest,
  placeOrder,
  stockOf,
} from '../../../harness/orders.js';
import { reservePorts } from '../../../harness/ports.js';
import { databaseOwner } from '../../../harness/postgres.js';
import { addProducts } from '../../../harness/products.js';
import { findProgram } from '../../../harness/programs.js';
import { silenceableProxy } from '../../../harness/silenceableProxy.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({ settings: { QUERY_TIMEOUT_SECONDS: '3' } });
const { api, env } = potli;
const directUrl = env.DATABASE_URL;
const [kettle] = await addProducts(potli, [
  { title: 'Kettle', priceP: 92_900, stock: 10 },
]);

async function administer(statement, url = directUrl) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query('set default_transaction_read_only = off');
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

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
  const setReadOnly = state =>
    administer(
      `alter database ${new URL(directUrl).pathname.slice(1)} set default_transaction_read_only = ${state}`,
    );
  await setReadOnly('on');
  await administer(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await eventually(() => shopper.get('/cart'));
  await assert.rejects(fillCart(shopper, [kettle]), {
    status: 503,
    code: 'unavailable',
  });
  await eventually(() => shopper.get('/cart'));
  await assert.rejects(api.get('/health'), { status: 503 });

  await setReadOnly('off');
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
    plugin: new URL('freezeInCheckout.js', import.meta.url).href,
  });
  t.after(() => frozen.stop('SIGKILL'));
  await fillCart(unlucky, [kettle]);
  const request = await orderRequest(unlucky, { payMethod: 'cod' });
  const stuck = unlucky.at(frozen.url).send('POST', '/orders', request);
  await eventually(() =>
    assert.rejects(administer('select from stock_counters for update nowait'), {
      code: '55P03',
    }),
  );

  await placeOrder(other, [kettle], { payMethod: 'cod' });
  process.kill(frozen.pid, 'SIGCONT');
  assert.equal((await stuck).status, 503);
  assert.equal(await stockOf(other, kettle), 9);
});

const pgbouncer = findProgram('pgbouncer', ['/usr/sbin']);

test(
  'it sells from behind PgBouncer in session mode',
  { skip: !pgbouncer && !process.env.CI && 'needs pgbouncer' },
  async t => {
    const folder = mkdtempSync(join(tmpdir(), 'potli-pgbouncer-'));
    chmodSync(folder, 0o755);
    const [url, port] = [new URL(directUrl), await reservePorts()];
    const configuration = [
      '[databases]',
      `* = host=${url.hostname} port=${url.port} user=${url.username}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = any',
      'pool_mode = session',
      'default_pool_size = 40',
    ];
    writeFileSync(join(folder, 'pgbouncer.ini'), configuration.join('\n'));
    const pooler = spawn(pgbouncer, ['pgbouncer.ini'], {
      cwd: folder,
      stdio: 'ignore',
      ...databaseOwner(),
    });
    t.after(async () => {
      await reconnectTo(directUrl);
      pooler.kill();
      rmSync(folder, { recursive: true });
    });
    const pooledUrl = Object.assign(url, { port }).href;
    await eventually(() => administer('select', pooledUrl));

    await reconnectTo(pooledUrl);
    assert.equal(
      (await placeOrder(await potli.shopper(), [kettle])).status,
      'placed',
    );
  },
);
