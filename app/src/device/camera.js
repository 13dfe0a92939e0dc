import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';
import { useIsInFront } from './appState';

const CODE_TYPES = ['qr', 'ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128'];

// iOS reads a UPC-A as the EAN-13 that starts with 0. Android gives the 12 digits that are printed.
const asPrinted = ({ type, value }) =>
  type === 'ean-13' || type === 'upc-a'
    ? value.replace(/^0(?=\d{12}$)/, '')
    : value;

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

/**
 * Fills its parent, and calls `onRead(text, kind)` many times a second while a code is in view.
 * `kind` is `qr` or `barcode`.
 */
export function CodeCamera({ camera, isTorchOn, onRead, onError }) {
  const isInFront = useIsInFront();
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned(codes) {
      for (const code of codes.filter(({ value }) => value)) {
        onRead(asPrinted(code), code.type === 'qr' ? 'qr' : 'barcode');
      }
    },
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
