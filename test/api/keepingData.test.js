import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { advanceTo } from '../../harness/afterSale.js';
import { placeOrder, statusOf } from '../../harness/orders.js';
import { startPotli } from '../../harness/potli.js';
import { findPostgresProgram } from '../../harness/programs.js';
import { shopperClient } from '../../harness/shopper.js';
import { latestCode } from '../../harness/signIn.js';
import { startTransfer } from '../../harness/transfers.js';
import { bindPhone } from '../../harness/upi.js';
import { FILM, titleNamed } from '../../harness/video.js';
import { rupees } from '../../rules/money.js';
import { DAY_S } from '../../rules/time.js';
import { checkBooks } from '../../server/domains/money/index.js';
import {
  migrate,
  migrationNames,
} from '../../server/platform/database/migrate.js';
import { leaveBusinessOpen } from '../releases/openBusiness.js';
import {
  digestOf,
  loadSnapshot,
  pagesOf,
  releases,
  takeSnapshot,
} from '../releases/snapshot.js';
import { liveFully, OPENING_WALLET } from '../support/fullLife.js';
import { onPostgres, potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const owner = await potli.shopper(OPENING_WALLET);
await liveFully(potli, owner);
const openBusiness = await leaveBusinessOpen(potli);
const today = { ...(await takeSnapshot(potli, owner)), openBusiness };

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

async function signIn(reopened, phone, more) {
  const { api, urls } = reopened;
  await api.post('/auth/otp/request', { phone });
  const code = await latestCode(reopened, phone);
  const tokens = await api.post('/auth/otp/verify', { phone, code });
  return shopperClient(urls.api, { ...tokens, ...more });
}

/** Starts today's code on what `prepare` leaves. The snapshot's shopper must find all as it was, and shop on. */
async function carryOn(t, { phone, pages, takenAt }, prepare) {
  const reopened = await startPotli({ prepare, startsAt: takenAt });
  t.after(reopened.close);
  const shopper = await signIn(reopened, phone, {
    addressId: pages['/addresses'].items[0].id,
  });
  assert.deepEqual(asItWas(await pagesOf(shopper), pages), pages);

  await bindPhone(reopened, shopper);
  const { items } = await shopper.get('/products?q=basmati');
  await placeOrder(shopper, items, { walletP: 100 });
  await reopened.advance(0);
  assert.deepEqual(await checkBooks(reopened.ctx), []);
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

  test(`the business that ${version} left open is finished`, async t => {
    const open = snapshot.openBusiness;
    const reopened = await startPotli({
      prepare: env => loadSnapshot(env, snapshot),
    });
    t.after(reopened.close);
    const { db, requireName } = reopened.ctx;
    for (const { name } of await db.many`select distinct name from jobs`) {
      requireName('job', name);
    }
    const shopper = await signIn(reopened, open.phone);
    await shopper.get('/notices');
    for (const paymentId of [
      open.pendingPaymentId,
      open.pendingTransferPaymentId,
    ]) {
      await reopened.bank.post('/answer', { paymentId, outcome: 'success' });
      assert.equal(
        (await shopper.get(`/payments/${paymentId}`)).status,
        'success',
      );
    }
    assert.equal(await statusOf(shopper, { id: open.unpaidOrderId }), 'placed');

    await shopper.post(`/orders/${open.unshippedOrderId}/cancel`);
    await shopper.post(`/orders/${open.deliveredOrderId}/return`, {
      reason: 'Leaks',
    });
    await advanceTo(reopened, { id: open.deliveredOrderId }, 'refunded');
    await advanceTo(reopened, { id: open.shippedOrderId }, 'delivered');
    await advanceTo(reopened, { id: open.cashOrderId }, 'delivered');
    await reopened.advance(0);

    if (version === '0.1.0') {
      const path = `/orders/${open.deliveredOrderId}/invoices`;
      assert.deepEqual(await shopper.get(path), { items: [] });
    }

    // Two kettles were kept and paid for online, ₹50 of them from the wallet, and ₹250.50 was sent.
    const { balanceP } = await reopened.bank.get(
      `/statement?phone=${open.phone}`,
    );
    assert.equal(rupees(10_00_000) - balanceP, rupees(2 * 929 - 50) + 25_050);
    assert.equal(await shopper.walletP(), rupees(450));
    await assert.rejects(startTransfer(shopper), { code: 'notBound' });
    await reopened.advance(9 * DAY_S);
    assert.ok(await db.one`select id from settlements`);
    assert.deepEqual(await checkBooks(reopened.ctx), []);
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
