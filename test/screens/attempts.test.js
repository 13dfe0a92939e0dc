import { screen } from '@testing-library/react-native';
import { CART } from '../../app/src/api/cart';
import { queryClient } from '../../app/src/api/queryClient';
import { STOREFRONT } from '../../app/src/api/storefront';
import { WALLET } from '../../app/src/api/wallet';
import { storage } from '../../app/src/device/storage';
import { chooseMethod, OPEN_FORM, PAY } from './support/forms';
import { expectToSee, openPhone } from './support/phone';
import { realServer } from './support/realServer';
import { currentRoute } from './support/render';

const potli = realServer();
const REPLY_LOST = { request: 'arrives', reply: 'outage' };

async function atForm(purpose, method) {
  const shopper = await potli.shopper({ walletP: 500_000 });
  const phone = await openPhone(potli, shopper);
  async function reopen() {
    await OPEN_FORM[purpose]({ potli, shopper, phone });
    await chooseMethod(phone, method);
  }
  await reopen();
  return {
    shopper,
    phone,
    reopen,
    pay(fault) {
      phone.network.fault = fault;
      return phone.tap(PAY);
    },
    payments: async () => (await shopper.get('/payments')).items,
  };
}

const answer = (outcome, more) =>
  potli.bank.post('/answer', {
    paymentId: currentRoute().params.id,
    outcome,
    ...more,
  });

test('a recharge whose reply was lost, bought again much later, shows the first outcome', async () => {
  const { phone, pay, reopen, payments } = await atForm('recharge', 'wallet');
  await pay(REPLY_LOST);
  expectToSee('it may have gone through');
  await potli.advance(600);
  await phone.restart();
  phone.network.isDown = false;
  await reopen();
  await pay();
  expectToSee('Your earlier try had reached us');
  const [payment, ...more] = await payments();
  expect([currentRoute().params.id, more]).toEqual([payment.refId, []]);
});

test('an unconfirmed payment is shown by itself once the server answers', async () => {
  const { phone, pay } = await atForm('recharge', 'wallet');
  await pay(REPLY_LOST);
  phone.network.isDown = false;
  await phone.poll();
  expect(currentRoute().name).toBe('RechargeStatus');
  expect(phone.network.charges).toHaveLength(1);
});

test('a payment refreshes the wallet, and not the shop', async () => {
  const { pay } = await atForm('recharge', 'wallet');
  const keys = [WALLET, STOREFRONT, CART];
  keys.forEach(key => queryClient.setQueryData(key, {}));
  await pay();
  expect(
    keys.filter(key => queryClient.getQueryState(key).isInvalidated),
  ).toEqual([WALLET]);
});

test('a request that had not arrived is not sent again at the next start, and cannot pay when it does arrive', async () => {
  const { phone, pay, payments } = await atForm('recharge', 'wallet');
  await pay({ request: 'delayed', reply: 'hangs' });
  await phone.back();
  await phone.restart();
  expectToSee('Nothing was charged');
  await phone.network.deliverDelayed();
  expect(await payments()).toEqual([]);
});

test('after a lost reply, “Repeat this recharge” makes a new one', async () => {
  const { phone, pay, payments } = await atForm('recharge', 'wallet');
  await pay({ request: 'arrives', reply: 'lost' });
  await potli.advance(0);
  await phone.poll();
  await phone.tap('Repeat this recharge');
  await pay();
  const [second, first] = await payments();
  expect(currentRoute().params.id).toBe(second.refId);
  expect(first.refId).not.toBe(second.refId);
});

test('an attempt that release 0.1.0 left on the phone is asked about', async () => {
  const { shopper, phone } = await atForm('addMoney', 'upi');
  const request = { purpose: 'addMoney', amountP: 500, method: 'upi' };
  const clientRequestId = 'kept';
  const { id } = await shopper.post('/payments', {
    ...request,
    clientRequestId,
  });
  await storage.setItem(
    'paymentAttempt',
    JSON.stringify({ request, clientRequestId, startedAt: 1 }),
  );
  await phone.restart();
  expect([currentRoute().params.id, phone.network.charges]).toEqual([id, []]);
});

test('sending a transfer again closes the one left on the PIN page, which then says that the money has gone', async () => {
  const { phone, pay, reopen } = await atForm('transfer');
  await pay();
  const { id } = currentRoute().params;
  await reopen();
  await pay();
  await phone.tap('Send again');
  await answer('success');
  await phone.open('Payment', { id });
  expectToSee('Payment failed');
  expectToSee('This money has already gone');
  expect(phone.find('Enter your UPI PIN')).toBeUndefined();
});

test('a shop’s code keeps its amount and reference through a kill and a cancellation', async () => {
  const { phone, pay, payments } = await atForm('transfer');
  const qrText = 'upi://pay?pa=gulmohar.tea@tamra&am=60&tr=INV-7&mc=5812';
  await phone.open('Amount', { qrText });
  await pay();
  await phone.restart();
  await phone.tap('Cancel this payment');
  expectToSee('This code sets the amount.');
  await pay();
  expect((await payments()).map(({ payee }) => payee.qrText)).toEqual([
    qrText,
    qrText,
  ]);
});

test.each([
  ['recharge', 'Don’t pay', 'Pay again'],
  ['addMoney', 'Don’t pay', 'Pay again'],
  ['order', 'Don’t order', 'Order again'],
])('repeating a pending %s needs a confirmation', async (purpose, no, yes) => {
  const { phone, pay, reopen, payments } = await atForm(purpose, 'upi');
  await pay();
  await answer('success', { delayS: 200 });
  await reopen();
  await pay();
  expectToSee('is still with the bank, and may yet go through');
  await phone.tap(no);
  expect(await payments()).toHaveLength(1);
  await pay();
  await phone.tap(yes);
  expect(await payments()).toHaveLength(2);
});

test('a debit that stays unconfirmed is called that, and is promised back', async () => {
  const { phone, pay } = await atForm('order', 'upi');
  await pay();
  await answer('success', { delayS: 9000 });
  await potli.advance(301);
  await phone.poll();
  expectToSee('Payment unconfirmed');
  expectToSee('was debited, it will return');
});

test('a cash order whose reply was lost is shown in place of paying by UPI', async () => {
  const { shopper, phone, pay, payments } = await atForm('order', 'cod');
  await pay(REPLY_LOST);
  await chooseMethod(phone, 'upi');
  phone.network.isDown = false;
  await pay();
  expectToSee('Thank you for your order');
  const { items } = await shopper.get('/orders');
  expect(items.map(({ payMethod }) => payMethod)).toEqual(['cod']);
  expect(await payments()).toEqual([]);
});

test('the receipt of a transfer that succeeded after its retry says “You paid twice”', async () => {
  const { phone, pay, reopen } = await atForm('transfer');
  await pay();
  const { id } = currentRoute().params;
  await answer('success', { delayS: 400 });
  await potli.advance(301);
  await reopen();
  await pay();
  await phone.tap('Send again');
  await answer('success');
  await phone.poll();
  expect(screen.queryByText('You paid twice')).toBeNull();
  await potli.advance(100);
  await phone.open('Payment', { id });
  expectToSee('You paid twice');
  expectToSee('Ask them to send one back');
});
