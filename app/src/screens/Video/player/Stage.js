import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  StatusPill,
  Text,
  Touchable,
  useBottomSpace,
} from '../../../components';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { recheckNetwork } from '../../../device/network';
import { VideoStream } from '../../../device/VideoStream';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatDuration } from '../../../utils/dates';
import { Controls } from './Controls';

const HIDE_CONTROLS_MS = 5000;

/** Hides after a while untouched, as long as it `mayHide`. */
function useAutoHide(mayHide) {
  const [state, setState] = useState('shown');
  useEffect(() => {
    if (!mayHide || state !== 'shown') {
      return undefined;
    }
    const timer = setTimeout(() => setState('hidden'), HIDE_CONTROLS_MS);
    return () => clearTimeout(timer);
  }, [mayHide, state]);
  const show = () => setState('shown');
  return {
    isHidden: mayHide && state === 'hidden',
    toggle: () => setState(state === 'hidden' ? 'shown' : 'hidden'),
    touchProps: {
      onTouchStart: () => setState('held'),
      onTouchEnd: show,
      onTouchCancel: show,
    },
  };
}

function Failure({ isOnline, onRetry }) {
  const { t } = useTranslation('video');
  const message = isOnline ? t('player.failed') : t('player.offline');
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.failure}>
      <Text variant="label" color="white" align="center">
        {message}
      </Text>
      <Button
        variant="brass"
        compact
        icon="refresh"
        label={t('common:retry')}
        onPress={isOnline ? onRetry : recheckNetwork}
      />
    </View>
  );
}

function Picture({ playback: { ad, stream, hasFailed, isOnline }, onRetry }) {
  const { t } = useTranslation('video');
  if (hasFailed) {
    return <Failure isOnline={isOnline} onRetry={onRetry} />;
  }
  return (
    <>
      <VideoStream key={stream.url} {...stream} />
      {ad && (
        <StatusPill
          label={t('player.ad', { left: formatDuration(Math.ceil(ad.leftS)) })}
          style={styles.ad}
        />
      )}
    </>
  );
}

/** The picture with its controls: beneath it, or over it in full screen. */
export function Stage({ playback, fullScreen, onNext, onRetry }) {
  const { t } = useTranslation('video');
  const paddingBottom = useBottomSpace();
  const mayHide = fullScreen.isOn && !playback.isPaused && !playback.hasFailed;
  const { isHidden, toggle, touchProps } = useAutoHide(mayHide);
  return (
    <View style={fullScreen.isOn && styles.fill}>
      <View
        style={[styles.picture, fullScreen.isOn ? styles.fill : styles.wide]}
      >
        <Picture playback={playback} onRetry={onRetry} />
        {mayHide && (
          <Touchable
            label={
              isHidden ? t('player.showControls') : t('player.hideControls')
            }
            onPress={toggle}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {!isHidden && (
        <Controls
          playback={playback}
          fullScreen={fullScreen}
          onNext={onNext}
          style={
            fullScreen.isOn ? [styles.over, { paddingBottom }] : styles.beneath
          }
          {...touchProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { backgroundColor: colors.black },
  wide: { aspectRatio: 16 / 9 },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
  ad: { position: 'absolute', top: space.md, left: space.gutter },
  beneath: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.lg,
    borderBottomLeftRadius: radii.tabHeader,
    borderBottomRightRadius: radii.tabHeader,
    backgroundColor: colors.navy,
  },
  over: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    // Clear of a notch at either side.
    paddingHorizontal: sizes.touch,
    backgroundColor: colors.scrim,
  },
});
