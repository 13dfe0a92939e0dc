import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Asks for permission, and gives `asking`, `denied` or `granted`. */
export function useCameraAccess() {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [hasAsked, setAsked] = useState(hasPermission);

  useEffect(() => {
    if (!hasAsked) {
      const done = () => setAsked(true);
      requestPermission().then(done, done);
    }
  }, [hasAsked, requestPermission]);

  if (hasPermission) {
    return 'granted';
  }
  return hasAsked ? 'denied' : 'asking';
}

/** Asks for the back camera. `status` is `asking`, `denied`, `missing` or `ready`. */
export function useBackCamera() {
  const access = useCameraAccess();
  const device = useCameraDevice('back');
  if (access !== 'granted') {
    return { status: access };
  }
  return {
    status: device ? 'ready' : 'missing',
    device,
    hasTorch: device?.hasTorch,
  };
}

/** Fills its parent, and calls `onRead(text)` many times a second while a QR code is in view. */
export function QrCamera({ camera, isTorchOn, onRead, onError }) {
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === 'active',
  );
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes =>
      codes.forEach(({ value }) => value && onRead(value)),
  });
  return (
    <Camera
      device={camera.device}
      isActive={isInFront}
      torch={isTorchOn && isInFront ? 'on' : 'off'}
      codeScanner={codeScanner}
      enableZoomGesture
      // The phone takes the camera back from an app that leaves the front, which is no failure.
      onError={() => isInFront && onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
