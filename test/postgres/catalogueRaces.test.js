import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeOrder } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import * as catalogue from '../../server/domains/catalogue/index.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const { ctx } = potli;

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const load = rows =>
  catalogue.importCatalogue(ctx, [
    Buffer.from(`sku,title,price\n${rows.join('\n')}`),
  ]);

test('the same file imported four times at once adds each product once', async () => {
  const rows = times(50, n => `ONCE-${n},Steel tumbler,90`);
  const reports = await Promise.all(times(4, () => load(rows)));
  assert.deepEqual(reports.map(({ added }) => added).sort(), [0, 0, 0, 50]);
});

test('imports amid sales in every order neither deadlock nor lose a sale', async () => {
  const products = await addProducts(
    potli,
    times(6, () => ({ stock: 25 })),
  );
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
  const sell = n =>
    catalogue.sellStock(ctx, n % 2 ? lines : lines.toReversed()).then(
      () => 'sold',
      error => error.code,
    );
  async function sellInTurn(n) {
    return [await sell(n), await sell(n + 1), await sell(n), await sell(n + 1)];
  }
  const reprice = n =>
    load(
      products
        .toReversed()
        .map(({ sku, title }) => `${sku},${title},${100 + n}`),
    );

  const [, outcomes] = await Promise.all([
    Promise.all(times(3, reprice)),
    Promise.all(times(10, sellInTurn)),
  ]);
  assert.deepEqual(outcomes.flat().sort(), [
    ...times(25, () => 'sold'),
    ...times(15, () => 'soldOut'),
  ]);
  const after = await catalogue.productsByIds(ctx, {
    ids: products.map(({ id }) => id),
  });
  assert.deepEqual(
    after.map(({ stock }) => stock),
    times(6, () => 0),
  );
});

test('checkouts go on while an import has rewritten their products, and its failure undoes only itself', async () => {
  const shopper = await potli.shopper();
  const [product] = await addProducts(potli, [{ stock: 5, priceP: 20_000 }]);
  const file = Buffer.from(`sku,price,stock\n${product.sku},150,9`);

  // The order reaches the server over HTTP, and so is no part of the transaction that waits for it.
  const importAround = lastStep =>
    ctx.db.transaction(async () => {
      await catalogue.importCatalogue(ctx, [file]);
      await placeOrder(shopper, [product]);
      lastStep();
    });
  const shown = async () => {
    const { priceP, stock } = await shopper.get(`/products/${product.id}`);
    return [priceP, stock];
  };
  await assert.rejects(
    importAround(() => assert.fail('The disk is full')),
    /disk is full/,
  );
  assert.deepEqual(await shown(), [20_000, 4]);
  await importAround(() => {});
  assert.deepEqual(await shown(), [15_000, 7]);
});
