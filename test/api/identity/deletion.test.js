import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { fillCart, payFor, startOrder } from '../../../harness/orders.js';
import { addPasskey } from '../../../harness/passkeys.js';
import { addProducts } from '../../../harness/products.js';
import { latestCode } from '../../../harness/signIn.js';
import { staffClient } from '../../../harness/staff.js';
import { stringsOf } from '../../../harness/strings.js';
import {
  bankAmounts,
  sendMoney,
  startTransfer,
  withoutBankLink,
} from '../../../harness/transfers.js';
import { endInStore } from '../../../harness/video.js';
import { rupees } from '../../../rules/money.js';
import { DAY_S, HOUR_S, MINUTE_S } from '../../../rules/time.js';
import { REASONS } from '../../../server/composition/accountDeletion/reasons.js';
import { isDeleted } from '../../../server/domains/identity/index.js';
import {
  checkBooks,
  postJournalEntry,
  walletBalance,
} from '../../../server/domains/money/index.js';
import { sql } from '../../../server/platform/database/index.js';
import {
  collectHooks,
  collectNamed,
} from '../../../server/platform/modules.js';
import { payByCard } from '../../support/cardPage.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const misbehave = behaviour => potli.bank.post('/behaviour', behaviour);
afterEach(() => misbehave({}));

const KETTLE = { title: 'Steel kettle', priceP: rupees(900) };
const WALLET_P = 123_456;
const parts = collectHooks(potli.ctx.allModules, 'deletion');

const remove = async shopper => (await shopper.delete('/me')).status;
const isGone = ({ userId }) => isDeleted(potli.ctx, userId);
const assertRefused = (shopper, ...obstacles) =>
  assert.rejects(remove(shopper), { status: 409, obstacles });
const answer = ({ id }, outcome) =>
  potli.bank.post('/answer', { paymentId: id, outcome });
const startTopUp = (shopper, amountP) =>
  shopper.pay({ purpose: 'addMoney', method: 'upi', amountP });
const noticeCodes = async shopper =>
  (await shopper.get('/notices')).items.map(notice => notice.code);

async function tablesWhere(condition) {
  const rows = await potli.ctx.db.many`
    select distinct table_name::text from information_schema.columns natural join information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE' and ${condition} order by 1`;
  return rows.map(row => row.tableName);
}

async function tablesHolding(pattern) {
  const holding = [];
  for (const name of await tablesWhere(sql`true`)) {
    const row = await potli.ctx.db.one`
      select 1 from ${sql.id(name)} t where t::text ~* ${pattern}`;
    holding.push(...(row ? [name] : []));
  }
  return holding;
}

async function whilePayingOut() {
  const shopper = await potli.shopper({ walletP: WALLET_P });
  await misbehave({ slowPayouts: 1 });
  assert.equal(await remove(shopper), 'payingOut');
  return shopper;
}

async function letTheBankAnswer() {
  await misbehave({});
  await potli.advance(6 * MINUTE_S);
  await potli.advance(MINUTE_S);
}

test('every table with a user_id is erased or deliberately kept', async () => {
  const declared = [
    ...collectHooks(parts, 'erases'),
    ...collectHooks(parts, 'keeps'),
  ];
  const tables = await tablesWhere(sql`column_name = 'user_id'`);
  assert.ok(tables.includes('addresses'));
  assert.deepEqual(
    tables.filter(table => !declared.includes(table)),
    [],
  );
});

test('the server and the app have words for every obstacle', () => {
  const inApp = stringsOf('en').account.delete.obstacles;
  const unworded = Object.keys(collectNamed(parts, 'obstacles')).filter(
    name => !REASONS[name] || !inApp[name],
  );
  assert.deepEqual(unworded, []);
});

test('an open order, return, refund or claim refuses the deletion, and says so', async () => {
  const { shopper, orderId, advance, sendBack } = await sell(potli, [KETTLE]);
  await assert.rejects(remove(shopper), /An order is still open/);
  await advance('delivered');
  await sendBack();
  await assertRefused(shopper, 'returnOpen');
  await misbehave({ refusedRefunds: 1 });
  await advance('refunded');
  await assertRefused(shopper, 'refundOpen');
  await misbehave({});
  await potli.advance(HOUR_S);
  await shopper.post('/tickets', { orderId, text: 'Thank you' });
  assert.equal(await remove(shopper), 'deleted');

  const other = await sell(potli, [KETTLE]);
  await other.advance('delivered');
  await other.shopper.post('/tickets', {
    orderId: other.orderId,
    claim: 'notAsDescribed',
    text: 'It is plastic',
  });
  await assertRefused(other.shopper, 'claimOpen');
});

test('a payment is in the way until the bank’s final answer', async () => {
  const shopper = await potli.shopper({ walletP: WALLET_P });
  const { payment } = await startTransfer(shopper);
  await answer(payment, 'silent');
  await assertRefused(shopper, 'paymentOpen');
  await potli.advance(6 * MINUTE_S);
  await assertRefused(shopper, 'paymentOpen');
  assert.equal(await shopper.walletP(), WALLET_P);
  await answer(payment, 'declined');
  assert.equal(await remove(shopper), 'deleted');
});

test('a membership is in the way until it is cancelled in the store', async () => {
  const member = await potli.shopper({ member: true });
  await assertRefused(member, 'membershipRenews');
  await endInStore(member, 'cancel');
  await member.post('/membership/refresh');
  assert.equal(await remove(member), 'deleted');
});

test('a membership is not in the way in a shop that can no longer ask the store about it', async t => {
  const member = await potli.shopper({ member: true });
  const { providers } = potli.ctx;
  const { store } = providers;
  t.after(() => (providers.store = store));
  delete providers.store;
  assert.equal(await remove(member), 'deleted');
});

test('a wallet with money needs a bank account, and an empty one does not', async () => {
  const rich = await withoutBankLink(await potli.shopper({ walletP: 1 }));
  await assertRefused(rich, 'nowhereToPayOut');
  const empty = await withoutBankLink(await potli.shopper());
  assert.equal(await remove(empty), 'deleted');
});

test('personal data goes, the books stay for staff, and the number starts afresh', async () => {
  const sale = await sell(potli, [{ ...KETTLE, qty: 2 }]);
  const { shopper, orderId, order } = sale;
  const { phone } = shopper;
  const [{ productId }] = sale.lines;
  await shopper.patch('/me', {
    name: 'Zubeida Q',
    email: 'zubeida@example.com',
  });
  await sale.advance('delivered');
  await shopper.post(`/products/${productId}/ratings`, {
    stars: 4,
    text: 'Zubeida likes it',
  });
  await sale.sendBack({
    reason: 'Zubeida has two',
    lines: [{ productId, qty: 1 }],
  });
  await sale.advance('refunded');
  await sendMoney(potli, shopper, {
    payeeVpa: 'zubeida.aunt@tamra',
    note: 'From Zubeida',
  });
  await shopper.post('/tickets', { text: 'Zubeida here' });
  await fillCart(shopper, sale.lines);
  await addPasskey(shopper, potli.urls.api);
  const traces = `zubeida|${phone}`;
  assert.ok((await tablesHolding(traces)).length >= 10);

  assert.equal(await remove(shopper), 'deleted');
  await assert.rejects(shopper.get('/me'), { code: 'signedOut' });
  await potli.advance(3 * MINUTE_S);
  // The stand-in bank's reference to an account is made from its number.
  assert.deepEqual(await tablesHolding(traces), ['forwarding_accounts']);
  const payer = await potli.shopper();
  const payee = await payer.post('/upi/resolve', { phone }).catch(() => ({}));
  assert.notEqual(payee.vpa, shopper.vpa);

  const staff = await staffClient(potli);
  for (const path of [`/orders/${orderId}`, `/payments/${order.paymentId}`]) {
    const page = JSON.stringify(await staff.get(path));
    assert.match(page, /"shopper":\{"name":"","phone":null/);
    assert.ok(page.includes(`:${order.totalP}`));
  }

  await potli.api.post('/auth/otp/request', { phone });
  const code = await latestCode(potli, phone);
  const { user } = await potli.api.post('/auth/otp/verify', { phone, code });
  assert.notEqual(user.id, shopper.userId);
  assert.deepEqual([user.name, user.walletBalancePaise], ['', 0]);
});

test('asked many times at once, the wallet is paid out once', async () => {
  const shopper = await potli.shopper({ walletP: WALLET_P });
  await Promise.allSettled(Array.from({ length: 6 }, () => remove(shopper)));
  assert.ok(await isGone(shopper));
  assert.deepEqual(await bankAmounts(potli, shopper), [WALLET_P]);
});

test('a lost request, a lost reply and a restart still pay once, and the statement agrees', async () => {
  const shoppers = [];
  for (const fault of ['lostRequests', 'lostReplies']) {
    await misbehave({});
    const shopper = await potli.shopper({ walletP: WALLET_P });
    await misbehave({ [fault]: 1 });
    assert.equal(await remove(shopper), 'payingOut');
    shoppers.push(shopper);
  }
  await potli.restart();
  await potli.advance(DAY_S);
  for (const shopper of shoppers) {
    assert.ok(await isGone(shopper));
    assert.deepEqual(await bankAmounts(potli, shopper), [WALLET_P]);
  }
  assert.ok(await potli.ctx.db.one`select * from reconciliations`);
  assert.deepEqual(await checkBooks(potli.ctx), []);
});

test('a payout that the bank refuses goes back to the wallet, and the account stays', async () => {
  const shopper = await potli.shopper({ walletP: WALLET_P });
  await misbehave({ refusedPayouts: 1 });
  await assert.rejects(remove(shopper), { code: 'payoutRefused' });
  await letTheBankAnswer();
  assert.equal(await shopper.walletP(), WALLET_P);
  assert.deepEqual(await noticeCodes(shopper), ['payoutRefused']);
  assert.equal(await remove(shopper), 'deleted');
  assert.deepEqual(await bankAmounts(potli, shopper), [WALLET_P]);
});

test('money that arrives during the payout follows it', async () => {
  const shopper = await whilePayingOut();
  await answer(await startTopUp(shopper, 5000), 'success');
  await letTheBankAnswer();
  assert.ok(await isGone(shopper));
  assert.deepEqual(await bankAmounts(potli, shopper), [-5000, WALLET_P, 5000]);
});

test('asked again while an earlier payout is on its way, the deletion waits for it', async () => {
  const shopper = await whilePayingOut();
  const { userId } = shopper;
  const { db } = potli.ctx;
  const first = await db.one`select id from payouts where user_id = ${userId}`;
  await postJournalEntry(potli.ctx, {
    userId,
    key: 'more',
    reason: 'addMoney',
    legs: { cash: -700, wallet: 700 },
  });
  await misbehave({});
  await potli.advance(MINUTE_S);
  await misbehave({ slowPayouts: 1 });
  await potli.bank.post('/reverse', first);

  assert.equal(await remove(shopper), 'payingOut');
  await letTheBankAnswer();
  assert.ok(await isGone(shopper));
  assert.deepEqual(await bankAmounts(potli, shopper), [
    WALLET_P,
    -WALLET_P,
    700,
    WALLET_P,
  ]);
});

test('money being paid out cannot be spent, and a new order stops the deletion', async () => {
  const products = await addProducts(potli, [{ ...KETTLE, stock: 5 }]);
  const shopper = await whilePayingOut();
  assert.equal((await shopper.get('/me/deletion')).payingOutP, WALLET_P);
  const order = await startOrder(shopper, products);
  await assert.rejects(payFor(shopper, order, { method: 'wallet' }), {
    code: 'walletTooLow',
  });
  await letTheBankAnswer();
  assert.deepEqual(await noticeCodes(shopper), ['deletionStopped']);
  assert.deepEqual(await bankAmounts(potli, shopper), [WALLET_P]);
});

test('a card that pays after the deletion is neither saved nor named', async () => {
  const shopper = await potli.shopper();
  const { id, nextAction } = await shopper.pay({
    purpose: 'addMoney',
    method: 'card',
    amountP: 5000,
  });
  await shopper.post(`/payments/${id}/cancel`);
  assert.equal(await remove(shopper), 'deleted');
  await potli.advance(3 * MINUTE_S);
  await payByCard(nextAction.url, { save: 'on' });
  await potli.advance(0);
  assert.deepEqual(await bankAmounts(potli, shopper), [-5000, 5000]);
  assert.ok(!(await tablesHolding(shopper.userId)).includes('saved_cards'));
  assert.deepEqual(
    await potli.ctx.db.one`select source from payments where id = ${id}`,
    { source: {} },
  );
});

test('what the bank pays after the deletion goes back to its owner', async () => {
  const shopper = await potli.shopper();
  const topUp = await startTopUp(shopper, 5000);
  await answer(topUp, 'declined');
  assert.equal(await remove(shopper), 'deleted');
  await answer(topUp, 'success');
  await potli.advance(HOUR_S);
  await letTheBankAnswer();
  assert.deepEqual(await bankAmounts(potli, shopper), [-5000, 5000]);
  assert.equal(await walletBalance(potli.ctx, shopper.userId), 0);

  await potli.advance(180 * DAY_S);
  assert.deepEqual(await tablesHolding(shopper.phone), []);
  assert.ok(!(await tablesHolding(shopper.userId)).includes('notices'));
});
