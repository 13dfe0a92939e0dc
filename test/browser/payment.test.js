import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { bankAmounts, sendMoney } from '../../harness/transfers.js';
import { MINUTE_S } from '../../rules/time.js';
import {
  bankPage,
  closeBankPage,
  enterCard,
  enterNetBankingPassword,
  enterPin,
  setNewPin,
} from '../support/bankPage.js';
import { browserForTests } from '../support/browser.js';
import { potliForTests } from '../support/suite.js';

const potli = await potliForTests();
const browser = await browserForTests(potli);
const misbehave = wishes => potli.bank.post('/behaviour', wishes);
afterEach(() => misbehave({}));

async function openForm(route, params) {
  const shopper = await potli.shopper({ walletP: 125_000 });
  const app = await browser.openApp({
    shopper,
    route,
    params: { amountP: 50_000, ...params },
  });
  return {
    shopper,
    app,
    pay: () => app.tap(/^Pay .* ₹500.00$/),
    payments: async () => (await shopper.get('/payments')).items,
    atBank: () => bankPage(app).getByRole('heading').waitFor(),
  };
}
const openTransfer = () => openForm('Amount', { vpa: 'kabir@ybl' });

/** The server takes the next POST /payments, and the phone never hears of it. */
const loseNextReply = app =>
  app.page.route(
    '**/payments',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

test('Acceptance check 9: pending, then failure, shows a reversal and leaves the wallet unchanged', async () => {
  await misbehave({
    afterApproval: { outcome: 'debitedThenFailed', delayS: 2 * MINUTE_S },
  });
  const { shopper, app, pay } = await openTransfer();
  await pay();
  await enterPin(app);
  await app.see('Debited, and waiting for the payee’s bank. Don’t pay again.');
  assert.equal(await app.text(/^(Try|Pay) again/).count(), 0);
  await potli.advance(2 * MINUTE_S);
  await app.see('Payment failed');
  await app.see(
    /₹500.00 was debited and has been reversed.* Your wallet is unchanged/,
  );
  assert.deepEqual(
    [await bankAmounts(potli, shopper), await shopper.walletP()],
    [[-50_000, 50_000], 125_000],
  );
});

test('a finished bank page is no success, and a timed-out transfer warns against sending again', async () => {
  await misbehave({ afterApproval: { outcome: 'silent' } });
  const { app, pay, payments } = await openTransfer();
  await pay();
  await enterPin(app);
  await app.see('Payment pending');
  const [{ id }] = await payments();
  await potli.advance(5 * MINUTE_S);
  await app.see('Don’t send this again yet');
  assert.equal(await app.text(/^(Try|Pay) again/).count(), 0);
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  await app.see('Payment successful');
});

test('a bank’s page that is left open past the time-out is cancelled, and the transfer can be tried again', async () => {
  const { shopper, app, pay, atBank } = await openTransfer();
  await pay();
  await atBank();
  await potli.advance(5 * MINUTE_S);
  await app.tap('Try again ₹500.00');
  await enterPin(app);
  await app.see('Payment successful');
  assert.deepEqual(await bankAmounts(potli, shopper), [-50_000]);
});

test('leaving the bank’s page, by its button or Android’s, cancels and returns to the form', async () => {
  const { shopper, app, pay, payments, atBank } = await openTransfer();
  for (const leave of [() => closeBankPage(app), app.pressBack]) {
    await pay();
    await atBank();
    await leave();
    await app.see('Five hundred rupees');
  }
  await app.see('The payment was cancelled');
  assert.deepEqual(
    (await payments()).map(({ responseCode }) => responseCode),
    ['ZA', 'ZA'],
  );
  assert.deepEqual(await bankAmounts(potli, shopper), []);
});

test('wrong PINs lead to another try, a lock-out to a new PIN, and a risk check back to the form', async () => {
  await misbehave({ afterApproval: { outcome: 'declined', code: 'U16' } });
  const { app, pay } = await openTransfer();
  await pay();
  for (let tries = 0; tries < 2; tries++) {
    await enterPin(app, '0000');
    await app.see('The UPI PIN was wrong');
    await app.tap('Try again ₹500.00');
  }
  await enterPin(app, '0000');
  await app.tap('Set a new UPI PIN');
  await setNewPin(app, '8642');
  await enterPin(app, '8642');
  await app.see('A UPI risk check declined this payment.');
  await app.tap('Change the account or amount');
  await app.see('Five hundred rupees');
});

test('an app killed on the bank’s page reopens on that payment, once', async () => {
  const { shopper, app, pay, atBank } = await openTransfer();
  await pay();
  await atBank();
  await app.restart();
  await app.tap('Enter your UPI PIN');
  await enterPin(app);
  await app.see('Payment successful');
  await app.settle();
  await app.restart();
  await app.settle();
  assert.notEqual((await app.route()).name, 'Payment');
  assert.deepEqual(await bankAmounts(potli, shopper), [-50_000]);
});

test('a lost reply still leads to the bank, and a restart makes no second payment', async () => {
  const { app, pay, payments, atBank } = await openTransfer();
  await loseNextReply(app);
  await pay();
  await atBank();
  await app.restart();
  await app.tap('Cancel this payment');
  await app.see('Five hundred rupees');
  assert.equal((await payments()).length, 1);
});

test('offline nothing can be paid, and a payment that did not reach the bank is sent again on a tap', async () => {
  const { app, pay, payments } = await openForm('AddMoney');
  await app.settle();
  await app.setOffline(true);
  await app.page
    .getByRole('button', { name: /^Pay with UPI/, disabled: true })
    .waitFor();
  await app.setOffline(false);
  await app.settle();
  await misbehave({ lostRequests: 1 });
  await pay();
  await app.see('Reaching your bank');
  await misbehave({});
  await app.tap('Continue to your bank');
  await enterPin(app);
  await app.see('Payment successful');
  assert.equal((await payments()).length, 1);
});

test('the wallet is topped up by card, saved card and net banking, up to its limit', async () => {
  const { app, pay } = await openForm('AddMoney');
  async function finishAndReopen() {
    await app.see('Payment successful');
    await app.tap('Done');
    await app.go('AddMoney');
    await app.tap('₹500.00', 'radio');
  }
  await app.tap(/^Credit or debit card/, 'radio');
  await app.tap(/^Save this card/, 'checkbox');
  for (let times = 0; times < 2; times++) {
    await pay();
    await enterCard(app);
    await finishAndReopen();
    await app.see('Visa ••1111');
  }
  await app.tap(/^Net banking/, 'radio');
  await pay();
  await enterNetBankingPassword(app);
  await finishAndReopen();
  await app.fill('Amount', '7250.01');
  await app.tap(/^Pay by net banking/);
  await app.page
    .getByRole('alert')
    .getByText('You can add up to ₹7,250.00 more.')
    .waitFor();
  await app.go('WalletStatement');
  await app.see('Bal. ₹2,250.00');
  await app.go('SavedCards');
  await app.tap('Remove Visa ••1111');
  await app.tap('Remove');
  await app.see('No saved cards');
});

test('an account is linked, made primary and unlinked, and a balance is checked', async () => {
  const { shopper, app } = await openForm('BankAccounts');
  await app.tap('Check balance');
  await enterPin(app);
  await app.see('₹10,00,000.00');
  await app.tap('Link another account');
  await app.tap('Neelam Bank');
  await app.tap('Make primary');
  await app.see(/^.?Neelam Bank ••\d+Primary$/u);
  await app.tap('Unlink');
  await app.see(/^Unlink Tamra Bank/);
  await app.tap('Unlink');
  await app.gone(shopper.vpa);
  await app.settle();
  assert.deepEqual(
    (await shopper.get('/bank-links')).items.map(link => link.bankName),
    ['Neelam Bank'],
  );
});

test('the history is searched and filtered, and opens a receipt that leads to support', async () => {
  const shopper = await potli.shopper();
  await sendMoney(potli, shopper, { note: 'Coorg trip' });
  const { payment } = await sendMoney(
    potli,
    shopper,
    { payeeVpa: 'kabir@ybl' },
    { outcome: 'declined', code: 'Z9' },
  );
  const app = await browser.openApp({ shopper, route: 'Transactions' });
  await app.see('Kabir');
  await app.tap('Search and filter');
  await app.fill('Name, note, amount or UPI ref', 'coorg');
  await app.gone('Kabir');
  await app.tap('Status');
  await app.tap('Failed', 'radio');
  await app.tap('Show everything');
  await app.tap(/^Kabir/);
  await app.see('There is not enough in your bank account.');
  await app.tap('Get help with this payment');
  const { name, params } = await app.route();
  assert.deepEqual([name, params], ['NewTicket', { paymentId: payment.id }]);
});
