import { asServerWouldReply } from './support/schemas';

const product = fields => asServerWouldReply('get', '/products/7', fields);

test('a canned reply reaches the app with every field that the server always sends', () => {
  const { reply, mismatches } = product({ priceP: 100, variants: [{}] });
  expect(mismatches).toEqual([]);
  expect(reply).toMatchObject({
    priceP: 100,
    images: [],
    deal: null,
    variants: [{ stock: 0 }],
  });
});

test('a canned reply may not invent a field, a type or a route', () => {
  for (const fields of [
    { price: 100 },
    { priceP: '100' },
    { priceP: null },
    { variants: [{ colour: 'Red' }] },
  ]) {
    expect(product(fields).mismatches).toHaveLength(1);
  }
  expect(asServerWouldReply('get', '/nowhere', {}).mismatches).toHaveLength(1);
});
