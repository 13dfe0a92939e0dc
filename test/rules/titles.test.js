import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardTitle, fullTitle, wholeName } from '../../rules/titles.js';

test('a title gains only the options that it does not already name', () => {
  for (const [title, values, gained] of [
    ['Green tea', ['250 g'], ', 250 g'],
    ['Green tea, 250 g', ['250 g'], ''],
    ['Green Tea 250G', ['250 g'], ''],
    ['Green tea - 250 g - Pouch', ['250 g'], ''],
    ['Galaxy M14 (Blue, 128GB)', ['Blue', '6 GB', '128 GB'], ', 6 GB'],
    ['Rice 2.5 kg', ['5 kg'], ', 5 kg'],
    ['City pack, 24 L', ['L'], ', L'],
    ['Stride 7', ['7'], ', 7'],
    ['Blue Star cooler', ['Blue'], ', Blue'],
  ]) {
    assert.equal(fullTitle({ title, options: { ...values } }), title + gained);
  }
});

test('a long title on a card leaves out its brand, where the rest still reads well', () => {
  for (const [brand, title, shown = title] of [
    [
      'Calvin Klein',
      'CALVIN KLEIN Men Black Solid Shirt',
      'Men Black Solid Shirt',
    ],
    ['Tata', 'Tata Salt'],
    ['Park', 'Parker Vector Stainless Steel Pen'],
    ['HRX', 'HRX by Hrithik Roshan Men Running Shoes'],
    ['', 'Lloyd 1.5 Ton 3 Star Inverter Split AC'],
  ]) {
    assert.equal(cardTitle({ brand, title }), shown);
  }
});

test('an item’s whole name has its brand once', () => {
  for (const [brand, title, name] of [
    ['BB Royal', 'Toor Dal', 'BB Royal Toor Dal'],
    ['Tata', 'TATA Salt', 'TATA Salt'],
    ['Amul', 'Butter (Amul)', 'Butter (Amul)'],
    ["Haldiram's", 'Haldiram’s Bhujia', 'Haldiram’s Bhujia'],
    ['W', 'Women Kurta', 'W Women Kurta'],
    ['', 'Onion', 'Onion'],
  ]) {
    const options = { Pack: '1 kg' };
    assert.equal(wholeName({ brand, title, options }), `${name}, 1 kg`);
  }
});
