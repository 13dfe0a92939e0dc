import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOrder } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import {
  bankAmounts,
  receiveMoney,
  sendMoney,
} from '../../harness/transfers.js';
import { DAY_S } from '../../rules/time.js';
import { assertAccessible } from '../support/accessibility.js';
import { enterPin } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { pickQrPicture } from '../support/gallery.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

async function open({ shopper, ...options } = {}) {
  shopper ??= await potli.shopper();
  return { shopper, app: await browser.openApp({ shopper, ...options }) };
}

function haveBank(t, behaviour) {
  t.after(() => potli.bank.post('/behaviour', {}));
  return potli.bank.post('/behaviour', behaviour);
}

async function tapPay(app, amount) {
  await app.fill('Amount', amount);
  await app.tap(/^Pay .* ₹/);
}

async function pay(app, amount) {
  await tapPay(app, amount);
  await enterPin(app);
  await app.see('Payment successful');
}

test('money from another app, reported twice, shows once, in a thread that runs both ways', async t => {
  const { shopper, app } = await open({ route: 'Pay' });
  await app.see('No transactions yet');
  await app.settle();
  await haveBank(t, { repeatedCallbacks: 1 });
  await receiveMoney(potli, shopper);
  await app.tap('Farhan');
  await app.fill('Enter an amount', '380');
  await app.tap('Pay');
  await app.tap('Pay Farhan Qadri ₹380.00');
  await enterPin(app);
  await app.tap('Done');
  await assertAccessible(app);
  await app.tap('Farhan');
  await app.see('You paid');
  assert.equal(await app.text('You received').count(), 1);
  await assertAccessible(app);
  await app.go('Notices');
  // The time tells the list's row from the system's banner, which may still be showing.
  const listed = /Farhan Qadri sent ₹1,200\.00[^]*\d:\d\d/;
  await app.see(listed);
  assert.equal(await app.text(listed).count(), 1);
});

test('an account and IFSC, a UPI number and one’s own other account are paid from the hub', async () => {
  const shopper = await potli.shopper();
  await shopper.post('/bank-links', { accountRef: `neelam:${shopper.phone}` });
  const { app } = await open({ shopper, route: 'Pay' });
  await app.tap('To bank account');
  await app.fill('Account number', '0012 3456 7890');
  await app.fill('Account number again', '001234567891');
  await app.fill('IFSC', 'sbin0001234');
  await app.tap('Continue');
  await app.see('The two account numbers differ.');
  await app.fill('Account number again', '001234567890');
  await app.tap('Continue');
  await pay(app, '10');
  await app.see('001234567890 · SBIN0001234');
  await app.tap('Done');

  await app.tap('To UPI ID');
  await app.fill('UPI ID or UPI number', '1234 5678');
  await app.tap('Continue');
  await pay(app, '20');
  await app.tap('Done');

  await app.tap('To self');
  await app.tap(/^Neelam Bank/);
  await pay(app, '9000');
  await app.tap('Done');
  await app.tap('Check balance');
  await enterPin(app);
  await app.see('₹9,90,970.00');
  const [{ inP, outP }] = (await shopper.get('/transactions/months')).items;
  const { items } = await shopper.get('/transactions');
  assert.deepEqual([items.length, inP, outP], [3, 0, 3000]);
});

test('a code from the gallery pays a small shop, under its whole name, up to ₹2,000', async () => {
  const { shopper, app } = await open({ route: 'Scan', permissions: [] });
  const pick = text =>
    pickQrPicture(app, text, () => app.tap('Pick a code from the gallery'));
  await pick('https://example.com');
  await app.see('It isn’t a UPI payment code.');
  await pick('upi://pay?pa=the.corner.shop@tamra');
  await app.see('Pay The Corner Shop');
  await tapPay(app, '2000.01');
  await app.see('A code from the gallery can pay up to ₹2,000.00');
  await pay(app, '2000');
  assert.deepEqual(await bankAmounts(potli, shopper), [-200_000]);
});

test('a calling app hears of a success, of a wait, and that its link to a person was refused', async t => {
  const { app } = await open();
  async function heardAfter(payee, ref, steps) {
    const heard = app.openLinkForResult(
      `upi://pay?pa=${payee}&am=${ref}&tr=${ref}`,
    );
    await steps();
    const { txnRef, Status, responseCode } = Object.fromEntries(
      new URLSearchParams(await heard),
    );
    return [txnRef, Status, responseCode];
  }
  const payingThen = (headline, leave) => async () => {
    await app.tap(/^Pay Books Online/);
    await enterPin(app);
    await app.see(headline);
    await leave();
  };
  const shop = 'books.online@tamra';
  assert.deepEqual(
    await heardAfter(
      shop,
      11,
      payingThen('Payment successful', () => app.tap('Done')),
    ),
    ['11', 'SUCCESS', '00'],
  );
  const refused = await heardAfter('zoya@ybl', 12, async () => {
    await app.see('can pay only a verified shop');
    await app.tap('Go back');
  });
  assert.deepEqual(refused, ['12', 'FAILURE', 'U16']);
  await haveBank(t, { afterApproval: { outcome: 'silent' } });
  assert.deepEqual(
    await heardAfter(
      shop,
      13,
      payingThen('Payment pending', app.switchToCaller),
    ),
    ['13', 'SUBMITTED', '01'],
  );
  assert.deepEqual((await potli.bank.get('/npci')).breaches, []);
});

test('a large first payment to a stranger is questioned, and the daily limit blames the amount', async t => {
  await haveBank(t, { dailyLimitP: 600_000 });
  const { shopper, app } = await open({
    route: 'Amount',
    params: { vpa: 'zoya@ybl' },
  });
  await tapPay(app, '5000');
  await app.see('You haven’t paid Zoya before');
  await app.tap('Don’t send');
  assert.deepEqual((await shopper.get('/payments')).items, []);
  await tapPay(app, '5000');
  await app.tap('Send anyway');
  await enterPin(app);
  await app.tap('Pay again');
  await tapPay(app, '5001');
  await enterPin(app);
  await app.see('This amount is over what is left of your bank’s daily limit');
});

test('the phone’s lock guards the wallet and Pay, which locks again after a minute away', async () => {
  const shopper = await potli.shopper({ walletP: 90_000 });
  const products = await addProducts(potli, [{ priceP: 60_000 }]);
  const order = await startOrder(shopper, products, { payMethod: 'wallet' });
  const { app } = await open({
    shopper,
    phone: { lock: 'asks' },
    route: 'Pay',
  });
  await app.tap('Cancel');
  await app.see('Pay is locked');
  assert.equal(await app.text(shopper.vpa).count(), 0);

  await app.go('PayOrder', { orderId: order.id });
  await app.tap(/^Pay from wallet/);
  await app.tap('Cancel');
  await app.settle();
  assert.equal(await shopper.walletP(), 90_000);
  await app.tap(/^Pay from wallet/);
  await app.tap('Touch the sensor');
  await app.see('Thank you for your order');

  await app.go('Amount', { vpa: 'zoya@ybl' });
  await app.fill('Amount', '75');
  const setVisibility = value =>
    app.page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  const leftAt = await app.page.evaluate(() => Date.now());
  await app.page.clock.setSystemTime(leftAt + 61_000);
  await setVisibility('visible');
  await app.see('Pay is locked');
  assert.equal(await app.text('zoya@ybl').count(), 0);
  await app.tap('Touch the sensor');
  await app.see('Seventy-five rupees');
});

test('an overdue reversal says what the bank owes, and its complaint is tracked until it is closed', async t => {
  await haveBank(t, { slowReversals: 1 });
  const shopper = await potli.shopper();
  const { payment } = await sendMoney(
    potli,
    shopper,
    {},
    { outcome: 'debitedThenFailed' },
  );
  await potli.advance(3 * DAY_S);
  const { app } = await open({
    shopper,
    route: 'Payment',
    params: { id: payment.id },
  });
  await app.see('Your money is 2 days late');
  await app.see('your bank owes you ₹200.00');
  await app.tap('Complain to the bank');
  await app.tap('Send the complaint');
  for (const words of [
    /^Answer due/,
    /^UDIR\d+$/,
    'Failed, money not returned',
    'RBI Ombudsman',
  ]) {
    await app.see(words);
  }
  await assertAccessible(app);
  await potli.advance(DAY_S);
  await app.refreshAll();
  await app.see('The bank has closed it');
});
