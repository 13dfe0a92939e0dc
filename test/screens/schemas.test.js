import { mismatchesOf } from './support/schemas';

test('a canned reply may leave a field out, but not invent one or change its type', () => {
  const mismatches = reply => mismatchesOf('get', '/products/7', reply);
  expect(mismatches({ priceP: 100 })).toEqual([]);
  expect(mismatches({ price: 100 })).toHaveLength(1);
  expect(mismatches({ priceP: '100' })).toHaveLength(1);
  expect(mismatchesOf('get', '/nowhere', {})).toHaveLength(1);
});
