import assert from 'node:assert/strict';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { eventually } from '../../../harness/eventually.js';
import { addProducts } from '../../../harness/products.js';
import { sendMoney } from '../../../harness/transfers.js';
import { openDatabase } from '../../../server/platform/database/index.js';
import { createAdmission } from '../../../server/platform/http/admission.js';
import { createLanes } from '../../../server/platform/http/laneHooks.js';
import { createPacing } from '../../../server/platform/http/pacing.js';
import { createHttpServer } from '../../../server/platform/http/server.js';
import { LANES } from '../../../server/platform/lanes.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { QUERY_TIMEOUT_SECONDS: '120' },
});
const { db } = potli.ctx;

test('while browsing is swamped it is refused with Retry-After, and money still moves', async () => {
  const [{ id }] = await addProducts(potli, [
    { title: 'Kettle', priceP: 92_900 },
  ]);
  const [browser, payer] = [await potli.shopper(), await potli.shopper()];
  await browser.get('/me');
  const replies = [];
  let flood;
  await db.transaction(async () => {
    await db.run`lock table products`;
    flood = Array.from({ length: 600 }, async () =>
      replies.push(await browser.send('GET', `/products/${id}`)),
    );
    await eventually(() => assert.ok(replies.length > 0));
    const [{ status, headers, body }] = replies;
    assert.deepEqual(
      [status, headers['retry-after'], body.code],
      [503, '1', 'unavailable'],
    );

    await potli.api.get('/health');
    const { payment } = await sendMoney(potli, payer);
    assert.equal(
      (await payer.get(`/payments/${payment.id}`)).status,
      'success',
    );
  });
  await Promise.all(flood);
  assert.deepEqual(
    new Set(replies.map(({ status }) => status)),
    new Set([200, 503]),
  );
  assert.equal((await browser.get(`/products/${id}`)).title, 'Kettle');
});

test('a read from the replica has the time limit of its lane', async t => {
  const { settings, log } = potli.ctx;
  const primary = await openDatabase(
    { ...settings, REPLICA_URL: settings.DATABASE_URL },
    log,
  );
  t.after(primary.close);
  const { statementTimeout } = await primary.inLane(
    'browsing',
    () => primary.replica.one`show statement_timeout`,
  );
  assert.equal(statementTimeout, '2min');
});

/** A server whose one route, in the staff lane, works until `finish()` and then sends nothing. */
async function startSlowServer(t) {
  const app = createHttpServer(potli.ctx.log);
  const putInLane = createLanes(app, db);
  const server = { arrived: [], started: [] };
  const finished = new Promise(resolve => (server.finish = resolve));
  app.addHook('onRoute', route => putInLane(route, 'staff'));
  app.addHook('preHandler', (_request, reply, done) => {
    server.arrived.push(reply.raw);
    done();
  });
  app.route({
    method: ['GET', 'PUT'],
    url: '/',
    async handler({ method }) {
      server.started.push(method);
      await finished;
    },
  });
  server.url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => {
    server.finish();
    return app.close();
  });
  return server;
}

async function askAndHangUp({ url, arrived }, method, times) {
  const expected = arrived.length + times;
  const requests = Array.from({ length: times }, () =>
    httpRequest(url, { method })
      .on('error', () => {})
      .end(),
  );
  await eventually(() => assert.equal(arrived.length, expected));
  requests.forEach(request => request.destroy());
  await eventually(() => assert.ok(arrived.every(({ closed }) => closed)));
}

test('callers who give up keep their turns while their work runs, and only what they wrote is still done', async t => {
  const { atOnce } = LANES.staff;
  const server = await startSlowServer(t);
  await askAndHangUp(server, 'GET', 2 * atOnce);
  await askAndHangUp(server, 'PUT', 1);
  assert.equal(server.started.length, atOnce);

  server.finish();
  assert.equal((await fetch(server.url)).status, 200);
  await eventually(() =>
    assert.deepEqual(server.started.slice(atOnce).sort(), ['GET', 'PUT']),
  );
});

test('a caller with a long queue does not keep another waiting behind it', async () => {
  const admit = createAdmission({ atOnce: 1, queued: 8, waitMs: 60_000 });
  const outcomes = [];
  const turns = [];
  for (const caller of [...Array(6).fill('greedy'), 'other']) {
    admit(caller, (refusal, leave) => {
      outcomes.push(refusal ? `${caller} refused` : caller);
      turns.push(...(refusal ? [] : [leave]));
    });
  }
  for (const leave of turns) {
    leave();
    await nextTurn();
  }
  assert.deepEqual(outcomes, [
    'greedy',
    'greedy refused',
    'greedy',
    'other',
    'greedy',
    'greedy',
    'greedy',
  ]);
});

test('while payments are being made, costly requests that queued start one in each turn, in order', async t => {
  let nowMs = 1;
  t.mock.method(performance, 'now', () => nowMs);
  const pacing = createPacing();
  async function startsByTurn() {
    const started = [];
    for (const request of ['a', 'b', 'c']) {
      pacing.runSoon(() => {
        started.push(request);
        nowMs += 1;
      });
    }
    const turns = [];
    while (turns.flat().length < 3) {
      await nextTurn();
      turns.push(started.splice(0));
    }
    return turns.filter(turn => turn.length > 0);
  }
  assert.deepEqual(await startsByTurn(), [['a', 'b', 'c']]);
  pacing.notePayment();
  assert.deepEqual(await startsByTurn(), [['a'], ['b'], ['c']]);
});
