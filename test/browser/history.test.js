import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { eventually } from '../../harness/eventually.js';
import { startOrder } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { receiveMoney, sendMoney } from '../../harness/transfers.js';
import { DAY_S, MINUTE_S } from '../../rules/time.js';
import { assertAccessible } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

const SEARCH = 'Name, note, amount or UPI ref';
const TITLES = /^(Rohan Kulkarni|(Refund · )?Order PT-\d+)$/;

const expectRows = (app, wanted) =>
  eventually(async () => {
    const titles = await app.text(TITLES).allTextContents();
    assert.deepEqual(
      titles.map(title => title.split(' ')[0]),
      wanted,
    );
  });

test('a payment by wallet and UPI says both, and every row is under a status and found by its words', async () => {
  const shopper = await potli.shopper({ walletP: 33_325 });
  const products = await addProducts(potli, [{ priceP: 210_000 }]);
  const order = await startOrder(shopper, products, { payMethod: 'upi' });
  const { id } = await shopper.pay({
    purpose: 'order',
    refId: order.id,
    amountP: 210_000,
    walletP: 33_325,
    method: 'upi',
  });
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  await shopper.post(`/orders/${order.id}/cancel`);
  await sendMoney(potli, shopper, {}, { outcome: 'silent' });
  await potli.advance(6 * MINUTE_S);

  const app = await browser.openApp({ shopper, route: 'Transactions' });
  await app.see('Wallet ₹333.25 + UPI ₹1,766.75');
  await assertAccessible(app);
  for (const [chip, rows] of Object.entries({
    Pending: ['Rohan'],
    Refunded: ['Order'],
    Failed: ['Rohan'],
    Received: ['Refund'],
  })) {
    await app.tap(chip, 'radio');
    await expectRows(app, rows);
  }
  await app.tap('Search and filter');
  for (const words of ['1,766.75', 'वॉलेट', 'refund']) {
    await app.fill(SEARCH, 'unconfirmed');
    await expectRows(app, ['Rohan']);
    await app.fill(SEARCH, words);
    await expectRows(app, ['Refund', 'Order']);
  }
});

test('an unfinished top-up is named where it lowers the limit, and can be cancelled from there', async () => {
  const shopper = await potli.shopper();
  await shopper.pay({ purpose: 'addMoney', amountP: 600_000, method: 'card' });
  const app = await browser.openApp({ shopper, route: 'AddMoney' });
  await app.see('You can add up to ₹4,000.00 more.');
  await app.tap(/^Unfinished top-up of ₹6,000.00/);
  await app.tap('Cancel this payment');
  await app.tap('Close');
  await app.see('You can add up to ₹10,000.00 more.');
});

test('each month has its totals and its statement, and another month starts at the top', async () => {
  const shopper = await potli.shopper();
  for (const payerName of ['Lata Nair', 'Kabir Sethi']) {
    await potli.advance(32 * DAY_S);
    for (let count = 0; count < 14; count++) {
      await receiveMoney(potli, shopper, { payerName, amountP: 10_000 });
    }
  }
  await sendMoney(potli, shopper);
  const app = await browser.openApp({ shopper, route: 'Transactions' });
  await app.see(/^Money out₹250.50$/);
  await app.tap(/In ₹1,400.00 · Out ₹0.00$/);
  await app.see('Lata Nair');
  assert.ok((await app.text(/^Money in$/).boundingBox()).y > 0);

  await app.tap('Download statement');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(/^1 month/),
  ]);
  const statement = await readFile(await download.path(), 'utf8');
  assert.deepEqual(
    statement.match(/Lata Nair|Kabir Sethi/g),
    Array(14).fill('Lata Nair'),
  );
});
