import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillCart, placeOrder, startOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { DAY_S, MINUTE_S } from '../../../rules/time.js';
import { receive, rowOf, titlesIn } from '../../support/browse.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const stockShelf = (category, subcategory, sold) =>
  addProducts(
    potli,
    Array.from({ length: 24 }, (_, n) => ({
      title: `Model ${n} ${subcategory}`,
      category,
      subcategory,
      priceP: 100_000 + n * 1000,
      sold: n === 0 ? sold : 0,
    })),
  );
const shoes = await stockShelf('Fashion', 'shoes', 500);
const pans = await stockShelf('Kitchen', 'pan', 9000);
const novels = await stockShelf('Books', 'novel', 40);

const view = (shopper, product) =>
  shopper.post(`/products/${product.id}/views`);
const buy = async products =>
  placeOrder(await potli.shopper(), products, { payMethod: 'cod' });
const learn = () => potli.advance(MINUTE_S);
const titlesOf = (...products) => products.map(product => product.title);
const shelvesIn = (page, kind) => [
  ...new Set(rowOf(page, kind)?.items.map(item => item.subcategory)),
];

test('a new account sees top sellers and nothing personal, even after reading a product', async () => {
  const shopper = await potli.shopper();
  await shopper.get(`/products/${shoes[3].id}`);
  const home = await shopper.get('/home');
  assert.deepEqual(
    home.rows.map(row => row.kind),
    ['topSellers', 'category', 'category', 'category'],
  );
  assert.deepEqual(
    titlesIn(home, 'topSellers').slice(0, 3),
    titlesOf(pans[0], shoes[0], novels[0]),
  );
});

test('two shoppers with different histories get different, fitting rows', async () => {
  const [runner, cook] = [await potli.shopper(), await potli.shopper()];
  for (const [shopper, shelf] of [
    [runner, shoes],
    [cook, pans],
  ]) {
    for (const product of [shelf[2], shelf[1], shelf[2]]) {
      await view(shopper, product);
      await potli.advance(1);
    }
  }
  for (const [shopper, shelf] of [
    [runner, shoes],
    [cook, pans],
  ]) {
    const home = await shopper.get('/home');
    const viewed = titlesOf(shelf[2], shelf[1]);
    assert.deepEqual(titlesIn(home, 'recentlyViewed'), viewed);
    assert.equal(rowOf(home, 'becauseYouViewed').about, shelf[2].title);
    assert.deepEqual(shelvesIn(home, 'becauseYouViewed'), [
      shelf[0].subcategory,
    ]);
    assert.deepEqual(shelvesIn(home, 'pickedForYou'), [shelf[0].subcategory]);
    const elsewhere = [...viewed, ...titlesIn(home, 'becauseYouViewed')];
    assert.ok(
      titlesIn(home, 'pickedForYou').every(title => !elsewhere.includes(title)),
    );
  }
});

test('a cart says more than a view', async () => {
  const shopper = await potli.shopper();
  await view(shopper, shoes[5]);
  await potli.advance(1);
  await view(shopper, pans[5]);
  await fillCart(shopper, [novels[5]]);
  const [first, second] = shelvesIn(await shopper.get('/home'), 'pickedForYou');
  assert.deepEqual([first, second], ['novel', 'shoes']);
});

test('a purchase brings more of its kind, until it is rated badly', async () => {
  const shopper = await potli.shopper();
  await receive(potli, shopper, [pans[6], novels[6]]);
  const before = await shopper.get('/home');
  assert.deepEqual(shelvesIn(before, 'pickedForYou').sort(), ['novel', 'pan']);

  await shopper.post(`/products/${pans[6].id}/ratings`, { stars: 1 });
  const after = await shopper.get('/home');
  assert.deepEqual(shelvesIn(after, 'pickedForYou'), ['novel']);
  assert.deepEqual(titlesIn(after, 'buyAgain'), titlesOf(novels[6]));
});

test('bought together counts placed orders, and neither unpaid nor cancelled ones', async () => {
  const shopper = await potli.shopper();
  const together = async () => {
    await learn();
    const page = await shopper.get(`/products/${shoes[9].id}/related`);
    return titlesIn(page, 'boughtTogether');
  };
  await buy([shoes[9], novels[9], pans[9]]);
  await buy([shoes[9], novels[9]]);
  await startOrder(await potli.shopper(), [shoes[9], pans[10]]);
  const order = await placeOrder(shopper, [shoes[9], pans[11]]);
  assert.ok((await together()).includes(pans[11].title));
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.deepEqual(await together(), titlesOf(novels[9], pans[9]));
  assert.deepEqual(
    await potli.ctx.db.many`select * from bought_together where orders = 0`,
    [],
  );

  const newcomer = await potli.shopper();
  await fillCart(newcomer, [shoes[9]]);
  const [first] = titlesIn(await newcomer.get('/home'), 'pickedForYou');
  assert.equal(first, novels[9].title);
});

test('trending favours the latest orders and forgets them after a week', async () => {
  const shopper = await potli.shopper();
  const trending = async () => {
    await learn();
    return titlesIn(await shopper.get('/home'), 'trending');
  };
  await potli.advance(7 * DAY_S);
  assert.deepEqual(await trending(), []);
  await buy([pans[20], shoes[20]]);
  await buy([pans[20]]);
  assert.deepEqual(await trending(), titlesOf(pans[20], shoes[20]));
  await potli.advance(3 * DAY_S);
  await buy([novels[20]]);
  assert.deepEqual(await trending(), titlesOf(novels[20], pans[20], shoes[20]));
});

test('only the last 40 views are kept', async () => {
  const shopper = await potli.shopper();
  for (const product of [...shoes, ...pans]) {
    await view(shopper, product);
  }
  const kept = await potli.ctx.db.many`
    select product_id from product_views where user_id = ${shopper.userId}`;
  assert.equal(kept.length, 40);
  assert.ok(kept.every(({ productId }) => productId !== shoes[0].id));
});
