import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { placeOrder } from '../../../harness/orders.js';
import { addDeal, addProducts } from '../../../harness/products.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const [small, large, lamp] = await addProducts(potli, [
  { title: 'Kurta', group: 'kurta', options: { Size: 'S' } },
  { title: 'Kurta', group: 'kurta', options: { Size: 'L' }, stock: 1 },
  { title: 'Lamp', priceP: 90_000, stock: 1 },
]);

const wish = ({ id }) => `/products/${id}/wish`;
const saved = async shopper => (await shopper.get('/wishlist')).items;
const savedIds = async shopper => (await saved(shopper)).map(({ id }) => id);

test('an item is saved once for all its variants, for its shopper alone', async () => {
  const [shopper, other] = [await potli.shopper(), await potli.shopper()];
  for (const product of [large, large, small, lamp]) {
    await potli.advance(1);
    await shopper.put(wish(product), {});
  }
  await other.delete(wish(lamp));
  assert.deepEqual(await savedIds(shopper), [lamp.id, large.id]);
  assert.deepEqual(await savedIds(other), []);
  await shopper.delete(wish(small));
  assert.deepEqual(await savedIds(shopper), [lamp.id]);
  await assert.rejects(shopper.put(wish({ id: randomUUID() }), {}), {
    code: 'notFound',
  });
});

test('the wishlist has today’s prices, offers a size that is left, and keeps what sold out', async () => {
  const shopper = await potli.shopper();
  await shopper.put(wish(large), {});
  await potli.advance(1);
  await shopper.put(wish(lamp), {});
  await placeOrder(await potli.shopper(), [large, lamp], { payMethod: 'cod' });
  await addDeal(potli, { productId: lamp.id, priceP: 50_000 });
  const [first, second] = await saved(shopper);
  assert.deepEqual([first.id, first.stock, first.priceP], [lamp.id, 0, 50_000]);
  assert.equal(second.id, small.id);
});

test('a full wishlist says so, and loses nothing', async () => {
  const shopper = await potli.shopper();
  const { id } = await shopper.get('/me');
  const pens = await addProducts(
    potli,
    Array.from({ length: 200 }, () => ({ title: 'Pen' })),
  );
  await potli.ctx.db.run`
    insert into wishlist_items select ${id}, unnest(${pens.map(pen => pen.id)}::uuid[]), now()`;
  await assert.rejects(shopper.put(wish(lamp), {}), { code: 'wishlistFull' });
  assert.equal((await shopper.put(wish(pens[0]), {})).items.length, 200);
});
