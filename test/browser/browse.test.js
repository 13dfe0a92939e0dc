import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCoupon } from '../../harness/coupons.js';
import { eventually } from '../../harness/eventually.js';
import { makeMember } from '../../harness/orders.js';
import { addDeal, addProducts } from '../../harness/products.js';
import { openConsole, staffClient } from '../../harness/staff.js';
import { DAY_S, HOUR_S, MINUTE_S } from '../../rules/time.js';
import { receive } from '../support/browse.js';
import { browserForTests } from '../support/browser.js';
import { fakeCamera } from '../support/fakeCamera.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests({ settings: { SERVED_PINCODES: '56,11' } });
const camera = fakeCamera(potli.env.DATA_DIR);
const browser = await browserForTests(potli, { args: camera.args });

const shoe = {
  title: 'Stride running shoes',
  category: 'Fashion',
  subcategory: 'Footwear',
  group: 'stride',
  priceP: 149_900,
  mrpP: 249_900,
  images: ['/side.png', '/top.png'],
};
const grocery = { isGrocery: true, category: 'Grocery' };
const rice = { ...grocery, subcategory: 'Staples', group: 'rice' };
const [blue7, blue8, , , kurta, headphones, , bigRice] = await addProducts(
  potli,
  [
    { ...shoe, options: { Colour: 'Blue', Size: '7' } },
    {
      ...shoe,
      options: { Colour: 'Blue', Size: '8' },
      priceP: 159_900,
      stock: 2,
    },
    { ...shoe, options: { Colour: 'Blue', Size: '9' }, stock: 0 },
    { ...shoe, options: { Colour: 'Red', Size: '7' } },
    { title: 'Cotton kurta', category: 'Fashion', subcategory: 'Clothing' },
    { title: 'Air headphones', category: 'Gadgets', priceP: 449_900 },
    {
      ...rice,
      title: 'Basmati rice, 1 kg',
      options: { Pack: '1 kg' },
      priceP: 15_000,
    },
    {
      ...rice,
      title: 'Basmati rice, 5 kg',
      options: { Pack: '5 kg' },
      priceP: 70_000,
    },
    { ...grocery, title: 'Toned milk', subcategory: 'Dairy' },
    { ...shoe, title: 'Tempo walking shoes', group: 'tempo' },
    {
      title: 'Ghadi dial',
      category: 'Gadgets',
      subcategory: 'Watches',
      barcode: '8901234567890',
    },
    { title: 'Pocket torch', category: 'Gadgets', subcategory: 'Gadgets' },
  ],
);

async function visit(route, params, shopper) {
  shopper ??= await potli.shopper({ name: 'Meera Nair' });
  const app = await browser.openApp({
    shopper,
    route,
    params,
  });
  return { app, shopper };
}

const shelf = (app, name) => app.page.getByRole('group', { name });

const assertCart = (shopper, expected) =>
  eventually(async () => {
    const { lines } = await shopper.get('/cart');
    assert.deepEqual(
      lines.map(line => [line.productId, line.qty]),
      expected,
    );
  });

test('Home leads through a category to a product, learns from the visit, and opens offline', async () => {
  const { app } = await visit('Shop');
  await app.see('Deliver to Meera');
  await app.tap('Fashion');
  await shelf(app, 'Best in Footwear').getByText(shoe.title).click();
  await shelf(app, 'Similar items').getByText('Tempo walking shoes').waitFor();
  await app.tap('Back');
  await app.tap('Back');
  await shelf(app, 'Recently viewed').getByText(shoe.title).waitFor();
  await shelf(app, 'Because you viewed')
    .getByText('Tempo walking shoes')
    .waitFor();

  await app.settle();
  await app.setOffline(true);
  await app.restart();
  await app.see('You’re offline');
  await shelf(app, 'Recently viewed').getByText(shoe.title).waitFor();
});

test('each variant has its own price and stock, and the chosen quantity reaches the cart', async () => {
  const { app, shopper } = await visit('Product', { id: blue7.id });
  await app.see('40% off');
  const soldOut = app.page.getByRole('radio', { name: '9, Sold out' });
  assert.ok(await soldOut.isDisabled());

  const sizes = app.page.getByRole('radiogroup', { name: 'Size' });
  assert.equal(await sizes.getByRole('radio', { checked: true }).count(), 0);
  await app.tap('8, ₹1,599.00 · 2 left', 'radio');
  await app.see('Only 2 left');
  await app.see('36% off');
  await app.page
    .getByRole('radio', { name: 'Red, ₹1,499.00 · in 7' })
    .waitFor();
  const more = app.page.getByRole('button', { name: /more.*Stride/i });
  await more.click();
  assert.ok(await more.isDisabled());
  await app.tap('Add to cart');
  await app.see('Go to cart');
  assert.ok(await more.isDisabled());
  await assertCart(shopper, [[blue8.id, 2]]);
});

test('a tap anywhere on a card opens its product on what it knew, and asks for all the rest at once', async () => {
  const { app } = await visit('Search', { q: 'stride' });
  await app.see(shoe.title);
  const held = [];
  await app.page.route(/\/(products\/|delivery\?)/, route => held.push(route));
  await app.text('₹1,499.00').first().click();
  await app.page.getByRole('heading', { name: shoe.title }).waitFor();
  await app.see('Add to cart');
  // The product, its delivery, its ratings, what is related, and the report of the view.
  await eventually(() => assert.equal(held.length, 5));
  await Promise.all(held.map(route => route.continue()));
  await app.page.getByRole('radio', { name: '9, Sold out' }).waitFor();
  await app.settle();
  assert.equal(held.length, 5);
});

test('a shared link opens the same variant on a friend’s phone', async () => {
  const { app } = await visit('Product', { id: blue8.id });
  await app.tap('Share');
  const [{ message }] = await app.page.evaluate(() => window.shared);
  const [words, link] = message.split('\n');
  assert.equal(words, 'Stride running shoes, 8, Blue is ₹1,599.00 on Potli.');
  const friend = await browser.openApp({
    shopper: await potli.shopper(),
    link,
  });
  await friend.see('36% off');
});

test('a product’s pictures turn and enlarge, and its delivery follows the pincode', async () => {
  const { app } = await visit('Product', { id: blue7.id });
  await app.tap(/^Picture 1 of 2/);
  await app.page.getByRole('button', { name: /^Picture 2 of 2/ }).waitFor();
  await app.tap('Enlarge picture 2');
  await app.page
    .getByRole('radio', { name: 'Picture 2', checked: true })
    .waitFor();
  const picture = app.page.getByTestId('zoomed');
  await picture.dblclick();
  await eventually(async () =>
    assert.equal(Math.round((await picture.boundingBox()).width), 975),
  );
  await app.tap('Back');

  await app.see(/Or by .* for ₹99.00/);
  await app.tap('Change pincode');
  await app.fill('Pincode', '4000');
  await app.tap('Check delivery');
  await app.see('Enter a 6-digit pincode.');
  await app.fill('Pincode', '400 001');
  await app.tap('Check delivery');
  await app.see('Delivery to 400001');
  await app.see('We don’t deliver here yet');
});

test('a size is asked for, never guessed, and Buy now takes the page’s coupon along', async () => {
  await addCoupon(potli, {
    code: 'RUN100',
    kind: 'amount',
    amountP: 10_000,
    isListed: true,
  });
  const { app, shopper } = await visit('Product', { id: blue7.id });
  await app.tap('Apply RUN100');
  await app.see('RUN100 applied');
  await app.tap('Add to cart');
  await app.page
    .getByRole('dialog')
    .getByRole('radio', { name: /^8,/ })
    .click();
  await assertCart(shopper, [[blue8.id, 1]]);
  await app.tap('Buy now');
  await app.see('Total ₹1,499.00');
});

test('a banner that staff add leads from Home to goods, whose hearts fill the wishlist', async () => {
  const staff = await staffClient(potli, 'admin');
  const desk = await openConsole(potli, browser, { staff, path: '/banners' });
  await desk.press('Add a banner');
  await desk.fill('Headline', 'Dress for Pongal');
  await desk.fill('Search words', 'kurta');
  await desk.press('Save banner');
  await desk.see('Banner saved');

  const { app, shopper } = await visit('Shop');
  await app.tap(/Dress for Pongal/);
  await app.see('1 result');
  const heart = 'Save Cotton kurta to your wishlist';
  await app.tap(heart, 'checkbox');
  await app.tap('Back');
  await app.tap('Wishlist');
  await app.see('Cotton kurta');
  await app.tap(heart, 'checkbox');
  await app.see('Nothing saved yet');
  assert.deepEqual((await shopper.get('/wishlist')).items, []);
});

test('Scan on Home opens the product whose barcode it reads', async () => {
  camera.showBarcode('8901234567890');
  const { app } = await visit('Shop');
  await app.page.context().grantPermissions(['camera']);
  await app.tap('Scan a barcode or a UPI code');
  await app.page.getByRole('heading', { name: 'Ghadi dial' }).waitFor();
});

test('All categories finds a subcategory, and one named like its parent opens as itself', async () => {
  const { app } = await visit('Categories');
  await app.fill('Find a category', 'watches');
  await app.tap('Watches');
  await app.see('Ghadi dial');
  await app.go('Category', { name: 'Gadgets' });
  await app.tap('Gadgets');
  await app.see('1 product');
  await app.see('Pocket torch');
});

test('groceries are added from their cards, and the basket bar follows the cashback tiers', async () => {
  const { app, shopper } = await visit('Grocery');
  await app.tap('Add Basmati rice, 1 kg to cart');
  await app.see('Add ₹850.00 for 5% cashback');
  await app.tap(/^Remove Basmati rice/);
  await app.gone('for 5% cashback');

  await app.tap('1 kg. Other packs of Basmati rice');
  await app.tap('Add Basmati rice, 5 kg to cart');
  await app.tap(/more.*Basmati rice, 5 kg/i);
  await app.tap(/more.*Basmati rice, 5 kg/i);
  await app.tap('Done');
  await app.see('₹2,100.00 · 3 items');
  await app.see('₹210.00 cashback · add ₹900.00 for 15%');
  await assertCart(shopper, [[bigRice.id, 3]]);

  await app.tap('Dairy');
  const { name, params } = await app.route();
  assert.deepEqual(
    [name, params],
    ['Search', { category: 'Grocery', subcategory: 'Dairy', grocery: true }],
  );
  await app.go('Search', { q: 'rice 5 kg', grocery: true });
  await app.see('5 kg · ₹140.00/kg');
});

test('a buyer rates what was delivered, once', async () => {
  const shopper = await potli.shopper();
  const order = await receive(potli, shopper, [kurta]);
  const { app } = await visit('Product', { id: kurta.id }, shopper);
  await app.see('No ratings yet');
  await app.tap('Rate this item');
  await app.tap('4 out of 5 stars', 'radio');
  await app.fill('Tell other shoppers more (optional)', 'Soft & <cool>');
  await app.tap('Submit rating');
  await app.see('1 rating');
  await app.see('Soft & <cool>');
  await app.gone('Rate this item');
  await app.go('Rate', { productId: kurta.id });
  await app.see('You have rated this item');
  await app.go('Order', { id: order.id });
  await app.see('How was it?');
  await app.page.getByRole('img', { name: '4 out of 5 stars' }).waitFor();
});

test('deals count down by the server’s clock, and members get in first', async () => {
  await potli.advance(3 * DAY_S);
  const member = await potli.shopper();
  await makeMember(potli, member);
  await addDeal(potli, {
    productId: headphones.id,
    priceP: 199_900,
    startsInS: 29 * MINUTE_S,
    lastsS: 2 * HOUR_S,
  });

  const { app } = await visit('Shop');
  await app.see(/^Opens in 2\dm \d+s$/);
  await app.see('Members shop now, 30 min early');
  await app.tap('See all: Flash deals');
  await app.tap(/Air headphones/);
  await app.see('Flash deal: ₹1,999.00');
  await app.see('Prior 30-day low ₹4,499.00');
  assert.equal(await app.text('56% off').count(), 0);

  const early = await visit('Product', { id: headphones.id }, member);
  await early.app.see('Yours now, 30 min early');
  await early.app.see(/^Ends in 2h 2\dm$/);
  await early.app.see('56% off');
});
