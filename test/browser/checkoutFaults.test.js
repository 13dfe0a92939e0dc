import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  cartQuantities,
  fillCart,
  onlyOrder,
  placeOrder,
} from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { updateProduct } from '../../server/domains/catalogue/index.js';
import { closeBankPage, enterPin } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests({
  settings: { SLOT_CAPACITY: '1', SERVED_PINCODES: '560' },
});
const browser = await browserForTests(potli);
afterEach(() => potli.bank.post('/behaviour', {}));

async function atCheckout({ route = 'Checkout', walletP } = {}) {
  const shopper = await potli.shopper({ walletP });
  const [pan, lamp] = await addProducts(potli, [
    { title: 'Pan', priceP: 60_000, mrpP: 90_000 },
    { title: 'Lamp', priceP: 30_000 },
  ]);
  await fillCart(shopper, [pan, lamp]);
  const app = await browser.openApp({ shopper, route });
  await app.see('₹900.00');
  await app.settle();
  return { shopper, app, pan, lamp };
}

async function placeByCash(app, total) {
  await app.tap(/^Cash on delivery/, 'radio');
  await app.tap(`Place order ${total}`);
}

test('a line that sells out is removed and named, and the rest can be ordered', async () => {
  const { shopper, app, lamp } = await atCheckout();
  await updateProduct(potli.ctx, lamp.id, { onHand: 0 });
  await placeByCash(app, '₹900.00');
  await app.see('Removed from your cart: Lamp.');
  await app.tap('Place order ₹600.00');
  await app.see('Thank you for your order');
  assert.equal((await onlyOrder(shopper)).totalP, 60_000);
});

test('a changed total is shown before anything is charged', async () => {
  const { shopper, app, pan } = await atCheckout({ walletP: 100_000 });
  await updateProduct(potli.ctx, pan.id, { priceP: 65_000 });
  await app.tap(/^Use wallet balance/, 'switch');
  await app.tap('Pay from wallet ₹900.00');
  await app.see('Your total has changed');
  assert.equal(await shopper.walletP(), 100_000);
  await app.tap('Pay from wallet ₹950.00');
  await app.see('Thank you for your order');
  assert.equal(await shopper.walletP(), 5000);
});

test('the cart notes a changed price and stock, and keeps what is left', async () => {
  const { app, pan, lamp } = await atCheckout();
  await updateProduct(potli.ctx, pan.id, { priceP: 65_000 });
  await updateProduct(potli.ctx, lamp.id, { onHand: 0 });
  await app.go('Cart');
  await app.see('Price up from ₹600.00');
  await app.see('Sold out');
  await app.tap('Update cart');
  await app.tap('Go to checkout ₹650.00');
  await app.page
    .getByRole('button', { name: 'Pay with UPI ₹650.00' })
    .waitFor();
});

test('a tap on an old copy of the cart keeps another phone’s change', async () => {
  const { shopper, app, pan } = await atCheckout({ route: 'Cart' });
  await fillCart(shopper, [pan]);
  await app.tap('One more of Pan');
  await app.gone('Lamp');
  await app.tap('Go to checkout ₹1,200.00');
  await app.see('Total, with free delivery');
  assert.deepEqual(await cartQuantities(shopper), { [pan.id]: 2 });
});

test('a failed payment keeps the cart and offers another method on the same order', async () => {
  const { shopper, app, pan, lamp } = await atCheckout();
  await potli.bank.post('/behaviour', {
    afterApproval: { outcome: 'declined' },
  });
  await app.tap('Pay with UPI ₹900.00');
  await enterPin(app);
  await app.tap('Choose another way to pay');
  assert.deepEqual(await cartQuantities(shopper), {
    [pan.id]: 1,
    [lamp.id]: 1,
  });
  await placeByCash(app, '₹900.00');
  await app.see('Pay on delivery');
  const { payMethod, payments } = await onlyOrder(shopper);
  assert.deepEqual([payMethod, payments.length], ['cod', 1]);
});

test('a slot that fills up is shown as full, and another can be picked', async () => {
  const { app, pan } = await atCheckout();
  async function pickSlot(hours) {
    await app.tap(`${hours}, Only 1 left`, 'radio');
    await app.tap(/^Confirm slot/);
    await placeByCash(app, '₹900.00');
  }
  const rival = await potli.shopper();
  const [{ start }] = (await rival.get('/checkout')).slots;
  await placeOrder(rival, [pan], { deliveryType: 'slot', slotStart: start });
  await app.tap(/^Scheduled slot/, 'radio');
  await pickSlot('7–9 am');
  await app.see('That slot has just filled up.');
  await app.tap('Pick a delivery slot');
  assert.equal(
    await app.page.getByRole('radio', { name: '7–9 am, Full' }).isDisabled(),
    true,
  );
  await pickSlot('9–11 am');
  await app.see('Thank you for your order');
});

test('an address that is not served says so, and another can be chosen', async () => {
  const shopper = await potli.shopper();
  await shopper.post('/addresses', {
    label: 'Work',
    line1: '3 Mint Road',
    city: 'Mumbai',
    state: 'Maharashtra',
    pincode: '400001',
    isDefault: true,
  });
  await fillCart(shopper, await addProducts(potli, [{ priceP: 90_000 }]));
  const app = await browser.openApp({ shopper, route: 'Checkout' });
  await app.see('We don’t deliver to 400001 yet');
  await app.tap('Choose another address');
  await app.tap(/^Home/, 'radio');
  await placeByCash(app, '₹900.00');
  await app.see('Thank you for your order');
  assert.equal((await onlyOrder(shopper)).addressId, shopper.addressId);
});

test('offline, checkout is disabled at once', async () => {
  const { app } = await atCheckout();
  await app.setOffline(true);
  await app.see('Available when you’re back online');
  assert.equal(
    await app.page.getByRole('button', { name: /^Pay with UPI/ }).isDisabled(),
    true,
  );
});

for (const [path, choose, button] of [
  ['/orders', [/^Cash on delivery/, 'radio'], 'Place order ₹900.00'],
  ['/payments', [/^Use wallet balance/, 'switch'], 'Pay from wallet ₹900.00'],
]) {
  test(`when the reply to POST ${path} is lost, Retry finds the order and pays nothing twice`, async () => {
    const { shopper, app } = await atCheckout({ walletP: 200_000 });
    async function loseReply(route) {
      await route.fetch();
      await route.fulfill({
        status: 503,
        json: { code: 'unavailable', message: 'Potli is busy.' },
      });
    }
    await app.page.route(potli.urls.api + path, loseReply, { times: 1 });
    await app.tap(...choose);
    await app.tap(button);
    await app.see('Potli is busy.');
    const walletP = await shopper.walletP();
    await app.tap('Retry');
    await app.see('Thank you for your order');
    assert.equal((await onlyOrder(shopper)).status, 'placed');
    assert.equal(await shopper.walletP(), walletP);
  });
}

test('an order left unpaid too long leads back to the cart, which is as it was', async () => {
  const { app } = await atCheckout();
  await app.tap('Pay with UPI ₹900.00');
  await closeBankPage(app);
  await app.see('Held for you until');
  await potli.advance(16 * 60);
  await app.tap('Go to cart');
  await app.page
    .getByRole('button', { name: 'Go to checkout ₹900.00' })
    .waitFor();
});
