import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { receive } from '../../support/browse.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const ratingsOf = product => `/products/${product.id}/ratings`;

test('only someone who received an item can rate it', async () => {
  const [product] = await addProducts(potli, [{}]);
  const [buyer, other] = [await potli.shopper(), await potli.shopper()];
  async function assertRefused(shopper) {
    assert.equal((await shopper.get(ratingsOf(product))).canRate, false);
    await assert.rejects(shopper.post(ratingsOf(product), { stars: 5 }), {
      status: 403,
      code: 'notReceived',
    });
  }
  await assertRefused(buyer);
  const order = await placeOrder(buyer, [product]);
  const advance = status =>
    potli.controls.post(`/orders/${order.id}/advance`, { status });
  await advance('outForDelivery');
  await assertRefused(buyer);
  await advance('delivered');
  await assertRefused(other);
  assert.equal((await buyer.get(ratingsOf(product))).canRate, true);
});

test('a rating counts once, for every variant, however often it is sent', async () => {
  const shirt = { group: 'shirt', rating: 4, ratingCount: 3 };
  const sizes = await addProducts(potli, [
    { ...shirt, options: { Size: 'M' } },
    { ...shirt, options: { Size: 'L' } },
  ]);
  const buyer = await potli.shopper({ name: 'Meera Nair' });
  await receive(potli, buyer, [sizes[0]]);
  const replies = await Promise.all(
    [...sizes, ...sizes].map(size =>
      buyer.send('POST', ratingsOf(size), {
        stars: 2,
        text: ' <b>छोटी</b> है\n',
      }),
    ),
  );
  assert.deepEqual(
    replies.map(reply => reply.status).sort(),
    [200, 409, 409, 409],
  );

  const { rating, ratingCount } = await buyer.get(`/products/${sizes[1].id}`);
  assert.deepEqual([rating, ratingCount], [3.5, 4]);
  const { items, mine, canRate } = await buyer.get(ratingsOf(sizes[1]));
  assert.deepEqual([items, canRate], [[mine], false]);
  const { id, createdAt, ...shown } = mine;
  assert.deepEqual(shown, {
    author: 'Meera',
    stars: 2,
    text: '<b>छोटी</b> है',
    options: { Size: 'M' },
    isHidden: false,
  });
});

test('a bad rating names its field and changes nothing', async () => {
  const [product] = await addProducts(potli, [{}]);
  const buyer = await potli.shopper();
  await receive(potli, buyer, [product]);
  for (const [field, body] of [
    ...[0, 6, 4.5, '5', undefined].map(stars => ['stars', { stars }]),
    ['text', { stars: 5, text: 'x'.repeat(1001) }],
    ['text', { stars: 5, text: '\0' }],
  ]) {
    await assert.rejects(buyer.post(ratingsOf(product), body), {
      status: 400,
      field,
    });
  }
  assert.equal((await buyer.get(ratingsOf(product))).canRate, true);
});

test('ratings given at once all count, and come in pages', async () => {
  const [product] = await addProducts(potli, [{}]);
  const [reader] = await Promise.all(
    Array.from({ length: 21 }, async () => {
      const buyer = await potli.shopper();
      await receive(potli, buyer, [product]);
      await buyer.post(ratingsOf(product), { stars: 4 });
      return buyer;
    }),
  );
  const first = await reader.get(ratingsOf(product));
  const last = await reader.get(
    `${ratingsOf(product)}?cursor=${first.nextCursor}`,
  );
  const ids = [...first.items, ...last.items].map(rating => rating.id);
  assert.deepEqual(
    [ids.length, new Set(ids).size, last.nextCursor],
    [21, 21, null],
  );
  assert.equal((await reader.get(`/products/${product.id}`)).ratingCount, 21);
});
