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
  await app.see('Showing 3 results for running shoes');
  await app.restart();
  await app.go('Search');
  await app.tap('Remove running shoes from recent searches');
  await app.see('What are you looking for?');
});

test('a correction offers the original, and no results offers a way on', async () => {
  const app = await openSearch({ q: 'basmti' });
  await app.see('Showing 1 result for basmati');
  await app.tap('Search instead for basmti');
  await app.see('No results for “basmti”');
  await app.tap('Footwear');
  await app.see('3 products');
  await submit(app, 'basmati rice');
  await app.see('Close matches');
  await app.see('Rice cooker');
});

test('results can be sorted, and filtered by several brands and a price', async () => {
  const app = await openSearch({ category: 'Footwear' });
  await app.tap('Sort');
  await app.tap('Price: high to low', 'radio');
  await seeShoes(app, ['Track', 'Road', 'Trail']);
  await app.tap('Brand');
  await app.tap('Daudo, 1 product', 'checkbox');
  await app.tap('Phurti, 1 product', 'checkbox');
  await app.tap('Show 2 results');
  await seeShoes(app, ['Road', 'Trail']);
  await app.tap('Price');
  await app.tap('₹500.00 to ₹1,000.00, 1 product', 'radio');
  await app.tap('Show 1 result');
  await seeShoes(app, ['Trail']);
  await app.tap('Remove filter ₹500.00 to ₹1,000.00');
  await seeShoes(app, ['Road', 'Trail']);
  await app.tap('Price');
  await app.fill('Lowest price', '1499');
  await app.tap('Show 1 result');
  await seeShoes(app, ['Road']);
});

test('words typed for a category are looked for only there', async () => {
  const app = await openSearch({ category: 'Home', startsTyping: true });
  await submit(app, 'rice', 'Search in Home');
  await app.see('Showing 1 result for rice');
  await app.see('Rice cooker');
});

test('the grocery search finds only groceries', async () => {
  const app = await openSearch({ grocery: true });
  await submit(app, 'chawal', 'Search groceries');
  await app.see('Showing 1 result for chawal');
  await app.see('Basmati rice');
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
  await app.see('Showing 3 results for shoes');
  await held[1].continue();
  await app.settle();
  await app.see('Showing 3 results for shoes');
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
  await app.refreshAll();
  await app.see('Notebook no. 21');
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
  await app.fill('Search in Stationery', 'runn');
  await app.see('running shoes');
  await app.tap('Back');
  await app.see('50 products');
  await eventually(async () =>
    assert.deepEqual(await last.boundingBox(), before),
  );
});
