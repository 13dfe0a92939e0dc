import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { featuresQuery } from '../../app/src/api/features';
import { queryClient } from '../../app/src/api/queryClient';
import { startSession } from '../../app/src/api/session';
import { config } from '../../app/src/config';
import { incomingLinks } from '../../app/src/device/links';
import { Stack } from '../../app/src/navigation/Stack';
import { ScanScreen } from '../../app/src/screens/Scan/ScanScreen';
import { AmountScreen } from '../../app/src/screens/SendMoney/AmountScreen';
import { UpiLinks } from '../../app/src/screens/SendMoney/UpiLinks';
import { navigationRef } from '../../app/src/utils/navigation';
import { showQrCodes } from './support/nativeViews';
import { currentRoute, renderInApp } from './support/render';
import { serve } from './support/server';

const LINK = 'upi://pay?pa=shop@tamra';
const WAYS_TO_PAY = [
  'My QR',
  'Pick a code from the gallery',
  'Enter a UPI ID instead',
];
const Blank = () => null;
const ROUTES = [
  { name: 'Tabs', component: Blank },
  { name: 'Scan', component: ScanScreen },
  { name: 'Amount', component: AmountScreen },
];

async function openApp(features) {
  serve({ 'GET /health': { features } });
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });
  await queryClient.prefetchQuery(featuresQuery);
  await renderInApp(
    <Stack routes={ROUTES}>
      <UpiLinks />
    </Stack>,
  );
}

test.each([
  ['pays with a pad and a bank', true, ['transfers'], WAYS_TO_PAY, 'Amount'],
  ['only finds products with no pad', false, ['transfers'], [], 'Scan'],
  ['only finds products with no bank', true, [], [], 'Scan'],
])('Home’s scanner %s', async (_, hasPad, features, offered, afterCode) => {
  config.upiPad = hasPad ? config.upiPad : null;
  await openApp(features);
  await act(async () =>
    navigationRef.navigate('Scan', { findsProducts: true }),
  );
  expect(WAYS_TO_PAY.filter(way => screen.queryByLabelText(way))).toEqual(
    offered,
  );
  await showQrCodes(LINK);
  expect(currentRoute().name).toBe(afterCode);
});

test('a build with no pad turns a UPI link away, and leads back to its app', async () => {
  config.upiPad = null;
  await openApp(['transfers']);
  await act(async () => incomingLinks.put(LINK));
  expect(screen.getByText(/another UPI app/)).toBeOnTheScreen();

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  );
  expect(currentRoute().name).toBe('Tabs');
  expect(NativeModules.UpiCaller?.goBack.mock.calls).toEqual(
    Platform.select({ android: [[LINK]] }),
  );
});
