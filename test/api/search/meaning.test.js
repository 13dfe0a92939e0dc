import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProducts } from '../../../harness/products.js';
import { search, titlesFound } from '../../../harness/search.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();

const popular = { rating: 4.8, ratingCount: 5000, sold: 20_000 };
const onShelf = (subcategory, titles, more) =>
  titles.map(title => ({ title, category: 'Shop', subcategory, ...more }));

await addProducts(potli, [
  ...onShelf('Seasoning', ['Iodised crystal salt/uppu', 'Pink rock salt']),
  ...onShelf('Spices', ['Organic - Turmeric powder', 'Mustard oil']),
  ...onShelf(
    'Bath',
    ['Bath salt', 'Haldi face wash', 'Neem soap', 'Rose soap', 'Loofah'],
    popular,
  ),
  ...onShelf('Snacks', ['Potato chips', 'Good Day cookies', 'Sunny day mix']),
  ...onShelf('Staples', ['Sugar, 500 g', 'Sugar, 1 kg', 'Sugar, 5 kg']),
  ...onShelf('Offers', ['Chilli powder 200 g + Turmeric powder'], popular),
  ...onShelf('Home', ['Wall paint', 'Ball point pen', 'Point shoes']),
]);

const first = async q => (await titlesFound(shopper, q))[0];

test('a word means first the thing that fills a shelf', async () => {
  assert.equal((await titlesFound(shopper, 'namak')).at(-1), 'Bath salt');
});

test('the thing itself is found behind qualifiers, and ahead of a bundle', async () => {
  assert.equal(await first('haldi'), 'Organic - Turmeric powder');
});

test('what is said around the thing is left out, unless a product is called so', async () => {
  for (const q of [
    'cheap loofah',
    'mujhe loofah chahiye',
    'best loofah price',
  ]) {
    const { items, correctedTo } = await search(shopper, q);
    assert.deepEqual(
      [items.map(({ title }) => title), correctedTo],
      [['Loofah'], null],
      q,
    );
  }
  assert.deepEqual(await titlesFound(shopper, 'good day'), [
    'Good Day cookies',
  ]);
});

test('an amount in words, a lone unit and a loosely spelt Hindi word are understood', async () => {
  const expected = {
    'ek kilo cheeni': 'Sugar, 1 kg',
    'aadha kilo cheeni': 'Sugar, 500 g',
    'पांच किलो चीनी': 'Sugar, 5 kg',
    'sugar gms': 'Sugar, 500 g',
    'sarso ka tel': 'Mustard oil',
  };
  for (const [q, title] of Object.entries(expected)) {
    assert.deepEqual(await titlesFound(shopper, q), [title], q);
  }
});

test('a typo is corrected by the words beside it', async () => {
  const correctionOf = async q => (await search(shopper, q)).correctedTo;
  assert.equal(await correctionOf('wall peint'), 'wall paint');
  assert.equal(await correctionOf('ball peint'), 'ball point');
});
