import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeOrder } from '../../harness/orders.js';
import { addProducts } from '../../harness/products.js';
import { openConsole, staffClient } from '../../harness/staff.js';
import { axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const staff = await staffClient(potli, 'admin');

test('an administrator makes a coupon, sees its use and ends it', async () => {
  const shirts = await addProducts(potli, [
    { priceP: 90_000, category: 'Fashion' },
  ]);
  const desk = await openConsole(potli, browser, { staff, path: '/coupons' });
  await desk.press('New coupon');
  await desk.fill('Code', 'diwali 2027');
  await desk.fill('Percentage', '20%');
  await desk.fill('At most (₹)', '₹150');
  await desk.fill('Categories', 'Fashon');
  await desk.press('Save coupon');
  await desk.see('No product is under “Fashon”.');
  assert.deepEqual(await axeFindings(desk.page), []);
  await desk.fill('Categories', 'fashion');
  await desk.press('Save coupon');
  await desk.see('20% off, up to ₹150.00');

  const order = await placeOrder(await potli.shopper(), shirts, {
    coupon: 'DIWALI2027',
  });
  await desk.follow('DIWALI2027');
  await desk.see(order.number);
  await desk.see('₹750.00');
  await desk.act('End');
  assert.equal((await staff.get('/coupons')).items[0].state, 'ended');
});

test('an administrator adds a delivery zone, and edits it', async () => {
  const desk = await openConsole(potli, browser, { staff, path: '/zones' });
  await desk.press('New zone');
  await desk.fill('Name', 'Islands');
  await desk.fill('Pincodes', '744, 682 555');
  await desk.fill('Days for groceries', '');
  await desk.fill('Holidays', '26/1/2027');
  for (const label of ['Cash on delivery', '1-day', '2-day', 'Slots', 'Sun']) {
    await desk.page.getByRole('checkbox', { name: label }).click();
  }
  assert.deepEqual(await axeFindings(desk.page), []);
  await desk.press('Save zone');
  await desk.page.getByRole('dialog').waitFor({ state: 'detached' });
  await desk.act('Edit Islands', { 'Days for standard delivery': '12' });

  const { id: _id, ...zone } = (await staff.get('/zones')).items[0];
  assert.deepEqual(zone, {
    name: 'Islands',
    pincodes: ['744', '682555'],
    isServed: true,
    standardDays: 12,
    groceryDays: null,
    speeds: [],
    cutOffHour: 24,
    closedWeekdays: [0],
    holidays: ['2027-01-26'],
    takesCash: false,
  });
});

test('an administrator answers a search that found nothing with a synonym', async () => {
  await addProducts(potli, [{ title: 'Steel lunch box' }]);
  const shopper = await potli.shopper();
  const totalFor = async q => (await shopper.get(`/products?q=${q}`)).total;
  assert.deepEqual([await totalFor('lunch'), await totalFor('zobo')], [1, 0]);
  const desk = await openConsole(potli, browser, { staff, path: '/searches' });
  await desk.press('Add synonym for zobo');
  await desk.fill('Also find', 'lunch box');
  await desk.press('Save synonym');
  await desk.see('Synonym saved');
  assert.deepEqual(await axeFindings(desk.page), []);
  assert.equal(await totalFor('zobo'), 1);
});
