import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cartQuantities, fillCart } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { bankAmounts } from '../../harness/transfers.js';
import { enterPin } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const products = await addProducts(potli, [
  { title: 'Pan', priceP: 60_000 },
  { title: 'Lamp', priceP: 60_000 },
  { title: 'Mat', priceP: 60_000 },
]);

async function openWithCart(route, options) {
  const shopper = await potli.shopper({ walletP: 900_000 });
  await fillCart(shopper, products);
  const app = await browser.openApp({ shopper, route, ...options });
  await app.see('₹1,800.00');
  await app.settle();
  return { shopper, app };
}

/** Runs in the page. A busy machine may take seconds between two taps, so half-second timers wait for the test. */
function holdShortTimers() {
  const start = window.setTimeout;
  const held = [];
  window.setTimeout = (run, ms, ...args) =>
    ms === 500 ? -held.push(run) : start(run, ms, ...args);
  window.releaseTimers = () => {
    window.setTimeout = start;
    held.forEach(run => run());
  };
}

/** Runs in the page. A toast with an action would otherwise go after seven seconds. */
function keepUndoOnShow() {
  const start = window.setTimeout;
  window.setTimeout = (run, ms, ...args) =>
    ms === 7000 ? 0 : start(run, ms, ...args);
}

/** Taps one spot twice, the second time once `hasChanged` has seen something else come under it. */
async function doubleTap({ page }, name, hasChanged) {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover();
  await page.evaluate(holdShortTimers);
  for (const wait of [hasChanged, null]) {
    await page.mouse.down();
    await page.mouse.up();
    await wait?.();
  }
  await page.evaluate(() => window.releaseTimers());
}

test('a double tap removes one line, counts twice on a stepper, and does not pay on the next screen', async () => {
  const { shopper, app } = await openWithCart('Cart');
  await app.page.evaluate(keepUndoOnShow);
  await doubleTap(app, 'Remove Pan', () =>
    app.page.getByLabel('Remove Pan').waitFor({ state: 'detached' }),
  );
  await doubleTap(app, 'One more of Lamp');
  await app.tap('Undo');
  await doubleTap(app, /^Go to checkout/, () =>
    app.page
      .getByRole('button', { name: /^Pay with UPI/, disabled: false })
      .waitFor(),
  );
  await app.settle();
  assert.equal((await app.route()).name, 'Checkout');
  assert.deepEqual(Object.values(await cartQuantities(shopper)), [1, 3, 1]);
  assert.deepEqual((await shopper.get('/payments')).items, []);
});

/** Approves a payment whose `answer` the bank gives in 200 seconds, and closes its pending screen. */
async function payAndClose(app, answer) {
  await potli.bank.post('/behaviour', {
    afterApproval: { ...answer, delayS: 200 },
  });
  await app.tap(/^Pay with UPI/);
  await enterPin(app);
  await app.tap('Close');
  await potli.bank.post('/behaviour', {});
}

test('a pending order that is closed empties the cart when the bank answers, and brings a notice', async () => {
  const { shopper, app } = await openWithCart('Checkout');
  await payAndClose(app, { outcome: 'success' });
  await app.go('Cart');
  await app.see('₹1,800.00');
  await app.settle();
  await potli.advance(200);
  await app.see('Your cart is empty');
  assert.notDeepEqual((await shopper.get('/notices')).items, []);
});

test('a pending order that is closed and then declined says so, and its order can be paid again', async () => {
  const { shopper, app } = await openWithCart('Checkout');
  await payAndClose(app, { outcome: 'declined', code: 'Z9' });
  const [order] = (await shopper.get('/orders')).items;
  await app.go('Order', { id: order.id });
  await app.settle();
  await app.go('Notices');
  await potli.advance(200);
  await app.tap(/Payment did not go through/);
  await app.see('There is not enough in your bank account.');
  await app.tap('View the order');
  await app.tap(/^Pay /);
  await app.tap(/^Pay with UPI/);
  await enterPin(app);
  await app.see('Thank you for your order');
  assert.deepEqual(await bankAmounts(potli, shopper), [-180_000]);
});

test('a double tap on Pay does not answer the question that it brings up', async () => {
  const shopper = await potli.shopper();
  const topUp = { purpose: 'addMoney', amountP: 50_000, method: 'upi' };
  await shopper.pay(topUp);
  // As short as a screen with its keyboard open, which puts the dialog's buttons over Pay.
  const app = await browser.openApp({
    shopper,
    route: 'AddMoney',
    params: topUp,
    height: 290,
  });
  await app.settle();
  await doubleTap(app, /^Pay with UPI/, () => app.see('Pay ₹500.00 again?'));
  await app.settle();
  await app.tap('Don’t pay');
  assert.equal((await shopper.get('/payments')).items.length, 1);
});
