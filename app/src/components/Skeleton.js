import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';

// Most waits are over sooner, and those need no animation.
const STILL_MS = 800;

/** A block in the shape of content that is on its way. `radius` and `color` are names from the theme. */
export function Skeleton({
  width,
  height = 16,
  radius = 'pill',
  color = 'well',
  style,
}) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), STILL_MS);
    return () => clearTimeout(timer);
  }, []);
  const Block = isSlow ? require('./Pulse').Pulse : View;
  return (
    <Block
      style={[
        {
          width,
          height,
          borderRadius: radii[radius],
          backgroundColor: colors[color],
        },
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
