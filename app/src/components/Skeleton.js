import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, space } from '../constants/theme';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A block in the shape of content that is on its way. `radius` and `color` are names from the theme. */
export function Skeleton({
  width,
  height = 16,
  radius = 'pill',
  color = 'well',
  style,
}) {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radii[radius],
          backgroundColor: colors[color],
        },
        !isStill && PULSE,
        style,
      ]}
    />
  );
}

export function SkeletonRows({ count = 4, height = 72, color }) {
  return Array.from({ length: count }, (_, index) => (
    <Skeleton key={index} height={height} radius="card" color={color} />
  ));
}

/** Tells a screen reader what the skeletons inside it mean. */
export function Loading({ style, children }) {
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      style={[styles.loading, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: space.md },
});
