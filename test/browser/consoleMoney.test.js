import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sell } from '../../harness/afterSale.js';
import {
  leftWallet,
  openChargeback,
  refundNotLanded,
  rupeeShort,
} from '../../harness/moneyProblems.js';
import { addProducts } from '../../harness/products.js';
import { prepare } from '../../harness/partnerOrders.js';
import { openConsole, staffClient } from '../../harness/staff.js';
import { rupees } from '../../rules/money.js';
import { MINUTE_S } from '../../rules/time.js';
import { axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const staff = await staffClient(potli, 'admin');

const assertAccessible = async ({ page }) =>
  assert.deepEqual(await axeFindings(page), []);

test('an admin starts at the overview, and takes the month’s register', async () => {
  const { order, advance } = await sell(potli, [
    { title: 'Copper jug', priceP: 123_450 },
  ]);
  await advance('shipped');
  const desk = await openConsole(potli, browser, { staff, path: '/' });
  await desk.page
    .getByRole('region', { name: 'Sales, last 30 days' })
    .getByText('₹1,234.50')
    .waitFor();
  await desk.page.getByLabel('Sales by day').waitFor();
  await assertAccessible(desk);

  await desk.follow('Month’s end');
  await desk.see('Agrees');
  await assertAccessible(desk);
  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.press('Download sales-register.csv'),
  ]);
  assert.match(
    readFileSync(await download.path(), 'utf8'),
    new RegExp(`${order.number},.*,Gharana Copper jug,.*,1234\\.50\n`),
  );
  await desk.press('Previous month');
  await desk.see('No money moved in this month.');
});

test('an admin puts each kind of problem right', async () => {
  const [product] = await addProducts(potli, [{ priceP: rupees(1000) }]);
  const shopper = await potli.shopper({ walletP: rupees(5000) });
  for (const makeProblem of [
    refundNotLanded,
    openChargeback,
    rupeeShort,
    leftWallet,
  ]) {
    await makeProblem({ potli, staff, shopper, product });
  }
  const recharge = await prepare(potli, shopper, 'recharge');
  await potli.controls.post('/recharge/behaviour', { down: true });
  await recharge.pay();
  await potli.advance(6 * MINUTE_S);

  const desk = await openConsole(potli, browser, { staff, path: '/problems' });
  const why = { Reason: 'Agreed by phone' };
  await desk.see('Money in deleted accounts');
  await assertAccessible(desk);
  await desk.act('Pay out', {
    'Account holder': 'Meera Nair',
    'UPI ID': shopper.vpa,
    ...why,
  });
  await desk.act('Send elsewhere', { 'Send to': 'wallet', ...why });
  await desk.act('Answer chargeback', { 'Our answer': 'accepted', ...why });
  await desk.act('Fail and refund', why);
  await desk.act('Write off', why);
  await desk.see('Nothing is stuck');

  await desk.follow('Action log');
  await desk.follow('Payment of ₹1,000.00');
  await desk.see('Our books from ₹1,000.00 to ₹999.00 · Agreed by phone');
});
