import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { fillCart } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { bankAmounts } from '../../harness/transfers.js';
import { payInUpiApp } from '../../harness/upi.js';
import { MINUTE_S } from '../../rules/time.js';
import { payInOtherApp } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const products = await addProducts(potli, [{ priceP: 60_000, stock: 50 }]);
afterEach(() => potli.bank.post('/behaviour', {}));

/** Someone with no linked bank, who has tapped Pay with that way of paying. */
async function payingBy(way) {
  const shopper = await potli.shopper({ bankLink: false });
  await fillCart(shopper, products);
  const app = await browser.openApp({
    shopper,
    route: 'Checkout',
    phone: { upiApps: ['phonepe', 'gpay'] },
  });
  await app.tap(way, 'radio');
  assert.equal(await app.text('Paytm').count(), 0);
  await app.tap(/^Pay .* ₹600.00$/);
  return {
    shopper,
    app,
    async inOtherApp() {
      await app.see('Switch to Potli');
      return (await shopper.get('/payments')).items[0];
    },
    orders: async () =>
      (await shopper.get('/orders')).items.map(({ status, payMethod }) => [
        status,
        payMethod,
      ]),
  };
}

test('a shopper with no linked bank buys through another UPI app, after a wrong PIN there', async () => {
  const { shopper, app, orders } = await payingBy('Google Pay');
  await payInOtherApp(app, '0000');
  await app.page
    .frameLocator('iframe[name=upiApp]')
    .getByRole('alert')
    .waitFor();
  await app.tap('Switch to Potli');
  await app.see('The UPI PIN was wrong');
  await app.tap('Open Google Pay');
  await payInOtherApp(app);
  await app.see('Thank you for your order');
  assert.deepEqual(
    [
      await orders(),
      await bankAmounts(potli, shopper),
      await app.page.evaluate(() =>
        window.openedUpiApps.map(opened => opened.app),
      ),
    ],
    [[['placed', 'upi']], [-60_000], ['gpay', 'gpay']],
  );
});

test('another phone scans the QR code, and the order is placed with no more taps', async () => {
  const { shopper, app } = await payingBy(/^QR code/);
  const picture = await app.page
    .getByRole('img', { name: 'QR code for this payment' })
    .screenshot();
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  await payInUpiApp(potli, {
    nextAction: { upiLink: jsQR(data, info.width, info.height).data },
  });
  await app.see('Thank you for your order');
  assert.deepEqual(await bankAmounts(potli, shopper), [-60_000]);
});

test('one who walks away pays another way at once, and money that still arrives goes back', async () => {
  const { shopper, app, orders, inOtherApp } = await payingBy('PhonePe');
  const left = await inOtherApp();
  await app.tap('Switch to Potli');
  await app.see('Did you pay in PhonePe?');
  await app.tap('Choose another way to pay');
  await app.tap(/^Cash on delivery/, 'radio');
  await app.tap('Place order ₹600.00');
  await app.see('Thank you for your order');
  await payInUpiApp(potli, left);
  await potli.advance(0);
  assert.deepEqual(
    [await orders(), await bankAmounts(potli, shopper)],
    [[['placed', 'cod']], [-60_000, 60_000]],
  );
});

test('one who has paid cannot pay again, though the gateway’s word was lost', async () => {
  await potli.bank.post('/behaviour', { lostCallbacks: 1 });
  const { app, orders } = await payingBy('PhonePe');
  await payInOtherApp(app);
  await app.tap('Choose another way to pay');
  await app.see('Thank you for your order');
  assert.deepEqual(await orders(), [['placed', 'upi']]);
});

test('one who pays and never comes back finds the order placed at the next start', async () => {
  await potli.bank.post('/behaviour', { lostCallbacks: 1 });
  const { app, inOtherApp } = await payingBy('PhonePe');
  const payment = await inOtherApp();
  await app.settle();
  const address = app.page.url();
  await app.page.goto('about:blank');
  await payInUpiApp(potli, payment);
  await potli.advance(2 * MINUTE_S);
  await app.page.goto(address);
  await app.see('Thank you for your order');
});
