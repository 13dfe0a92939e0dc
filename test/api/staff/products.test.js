import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillCart, orderRequest, placeOrder } from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { everyItem, staffClient } from '../../../harness/staff.js';
import { updateProduct } from '../../../server/domains/catalogue/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const admin = await staffClient(potli, 'admin');
const shopper = await potli.shopper();

const pathOf = ({ id }) => `/products/${id}`;
const skusIn = async query =>
  (await everyItem(admin, '/products', query)).map(({ sku }) => sku);

async function edit(product, changes) {
  const { version } = await admin.get(pathOf(product));
  return admin.post(`${pathOf(product)}/edit`, { version, ...changes });
}

test('a product is added with its variants, and then any field is edited', async () => {
  const variant = (sku, Size) => ({
    sku,
    options: { Size },
    priceP: 900,
    mrpP: 1000,
    stock: 4,
  });
  const add = (...variants) =>
    admin.post('/products', {
      title: 'Kurta',
      category: 'Fashion',
      subcategory: 'Kurtas',
      variants,
    });
  const kurta = await add(variant('KU-L', 'l'), variant('KU-S', 's'));
  await assert.rejects(add(variant('ku-l', 'M')), { code: 'skuTaken' });
  await assert.rejects(add(variant('A', 'M'), variant('B', 'm')), {
    code: 'variantsAlike',
  });

  const changes = {
    title: 'Khadi kurta',
    category: 'Handloom',
    hsn: '6205',
    gstRateBp: 500,
    declarations: { origin: 'India' },
  };
  await edit(kurta, { ...changes, attributes: { fabric: 'khadi' } });
  const shown = await shopper.get(pathOf(kurta));
  assert.deepEqual(shown, {
    ...shown,
    ...changes,
    subcategory: '',
    attributes: { Fabric: 'Khadi', Size: 'L' },
  });
  assert.deepEqual(
    shown.variants.map(({ sku }) => sku),
    ['KU-S', 'KU-L'],
  );
  assert.equal((await edit(kurta, { hsn: null })).hsn, null);
  const { variants } = await edit(kurta, {
    brand: 'Bunkari',
    allVariants: true,
  });
  assert.deepEqual(
    [variants[0].brand, variants[0].title],
    ['Bunkari', 'Kurta'],
  );
});

const addPacks = group =>
  addProducts(
    potli,
    ['1 kg', '5 kg'].map(pack => ({
      group,
      options: { Pack: pack },
      attributes: { Weight: pack, Grain: 'Long' },
      declarations: { netQuantity: pack, origin: 'Nepal' },
    })),
  );

test('an edit of all variants leaves each the declarations and attributes that were not changed', async () => {
  const [small, large] = await addPacks('rice');
  await edit(small, {
    attributes: { Weight: '1 kg', Colour: 'white' },
    declarations: { netQuantity: '1 kg', origin: 'India' },
    allVariants: true,
  });
  const { attributes, declarations } = await admin.get(pathOf(large));
  assert.deepEqual(declarations, { netQuantity: '5 kg', origin: 'India' });
  assert.deepEqual(attributes, { Weight: '5 kg', Colour: 'White' });
});

test('an edit may not give a variant the options of another', async () => {
  const [small] = await addPacks('atta');
  await assert.rejects(edit(small, { options: { pack: '5KG' } }), {
    code: 'variantsAlike',
  });
  const { options } = await edit(small, { options: { Pack: '2 kg' } });
  assert.deepEqual(options, { Pack: '2 kg' });
});

test('a withdrawn product cannot be bought, even after a cancellation, and old orders show it', async () => {
  const [lamp, other] = await addProducts(potli, [
    { group: 'lamp', stock: 2 },
    { group: 'lamp' },
  ]);
  const order = await placeOrder(shopper, [lamp]);
  await fillCart(shopper, [lamp]);
  const request = await orderRequest(shopper);
  await edit(lamp, { status: 'withdrawn' });
  await shopper.post(`/orders/${order.id}/cancel`);

  await assert.rejects(shopper.post('/orders', request), { status: 409 });
  assert.equal((await shopper.get(pathOf(lamp))).stock, 0);
  assert.equal((await shopper.get(pathOf(other))).variants.length, 1);
  assert.equal(
    (await shopper.get(`/orders/${order.id}`)).lines[0].title,
    lamp.title,
  );
  assert.deepEqual(await skusIn({ show: 'withdrawn' }), [lamp.sku]);
  assert.equal((await edit(lamp, { status: 'active' })).stock, 2);
});

test('of two people who save a stock of 450 over 400, the second is told', async () => {
  const [product] = await addProducts(potli, [{ stock: 400 }]);
  const { version } = await admin.get(pathOf(product));
  const save = clientRequestId =>
    admin.post(`${pathOf(product)}/stock`, {
      change: 50,
      version,
      clientRequestId,
    });
  await placeOrder(shopper, [product]);
  await save('first');
  await assert.rejects(save('second'), { code: 'changedMeanwhile' });
  await assert.rejects(
    admin.post(`${pathOf(product)}/edit`, { version, title: 'Stale' }),
    {
      code: 'changedMeanwhile',
    },
  );
  const { onHand, unshipped } = await save('first');
  assert.deepEqual([onHand, unshipped], [449, 1]);
});

test('products are found by the start of a SKU, in any letter case, over several pages', async () => {
  const skus = Array.from({ length: 25 }, (_, n) => `DHR-2207-${10 + n}`);
  await addProducts(
    potli,
    [...skus, 'DHR-2208'].map(sku => ({ sku })),
  );
  assert.deepEqual(await skusIn({ q: 'dhr-2207' }), skus);
});

test('a category, HSN or rate is set on chosen items, or on all in a list', async () => {
  const bare = (sku, title, group) => ({ sku, title, group, category: '' });
  const [jeans] = await addProducts(potli, [
    bare('J-30', 'Men jeans (slim)', 'jeans'),
    bare('J-32', 'Men jeans (slim)', 'jeans'),
    bare('J-W', 'Women jeans (slim)'),
  ]);
  const setOn = (chosen, changes) =>
    admin.post('/catalogue/edit', { ...chosen, changes });
  assert.deepEqual(
    await setOn({ ids: [jeans.id] }, { hsn: '6203', gstRateBp: 500 }),
    { count: 2 },
  );
  await setOn(
    { matching: { show: 'noCategory', q: '(slim men' } },
    { category: 'Denim' },
  );
  assert.deepEqual(await skusIn({ category: 'Denim' }), ['J-32', 'J-30']);
  assert.deepEqual(await skusIn({ show: 'noGstRate', q: 'jeans' }), ['J-W']);
  await assert.rejects(setOn({ matching: {} }, { hsn: '6203' }), {
    status: 400,
  });
});

test('a category set on many takes the subcategory only from those that it moves', async () => {
  const products = await addProducts(potli, [
    { category: 'Toys', subcategory: 'Kites' },
    { category: 'Sports', subcategory: 'Balls' },
  ]);
  await admin.post('/catalogue/edit', {
    ids: products.map(({ id }) => id),
    changes: { category: 'toys' },
  });
  const toys = await everyItem(admin, '/products', { category: 'Toys' });
  assert.deepEqual(
    toys.map(({ subcategory }) => subcategory),
    ['', 'Kites'],
  );
});

test('pictures keep the order that staff gave them through an import', async () => {
  const images = ['https://a.example/1.jpg', 'https://a.example/2.jpg'];
  const [product] = await addProducts(potli, [{ sku: 'PIC-1', images }]);
  await admin.post(`${pathOf(product)}/pictures/move`, {
    image: images[1],
    position: 1,
  });
  await admin.upload(
    '/catalogue/import',
    `sku,images\nPIC-1,${images.join(' ')}`,
  );
  assert.deepEqual(
    (await shopper.get(pathOf(product))).images,
    images.toReversed(),
  );
});

test('a deal shows staff the price and state that shoppers get', async () => {
  const [rice] = await addProducts(potli, [
    { isGrocery: true, priceP: 900, mrpP: 1000 },
  ]);
  await addDeal(potli, { productId: rice.id, priceP: 650 });
  const dealAfter = async prices =>
    (await admin.post(`${pathOf(rice)}/price`, prices)).deals[0];
  const capped = await dealAfter({ priceP: 900, mrpP: 1200 });
  assert.deepEqual(
    [capped.state, capped.setPriceP, capped.priceP],
    ['running', 650, (await shopper.get(pathOf(rice))).priceP],
  );
  assert.equal(
    (await dealAfter({ priceP: 600, mrpP: 700 })).state,
    'notCheaper',
  );
  assert.equal(
    (await edit(rice, { status: 'withdrawn' })).deals[0].state,
    'withdrawn',
  );
});

test('an upload is previewed, its choices are remembered, and its report is kept', async () => {
  await addProducts(potli, [
    { sku: 'PV-1', title: 'Tray', priceP: 10_000 },
    { sku: 'PV-2', title: 'Bowl', priceP: 10_000 },
  ]);
  const csv =
    'Code,Naam,Daam,Active\nPV-1,Tray,80,yes\nPV-2,Bowl,100,no\nPV-3,Jug,50,yes';
  const send = async query =>
    (await admin.upload(`/catalogue/import?${new URLSearchParams(query)}`, csv))
      .body;

  const unmapped = await send({ dryRun: true, asLastTime: true });
  assert.deepEqual(unmapped.columns[1], {
    index: 1,
    column: 'Naam',
    field: 'ignore',
    isChosen: false,
    samples: ['Tray', 'Bowl', 'Jug'],
  });
  const choices = { map: 'title=#2,price=#3', stock: 6 };
  const { examples } = await send({ dryRun: true, ...choices });
  assert.deepEqual(examples, {
    added: [{ sku: 'PV-3', title: 'Jug', priceP: 5000 }],
    updated: [{ sku: 'PV-1', title: 'Tray', fields: ['priceP', 'mrpP'] }],
    withdrawn: [{ sku: 'PV-2', title: 'Bowl' }],
    repriced: [{ sku: 'PV-1', title: 'Tray', oldPriceP: 10_000, priceP: 8000 }],
  });
  assert.deepEqual(await skusIn({ q: 'PV-' }), ['PV-1', 'PV-2']);

  const { id } = await send({ name: 'trays.csv', ...choices });
  const [latest] = (await admin.get('/imports')).items;
  assert.deepEqual(
    [latest.id, latest.name, latest.added],
    [id, 'trays.csv', 1],
  );
  assert.deepEqual((await admin.get(`/imports/${id}`)).examples, examples);
  const next = await send({ dryRun: true, asLastTime: true });
  assert.deepEqual([next.choices, next.unchanged], [choices, 3]);
});

test('going ahead from a preview accepts only the doubts that it showed', async () => {
  const [, ladle] = await addProducts(potli, [
    { sku: 'DK-1', title: 'Tongs', priceP: 10_000 },
    { sku: 'DK-2', title: 'Ladle', priceP: 10_000 },
  ]);
  const csv = 'SKU,Price\nDK-1,1\nDK-2,90';
  const send = async query =>
    (await admin.upload(`/catalogue/import?${new URLSearchParams(query)}`, csv))
      .body;
  const goAhead = ({ doubtsKey }) => send({ doubtsKey });
  const stale = await send({ dryRun: true });
  await updateProduct(potli.ctx, ladle.id, { priceP: 100 });
  assert.equal((await goAhead(stale)).code, 'importInDoubt');
  assert.equal((await goAhead(await send({ dryRun: true }))).updated, 2);
});
