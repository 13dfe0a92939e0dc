import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';

/** `children` sit where the watched part ends. */
export function WatchedBar({ positionS, durationS, style, children }) {
  return (
    <View style={[styles.track, style]}>
      <View
        style={[styles.watched, { width: `${(positionS / durationS) * 100}%` }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, backgroundColor: colors.quiet, pointerEvents: 'none' },
  watched: {
    height: '100%',
    justifyContent: 'center',
    backgroundColor: colors.brass,
  },
});
