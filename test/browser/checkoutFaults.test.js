import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  cartQuantities,
  fillCart,
  onlyOrder,
  placeOrder,
  startOrder,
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
  await app.untilOnHub();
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
  await app.see('Sold out');
  await app.see('Lamp');
  await app.tap('Accept and pay ₹600.00');
  await app.see('Thank you for your order');
  assert.equal((await onlyOrder(shopper)).totalP, 60_000);
});

test('a line that is withdrawn is not said to have sold out', async () => {
  const { app, lamp } = await atCheckout();
  await updateProduct(potli.ctx, lamp.id, { status: 'withdrawn' });
  await placeByCash(app, '₹900.00');
  await app.see('No longer sold');
  await app.tap('Accept and pay ₹600.00');
  await app.see('Thank you for your order');
});

test('a changed price is shown, old and new, before anything is charged', async () => {
  const { shopper, app, pan } = await atCheckout({ walletP: 100_000 });
  await updateProduct(potli.ctx, pan.id, { priceP: 65_000 });
  await app.tap(/^Use wallet balance/, 'switch');
  await app.tap('Pay from wallet ₹900.00');
  await app.see('One price has changed');
  await app.see(/Was\s*₹600.00.*Now\s*₹650.00/);
  assert.equal(await shopper.walletP(), 100_000);
  await app.tap('Accept and pay ₹950.00');
  await app.see('Thank you for your order');
  assert.equal(await shopper.walletP(), 5000);
});

test('a price and the stock that change while the cart is open are accepted before paying', async () => {
  const { shopper, app, pan, lamp } = await atCheckout({ route: 'Cart' });
  await app.tap('One more of Lamp');
  await app.tap('One more of Lamp');
  await app.settle();
  await updateProduct(potli.ctx, pan.id, { priceP: 65_000 });
  await updateProduct(potli.ctx, lamp.id, { onHand: 2 });
  await app.tap('Go to checkout ₹1,500.00');
  await app.see('Up ₹50.00 each');
  await app.see('Only 2 left');
  await app.tap('Accept ₹1,250.00');
  await placeByCash(app, '₹1,250.00');
  await app.see('Thank you for your order');
  assert.deepEqual(await cartQuantities(shopper), {});
});

test('an address edited on another phone is shown before anything is ordered', async () => {
  const { shopper, app } = await atCheckout();
  await shopper.put(`/addresses/${shopper.addressId}`, {
    line1: '9 Lake View',
    pincode: '560001',
  });
  await placeByCash(app, '₹900.00');
  await app.see('The address has changed');
  assert.deepEqual((await shopper.get('/orders')).items, []);
});

test('after a lost request, Retry goes by the address and method now on the screen', async () => {
  const shopper = await potli.shopper({ walletP: 100_000 });
  const work = await shopper.post('/addresses', {
    label: 'Work',
    line1: '3 Mint Road',
    pincode: '560001',
  });
  await fillCart(shopper, await addProducts(potli, [{ priceP: 90_000 }]));
  const app = await browser.openApp({ shopper, route: 'Checkout' });
  await app.page.route(
    `${potli.urls.api}/payments`,
    route => route.fulfill({ status: 503, json: { code: 'unavailable' } }),
    { times: 1 },
  );
  await app.tap(/^Use wallet balance/, 'switch');
  await app.tap('Pay from wallet ₹900.00');
  await app.see('Retry');
  await app.tap('Change address');
  await app.tap(/^Work/, 'radio');
  await app.tap(/^Cash on delivery/, 'radio');
  await app.settle();
  await app.tap('Retry');
  await app.see('Thank you for your order');
  const { items } = await shopper.get('/orders');
  assert.deepEqual(
    items.map(order => [order.status, order.payMethod, order.addressId]),
    [
      ['placed', 'cod', work.id],
      ['cancelled', 'wallet', shopper.addressId],
    ],
  );
  assert.equal(await shopper.walletP(), 100_000);

  await app.go('Orders');
  await app.see(items[0].number);
  await app.settle();
  await app.gone(items[1].number);
});

test('a failed payment by wallet and UPI comes back with the same choices, address and date', async () => {
  const { app } = await atCheckout({ walletP: 10_000 });
  await potli.bank.post('/behaviour', {
    afterApproval: { outcome: 'declined' },
  });
  await app.tap(/^Use wallet balance/, 'switch');
  await app.tap('Pay with UPI ₹800.00');
  await enterPin(app);
  await app.tap('Choose another way to pay');
  await app.see('14 Palm Grove');
  await app.see(/^Arrives /);
  await app.page
    .getByRole('button', { name: 'Pay with UPI ₹800.00' })
    .waitFor();
});

test('the last unit, held by the shopper’s own unpaid order, is theirs on the product page', async () => {
  const shopper = await potli.shopper();
  const [last] = await addProducts(potli, [{ priceP: 90_000, stock: 1 }]);
  await startOrder(shopper, [last]);
  const app = await browser.openApp({
    shopper,
    route: 'Product',
    params: { id: last.id },
  });
  await app.tap('Buy now');
  await placeByCash(app, '₹900.00');
  await app.see('Thank you for your order');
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
  await app.see('Total ₹1,200.00, including');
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
  await app.tap('Change delivery');
  await app.tap(/Scheduled slot/, 'radio');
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

for (const [path, choose, button, walletP] of [
  ['/orders', [/^Cash on delivery/, 'radio'], 'Place order ₹900.00', 200_000],
  [
    '/payments',
    [/^Use wallet balance/, 'switch'],
    'Pay from wallet ₹900.00',
    110_000,
  ],
]) {
  test(`when the reply to POST ${path} is lost, the app finds the order and pays nothing twice`, async () => {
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
