import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, NativeModules, Platform } from 'react-native';
import { config } from '../../app/src/config';
import { OPEN_FORM, PAY } from './support/forms';
import { expectToSee, openPhone } from './support/phone';
import { realServer } from './support/realServer';
import { currentRoute } from './support/render';

const potli = realServer();
const radio = { role: 'radio' };

/** The server reads the gateway's options once a minute. */
async function misbehave(wishes) {
  await potli.bank.post('/behaviour', wishes);
  await potli.advance(61);
}
afterEach(() => misbehave({}));

async function signIn(wishes) {
  const shopper = await potli.shopper(wishes);
  return { potli, shopper, phone: await openPhone(potli, shopper) };
}

describe('verifying the phone', () => {
  async function startLinking() {
    const { shopper, phone } = await signIn({ bankLink: false });
    await phone.open('BankAccounts', { startsLinking: true });
    return {
      phone,
      isBound: async () => (await shopper.get('/payment-options')).isBound,
    };
  }

  async function untilSent(phone) {
    await act(async () => config.upiPad.bind.mock.results[0]?.value);
    await phone.perform();
  }

  function leaveTheApp() {
    AppState.currentState = 'background';
    AppState.addEventListener.mock.calls.at(-1)[1]('background');
    AppState.currentState = 'active';
  }

  test('fails on leaving the app, an unsent SMS and a late one, and there is no fourth try', async () => {
    const { phone, isBound } = await startLinking();
    const tries = {
      async 'You left Potli'({ text }) {
        leaveTheApp();
        return potli.bank.post('/sms', { text });
      },
      'The SMS wasn’t sent': async () => false,
      'didn’t get the SMS in time': () => potli.advance(46),
      'three tries a day': async () => true,
    };
    for (const [words, bind] of Object.entries(tries)) {
      config.upiPad.bind = jest.fn(bind);
      await phone.tap('Send the SMS');
      await untilSent(phone);
      expectToSee(words);
      expect([currentRoute().name, await isBound()]).toEqual([
        'VerifyPhone',
        false,
      ]);
    }
  });

  test('sends nothing until its permissions are given', async () => {
    config.upiPad.sims = async () => null;
    const { phone, isBound } = await startLinking();
    expectToSee('without SMS and phone access');
    config.upiPad.sims = async () => [{ id: 'only', carrier: 'Vaani' }];
    config.upiPad.bind.mockImplementation(({ text }) =>
      potli.bank.post('/sms', { text }),
    );
    await phone.tap('Retry');
    await phone.tap('Send SMS from SIM 1');
    await untilSent(phone);
    expectToSee('Tamra Bank');
    expect(config.upiPad.bind.mock.calls).toMatchObject([[{ simId: 'only' }]]);
    expect(await isBound()).toBe(true);
  });
});

test('a UPI app that does not open leaves the shopper free to pay another way', async () => {
  const [canOpen, open] = Platform.select({
    android: [NativeModules.UpiApps?.canOpen, NativeModules.UpiApps?.open],
    ios: [Linking.canOpenURL, Linking.openURL],
  });
  canOpen.mockResolvedValue(true);
  open.mockRejectedValueOnce(new Error('Uninstalled'));
  const scene = await signIn({ bankLink: false });
  const { phone } = scene;
  await OPEN_FORM.addMoney(scene);
  await phone.tap(/^Pay with PhonePe/);
  expectToSee('PhonePe didn’t open');
  await phone.tap('Choose another way to pay');
  expect(currentRoute().name).toBe('AddMoney');
  expect(phone.network.charges[0].body).toMatchObject({
    upiApp: 'phonepe',
    platform: Platform.OS,
  });
});

test('a bank or method that is down cannot be chosen, even one that went down while the form was open', async () => {
  await misbehave({
    down: [
      { method: 'netbanking', bankId: 'neelam' },
      { method: 'upi', bankId: 'tamra' },
    ],
  });
  const scene = await signIn();
  const { phone } = scene;
  await OPEN_FORM.addMoney(scene);
  expectToSee('Tamra Bank isn’t working just now');
  expect(phone.find(/Potli UPI/, 'radio')).toBeUndefined();
  await phone.tap(/Net banking/, radio);
  await phone.tap('Choose a bank');
  expect(screen.getByRole('button', { name: /Neelam Bank/ })).toBeDisabled();
  await phone.tap(/Kesar/);
  await phone.tap(/Credit or debit card/, radio);
  await misbehave({ down: [{ method: 'card' }] });
  await phone.tap(PAY);
  expectToSee('isn’t working just now. Choose another.');
  expect(screen.getByRole('radio', { name: /debit card/ })).toBeDisabled();
});

test('EMI is quoted by the card’s bank, in whole rupees', async () => {
  const { shopper, phone } = await signIn();
  await shopper.put('/cart', {
    lines: [{ productId: potli.productId, qty: 10 }],
  });
  await phone.open('Checkout');
  await phone.tap(/EMI/, radio);
  expectToSee('3 months × about ₹2,054');
  expect(phone.find(/Panna/, 'radio')).toBeUndefined();
  await phone.tap('Neelam Bank', radio);
  expect(phone.find(/9 months/, 'radio')).toBeUndefined();
  await phone.tap(/3 months × about ₹2,044/, radio);
  await phone.tap(PAY);
  const [{ source }] = (await shopper.get('/payments')).items;
  expect(source.emi).toMatchObject({ issuer: 'neelam', yearlyRateBp: 1300 });
});

test('a refund that the bank refuses asks where to go, and asks again when that payout comes back', async () => {
  const scene = await signIn();
  const { shopper, phone } = scene;
  await OPEN_FORM.order(scene);
  await phone.tap(PAY);
  const [{ id, refId }] = (await shopper.get('/payments')).items;
  await potli.bank.post('/answer', { paymentId: id, outcome: 'success' });
  await misbehave({ failedRefunds: 1 });
  await shopper.post(`/orders/${refId}/cancel`, {});
  await potli.advance(0);

  async function sendTo(destination) {
    await phone.open('Payment', { id });
    expectToSee('Your refund is waiting');
    await phone.tap('Choose where it goes');
    await phone.tap(destination, radio);
    await phone.tap('Send my refund ₹600.00');
  }
  await sendTo(/A UPI ID/);
  expectToSee('Enter a UPI ID such as');
  await phone.fill('UPI ID', 'Meera@YBL ');
  await phone.tap('Send my refund ₹600.00');
  expect(phone.dialog().title).toBe('Send ₹600.00 to meera@ybl?');
  await phone.tap('Yes, send it');
  expect(currentRoute().name).toBe('Payment');
  await potli.advance(0);

  const [{ payoutId }] = (await shopper.get(`/payments/${id}`)).refunds;
  await potli.bank.post('/reverse', { id: payoutId });
  await sendTo(/Potli wallet/);
  expectToSee('Payment refunded');
  expect((await shopper.get('/wallet')).balanceP).toBe(60_000);
});
