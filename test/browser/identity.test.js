import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demoProducts } from '../../dev/standIns/catalogue/products.js';
import { sell } from '../../harness/afterSale.js';
import { addVirtualAuthenticator } from '../../harness/passkeys.js';
import { addProducts } from '../../harness/products.js';
import { askForCode, newPhone, signInByCode } from '../../harness/signIn.js';
import { bankAmounts } from '../../harness/transfers.js';
import { MINUTE_S } from '../../rules/time.js';
import { assertAccessible } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { withDepthCamera } from '../support/depthCamera.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

const { tryOnModelUrl } = demoProducts().find(item => item.tryOnModelUrl);
const [sunglasses, kettle] = await addProducts(potli, [
  { title: 'Aviator sunglasses', priceP: 74_900, tryOnModelUrl },
  { title: 'Steel kettle', priceP: 90_000 },
]);

async function hasTryOnButton(app, { id, title }) {
  await app.go('Product', { id });
  await app.see(title);
  await app.settle();
  return app.page.getByRole('button', { name: 'Try on' }).isVisible();
}

async function confirmDeletion(app) {
  await app.tap('Delete my account');
  await app.tap('Delete');
}

test('a passkey is offered to a new user, signs them in, and can be removed', async () => {
  const phone = newPhone();
  const app = await browser.openApp({ beforeLoad: addVirtualAuthenticator });
  await signInByCode(potli, app, phone);
  await app.fill('Full name', 'Asha Rao');
  await app.tap('Continue');
  await app.tap('Create a passkey');
  await app.tap('Account', 'tab');
  await app.tap('Sign out');
  await app.see('Sign out of Potli?');
  await app.tap('Sign out');

  await askForCode(app, newPhone());
  await app.tap('Use a passkey instead');
  await app.see('That passkey is for another mobile number.');
  await app.tap('Change the number');
  await app.fill('Mobile number', phone);
  await app.tap('Use a passkey instead');
  await app.tap('Account', 'tab');
  await app.see('Asha Rao');
  const { items } = await potli.controls.get(`/sms?phone=${phone}`);
  assert.equal(items.length, 1);

  await app.tap(/^Passkeys/);
  await app.see('Last used');
  await assertAccessible(app);
  await app.tap('Create a passkey');
  await app.see('This phone already has a passkey');
  await app.tap('Remove the passkey from Web browser');
  await app.tap('Remove');
  await app.see('No passkeys yet');
});

test('Acceptance check 12: a device without a depth camera shows no Try-on button', async () => {
  assert.equal(sunglasses.tryOnModelUrl, tryOnModelUrl);
  const app = await browser.openApp({ shopper: await potli.shopper() });
  assert.equal(await hasTryOnButton(app, sunglasses), false);
});

test('with a depth camera, an item with a model has the button, which asks for the camera', async () => {
  const app = await browser.openApp({
    shopper: await potli.shopper(),
    beforeLoad: withDepthCamera('refused'),
  });
  assert.equal(await hasTryOnButton(app, kettle), false);
  assert.equal(await hasTryOnButton(app, sunglasses), true);
  assert.equal(await app.page.evaluate(() => window.cameraRequests), 0);
  await app.tap('Try on');
  await app.see('The front camera shows this item on your face.');
  await app.see('Open settings');
});

test('a demo model is a zip whose scene is uncompressed and aligned, as USDZ requires', async () => {
  const response = await fetch(potli.urls.api + tryOnModelUrl);
  const bytes = Buffer.from(await response.arrayBuffer());
  assert.equal(bytes.indexOf('PK'), 0);
  assert.equal(bytes.indexOf('#usda 1.0'), 64);
});

test('deleting the account waits for an order, then pays the wallet out', async () => {
  const { shopper, advance } = await sell(
    potli,
    [{ title: 'Brass lamp', priceP: 90_000 }],
    { payMethod: 'cod', walletP: 25_050 },
  );
  const app = await browser.openApp({ shopper, route: 'Account' });
  await app.tap(/^Delete account/);
  await app.see('₹250.50 goes to your bank first');
  await assertAccessible(app);
  await app.tap(/^An order is open/);
  await app.see('Brass lamp');
  await advance('delivered');
  await app.pressBack();
  await confirmDeletion(app);
  await app.see('Your account is deleted.');
  await app.see('Enter your mobile number');
  assert.deepEqual(await bankAmounts(potli, shopper), [25_050]);
});

test('while the bank is slow the screen says so, and signs out when it is done', async () => {
  const shopper = await potli.shopper({ walletP: 25_050 });
  await potli.bank.post('/behaviour', { slowPayouts: 1 });
  const app = await browser.openApp({ shopper, route: 'DeleteAccount' });
  await confirmDeletion(app);
  await app.see('₹250.50 is on its way to your bank');
  await potli.bank.post('/behaviour', {});
  await Promise.all([
    app.see('Your account is deleted.'),
    potli.advance(6 * MINUTE_S),
  ]);
  await app.see('Enter your mobile number');
});

test('a top-up is refunded, and a rest with nowhere to go can be given up', async () => {
  const shopper = await potli.shopper({ walletP: 700, bankLink: false });
  const { id } = await shopper.pay({
    purpose: 'addMoney',
    method: 'card',
    amountP: 5000,
  });
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  const app = await browser.openApp({ shopper, route: 'DeleteAccount' });
  await app.see('₹50.00 is refunded first');
  await app.tap(/^Give up the remaining ₹7.00/, 'checkbox');
  await confirmDeletion(app);
  await app.see('Your account is deleted.');
  assert.deepEqual(await bankAmounts(potli, shopper), [-5000, 5000]);
});
