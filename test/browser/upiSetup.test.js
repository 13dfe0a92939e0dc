import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeDormant, signInByCode } from '../../harness/signIn.js';
import { bankAmounts } from '../../harness/transfers.js';
import { changePin, enterPin, verifyPhone } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

const toZoya = amountP => ({ vpa: 'zoya@ybl', amountP });
const pay = app => app.tap(/^Pay Zoya .*₹/);

test('a transfer goes through binding and the pad; a wrong SIM and a reused credential are refused', async () => {
  const shopper = await potli.shopper({ bankLink: false });
  const app = await browser.openApp({
    shopper,
    route: 'Amount',
    params: toZoya(10_000),
  });
  await pay(app);
  await app.tap(/^SIM 2/, 'radio');
  await app.tap('Send SMS from SIM 2');
  await app.see('That SIM has another number');
  await app.tap(/^SIM 1/, 'radio');
  await verifyPhone(app);
  await app.tap(/^Receive money on my mobile number/, 'checkbox');
  await app.tap('Tamra Bank');
  const submitted = app.page.waitForRequest('**/submit');
  await enterPin(app);
  await app.see('Payment successful');

  const postData = (await submitted).postData();
  await app.page.route('**/submit', route => route.continue({ postData }));
  await app.tap('Done');
  await app.go('Amount', toZoya(20_000));
  await pay(app);
  await enterPin(app);
  await app.see('Payment failed');
  const [link] = (await shopper.get('/bank-links')).items;
  assert.deepEqual(
    [await bankAmounts(potli, shopper), link.mapsNumber],
    [[-10_000], false],
  );
});

test('a linked account is verified again on a new phone, and again with a new SIM', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({});
  await signInByCode(potli, app, shopper.phone);
  await app.tap('Pay', 'tab');
  await app.go('Amount', toZoya(10_000));
  await pay(app);
  await app.see('Verify this phone');
  await app.pressBack();
  await app.see('One hundred rupees');
  assert.deepEqual((await shopper.get('/payments')).items, []);

  for (const amount of ['200', '300']) {
    await app.fill('Amount', amount);
    await pay(app);
    await verifyPhone(app);
    await enterPin(app);
    await app.tap('Pay again');
    await app.changePhone({ sim: 'replaced' });
  }
  assert.deepEqual(await bankAmounts(potli, shopper), [-20_000, -30_000]);
});

test('a PIN whose request was lost is asked for again, and one whose reply was lost is not', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({
    shopper,
    route: 'Amount',
    params: toZoya(10_000),
  });
  await pay(app);
  await app.page.route('**/submit', route => route.abort(), { times: 1 });
  await enterPin(app);
  await app.tap('Enter your UPI PIN');
  await app.page.route('**/submit', route =>
    route.fetch().then(() => route.abort()),
  );
  await enterPin(app);
  await app.see('Payment successful');
  assert.deepEqual(await bankAmounts(potli, shopper), [-10_000]);
});

test('the PIN is changed on the pad, and a taken UPI ID brings suggestions', async () => {
  const [shopper, other] = [await potli.shopper(), await potli.shopper()];
  const [taken] = (await other.get('/bank-links')).items;
  await other.patch(`/bank-links/${taken.id}`, { vpa: 'meera@potli' });
  const app = await browser.openApp({ shopper, route: 'BankAccounts' });
  await app.tap('Change UPI PIN');
  await changePin(app, '1234', '9753');
  await app.see('Your UPI PIN is changed');
  await app.tap('Check balance');
  await enterPin(app, '1234');
  await app.see('The UPI PIN was wrong');

  await app.tap('Choose your UPI ID');
  await app.fill('UPI ID', ' Meera@potli');
  await app.tap('Use this UPI ID');
  await app.see('That UPI ID isn’t available');
  const vpa = `meera${shopper.phone.slice(-2)}@potli`;
  await app.tap(vpa, 'radio');
  await app.tap('Use this UPI ID');
  await app.see(`Your UPI ID is ${vpa}`);
  assert.equal((await other.post('/upi/resolve', { vpa })).vpa, vpa);
});

test('a dormant account opens with the PIN of its linked account, and not with a wrong one', async () => {
  const shopper = await potli.shopper();
  await makeDormant(potli, shopper);
  const app = await browser.openApp({});
  await signInByCode(potli, app, shopper.phone);
  await app.tap(/^Use your UPI PIN/);
  await verifyPhone(app);
  await enterPin(app, '0000');
  await app.see('The UPI PIN was wrong');
  await app.tap('Enter your UPI PIN');
  await enterPin(app);
  await app.tap('Pay', 'tab');
  await app.see(shopper.vpa);
});
