import notifee from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { BankPage } from '../../app/src/components/payment/BankPage';
import { AboveKeyboard } from '../../app/src/device/AboveKeyboard';
import { showNotification } from '../../app/src/device/notifications';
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
  const page = () => screen.getByTestId('webview');
  const killed = page();
  fireEvent(
    killed,
    Platform.select({
      ios: 'contentProcessDidTerminate',
      android: 'renderProcessGone',
    }),
  );
  expect(killed).not.toBeOnTheScreen();
  expect(page()).toHaveProp('source', { uri: 'https://bank.example/pay' });
});

test('a notification passes the library’s own checks, and its words stay words', async () => {
  await showNotification({
    id: 'n1',
    title: 'Paid',
    text: 'To <b>Tea & Co',
    about: { paymentId: 'p1' },
  });
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({
      ios: 'To <b>Tea & Co',
      android: 'To &lt;b>Tea &amp; Co',
    }),
  );
});
