import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import {
  leftWallet,
  openChargeback,
  refundNotLanded,
  rupeeShort,
  whileBank,
} from '../../../harness/moneyProblems.js';
import { bankMovements, placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import {
  partnerOrders,
  prepare,
  PURCHASES,
  whilePartner,
} from '../../../harness/partnerOrders.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, HOUR_S, MINUTE_S } from '../../../rules/time.js';
import { checkBooks } from '../../../server/domains/money/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { STAFF_SIGN_IN_HOURS: '2000' },
});
const { bank, ctx } = potli;
const [staff, otherAdmin] = [
  await staffClient(potli, 'admin'),
  await staffClient(potli, 'admin'),
];
const PRICE_P = rupees(1000);
const [product] = await addProducts(potli, [{ priceP: PRICE_P }]);
const reason = 'Agreed by phone';

const newVisit = async wishes => ({
  potli,
  staff,
  product,
  shopper: await potli.shopper(wishes),
});
const problems = async kind => (await staff.get('/problems'))[kind].items;

async function balanceOf({ userId }, account) {
  const row = await ctx.db
    .one`select balance_p from ledger_accounts where user_id = ${userId} and account = ${account}`;
  return row?.balanceP ?? 0;
}

/** Two admins make the same correction at once, and the winner repeats it. It must be logged once. */
async function putRight(path, fields) {
  const senders = [staff, otherAdmin].map(admin => {
    const body = { ...fields, reason, clientRequestId: randomUUID() };
    return () => admin.send('POST', path, body);
  });
  const [lastBefore] = (await staff.get('/actions')).items;
  const statuses = (await Promise.all(senders.map(send => send()))).map(
    ({ status }) => status,
  );
  assert.deepEqual(statuses.toSorted(), [200, 409]);
  assert.equal((await senders[statuses.indexOf(200)]()).status, 200);
  const [logged, earlier] = (await staff.get('/actions')).items;
  assert.deepEqual([logged.details.reason, earlier], [reason, lastBefore]);
  await potli.advance(0);
}

afterEach(async () => {
  assert.deepEqual(await checkBooks(ctx), []);
  assert.equal((await staff.get('/counts')).problems, 0);
});

test('a refused refund is sent to a UPI ID, with a reason', async () => {
  const visit = await newVisit();
  const { id, refundId } = await refundNotLanded(visit);
  const path = `/payments/${id}/redirect-refund`;
  const fields = { refundId, name: 'Meera Nair', vpa: visit.shopper.vpa };
  await assert.rejects(
    staff.post(path, { ...fields, reason: ' ', clientRequestId: 'one' }),
    { field: 'reason' },
  );
  await putRight(path, fields);
  assert.deepEqual(await bankMovements(potli, visit.shopper), [
    -PRICE_P,
    PRICE_P,
  ]);
});

test('a slow refund can be sent elsewhere only when the gateway has given it up', async () => {
  const visit = await newVisit();
  const { shopper } = visit;
  const slowly = { refusedRefunds: 1 };
  const { id, refundId } = await refundNotLanded(visit, slowly);
  const path = `/payments/${id}/redirect-refund`;
  const fields = { refundId, wallet: true };
  for (const behaviour of [slowly, { lostRequests: 1 }]) {
    await whileBank(potli, behaviour, () =>
      assert.rejects(
        staff.post(path, { ...fields, reason, clientRequestId: 'one' }),
        { code: 'refundWithGateway' },
      ),
    );
  }
  await whileBank(potli, { failedRefunds: 1 }, () => putRight(path, fields));
  await potli.advance(2 * HOUR_S);
  assert.deepEqual(
    [await shopper.walletP(), await bankMovements(potli, shopper)],
    [PRICE_P, [-PRICE_P]],
  );
});

test('a refund made in the gateway’s own dashboard is a difference, which is written off for good', async () => {
  const { shopper } = await newVisit();
  const { paymentId: id } = await placeOrder(shopper, [product], {
    payMethod: 'card',
  });
  await ctx.providers.gateway.refund({
    paymentId: id,
    refundId: randomUUID(),
    amountP: PRICE_P,
  });
  await potli.advance(6 * DAY_S);
  const [{ paymentId, oursP, banksP }] = await problems('differences');
  assert.deepEqual([paymentId, oursP, banksP], [id, PRICE_P, 0]);
  await putRight(`/payments/${id}/write-off`, { oursP, banksP });
  await potli.advance(8 * DAY_S);
  assert.deepEqual(
    [await balanceOf(shopper, 'writtenOff'), await balanceOf(shopper, 'bank')],
    [-PRICE_P, 0],
  );
});

test('a refund that the gateway takes when asked once more is not sent elsewhere too', async () => {
  const visit = await newVisit();
  const { id, refundId } = await refundNotLanded(visit, { refusedRefunds: 1 });
  const body = { refundId, wallet: true, reason, clientRequestId: 'one' };
  await assert.rejects(staff.post(`/payments/${id}/redirect-refund`, body), {
    code: 'alreadyPutRight',
  });
  assert.deepEqual(await bankMovements(potli, visit.shopper), [
    -PRICE_P,
    PRICE_P,
  ]);
});

test('a write-off is taken back when the gateway settles in full after all', async () => {
  const visit = await newVisit();
  const { id, ...shown } = await rupeeShort(visit);
  await putRight(`/payments/${id}/write-off`, shown);
  assert.equal(await balanceOf(visit.shopper, 'writtenOff'), -100);
  assert.deepEqual(await checkBooks(ctx), []);
  await potli.advance(6 * DAY_S);
  assert.deepEqual(
    [
      await balanceOf(visit.shopper, 'writtenOff'),
      await balanceOf(visit.shopper, 'bank'),
    ],
    [0, 0],
  );
});

for (const [answer, status, isCancelled, lostP] of [
  ['accepted', 'lost', false, PRICE_P],
  ['accepted', 'lost', true, 0],
  ['accepted', 'won', false, 0],
  ['contested', 'won', false, 0],
]) {
  test(`a chargeback that is ${answer}, then ${status}${isCancelled ? ' in place of a refund' : ''}, costs ${lostP} paise`, async () => {
    const visit = await newVisit();
    const { id, orderId, disputeId } = await openChargeback(visit);
    await putRight(`/payments/${id}/answer-chargeback`, { disputeId, answer });
    assert.deepEqual(await problems('disputes'), []);
    await bank.post('/dispute', { paymentId: id, status });
    if (isCancelled) {
      await visit.shopper.post(`/orders/${orderId}/cancel`);
      await potli.advance(0);
    }
    assert.equal((await balanceOf(visit.shopper, 'writtenOff')) + lostP, 0);
  });
}

for (const [purpose, { partner }] of Object.entries(PURCHASES)) {
  const walletP = rupees(90_000);

  async function failWhile(behaviour) {
    const shopper = await potli.shopper({ walletP });
    const purchase = await prepare(potli, shopper, purpose);
    await whilePartner(potli, partner, behaviour, async () => {
      await purchase.pay();
      await potli.advance(6 * MINUTE_S);
      const [{ paymentId }] = await problems('purchases');
      await putRight(`/payments/${paymentId}/fail-purchase`);
    });
    await potli.advance(2 * HOUR_S);
    assert.equal(await shopper.walletP(), walletP);
    return { shopper, ...(await purchase.read()) };
  }

  test(`a stuck ${purpose} is refunded, and is not ordered when its partner comes back`, async () => {
    const before = await partnerOrders(potli, partner);
    const { status, failureReason } = await failWhile({ down: true });
    assert.deepEqual(
      [status, failureReason, await partnerOrders(potli, partner)],
      ['failed', 'givenUp', before],
    );
  });

  test(`a refunded ${purpose} that its partner delivers after all is the shop’s loss, and the shopper is told`, async () => {
    const { shopper, amountP } = await failWhile({ pendingS: HOUR_S });
    assert.equal(await balanceOf(shopper, 'writtenOff'), -amountP);
    assert.equal(
      (await shopper.get('/notices')).items[0].code,
      'deliveredLate',
    );
  });
}

test('money that came back to a deleted wallet is paid out, or written off', async () => {
  const heir = await potli.shopper();
  const [claimed, unclaimed] = [
    await leftWallet({ potli, staff }),
    await leftWallet({ potli, staff }),
  ];
  const { amountP } = claimed;
  await putRight(`/shoppers/${claimed.id}/pay-out-wallet`, {
    amountP,
    name: 'Meera Nair',
    vpa: heir.vpa,
  });
  await potli.advance(MINUTE_S);
  assert.deepEqual(await bankMovements(potli, heir), [amountP]);
  await putRight(`/shoppers/${unclaimed.id}/forfeit-wallet`, { amountP });
  assert.equal(await balanceOf({ userId: unclaimed.id }, 'forfeited'), amountP);

  const { userId } = await potli.shopper({ walletP: amountP });
  await assert.rejects(
    staff.post(`/shoppers/${userId}/forfeit-wallet`, {
      amountP,
      reason,
      clientRequestId: 'one',
    }),
    { status: 404 },
  );
});
