import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buy,
  partnerOrders,
  prepare,
  PURCHASES,
  whilePartner,
} from '../../../harness/partnerOrders.js';
import { bankAmounts } from '../../../harness/transfers.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, HOUR_S } from '../../../rules/time.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const walletP = rupees(50_000);

const approve = ({ id }, outcome = 'success') =>
  potli.bank.post('/answer', { paymentId: id, outcome });

for (const [purpose, { path, partner, delivered }] of Object.entries(
  PURCHASES,
)) {
  const countOrders = async () => (await partnerOrders(potli, partner)).length;

  async function start() {
    const shopper = await potli.shopper({ walletP });
    const ordersBefore = await countOrders();
    return {
      shopper,
      purchase: await prepare(potli, shopper, purpose),
      newOrders: async () => (await countOrders()) - ordersBefore,
    };
  }

  describe(`a ${purpose}`, () => {
    test('sent 10 times at once is charged, ordered and listed once', async () => {
      const { shopper, purchase, newOrders } = await start();
      assert.deepEqual((await shopper.get(path)).items, []);
      const payments = await Promise.all(
        Array.from({ length: 10 }, () =>
          purchase.pay({ clientRequestId: 'same' }),
        ),
      );
      await potli.advance(0);
      assert.equal(new Set(payments.map(({ id }) => id)).size, 1);
      await assert.rejects(purchase.pay(), { code: 'alreadyPaid' });
      assert.equal(await shopper.walletP(), walletP - purchase.amountP);
      assert.equal(await newOrders(), 1);
      const { items } = await shopper.get(path);
      assert.deepEqual(
        items.map(({ status }) => status),
        [delivered],
      );
      const history = await shopper.get(`/transactions?type=${purpose}`);
      assert.deepEqual(
        history.items.map(({ paymentId }) => paymentId),
        [items[0].paymentId],
      );
    });

    test('is ordered only once the bank has paid, by whichever method', async () => {
      const { shopper, purchase, newOrders } = await start();
      await assert.rejects(purchase.pay({ method: 'cod' }), {
        status: 400,
        field: 'method',
      });
      await approve(await purchase.pay({ method: 'upi' }), 'declined');
      await approve(await purchase.pay({ method: 'card' }), 'declined');
      const payment = await purchase.pay({ method: 'netbanking' });
      await potli.advance(0);
      assert.equal(await newOrders(), 0);
      await approve(payment);
      await potli.advance(0);
      assert.equal((await purchase.read()).status, delivered);
      assert.deepEqual(await bankAmounts(potli, shopper), [-purchase.amountP]);
    });

    test('that the partner fails is refunded the way it was paid, with a notice', async () => {
      const { shopper, purchase } = await start();
      await whilePartner(potli, partner, { fails: true }, async () => {
        await approve(await purchase.pay({ method: 'upi', walletP: 5001 }));
        await potli.advance(0);
      });
      const { status, refundP } = await purchase.read();
      assert.deepEqual([status, refundP], ['failed', purchase.amountP]);
      assert.equal(await shopper.walletP(), walletP);
      const bankP = purchase.amountP - 5001;
      assert.deepEqual(
        new Set(await bankAmounts(potli, shopper)),
        new Set([-bankP, bankP]),
      );
      const { items } = await shopper.get('/notices');
      assert.equal(
        items.filter(({ code }) => code === `${purpose}Failed`).length,
        1,
      );
    });

    for (const behaviour of [
      { down: true },
      { silent: true },
      { pendingS: 90 },
    ]) {
      test(`waits out a partner that is ${Object.keys(behaviour)}, and is ordered once`, async () => {
        const { shopper, purchase, newOrders } = await start();
        await whilePartner(potli, partner, behaviour, async () => {
          await purchase.pay();
          await potli.advance(10);
        });
        assert.equal((await purchase.read()).status, 'processing');
        await potli.advance(120);
        assert.equal((await purchase.read()).status, delivered);
        assert.equal(await newOrders(), 1);
        assert.equal(await shopper.walletP(), walletP - purchase.amountP);
      });
    }

    test('cannot be paid at another price, at a stale one, or by another user', async () => {
      const { purchase } = await start();
      const stranger = await potli.shopper({ walletP });
      await assert.rejects(purchase.pay({ amountP: 100 }), {
        code: 'amountChanged',
      });
      await assert.rejects(purchase.pay({}, stranger), { status: 404 });
      await assert.rejects(stranger.get(`${path}/${purchase.id}`), {
        status: 404,
      });
      await potli.advance(HOUR_S);
      await assert.rejects(purchase.pay(), { code: 'priceExpired' });
    });
  });
}

test('unpaid purchases are forgotten, and paid ones kept', async () => {
  const shopper = await potli.shopper({ walletP });
  const unpaid = await prepare(potli, shopper, 'flight');
  const paid = await buy(potli, shopper, 'recharge');
  await potli.advance(2 * DAY_S);
  await assert.rejects(unpaid.read(), { status: 404 });
  assert.equal((await paid.read()).status, 'success');
});

test('the books name a purchase that claims a refund it never had', async () => {
  const { id } = await buy(potli, await potli.shopper({ walletP }), 'bill');
  const setRefund = refundP =>
    potli.ctx.db
      .run`update partner_orders set refund_p = ${refundP} where id = ${id}`;
  await setRefund(1);
  assert.match((await checkBooks(potli.ctx)).join(), new RegExp(id));
  await setRefund(0);
});
