import { StyleSheet, View } from 'react-native';

/** While `isCovered` its children are out of reach but stay laid out, so that a list keeps its place. */
export const Covered = ({ isCovered, children }) => (
  <View
    aria-hidden={isCovered}
    inert={isCovered}
    style={[styles.fill, isCovered && styles.covered]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
