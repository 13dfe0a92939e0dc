import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../../harness/eventually.js';
import { addProducts } from '../../../harness/products.js';
import { search, titlesFound } from '../../../harness/search.js';
import { DAY_S } from '../../../rules/time.js';
import {
  sellStock,
  updateProduct,
} from '../../../server/domains/catalogue/index.js';
import { searchEngineOf } from '../../../server/domains/discovery/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();

test('new and changed words are found at once, and old ones no longer', async () => {
  assert.deepEqual(await titlesFound(shopper, 'shehnaai'), []);
  await addProducts(potli, [{ sku: 'MUSIC', title: 'Shehnai' }]);
  assert.deepEqual(await titlesFound(shopper, 'shehnaai'), ['Shehnai']);
  await addProducts(potli, [{ sku: 'MUSIC', title: 'Sitar' }]);
  const old = await search(shopper, 'shehnaai');
  assert.deepEqual([old.total, old.correctedTo], [0, null]);
  assert.deepEqual(await titlesFound(shopper, 'sitar'), ['Sitar']);
});

test('the stock on a page is read fresh, though the index is not told of each sale', async () => {
  const [{ id }] = await addProducts(potli, [
    { title: 'Umbrella', sold: 1030 },
  ]);
  for (const stock of [100, 99]) {
    assert.equal((await search(shopper, 'umbrella')).items[0].stock, stock);
    await sellStock(potli.ctx, [{ productId: id, qty: 1 }]);
  }
});

test('a change that search does not index shows on the next page', async () => {
  await potli.ctx.db
    .run`update products set try_on_model_url = '/u.usdz' where title = 'Umbrella'`;
  assert.equal(
    (await search(shopper, 'umbrella')).items[0].tryOnModelUrl,
    '/u.usdz',
  );
});

test('a variant that moves to another group is counted there, once', async () => {
  const mug = (sku, group) => ({ sku, group, title: 'Mug' });
  const counts = async () =>
    (await search(shopper, 'mug')).items.map(item => item.variantCount).sort();
  await addProducts(potli, [
    mug('M1', 'a'),
    mug('M2', 'a'),
    mug('M3', 'a'),
    mug('M4', 'b'),
  ]);
  assert.deepEqual(await counts(), [1, 3]);
  await addProducts(potli, [mug('M1', 'b')]);
  assert.deepEqual(await counts(), [2, 2]);
  await potli.restart();
  assert.deepEqual(await counts(), [2, 2]);
});

test('a withdrawn product is not found, suggested, scanned, shown on Home or recommended', async () => {
  const [gone, kept] = await addProducts(potli, [
    {
      title: 'Zarqani kettle',
      category: 'Samovars',
      barcode: '8900000000017',
      sold: 9e5,
    },
    { title: 'Copper kettle' },
  ]);
  await shopper.post(`/products/${gone.id}/views`);
  const paths = [
    '/products?q=kettle',
    '/suggestions?q=zarq',
    '/barcodes/08900000000017',
    '/home',
    '/categories',
    `/products/${kept.id}/related`,
  ];
  const showing = async () => {
    const replies = await Promise.all(
      paths.map(path =>
        shopper.get(path).catch(({ status }) => assert.equal(status, 404)),
      ),
    );
    return paths.filter((_, at) =>
      /zarqani|samovars/i.test(JSON.stringify(replies[at])),
    );
  };
  assert.deepEqual(await showing(), paths);
  await updateProduct(potli.ctx, gone.id, { status: 'withdrawn' });
  assert.deepEqual(await showing(), []);
  await updateProduct(potli.ctx, gone.id, { status: 'active' });
  assert.deepEqual(await showing(), paths);
});

test('a change of many prices is followed in the background, and pages show them meanwhile', async () => {
  await addProducts(
    potli,
    Array.from({ length: 2100 }, () => ({ title: 'Coaster' })),
  );
  await potli.ctx.db
    .run`update products set price_p = 700 where title = 'Coaster'`;
  assert.equal((await search(shopper, 'coaster')).items[0].priceP, 700);
  await eventually(async () =>
    assert.equal((await search(shopper, { maxPriceP: 700 })).total, 2100),
  );
});

test('a process that was away for longer than changes are logged builds its index again', async () => {
  const { db } = potli.ctx;
  const { follower } = searchEngineOf(potli.ctx);
  await db.transaction(async () => {
    await db.run`update products set title = 'Sarangi' where sku = 'MUSIC'`;
    await db.run`delete from product_changes`;
  });
  await follower.catchUp();
  assert.deepEqual(await titlesFound(shopper, 'sarangi'), []);
  await eventually(async () => {
    follower.position.atS -= 3600;
    await follower.catchUp();
    assert.deepEqual(await titlesFound(shopper, 'sarangi'), ['Sarangi']);
  });
});

test('segments that another version of the analyser stored are made again at the start', async () => {
  const { db } = potli.ctx;
  const spoilt =
    await db.run`update search_segments set index_version = 'earlier', content = 'unreadable'`;
  assert.ok(spoilt > 0);
  await potli.restart();
  assert.deepEqual(await titlesFound(shopper, 'umbrella'), ['Umbrella']);
  assert.deepEqual(
    await potli.ctx.db
      .many`select after from search_segments where index_version = 'earlier'`,
    [],
  );
});

test('a start from segments that are out of date finds the products as they are', async () => {
  await addProducts(potli, [{ sku: 'LATE', group: 'b', title: 'Mug' }]);
  await potli.ctx.db
    .run`update products set title = 'Trivet' where title = 'Coaster'`;
  await potli.ctx.db
    .run`update products set status = 'withdrawn' where sku = 'M2'`;
  await potli.restart();
  const mugs = await search(shopper, 'mug');
  assert.deepEqual(mugs.items.map(item => item.variantCount).sort(), [1, 3]);
  assert.equal((await search(shopper, 'trivet')).total, 2100);
  assert.equal((await search(shopper, 'coaster')).total, 0);

  await potli.advance(DAY_S);
  await eventually(async () =>
    assert.deepEqual(
      await potli.ctx.db
        .many`select after from search_segments where content like '%coaster%'`,
      [],
    ),
  );
});
