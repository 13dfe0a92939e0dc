import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { eventually } from '../../../harness/eventually.js';
import { runCommand, startPotli } from '../../../harness/potli.js';
import { addDays, istDay } from '../../../rules/time.js';
import * as catalogue from '../../../server/domains/catalogue/index.js';
import { importing } from '../../support/importing.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { ctx } = potli;
const shopper = await potli.shopper();

const { load, loadFile, page, exported } = importing(potli, shopper);
const counts = ({ added, updated, unchanged, skippedCount }) => [
  added,
  updated,
  unchanged,
  skippedCount,
];
const variantsOf = ({ variants }) =>
  variants.map(({ options, priceP, mrpP, stock }) => [
    options,
    priceP,
    mrpP,
    stock,
  ]);

test('a Shopify export gives its variants, pictures and plain descriptions', async () => {
  const report = await loadFile('shopify.csv');
  assert.deepEqual(counts(report), [4, 0, 0, 0]);
  const kurta = await page('KK-L');
  assert.deepEqual(variantsOf(kurta), [
    [{ Size: 'S', Colour: 'White' }, 89_900, 129_900, 4],
    [{ Size: 'L', Colour: 'Indigo' }, 94_900, 94_900, 0],
  ]);
  assert.deepEqual(
    [kurta.title, kurta.brand, kurta.category],
    ['Khadi kurta', 'Bunkari', 'Kurtas'],
  );
  assert.equal(kurta.description, 'Hand spun.\n• Cool\n• Light');
  assert.deepEqual(
    kurta.images.map(image => image.split('/').at(-1)),
    ['indigo.jpg', 'kurta.jpg', 'back.jpg'],
  );
  assert.equal(kurta.variants[0].barcode, '0012345678905');
  assert.deepEqual(variantsOf(await page('Brass diya')), [
    [{}, 25_000, 25_000, 9],
  ]);
  assert.deepEqual(counts(await loadFile('shopify.csv')), [0, 0, 4, 0]);
});

test('a WooCommerce export gives its variations, and only the sales that are on', async () => {
  const report = await loadFile('woocommerce.csv', { stock: 7 });
  assert.deepEqual(
    report.skipped.map(({ line }) => line),
    [6],
  );
  const tee = await page('tee-red');
  assert.deepEqual(variantsOf(tee), [
    [{ Colour: 'Green' }, 49_900, 49_900, 0],
    [{ Colour: 'Red' }, 39_900, 49_900, 3],
  ]);
  assert.deepEqual(
    [tee.title, tee.category, tee.subcategory, tee.description],
    ['Cotton tee', 'Clothing', 'Tees', 'Soft.\nWashes well.'],
  );
  assert.equal((await page('cap')).priceP, 29_900);
});

test('importing again updates, and leaves held stock and what the file does not mention', async () => {
  await load([
    'sku,title,brand,price,mrp,stock,rating,rating count',
    'H1,Copper jug,Aangana,500,800,10,4,1',
  ]);
  const { id } = await page('H1');
  const lines = [{ productId: id, qty: 3 }];
  await catalogue.holdStock(ctx, lines);
  await catalogue.addRating(ctx, { productId: id, stars: 5 });

  assert.deepEqual(
    counts(
      await load(['sku,title,price,rating', 'H1,Copper surahi,450,4'], {
        stock: 99,
      }),
    ),
    [0, 1, 0, 0],
  );
  const {
    items: [found],
  } = await shopper.get('/products?q=surahi');
  assert.deepEqual(
    [
      found.id,
      found.brand,
      found.priceP,
      found.mrpP,
      found.stock,
      found.rating,
    ],
    [id, 'Aangana', 45_000, 80_000, 7, 4.5],
  );

  const { notes } = await load([
    'sku,title,price,stock',
    'H1,Copper surahi,450,1',
  ]);
  assert.match(notes[0].text, /need 3, but the shelf has only 1/);
  assert.equal((await page('H1')).stock, 0);
  await catalogue.releaseHeldStock(ctx, lines);
});

test('with no SKU, a product is known by its link, or by title, brand and variant', async () => {
  const linked = (title, link) =>
    load(['name,price,link', `${title},10,https://shop.example/${link}`]);
  await linked('Lamp', 'p?id=1&utm_source=mail');
  assert.deepEqual(counts(await linked('Desk lamp', 'p?id=1')), [0, 1, 0, 0]);
  assert.deepEqual(counts(await linked('Desk lamp', 'p?id=2')), [1, 0, 0, 0]);

  const rows = [
    'name,brand,size,price',
    'Vest,Silvat,S,100',
    'Vest,Silvat,M,110',
    'Vest,Silvat,S,100',
    'Vest,SILVAT,M,120',
    'Vest,Taanka,S,90',
  ];
  const report = await load(rows);
  assert.deepEqual(report.skipped, [
    { line: 4, reason: 'It repeats the product on line 2.' },
    {
      line: 5,
      reason:
        'It clashes with line 3, which was kept: the same product with another price.',
    },
  ]);
  assert.deepEqual(
    (await page('Vest')).variants.map(({ priceP }) => priceP),
    [10_000, 11_000],
  );
  assert.match(report.warnings[0].text, /sold out.*: 3/);
  assert.deepEqual(counts(await load(rows)), [0, 0, 3, 2]);
});

test('products that a shopper could not tell apart are not variants', async () => {
  const header = 'id,name,colour,price';
  const [first, twin, red] = [
    'T1,Tote,Blue,100',
    'T2,Tote,Blue,200',
    'T3,Tote,Red,100',
  ];
  await load([header, first, twin, red]);
  assert.deepEqual(
    (await page('T1')).variants.map(({ sku }) => sku),
    ['T1', 'T3'],
  );
  assert.deepEqual(
    counts(await load([header, twin, red, first])),
    [0, 0, 3, 0],
  );
});

test('a group too large for a product page becomes separate products', async () => {
  const rows = Array.from({ length: 2049 }, (_, n) => `B${n},Button,5,all`);
  const { warnings } = await load(['sku,title,price,group id', ...rows]);
  assert.match(warnings[0].text, /at most 2048 variants/);
  assert.equal((await page('B7')).variants.length, 1);
});

test('a grocery price is raised to the cap, also when a later file does not say grocery', async () => {
  for (const options of [{ grocery: true }, {}]) {
    const { notes } = await load(
      ['sku,title,price,mrp', 'G1,Poha,50,100.01', 'G2,Rava,65,100'],
      options,
    );
    assert.deepEqual(notes, [
      {
        line: 2,
        text: 'The price was raised from ₹50.00 to ₹65.01, the 35% grocery cap.',
      },
    ]);
    assert.equal((await page('G1')).priceP, 6501);
  }
});

test('an MRP that a file gave outlasts a file of prices, even if the product sold at it', async () => {
  const pricesOf = async sku => {
    const { priceP, mrpP } = await page(sku);
    return [priceP, mrpP];
  };
  await load(['sku,title,price,mrp', 'M1,Gel pen,10,10']);
  await load(['sku,title,price', 'M2,Slate,10', 'M3,Chalk,10']);
  await catalogue.updateProduct(ctx, (await page('M3')).id, { mrpP: 1500 });
  await load([await exported()]);

  await assert.rejects(load(['sku,price', 'M1,12']), /above the product’s MRP/);
  await load(['sku,price', 'M1,9', 'M2,9', 'M3,9']);
  assert.deepEqual(await pricesOf('M1'), [900, 1000]);
  assert.deepEqual(await pricesOf('M2'), [900, 900]);
  assert.deepEqual(await pricesOf('M3'), [900, 1500]);
});

test('a grocery’s sale still ends after a new MRP has raised it to the cap', async () => {
  const lastDay = addDays(istDay(ctx.clock.now()), 3);
  await load(
    [
      'sku,title,sale price,regular price,date sale price ends',
      `G3,Besan,70,100,${lastDay}`,
    ],
    { grocery: true },
  );
  await load(['sku,mrp', 'G3,120']);
  const { id } = await page('G3');
  const { priceP, upcomingPrices } = await catalogue.productForStaff(ctx, id);
  assert.deepEqual(
    [priceP, ...upcomingPrices.map(planned => planned.priceP)],
    [7800, 10_000],
  );
});

test('an import that fails part of the way changes nothing', async () => {
  const before = await exported();
  const many = Array.from(
    { length: 9000 },
    (_, n) => `F${n},Filler ${'x'.repeat(60)},10\n`,
  );
  const steps = [];
  async function* brokenUpload() {
    yield Buffer.from(`sku,title,price\nH1,Changed,1\n${many.join('')}`);
    await eventually(() => assert.ok(steps.includes('reading')));
    throw new Error('The connection dropped');
  }
  const onProgress = ({ step }) => steps.push(step);
  await assert.rejects(
    catalogue.importCatalogue(ctx, brokenUpload(), { onProgress }),
    /connection dropped/,
  );
  assert.equal(await exported(), before);
});

test('the export reads back to the same catalogue, and its cells stay text', async () => {
  await load([
    'sku,title,brand,price,barcode,member delivery,fabric,origin,net contents,hsn,gst,categories,description',
    '007,"=SUM(1,2) ""mug""",@home,12.50,8901234567890,no,Clay,India,1 mug,0401,0.25,;Gifts > Mugs;Sale;,<p>Use &lt;b&gt; for bold</p><p>चाय</p>',
  ]);
  const csv = await exported();
  assert.match(csv, /^sku,title,brand,category,price,mrp,stock,/);
  assert.match(
    csv,
    /^'007,"'=SUM\(1,2\) ""mug""",'@home,Gifts,12.50,12.50,0,.*,'8901234567890,/m,
  );

  const again = await load([csv]);
  assert.deepEqual(
    [again.added, again.updated, again.skipped, again.notes, again.doubts],
    [0, 0, [], [], []],
  );
  const empty = await startPotli({ startsAt: potli.ctx.clock.now() });
  try {
    const copy = importing(empty);
    await copy.load([csv]);
    assert.equal(await copy.exported(), csv);
  } finally {
    await empty.close();
  }
});

test('the commands work with the server stopped, and exit 1 when nothing can be loaded', () =>
  potli.restart(async () => {
    const file = join(potli.env.DATA_DIR, 'list.csv');
    const run = (...args) => runCommand(potli.env, ...args);
    writeFileSync(
      file,
      'Thing,Offer,Price\nSteel tiffin,299,399\nSteel plate,free,99',
    );

    const loaded = await run(
      'catalogue:import',
      file,
      '--map',
      'title=Thing',
      '--stock',
      '6',
    );
    assert.equal(loaded.code, 0);
    assert.match(
      loaded.stdout,
      /Line 3: Offer “free”.*Price → mrp.*1 added, 0 updated/s,
    );
    assert.match(
      (await run('catalogue:export')).stdout,
      /,Steel tiffin,,,299.00,399.00,6,/,
    );

    const refused = await run(
      'catalogue:import',
      file,
      '--map',
      'title=Offer,price=Thing',
    );
    assert.equal(refused.code, 1);
    assert.match(
      refused.stderr,
      /^No row could be used.*Line 2: Thing.*Nothing was changed/s,
    );

    writeFileSync(file, 'Name,Shop price,Web price\nSteel ladle,99,89');
    const doubted = await run('catalogue:import', file, '--dry-run');
    assert.equal(doubted.code, 1);
    assert.match(doubted.stdout, /1 added/);
    assert.match(doubted.stderr, /could equally be.*--map.*--yes/s);
    const accepted = await run('catalogue:import', file, '--yes');
    assert.match(accepted.stdout, /1 added/);
  }));
