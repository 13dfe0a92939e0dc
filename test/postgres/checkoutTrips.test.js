import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import { test } from 'node:test';
import { fillCart, orderRequest } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();

test('saving a cart takes two round trips to the database, ordering it two, and paying by wallet three', async t => {
  const products = await addProducts(potli, [{}, {}]);
  await potli.ctx.jobs.stop();
  const databasePort = Number(new URL(potli.env.DATABASE_URL).port);
  const { write } = Socket.prototype;
  let trips;
  t.mock.method(Socket.prototype, 'write', function (...args) {
    trips += this.remotePort === databasePort ? 1 : 0;
    return write.apply(this, args);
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
  assert.deepEqual(fewest, { cart: 2, order: 2, payment: 3 });
});
