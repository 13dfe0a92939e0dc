import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { colors, radii, space } from '../constants/theme';
import { Disc } from './Disc';

/** The black card of a balance or a headline, or with `tone`, a banner in that status colour. */
export function DarkCard({ tone, outlined, style, children, ...props }) {
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[tone ?? 'night'] },
        outlined && styles.outlined,
        style,
      ]}
      {...props}
    >
      {!tone && (
        <LinearGradient
          colors={[colors.band, colors.black]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Disc size={160} color={tone ? 'glass' : 'glow'} style={styles.glow} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radii.product, overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.hairline },
  glow: { position: 'absolute', top: -68, right: -44 },
});
