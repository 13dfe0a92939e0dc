import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, NativeModules, Platform, Text } from 'react-native';
import { listenToPush } from '../../app/src/api/push';
import { endSession, startSession } from '../../app/src/api/session';
import { Sheet } from '../../app/src/components/Sheet';
import { config } from '../../app/src/config';
import { collectLinks } from '../../app/src/device/links';
import {
  collectOpeningTap,
  collectTaps,
} from '../../app/src/device/notifications';
import { Stack } from '../../app/src/navigation/Stack';
import { LiveUpdates } from '../../app/src/screens/Notices/LiveUpdates';
import { ProductLinks } from '../../app/src/screens/Product/ProductLinks';
import { UpiLinks } from '../../app/src/screens/SendMoney/UpiLinks';
import { useLock } from '../../app/src/stores/lock';
import { confirm } from '../../app/src/utils/alerts';
import { navigationRef } from '../../app/src/utils/navigation';
import { tapNotification } from './support/nativeViews';
import { renderInApp } from './support/render';
import { serve } from './support/server';

jest.mock('../../app/src/api/hub', () => ({ stayOnHub() {} }));

const notifee = NativeModules.NotifeeApiModule;
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const UPI_LINK = 'upi://pay?pa=shop@tamra';
const NOTICE = {
  id: 'n1',
  title: 'Reply',
  text: 'Hi',
  about: { ticketId: 't1' },
};
const SHOWN = { id: NOTICE.id, data: NOTICE.about };

const Blank = () => null;
const ROUTES = ['Tabs', 'Amount', 'Product', 'Ticket'].map(name => ({
  name,
  component: Blank,
}));

const opened = () =>
  navigationRef
    .getRootState()
    .routes.slice(1)
    .map(({ name }) => name);

async function signIn(routes = ROUTES) {
  await startSession(TOKENS);
  await renderInApp(
    <Stack routes={routes}>
      <LiveUpdates />
      <ProductLinks />
      <UpiLinks />
    </Stack>,
  );
}

async function expectOpenedOnce(name) {
  await signIn();
  expect(opened()).toEqual([name]);
  await screen.unmountAsync();
  await endSession();
  await signIn();
  expect(opened()).toEqual([]);
}

function startWith(link) {
  Linking.getInitialURL.mockResolvedValue(link);
  collectLinks();
  const [, hear] = Linking.addEventListener.mock.lastCall;
  return url => hear({ url });
}

const service = { token: 'first' };
let requests;

beforeAll(() => {
  const keep = name => callback => Object.assign(service, { [name]: callback });
  config.push = {
    register: async () => service.token,
    onMessage: keep('deliver'),
    onOpen: keep('open'),
    onTokenChange: keep('changeToken'),
  };
  listenToPush();
  collectTaps();
});

beforeEach(() => {
  requests = serve({
    'PUT /device': {},
    'POST /notices/n1/read': { unread: 0 },
  });
});

describe('a link', () => {
  test('that started the app opens after signing in, and not for the next user', async () => {
    startWith(UPI_LINK);
    await expectOpenedOnce('Amount');
  });

  test('that arrives while signed out waits, and one reported twice opens once', async () => {
    startWith(UPI_LINK)(UPI_LINK);
    await expectOpenedOnce('Amount');
  });

  test('opens at once for someone who is signed in', async () => {
    const arrive = startWith(null);
    await signIn();
    await act(async () =>
      arrive('potli://p/01944a2e-7b1c-7000-8000-0123456789ab'),
    );
    expect(opened()).toEqual(['Product']);
  });

  test('is forgotten if nobody signs in for an hour', async () => {
    jest.useFakeTimers();
    startWith(null)(UPI_LINK);
    jest.setSystemTime(Date.now() + 3_600_000);
    await signIn();
    expect(opened()).toEqual([]);
  });
});

test.each([
  ...Platform.select({
    ios: [],
    android: [
      [
        'that started the app',
        () => {
          notifee.getInitialNotification.mockResolvedValue({
            notification: SHOWN,
          });
          collectOpeningTap();
        },
      ],
    ],
  }),
  ['while signed out', () => tapNotification(SHOWN)],
  ['on what the system showed', () => service.open(NOTICE)],
])('a tap %s opens its notice once, and reads it', async (_, tap) => {
  await tap();
  await expectOpenedOnce('Ticket');
  expect(
    requests.filter(({ route }) => route === 'POST /notices/n1/read'),
  ).toHaveLength(1);
});

describe('while the phone’s lock is shut', () => {
  const lock = NativeModules.ReactNativeBiometrics.authenticateWithOptions;
  const Receipt = () => <Text>Paid to Rohan</Text>;
  const routes = [...ROUTES, { name: 'Payment', component: Receipt }];

  test('a receipt that a notice opens stays hidden until it is unlocked', async () => {
    lock.mockResolvedValueOnce({ success: false });
    await signIn(routes);
    await tapNotification({ id: 'n1', data: { paymentId: 'pay-1' } });
    await screen.findByText('Pay is locked');
    expect(screen.queryByText('Paid to Rohan')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    expect(await screen.findByText('Paid to Rohan')).toBeOnTheScreen();
  });

  test('the payment that is being made shows without it', async () => {
    lock.mockClear();
    await signIn(routes);
    await act(async () =>
      navigationRef.navigate('Payment', { id: 'pay-1', attempt: {} }),
    );
    expect(screen.getByText('Paid to Rohan')).toBeOnTheScreen();
    expect(lock).not.toHaveBeenCalled();
  });

  async function openThenLock(component, meanwhile) {
    await signIn([...ROUTES, { name: 'BankAccounts', component }]);
    await act(async () => navigationRef.navigate('BankAccounts'));
    await screen.findByText('Paid to Rohan');
    await act(async () => meanwhile?.());
    lock.mockResolvedValueOnce({ success: false });
    await act(async () => useLock.setState(useLock.getInitialState()));
  }

  test('a sheet that was left open steps aside until it is unlocked', async () => {
    await openThenLock(() => <Sheet visible title="Paid to Rohan" />);
    expect(screen.queryByText('Paid to Rohan')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    expect(await screen.findByText('Paid to Rohan')).toBeOnTheScreen();
  });

  test('a question that was left open is answered no', async () => {
    const answered = jest.fn();
    await openThenLock(Receipt, () => {
      confirm({ title: 'Unlink?', confirmLabel: 'Unlink' }).then(answered);
    });
    expect(answered.mock.calls).toEqual([[false]]);
    expect(screen.queryByText('Unlink?')).toBeNull();
  });
});

describe('with no screen at all', () => {
  test('a push is shown, unless the phone is signed out', async () => {
    await service.deliver(NOTICE);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
    await startSession(TOKENS);
    await service.deliver(NOTICE);
    expect(notifee.displayNotification.mock.calls).toMatchObject([[SHOWN]]);
  });

  test('a new token is registered', async () => {
    await startSession(TOKENS);
    for (service.token of ['second', 'third']) {
      await service.changeToken();
    }
    expect(requests.map(({ body }) => body.token)).toEqual(['second', 'third']);
  });
});
