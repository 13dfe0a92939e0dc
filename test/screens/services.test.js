import { addDays, istDay } from '@potli/rules/time.js';
import { screen } from '@testing-library/react-native';
import { chooseMethod, OPEN_FORM, PAY } from './support/forms';
import { expectToSee, openPhone } from './support/phone';
import { realServer } from './support/realServer';
import { currentRoute } from './support/render';

const potli = realServer();

async function start() {
  const shopper = await potli.shopper({ walletP: 9_000_000 });
  return { potli, shopper, phone: await openPhone(potli, shopper) };
}

async function whilePartner(partner, behaviour, work) {
  await potli.controls.post(`/${partner}/behaviour`, behaviour);
  await work().finally(() => potli.controls.post(`/${partner}/behaviour`, {}));
}

const accountOf = ending => ({
  billerId: 'roshnai',
  consumerNo: `17001234500${ending}`,
});

async function payBill(shopper, account) {
  const { id: refId, amountP } = await shopper.post('/bills', account);
  await shopper.post('/payments', {
    purpose: 'bill',
    refId,
    amountP,
    method: 'wallet',
    clientRequestId: refId,
  });
  await potli.advance(0);
}

test('a new ticket and its receipt open offline, and it leads to the flight back with its travellers', async () => {
  const { phone } = await start();
  await phone.open('Trips');
  expectToSee('No trips yet');
  const date = addDays(istDay(new Date()), 5);
  await phone.open('FlightSearch', { date });
  await phone.tap('Search flights');
  await phone.tap(/Non-stop/);
  await phone.fill('Traveller 1’s full name', 'Lata Nair');
  await phone.fill('Age of traveller 1', '9');
  await phone.fill('E-mail for the ticket', 'lata@example.com');
  await chooseMethod(phone, 'wallet');
  await phone.tap(PAY);
  expectToSee('must fly with someone aged 18');
  await phone.fill('Age of traveller 1', '61');
  await phone.tap(PAY);
  await potli.advance(0);
  await phone.poll();
  await phone.tap('Receipt');

  await phone.setOnline(false);
  await phone.restart();
  await phone.open('Trips');
  await phone.tap(/PNR \w{6}/);
  await phone.tap('Receipt');
  expectToSee('Payment successful');

  await phone.back();
  await phone.setOnline(true);
  await phone.tap('Book the flight back');
  expect(currentRoute().params).toMatchObject({ from: 'BOM', to: 'DEL' });
  await phone.tap('Search flights');
  await phone.tap(/Non-stop/);
  for (const kept of ['Lata Nair', '61', 'lata@example.com']) {
    expect(screen.getByDisplayValue(kept)).toBeOnTheScreen();
  }
});

test('a recharge refused after a UPI payment says why, at once and on its receipt', async () => {
  const visit = await start();
  const { phone } = visit;
  await OPEN_FORM.recharge(visit);
  await chooseMethod(phone, 'upi');
  await phone.tap(PAY);
  const { id: paymentId } = currentRoute().params;
  await whilePartner('recharge', { fails: true }, async () => {
    await potli.bank.post('/answer', { paymentId, outcome: 'success' });
    await potli.advance(0);
  });
  await phone.poll();
  expectToSee('The operator turned it down.');
  await phone.tap('Receipt');
  expectToSee('The operator turned it down.');
});

test('a chosen operator can go back to being detected', async () => {
  const { phone } = await start();
  await phone.open('RechargePlans', {
    service: 'mobile',
    number: '9876543210',
    operator: 'bsnl',
  });
  expectToSee('BSNL');
  await phone.tap('Change the operator');
  await phone.tap(/Detect from the number/, { role: 'radio' });
  expect(screen.queryByText(/BSNL/)).toBeNull();
  expectToSee(/^(Jio|Airtel|Vi) · /);
});

test('the hub lists every due bill by its number, and a bill says when it is being paid or has just been', async () => {
  const { shopper, phone } = await start();
  const accounts = [1, 2, 3].map(accountOf);
  for (const account of accounts) {
    await shopper.post('/saved-billers', account);
  }
  await phone.open('Pay');
  accounts.forEach(({ consumerNo }) => expectToSee(consumerNo));

  await phone.tap(new RegExp(accounts[0].consumerNo));
  await chooseMethod(phone, 'wallet');
  await payBill(await potli.shopper({ walletP: 900_000 }), accounts[0]);
  await phone.tap(PAY);
  expectToSee('This bill has just been paid');
  expect(phone.network.charges).toEqual([]);

  await whilePartner('billers', { pendingS: 900 }, () =>
    payBill(shopper, accounts[1]),
  );
  await phone.fill('Consumer number', accounts[1].consumerNo);
  await phone.tap('Show my bill');
  expectToSee('the biller has yet to confirm it');
});
