import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import { GST_CASES, orderCase } from '../../../harness/gstCases.js';
import { monthFile, monthRows, skipTo } from '../../../harness/monthEnd.js';
import { staffClient } from '../../../harness/staff.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { STAFF_SIGN_IN_HOURS: '2000' },
});

async function ship(worked) {
  const sale = await orderCase(potli, worked);
  await advanceTo(potli, sale.order, 'shipped');
  return sale;
}

await skipTo(potli, '2027-01-05T00:10+05:30');
const admin = await staffClient(potli, 'admin');
const [simple] = GST_CASES.cases;

test('the worked month gives each file exactly', async () => {
  const sales = [];
  for (const worked of GST_CASES.cases.filter(
    ({ sellerState }) => sellerState === 'Karnataka',
  )) {
    sales.push(await ship(worked));
  }
  await skipTo(potli, '2027-01-15T12:00+05:30');
  for (const { makeReturns } of sales) {
    await makeReturns();
  }
  for (const [name, lines] of Object.entries(GST_CASES.gstr1.files)) {
    assert.equal(
      await monthFile(potli, admin, { name }),
      `${lines.join('\n')}\n`,
    );
  }
});

test('what people typed stays text, and each GSTIN has its own return', async () => {
  await skipTo(potli, '2027-02-01T00:01+05:30');
  const names = ['=HYPERLINK("x")', 'शर्मा ट्रेडर्स', 'Rao, Sons; Co'];
  const lines = [
    { ...simple.lines[0], brand: '', title: '@SUM(1+1)', hsn: '0902' },
  ];
  for (const buyerName of names) {
    await ship({ ...simple, lines, buyerName, buyerGstin: '27ZZZCY0000Y1Z4' });
  }
  const gstin = potli.ctx.settings.SELLER_GSTIN;
  potli.ctx.settings.SELLER_GSTIN = '04ZZZPX0000XAZF';
  await ship(simple);

  const rowsOf = (name, more) => monthRows(potli, admin, { name, ...more });
  const receivers = (await rowsOf('b2b,sez,de.csv', { gstin })).map(
    row => row['Receiver Name'],
  );
  assert.deepEqual(receivers, ['', '', names[2]]);
  assert.deepEqual(
    [await rowsOf('b2b,sez,de.csv'), await rowsOf('b2cs.csv', { gstin })],
    [[], []],
  );
  assert.equal((await rowsOf('b2cs.csv')).length, 1);
  const [first, second] = await rowsOf('sales-register.csv');
  assert.deepEqual(
    [first.date, first.buyer, first.item, first.hsn, second.buyer],
    ['2027-02-01', `'${names[0]}`, "'@SUM(1+1)", "'0902", names[1]],
  );
});
