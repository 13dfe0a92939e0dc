import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { fillCart, orderRequest } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();

test('saving a cart takes two round trips to the database, and ordering it five', async t => {
  const products = await addProducts(potli, [{}, {}]);
  await potli.ctx.jobs.stop();
  const { mock } = t.mock.method(pg.Client.prototype, 'query');
  // The fewest of several tries, since the server's own timers query too.
  const fewest = { cart: Infinity, order: Infinity };
  async function count(name, step) {
    mock.resetCalls();
    await step();
    fewest[name] = Math.min(fewest[name], mock.callCount());
  }
  for (let turn = 0; turn < 5; turn++) {
    const shopper = await potli.shopper();
    await shopper.get('/cart');
    await count('cart', () => fillCart(shopper, products));
    const request = await orderRequest(shopper);
    await count('order', () => shopper.post('/orders', request));
  }
  assert.deepEqual(fewest, { cart: 2, order: 5 });
});
