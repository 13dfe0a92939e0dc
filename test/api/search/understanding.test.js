import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProducts } from '../../../harness/products.js';
import { search, titlesFound } from '../../../harness/search.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();

const PHONE = 'Imli Note 12 (Blue, 8GB RAM, 128GB Storage)';
const popular = { rating: 4.8, ratingCount: 5000, sold: 20_000 };
const each = (shared, titles) =>
  titles.split(/\s*\|\s*/).map(title => ({ title, ...shared }));

await addProducts(potli, [
  ...each(
    { category: 'Gadgets' },
    `${PHONE} | Imli Note 9 Pro 5G | Imli Note 9 Pro+ 5G | Shockproof case`,
  ),
  ...each(
    popular,
    'Phone cover | Musical toy phone | Hair oil | Honey combo | Cotton cap | Cotton cap',
  ),
  ...each(
    { category: 'Foodgrains, Oil & Masala' },
    'Rock salt | Groundnut oil',
  ),
  ...each({ subcategory: 'Toor, Channa & Moong Dal' }, 'Toor dal | Chana dal'),
  ...each(
    { brand: 'Pepe Jeans' },
    'Pepe Jeans men slim jeans | Pepe Jeans men printed shirt',
  ),
  ...each(
    {},
    `First Steps in C | First Steps in C++ | First Steps in C# | Forest honey | Plain woollen winter cap
    | Sugar-free biscuits | Sugar coated biscuits | Hooded sweatshirt | Plain sweatshirt | Unisex sneakers | Wrinkle-free trousers
    | Fish curry masala | Crystal whisky glass set | Two-seater sofa | Matte lipstick | Hair accessories | Onion
    | Blue & red saree | Red & blue saree | പയര്\u200d`,
  ),
  {
    sku: 'DHR-2207-BLU',
    title: 'Printed quilt',
    description: 'Reversible.Goes with any pillow.',
  },
  {
    title: "Women's wallet",
    category: "Men's bags",
  },
  { title: 'Chakki atta' },
  {
    title: 'Straight kurta',
    attributes: { Gender: 'Women' },
    options: { Colour: 'Green' },
    keywords: 'officewear',
  },
]);

const finds = table => async () => {
  for (const [q, titles] of Object.entries(table)) {
    assert.deepEqual(await titlesFound(shopper, q), [titles].flat(), q);
  }
};

const putsFirst = table => async () => {
  for (const [q, title] of Object.entries(table)) {
    assert.equal((await titlesFound(shopper, q))[0], title, q);
  }
};

test(
  'the thing comes before its toys, covers and combos, even when its title never says what it is',
  putsFirst({
    phone: PHONE,
    'mobile 128gb': PHONE,
    honey: 'Forest honey',
    shoes: 'Unisex sneakers',
  }),
);

test(
  'a word found only in a brand or a mixed category is not the thing',
  finds({
    oil: ['Groundnut oil', 'Hair oil'],
    'toor dal': 'Toor dal',
    jeans: 'Pepe Jeans men slim jeans',
    'pepe jeans shirt': 'Pepe Jeans men printed shirt',
  }),
);

test(
  'several words of a title find that product, though they name another thing',
  finds({
    'crystal whisky': 'Crystal whisky glass set',
    'jeans printed': 'Pepe Jeans men printed shirt',
  }),
);

test('a title that only mentions the word follows every match, uncounted, until a filter or sort is chosen', async () => {
  const many = (count, title) =>
    Array.from({ length: count }, () => ({ title }));
  await addProducts(potli, [
    ...many(22, 'Gluten flakes'),
    ...many(3, 'Gluten-free flakes'),
  ]);
  const { items, total, closestFrom, facets } = await search(shopper, {
    q: 'gluten',
    page: 2,
  });
  assert.deepEqual([total, closestFrom, facets.inStock], [25, 22, 22]);
  assert.deepEqual(
    items.map(({ title }) => title.includes('free')),
    [false, false, true, true, true],
  );
  for (const choice of [{ inStock: true }, { sort: 'priceAsc' }]) {
    assert.equal((await search(shopper, { q: 'gluten', ...choice })).total, 22);
  }
});

test(
  'a number is found in words or in digits',
  finds({ '2 seater sofa': 'Two-seater sofa' }),
);

test(
  'colour and gender come from attributes or the title, and a description only describes',
  finds({
    'green kurta for ladies': 'Straight kurta',
    officewear: 'Straight kurta',
    'women shoes': 'Unisex sneakers',
    'reversible quilt': 'Printed quilt',
    'men wallet': [],
    pillow: [],
  }),
);

test(
  '"without" and "-free" are understood',
  finds({
    'sugar free biscuits': 'Sugar-free biscuits',
    'biscuits without sugar': 'Sugar-free biscuits',
    'sugar biscuits': 'Sugar coated biscuits',
    'ghau no lot': 'Chakki atta',
    'sweatshirt without hood': 'Plain sweatshirt',
  }),
);

test(
  'signs, SKUs and both spellings of a Malayalam letter are understood',
  putsFirst({
    'imli note 9 pro': 'Imli Note 9 Pro 5G',
    'imli note 9 pro+': 'Imli Note 9 Pro+ 5G',
    'imli note 9 pro plus': 'Imli Note 9 Pro+ 5G',
    'first steps c++': 'First Steps in C++',
    'first steps c#': 'First Steps in C#',
    'dhr-2207-blu': 'Printed quilt',
    'പയ\u0d7c': 'പയര്\u200d',
  }),
);

test(
  'identical titles do not fill a screen',
  finds({ cap: ['Cotton cap', 'Plain woollen winter cap', 'Cotton cap'] }),
);

test(
  'each language is read in its own script and in Roman letters',
  finds(
    Object.fromEntries(
      'வெங்காயம் vengayam ఉల్లిపాయలు ullipaya পেঁয়াজ peyaj कांदा kanda ಈರುಳ್ಳಿ eerulli സവാള savala ડુંગળી dungli'
        .split(' ')
        .map(word => [word, 'Onion']),
    ),
  ),
);

test('what the shop lacks is not offered as a match, and a real word is not corrected', async () => {
  for (const q of ['ac', 'mat', 'मछली', 'heater', 'whisky', 'whisky set']) {
    const { total, closestFrom, guesses } = await search(shopper, q);
    assert.deepEqual([closestFrom ?? total, guesses], [0, []], q);
  }
  const { items, facets } = await search(shopper, 'wrinkle');
  assert.deepEqual(
    [items[0].title, facets.inStock],
    ['Wrinkle-free trousers', 1],
  );
  const { closestFrom, missingWords } = await search(shopper, 'zzyzx phone');
  assert.deepEqual([closestFrom, missingWords], [0, ['zzyzx']]);
});

test('every guess is named, and can be undone', async () => {
  for (const [typed, meant, kind] of [
    ['sneekers', 'sneakers', 'spelling'],
    ['sweatsh', 'sweatshirt', 'completion'],
    ['शॉकप्रूफ', 'shockproof', 'sound'],
  ]) {
    assert.deepEqual((await search(shopper, typed)).guesses, [
      { typed, meant, kind },
    ]);
    assert.deepEqual(await titlesFound(shopper, { q: typed, exact: true }), []);
  }
});

test('suggestions within a category come only from it', async () => {
  const texts = async query =>
    (await shopper.get(`/suggestions?${query}`)).items
      .map(({ text }) => text)
      .sort();
  assert.ok((await texts('q=sh')).includes('shirt'));
  assert.deepEqual(await texts('q=sh&category=Gadgets'), [
    'shockproof',
    'shockproof case',
  ]);
});

test('an earlier search does not change how a word is read', async () => {
  await search(shopper, 'forrst honey');
  assert.deepEqual(await titlesFound(shopper, 'forrst'), ['Forest honey']);
});

test('a brand that people say for a thing means the thing only in a shop without that brand', async () => {
  const pastes = ['Colgate MaxFresh', 'Neem toothpaste'];
  await addProducts(potli, [{ title: 'Neem toothpaste' }]);
  await finds({ colgate: 'Neem toothpaste' })();
  await addProducts(potli, each({}, 'Colgate MaxFresh | Colgate toothbrush'));
  const found = async q => (await titlesFound(shopper, q)).sort();
  assert.deepEqual(await found('colgate'), [pastes[0], 'Colgate toothbrush']);
  assert.deepEqual(await found('toothpaste'), pastes);
});

test('memory and storage among the options tell a phone, unless the category says otherwise', async () => {
  const options = { Memory: '6 GB', Storage: '512 GB' };
  await addProducts(potli, [
    { title: 'Jamun 30', options },
    { title: 'Jamun 15', options, category: 'Laptops' },
  ]);
  await finds({ 'jamun phone 6gb ram': 'Jamun 30' })();
});
