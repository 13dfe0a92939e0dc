import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../constants/theme';

/** The room to leave under the lowest content. On a tab's screen, the tab bar clears the home bar. */
export function useBottomSpace() {
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return Math.max(isInTab ? 0 : bottom, space.md);
}

/** The strip pinned under a screen's or a sheet's content, for its main action. */
export function Footer({ style, ...props }) {
  const paddingBottom = useBottomSpace();
  return <View style={[styles.footer, { paddingBottom }, style]} {...props} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
});
