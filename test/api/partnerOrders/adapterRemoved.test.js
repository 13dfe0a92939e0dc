import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPlace } from '../../../dev/demo.js';
import { openStandIns } from '../../../dev/server.js';
import {
  buy,
  PURCHASES,
  whilePartner,
} from '../../../harness/partnerOrders.js';
import { rupees } from '../../../rules/money.js';
import { addSeconds, MINUTE_S } from '../../../rules/time.js';
import { openContext } from '../../../server/context.js';
import { collectNamed } from '../../../server/platform/modules.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const walletP = rupees(90_000);

/** Runs the jobs that are due `laterS` from now, on a server that has none of the three adapters. */
const runWithoutPartners = laterS =>
  potli.restart(async () => {
    const { env } = potli;
    const { standIns, clock } = await openStandIns({ env, ...readPlace(env) });
    const { recharge, billers, airline, ...providers } = collectNamed(
      standIns,
      'providers',
    );
    const ctx = await openContext({
      env,
      providers,
      clock: { now: () => addSeconds(clock.now(), laterS) },
    });
    await ctx.jobs.runDue().finally(ctx.close);
  });

test('paid orders and a cancellation are refunded when their adapter is removed', async () => {
  const shopper = await potli.shopper({ walletP });
  const orders = [];
  for (const [purpose, { partner }] of Object.entries(PURCHASES)) {
    await whilePartner(potli, partner, { pendingS: 9000 }, async () =>
      orders.push(await buy(potli, shopper, purpose)),
    );
  }
  const booking = await buy(potli, shopper, 'flight');
  await whilePartner(potli, 'airline', { down: true }, async () => {
    await shopper.post(`/bookings/${booking.id}/cancel`);
    await runWithoutPartners(6 * MINUTE_S);
  });

  for (const order of orders) {
    const { status, failureReason } = await order.read();
    assert.deepEqual([status, failureReason], ['failed', 'partnerRemoved']);
  }
  assert.equal((await booking.read()).status, 'cancelled');
  assert.equal(await shopper.walletP(), walletP - booking.cancelFeeP);
  const { items } = await shopper.get('/notices');
  assert.equal(items.filter(({ code }) => code === 'partnerRemoved').length, 3);
});
