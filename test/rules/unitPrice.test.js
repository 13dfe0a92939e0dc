import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unitPrice } from '../../rules/unitPrice.js';

const ofPack = Pack =>
  unitPrice({ title: 'Dal', options: { Pack }, priceP: 12_000 });

test('a pack is priced by the kilogram, litre or piece, however it is written', () => {
  for (const [pack, unit, priceP] of [
    ['500 g', 'kg', 24_000],
    ['1.5KG', 'kg', 8000],
    ['750ml', 'litre', 16_000],
    ['5 Ltr', 'litre', 2400],
    ['2x200 g', 'kg', 30_000],
    ['4 × 75 gm', 'kg', 40_000],
    ['100 g x 3', 'kg', 40_000],
    ['100 g (Pack of 4)', 'kg', 30_000],
    ['12 pcs', 'piece', 1000],
  ]) {
    assert.deepEqual(ofPack(pack), { unit, priceP }, pack);
  }
  assert.deepEqual(
    unitPrice({ title: '24 Mantra atta, 5 kg', options: {}, priceP: 30_000 }),
    { unit: 'kg', priceP: 6000 },
  );
});

test('a pack that is open to doubt has no unit price', () => {
  for (const pack of [
    'Large',
    '1 pc',
    '0 g',
    '400-500 g',
    '1/2 kg',
    '1,000 g',
    '1 kg + 200 g',
    '6 pcs, 50 g',
  ]) {
    assert.equal(ofPack(pack), null, pack);
  }
});
