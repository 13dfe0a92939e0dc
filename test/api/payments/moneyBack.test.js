import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import { bankMovements, placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { buy, prepare } from '../../../harness/partnerOrders.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, HOUR_S } from '../../../rules/time.js';
import { isDeleted } from '../../../server/domains/identity/index.js';
import { walletBalance } from '../../../server/domains/money/index.js';
import { bookSettlements } from '../../../server/domains/money/settlements/settlements.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { STAFF_SIGN_IN_HOURS: '1000' },
});
const { bank, ctx } = potli;
const misbehave = wishes => bank.post('/behaviour', wishes);
afterEach(() => misbehave({}));

const PRICE_P = rupees(10_000);
const phones = await addProducts(potli, [{ priceP: PRICE_P }]);
const noticeCodes = async shopper =>
  (await shopper.get('/notices')).items.map(({ code }) => code);

async function topUp(shopper, amountP) {
  const { id } = await shopper.pay({
    purpose: 'addMoney',
    method: 'card',
    amountP,
  });
  await bank.post('/answer', { paymentId: id, outcome: 'success' });
  return id;
}

async function refusedRefund() {
  const shopper = await potli.shopper();
  const { id, paymentId } = await placeOrder(shopper, phones, {
    payMethod: 'card',
  });
  await misbehave({ failedRefunds: 1 });
  await shopper.post(`/orders/${id}/cancel`);
  await potli.advance(0);
  await misbehave({});
  const read = async () =>
    (await shopper.get(`/payments/${paymentId}`)).refunds[0];
  async function sendTo(to) {
    await shopper.post(`/payments/${paymentId}/refund-destination`, to);
    await potli.advance(0);
    return read();
  }
  return { shopper, read, sendTo };
}

test('settlements, less fees, GST, a refund and a chargeback, match the shop’s bank statement', async () => {
  const [shopper, admin] = [
    await potli.shopper(),
    await staffClient(potli, 'admin'),
  ];
  await misbehave({ doubleSuccesses: 1 });
  await placeOrder(shopper, phones);
  await misbehave({});
  await shopper.post(
    `/orders/${(await placeOrder(shopper, phones)).id}/cancel`,
  );
  const { paymentId } = await placeOrder(shopper, phones, {
    payMethod: 'card',
  });
  await bank.post('/dispute', { paymentId });
  const [dispute] = (await admin.get('/problems')).disputes.items;
  assert.deepEqual([dispute.paymentId, dispute.amountP], [paymentId, PRICE_P]);

  await potli.advance(3 * DAY_S);
  await potli.advance(6 * DAY_S);
  assert.equal(
    (await admin.get(`/payments/${paymentId}`)).disputes[0].status,
    'lost',
  );
  const { items } = await admin.get('/settlements');
  assert.deepEqual(
    items.map(({ day, utr, netP }) => ({ day, utr, amountP: netP })).reverse(),
    (await bank.get('/shop-statement')).items,
  );
  const accounts = await ctx.db
    .many`select account, balance_p from ledger_accounts where balance_p <> 0`;
  assert.deepEqual(
    Object.fromEntries(
      accounts.map(({ account, balanceP }) => [account, balanceP]),
    ),
    {
      sales: 2 * PRICE_P,
      writtenOff: -PRICE_P,
      gatewayFees: -rupees(4 * 200),
      gstOnFees: -rupees(4 * 36),
      settled: -rupees(10_000 - 4 * 236),
    },
  );
});

test('a day’s settlement is booked in full and once, although every other reply is lost', async () => {
  const line = id => ({
    id,
    kind: 'other',
    utr: 'LONGDAY',
    grossP: 100,
    feeP: 0,
    taxP: 0,
  });
  let calls = 0;
  async function listSettled({ cursor = 0 }) {
    assert.ok(calls++ % 2, 'the reply is lost');
    return {
      items: [line(`long-${cursor}`)],
      cursor: cursor < 4 ? cursor + 1 : undefined,
    };
  }
  const flaky = { ...ctx, providers: { gateway: { listSettled } } };
  await bookSettlements(flaky, '2020-01-01');
  await bookSettlements(flaky, '2020-01-01');
  assert.deepEqual(
    await ctx.db.many`select net_p from settlements where utr = 'LONGDAY'`,
    [{ netP: 500 }],
  );
});

test('money that a chargeback has returned is not refunded again', async () => {
  const shopper = await potli.shopper();
  const { id, paymentId } = await placeOrder(shopper, phones, {
    payMethod: 'card',
  });
  await bank.post('/dispute', { paymentId, status: 'lost' });
  await shopper.post(`/orders/${id}/cancel`);
  await potli.advance(0);
  assert.ok((await shopper.get(`/payments/${paymentId}`)).refunds[0].landedAt);
  assert.deepEqual(await bankMovements(potli, shopper), [-PRICE_P, PRICE_P]);
});

test('a refund that is refused for good asks the shopper, and goes once where they say', async () => {
  const { shopper, read, sendTo } = await refusedRefund();
  await potli.advance(2 * HOUR_S);
  assert.ok((await read()).refusedAt);
  assert.ok((await noticeCodes(shopper)).includes('refundRefused'));
  await assert.rejects(sendTo({ account: '123456789', ifsc: 'SBIN1' }), {
    status: 400,
    field: 'ifsc',
  });
  await assert.rejects(sendTo({}), { status: 400 });
  await Promise.allSettled([
    sendTo({ wallet: true }),
    sendTo({ wallet: true }),
  ]);
  assert.equal(await shopper.walletP(), PRICE_P);
  assert.deepEqual(await bankMovements(potli, shopper), [-PRICE_P]);
});

test('a refund whose payout is refused, or reversed after landing with no event, is asked about again', async () => {
  const { shopper, read, sendTo } = await refusedRefund();
  assert.ok((await sendTo({ vpa: 'nobody@tamra' })).refusedAt);
  const { landedAt, payoutId } = await sendTo({ vpa: shopper.vpa });
  assert.ok(landedAt);
  await misbehave({ lostCallbacks: 1 });
  await bank.post('/reverse', { id: payoutId });
  await potli.advance(DAY_S);
  assert.equal((await read()).landedAt, null);
  const [{ id: bankLinkId }] = (await shopper.get('/bank-links')).items;
  assert.match((await sendTo({ bankLinkId })).bankRef, /^\d{12}$/);
  assert.deepEqual(await bankMovements(potli, shopper), [
    -PRICE_P,
    PRICE_P,
    -PRICE_P,
    PRICE_P,
  ]);
});

test('a cash order’s refund can go to the primary account', async () => {
  const shopper = await potli.shopper();
  const order = await placeOrder(shopper, phones, { payMethod: 'cod' });
  await advanceTo(potli, order, 'delivered');
  await shopper.post(`/orders/${order.id}/return`, {
    reason: 'Cracked',
    refundToBank: true,
  });
  await advanceTo(potli, order, 'refunded');
  await potli.advance(0);
  assert.deepEqual(
    [await bankMovements(potli, shopper), await shopper.walletP()],
    [[PRICE_P], 0],
  );
});

test('wallet money in an open order counts towards the cap, and card money returns to the card on deletion', async () => {
  const shopper = await potli.shopper({ bankLink: false });
  const paymentId = await topUp(shopper, PRICE_P);
  const order = await placeOrder(shopper, phones, { payMethod: 'wallet' });
  await assert.rejects(topUp(shopper, 1), { code: 'walletLimit', roomP: 0 });
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.equal((await shopper.delete('/me')).status, 'deleted');
  const { items } = await bank.get(`/statement?phone=${shopper.phone}`);
  assert.deepEqual(
    items.map(item => [item.paymentId, item.amountP]),
    [
      [paymentId, -PRICE_P],
      [paymentId, PRICE_P],
    ],
  );
});

test('a flight counts towards the cap until it has left, and an order until it is delivered', async () => {
  const shopper = await potli.shopper({ walletP: PRICE_P });
  const roomP = async () => (await shopper.get('/wallet')).roomP;
  await advanceTo(
    potli,
    await placeOrder(shopper, phones, { payMethod: 'wallet' }),
    'delivered',
  );
  await topUp(shopper, 5000);
  const booking = await (
    await prepare(potli, shopper, 'flight')
  ).pay({ method: 'card', walletP: 5000 });
  await bank.post('/answer', { paymentId: booking.id, outcome: 'success' });
  await potli.advance(0);
  assert.equal(await roomP(), PRICE_P - 5000);
  await potli.advance(4 * DAY_S);
  assert.equal(await roomP(), PRICE_P);
});

test('a balance is refunded against the newest top-ups first', async () => {
  const shopper = await potli.shopper();
  const ids = [await topUp(shopper, 50_000), await topUp(shopper, 30_000)];
  const { amountP: spentP } = await buy(potli, shopper, 'recharge');
  await shopper.delete('/me');
  const refunded = await ctx.db
    .many`select refunded_p from payments where id = any(${ids}::uuid[]) order by id`;
  assert.deepEqual(
    refunded.map(({ refundedP }) => refundedP),
    [50_000 - spentP, 30_000],
  );
});

test('a deletion waits for a slow refund, and pays out the rest with any refund that is refused', async () => {
  const shopper = await potli.shopper({ walletP: 700 });
  await topUp(shopper, 5000);
  const { refundP, restP } = await shopper.get('/me/deletion');
  assert.deepEqual([refundP, restP], [5000, 700]);
  await misbehave({ refusedRefunds: 1 });
  assert.equal((await shopper.delete('/me')).status, 'payingOut');
  assert.equal((await shopper.get('/me/deletion')).payingOutP, 5000);
  await misbehave({ failedRefunds: 1 });
  await potli.advance(HOUR_S);
  await potli.advance(HOUR_S);
  assert.ok(await isDeleted(ctx, shopper.userId));
  assert.deepEqual(await bankMovements(potli, shopper), [-5000, 5700]);
});

test('with no linked account, the rest goes to any UPI ID, or is given up', async () => {
  const friend = await potli.shopper();
  const wishes = { walletP: 700, bankLink: false };
  const [sender, giver] = [
    await potli.shopper(wishes),
    await potli.shopper(wishes),
  ];
  assert.equal(
    (await sender.delete('/me', { to: { vpa: friend.vpa } })).status,
    'deleted',
  );
  assert.deepEqual(await bankMovements(potli, friend), [700]);
  await assert.rejects(giver.delete('/me', { giveUpP: 699 }), {
    obstacles: ['nowhereToPayOut'],
  });
  assert.equal((await giver.delete('/me', { giveUpP: 700 })).status, 'deleted');
});

test('a deleted wallet’s payout that is reversed after landing is kept in that wallet', async () => {
  const shopper = await potli.shopper({ walletP: 700 });
  await misbehave({ reversedPayouts: 1 });
  assert.equal((await shopper.delete('/me')).status, 'deleted');
  await potli.advance(HOUR_S);
  await potli.advance(HOUR_S);
  assert.equal(await walletBalance(ctx, shopper.userId), 700);
  assert.deepEqual(await bankMovements(potli, shopper), [700, -700]);
});

test('a wallet for the shop’s own goods pays for nothing else, and pays no cash out', async t => {
  ctx.settings.WALLET_OWN_GOODS_ONLY = true;
  t.after(() => (ctx.settings.WALLET_OWN_GOODS_ONLY = false));
  const shopper = await potli.shopper({ walletP: PRICE_P });
  const { methods } = await shopper.get('/payment-options');
  assert.deepEqual(
    Object.keys(methods).filter(purpose => methods[purpose].includes('wallet')),
    ['order'],
  );
  const recharge = await prepare(potli, shopper, 'recharge');
  for (const how of [{}, { method: 'card', walletP: 1 }]) {
    await assert.rejects(recharge.pay(how), { code: 'methodNotAllowed' });
  }
  await assert.rejects(shopper.delete('/me'), {
    obstacles: ['nowhereToPayOut'],
  });
  await placeOrder(shopper, phones, { payMethod: 'wallet' });
});
