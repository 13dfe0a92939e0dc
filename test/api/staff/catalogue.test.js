import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { everyItem, staffClient } from '../../../harness/staff.js';
import { addSeconds, HOUR_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const admin = await staffClient(potli, 'admin');
const shopper = await potli.shopper();

const lastAction = async () => (await admin.get('/actions')).items[0];
const skusFound = async q =>
  (await everyItem(admin, '/products', { q })).map(({ sku }) => sku);

async function newProduct(fields) {
  const [product] = await addProducts(potli, [
    { priceP: 50_000, mrpP: 60_000, stock: 10, ...fields },
  ]);
  return { ...product, path: `/products/${product.id}` };
}

test('an upload takes the import’s options, reports its rows and is logged', async () => {
  const csv =
    'sku,Naam,Daam\nT-1,Darjeeling Tea,25050\nT-2,Nilgiri Coffee,free\n';
  const options = new URLSearchParams({
    name: 'teas.csv',
    map: 'title=Naam,price=Daam',
    paise: true,
    grocery: true,
    stock: 7,
  });
  const { body: report } = await admin.upload(
    `/catalogue/import?${options}`,
    csv,
  );
  assert.deepEqual(
    [report.added, report.skipped.map(({ line }) => line)],
    [1, [3]],
  );
  const [tea] = (await shopper.get('/products?q=darjeeling')).items;
  assert.deepEqual([tea.priceP, tea.stock, tea.isGrocery], [25_050, 7, true]);
  const { action, subject, staffName } = await lastAction();
  assert.deepEqual(
    [action, subject, staffName],
    ['catalogue.imported', 'teas.csv', admin.name],
  );
});

test('a product is found by its SKU or its words', async () => {
  await newProduct({ sku: 'LMP-9', title: 'Brass Table Lamp', stock: 0 });
  assert.deepEqual(await skusFound(' LMP-9 '), ['LMP-9']);
  assert.deepEqual(await skusFound('lamp brass'), ['LMP-9']);
  assert.deepEqual(await skusFound('zzzzzz'), []);
});

test('an unusable upload names its cause, and is not logged', async () => {
  const before = await lastAction();
  for (const file of [undefined, '', 'title,price\nKettle,free\n']) {
    const { status, body } = await admin.upload('/catalogue/import', file);
    assert.deepEqual([status, body.field], [400, 'file'], body.message);
  }
  assert.deepEqual(await lastAction(), before);
});

test('the export is read back with nothing changed', async () => {
  await newProduct({ title: '=Kettle, "steel"' });
  const csv = await admin.get('/catalogue/export');
  assert.equal((await lastAction()).action, 'catalogue.exported');
  const { body } = await admin.upload('/catalogue/import', csv);
  assert.deepEqual(
    [body.added, body.updated, body.unchanged],
    [0, 0, (await skusFound('')).length],
  );
});

test('a new price reaches shoppers, and the log keeps the old one', async () => {
  const { path } = await newProduct();
  await admin.post(`${path}/price`, { priceP: 45_050, mrpP: 70_000 });
  await assert.rejects(
    admin.post(`${path}/price`, { priceP: 70_001, mrpP: 70_000 }),
    { status: 400, field: 'priceP' },
  );
  assert.equal((await shopper.get(path)).priceP, 45_050);
  assert.deepEqual((await lastAction()).details, {
    priceP: 45_050,
    mrpP: 70_000,
    oldPriceP: 50_000,
    oldMrpP: 60_000,
  });
  await assert.rejects(
    admin.post(`/products/${randomUUID()}/price`, { priceP: 1, mrpP: 1 }),
    { status: 404 },
  );
});

test('a stock change counts once, and keeps a sale made meanwhile', async () => {
  const product = await newProduct();
  const restock = (change, clientRequestId) =>
    admin.post(`${product.path}/stock`, { change, clientRequestId });
  await Promise.all([
    restock(5, 'one'),
    placeOrder(shopper, [product]),
    restock(5, 'one'),
  ]);
  await assert.rejects(restock(6, 'one'), { code: 'requestIdReused' });
  await assert.rejects(restock(-15, 'two'), { status: 400, field: 'change' });
  assert.equal((await shopper.get(product.path)).stock, 14);
  assert.equal((await restock(-14, 'two')).onHand, 0);
});

test('a picture is served resized, and can be taken away', async () => {
  const { path } = await newProduct();
  const create = { width: 2000, height: 1000, channels: 3, background: 'teal' };
  const { body } = await admin.upload(
    `${path}/pictures`,
    await sharp({ create }).png().toBuffer(),
  );
  const [image] = body.images;
  const served = await fetch(`${potli.urls.api}${image}?w=192`);
  const { width } = await sharp(await served.arrayBuffer()).metadata();
  assert.ok(width >= 192 && width < 2 * 192);

  const refused = await admin.upload(
    `${path}/pictures`,
    '<svg onload="alert(1)"/>',
  );
  assert.equal(refused.body.code, 'notAPicture');
  await admin.post(`${path}/pictures/remove`, { image });
  assert.deepEqual((await shopper.get(path)).images, []);
});

test('a deal sets the shopper’s price until it is ended', async () => {
  const { path } = await newProduct();
  const startsAt = potli.ctx.clock.now();
  const deal = {
    priceP: 30_000,
    startsAt,
    endsAt: addSeconds(startsAt, HOUR_S),
    quantity: 5,
    limitPerShopper: 1,
  };
  const { deals, priceP } = await admin.post(`${path}/deals`, deal);
  await assert.rejects(admin.post(`${path}/deals`, deal), {
    code: 'dealOverlaps',
  });
  assert.deepEqual(
    [priceP, deals[0].state, (await shopper.get(path)).priceP],
    [50_000, 'running', 30_000],
  );
  assert.deepEqual(await everyItem(admin, '/deals'), deals);

  await admin.post(`/deals/${deals[0].id}/end`);
  assert.equal((await shopper.get(path)).priceP, 50_000);
  assert.deepEqual(await everyItem(admin, '/deals'), []);
});
