import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Divider } from './Divider';

/** One row of a long list under a Band. Together they look like a BandedCard. */
export function PanelItem({ isLast, children }) {
  return (
    <View style={[styles.item, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, backgroundColor: colors.panel },
  last: {
    marginBottom: space.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
