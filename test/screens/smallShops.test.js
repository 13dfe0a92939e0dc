import { screen } from '@testing-library/react-native';
import { config } from '../../app/src/config';
import { OPEN_FORM, PAY } from './support/forms';
import { expectToSee, openPhone } from './support/phone';
import { realServer } from './support/realServer';

const WAYS = [
  'Potli UPI',
  'QR code',
  'Use wallet',
  'debit card',
  'Net banking',
  'Cash on delivery',
];
const OF_ACCOUNT = ['Bank accounts', 'Saved cards'];

const shownOf = texts =>
  texts.filter(
    text => screen.queryAllByText(text, { exact: false }).length > 0,
  );

async function visit(potli, wishes = { bankLink: false }) {
  const shopper = await potli.shopper(wishes);
  const phone = await openPhone(potli, shopper);
  return {
    phone,
    async waysToPay(purpose) {
      await OPEN_FORM[purpose]({ potli, shopper, phone });
      return shownOf(WAYS);
    },
    async shownOn(route, texts) {
      await phone.open(route);
      return shownOf(texts);
    },
  };
}

async function expectOnlyTheGateway({ phone, waysToPay, shownOn }) {
  expect(await shownOn('Account', OF_ACCOUNT)).toEqual(['Saved cards']);
  expect(await waysToPay('order')).toEqual([
    'QR code',
    'debit card',
    'Net banking',
    'Cash on delivery',
  ]);
  await phone.tap(/Net banking/, { role: 'radio' });
  await phone.tap('Choose a bank');
  await phone.tap(/Neelam Bank/);
  await phone.tap(PAY);
  expectToSee('Secure bank page');
}

describe('a shop with only an SMS sender', () => {
  const potli = realServer({ adapters: ['sms'] });

  test('sells for cash, and shows nothing that it cannot serve', async () => {
    const { phone, waysToPay, shownOn } = await visit(potli);
    expect(await shownOn('Account', OF_ACCOUNT)).toEqual([]);
    expect(await waysToPay('order')).toEqual(['Cash on delivery']);
    await phone.tap(PAY);
    expectToSee('Thank you for your order');
  });
});

describe('a shop with only a gateway', () => {
  const potli = realServer({ adapters: ['sms', 'gateway'] });

  test('takes every method but a linked account', async () =>
    expectOnlyTheGateway(await visit(potli)));
});

describe('a shop with every partner, whose wallet is for its own goods', () => {
  const potli = realServer({ settings: { WALLET_OWN_GOODS_ONLY: 'true' } });

  test('offers the wallet for an order, and not for a recharge', async () => {
    const { waysToPay } = await visit(potli, { walletP: 90_000 });
    expect(await waysToPay('order')).toEqual(WAYS);
    expect(await waysToPay('recharge')).toEqual([
      'Potli UPI',
      'QR code',
      'debit card',
      'Net banking',
    ]);
  });

  test('looks like one with only a gateway, in a build with no PIN pad', async () => {
    config.upiPad = null;
    await expectOnlyTheGateway(await visit(potli, {}));
  });
});
