import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeOrder } from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { everyPage, search, titlesFound } from '../../../harness/search.js';
import { addSeconds, DAY_S, HOUR_S } from '../../../rules/time.js';
import {
  holdStock,
  releaseHeldStock,
  sellStock,
  updateProduct,
} from '../../../server/domains/catalogue/index.js';
import { setMemberUntil } from '../../../server/domains/identity/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const { ctx } = potli;
const shopper = await potli.shopper();

const idsOf = items => items.map(({ id }) => id);
const totalOf = async query => (await search(shopper, query)).total;
const addMany = (length, productAt) =>
  addProducts(
    potli,
    Array.from({ length }, (_, at) => productAt(at)),
  );

test('groceries can be searched apart', async () => {
  await addProducts(potli, [
    { title: 'Coffee beans', isGrocery: true },
    { title: 'Coffee table' },
  ]);
  assert.deepEqual(await titlesFound(shopper, { q: 'coffee', grocery: true }), [
    'Coffee beans',
  ]);
  assert.deepEqual(
    await titlesFound(shopper, { q: 'coffee', grocery: false }),
    ['Coffee table'],
  );
});

test('stock, then rating and sales break ties, as they stand now', async () => {
  const lantern = { title: 'Brass lantern', rating: 3.5, ratingCount: 100 };
  const [plain, selling, liked] = await addProducts(potli, [
    lantern,
    lantern,
    { ...lantern, rating: 4.8, stock: 1 },
  ]);
  const order = async filter =>
    idsOf((await search(shopper, { q: 'lantern', ...filter })).items);
  await sellStock(ctx, [{ productId: selling.id, qty: 8 }]);
  const lastOne = [{ productId: liked.id, qty: 1 }];
  await holdStock(ctx, lastOne);
  assert.deepEqual(await order(), idsOf([selling, plain, liked]));
  assert.deepEqual(await order({ inStock: true }), idsOf([selling, plain]));
  await releaseHeldStock(ctx, lastOne);
  assert.deepEqual(await order(), idsOf([liked, selling, plain]));
});

test('sorts and filters use the price that this shopper would pay now', async () => {
  const [cheap, dear] = await addProducts(
    potli,
    [50_000, 90_000].map(priceP => ({ title: 'Kettle', priceP })),
  );
  const member = await potli.shopper();
  await setMemberUntil(ctx, member.userId, addSeconds(ctx.clock.now(), DAY_S));
  const upTo = async (who, maxPriceP) =>
    idsOf(
      (await search(who, { q: 'kettle', sort: 'priceAsc', maxPriceP })).items,
    );
  await addDeal(potli, { productId: dear.id, priceP: 40_000, startsInS: 600 });
  assert.deepEqual(await upTo(member, 50_000), [dear.id, cheap.id]);
  assert.deepEqual(await upTo(shopper, 50_000), [cheap.id]);
  await potli.advance(2 * HOUR_S);
  assert.deepEqual(await upTo(member, 50_000), [cheap.id]);
  await updateProduct(ctx, dear.id, { priceP: 45_000 });
  assert.deepEqual(await upTo(shopper, 45_000), [dear.id]);
});

test('an item is shown by the variant on a deal, until this shopper has had their share', async () => {
  const [small, large] = await addProducts(
    potli,
    ['S', 'L'].map(Size => ({
      title: 'Raincoat',
      group: 'raincoat',
      options: { Size },
      sold: Size === 'S' ? 900 : 0,
    })),
  );
  await addDeal(potli, {
    productId: large.id,
    priceP: 9900,
    limitPerShopper: 1,
  });
  const buyer = await potli.shopper();
  const shown = async (who, q) =>
    (await search(who, q)).items.map(({ id, priceP }) => [id, priceP]);
  assert.deepEqual(await shown(buyer, 'raincoat'), [[large.id, 9900]]);
  assert.deepEqual(await shown(buyer, 'raincoat size s'), [[small.id, 20_000]]);
  await placeOrder(buyer, [large]);
  assert.deepEqual(await shown(buyer, 'raincoat under 100'), []);
  assert.deepEqual(await shown(shopper, 'raincoat under 100'), [
    [large.id, 9900],
  ]);
});

test('a size and a colour must be those of one variant in stock', async () => {
  const kurta = (group, Colour, Size, stock = 5) => ({
    title: `${group} kurta`,
    group,
    options: { Colour, Size },
    stock,
  });
  const [wanted] = await addProducts(potli, [
    kurta('Block', 'Red', 'M'),
    kurta('Block', 'Blue', 'XL'),
    kurta('Crossed', 'Red', 'S'),
    kurta('Crossed', 'Blue', 'M'),
    kurta('Gone', 'Red', 'M', 0),
  ]);
  const { items, facets } = await search(shopper, {
    q: 'kurta',
    attribute: ['color:red', 'Size:M'],
  });
  assert.deepEqual(idsOf(items), [wanted.id]);
  assert.deepEqual(
    facets.attributes.find(({ name }) => name === 'Size').values,
    [
      { name: 'S', count: 1 },
      { name: 'M', count: 1 },
    ],
  );
});

test('only the attributes that suit the results are offered, and every brand is', async () => {
  await addMany(136, at => ({
    title: 'Saree',
    brand: `Loom ${at}`,
    attributes: {
      Fabric: at % 2 ? 'Silk' : 'Cotton',
      ...(at < 2 && { Storage: `${at + 1} GB` }),
    },
  }));
  const { attributes, brands, brandCount } = (await search(shopper, 'saree'))
    .facets;
  assert.deepEqual(
    [attributes.map(({ name }) => name), brands.length, brandCount],
    [['Fabric'], 136, 136],
  );
  const { facets } = await search(shopper, { q: 'saree', brandLike: 'OM 135' });
  assert.deepEqual(facets.brands, [{ name: 'Loom 135', count: 1 }]);
});

test('a filter narrows close matches too, so its count is what it gives', async () => {
  await addMany(260, at => ({
    title: at % 2 ? 'Cheetah sneakers' : 'Slim jeans',
    priceP: at < 8 ? 9000 : 90_000,
  }));
  const { closestFrom, facets } = await search(shopper, 'cheetah jeans');
  assert.deepEqual([closestFrom, facets.prices.length], [0, 2]);
  for (const { count, ...band } of facets.prices) {
    assert.equal(await totalOf({ q: 'cheetah jeans', ...band }), count);
  }
});

test('a subcategory that is named like its parent can be opened, and a product is in each of its categories', async () => {
  await addProducts(potli, [
    { category: 'Pooja', subcategory: 'Pooja' },
    {
      category: 'Pooja',
      subcategory: 'Lamps',
      otherCategories: [{ category: 'Gifts', subcategory: 'Festive' }],
    },
  ]);
  assert.equal(await totalOf({ category: 'Pooja' }), 2);
  assert.equal(await totalOf({ category: 'Pooja', subcategory: 'Pooja' }), 1);
  assert.equal(await totalOf({ category: 'lamps' }), 1);
  const { facets } = await search(shopper, { category: 'Gifts' });
  assert.deepEqual(facets.subcategories, [{ name: 'Festive', count: 1 }]);
});

test('the thing itself is found behind hundreds of accessories, and paging reaches each match once', async () => {
  await addMany(250, at => ({ title: 'Tablet cover', sold: at * 100 }));
  const [tablet] = await addProducts(potli, [{ title: 'Yantrik tablet Pro' }]);
  const ids = idsOf(await everyPage(shopper, { q: 'tablet' }));
  assert.deepEqual(
    [ids[0], ids.length, new Set(ids).size],
    [tablet.id, 251, 251],
  );
  const beyond = await search(shopper, {
    q: 'tablet',
    sort: 'priceAsc',
    page: 2000,
  });
  assert.deepEqual(
    [beyond.items, beyond.total, beyond.nextPage],
    [[], 251, null],
  );
});
