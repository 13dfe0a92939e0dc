import { useEffect, useEffectEvent } from 'react';
import {
  InteractionManager,
  Modal as WebModal,
  NativeModules as WebModules,
  TextInput,
  View,
} from 'react-native-web';
import { BackHandler } from '../system/backButton.js';
import { QrReader } from '../system/codeReader.js';
import { FileSaver } from '../system/fileSaver.js';
import { UpiApps } from '../system/upiApps.js';
import { UpiCaller } from '../system/upiCaller.js';

export * from 'react-native-web';
export { AppState } from '../system/appState.js';
export { Linking } from '../system/linking.js';
export { Text, useWindowDimensions } from '../system/textSize.js';
export { BackHandler };

// Imported on every platform, and called only on Android.
export const PermissionsAndroid = {};

// The app's own native modules. Try-on has no twin, but a test may set `window.nativeModules`.
export const NativeModules = {
  ...WebModules,
  FileSaver,
  QrReader,
  UpiApps,
  UpiCaller,
  ...window.nativeModules,
};
export const requireNativeComponent = () => View;

// A bottom sheet's input asks for this by its name in React Native.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// Lists then add rows on a timer, as on a phone. An idle callback may never come while the wheel turns.
InteractionManager.setDeadline(16);

// react-native-web's own always throws. In a browser, a view's element is its handle.
export const findNodeHandle = view => (view instanceof Element ? view : null);

/** As on Android, an open Modal takes the back button. */
export function Modal(props) {
  const { visible = true, onRequestClose } = props;
  const requestClose = useEffectEvent(() => {
    onRequestClose?.();
    return true;
  });
  useEffect(
    () =>
      visible
        ? BackHandler.addEventListener('hardwareBackPress', () =>
            requestClose(),
          ).remove
        : undefined,
    [visible],
  );
  return <WebModal {...props} />;
}

/** Where a phone hides its status bar, the browser goes full screen. */
export function StatusBar({ hidden }) {
  useEffect(() => {
    if (!hidden || !document.fullscreenEnabled) {
      return undefined;
    }
    // The browser refuses unless the user has just tapped.
    document.documentElement.requestFullscreen().catch(() => {});
    return () => document.fullscreenElement && document.exitFullscreen();
  }, [hidden]);
  return null;
}
