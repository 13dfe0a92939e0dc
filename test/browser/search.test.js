import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../harness/eventually.js';
import { addProducts } from '../../harness/products.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

const BOX = 'Search products, brands';

await addProducts(potli, [
  ...[
    ['Road', 'Daudo', 149_900],
    ['Trail', 'Phurti', 99_900],
    ['Track', 'Chadhai', 299_900],
  ].map(([use, brand, priceP]) => ({
    title: `${use} running shoes`,
    brand,
    priceP,
    category: 'Footwear',
  })),
  { title: 'Basmati rice', isGrocery: true, category: 'Grocery' },
  { title: 'Rice cooker' },
  { title: 'Shakti phone', category: 'Mobiles' },
  ...[
    ['Oxford', 'Blue', 'M'],
    ['Oxford', 'Green', 'L'],
    ['Linen', 'Blue', 'L'],
    ['Denim', 'Red', 'L'],
  ].map(([cloth, Colour, Size]) => ({
    title: `${cloth} shirt`,
    group: cloth,
    options: { Colour, Size },
    category: 'Clothing',
  })),
  ...Array.from({ length: 50 }, (_, at) => ({
    title: `Notebook no. ${at + 1}`,
    category: 'Stationery',
  })),
]);

const openSearch = async (params, options) =>
  browser.openApp({
    shopper: await potli.shopper(),
    route: 'Search',
    params,
    ...options,
  });

async function submit(app, q, box = BOX) {
  await app.fill(box, q);
  await app.page.keyboard.press('Enter');
}

const seeShoes = (app, uses) =>
  eventually(async () =>
    assert.deepEqual(
      await app.text(/^\w+ running shoes$/).allTextContents(),
      uses.map(use => `${use} running shoes`),
    ),
  );

test('a suggestion leads to results, and is remembered after a restart', async () => {
  const app = await openSearch();
  await app.fill(BOX, 'runn');
  await app.tap('running shoes');
  await app.see('3 results');
  await app.restart();
  await app.go('Search');
  await app.tap('Remove running shoes from recent searches');
  await app.see('What are you looking for?');
});

test('a correction offers the original, and no results offers a way on', async () => {
  const app = await openSearch({ q: 'basmti' });
  await app.see('Showing results for basmati');
  await app.tap(/Search instead for basmti/);
  await app.see('No results for “basmti”');
  await app.tap('Footwear');
  await app.see('3 products');
  await submit(app, 'basmati rice');
  await app.see('Close matches');
  await app.see('Rice cooker');
});

test('results can be sorted, and filtered by several brands and a price', async () => {
  const app = await openSearch({ category: 'Footwear' });
  await app.tap('Sort: Best match');
  await app.tap('Price: high to low', 'radio');
  await seeShoes(app, ['Track', 'Road', 'Trail']);
  await app.tap('Brand');
  await app.tap('Daudo, 1 product', 'checkbox');
  await app.tap('Phurti, 1 product', 'checkbox');
  await app.tap('Show 2 results');
  await seeShoes(app, ['Road', 'Trail']);
  await app.tap('Price');
  await app.tap('₹500–₹1,000, 1 product', 'radio');
  await app.tap('Show 1 result');
  await seeShoes(app, ['Trail']);
  await app.tap('Filters (3)');
  await app.tap('Clear all');
  await app.tap('Price', 'tab');
  await app.fill('Highest price', '9,9');
  await app.see('Enter a price such as 999.');
  await app.fill('Highest price', '999.00');
  await app.see(/Up to ₹999$/);
  await app.tap('Show 1 result');
  await seeShoes(app, ['Trail']);
});

test('words typed for a category are looked for only there', async () => {
  const app = await openSearch({ category: 'Home', startsTyping: true });
  await submit(app, 'rice', 'Search in Home');
  await app.see('1 result');
  await app.see('Rice cooker');
});

test('colour and size narrow the results together, by the counts shown', async () => {
  const app = await openSearch({ category: 'Clothing' });
  await app.tap('Colour');
  await app.tap('Blue, 2 products', 'checkbox');
  await app.tap('Size', 'tab');
  await app.tap('L, 1 product', 'checkbox');
  await app.tap('Show 1 result');
  await app.see('Linen shirt');
  await app.gone('Oxford shirt');
});

test('what the shop lacks is said to be so, and suggestions in a category are its own with matching recents', async () => {
  const app = await openSearch();
  await submit(app, 'wetsuit shirt');
  await app.see('We don’t have “wetsuit shirt”');
  await app.see('3 related items');
  await app.go('Search', { category: 'Mobiles', startsTyping: true });
  await app.fill('Search in Mobiles', 'sh');
  await app.see('shakti');
  await app.see('wetsuit shirt');
  assert.equal(await app.text('shoes').count(), 0);
});

test('the grocery search finds only groceries', async () => {
  const app = await openSearch({ grocery: true });
  await submit(app, 'chawal', 'Search groceries');
  await app.see('Basmati rice');
  await app.gone('Rice cooker');
});

test('a slow earlier reply never replaces a newer one', async () => {
  const app = await openSearch();
  const held = [];
  await app.page.route(/\?q=rice/, route => held.push(route));
  await app.fill(BOX, 'rice');
  await eventually(() => assert.equal(held.length, 1));
  await app.page.keyboard.press('Enter');
  await eventually(() => assert.equal(held.length, 2));

  await app.fill(BOX, 'shoes');
  await app.see('running shoes');
  await held[0].continue();
  await app.page.keyboard.press('Enter');
  await app.see('3 results');
  await held[1].continue();
  await app.settle();
  await app.see('3 results');
  assert.equal(await app.text(/\brice\b/i).count(), 0);
});

test('a next page that a refresh interrupts is asked for again', async () => {
  const held = [];
  const app = await openSearch(
    { category: 'Stationery' },
    {
      beforeLoad: page =>
        page.route(/page=2/, route => held.push(route), { times: 1 }),
    },
  );
  await eventually(() => assert.equal(held.length, 1));
  const [reply] = await Promise.all([
    app.page.waitForResponse(/page=2/),
    app.refreshAll(),
  ]);
  assert.equal((await reply.json()).items[0].title, 'Notebook no. 21');
});

test('the list loads as it scrolls, and keeps its place under a product and under the suggestions', async () => {
  const app = await openSearch({ category: 'Stationery' });
  await app.see('50 products');
  const last = app.text('Notebook no. 50');
  await app.page.mouse.move(195, 500);
  await eventually(async () => {
    await app.page.mouse.wheel(0, 2000);
    assert.equal(await last.count(), 1);
  });
  await last.hover();
  const before = await last.boundingBox();
  await last.click();
  await eventually(async () =>
    assert.equal((await app.route()).name, 'Product'),
  );
  await app.see('No ratings yet');
  await app.tap('Back');
  await app.fill('Search in Stationery', 'note');
  await app.see('Search for “note”');
  await app.tap('Back');
  await app.see('50 products');
  await eventually(async () =>
    assert.deepEqual(await last.boundingBox(), before),
  );
});
