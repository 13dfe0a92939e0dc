import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { Disc } from './Disc';
import { Icon } from './Icon';

function SwitchMark({ checked }) {
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <Disc size={22} color={checked ? 'brass' : 'quiet'}>
        {checked && <Icon name="check-bold" size={14} />}
      </Disc>
    </View>
  );
}

/** The picture of a radio, checkbox or switch. The row around it is the control. */
export function ChoiceMark({ kind, checked }) {
  if (kind === 'switch') {
    return <SwitchMark checked={checked} />;
  }
  const isBox = kind === 'checkbox';
  return (
    <Disc
      size={22}
      color={checked ? 'navy' : 'paper'}
      style={[!checked && styles.empty, isBox && styles.box]}
    >
      {checked &&
        (isBox ? (
          <Icon name="check-bold" size={16} color="brass" />
        ) : (
          <Disc size={8} color="brass" />
        ))}
    </Disc>
  );
}

const styles = StyleSheet.create({
  empty: { borderWidth: 1, borderColor: colors.quiet },
  box: { borderRadius: 6 },
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.quiet,
    backgroundColor: colors.paper,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.navy,
    backgroundColor: colors.navy,
  },
});
