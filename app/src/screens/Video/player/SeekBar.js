import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disc, Row, Text } from '../../../components';
import { sizes } from '../../../constants/theme';
import { formatDuration } from '../../../utils/dates';
import { WatchedBar } from '../WatchedBar';

export const SKIP_S = 10;

const THUMB = 16;
const STEPS_S = { increment: SKIP_S, decrement: -SKIP_S };
const ACTIONS = Object.keys(STEPS_S).map(name => ({ name }));

/** Gives the time under the finger, or null, and the bar's props. The seek is made on release. */
function useDrag({ durationS, disabled, onSeek }) {
  const bar = useRef({ left: 0, width: 1 }).current;
  const [draggedS, setDraggedS] = useState(null);
  const secondsAt = ({ nativeEvent: { pageX } }) =>
    Math.round(
      Math.min(Math.max((pageX - bar.left) / bar.width, 0), 1) * durationS,
    );
  const handlers = {
    onLayout({ nativeEvent }) {
      bar.width = nativeEvent.layout.width;
    },
    onStartShouldSetResponder: () => !disabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      bar.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
      setDraggedS(secondsAt(event));
    },
    onResponderMove: event => setDraggedS(secondsAt(event)),
    onResponderRelease(event) {
      setDraggedS(null);
      onSeek(secondsAt(event));
    },
    onResponderTerminate: () => setDraggedS(null),
  };
  return [draggedS, handlers];
}

const Time = ({ seconds, ...text }) => (
  <Text variant="caption" weight="medium" style={styles.time} {...text}>
    {formatDuration(seconds)}
  </Text>
);

export function SeekBar({ positionS, durationS, disabled, onSeek }) {
  const { t } = useTranslation('video');
  const [draggedS, handlers] = useDrag({ durationS, disabled, onSeek });
  const shownS = Math.floor(draggedS ?? positionS);
  return (
    <Row>
      <Time seconds={shownS} color="white" />
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-disabled={disabled}
        aria-valuemin={0}
        aria-valuemax={durationS}
        aria-valuenow={shownS}
        aria-valuetext={formatDuration(shownS)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          disabled || onSeek(positionS + STEPS_S[nativeEvent.actionName])
        }
        style={styles.bar}
        {...handlers}
      >
        <WatchedBar positionS={shownS} durationS={durationS}>
          {!disabled && (
            <Disc
              size={THUMB}
              color={draggedS === null ? 'brass' : 'white'}
              style={styles.thumb}
            />
          )}
        </WatchedBar>
      </View>
      <Time seconds={durationS} color="dim" align="right" />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: sizes.touch, justifyContent: 'center' },
  thumb: { position: 'absolute', right: -THUMB / 2 },
  time: { minWidth: 40, userSelect: 'none' },
});
