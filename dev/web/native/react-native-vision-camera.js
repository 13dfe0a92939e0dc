import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { readCodes } from '../system/codeReader.js';

const READ_EVERY_MS = 150;
const FILL = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const found = { hasPermission: false, device: undefined };

const openCamera = () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });

const trackOf = stream => stream.getVideoTracks()[0];

/** A browser asks for permission, and describes the camera, only when the camera is opened. */
async function tryCamera() {
  try {
    const track = trackOf(await openCamera());
    found.device = { hasTorch: Boolean(track.getCapabilities().torch) };
    track.stop();
    return true;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
}

export function useCameraPermission() {
  const [hasPermission, setPermission] = useState(found.hasPermission);
  const requestPermission = useCallback(async () => {
    found.hasPermission = await tryCamera();
    setPermission(found.hasPermission);
    return found.hasPermission;
  }, []);
  return { hasPermission, requestPermission };
}

export const useCameraDevice = () => found.device;

export const useCodeScanner = scanner => scanner;

/** Like the phone's, it reports a code again and again for as long as it is in view. */
export function Camera({ device, isActive, torch, codeScanner, onError }) {
  const video = useRef(null);
  const [track, setTrack] = useState(null);
  const fail = useEffectEvent(onError);
  const readFrame = useEffectEvent(async () => {
    const { videoWidth: width, videoHeight: height } = video.current ?? {};
    const codes = width
      ? await readCodes(video.current, { width, height }, codeScanner.codeTypes)
      : [];
    if (codes.length > 0 && video.current) {
      codeScanner.onCodeScanned(codes);
    }
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const element = video.current;
    const opening = openCamera().then(
      stream => {
        element.srcObject = stream;
        setTrack(trackOf(stream));
        return trackOf(stream);
      },
      error => fail(error),
    );
    const timer = setInterval(() => readFrame(), READ_EVERY_MS);
    return () => {
      clearInterval(timer);
      opening.then(opened => opened?.stop());
    };
  }, [isActive]);

  useEffect(() => {
    if (device.hasTorch && track?.readyState === 'live') {
      track.applyConstraints({ advanced: [{ torch: torch === 'on' }] });
    }
  }, [device, track, torch]);

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={FILL} />
  );
}
