import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Row } from '../../../components';
import { SeekBar, SKIP_S } from './SeekBar';

export function Controls({ playback, fullScreen, onNext, ...view }) {
  const { t } = useTranslation('video');
  const { positionS, durationS, isPaused, hasFailed, seek } = playback;
  const cannotSeek = Boolean(playback.ad) || hasFailed;
  return (
    <View {...view}>
      <SeekBar
        positionS={positionS}
        durationS={durationS}
        disabled={cannotSeek}
        onSeek={seek}
      />
      <Row spread gap="xs">
        <IconButton
          icon={fullScreen.isOn ? 'fullscreen-exit' : 'fullscreen'}
          label={
            fullScreen.isOn
              ? t('player.leaveFullScreen')
              : t('player.fullScreen')
          }
          onPress={fullScreen.toggle}
        />
        <IconButton
          repeatable
          icon="rewind-10"
          label={t('player.rewind')}
          disabled={cannotSeek}
          onPress={() => seek(positionS - SKIP_S)}
        />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          variant="brass"
          size={56}
          label={isPaused ? t('play') : t('player.pause')}
          disabled={hasFailed}
          onPress={playback.togglePause}
        />
        <IconButton
          repeatable
          icon="fast-forward-10"
          label={t('player.forward')}
          disabled={cannotSeek}
          onPress={() => seek(positionS + SKIP_S)}
        />
        <IconButton
          icon="skip-next"
          label={t('player.next')}
          disabled={!onNext}
          onPress={onNext}
        />
      </Row>
    </View>
  );
}
