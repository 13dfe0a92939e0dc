import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tidyAttributes, tidyAttributeValue } from '../../rules/attributes.js';
import { compareOptionValues } from '../../rules/variants.js';

test('one value has one spelling', () => {
  for (const [tidy, ...others] of [
    ['Navy Blue', 'navy blue', ' NAVY  BLUE'],
    ['4 GB', '4GB', '4 gb'],
    ['500 g', '500gm', '500 Grams'],
    ['1 L', '1ltr', '1 l'],
    ['XXL', 'xxl'],
    ['UK 6', 'uk 6'],
    ['Pack of 2', 'PACK OF 2'],
    ['5G'],
    ['6.7-inch AMOLED, 120 Hz', '6.7-inch AMOLED, 120Hz'],
    ['गहरा नीला'],
  ]) {
    for (const written of [tidy, ...others]) {
      assert.equal(tidyAttributeValue(written), tidy);
    }
  }
  assert.deepEqual(tidyAttributes({ COLOR: 'red', gender: 'Female' }), {
    Colour: 'Red',
    Gender: 'Women',
  });
});

test('tidying twice changes nothing, so an export reads back unchanged', () => {
  const pieces = [...' ,-/.x245LlgGaA', 'gb', 'Gms', 'of', 'BLUE', 'é', 'w'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces)), parts => {
      const once = tidyAttributeValue(parts.join(''));
      assert.equal(tidyAttributeValue(once), once);
    }),
    { seed: 16, numRuns: 3000 },
  );
});

test('sizes and measures sort from the smallest', () => {
  for (const values of [
    ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL', 'Free Size'],
    ['Small', 'Medium', 'Large', 'Extra Large'],
    ['UK 6', 'UK 7.5', 'UK 10'],
    ['250 g', '500 g', '1 kg', '5 kg'],
    ['500 ml', '3x250 ml', '1 L', '2 x 1 L'],
    ['64 GB', '512 GB', '1 TB'],
  ]) {
    assert.deepEqual(values.toReversed().sort(compareOptionValues), values);
  }
});
