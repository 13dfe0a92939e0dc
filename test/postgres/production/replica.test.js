import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../../../harness/eventually.js';
import { fillCart, placeOrder } from '../../../harness/orders.js';
import { startPostgres, startReplica } from '../../../harness/postgres.js';
import { startPotli } from '../../../harness/potli.js';
import { addProducts } from '../../../harness/products.js';

const primary = await startPostgres({ fsync: 'off' });
const replica = await startReplica(primary, { fsync: 'off' });
const potli = await startPotli({
  settings: { DATABASE_URL: primary.url, REPLICA_URL: replica.url },
});
after(async () => {
  await potli.close();
  await Promise.all([replica.close(), primary.close()]);
});

const shopper = await potli.shopper();
const onReplica = potli.ctx.replica.db;
const [kettle] = await addProducts(potli, [
  { title: 'Copper kettle', priceP: 90_000 },
]);
const pageOf = ({ id }) => shopper.get(`/products/${id}`);
const found = async q =>
  (await shopper.get(`/products?q=${q}`)).items.map(({ title }) => title);

test('the catalogue is read from a replica that lags, and the cart is not', async () => {
  await eventually(async () =>
    assert.ok(await onReplica.one`select id from products`),
  );
  await onReplica.run`select pg_wal_replay_pause()`;
  const [lantern] = await addProducts(potli, [
    { title: 'Brass lantern', priceP: 70_000 },
  ]);
  await assert.rejects(pageOf(lantern), { status: 404 });
  assert.deepEqual(await found('lantern'), []);
  assert.equal((await fillCart(shopper, [lantern])).totalP, 70_000);
});

test('nothing that was read while it lagged outlives the lag', async () => {
  await addProducts(potli, [
    { sku: kettle.sku, title: kettle.title, priceP: 80_000 },
  ]);
  assert.equal((await pageOf(kettle)).priceP, 90_000);
  await onReplica.run`select pg_wal_replay_resume()`;
  await eventually(async () => {
    assert.equal((await pageOf(kettle)).priceP, 80_000);
    assert.deepEqual(await found('lantern'), ['Brass lantern']);
    assert.deepEqual(await found('lanturn'), ['Brass lantern']);
  });
});

test('the primary answers while the replica is down', async () => {
  await replica.stop('immediate');
  const [tray] = await addProducts(potli, [{ title: 'Teak tray' }]);
  assert.equal((await pageOf(tray)).title, 'Teak tray');
  assert.deepEqual(await found('tray'), ['Teak tray']);
  assert.equal((await placeOrder(shopper, [tray])).status, 'placed');
});
