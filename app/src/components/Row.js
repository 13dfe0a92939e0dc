import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';

/** Children side by side. `gap` is a name from the theme's spacing. */
export function Row({ gap = 'sm', spread, wrap, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
