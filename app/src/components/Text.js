import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { colors, fonts, MAX_TEXT_SCALE, type } from '../constants/theme';
import { i18n } from '../i18n';
import { sharedStyle } from '../utils/sharedStyle';

const lookOf = sharedStyle((variant, color, weight, textAlign) => ({
  ...type[variant],
  ...(weight && { fontFamily: fonts[weight] }),
  color: colors[color],
  textAlign,
  includeFontPadding: false,
}));

/** `variant`, `color` and `weight` are names from the theme. */
export function Text({
  variant = 'body',
  color = 'navy',
  weight,
  align,
  struck,
  style,
  ...props
}) {
  // Spaced letters would break the line that joins a Devanagari word.
  const isSpaced = variant === 'caps' && i18n.language === 'en';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      // React Native reads aria-live on a View, but not on a Text.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        lookOf(variant, color, weight, align),
        isSpaced && styles.spaced,
        struck && styles.struck,
        style,
        props.adjustsFontSizeToFit && styles.shrinking,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // iOS shrinks the letters until the line fits its box, so a fixed line that is a hair too tall
  // takes them down to 4 points.
  shrinking: Platform.OS === 'ios' ? { lineHeight: undefined } : {},
  spaced: { letterSpacing: 0.6 },
  struck: { textDecorationLine: 'line-through' },
});
