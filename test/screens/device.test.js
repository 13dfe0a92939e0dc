import { act, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
  StyleSheet,
} from 'react-native';
import { Field } from '../../app/src/components/Field';
import { Text } from '../../app/src/components/Text';
import { BankPage } from '../../app/src/components/payment/BankPage';
import { AboveKeyboard } from '../../app/src/device/AboveKeyboard';
import { VideoStream } from '../../app/src/device/VideoStream';
import { CodeCamera, useBackCamera } from '../../app/src/device/camera';
import {
  askToNotify,
  showNotification,
} from '../../app/src/device/notifications';
import { nativeView, sendFromView } from './support/nativeViews';
import { renderInApp, renderScreen } from './support/render';

const [SHOW, HIDE] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  android: ['keyboardDidShow', 'keyboardDidHide'],
});

// The window is 640 points tall.
const keyboard = (event, screenY) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

test('a view keeps clear of a keyboard that opened before it', async () => {
  keyboard(SHOW, 400);
  await renderInApp(<AboveKeyboard testID="view" />);
  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 240 });
  keyboard(HIDE, 616);
  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
});

test('the bank’s page opens afresh when the phone has killed its process', async () => {
  await renderScreen(() => <BankPage url="https://bank.example/pay" />);
  const page = () => nativeView('RNCWebView');
  const killed = page();
  await sendFromView(
    'RNCWebView',
    Platform.select({
      ios: 'onContentProcessDidTerminate',
      android: 'onRenderProcessGone',
    }),
  );
  expect(killed).not.toBeOnTheScreen();
  expect(page().props.newSource.uri).toBe('https://bank.example/pay');
});

test('the bank’s page may have a frame that it writes itself', async () => {
  await renderScreen(() => <BankPage url="https://bank.example/pay" />);
  await sendFromView('RNCWebView', 'onShouldStartLoadWithRequest', {
    url: 'about:srcdoc',
    isTopFrame: false,
    lockIdentifier: 7,
  });
  expect(
    NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier,
  ).toHaveBeenLastCalledWith(true, 7);
});

test('Android is not asked to allow notifications that it already allows', async () => {
  AppState.currentState = 'active';
  NativeModules.PermissionsAndroid?.checkPermission.mockResolvedValueOnce(true);
  await askToNotify();
  expect(
    NativeModules.NotifeeApiModule.requestPermission,
  ).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('a notification passes the library’s own checks, and its words stay words', async () => {
  await showNotification({
    id: 'n1',
    title: 'Paid',
    text: 'To <b>Tea & Co',
    about: { paymentId: 'p1' },
  });
  expect(
    NativeModules.NotifeeApiModule.displayNotification.mock.lastCall[0].body,
  ).toBe(
    Platform.select({
      ios: 'To <b>Tea & Co',
      android: 'To &lt;b>Tea &amp; Co',
    }),
  );
});

test('a barcode reads as it is printed on either phone, and is told from a QR code', async () => {
  const onRead = jest.fn();
  const Scanner = () => <CodeCamera camera={useBackCamera()} onRead={onRead} />;
  await renderInApp(<Scanner />);
  await sendFromView('CameraView', 'onCodeScanned', {
    codes: [
      { type: 'ean-13', value: '0036000291452' },
      { type: 'upc-a', value: '036000291452' },
      { type: 'qr', value: '0036000291452' },
    ],
  });
  expect(onRead.mock.calls).toEqual([
    ['036000291452', 'barcode'],
    ['036000291452', 'barcode'],
    ['0036000291452', 'qr'],
  ]);
});

test('text that shrinks to fit has no fixed line on iOS', async () => {
  await renderInApp(<Text adjustsFontSizeToFit>₹1,00,000.00</Text>);
  const { lineHeight } = StyleSheet.flatten(screen.getByText(/₹/).props.style);
  expect(lineHeight).toEqual(Platform.select({ android: expect.any(Number) }));
});

test('VoiceOver is told a field’s error, which TalkBack reads by itself', async () => {
  await renderInApp(<Field label="Pincode" error="Enter 6 digits." />);
  expect(screen.getByRole('alert')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual(
    Platform.select({
      ios: [['Enter 6 digits.', { queue: true }]],
      android: [],
    }),
  );
});

test('a call interrupts the player, and a seek or the end does not', async () => {
  const onInterrupt = jest.fn();
  await renderInApp(
    <VideoStream
      url="https://potli.example/a.m3u8"
      startS={0}
      patienceMs={60_000}
      onPosition={jest.fn()}
      onInterrupt={onInterrupt}
    />,
  );
  const report = (event, details) => sendFromView('RCTVideo', event, details);
  const stop = isSeeking =>
    Platform.OS === 'ios' &&
    report('onVideoPlaybackStateChanged', { isPlaying: false, isSeeking });
  await report('onVideoLoad', { duration: 60 });
  await stop(true);
  await report('onVideoProgress', { currentTime: 59.8 });
  await stop(false);
  expect(onInterrupt).not.toHaveBeenCalled();

  await report('onVideoProgress', { currentTime: 20 });
  await (stop(false) ||
    report('onAudioFocusChanged', { hasAudioFocus: false }));
  expect(onInterrupt).toHaveBeenCalledTimes(1);
});
