import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { colors } from '../constants/theme';

const NEAR_S = 3;

/**
 * Fills its parent with one HLS stream, from `startS`; another stream needs another `key`. `ref`
 * has `seek(seconds)`. `onInterrupt` is for a call, another app's sound or unplugged earphones.
 * A player may wait for data for ever, so a wait longer than `patienceMs` is an error.
 */
export function VideoStream({
  ref,
  url,
  startS,
  paused,
  patienceMs,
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
  const clock = useRef({ positionS: startS, durationS: Infinity }).current;

  const giveUp = useEffectEvent(() => onError());
  useEffect(() => {
    if (isWaiting && !paused) {
      const timer = setTimeout(() => giveUp(), patienceMs);
      return () => clearTimeout(timer);
    }
  }, [isWaiting, paused, patienceMs]);

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      soughtS.current = seconds;
      video.current.seek(seconds);
    },
  }));

  function land() {
    soughtS.current = null;
  }

  function load({ duration }) {
    clock.durationS = duration;
    setWaiting(false);
  }

  // iOS tells of an interruption only by stopping, which it also does to seek and at the end.
  function noticeStop({ isPlaying, isSeeking }) {
    const isExpected =
      paused ||
      isSeeking ||
      soughtS.current !== null ||
      clock.durationS - clock.positionS < NEAR_S;
    if (!isPlaying && !isExpected) {
      onInterrupt();
    }
  }

  function report({ currentTime }) {
    clock.positionS = currentTime;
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
        onLoad={load}
        onBuffer={({ isBuffering }) => setWaiting(isBuffering)}
        onProgress={report}
        onSeek={land}
        onEnd={onEnd}
        onError={onError}
        onPlaybackStateChanged={Platform.OS === 'ios' ? noticeStop : undefined}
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
