import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMostVariants } from '../../../harness/fullLists.js';
import sharp from 'sharp';
import { addDeal, addProducts } from '../../../harness/products.js';
import { addSeconds, DAY_S, HOUR_S, MINUTE_S } from '../../../rules/time.js';
import * as catalogue from '../../../server/domains/catalogue/index.js';
import { setMemberUntil } from '../../../server/domains/identity/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { ctx } = potli;
const shopper = await potli.shopper();

const page = ({ id }, viewer = shopper) => viewer.get(`/products/${id}`);
const addProduct = async product => (await addProducts(potli, [product]))[0];

test('a product page lists its variants, each with its own price and stock', async () => {
  const [, large] = await addProducts(potli, [
    { group: 'kurta', options: { Size: 'S' }, priceP: 49_900, stock: 3 },
    {
      group: 'kurta',
      options: { Size: 'L' },
      priceP: 54_900,
      stock: 0,
      description: 'Roomy',
    },
    { title: 'Another thing' },
  ]);
  const product = await page(large);
  assert.equal(product.description, 'Roomy');
  assert.deepEqual(
    product.variants.map(({ options, priceP, stock }) => [
      options.Size,
      priceP,
      stock,
    ]),
    [
      ['S', 49_900, 3],
      ['L', 54_900, 0],
    ],
  );
  await assert.rejects(page({ id: randomUUID() }), { status: 404 });
  await assert.rejects(page({ id: 'nonsense' }), { status: 404 });
});

test('stock is held for all lines or none, then sold or given back', async () => {
  const [many, few] = await addProducts(potli, [{ stock: 5 }, { stock: 2 }]);
  const lines = qty => [many, few].map(({ id }) => ({ productId: id, qty }));
  const stocks = async () => [
    (await page(many)).stock,
    (await page(few)).stock,
  ];

  await assert.rejects(catalogue.holdStock(ctx, lines(3)), {
    code: 'soldOut',
    details: { productIds: [few.id] },
  });
  assert.deepEqual(await stocks(), [5, 2]);
  await catalogue.holdStock(ctx, lines(2));
  assert.deepEqual(await stocks(), [3, 0]);
  await assert.rejects(catalogue.sellStock(ctx, lines(1)), { code: 'soldOut' });
  await catalogue.releaseHeldStock(ctx, lines(1));
  await catalogue.sellHeldStock(ctx, lines(1));
  assert.deepEqual(await stocks(), [4, 1]);
  await catalogue.restock(ctx, lines(1));
  assert.deepEqual(await stocks(), [5, 2]);
});

test('a deal opens to members 30 minutes early, then to all, then ends', async () => {
  const member = await potli.shopper();
  await setMemberUntil(ctx, member.userId, addSeconds(ctx.clock.now(), DAY_S));
  const product = await addProduct({ priceP: 1000 });
  await addDeal(potli, {
    productId: product.id,
    priceP: 600,
    startsInS: 40 * MINUTE_S,
  });
  const prices = async () => [
    (await page(product, member)).priceP,
    (await page(product)).priceP,
  ];

  assert.deepEqual(await prices(), [1000, 1000]);
  const [listed] = await catalogue.listDeals(ctx, { userId: shopper.userId });
  assert.deepEqual([listed.id, listed.deal.priceP], [product.id, 600]);
  await potli.advance(10 * MINUTE_S);
  assert.deepEqual(await prices(), [600, 1000]);
  await potli.advance(30 * MINUTE_S);
  assert.deepEqual(await prices(), [600, 600]);
  await potli.advance(HOUR_S);
  assert.deepEqual(await prices(), [1000, 1000]);
  assert.equal((await page(product)).deal, null);
});

test('pages asked for together each get their own product and their own shopper’s price', async () => {
  const member = await potli.shopper({ member: true });
  const [early, plain] = await addProducts(potli, [
    { priceP: 1000 },
    { priceP: 2000 },
  ]);
  await addDeal(potli, {
    productId: early.id,
    priceP: 600,
    startsInS: MINUTE_S,
  });
  const asked = Array(20)
    .fill([
      [early, member, 600],
      [early, shopper, 1000],
      [{ id: randomUUID() }, shopper, 'notFound'],
      [plain, member, 2000],
    ])
    .flat();
  const answers = await Promise.all(
    asked.map(([product, viewer]) =>
      page(product, viewer).then(
        ({ priceP }) => priceP,
        ({ code }) => code,
      ),
    ),
  );
  assert.deepEqual(
    answers,
    asked.map(([, , expected]) => expected),
  );
});

test('a deal stops at a shopper’s limit and at its quantity', async () => {
  const other = await potli.shopper();
  const product = await addProduct({ priceP: 1000 });
  const deal = await addDeal(potli, {
    productId: product.id,
    priceP: 600,
    quantity: 3,
    limitPerShopper: 2,
  });
  const claim = ({ userId }, qty) => ({
    userId,
    lines: [{ dealId: deal.id, qty }],
  });
  const refused = { code: 'totalChanged' };

  await catalogue.claimDeals(ctx, claim(shopper, 2));
  await assert.rejects(catalogue.claimDeals(ctx, claim(shopper, 1)), refused);
  await assert.rejects(catalogue.claimDeals(ctx, claim(other, 2)), refused);
  assert.equal((await page(product)).priceP, 1000);
  assert.equal((await page(product, other)).deal.leftForYou, 1);
  await catalogue.releaseDeals(ctx, claim(shopper, 2));
  assert.equal((await page(product)).priceP, 600);
  await catalogue.endDeal(ctx, deal.id);
  assert.equal((await page(product)).priceP, 1000);
});

test('a deal obeys the grocery cap and never raises a price, whatever changes later', async () => {
  const rice = await addProduct({ isGrocery: true, priceP: 900, mrpP: 1000 });
  const dealAt = priceP => addDeal(potli, { productId: rice.id, priceP });
  await assert.rejects(dealAt(649), { code: 'belowGroceryCap' });
  await assert.rejects(dealAt(900), { code: 'dealNotCheaper' });
  await dealAt(650);
  await assert.rejects(dealAt(700), { code: 'dealOverlaps' });

  await catalogue.updateProduct(ctx, rice.id, { mrpP: 1201 });
  assert.equal((await page(rice)).priceP, 781);
  await catalogue.updateProduct(ctx, rice.id, { priceP: 500, mrpP: 500 });
  const { priceP, deal } = await page(rice);
  assert.deepEqual([priceP, deal], [500, null]);
});

test('an edit may not pass the MRP or take away held stock', async () => {
  const { id } = await addProduct({ priceP: 900, mrpP: 1000, stock: 5 });
  await catalogue.holdStock(ctx, [{ productId: id, qty: 2 }]);
  const edit = changes => catalogue.updateProduct(ctx, id, changes);
  await assert.rejects(edit({ priceP: 1001 }), { code: 'aboveMrp' });
  await assert.rejects(edit({ onHand: 1 }), { code: 'stockOutOfRange' });
  assert.equal((await edit({ onHand: 10 })).stock, 8);
  await catalogue.releaseHeldStock(ctx, [{ productId: id, qty: 2 }]);
});

test('a rating counts for every variant', async () => {
  const rated = { group: 'rated', rating: 4, ratingCount: 3 };
  const [red, blue] = await addProducts(potli, [rated, rated]);
  await catalogue.addRating(ctx, { productId: red.id, stars: 5 });
  const { rating, ratingCount } = await page(blue);
  assert.deepEqual([rating, ratingCount], [4.25, 4]);
});

test('an uploaded picture is served to anyone, resized and cacheable', async () => {
  const { id: productId } = await addProduct({});
  const create = { width: 2000, height: 1000, channels: 4, background: 'red' };
  const bytes = await sharp({ create }).png().toBuffer();
  const {
    images: [image],
  } = await catalogue.addPicture(ctx, { productId, bytes });

  const response = await fetch(`${potli.urls.api}${image}?w=300`);
  const served = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual(
    [served.format, served.width, served.height],
    ['jpeg', 300, 150],
  );
  assert.match(response.headers.get('cache-control'), /immutable/);
  await assert.rejects(potli.api.get(`/pictures/${randomUUID()}`), {
    status: 404,
  });
  const { images } = await catalogue.removePicture(ctx, { productId, image });
  assert.deepEqual(images, []);

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bad of ['', 'hello', svg, bytes.subarray(0, 200)]) {
    await assert.rejects(
      catalogue.addPicture(ctx, { productId, bytes: Buffer.from(bad) }),
      { code: 'notAPicture' },
    );
  }
});

test('a start in the past hides no recent price from a deal', async () => {
  const { id } = await addProduct({ priceP: 1500, mrpP: 2000 });
  const startsAt = ctx.clock.now();
  await potli.advance(DAY_S);
  await catalogue.updateProduct(ctx, id, { priceP: 1000 });
  await addDeal(potli, { productId: id, priceP: 900, startsAt });
  assert.equal((await page({ id })).deal.lowestPriceP, 1000);
});

test('a deal shows the lowest price of the 30 days before it, earlier deals included', async () => {
  const { id } = await addProduct({ priceP: 700, mrpP: 2000 });
  async function lowestBesideNewDeal(priceP) {
    const { id: dealId } = await addDeal(potli, { productId: id, priceP });
    const { deal } = await page({ id });
    await catalogue.endDeal(ctx, dealId);
    return deal.lowestPriceP;
  }
  await catalogue.updateProduct(ctx, id, { priceP: 1500 });
  await potli.advance(20 * DAY_S);
  assert.equal(await lowestBesideNewDeal(900), 700);
  await potli.advance(11 * DAY_S);
  assert.equal(await lowestBesideNewDeal(1000), 900);
  await potli.advance(31 * DAY_S);
  assert.equal(await lowestBesideNewDeal(1000), 1500);
});

test('the page of an item with 2,048 variants lists 100, among them all that are one tap away', async () => {
  const variants = await addMostVariants(potli);
  const product = await page(variants[1500]);
  const sharing = name =>
    product.variants.filter(
      ({ options }) => options[name] === product.options[name],
    ).length;
  assert.deepEqual(
    [
      product.id,
      product.variantCount,
      product.variants.length,
      sharing('Size'),
      sharing('Shade'),
    ],
    [variants[1500].id, 2048, 100, 32, 64],
  );
});
