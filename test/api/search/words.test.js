import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addProducts } from '../../../harness/products.js';
import { search, titlesFound } from '../../../harness/search.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();

const GALAXY = 'Galaxy M14 5G mobile';
const IPHONE = 'Apple iPhone 15 Pro Max (256 GB)';
const TSHIRT = "Men's cotton T-Shirt";
const SHIRT = 'Men slim fit checked formal cotton shirt';
const SHAMPOO = "L'Oréal Paris shampoo";
const RICE = 'Basmati rice, 1 kg';
const ATTA = 'Chakki atta';
const SHOES = 'Road running shoes';
const SPEAKER = 'Bluetooth speaker';
const staples = {
  category: 'Grocery',
  subcategory: 'Atta, rice & dal',
  isGrocery: true,
};

await addProducts(potli, [
  { title: 'iPhone cover', rating: 4.9, ratingCount: 9000, sold: 50_000 },
  { title: 'Tempered glass for iPhone 15 Pro Max', sold: 50_000 },
  { title: IPHONE, brand: 'Apple', category: 'Mobiles' },
  {
    title: GALAXY,
    brand: 'Samsung',
    category: 'Mobiles',
    barcode: '8901234567890',
  },
  { title: 'Microwave oven', brand: 'LG' },
  { title: TSHIRT, category: 'Fashion' },
  { title: SHIRT, category: 'Fashion' },
  { title: SHAMPOO },
  { title: SPEAKER },
  { title: 'Digital air fryer' },
  { title: SHOES, category: 'Footwear', priceP: 149_900 },
  { title: 'Leather shoe', category: 'Footwear', priceP: 350_000 },
  { title: 'Running socks' },
  { title: 'शुद्ध शहद', isGrocery: true },
  { title: 'हर्बल टूथपेस्ट', isGrocery: true },
  { title: 'Black pepper', isGrocery: true },
  { title: 'Brown bread', isGrocery: true },
  ...['Glass', 'Wooden', 'Clay'].map(stuff => ({ title: `${stuff} bead` })),
  { title: RICE, ...staples },
  ...['1 kg', '5 kg'].map(Pack => ({
    title: ATTA,
    group: 'atta',
    options: { Pack },
    ...staples,
  })),
]);

const findsOnly = table => async () => {
  for (const [q, title] of Object.entries(table)) {
    assert.deepEqual(await titlesFound(shopper, q), [title], q);
  }
};

const suggestions = async q =>
  (await shopper.get(`/suggestions?q=${encodeURIComponent(q)}`)).items;

test(
  'finds by name, brand, category and barcode',
  findsOnly({
    GALAXY,
    samsung: GALAXY,
    'footwear road': SHOES,
    8901234567890: GALAXY,
  }),
);

test(
  'finds through typos and unfinished words',
  findsOnly({
    samsng: GALAXY,
    smasung: GALAXY,
    zamsung: GALAXY,
    'runing shose': SHOES,
    shamp: SHAMPOO,
    at: ATTA,
    'basmati ri': RICE,
  }),
);

test(
  'finds split and joined words, accents and units',
  findsOnly({
    tshirt: TSHIRT,
    'mens t shirt': TSHIRT,
    'blue tooth': SPEAKER,
    airfryer: 'Digital air fryer',
    loreal: SHAMPOO,
    'l oreal': SHAMPOO,
    'rice 1kg': RICE,
    'rice 1000 g': RICE,
  }),
);

test(
  'Hindi in either script finds English titles',
  findsOnly({
    chawal: RICE,
    chaaval: RICE,
    चावल: RICE,
    'बासमती चावल १ किलो': RICE,
    सैमसंग: GALAXY,
    'सैमसंग का मोबाइल': GALAXY,
    स्पीकर: SPEAKER,
    एलजी: 'Microwave oven',
    'kali mirch': 'Black pepper',
    'chamde ke joote': 'Leather shoe',
  }),
);

test(
  'English finds Hindi titles',
  findsOnly({
    honey: 'शुद्ध शहद',
    'shuddh shahad': 'शुद्ध शहद',
    'herbal toothpaste': 'हर्बल टूथपेस्ट',
    शहद: 'शुद्ध शहद',
  }),
);

test('a plural and its singular find the same', async () => {
  const found = await titlesFound(shopper, 'shoes');
  assert.equal(found.length, 2);
  assert.deepEqual(await titlesFound(shopper, 'shoe'), found);
});

test('a group is shown once, by the variant that was asked for', async () => {
  for (const Pack of ['1 kg', '5 kg']) {
    const { items } = await search(shopper, `atta ${Pack.replace(' ', '')}`);
    assert.deepEqual([items[0].options, items[0].variantCount], [{ Pack }, 2]);
  }
  assert.deepEqual(await titlesFound(shopper, 'atta'), [ATTA]);
});

test('a price in words is a filter', async () => {
  for (const q of ['shoes under 2000', 'joote 2000 se kam']) {
    const { items, priceInWords } = await search(shopper, q);
    assert.deepEqual(
      [items.map(({ title }) => title), priceInWords],
      [[SHOES], { maxPriceP: 200_000 }],
    );
  }
});

test('the thing itself ranks above better-selling accessories', async () => {
  const first = async q => (await titlesFound(shopper, q))[0];
  assert.equal(await first('iphone'), IPHONE);
  assert.equal(await first('iphone 15 pro max'), IPHONE);
  assert.equal(await first('iphone cover'), 'iPhone cover');
  assert.deepEqual(await titlesFound(shopper, 'shirt'), [SHIRT]);
});

test('a correction is announced, and can be turned down', async () => {
  const correctionOf = async q => (await search(shopper, q)).correctedTo;
  assert.equal(
    await correctionOf('runing socks under 500'),
    'running socks under 500',
  );
  assert.equal(await correctionOf('brown bredd'), 'brown bread');
  for (const q of ['running socks', 'chawal', 'shamp', 'blue tooth']) {
    assert.equal(await correctionOf(q), null, q);
  }
  const asTyped = await search(shopper, { q: 'samsng', exact: true });
  assert.deepEqual([asTyped.total, asTyped.correctedTo], [0, null]);
});

test('close matches follow a few exact ones, or stand in for none', async () => {
  const few = await search(shopper, 'running shoes');
  assert.deepEqual(
    [few.items[0].title, few.closestFrom, few.total],
    [SHOES, 1, 2],
  );
  for (const q of ['waterproof running shoes', 'digital running shoes']) {
    const none = await search(shopper, q);
    assert.deepEqual([none.items[0].title, none.closestFrom], [SHOES, 0]);
  }
});

test('with no results, each broader suggestion has some', async () => {
  const tooCheap = await search(shopper, 'running shoes under 100');
  assert.deepEqual(tooCheap.broader[0], {
    text: 'running shoes',
    kind: 'query',
  });
  const { total, items, broader } = await search(shopper, 'xylophone');
  assert.deepEqual([total, items, broader.length > 0], [0, [], true]);
  for (const { text, kind } of [...broader, ...tooCheap.broader]) {
    assert.ok(
      (await search(shopper, kind === 'query' ? text : { category: text }))
        .total > 0,
      text,
    );
  }
});

test('suggestions finish words, brands and categories', async () => {
  assert.deepEqual((await suggestions('sams'))[0], {
    text: 'Samsung',
    kind: 'brand',
  });
  assert.deepEqual((await suggestions('foot'))[0], {
    text: 'Footwear',
    kind: 'category',
  });
  const texts = async q => (await suggestions(q)).map(({ text }) => text);
  assert.deepEqual((await texts('runing s')).sort(), [
    'running shoes',
    'running socks',
  ]);
  assert.deepEqual(await texts('chaw'), [
    'rice',
    'basmati rice',
    'Atta, rice & dal',
  ]);
  assert.deepEqual(await texts('rice 1'), ['rice 1 kg']);
  assert.ok((await texts('चा')).includes('rice'));
  assert.deepEqual([await texts(''), await texts('zzz')], [[], []]);
});

test('any text is only text, in a query or in a product', async () => {
  for (const q of [
    'road & running',
    'road-',
    "road:* | !('",
    'road\\',
    '<-> road %_',
  ]) {
    assert.deepEqual(await titlesFound(shopper, q), [SHOES], q);
  }
  assert.equal((await search(shopper, '&|! 🙂')).total, 0);
  const pieces = [
    ...'&|!():*<->\'"\\%_#{}, ',
    'rice',
    'under ',
    '9'.repeat(20),
    '1e9',
    ' kg',
    '्',
    'ा',
    'constructor',
    '𝒜',
    '𠀀',
    'ﷺ',
    'NULL',
  ];
  const anyText = fc.oneof(
    fc.string({ unit: fc.constantFrom(...pieces), minLength: 1 }),
    fc.string({ unit: 'grapheme', minLength: 1 }),
  );
  const texts = fc.sample(anyText, { seed: 3, numRuns: 60 });
  const products = await addProducts(
    potli,
    texts.map(text => ({ title: text, brand: text, category: text })),
  );
  for (const [at, text] of texts.entries()) {
    await suggestions(text);
    await search(shopper, text);
    const { items } = await search(shopper, { brand: text, category: text });
    assert.ok(
      items.some(({ id }) => id === products[at].id),
      text,
    );
  }
});

test('bad parameters are refused by name', async () => {
  const refused = {
    q: 'a'.repeat(201),
    category: 'a\u0000',
    sort: 'oldest',
    page: 0,
    minPriceP: -1,
    minRating: 9,
  };
  for (const [field, value] of Object.entries(refused)) {
    await assert.rejects(search(shopper, { [field]: value }), {
      status: 400,
      field,
    });
  }
  const longest = await search(
    shopper,
    `${SHIRT} ${SHOES} ${SPEAKER} ${SHAMPOO} ${RICE} ${GALAXY}`,
  );
  assert.equal(longest.items[0].title, SHIRT);
});
