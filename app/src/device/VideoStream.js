import { useImperativeHandle, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { colors } from '../constants/theme';

const NEAR_S = 3;

/**
 * Fills its parent with one HLS stream, from `startS`; another stream needs another `key`. `ref`
 * has `seek(seconds)`. `onInterrupt` is for a call, another app's sound or unplugged earphones.
 */
export function VideoStream({
  ref,
  url,
  startS,
  paused,
  onPosition,
  onEnd,
  onError,
  onInterrupt,
}) {
  const video = useRef(null);
  const [source] = useState({
    uri: url,
    startPosition: Math.round(startS * 1000),
  });
  const [isWaiting, setWaiting] = useState(true);
  // Until a seek lands, the player may still report where it was.
  const soughtS = useRef(startS || null);

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      soughtS.current = seconds;
      video.current.seek(seconds);
    },
  }));

  function land() {
    soughtS.current = null;
  }

  function report({ currentTime }) {
    if (Math.abs(currentTime - (soughtS.current ?? currentTime)) < NEAR_S) {
      land();
      onPosition(currentTime);
    }
  }

  return (
    <>
      <Video
        ref={video}
        source={source}
        paused={paused}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        progressUpdateInterval={500}
        onLoad={() => setWaiting(false)}
        onBuffer={({ isBuffering }) => setWaiting(isBuffering)}
        onProgress={report}
        onSeek={land}
        onEnd={onEnd}
        onError={onError}
        onAudioBecomingNoisy={onInterrupt}
        onAudioFocusChanged={({ hasAudioFocus }) =>
          hasAudioFocus || onInterrupt()
        }
        style={StyleSheet.absoluteFill}
      />
      {isWaiting && (
        <ActivityIndicator
          aria-hidden
          aria-busy
          size="large"
          color={colors.brass}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
