import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Divided } from './Divider';

/** `divided` is for rows, which bring their own padding and get a hairline between them. */
export function Card({ paper, divided, style, children, ...props }) {
  return (
    <View
      style={[
        styles.card,
        paper && styles.paper,
        !divided && styles.padded,
        style,
      ]}
      {...props}
    >
      {divided ? <Divided>{children}</Divided> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
  paper: {
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  padded: { paddingVertical: space.md, gap: space.sm },
});
