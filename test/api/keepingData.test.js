import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { checkBooks } from '../../server/ledger/index.js';
import {
  migrate,
  migrationNames,
} from '../../server/platform/database/migrate.js';
import {
  digestOf,
  loadSnapshot,
  pagesOf,
  releases,
  takeSnapshot,
} from '../releases/snapshot.js';
import { liveFully, OPENING_WALLET } from '../support/fullLife.js';
import { placeOrder } from '../support/orders.js';
import { startPotli } from '../support/potli.js';
import { findPostgresProgram } from '../support/programs.js';
import { shopperClient } from '../support/shopper.js';
import { latestCode } from '../support/signIn.js';
import { onPostgres, potliForTests } from '../support/suite.js';
import { FILM, titleNamed } from '../support/video.js';

const potli = await potliForTests();
const owner = await potli.shopper(OPENING_WALLET);
await liveFully(potli, owner);
await potli.ctx.jobs.stop();
const today = await takeSnapshot(potli, owner);

/** `now`, without the fields that have been added since `then`. */
function asItWas(now, then) {
  if (Array.isArray(now)) {
    return now.map((item, place) => asItWas(item, then?.[place]));
  }
  return now?.constructor === Object && then
    ? Object.fromEntries(
        Object.keys(then).map(key => [key, asItWas(now[key], then[key])]),
      )
    : now;
}

/** Starts today's code on what `prepare` leaves. The snapshot's shopper must find all as it was, and shop on. */
async function carryOn(t, { phone, pages }, prepare) {
  const reopened = await startPotli({ prepare });
  t.after(reopened.close);
  const { api, ctx, urls } = reopened;
  await api.post('/auth/otp/request', { phone });
  const code = await latestCode(reopened, phone);
  const shopper = shopperClient(urls.api, {
    ...(await api.post('/auth/otp/verify', { phone, code })),
    addressId: pages['/addresses'].items[0].id,
  });
  assert.deepEqual(asItWas(await pagesOf(shopper), pages), pages);

  const { items } = await shopper.get('/products?q=basmati');
  await placeOrder(shopper, items, { walletP: 100 });
  await reopened.advance(0);
  assert.deepEqual(await checkBooks(ctx), []);
  return shopper;
}

for (const [version, snapshot] of [...releases(), ['today', today]]) {
  test(`the migrations of ${version} are unedited, and a database that they made opens`, async t => {
    const first = migrationNames()
      .sort()
      .slice(0, Object.keys(snapshot.migrations).length);
    assert.deepEqual(
      Object.fromEntries(first.map(name => [name, digestOf(name)])),
      snapshot.migrations,
    );
    await carryOn(t, snapshot, env => loadSnapshot(env, snapshot));
  });
}

test('an older Potli refuses a database that a newer one has upgraded', () =>
  assert.rejects(
    migrate(potli.ctx.db, migrationNames().slice(0, -1)),
    /A newer Potli/,
  ));

function restoreDump({ DATABASE_URL, DATA_DIR }) {
  const dump = join(DATA_DIR, 'potli.dump');
  const run = (program, ...args) =>
    execFileSync(findPostgresProgram(program), args);
  run('pg_dump', '--format=custom', `--file=${dump}`, potli.env.DATABASE_URL);
  run(
    'pg_restore',
    '--single-transaction',
    '--no-owner',
    `--dbname=${DATABASE_URL}`,
    dump,
  );
  cpSync(join(potli.env.DATA_DIR, 'videos'), join(DATA_DIR, 'videos'), {
    recursive: true,
  });
}

const restoreFolder = ({ DATA_DIR }) =>
  potli.restart(() => {
    rmSync(DATA_DIR, { recursive: true });
    cpSync(potli.env.DATA_DIR, DATA_DIR, { recursive: true });
  });

test('a backup restores the records, the books and the video', async t => {
  const shopper = await carryOn(
    t,
    today,
    onPostgres ? restoreDump : restoreFolder,
  );
  const { episodes } = await titleNamed(shopper, FILM);
  assert.match(await (await fetch(episodes[0].streamUrl)).text(), /^#EXTM3U/);
});
