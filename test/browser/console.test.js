import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { BASKET, sell } from '../../harness/afterSale.js';
import { addProducts } from '../../harness/products.js';
import { addLogin, openConsole } from '../../harness/staff.js';
import { addDays, DAY_S, HOUR_S, istDay, MINUTE_S } from '../../rules/time.js';
import { axeFindings } from '../support/accessibility.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const MARKUP = '<img src=x onerror=alert(1)> चाय गीली थी';
const CAN_BE_SOLD = 'Can the goods be sold?';

const open = (path, options) =>
  openConsole(potli, browser, { path, ...options });

const assertAccessible = async ({ page }) =>
  assert.deepEqual(await axeFindings(page), []);

test('every address of the console comes under a strict content security policy', async () => {
  for (const path of ['/console/', '/console/orders/7']) {
    const { status, headers } = await potli.api.send('GET', path);
    assert.equal(status, 200);
    assert.match(
      headers['content-security-policy'],
      /^default-src 'none'; script-src 'self';/,
    );
    assert.doesNotMatch(headers['content-security-policy'], /unsafe/);
  }
  assert.equal(
    (await potli.api.send('GET', '/console/assets/gone.js')).status,
    404,
  );
});

test('a page that cannot be drawn says so, and the menu still works', async () => {
  const desk = await open('/tickets');
  await desk.page.route('**/staff/orders/queue*', route =>
    route.fulfill({ json: { items: [null] } }),
  );
  const follow = name =>
    desk.page
      .getByRole('navigation')
      .getByRole('link', { name })
      .first()
      .click();
  await follow('Orders');
  await desk.see('This page could not be shown');
  await follow('Payments');
  await desk.page.getByRole('heading', { name: 'Payments' }).waitFor();
  assert.match(browser.takeProblems().join(), /TypeError/);
});

test('an agent has no catalogue, signs out, and is told of a wrong password', async () => {
  const staff = await addLogin(potli);
  const desk = await open('/products', { staff });
  await desk.see('it is for administrators');
  assert.equal(
    await desk.page.getByRole('link', { name: 'Catalogue' }).count(),
    0,
  );
  await desk.press('Sign out');
  await desk.signIn({ ...staff, password: 'not the password' });
  await desk.see('That e-mail and password do not match.');
  await assertAccessible(desk);
});

test('an order goes from the queue to the door, by keyboard too', async () => {
  const sale = await sell(potli, BASKET, { payMethod: 'cod' });
  const desk = await open('/orders');
  const { keyboard } = desk.page;
  await desk.see(sale.order.address.line1);
  await assertAccessible(desk);
  await desk.act('Mark packed');
  await desk.see('Nothing is waiting here');

  await desk.fill('Order or mobile number', sale.shopper.phone);
  await keyboard.press('Enter');
  await desk.follow(sale.order.number);
  await desk.see('What staff did');
  for (const key of ['Tab', 'Tab', 'Enter']) {
    await keyboard.press(key);
  }
  await desk.see('The shopper sees both');
  await keyboard.press('Enter');
  await desk.see('Name the courier.');
  await assertAccessible(desk);
  await keyboard.type('Dak Express');
  await keyboard.press('Tab');
  await keyboard.type('DX42\n');
  await desk.see('Dak Express · DX42');
  await desk.page.getByRole('dialog').waitFor({ state: 'detached' });

  await desk.act('Mark out for delivery');
  await desk.act('Mark delivered');
  await assertAccessible(desk);
  const { status, trackingNumber } = await sale.read();
  assert.deepEqual(
    [status, trackingNumber, await sale.shopper.walletP()],
    ['delivered', 'DX42', 21_000],
  );
});

test('a failed delivery and a return are settled, and a cancelled order cannot be packed', async () => {
  const [lost, faulty, dropped] = await Promise.all(
    [1, 2, 3].map(() => sell(potli, [{ priceP: 60_000 }])),
  );
  await lost.advance('shipped');
  await faulty.advance('delivered');
  const desk = await open(`/orders/${lost.orderId}`);
  await desk.act('Delivery failed', {
    Reason: 'Nobody home',
    [CAN_BE_SOLD]: 'all',
  });
  assert.equal(await lost.spentAtBankP(), 0);

  await faulty.sendBack({ reason: MARKUP });
  await desk.go('/orders?status=returnRequested');
  await desk.follow(faulty.order.number);
  await desk.see(MARKUP);
  await desk.act('Reject return', { Reason: 'It was used' });
  assert.equal(await faulty.spentAtBankP(), 60_000);
  await faulty.sendBack();
  await desk.follow('Back to orders');
  await desk.follow(faulty.order.number);
  await desk.act('Receive return', { [CAN_BE_SOLD]: 'none' });
  assert.equal(await faulty.spentAtBankP(), 0);
  assert.deepEqual([await lost.stock(), await faulty.stock()], [10, 9]);

  await desk.go(`/orders/${dropped.orderId}`);
  await desk.press('Mark packed');
  await dropped.cancel();
  await desk.press('Yes, packed');
  await desk.see('This order has moved on');
});

test('a ticket is answered, refunded once though the reply is lost, and closed', async () => {
  const { shopper, orderId, advance, spentAtBankP } = await sell(potli, [
    { priceP: 60_000 },
  ]);
  await advance('delivered');
  const { id } = await shopper.post('/tickets', { orderId, text: MARKUP });
  const desk = await open('/');
  await desk.see(MARKUP);
  await assertAccessible(desk);
  await desk.follow(MARKUP);
  await desk.fill('Your reply', 'Sorry about that.');
  await desk.page.keyboard.press('Control+Enter');
  await desk.see('Reply sent');
  await assertAccessible(desk);

  await desk.press('Refund under the guarantee');
  await desk.fill('Amount (₹)', '600.01');
  await desk.fill('Reason', 'Arrived damp');
  await desk.press('Refund');
  await desk.see('Only ₹600.00 is left to refund.');
  await desk.fill('Amount (₹)', 'Rs 250.5');
  const loseReply = route => route.fetch().then(() => route.abort());
  await desk.page.route('**/refund', loseReply, { times: 1 });
  await desk.press('Refund ₹250.50');
  await desk.see('The server did not answer');
  await desk.press('Refund ₹250.50');
  await desk.see('Refund made');
  assert.equal(await spentAtBankP(), 60_000 - 25_050);

  await desk.act('Close ticket');
  const { status, messages } = await shopper.get(`/tickets/${id}`);
  assert.deepEqual(
    [status, messages.map(({ text }) => text)],
    [
      'closed',
      [
        MARKUP,
        'Sorry about that.',
        'We have refunded ₹250.50 under the purchase guarantee.',
      ],
    ],
  );
});

test('a payment is found with its history, and a stuck one is among the problems', async () => {
  const shopper = await potli.shopper();
  const { id } = await shopper.pay({
    purpose: 'addMoney',
    amountP: 199_010,
    method: 'upi',
  });
  await potli.bank.post('/answer', {
    paymentId: id,
    outcome: 'success',
    delayS: 7 * DAY_S,
  });
  await potli.advance(6 * MINUTE_S);
  const desk = await open('/payments?q=nothing');
  await desk.see('No payment found');
  await desk.fill('Mobile number or reference', `+91 ${shopper.phone}`);
  await desk.press('Find');
  await desk.see('₹1,990.10');
  await assertAccessible(desk);
  await desk.page.getByRole('table').getByRole('link').click();
  await desk.see('No answer in five minutes');
  await assertAccessible(desk);

  await desk.page.route('**/staff/problems', route => route.abort(), {
    times: 1,
  });
  await desk.follow('Problems');
  await desk.press('Retry');
  await desk.see(shopper.phone);
  await assertAccessible(desk);
});

test('an administrator sets price, stock, a picture and a deal, and the log shows each', async () => {
  const [{ id }] = await addProducts(potli, [
    { title: MARKUP, priceP: 50_000, mrpP: 60_000, stock: 3 },
  ]);
  const desk = await open(`/products/${id}`, { role: 'admin' });
  await desk.press('Change price');
  await desk.fill('Selling price (₹)', '700');
  await desk.press('Save price');
  await desk.see('The price cannot be above the MRP.');
  await desk.press('Cancel');
  await desk.act('Change price', { 'Selling price (₹)': '450.50' });
  await desk.act('Change stock', { 'Units on hand': '25' });

  const create = { width: 40, height: 40, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).png().toBuffer();
  await desk.press('Add a picture');
  await desk.page
    .getByLabel('Picture file')
    .setInputFiles({ name: 'lamp.png', mimeType: 'image/png', buffer });
  await desk.press('Upload');
  await desk.see('Picture added');
  await desk.page
    .getByRole('img', { name: 'Picture 1' })
    .evaluate(image => image.decode());

  const day = addDays(istDay(potli.ctx.clock.now()), 1);
  await desk.act('Set up a deal', {
    'Deal price (₹)': '399',
    'Starts (IST)': `${day}T12:00`,
    'Ends (IST)': `${day}T18:00`,
    'Units on offer': '10',
  });
  await assertAccessible(desk);
  const { priceP, stock, images, deal } = await (
    await potli.shopper()
  ).get(`/products/${id}`);
  assert.deepEqual(
    [priceP, stock, images.length, deal.priceP],
    [45_050, 25, 1, 39_900],
  );
  assert.deepEqual(new Date(deal.startsAt), new Date(`${day}T06:30Z`));

  await desk.follow('Deals');
  await desk.see('Choose a product');
  await assertAccessible(desk);
  await desk.act('End');
  await desk.see('No deals');
  await desk.follow('Action log');
  for (const entry of [
    'Price from ₹500.00 to ₹450.50',
    '22 more',
    'Added a picture',
    'Set up a deal',
    'Ended a deal',
  ]) {
    await desk.see(entry);
  }
  await assertAccessible(desk);
});

test('when a sign-in runs out, what was typed is still there after signing in again', async () => {
  const sale = await sell(potli, [{ priceP: 60_000 }]);
  await sale.advance('shipped');
  const staff = await addLogin(potli);
  const desk = await open(`/orders/${sale.orderId}`, { staff });
  await desk.press('Delivery failed');
  await desk.fill('Reason', 'The road is flooded');
  await desk.fill(CAN_BE_SOLD, 'all');
  await potli.advance(12 * HOUR_S);
  await desk.page.evaluate(() =>
    window.dispatchEvent(new Event('visibilitychange')),
  );
  await desk.see('Your sign-in has ended');
  await desk.signIn(staff);
  await desk.press('Call off and refund ₹600.00');
  await desk.see(`${sale.order.number} is cancelled`);
  assert.equal((await sale.read()).deliveryFailure, 'The road is flooded');
});
