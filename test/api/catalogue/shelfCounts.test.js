import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import { placeOrder } from '../../../harness/orders.js';
import { importing } from '../../support/importing.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const shopper = await potli.shopper();
const { load, loadFile, page, exported } = importing(potli, shopper);

const stockOf = async sku => (await page(sku)).stock;
const count = (sku, stock, options) =>
  load(['sku,title,price,stock', `${sku},Brass bell,100,${stock}`], options);
const buy = async (sku, qty) =>
  placeOrder(shopper, [{ id: (await page(sku)).id, qty }]);

test('a count includes what is sold and not shipped, and is doubted once that has gone', async () => {
  await loadFile('shelf-count.csv');
  const order = await buy('SC-1', 2);
  assert.equal((await loadFile('shelf-count.csv')).unchanged, 1);
  assert.equal(await stockOf('SC-1'), 0);

  await advanceTo(potli, order, 'shipped');
  await assert.rejects(loadFile('shelf-count.csv'), {
    code: 'importInDoubt',
    message: /still 2, with 2 shipped/,
  });
  await loadFile('shelf-count.csv', { map: 'ignore=Stock' });
  assert.equal(await stockOf('SC-1'), 0);
  await loadFile('shelf-count.csv', { yes: true });
  await loadFile('shelf-count.csv');
  assert.equal(await stockOf('SC-1'), 2);
});

test('an export’s own figure changes nothing, and an edited one is a count', async () => {
  await count('EX-1', 5);
  const csv = await exported();
  await advanceTo(potli, await buy('EX-1', 3), 'shipped');
  await buy('EX-1', 2);
  assert.match(await exported(), /^EX-1,.*,100\.00,2,/m);

  await load([csv.replace('100.00,100.00,5', '90.00,100.00,5')]);
  const { priceP, stock } = await page('EX-1');
  assert.deepEqual([priceP, stock], [9000, 0]);
  await load([csv.replace('100.00,5', '100.00,12')]);
  assert.equal(await stockOf('EX-1'), 10);
});

test('cancelling an order that the shelf could not fill sells only what is there', async () => {
  await count('SH-1', 3);
  const order = await buy('SH-1', 3);
  const { notes } = await count('SH-1', 1);
  assert.match(notes[0].text, /need 3, but the shelf has only 1/);
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.equal(await stockOf('SH-1'), 1);
});

test('an edited export is doubted when it is loaded again after a dispatch, and a fresh one is not', async () => {
  await count('RE-1', 0);
  const filledIn = async () =>
    (await exported()).replace(/^(RE-1,.*,100\.00),0,/m, '$1,4,');
  const csv = await filledIn();
  await load([csv]);
  for (const qty of [3, 1]) {
    await advanceTo(potli, await buy('RE-1', qty), 'shipped');
    await assert.rejects(load([csv]), { code: 'importInDoubt' });
  }
  assert.equal(await stockOf('RE-1'), 0);

  await load([await filledIn()]);
  assert.equal(await stockOf('RE-1'), 4);
});
