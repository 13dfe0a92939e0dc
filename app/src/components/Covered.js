import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

export const UnderCover = createContext(false);

/** While `isCovered` its children are out of reach but stay laid out, so that a list keeps its place. */
export function Covered({ isCovered, children }) {
  const isUnderCover = useContext(UnderCover) || isCovered;
  return (
    <View
      aria-hidden={isCovered}
      inert={isCovered}
      style={[styles.fill, isCovered && styles.covered]}
    >
      <UnderCover value={isUnderCover}>{children}</UnderCover>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
