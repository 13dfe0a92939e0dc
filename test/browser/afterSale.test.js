import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BASKET, sell } from '../../harness/afterSale.js';
import { eventually } from '../../harness/eventually.js';
import { payFor, startOrder } from '../../harness/orders.js';
import { openConsole } from '../../harness/staff.js';
import { rupees } from '../../rules/money.js';
import { DAY_S, HOUR_S, istDay, MINUTE_S } from '../../rules/time.js';
import { advanceOrder } from '../../server/domains/commerce/index.js';
import { browserForTests } from '../support/browser.js';
import { pageCountOf } from '../support/pdf.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);

const openOrder = ({ shopper, orderId }, options) =>
  browser.openApp({
    shopper,
    route: 'Order',
    params: { id: orderId },
    ...options,
  });

const openDesk = ({ orderId }) =>
  openConsole(potli, browser, { path: `/orders/${orderId}` });

const seeStep = (app, name) =>
  app.page.getByRole('listitem', { name }).waitFor();

const titlesShown = app =>
  app.page.evaluate(() => window.notifications?.map(({ title }) => title));

const untilRegistered = ({ userId }) =>
  eventually(async () =>
    assert.ok(
      await potli.ctx.db
        .one`select token from devices where user_id = ${userId} and platform = 'web'`,
    ),
  );

const untilPushed = (app, words) =>
  app.page.waitForResponse(
    async response =>
      response.url().includes('/stand-ins/push/') &&
      (await response.text()).includes(words),
  );

test('Acceptance check 5: an order shipped in the console shows in the timeline, with one notification', async () => {
  const sale = await sell(potli, BASKET);
  await sale.advance('packed');
  const [app, desk] = await Promise.all([openOrder(sale), openDesk(sale)]);
  await seeStep(app, /Shipped, still to come/);
  await untilRegistered(sale.shopper);
  await app.untilOnHub();

  await desk.act('Mark shipped', {
    Courier: 'Dak Express',
    'Tracking number': 'DX42',
  });
  await seeStep(app, /Shipped, current step/);
  await untilPushed(app, 'has shipped');
  await app.see('DX42');
  assert.deepEqual(await titlesShown(app), ['Your order is on its way']);
});

test('with the hub out of reach, the push alone tells of a change, and a tap opens the order', async () => {
  const sale = await sell(potli, BASKET);
  const app = await browser.openApp({
    shopper: sale.shopper,
    route: 'Account',
    beforeLoad: page => page.routeWebSocket(/hubs/, socket => socket.close()),
  });
  await untilRegistered(sale.shopper);
  await Promise.all([app.tap(/Your order is packed/), sale.advance('packed')]);
  await seeStep(app, /Packed, current step/);
  await eventually(async () =>
    assert.ok((await sale.shopper.get('/notices')).items[0].isRead),
  );

  await sale.advance('shipped');
  await app.go('Account');
  await app.tap(/^Notifications .* \d new$/);
  await app.see('is packed and ready to leave');
  await eventually(async () =>
    assert.equal((await sale.shopper.get('/notices/unread')).unread, 0),
  );
});

test('Acceptance check 2: delivering a ₹2,100 basket in the console puts ₹210 in the wallet', async () => {
  const sale = await sell(potli, BASKET);
  await sale.advance('outForDelivery');
  const [app, desk] = await Promise.all([openOrder(sale), openDesk(sale)]);
  await app.see('Cashback after delivery');
  await desk.act('Mark delivered');
  await app.see('Cashback earned+₹210.00');
  assert.equal(await sale.shopper.walletP(), rupees(210));
});

test('part of an order is returned for the refund that was shown first', async () => {
  const sale = await sell(potli, BASKET);
  await sale.advance('delivered');
  const app = await openOrder(sale);
  await app.tap('Return items');
  await app.tap(/Basmati/, 'checkbox');
  await app.tap(/One less of Basmati/);
  await app.tap('Damaged', 'radio');
  await app.fill('Anything to add? (optional)', 'The bag was torn');
  await app.tap('Request return ₹750.00');
  await app.see('Damaged: The bag was torn');

  const desk = await openDesk(sale);
  await desk.see('ReasonDamaged');
  await desk.act('Receive return', { 'Can the goods be sold?': 'none' });
  await app.see('₹750.00 refunded');
  await app.see('Partly refunded');
  await desk.page.locator('h1 + .pill').getByText('Partly refunded').waitFor();
  assert.equal(await sale.spentAtBankP(), rupees(1350));
});

test('cancelling asks first, and shows where each part of the refund went', async () => {
  const app = await openOrder(
    await sell(potli, BASKET, { walletP: rupees(100) }),
  );
  await app.tap('Cancel order');
  await app.see('₹2,100.00 will go back the way you paid.');
  await app.tap('Yes, cancel it');
  await app.see('₹100.00 refunded to your wallet');
  await app.see('₹2,000.00 refunded to your bank');
});

test('cancelling an unpaid order first calls off its payment at the bank', async () => {
  const sale = await sell(potli, BASKET, { place: startOrder });
  await payFor(sale.shopper, sale.order);
  const app = await openOrder(sale);
  await app.see('Waiting for your bank. Don’t pay again.');
  await app.tap('Cancel order');
  await app.see('Any debit for it will come back');
  await app.tap('Yes, cancel it');
  await app.see('Order not placed');
  assert.equal((await sale.read()).payments[0].status, 'failed');
});

test('an item is cancelled, and the open order follows its invoice and its tracking', async () => {
  const sale = await sell(potli, BASKET);
  const app = await openOrder(sale);
  await app.tap('Cancel some items');
  await app.tap(/Basmati/, 'checkbox');
  await app.see('under the ₹499.00 that free delivery needs');
  await app.tap(/One less of Basmati/);
  await app.see('cashback will fall from ₹210.00 to ₹60.00');
  await app.tap('Cancel these items');
  await app.see('Cancelled by you');
  await app.see('₹900.00 refunded to your bank');

  await sale.advance('shipped');
  await app.see('with ₹183.04 GST');
  await advanceOrder(potli.ctx, {
    orderId: sale.orderId,
    status: 'shipped',
    trackingNumber: 'DX43',
  });
  await app.see('DX43');
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(/^Download Tax invoice/),
  ]);
  assert.equal(
    await pageCountOf(new Response(await file.createReadStream())),
    1,
  );
});

test('an order whose debit is unconfirmed never says that nothing was paid', async () => {
  const sale = await sell(potli, BASKET, { place: startOrder });
  const { id: paymentId } = await payFor(sale.shopper, sale.order);
  await potli.bank.post('/answer', {
    paymentId,
    outcome: 'success',
    delayS: HOUR_S,
  });
  await potli.advance(6 * MINUTE_S);
  const app = await openOrder(sale);
  await app.see('Payment unconfirmed');
  await app.see('Any debit will come back');
  await app.tap('Cancel order');
  await app.see('Any debit for it will come back');
  assert.equal(await app.text(/Not paid|won’t be charged/).count(), 0);
});

test('an unpaid order leads to paying for it, and a delivered one to rating it', async () => {
  const unpaid = await sell(potli, BASKET, { place: startOrder });
  const app = await openOrder(unpaid);
  await app.tap('Pay now ₹2,100.00');
  const { name, params } = await app.route();
  assert.deepEqual([name, params], ['PayOrder', { orderId: unpaid.orderId }]);

  const delivered = await sell(potli, BASKET);
  await delivered.advance('delivered');
  const rater = await openOrder(delivered);
  await rater.tap('Rate Assam Tea 500 g');
  assert.deepEqual((await rater.route()).params, {
    productId: delivered.lines[1].productId,
  });
});

test('orders open offline from a cold start, even one that was never opened', async () => {
  const { shopper, order } = await sell(potli, BASKET);
  const app = await browser.openApp({ shopper, route: 'Orders' });
  await app.see(order.number);
  await app.setOffline(true);
  await app.restart();
  await app.go('Orders');
  await app.see('You’re offline');
  await app.tap(new RegExp(order.number));
  await seeStep(app, /Placed, current step/);
  assert.ok(
    await app.page.getByRole('button', { name: 'Cancel order' }).isDisabled(),
  );
});

test('a guarantee claim is answered and refunded in the console, and read as a chat', async () => {
  const { shopper, order, advance } = await sell(potli, BASKET);
  await advance('shipped');
  const app = await browser.openApp({ shopper, route: 'Support' });
  await app.tap('Make a claim');
  await app.tap(new RegExp(order.number));
  await app.tap('Send claim');
  await app.see('Write a few words.');
  await app.fill('Tell us what happened', 'It has been <b>weeks</b>');
  await app.tap('Send claim');
  await app.fill('Write a message', 'Any news?');
  await app.tap('Send');
  await app.page.getByRole('log').getByText('Any news?').waitFor();

  const [{ id, claim }] = (await shopper.get('/tickets')).items;
  assert.equal(claim, 'notArrived');
  const desk = await openConsole(potli, browser, { path: `/tickets/${id}` });
  await desk.act('Refund under the guarantee', {
    'Amount (₹)': '2100',
    Reason: 'Lost on the way',
  });
  await desk.fill('Your reply', 'Sorry. We have refunded it.');
  await desk.press('Send reply');
  await app.page.getByRole('log').getByText('We have refunded it.').waitFor();
  await app.tap('That solved it');
  await app.see('This ticket is closed.');
  await app.pressBack();
  await app.see('Your tickets');
});

test('when its token runs out, the app comes back to the hub with a fresh one', async () => {
  const sale = await sell(potli, BASKET);
  const greeted = [];
  const app = await openOrder(sale, {
    beforeLoad: page =>
      page.on('websocket', socket =>
        socket.once('framereceived', () => greeted.push(socket)),
      ),
  });
  await eventually(() => assert.equal(greeted.length, 1));
  await potli.advance(HOUR_S);
  await eventually(() => assert.equal(greeted.length, 2));
  assert.notEqual(greeted[1].url(), greeted[0].url());
  await Promise.all([
    greeted[1].waitForEvent('framereceived', ({ payload }) =>
      payload.includes('"status":"packed"'),
    ),
    sale.advance('packed'),
  ]);
  await seeStep(app, /Packed, current step/);
});

test('Acceptance check 6: on day 11 after delivery, the Return button is hidden', async () => {
  const sale = await sell(potli, BASKET);
  await sale.advance('outForDelivery');
  const [app, desk] = await Promise.all([openOrder(sale), openDesk(sale)]);
  await desk.act('Mark delivered');
  await app.see('Return items');
  await potli.advance(11 * DAY_S);
  await app.see('Returns closed on');
  assert.equal(await app.text('Return items').count(), 0);
});

test('an order that is out for delivery early, or for ten days, shows one date', async () => {
  const sale = await sell(potli, [{ priceP: rupees(600) }]);
  await sale.advance('outForDelivery');
  const dateOf = day => Number(day.slice(-2));
  const app = await openOrder(sale);
  await app.see(
    new RegExp(`Arriving today\\w+, ${dateOf(istDay(potli.ctx.clock.now()))} `),
  );
  await potli.advance(10 * DAY_S);
  await app.see(
    new RegExp(`Running lateWas due \\w+, ${dateOf(sale.order.deliveryDay)} `),
  );
});
