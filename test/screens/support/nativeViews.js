import { EventType } from '@notifee/react-native';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** The native view that a library renders, such as `CameraView`, `RCTVideo` or `RNCWebView`. */
export const nativeView = name => screen.UNSAFE_getByType(name);

/** Sends an event up from that view, through the library's own JavaScript. */
export const sendFromView = (name, handler, nativeEvent = {}) =>
  act(async () => {
    nativeView(name).props[handler]({ nativeEvent, persist() {} });
  });

export const showQrCodes = (...values) =>
  sendFromView('CameraView', 'onCodeScanned', {
    codes: values.map(value => ({ type: 'qr', value })),
  });

export const tapNotification = notification =>
  act(async () =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EventType.PRESS,
      detail: { notification },
    }),
  );
