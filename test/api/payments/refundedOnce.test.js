import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { refundNotLanded, whileBank } from '../../../harness/moneyProblems.js';
import { bankMovements, placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, HOUR_S } from '../../../rules/time.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { bank, ctx } = potli;
const admin = await staffClient(potli, 'admin');
const PRICE_P = rupees(1000);
const [product] = await addProducts(potli, [{ priceP: PRICE_P }]);

afterEach(async () => assert.deepEqual(await checkBooks(ctx), []));

async function refusedRefund() {
  const shopper = await potli.shopper();
  const { id, refundId } = await refundNotLanded({ potli, shopper, product });
  return {
    id,
    shopper,
    dispute: status => bank.post('/dispute', { paymentId: id, status }),
    redirectedBy: {
      shopper: () =>
        shopper.post(`/payments/${id}/refund-destination`, { wallet: true }),
      admin: () =>
        admin.post(`/payments/${id}/redirect-refund`, {
          refundId,
          wallet: true,
          reason: 'Asked by phone',
          clientRequestId: id,
        }),
    },
    async assertBackOnce() {
      assert.ok((await shopper.get(`/payments/${id}`)).refunds[0].landedAt);
      assert.deepEqual(
        [await bankMovements(potli, shopper), await shopper.walletP()],
        [[-PRICE_P, PRICE_P], 0],
      );
    },
  };
}

test('a refused refund waits for a later chargeback, and has landed when that is lost', async () => {
  const { dispute, redirectedBy, assertBackOnce } = await refusedRefund();
  await dispute('open');
  await assert.rejects(redirectedBy.shopper(), { code: 'chargedBack' });
  await dispute('lost');
  await assert.rejects(redirectedBy.shopper(), { code: 'noRefundWaiting' });
  await assertBackOnce();
});

test('a refused refund can be sent elsewhere once the shop has won the chargeback', async () => {
  const { shopper, dispute, redirectedBy } = await refusedRefund();
  await dispute('won');
  await redirectedBy.shopper();
  assert.equal(await shopper.walletP(), PRICE_P);
});

test('a chargeback for part of a payment stands in for that much of its refund, and the gateway pays the rest', async () => {
  const sale = await sell(potli, [{ priceP: PRICE_P }]);
  const { paymentId } = await sale.shopper.get(`/orders/${sale.orderId}`);
  await bank.post('/dispute', {
    paymentId,
    status: 'lost',
    amountP: rupees(300),
  });
  await sale.cancel();
  await potli.advance(0);
  const { refunds, refundedP } = await sale.shopper.get(
    `/payments/${paymentId}`,
  );
  assert.deepEqual(
    [refundedP, refunds.every(({ landedAt }) => landedAt)],
    [PRICE_P, true],
  );
  assert.deepEqual(
    await bankMovements(potli, sale.shopper),
    [-1000, 300, 700].map(rupees),
  );
});

for (const { topUpP, disputedP, takenP, lostP } of [
  {
    topUpP: rupees(1500),
    disputedP: rupees(200),
    takenP: rupees(200),
    lostP: 0,
  },
  {
    topUpP: rupees(1500),
    disputedP: rupees(1500),
    takenP: rupees(500),
    lostP: PRICE_P,
  },
  { topUpP: PRICE_P, disputedP: PRICE_P, takenP: 0, lostP: PRICE_P },
]) {
  test(`a lost chargeback of ${disputedP} paise on a top-up takes ${takenP} from the wallet, and the shop loses ${lostP}`, async () => {
    const shopper = await potli.shopper();
    const { id: paymentId } = await shopper.pay({
      purpose: 'addMoney',
      method: 'card',
      amountP: topUpP,
    });
    await bank.post('/answer', { paymentId, outcome: 'success' });
    await placeOrder(shopper, [product], { payMethod: 'wallet' });
    await bank.post('/dispute', { paymentId, amountP: disputedP });
    assert.equal(await shopper.walletP(), topUpP - PRICE_P);
    await bank.post('/dispute', { paymentId, status: 'lost' });
    await bank.post('/dispute', { paymentId, status: 'lost' });
    await potli.advance(0);

    const { writtenOffP } = await ctx.db.one`
      select coalesce(-sum(balance_p), 0) as written_off_p from ledger_accounts
      where user_id = ${shopper.userId} and account = 'writtenOff'`;
    assert.deepEqual(
      [
        await shopper.walletP(),
        await bankMovements(potli, shopper),
        writtenOffP,
      ],
      [topUpP - PRICE_P - takenP, [-topUpP, disputedP], lostP],
    );
    const history = await shopper.get('/transactions?type=refund');
    const notices = await shopper.get('/notices');
    assert.deepEqual(
      [
        history.items.map(({ amountP, status }) => [amountP, status]),
        notices.items.filter(({ code }) => code === 'topUpChargedBack').length,
      ],
      takenP > 0 ? [[[takenP, 'success']], 1] : [[], 0],
    );
  });
}

for (const who of ['shopper', 'admin']) {
  test(`the ${who} cannot redirect a refused refund while its payment is being reversed, or the gateway is silent`, async () => {
    const { id, redirectedBy, assertBackOnce } = await refusedRefund();
    await whileBank(potli, { lostRequests: 1 }, () =>
      assert.rejects(redirectedBy[who](), { code: 'providerUnavailable' }),
    );
    await whileBank(potli, { slowReversals: 1 }, async () => {
      await bank.post('/reverse', { id });
      await assert.rejects(redirectedBy[who](), { code: 'reversalUnderWay' });
    });
    await potli.advance(HOUR_S);
    await assertBackOnce();
  });

  test(`the ${who} cannot redirect a refused refund whose payment was reversed with no event`, async () => {
    const { id, redirectedBy, assertBackOnce } = await refusedRefund();
    await whileBank(potli, { lostCallbacks: 1 }, () =>
      bank.post('/reverse', { id }),
    );
    await assert.rejects(redirectedBy[who](), { status: 409 });
    await assertBackOnce();
  });
}

test('the refunds of a paid order that the gateway reversed have landed, and clear its difference', async () => {
  const sale = await sell(potli, [{ priceP: PRICE_P, qty: 2 }]);
  const { paymentId: id } = await sale.shopper.get(`/orders/${sale.orderId}`);
  await bank.post('/reverse', { id });
  await sale.cancel(sale.units(0, 1));
  await potli.advance(0);
  const { difference } = await admin.get(`/payments/${id}`);
  assert.deepEqual([difference.oursP, difference.banksP], [PRICE_P, 0]);

  await sale.cancel();
  await potli.advance(0);
  const { refunds } = await admin.get(`/payments/${id}`);
  assert.deepEqual(
    refunds.map(({ landedAt }) => Boolean(landedAt)),
    [true, true],
  );
  assert.equal(await sale.spentAtBankP(), 0);
  await potli.advance(9 * DAY_S);
});
