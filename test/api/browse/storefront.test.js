import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { makeMember, placeOrder } from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { HOUR_S, MINUTE_S } from '../../../rules/time.js';
import {
  importCatalogue,
  updateProduct,
} from '../../../server/domains/catalogue/index.js';
import { newId } from '../../../server/platform/ids.js';
import { rowOf, titlesIn } from '../../support/browse.js';
import { potliForTests } from '../../support/suite.js';

// The tests follow one shop as its catalogue grows.
const potli = await potliForTests();
const shopper = await potli.shopper();

const namesOf = page => page.categories.map(category => category.name);
const add = (shared, products) =>
  addProducts(
    potli,
    products.map(product => ({ ...shared, ...product })),
  );

test('an empty shop has an empty Home, with the default address', async () => {
  const home = await shopper.get('/home');
  assert.deepEqual([home.categories, home.deals, home.rows], [[], [], []]);
  assert.equal(home.address.id, shopper.addressId);
});

test('the grocery store has aisles, one card for all pack sizes, and buy again', async () => {
  const rice = { title: 'Basmati rice', subcategory: 'Staples', group: 'rice' };
  const [small, large, milk] = await add(
    { isGrocery: true, category: 'Grocery' },
    [
      { ...rice, options: { Pack: '1 kg' }, priceP: 12_000, sold: 9 },
      { ...rice, options: { Pack: '5 kg' }, priceP: 52_000 },
      { title: 'Toned milk', subcategory: 'Dairy', images: ['/milk.png'] },
    ],
  );
  const before = await shopper.get('/grocery');
  assert.deepEqual(namesOf(before), ['Dairy', 'Staples']);
  assert.equal(before.categories[0].picture, '/milk.png');
  assert.deepEqual(
    rowOf(before, 'topSellers').items.map(item => [item.id, item.variantCount]),
    [
      [small.id, 2],
      [milk.id, 1],
    ],
  );
  assert.equal(rowOf(before, 'buyAgain'), undefined);

  const regular = await potli.shopper();
  await placeOrder(regular, [large, milk], { payMethod: 'cod' });
  await placeOrder(regular, [large], { payMethod: 'cod' });
  const { items } = rowOf(await regular.get('/grocery'), 'buyAgain');
  assert.deepEqual(
    items.map(item => item.id),
    [large.id, milk.id],
  );
});

test('a shop of groceries alone shows them on Home', async () => {
  const home = await shopper.get('/home');
  assert.deepEqual(namesOf(home), ['Dairy', 'Staples']);
  assert.ok(home.categories.every(category => category.isGrocery));
});

test('with no categories, ratings or pictures there are still rows, and similar items go by title', async () => {
  const [kurta] = await add({ category: '' }, [
    { title: 'Rang Women Blue Printed Kurta', priceP: 90_000 },
    { title: 'Safar Unisex Trolley Bag', priceP: 90_000 },
    { title: 'Dhaga Men White Solid Kurta', priceP: 90_000 },
    { title: 'Rang Women Red Printed Kurta with Dupatta', priceP: 120_000 },
  ]);
  const home = await shopper.get('/home');
  assert.deepEqual(home.categories, []);
  assert.equal(titlesIn(home, 'topSellers').length, 4);
  assert.deepEqual(
    titlesIn(await shopper.get(`/products/${kurta.id}/related`), 'similar'),
    [
      'Rang Women Red Printed Kurta with Dupatta',
      'Dhaga Men White Solid Kurta',
    ],
  );
});

test('a category is pictured by its main goods, and opens on its subcategories', async () => {
  await add({ category: 'Mobiles & more' }, [
    {
      title: 'Cable',
      subcategory: 'Cables',
      sold: 900,
      images: ['/cable.png'],
    },
    {
      title: 'Phone',
      subcategory: 'Phones',
      priceP: 999_900,
      images: ['/phone.png'],
    },
  ]);
  await add({ category: 'Books' }, [{ title: 'Novel' }]);
  assert.deepEqual((await shopper.get('/home')).categories, [
    {
      name: 'Mobiles & more',
      hindiName: null,
      parent: null,
      picture: '/phone.png',
      isGrocery: false,
      hasSubcategories: true,
    },
    {
      name: 'Books',
      hindiName: null,
      parent: null,
      picture: null,
      isGrocery: false,
      hasSubcategories: false,
    },
  ]);
  const page = await shopper.get('/categories?name=Mobiles%20%26%20more');
  assert.deepEqual(namesOf(page), ['Cables', 'Phones']);
  assert.deepEqual(
    page.rows.map(row => [row.about, ...row.items.map(item => item.title)]),
    [
      [undefined, 'Cable', 'Phone'],
      ['Cables', 'Cable'],
      ['Phones', 'Phone'],
    ],
  );
});

test('the list of every category has the subcategories too', async () => {
  const { subcategories } = await shopper.get('/categories');
  assert.deepEqual(
    subcategories.map(({ name, parent }) => `${parent} > ${name}`),
    ['Mobiles & more > Cables', 'Mobiles & more > Phones'],
  );
});

test('tiles take the order, picture and Hindi name that staff gave', async t => {
  const setBooks = async (position, picture, hindiName) => {
    await potli.ctx.db.run`
      update categories set position = ${position}, picture = ${picture}, hindi_name = ${hindiName} where name = 'Books'`;
    potli.ctx.db.publish('catalogueChanged', {});
  };
  t.after(() => setBooks(null, null, null));
  await setBooks(1, '/books.png', 'किताबें');
  const [{ name, picture, hindiName }] = (await shopper.get('/home'))
    .categories;
  assert.deepEqual(
    [name, picture, hindiName],
    ['Books', '/books.png', 'किताबें'],
  );
});

test('rows follow the catalogue: what sells out leaves, and what moves takes its category along', async () => {
  const lamp = { sku: 'lamp', title: 'Brass lamp', sold: 5000, stock: 1 };
  const [{ id }] = await add({ category: 'Lights' }, [lamp]);
  const best = async () =>
    titlesIn(await shopper.get('/home'), 'topSellers')[0];
  assert.equal(await best(), 'Brass lamp');
  await placeOrder(await potli.shopper(), [{ id }], { payMethod: 'cod' });
  assert.equal(await best(), 'Cable');
  await updateProduct(potli.ctx, id, { onHand: 3 });
  assert.equal(await best(), 'Brass lamp');

  const csv = 'sku,title,category,group,price\nlamp,Brass lamp,Decor,lamps,200';
  await importCatalogue(potli.ctx, Readable.from(Buffer.from(csv)), {});
  const names = namesOf(await shopper.get('/home'));
  assert.deepEqual(names, ['Mobiles & more', 'Books', 'Decor']);
});

test('deals carry the server’s time, and open 30 minutes early for members', async () => {
  const [{ id }] = await add({}, [{ title: 'Headphones', priceP: 400_000 }]);
  const member = await potli.shopper();
  await makeMember(potli, member);
  await addDeal(potli, { productId: id, priceP: 199_900, startsInS: HOUR_S });
  const prices = () =>
    Promise.all(
      [member, shopper].map(
        async who => (await who.get('/home')).deals[0].priceP,
      ),
    );
  assert.deepEqual(await prices(), [400_000, 400_000]);
  await potli.advance(30 * MINUTE_S);
  assert.deepEqual(await prices(), [199_900, 400_000]);
  await potli.advance(30 * MINUTE_S);
  assert.deepEqual(await prices(), [199_900, 199_900]);

  const { now, items } = await shopper.get('/deals');
  assert.ok(new Date(now) >= new Date(items[0].deal.startsAt));
  assert.deepEqual((await shopper.get('/grocery')).deals, []);
  await potli.advance(HOUR_S);
  assert.deepEqual((await shopper.get('/deals')).items, []);
});

test('of hundreds of categories Home shows the largest, and the full list has them all', async () => {
  const before = (await shopper.get('/home')).categoryCount;
  await add(
    {},
    Array.from({ length: 300 }, (_, n) => ({ category: `Range ${n}` })),
  );
  const home = await shopper.get('/home');
  assert.equal(home.categoryCount, before + 300);
  assert.equal(home.categories.length, 16);
  assert.equal(home.categories[0].name, 'Mobiles & more');
  assert.equal(namesOf(await shopper.get('/categories')).length, before + 300);

  const { items } = await shopper.get('/home/rows/topSellers');
  assert.equal(items.length, 40);
  assert.deepEqual(items.slice(0, 10), rowOf(home, 'topSellers').items);
});

test('what does not exist is a 404, and a bad name a 400', async () => {
  for (const path of [
    '/categories?name=Nothing',
    '/home/rows/nothing',
    `/products/${newId()}/related`,
    `/products/${newId()}/ratings`,
  ]) {
    await assert.rejects(shopper.get(path), { status: 404 });
  }
  await assert.rejects(shopper.post(`/products/${newId()}/views`), {
    status: 404,
  });
  await assert.rejects(shopper.get('/categories?name=%00'), {
    status: 400,
    field: 'name',
  });
});

test('a shared product’s page needs no sign-in, and the merchant’s words stay text', async () => {
  const [mug] = await addProducts(potli, [
    {
      title: 'Mug "XL" <b>',
      options: { Colour: 'Red' },
      images: ['/mug.png?"a'],
    },
  ]);
  const page = await potli.api.get(`/p/${mug.id}`);
  for (const part of [
    '<h1>Mug &quot;XL&quot; &lt;b&gt;, Red</h1>',
    'content="₹200.00 on Potli"',
    `content="${potli.urls.api}/mug.png?&quot;a"`,
    `href="potli://p/${mug.id}"`,
  ]) {
    assert.ok(page.includes(part), part);
  }
  await assert.rejects(potli.api.get(`/p/${newId()}`), { status: 404 });
});

test('a withdrawn variant is not counted on a card, and its shared page makes no offer', async () => {
  const ghee = { title: 'Ghee', isGrocery: true, group: 'ghee', sold: 9000 };
  const [jar, tin] = await add(ghee, [{}, { status: 'withdrawn' }]);
  const { items } = rowOf(await shopper.get('/grocery'), 'topSellers');
  const wishlist = await shopper.put(`/products/${tin.id}/wish`);
  const page = await potli.api.get(`/p/${tin.id}`);
  assert.deepEqual(
    {
      counts: [items, wishlist.items].map(
        cards => cards.find(({ id }) => id === jar.id).variantCount,
      ),
      words: [...new Set(page.match(/₹|To buy it|Not on sale/g))],
    },
    { counts: [1, 1], words: ['Not on sale'] },
  );
});
