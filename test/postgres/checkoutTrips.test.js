import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import pg from 'pg';
import { fillCart, orderRequest } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();

test('saving a cart takes two round trips to the database, ordering it three, and paying by wallet four', async t => {
  const products = await addProducts(potli, [{}, {}]);
  await potli.ctx.jobs.stop();
  const { query } = pg.Client.prototype;
  let trips;
  t.mock.method(pg.Client.prototype, 'query', function (...args) {
    // A query that finds others waiting to be written travels with them.
    trips += this.connection.stream.writableLength === 0 ? 1 : 0;
    return query.apply(this, args);
  });
  // The fewest of several tries, since the server's own timers query too.
  const fewest = { cart: Infinity, order: Infinity, payment: Infinity };
  async function count(name, step) {
    trips = 0;
    const answer = await step();
    fewest[name] = Math.min(fewest[name], trips);
    return answer;
  }
  for (let turn = 0; turn < 5; turn++) {
    const shopper = await potli.shopper({ walletP: 10_000_00 });
    await shopper.get('/cart');
    await count('cart', () => fillCart(shopper, products));
    const request = await orderRequest(shopper);
    const order = await count('order', () => shopper.post('/orders', request));
    await count('payment', () =>
      shopper.post('/payments', {
        purpose: 'order',
        refId: order.id,
        amountP: order.totalP,
        method: 'wallet',
        clientRequestId: randomUUID(),
      }),
    );
  }
  assert.deepEqual(fewest, { cart: 2, order: 3, payment: 4 });
});
