import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** A circle with its child in the middle. */
export function Disc({ size, color, style, ...props }) {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
