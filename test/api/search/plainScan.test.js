import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '../../../dev/support/random.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { everyPage, search } from '../../../harness/search.js';
import { discountPercent } from '../../../rules/money.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();
const random = seededRandom('plain scan');

const WORDS = ['towel', 'curtain', 'striped', 'woven'];
const NAMES = {
  brand: ['Taanka', 'Silvat', 'Bunkari'],
  category: ['Bath', 'Living'],
  subcategory: ['Everyday', 'Festive', 'Bath'],
};
const VALUES = {
  Colour: ['Red', 'Blue', 'Green'],
  Size: ['S', 'M', 'L'],
  Material: ['Cotton', 'Jute'],
};

function randomGroup(number) {
  const item = {
    group: `group ${number}`,
    title: `${random.pick(['Plain', 'Striped', 'Woven'])} ${random.pick(['towel', 'curtain'])}`,
    ...Object.fromEntries(
      Object.entries(NAMES).map(([field, names]) => [
        field,
        random.pick(names),
      ]),
    ),
    attributes: { Material: random.pick(VALUES.Material) },
    rating: random.integer(4, 10) / 2,
    ratingCount: 50,
    primeEligible: random.chance(0.8),
  };
  return Array.from({ length: 1 + (number % 4) }, (_, at) => ({
    ...item,
    sku: `SCAN-${number}-${at}`,
    options: {
      Colour: random.pick(VALUES.Colour),
      Size: random.pick(VALUES.Size),
    },
    priceP: random.integer(2, 40) * 5000,
    mrpP: 200_000,
    stock: random.chance(0.8) ? 5 : 0,
    status: random.chance(0.9) ? 'active' : 'withdrawn',
  }));
}

const bySku = new Map();

async function saveGroups(numbers) {
  const given = numbers.flatMap(randomGroup);
  const round = bySku.size;
  (await addProducts(potli, given)).forEach((product, at) => {
    const values = { ...given[at].attributes, ...product.options };
    bySku.set(product.sku, {
      round,
      ...bySku.get(product.sku),
      ...product,
      values,
    });
  });
  await potli.advance(1);
}

const range = (start, end) =>
  Array.from({ length: end - start }, (_, at) => start + at);

// The second round rewrites some of the first, so the index holds removed documents too.
await saveGroups(range(0, 110));
await saveGroups(range(70, 160));
const onSale = [...bySku.values()].filter(({ status }) => status === 'active');
for (const product of onSale.filter(() => random.chance(0.03))) {
  product.priceP = 5000;
  await addDeal(potli, { productId: product.id, priceP: product.priceP });
}

const PASSES = {
  q: (p, q) => q.split(' ').every(word => p.title.toLowerCase().includes(word)),
  category: (p, name) => p.category === name,
  subcategory: (p, name) => p.subcategory === name,
  brand: (p, names) => names.includes(p.brand),
  attribute: (p, chosen) =>
    chosen
      .map(text => text.split(':')[0])
      .every(
        name => p.stock > 0 && chosen.includes(`${name}:${p.values[name]}`),
      ),
  minPriceP: (p, limit) => p.priceP >= limit,
  maxPriceP: (p, limit) => p.priceP <= limit,
  minRating: (p, least) => p.rating >= least,
  minDiscount: (p, least) => discountPercent(p.mrpP, p.priceP) >= least,
  inStock: p => p.stock > 0,
  primeEligible: p => p.primeEligible,
};

const scan = filters =>
  onSale.filter(p =>
    Object.entries(filters).every(([name, value]) => PASSES[name](p, value)),
  );
const groupsIn = products =>
  [...new Set(products.map(({ groupId }) => groupId))].sort();

const LOWEST_FIRST = {
  relevance: () => 0,
  priceAsc: p => p.priceP,
  priceDesc: p => -p.priceP,
  rating: p => -p.rating,
  discount: p => p.priceP / p.mrpP,
  newest: p => 1 - bySku.get(p.sku).round,
};

function randomFilters() {
  const anyValue = name => `${name}:${random.pick(VALUES[name])}`;
  const all = {
    category: random.pick(NAMES.category),
    subcategory: random.pick(NAMES.subcategory),
    brand: [random.pick(NAMES.brand), random.pick(NAMES.brand)],
    attribute: ['Colour', 'Colour', 'Size']
      .slice(random.integer(0, 2))
      .map(anyValue),
    minPriceP: random.integer(1, 15) * 5000,
    maxPriceP: random.integer(15, 40) * 5000,
    minRating: random.integer(3, 4),
    minDiscount: random.integer(1, 60),
    inStock: true,
    primeEligible: true,
  };
  return {
    ...(random.chance(0.7) && { q: random.pick([...WORDS, 'woven towel']) }),
    ...Object.fromEntries(
      Object.entries(all).filter(() => random.chance(0.25)),
    ),
  };
}

function checkFacets(facets, filters) {
  const countWith = choice => groupsIn(scan({ ...filters, ...choice })).length;
  const checkNames = (listed, names, choiceOf) =>
    assert.deepEqual(
      Object.fromEntries(listed.map(({ name, count }) => [name, count])),
      Object.fromEntries(
        names
          .map(name => [name, countWith(choiceOf(name))])
          .filter(([, count]) => count > 0),
      ),
    );
  checkNames(facets.brands, NAMES.brand, name => ({ brand: [name] }));
  checkNames(
    facets.categories,
    filters.category ? [filters.category] : NAMES.category,
    category => ({ category }),
  );
  checkNames(facets.subcategories, NAMES.subcategory, subcategory => ({
    subcategory,
  }));
  for (const [name, values] of Object.entries(VALUES)) {
    const others = (filters.attribute ?? []).filter(
      text => !text.startsWith(name),
    );
    const listed =
      facets.attributes.find(each => each.name === name)?.values ?? [];
    checkNames(listed, values, value => ({
      attribute: [...others, `${name}:${value}`],
    }));
  }
  const switches = ['inStock', 'primeEligible'].map(name => ({
    [name]: true,
    count: facets[name],
  }));
  for (const { count, ...choice } of [
    ...facets.prices,
    ...facets.ratings,
    ...facets.discounts,
    ...switches,
  ]) {
    assert.equal(count, countWith(choice), JSON.stringify(choice));
  }
}

test('totals, counts and pages are those of a plain scan, for any filters and sort', async () => {
  let pages = 0;
  for (let round = 0; round < 90; round++) {
    const filters = randomFilters();
    const sort = Object.keys(LOWEST_FIRST)[round % 6];
    const about = JSON.stringify({ ...filters, sort });
    const expected = scan(filters);

    const { total, facets } = await search(shopper, { ...filters, sort });
    assert.equal(total, groupsIn(expected).length, about);
    checkFacets(facets, filters);

    const items = await everyPage(shopper, { ...filters, sort });
    assert.deepEqual(
      items.map(({ groupId }) => groupId).sort(),
      groupsIn(expected),
      about,
    );
    assert.ok(
      items.every(item => expected.some(({ id }) => id === item.id)),
      about,
    );
    const keyOf = LOWEST_FIRST[sort];
    const bestKeys = groupsIn(expected).map(id =>
      Math.min(...expected.filter(p => p.groupId === id).map(keyOf)),
    );
    assert.deepEqual(
      items.map(keyOf),
      bestKeys.sort((a, b) => a - b),
      about,
    );
    pages += Math.ceil(total / 20);
  }
  assert.ok(pages > 120, `${pages}`);
});
