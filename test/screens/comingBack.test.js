import { act, screen } from '@testing-library/react-native';
import { NativeModules, Platform, Text } from 'react-native';
import { rememberPayment } from '../../app/src/api/payments';
import { startSession } from '../../app/src/api/session';
import { incomingLinks } from '../../app/src/device/links';
import {
  collectOpeningTap,
  collectTaps,
} from '../../app/src/device/notifications';
import { Stack } from '../../app/src/navigation/Stack';
import { LiveUpdates } from '../../app/src/screens/Notices/LiveUpdates';
import { LockKeeper } from '../../app/src/screens/Pay/PhoneLock';
import { UpiLinks } from '../../app/src/screens/SendMoney/UpiLinks';
import { confirm } from '../../app/src/utils/alerts';
import { navigationRef } from '../../app/src/utils/navigation';
import { tapNotification } from './support/nativeViews';
import { currentRoute, renderInApp } from './support/render';
import { serve } from './support/server';

jest.mock('../../app/src/api/hub', () => ({ stayOnHub() {} }));

const Blank = () => null;
const Accounts = () => <Text>Tamra Bank</Text>;
const ROUTES = [
  ...['Tabs', 'Amount', 'Ticket'].map(name => ({ name, component: Blank })),
  { name: 'BankAccounts', component: Accounts },
];

function openWindow() {
  collectOpeningTap();
  return renderInApp(
    <Stack routes={ROUTES}>
      <LiveUpdates />
      <LockKeeper />
      <UpiLinks />
    </Stack>,
  );
}

beforeAll(() => collectTaps());

beforeEach(async () => {
  serve({ 'POST /notices/n1/read': { unread: 0 } });
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });
  await openWindow();
});

describe('a new window on a process that is still running', () => {
  async function reopenWindow() {
    await screen.unmountAsync();
    await openWindow();
  }

  test('asks for the phone’s lock again', async () => {
    const openAccounts = () =>
      act(async () => navigationRef.navigate('BankAccounts'));
    await openAccounts();
    await screen.findByText('Tamra Bank');

    await reopenWindow();
    NativeModules.ReactNativeBiometrics.authenticateWithOptions.mockResolvedValueOnce(
      { success: false },
    );
    await openAccounts();
    expect(screen.getByText('Pay is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Tamra Bank')).not.toBeOnTheScreen();
  });

  test('does not ask the question of a screen that has gone', async () => {
    const answered = jest.fn();
    await act(async () => {
      confirm({ title: 'Pay again?', confirmLabel: 'Pay' }).then(answered);
    });
    await reopenWindow();
    expect(answered.mock.calls).toEqual([[false]]);
    expect(screen.queryByText('Pay again?')).not.toBeOnTheScreen();
  });

  test('does not open the notice that was tapped in the last one', async () => {
    const notification = { id: 'n1', data: { ticketId: 't1' } };
    await tapNotification(notification);
    expect(currentRoute().name).toBe('Ticket');

    NativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce(
      { notification },
    );
    await reopenWindow();
    expect(currentRoute().name).toBe('Tabs');
  });
});

test('an app that sends the same link again is not told of the earlier payment', async () => {
  const link = 'upi://pay?pa=shop@tamra&am=10.00';
  const answers = NativeModules.UpiCaller?.setResponse ?? jest.fn();
  const arrive = () => act(async () => incomingLinks.put(link));
  const learn = (stage, status) =>
    rememberPayment({ id: 'pay-1', payee: { qrText: link }, stage, status });

  await arrive();
  await learn('pending', 'pending');
  await learn('paid', 'success');
  expect(answers.mock.lastCall).toEqual(
    Platform.select({
      android: [link, expect.stringContaining('Status=SUCCESS')],
    }),
  );

  // The receipt was left open, and is read again as Potli comes to the front.
  answers.mockClear();
  await arrive();
  await learn('paid', 'success');
  expect(answers).not.toHaveBeenCalled();
});
