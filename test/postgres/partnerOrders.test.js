import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../harness/eventually.js';
import {
  partnerOrders,
  prepare,
  PURCHASES,
} from '../../harness/partnerOrders.js';
import { rupees } from '../../rules/money.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const other = await potli.addServer();
const walletP = rupees(50_000);

async function oneOfEach() {
  const shopper = await potli.shopper({ walletP });
  const purchases = await Promise.all(
    Object.entries(PURCHASES).map(async ([purpose, kind]) => ({
      ...kind,
      ...(await prepare(potli, shopper, purpose)),
      ordersBefore: (await partnerOrders(potli, kind.partner)).length,
    })),
  );
  return { shopper, purchases };
}

async function assertOrderedOnce({ partner, ordersBefore, id }) {
  const orders = (await partnerOrders(potli, partner)).slice(ordersBefore);
  assert.deepEqual(
    orders.map(({ orderId }) => orderId),
    [id],
  );
}

async function assertDeliveredOnce(shopper, purchases) {
  for (const purchase of purchases) {
    assert.equal((await purchase.read()).status, purchase.delivered);
    await assertOrderedOnce(purchase);
  }
  const spentP = purchases.reduce((sum, { amountP }) => sum + amountP, 0);
  assert.equal(await shopper.walletP(), walletP - spentP);
}

test('the same request sent 10 times at once to two servers charges once', async () => {
  const { shopper, purchases } = await oneOfEach();
  const payers = [shopper, shopper.at(other.url)];
  await Promise.all(
    purchases.flatMap(({ id, pay }) =>
      Array.from({ length: 10 }, (_, n) =>
        pay({ clientRequestId: id }, payers[n % 2]),
      ),
    ),
  );
  await potli.advance(0);
  await assertDeliveredOnce(shopper, purchases);
});

test('a server killed between payment and delivery leaves the work to another', async () => {
  const { shopper, purchases } = await oneOfEach();
  const behave = behaviour =>
    Promise.all(
      purchases.map(({ partner }) =>
        potli.controls.post(`/${partner}/behaviour`, behaviour),
      ),
    );
  await potli.ctx.jobs.stop();
  await behave({ slowMs: 60_000 });
  for (const purchase of purchases) {
    await purchase.pay({}, shopper.at(other.url));
    await eventually(() => assertOrderedOnce(purchase));
  }
  await other.stop('SIGKILL');
  for (const { read } of purchases) {
    assert.equal((await read()).status, 'processing');
  }

  await behave({});
  await potli.ctx.jobs.start();
  await potli.advance(120);
  await assertDeliveredOnce(shopper, purchases);
});
