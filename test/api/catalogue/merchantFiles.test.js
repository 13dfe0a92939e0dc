import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_S, istDay } from '../../../rules/time.js';
import { addRating } from '../../../server/domains/catalogue/index.js';
import { importing, merchantFile } from '../../support/importing.js';
import { potliForTests } from '../../support/suite.js';

// The files hold made-up rows under the column names of real exports. The answers are model-labelled.

const potli = await potliForTests();
const { ctx } = potli;
const shop = importing(potli, await potli.shopper());
const { load, page, exported } = shop;

const loadFile = (name, options) =>
  shop.loadFile(name, { stock: 20, ...options });
const onSale = () => ctx.db.many`
  select sku, title, price_p, mrp_p, stock from product_listings where status = 'active' order by id`;
const inDoubt = message => ({ code: 'importInDoubt', message });

async function assertShows(sku, expected) {
  const product = await page(sku);
  assert.deepEqual(product, { ...product, ...expected });
}

test('a stock summary’s Rate is a valuation, and no price unless it is named as one', () =>
  assert.rejects(loadFile('tally-stock-summary.csv', { yes: true }), {
    message: /“Rate” is what the stock is valued at.*--map "price=Rate"/,
  }));

for (const [name, expected] of Object.entries(
  JSON.parse(merchantFile('expected.json')),
)) {
  test(`${name} puts its products on sale, and no others`, async () => {
    const earlier = (await onSale())
      .map(({ sku }) => sku)
      .filter(sku => !expected.some(product => product.sku === sku));
    await loadFile(name, name.startsWith('tally') ? { map: 'price=Rate' } : {});
    const loaded = (await onSale()).filter(({ sku }) => !earlier.includes(sku));
    assert.deepEqual(
      loaded,
      expected.map((product, place) => ({
        sku: loaded[place]?.sku,
        ...product,
      })),
    );
  });
}

test('those files also give tax, options, categories and attributes, but no cost', async () => {
  await assertShows('FK-ANK-1', { gstRateBp: 300 });
  await assertShows('VY-1', { hsn: '48202000', gstRateBp: 0, attributes: {} });
  await assertShows('WX-L', { options: { Size: 'Large' }, variantCount: 2 });
  await assertShows('MD-M', { options: { Size: 'M' }, variantCount: 2 });
  await assertShows('MG-1', {
    category: 'Sports',
    subcategory: 'Cricket',
    options: {},
  });
  await assertShows('CT-1', {
    category: 'Clothing',
    subcategory: 'Kurtis',
    otherCategories: [{ category: 'Clothing', subcategory: 'Ethnic Wear' }],
    attributes: { Fabric: 'Cotton' },
  });
  assert.deepEqual((await loadFile('category-tree.csv')).notes, []);
});

test('a Quantity that may be pack sizes is asked about, and is never the stock unasked', async () => {
  await assert.rejects(loadFile('bare-quantity.csv'), inDoubt(/“Quantity”/));
  await loadFile('bare-quantity.csv', { yes: true });
  await assertShows('Roasted Peanuts', { stock: 20, variantCount: 3 });
});

test('sizes are listed in their natural order', async () => {
  await loadFile('size-order.csv');
  const sizesOf = async sku =>
    (await page(sku)).variants.map(({ options }) => options.Size).join(' ');
  assert.equal(await sizesOf('SO-KL'), 'XS S M L XL');
  assert.equal(await sizesOf('SO-S6'), '6 7 10');
});

test('an archived row withdraws its product, until a file says that it is active', async () => {
  await loadFile('archive-1-active.csv');
  assert.equal((await loadFile('archive-2-archived.csv')).withdrawn, 1);
  await load(['SKU,Stock', 'AR-1,9']);
  await assertShows('AR-1', { status: 'withdrawn', stock: 0 });
  await loadFile('archive-1-active.csv');
  await assertShows('AR-1', { status: 'active', stock: 8 });
});

for (const [name, priceP, stock] of [
  ['update-2-stock-only.csv', 60_000, 9],
  ['update-3-price-only.csv', 55_000, 5],
  ['update-4-sku-case.csv', 58_000, 5],
]) {
  test(`${name} changes only what it gives`, async () => {
    await loadFile('update-1-base.csv');
    const { added, updated } = await loadFile(name);
    assert.deepEqual([added, updated], [0, 1]);
    await assertShows('UP-1', {
      title: 'Iron Kadai',
      priceP,
      mrpP: 70_000,
      stock,
    });
  });
}

test('a short file adds nothing, and asks before a price passes the MRP or leaps', async () => {
  const { skipped } = await load(['sku,mrp', 'up-1,800', 'NEW-1,90']);
  assert.match(skipped[0].reason, /“NEW-1” is not in the catalogue/);
  await assertShows('UP-1', { priceP: 58_000, mrpP: 80_000 });
  await assert.rejects(load(['sku,mrp', 'UP-1,500']), /MRP is below the price/);
  await assert.rejects(
    load(['sku,price', 'UP-1,801']),
    inDoubt(/above the product’s MRP/),
  );
  await assert.rejects(
    load(['sku,price', 'UP-1,5.80']),
    inDoubt(/rupees and paise/),
  );
});

test('SKUs that differ only by case stay apart, and an exact match wins', async () => {
  await load(['sku,title,price', 'ab-1,Small bell,10', 'AB-1,Large bell,20']);
  await load(['sku,price', 'AB-1,25']);
  await assert.rejects(
    load(['sku,price', 'Ab-1,30', 'ab-1,15']),
    inDoubt(/letter case/),
  );
  await assertShows('ab-1', { priceP: 1000 });
  await assertShows('AB-1', { priceP: 2500 });
});

test('a second supplier’s ID 1 does not replace the first one’s rice', async () => {
  await loadFile('supplier-1.csv');
  const before = await exported();
  await assert.rejects(
    loadFile('supplier-2.csv'),
    inDoubt(/Basmati Rice.*Drain Cleaner/),
  );
  for (const title of ['Rat Poison 1 kg', 'Basmati Rice 5 kg']) {
    await assert.rejects(
      load(['ID,Name,Price', `1,${title},120`]),
      inDoubt(/different thing/),
    );
  }
  assert.equal(await exported(), before);
  await load(['ID,Name,Price', '1,Aged Basmati Rice 1kg,120']);
});

test('a product listed under two categories is one product, and --category is for the rest', async () => {
  const report = await load(
    [
      'name,category,price',
      'Yoga mat,Fitness,500',
      'Yoga mat,Gifts,500',
      'Yoga block,,200',
    ],
    { category: 'Fitness > Props' },
  );
  assert.deepEqual([report.added, report.skippedCount], [2, 0]);
  await assertShows('Yoga mat', {
    category: 'Fitness',
    subcategory: '',
    otherCategories: [{ category: 'Gifts', subcategory: '' }],
  });
  await assertShows('Yoga block', {
    category: 'Fitness',
    subcategory: 'Props',
  });
});

test('attributes are tidied, an unknown column is shown only if asked, and http pictures are reported', async () => {
  const file = [
    'sku,title,price,Gender,Fabric,Country of Origin,Weave,image',
    'AT-1,Stole,400,female,pure  SILK,India,Jamdani,http://a.example/stole.jpg',
  ];
  const { warnings } = await load(file, { stock: 1 });
  assert.match(warnings[0].text, /http:\/\/.*line 2/);
  const attributes = { Fabric: 'Pure Silk', Gender: 'Women' };
  await assertShows('AT-1', { attributes, declarations: { origin: 'India' } });
  await load(file, { map: 'attribute=Weave' });
  await assertShows('AT-1', {
    attributes: { ...attributes, Weave: 'Jamdani' },
  });
});

test('an imported rating with no count outlives the first review', async () => {
  await load(['sku,title,price,rating', 'RT-1,Flask,400,4.5']);
  await addRating(ctx, { productId: (await page('RT-1')).id, stars: 1 });
  await assertShows('RT-1', { rating: 2.75, ratingCount: 2 });
});

test('sales start and end on time, also after the export has been read back', async () => {
  const today = istDay(ctx.clock.now());
  await load([
    String(merchantFile('sale-dates.csv'))
      .replace('TODAY', today)
      .replace('TOMORROW', addDays(today, 1)),
  ]);
  const prices = async () => [
    (await page('SD-1')).priceP,
    (await page('SD-2')).priceP,
  ];
  assert.deepEqual(await prices(), [90_000, 120_000]);
  assert.equal((await load([await exported()])).updated, 0);
  await potli.advance(2 * DAY_S);
  assert.deepEqual(await prices(), [150_000, 70_000]);
});

test('the batches or locations of a product are added up, unless their prices differ', async () => {
  const header = 'Item Code,Item Name,Batch No,Price,Qty';
  const batches = ['LOT-1,Balm,B1,30,40', 'LOT-1,Balm,B2,30,25'];
  const { skippedCount } = await load([header, ...batches, batches[1]]);
  assert.equal(skippedCount, 1);
  await assertShows('LOT-1', { stock: 65 });
  await load(['SKU,Location,Available', 'LOT-1,Delhi,0', 'LOT-1,Pune,30']);
  await assertShows('LOT-1', { stock: 30 });
  await assert.rejects(
    load([header, ...batches, 'LOT-1,Balm,B3,32,5']),
    inDoubt(/different prices.*line 4/),
  );
});

test('a count made with a scanner finds its products by barcode', async () => {
  await load(['SKU,Title,Price,Barcode', 'SCAN-1,Comb,30,8901030865278']);
  await load(['Barcode,Qty', '8901030865278,7']);
  await assertShows('SCAN-1', { stock: 7 });
});
