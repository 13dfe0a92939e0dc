import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { placeOrder } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { openConsole } from '../../harness/staff.js';
import { ordersByIds } from '../../server/domains/commerce/index.js';
import { axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { pageCountOf } from '../support/pdf.js';
import { potliForTests } from '../support/suite.js';

const ORDERS = 200;

const potli = await potliForTests({
  settings: { CASH_ORDERS_PER_NUMBER: String(ORDERS + 1) },
});
const browser = await browserForTests(potli);

test('a packer takes 200 orders from placed to shipped, with papers and tracking, in under 20 clicks', async t => {
  const shopper = await potli.shopper();
  const products = await addProducts(potli, [{ stock: ORDERS + 1 }]);
  const orders = [];
  while (orders.length <= ORDERS) {
    orders.push(await placeOrder(shopper, products, { payMethod: 'cod' }));
  }
  const dropped = orders.pop();

  const desk = await openConsole(potli, browser, { role: 'packer', path: '/' });
  const { page } = desk;
  // Each batch is hundreds of transactions, on a machine that other tests share.
  page.setDefaultTimeout(120_000);
  await page.evaluate(() => {
    window.clicks = 0;
    window.addEventListener('pointerdown', () => window.clicks++);
  });
  async function download(name) {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name, exact: true }).first().click(),
    ]);
    return new Response(await file.createReadStream());
  }

  await desk.see('To pack 201');
  await desk.press('Select the whole queue');
  await desk.see('201 selected');
  await shopper.post(`/orders/${dropped.id}/cancel`);
  assert.ok((await pageCountOf(await download('Pick list'))) > 2);
  assert.deepEqual(await axeFindings(page), []);
  await desk.act('Mark 201 packed');
  await desk.see('200 orders marked packed');
  await desk.see(`${dropped.number}This order has moved on. It is cancelled.`);

  const rows = parse(await (await download('CSV')).text(), { columns: true });
  const booked = rows.map(
    ({ order }) => `${order},Dak Express,DX${order.slice(3)}`,
  );
  await desk.press('Courier’s file');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByLabel('CSV file or workbook').click(),
  ]);
  await chooser.setFiles({
    name: 'booked.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Order ID,Courier,AWB', ...booked].join('\n')),
  });
  await page.getByLabel('Mark these orders shipped').check();
  await desk.press('Upload');
  await desk.see('200 orders updated');
  assert.equal(await pageCountOf(await download('Labels')), ORDERS);
  assert.equal(await pageCountOf(await download('Invoices')), ORDERS);

  const shipped = await ordersByIds(
    potli.ctx,
    orders.map(({ id }) => id),
  );
  assert.deepEqual(
    shipped.map(({ status, trackingNumber }) => [status, trackingNumber]),
    orders.map(({ number }) => ['shipped', `DX${number.slice(3)}`]),
  );
  const clicks = await page.evaluate(() => window.clicks);
  t.diagnostic(`${clicks} clicks`);
  assert.ok(clicks < 20);
});
