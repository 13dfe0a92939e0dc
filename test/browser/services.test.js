import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phoneBook } from '../../harness/phoneBook.js';
import { buy, whilePartner } from '../../harness/partnerOrders.js';
import { openConsole } from '../../harness/staff.js';
import { bankAmounts } from '../../harness/transfers.js';
import { formatRupees, rupees } from '../../rules/money.js';
import { addDays, istDay } from '../../rules/time.js';
import { assertAccessible } from '../support/accessibility.js';
import { enterCard, enterPin } from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const walletP = rupees(40_000);

test('a contact’s mobile is recharged by UPI on a corrected operator, and once though chosen again while pending', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({
    shopper,
    route: 'Pay',
    beforeLoad: phoneBook('authorized', [['Amma', '+91 98765 43210']]),
  });
  await app.tap('Recharge');
  await app.fill('Mobile number', '98765');
  await app.tap('See plans');
  await app.see('Enter a 10-digit');
  await assertAccessible(app);

  await app.tap('Pick a contact');
  await app.tap(/^Amma/);
  await app.tap('Change the operator');
  await app.tap('Airtel', 'radio');
  await app.tap('Data', 'radio');
  await app.tap(/^₹79\.00/);
  const { params } = await app.route();
  await potli.bank.post('/behaviour', {
    afterApproval: { outcome: 'success', delayS: 200 },
  });
  await app.tap(/^Pay with UPI/);
  await enterPin(app);
  await app.tap('Close');
  await potli.bank.post('/behaviour', {});

  await app.go('PayRecharge', params);
  await app.tap(/^Pay with UPI/);
  await app.see('is still with the bank');
  await app.tap('Don’t pay');
  await potli.advance(200);
  const { items } = await shopper.get('/transactions');
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Airtel 9876543210'],
  );
  assert.deepEqual(await bankAmounts(potli, shopper), [-7900]);
});

test('a recent recharge is repeated, and charged once though the first reply is lost', async () => {
  const shopper = await potli.shopper({ walletP });
  const dth = {
    number: '1023456789',
    operator: 'tataPlay',
    planId: 'tataPlay-1',
  };
  const { amountP } = await buy(potli, shopper, 'recharge', dth);
  const app = await browser.openApp({
    shopper,
    route: 'Recharge',
    expected: [/ERR_FAILED/],
  });
  await app.tap(/^Tata Play/);
  await app.tap('Repeat this recharge');
  await app.page.route(
    '**/payments',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await app.tap(/^Pay from wallet/);
  await app.gone(/^Pay from wallet/);
  await app.see('Operator’s ref');
  assert.equal(await shopper.walletP(), walletP - 2 * amountP);
});

test('a bill is found, saved and paid by card, and each way of having none is explained', async () => {
  const shopper = await potli.shopper();
  const app = await browser.openApp({
    shopper,
    route: 'Bills',
    expected: [/status of (400|409|503)/],
  });
  async function lookUp(number, answer) {
    await app.fill('CA number', number);
    await app.tap('Show my bill');
    await app.see(answer);
  }
  await app.tap('Electricity');
  await app.fill('Biller or state', 'delhi');
  await app.gone('Roshnai Power');
  await app.tap(/^Deepshikha Vidyut/);
  await lookUp('1234', 'That doesn’t look right. Enter the 9 digits');
  await lookUp('100000404', 'The biller doesn’t know this number');
  await lookUp('100000204', 'Nothing is due');
  await whilePartner(potli, 'billers', { down: true }, () =>
    lookUp('100 200 300', 'The biller isn’t answering'),
  );
  await lookUp('100 200 300', 'Amount due');
  await app.tap('Save this biller', 'switch');
  await app.settle();
  await app.go('Pay');
  await app.tap(/^Deepshikha Vidyut .* Pay now$/);
  await app.tap(/^Credit or debit card/, 'radio');
  await app.tap(/^Pay by card/);
  await enterCard(app);
  await app.see('Biller’s ref');
  const [bill] = (await shopper.get('/bills')).items;
  assert.deepEqual(await bankAmounts(potli, shopper), [-bill.dueP]);

  await app.go('Bills');
  await app.tap('Deepshikha Vidyut 100200300');
  await app.see('Nothing is due');
  await app.tap('Back');
  await app.tap('Remove Deepshikha Vidyut');
  await app.tap('Remove');
  await app.gone('Saved billers');
});

test('Acceptance check 11: a flight is booked and cancelled, for the fare less the stated fee', async () => {
  const shopper = await potli.shopper({ walletP, name: 'Meera Nair' });
  await shopper.patch('/me', { email: 'meera@example.com' });
  const app = await browser.openApp({
    shopper,
    route: 'FlightSearch',
    expected: [/status of 409/],
  });
  async function flyTo(typed, row) {
    await app.tap(/^To,/);
    await app.fill('City or airport code', typed);
    await app.tap(row);
  }
  async function flyIn(days) {
    await app.tap(/^Date,/);
    await app.page
      .locator('input[type=date]')
      .fill(addDays(istDay(potli.ctx.clock.now()), days));
    await app.tap('Done');
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await flyTo('del', /^Delhi/);
  await app.see('Choose a different airport');
  await flyIn(-2);
  await app.see('Choose today or a later date.');
  await flyTo('bangalore', /^Bengaluru/);
  await flyIn(9);
  await app.tap('Search flights');
  await app.tap('Earliest first', 'radio');
  await app.tap(/Non-stop/);

  await app.tap(/^Use wallet balance/, 'switch');
  await app.tap(/^Pay from wallet/);
  await app.see('Enter an age');
  await app.fill('Age of traveller 1', '34');
  await assertAccessible(app);
  await whilePartner(potli, 'airline', { priceRiseP: 25_000 }, async () => {
    await app.tap(/^Pay from wallet/);
    await app.see('The fare is now');
    assert.equal(await shopper.walletP(), walletP);
    await app.tap(/^Pay from wallet/);
    await app.see('The ticket goes to meera@example.com.');
  });

  const [{ pnr, fareP, cancelFeeP, passengers }] = (
    await shopper.get('/bookings')
  ).items;
  assert.deepEqual(passengers, [{ name: 'Meera Nair', age: 34 }]);
  await app.tap('Done');
  await app.tap(new RegExp(`PNR ${pnr}`));
  await app.tap('Cancel this booking');
  await app.page
    .getByRole('dialog')
    .getByText(formatRupees(fareP - cancelFeeP))
    .waitFor();
  await app.tap('Cancel and refund');
  await app.see(`${formatRupees(fareP - cancelFeeP)} goes back`);
  assert.equal(await shopper.walletP(), walletP - cancelFeeP);
});

test('a refused recharge is explained from its receipt, and to staff', async () => {
  const shopper = await potli.shopper({ walletP });
  const { paymentId } = await whilePartner(
    potli,
    'recharge',
    { fails: true },
    () => buy(potli, shopper, 'recharge'),
  );
  const app = await browser.openApp({ shopper, route: 'Transactions' });
  await app.tap(new RegExp(shopper.phone));
  await app.see('Payment refunded');
  await app.tap('View the recharge');
  await app.see('The operator turned it down.');

  const desk = await openConsole(potli, browser, {
    path: `/payments/${paymentId}`,
  });
  await desk.see(/^Recharge · /);
  await desk.see(/^Refused$/);
  await desk.see('Not delivered by the operator, biller or airline');
});
