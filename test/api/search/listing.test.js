import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { seededRandom } from '../../../dev/support/random.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { everyPage, search, titlesFound } from '../../../harness/search.js';
import { sumOf } from '../../../rules/money.js';
import { addSeconds, DAY_S, HOUR_S } from '../../../rules/time.js';
import {
  holdStock,
  releaseHeldStock,
  sellStock,
  updateProduct,
} from '../../../server/domains/catalogue/index.js';
import { setMemberUntil } from '../../../server/domains/identity/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { SEARCH_EXACT_COUNTS_UP_TO: '1000' },
});
const { ctx } = potli;
const shopper = await potli.shopper();
const random = seededRandom('listing');

const idsOf = items => items.map(({ id }) => id);
const groupsOf = items =>
  [...new Set(items.map(({ groupId }) => groupId))].sort();

const addRange = (thing, groups, variants) =>
  addProducts(
    potli,
    Array.from({ length: groups }).flatMap((_, at) => {
      const item = {
        group: `${thing} ${at}`,
        title: `${random.pick(['Plain', 'Striped', 'Hand printed'])} ${thing}`,
        brand: random.pick(['Taanka', 'Silvat', 'Bunkari']),
        category: `All ${thing}s`,
        subcategory: random.pick(['Everyday', 'Festive']),
        rating: random.integer(4, 10) / 2,
        ratingCount: random.integer(1, 500),
        sold: random.integer(0, 5000),
        primeEligible: random.chance(0.9),
      };
      return Array.from({ length: variants }, () => ({
        ...item,
        priceP: random.integer(2, 60) * 5000,
        stock: random.chance(0.9) ? 5 : 0,
      }));
    }),
  );

const SORTS = {
  priceAsc: product => product.priceP,
  priceDesc: product => -product.priceP,
  rating: product => -product.rating,
};

/** What the sort's values must be, worked out from the products themselves. */
function expectedValues(products, sort) {
  const worstFirst = products.toSorted(
    (a, b) => SORTS[sort](b) - SORTS[sort](a),
  );
  const bestOfGroup = new Map(
    worstFirst.map(product => [product.groupId, SORTS[sort](product)]),
  );
  return [...bestOfGroup.values()].sort((a, b) => a - b);
}

const towels = await addRange('towel', 50, 2);

test('every sort is in order, and pages neither repeat nor skip equal prices', async () => {
  for (const sort of ['relevance', ...Object.keys(SORTS)]) {
    const items = await everyPage(shopper, { q: 'towel', sort });
    assert.deepEqual([items.length, groupsOf(items)], [50, groupsOf(towels)]);
    if (SORTS[sort]) {
      assert.deepEqual(items.map(SORTS[sort]), expectedValues(towels, sort));
    }
  }
  const beyond = await search(shopper, { q: 'towel', page: 4 });
  assert.deepEqual(
    [beyond.items, beyond.total, beyond.nextPage],
    [[], 50, null],
  );
});

test("each filter's count is what choosing it gives", async () => {
  const { facets } = await search(shopper, 'towel');
  const choices = [
    ...facets.brands.map(({ name, count }) => [
      count,
      { brand: name.toUpperCase() },
      p => p.brand === name,
    ]),
    ...[...facets.categories, ...facets.subcategories].map(
      ({ name, count }) => [
        count,
        { category: name },
        p => [p.category, p.subcategory].includes(name),
      ],
    ),
    ...facets.prices.map(({ count, ...band }) => [
      count,
      band,
      p => p.priceP >= band.minPriceP && p.priceP <= band.maxPriceP,
    ]),
    ...facets.ratings.map(({ count, minRating }) => [
      count,
      { minRating },
      p => p.rating >= minRating,
    ]),
    [facets.inStock, { inStock: true }, p => p.stock > 0],
    [facets.primeEligible, { primeEligible: true }, p => p.primeEligible],
    [
      facets.brands[0].count + facets.brands[1].count,
      { brand: facets.brands.slice(0, 2).map(({ name }) => name) },
      p => p.brand !== facets.brands[2].name,
    ],
  ];
  assert.ok(choices.length > 12);
  for (const [count, filter, passes] of choices) {
    const { total, items } = await search(shopper, { q: 'towel', ...filter });
    assert.deepEqual(
      [total, groupsOf(towels.filter(passes)).length],
      [count, count],
    );
    assert.ok(items.every(passes));
  }
});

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

test('new and changed words are found at once, and old ones no longer', async () => {
  assert.deepEqual(await titlesFound(shopper, 'harmonum'), []);
  await addProducts(potli, [{ sku: 'MUSIC', title: 'Harmonium' }]);
  assert.deepEqual(await titlesFound(shopper, 'harmonum'), ['Harmonium']);
  await addProducts(potli, [{ sku: 'MUSIC', title: 'Sitar' }]);
  const old = await search(shopper, 'harmonum');
  assert.deepEqual([old.total, old.correctedTo], [0, null]);
  assert.deepEqual(await titlesFound(shopper, 'sitar'), ['Sitar']);
});

describe('with too many matches to read them all', () => {
  let rugs;
  const ways = [{ q: 'rug' }, { category: 'All rugs' }];

  test('the counts are estimates, and say so', async () => {
    rugs = await addRange('rug', 700, 2);
    for (const way of ways) {
      const { total, totalIsEstimate, facets } = await search(shopper, way);
      const counted = sumOf(facets.brands, ({ count }) => count);
      assert.ok(totalIsEstimate && total >= 700 && total < 1000, `${total}`);
      assert.ok(counted > 550 && counted < 850, `${counted}`);
    }
  });

  test('sorts and filters are still exact, deals included', async () => {
    const onDeal = rugs.findLast(({ stock }) => stock > 0);
    await addDeal(potli, { productId: onDeal.id, priceP: 100 });
    onDeal.priceP = 100;
    const filters = [
      [{}, () => true],
      [
        { inStock: true, maxPriceP: 280_000 },
        p => p.stock > 0 && p.priceP <= 280_000,
      ],
      [{ maxPriceP: 30_000 }, p => p.priceP <= 30_000],
    ];
    for (const way of ways) {
      for (const sort of Object.keys(SORTS)) {
        for (const [filter, passes] of filters) {
          const pages = await Promise.all(
            [1, 2].map(page =>
              search(shopper, { ...way, ...filter, sort, page }),
            ),
          );
          const items = pages.flatMap(page => page.items);
          assert.equal(groupsOf(items).length, 40);
          assert.deepEqual(
            items.map(SORTS[sort]),
            expectedValues(rugs.filter(passes), sort).slice(0, 40),
          );
        }
      }
    }
  });

  test('with no words, brands are listed in the same order as their shelves', async () => {
    const brand = ['Taanka', 'Silvat', 'Bunkari'];
    for (const page of [1, 30]) {
      const shelves = { category: 'All rugs', page };
      const { items } = await search(shopper, { ...shelves, brand });
      assert.equal(items.length, 20);
      assert.deepEqual(
        idsOf(items),
        idsOf((await search(shopper, shelves)).items),
      );
    }
  });

  test('paging by relevance reaches every match once', async () => {
    const items = await everyPage(shopper, { q: 'rug' });
    assert.deepEqual([items.length, groupsOf(items)], [700, groupsOf(rugs)]);
  });

  test('suggestions reach common products and single ones alike', async () => {
    for (const [q, text] of [
      ['ru', 'rug'],
      ['sita', 'sitar'],
    ]) {
      const { items } = await shopper.get(`/suggestions?q=${q}`);
      assert.equal(items[0].text, text);
    }
  });

  test('the thing itself is found behind a thousand accessories', async () => {
    await addRange('tablet cover', 600, 2);
    await addProducts(potli, [
      { title: 'Yantrik tablet Pro', category: 'Tablets' },
    ]);
    assert.equal(
      (await titlesFound(shopper, 'tablet'))[0],
      'Yantrik tablet Pro',
    );
  });
});
