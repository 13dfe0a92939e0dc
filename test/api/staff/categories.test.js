import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { staffClient } from '../../../harness/staff.js';
import { importing } from '../../support/importing.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const admin = await staffClient(potli, 'admin');
const { load, page } = importing(potli, await potli.shopper());

const FILE = [
  'sku,title,price,categories',
  'C1,Sneakers,900,stores > Shoes',
  'C2,Sandals,400,stores > Chappals',
  'C3,Boots,1900,Fashion > Shoes',
  'C4,Socks,90,Sports; stores > Chappals',
];
await load(FILE);

const listed = async (parent = '') =>
  (await admin.get(`/categories${parent && `?parent=${parent}`}`)).items;

async function pathOf(place) {
  const [category, subcategory] = place.split(' > ');
  const { id } = (await listed(subcategory && category)).find(
    row => (row.subcategory || row.category) === (subcategory ?? category),
  );
  return `/categories/${id}`;
}

async function move(from, to, more) {
  const [category, subcategory = ''] = to.split(' > ');
  return admin.post(`${await pathOf(from)}/move`, {
    category,
    subcategory,
    ...more,
  });
}

async function placesOf(sku) {
  const product = await page(sku);
  return [product, ...product.otherCategories].map(
    ({ category, subcategory }) =>
      [category, subcategory].filter(Boolean).join(' > '),
  );
}

const assertImportKeepsAll = async () =>
  assert.equal((await load(FILE)).unchanged, 4);

test('a renamed category keeps its Hindi name and picture, and its name through an import', async () => {
  const create = { width: 9, height: 9, channels: 3, background: 'teal' };
  const path = await pathOf('stores');
  await admin.post(`${path}/hindi-name`, { hindiName: 'जूते' });
  await admin.upload(
    `${path}/picture`,
    await sharp({ create }).png().toBuffer(),
  );
  await move('stores > Chappals', 'stores > Sandals');
  await move('stores', 'Stores');
  await move('Stores', 'Footwear');
  await assertImportKeepsAll();

  assert.deepEqual(await placesOf('C4'), ['Sports', 'Footwear > Sandals']);
  const [{ category, hindiName, picture, products }] = await listed();
  assert.deepEqual([category, hindiName, products], ['Footwear', 'जूते', 3]);
  assert.equal((await fetch(potli.urls.api + picture)).status, 200);
});

test('categories stay in the order that staff give them', async () => {
  await admin.post(`${await pathOf('Sports')}/position`, { position: 1 });
  await assertImportKeepsAll();
  assert.deepEqual(
    (await listed()).map(({ category }) => category),
    ['Sports', 'Footwear', 'Fashion'],
  );
});

test('a merge must be meant, and then takes in new products under any former name', async () => {
  await assert.rejects(move('Footwear', 'fashion'), { code: 'categoryExists' });
  await assert.rejects(move('Footwear', 'Footwear > All'), {
    code: 'intoItself',
  });
  await move('Footwear', 'fashion', { merge: true });
  await assertImportKeepsAll();
  await load([FILE[0], 'C5,Flip-flops,150,STORES > chappals']);
  assert.deepEqual(
    (await listed('Fashion')).map(({ subcategory, products }) => [
      subcategory,
      products,
    ]),
    [
      ['Sandals', 3],
      ['Shoes', 2],
    ],
  );
});

test('a category can become a subcategory, where a product is then listed once', async () => {
  await move('Sports', 'Fashion > Sandals', { merge: true });
  await assertImportKeepsAll();
  assert.deepEqual(await placesOf('C4'), ['Fashion > Sandals']);
});
