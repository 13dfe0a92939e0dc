import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { Footer } from '../../app/src/components/Footer';
import { Zoomable } from '../../app/src/components/Zoomable';
import { copyText } from '../../app/src/device/clipboard';
import { watchNetwork } from '../../app/src/device/network';
import { sendFromView } from './support/nativeViews';
import { renderInApp } from './support/render';

// Each of these goes between the app and a native module, through the library's own JavaScript.

test('the app is online once its own server answers, even with an error, and offline without a network', async () => {
  // The library probes again on a timer for ever, which would keep Jest from exiting.
  jest.useFakeTimers();
  const url = 'https://potli.test/health';
  const probe = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 503 });
  const onChange = jest.fn();
  const stop = watchNetwork(url, onChange);
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(true));
  expect(new Set(probe.mock.calls.map(([asked]) => asked))).toEqual(
    new Set([url]),
  );
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });
  expect(onChange).toHaveBeenLastCalledWith(false);
  stop();
});

test('copied text reaches the phone’s clipboard', () => {
  copyText('meera@potli');
  expect(NativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
    'meera@potli',
  );
});

test('a footer makes room when the phone’s navigation bar grows', async () => {
  await renderInApp(<Footer testID="footer" />);
  await sendFromView('RNCSafeAreaProvider', 'onInsetsChange', {
    insets: { top: 44, right: 0, bottom: 48, left: 0 },
  });
  expect(screen.getByTestId('footer')).toHaveStyle({ paddingBottom: 48 });
});

test('a long swipe turns a picture, and a short one does not', async () => {
  const onSwipe = jest.fn();
  await renderInApp(<Zoomable size={300} onSwipe={onSwipe} />);
  const [, handlerTag] =
    NativeModules.RNGestureHandlerModule.createGestureHandler.mock.lastCall;
  for (const translationX of [20, -120]) {
    await act(async () =>
      DeviceEventEmitter.emit('onGestureHandlerStateChange', {
        handlerTag,
        oldState: State.ACTIVE,
        state: State.END,
        translationX,
      }),
    );
  }
  expect(onSwipe.mock.calls).toEqual([[1]]);
});
