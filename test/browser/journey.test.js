import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPhone, signInByCode } from '../../harness/signIn.js';
import { formatRupees } from '../../rules/index.js';
import { enterPin, verifyPhone } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests({ sampleData: true });
const browser = await browserForTests(potli);

const SEARCH_BOX = /^Search products/;

async function buyTwo(app, words, title) {
  await app.tap(SEARCH_BOX);
  await app.fill(SEARCH_BOX, words);
  await app.page.keyboard.press('Enter');
  await app.see(/^Showing results for/);
  await app.text(title).first().click();
  await app.tap(/^One more of/);
  await app.tap('Add to cart');
  await app.tap('Cart, 2 items');
  await app.tap(/^Go to checkout/);

  await app.tap('Add a delivery address');
  await app.fill('Pincode', '600001');
  await app.fill('House number and street', '8 Beach Road');
  await app.settle();
  await app.tap('Save address');
  await app.see('8 Beach Road, Chennai 600001');

  await app.tap(/^Potli UPI/, 'radio');
  await app.tap(/^Pay with UPI/);
  await verifyPhone(app);
  await app.tap('Tamra Bank');
  await enterPin(app);
  await app.see('Thank you for your order');
}

async function sendMoney(app, vpa, amount) {
  await app.tap('Pay', 'tab');
  await app.tap('To UPI ID');
  await app.fill(/UPI ID/, vpa);
  await app.tap('Continue');
  await app.fill('Amount', amount);
  await app.tap(/^Pay Rohan/);
  await enterPin(app);
  await app.see('Payment successful');
}

test('a new user signs in, buys and sends money, and finds it all there after a restart', async () => {
  const phone = newPhone();
  const app = await browser.openApp({});
  await signInByCode(potli, app, phone);
  await app.fill('Full name', 'Meera Nair');
  await app.tap('Continue');

  await buyTwo(app, 'basmti chawal', /Basmati rice/);
  await app.tap('Track order');
  await app.see('Placed');
  await app.tap('Back');
  await sendMoney(app, 'rohan.k@tamra', '250.50');

  await app.setOffline(true);
  await potli.restart();
  await app.setOffline(false);
  await app.restart();
  const { items } = await potli.bank.get(`/statement?phone=${phone}`);
  const { totalP, qty } = await potli.ctx.db.one`
    select total_p, qty from orders join order_lines on order_id = orders.id`;
  assert.deepEqual(
    [qty, ...items.map(item => item.amountP)],
    [2, -totalP, -25_050],
  );
  await app.go('Orders');
  await app.see(formatRupees(totalP));
  await app.go('Transactions');
  await app.see('₹250.50');
});
