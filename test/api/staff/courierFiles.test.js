import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { sell } from '../../../harness/afterSale.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const packer = await staffClient(potli, 'packer');

async function packed(how) {
  const sale = await sell(
    potli,
    [{ title: 'Diya, "brass"', priceP: rupees(600), qty: 2 }],
    how,
  );
  await sale.advance('packed');
  return { ...sale, number: sale.order.number };
}

const upload = async (text, options) =>
  (await packer.upload(`/orders/import?${new URLSearchParams(options)}`, text))
    .body;

async function trackingOf(sale) {
  const { status, courier, trackingNumber } = await sale.read();
  return [status, courier, trackingNumber];
}

test('orders go out as CSV, and the same file comes back with tracking numbers', async () => {
  const sales = [await packed({ payMethod: 'cod' }), await packed()];
  const orderIds = sales.map(sale => sale.orderId);
  await potli.ctx.db
    .run`update orders set address = address || '{"name": "=1+1"}' where id = ${orderIds[0]}`;
  const rows = parse(await packer.post('/orders/export', { orderIds }), {
    columns: true,
    bom: true,
  });
  assert.deepEqual(
    rows.map(row => [row.order, row.payment, row.cash_to_collect, row.items]),
    [
      [sales[0].number, 'COD', '1200.00', '2 x Gharana Diya, "brass"'],
      [sales[1].number, 'Prepaid', '0.00', '2 x Gharana Diya, "brass"'],
    ],
  );
  assert.equal(rows[0].name, "'=1+1");

  const filled = stringify(
    rows.map((row, place) => ({ ...row, tracking_number: `00${place}` })),
    { header: true },
  );
  await upload(filled, { courier: 'Dak Express' });
  assert.deepEqual(await trackingOf(sales[1]), [
    'packed',
    'Dak Express',
    '001',
  ]);
  assert.deepEqual((await upload(filled, { ship: true })).changedIds, orderIds);
  assert.deepEqual(await trackingOf(sales[1]), [
    'shipped',
    'Dak Express',
    '001',
  ]);
  assert.deepEqual(await upload(filled, { ship: true }), {
    changedIds: [],
    unchangedCount: 2,
    refused: [],
  });
});

test('a courier’s own file moves orders on by their tracking numbers, and never back', async () => {
  const sale = await packed({ payMethod: 'cod' });
  await upload(
    `Order No.;AWB No;Courier Name\n${sale.number.slice(3)};DX77;Dak Express`,
  );
  const report = await upload(
    'Daily report\n\nWaybill,Current Status\nDX77,DELIVERED\nDX77,In-Transit',
  );
  assert.deepEqual(
    [report.changedIds, report.unchangedCount],
    [[sale.orderId], 1],
  );
  const { status, paidP, invoices } = await sale.read();
  assert.deepEqual(
    [status, paidP, invoices.length],
    ['delivered', rupees(1200), 1],
  );
  await potli.advance(0);
  const { items } = await potli.controls.get(
    `/push?phone=${sale.shopper.phone}`,
  );
  assert.ok(!items.some(({ text }) => text.includes('out for delivery')));
});

test('each row that cannot be applied is named, and changes nothing', async () => {
  const [sale, cancelled] = [await packed(), await packed()];
  await cancelled.cancel();
  const rows = [
    [`${sale.number},A1,`],
    ['PT-9,A2,', /no order PT-9/],
    [`${sale.number},1.23457E+11,`, /rounded/],
    [`${sale.number},A3,`, /already has the tracking number A1/],
    [`${sale.number},A1,RTO Delivered`, /record that on the order’s page/],
    [`${sale.number},A1,Teleported`, /not a status/],
    [',A9,Delivered', /0 orders have/],
    [`${cancelled.number},A4,Delivered`, /moved on/],
  ];
  const { refused } = await upload(
    ['order,awb,status', ...rows.map(([row]) => row)].join('\n'),
    { courier: 'Dak' },
  );
  assert.equal(refused.length, rows.length - 1);
  for (const { line, message } of refused) {
    assert.match(message, rows[line - 2][1]);
  }
  assert.deepEqual(await trackingOf(sale), ['packed', 'Dak', 'A1']);
  assert.deepEqual(await trackingOf(cancelled), ['cancelled', null, null]);
});

test('a file that is unclear, too long or broken halfway is refused whole', async () => {
  const sale = await packed();
  const good = `${sale.number},B1`;
  for (const [text, message] of [
    [`name,price\n${good}`, /needs a column/],
    [
      `order,awb,Tracking ID\n${good},B2`,
      /“awb” and “Tracking ID” mean the same/,
    ],
    [`order,awb\n${`${good}\n`.repeat(2001)}`, /more than 2000 rows/],
    [`order,awb\n${good}\n"PT-1,B2`, /quote/],
  ]) {
    assert.match((await upload(text)).message, message);
  }
  assert.equal((await sale.read()).trackingNumber, null);
});
