import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, staffClient } from '../../../harness/staff.js';
import { liveFully, OPENING_WALLET } from '../../support/fullLife.js';
import { potliForTests } from '../../support/suite.js';
import { fillLists } from './fillLists.js';
import { listOperations, recording, samplesFor, sendAs } from './operations.js';

const USUAL_KB = 150;

// These hold long lists whole, and every text in them is as long as it may be.
const LARGER_KB = {
  'GET /cart': 400,
  'GET /checkout': 450,
  'GET /deals': 400,
  'GET /orders': 600,
  'GET /orders/{id}': 300,
  'GET /orders/{id}/invoices': 200,
  'GET /products': 250,
  'GET /products/{id}': 400,
  'GET /staff/orders': 600,
  'GET /staff/orders/queue': 600,
  'GET /staff/orders/{id}': 300,
  'GET /staff/orders/{id}/invoices': 200,
  'GET /staff/products/{id}': 400,
  'GET /staff/tickets/{id}': 1300,
  'GET /tickets/{id}': 1300,
  'GET /wishlist': 800,
};

// Files of any size, which are sent a piece at a time.
const STREAMED = ['GET /me/data-copy', 'GET /staff/catalogue/export'];

const potli = await potliForTests({
  settings: { BILL_LOOKUPS_PER_HOUR: '1000' },
});

const shopper = await potli.shopper(OPENING_WALLET);
const admin = await staffClient(potli, 'admin');
const calls = [];
const ids = {
  ...(await liveFully(potli, recording(shopper, calls))),
  ...(await fillLists(potli, { shopper, admin })),
};

test('with the lists full, no reply that can be asked for is larger than its bound', async () => {
  const reads = (await listOperations(potli)).filter(
    ({ method, name }) => method === 'GET' && !STREAMED.includes(name),
  );

  const faults = [];
  for (const operation of reads) {
    const { name, access } = operation;
    const token = access === 'shopper' ? shopper.accessToken : admin.token;
    const sizesKb = [];
    for (const made of [calls, []]) {
      const [request] = samplesFor(operation, made, ids);
      const { status, body } = await sendAs(
        token,
        potli.urls.api,
        operation,
        request,
      );
      assert.ok(status < 500, `${name}: ${status}`);
      sizesKb.push(Buffer.byteLength(JSON.stringify(body)) / 1024);
    }
    const kb = Math.ceil(Math.max(...sizesKb));
    const isBoundNeedless = name in LARGER_KB && kb < LARGER_KB[name] / 3;
    if (kb > (LARGER_KB[name] ?? USUAL_KB) || isBoundNeedless) {
      faults.push(`${name}: ${kb} KB`);
    }
  }
  assert.deepEqual(faults, []);
});

test('pages that end early for their size leave no order out', async () => {
  const listed = await everyItem(shopper, '/orders');
  assert.deepEqual(
    listed.map(({ id }) => ({ id })),
    await potli.ctx.db
      .many`select id from orders where user_id = ${shopper.userId} order by id desc`,
  );
});
