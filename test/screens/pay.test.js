import { RESPONSE_CODES } from '@potli/rules/responseCodes.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AppState,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { PayButton, PayMethodPicker } from '../../app/src/components/payment';
import { BankPage } from '../../app/src/components/payment/BankPage';
import { useMethodChoice } from '../../app/src/hooks/useMethodChoice';
import { ScanScreen } from '../../app/src/screens/Scan/ScanScreen';
import { SendMoneyScreen } from '../../app/src/screens/SendMoney/SendMoneyScreen';
import { paymentFields, workOutChoice } from '../../app/src/utils/payChoice';
import { responseMessage } from '../../app/src/utils/payments';
import { nativeView, sendFromView, showQrCodes } from './support/nativeViews';
import { currentRoute, renderScreen } from './support/render';
import { serve } from './support/server';

const purpose = 'order';
const phone = { upiApps: ['gpay', 'bhim'], canLink: true };
const OPTIONS = {
  methods: { order: ['wallet', 'upi', 'card', 'emi', 'netbanking'] },
  upiApps: ['phonepe', 'gpay', 'bhim', 'qr'],
  canLink: true,
  isBound: true,
  down: [],
  walletP: 125_000,
  bankLinks: [
    {
      id: 'link',
      bankId: 'tamra',
      bankName: 'Tamra Bank',
      maskedAccount: '••4821',
      hasPin: true,
    },
  ],
  cards: [{ id: 'visa', network: 'Visa', last4: '7306', issuer: 'tamra' }],
  banks: [],
  emi: [
    { issuer: 'tamra', minP: 300_000, months: 3, yearlyRateBp: 1600 },
    { issuer: 'neelam', minP: 500_000, months: 3, yearlyRateBp: 1300 },
  ],
  last: { method: 'cod', source: {} },
};

test('the wallet’s part rules out cash, and EMI on what is left', async () => {
  serve({ 'GET /payment-options': OPTIONS });
  const confirmed = jest.fn();
  function Form() {
    const choice = useMethodChoice({ amountP: 400_000, purpose });
    return (
      <>
        <PayMethodPicker choice={choice} />
        <PayButton
          choice={choice}
          onPress={() => choice.confirm().then(confirmed)}
        />
      </>
    );
  }
  await renderScreen(Form);
  expect(
    await screen.findByRole('radio', { name: /Cash on delivery/ }),
  ).toBeChecked();
  expect(screen.getByRole('radio', { name: /EMI/ })).toBeEnabled();
  fireEvent.press(screen.getByRole('switch'));
  expect(
    screen.getByRole('radio', { name: /Cash on delivery/ }),
  ).toBeDisabled();
  expect(screen.getByRole('radio', { name: /EMI/ })).toBeDisabled();
  fireEvent.press(
    screen.getByRole('button', { name: 'Pay with UPI ₹2,750.00' }),
  );
  await waitFor(() =>
    expect(confirmed).toHaveBeenCalledWith({
      method: 'upi',
      walletP: 125_000,
      bankLinkId: 'link',
    }),
  );
});

test.each([
  [125_000, { usesWallet: true }, { method: 'wallet', walletP: 125_000 }],
  [5_000_001, {}, { method: 'upi', bankLinkId: 'link' }],
  [
    300_000,
    { method: 'emi', emiMonths: 3, emiIssuer: 'tamra' },
    { method: 'emi', cardId: 'visa', emiMonths: 3, emiIssuer: 'tamra' },
  ],
  [
    500_000,
    { method: 'emi', emiMonths: 3, emiIssuer: 'neelam' },
    { method: 'emi', saveCard: false, emiMonths: 3, emiIssuer: 'neelam' },
  ],
  [100, { method: 'card', cardId: null }, { method: 'card', saveCard: false }],
])('%i paise with %j is paid as %j', (amountP, picked, fields) => {
  expect(
    paymentFields(workOutChoice(OPTIONS, { purpose, amountP, phone }, picked)),
  ).toEqual(fields);
});

const lastBy = upiApp => ({ last: { method: 'upi', source: { upiApp } } });

test.each([
  ['the app last used', lastBy('bhim'), {}, 'bhim'],
  [
    'the linked account, once that app is gone',
    lastBy('phonepe'),
    {},
    undefined,
  ],
  ['an installed app, with no account linked', { bankLinks: [] }, {}, 'gpay'],
  [
    'linking, with no app either',
    { bankLinks: [] },
    { upiApps: [] },
    undefined,
  ],
  [
    'an installed app, while the linked bank is down',
    { down: [{ method: 'upi', bankId: 'tamra' }] },
    {},
    'gpay',
  ],
  [
    'a QR code, with no app and no pad',
    {},
    { upiApps: [], canLink: false },
    'qr',
  ],
])('UPI starts on %s', (_, options, ofPhone, upiApp) => {
  const asked = { purpose, amountP: 100, phone: { ...phone, ...ofPhone } };
  expect(workOutChoice({ ...OPTIONS, ...options }, asked, {}).upiApp).toBe(
    upiApp,
  );
});

test('a pop-up on the bank’s page opens in the same view, and an empty one does not wipe it', async () => {
  serve({});
  await renderScreen(() => <BankPage url="https://bank.test/pay" />);
  const { props } = nativeView('RNCWebView');
  expect(props.javaScriptCanOpenWindowsAutomatically).toBe(true);
  expect([props.setSupportMultipleWindows, props.hasOnOpenWindowEvent]).toEqual(
    [false, false],
  );
  const { shouldStartLoadWithLockIdentifier: decided } =
    NativeModules.RNCWebViewModule;
  for (const [url, mayLoad] of [
    ['about:blank', false],
    ['https://issuer.test/otp', true],
  ]) {
    await sendFromView('RNCWebView', 'onShouldStartLoadWithRequest', {
      url,
      isTopFrame: true,
      lockIdentifier: 7,
    });
    expect(decided).toHaveBeenLastCalledWith(mayLoad, 7);
  }
});

test('the app words every bank response code as the server does', () => {
  for (const [code, { message }] of Object.entries(RESPONSE_CODES)) {
    expect(responseMessage(code)).toBe(message);
  }
});

test('contacts are asked for in the platform’s own way, and limited access counts', async () => {
  serve({ 'GET /pay-hub': { payees: [], transactions: [] } });
  const { Contacts } = NativeModules;
  const asks = {
    android: jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('granted'),
    ios: Contacts.requestPermission.mockResolvedValue('limited'),
  };
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    {
      givenName: 'Lata',
      familyName: 'Nair',
      phoneNumbers: [{ number: '098123 45670' }],
    },
  ]);
  await renderScreen(SendMoneyScreen, { leadsTo: ['Amount'] });
  fireEvent.press(await screen.findByText('Lata Nair'));
  expect(currentRoute().params).toEqual({ phone: '9812345670' });
  expect(
    Object.keys(asks).filter(name => asks[name].mock.calls.length),
  ).toEqual([Platform.OS]);
});

test('the torch lights, and only the first of many reads counts', async () => {
  serve({});
  AppState.currentState = 'active';
  await renderScreen(ScanScreen, { leadsTo: ['Amount'] });
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  expect(nativeView('CameraView').props.torch).toBe('on');
  const values = [
    undefined,
    'upi://pay?pa=first@ybl',
    'upi://pay?pa=second@ybl',
  ];
  await showQrCodes(...values);
  expect(currentRoute().params).toEqual({ qrText: values[1] });
});

test.each(['onShouldStartLoadWithRequest', 'onLoadingStart'])(
  'the bank’s page ends at the return address, on %s',
  async event => {
    serve({});
    const onFinish = jest.fn();
    await renderScreen(() => (
      <BankPage url="https://bank.test/pay" onFinish={onFinish} />
    ));
    const goTo = url => sendFromView('RNCWebView', event, { url });
    await goTo('https://bank.test/otp?next=https://potli.test/bank/return');
    expect(onFinish).not.toHaveBeenCalled();
    await goTo('https://potli.test/bank/return?ref=1');
    expect(onFinish).toHaveBeenCalled();
  },
);
