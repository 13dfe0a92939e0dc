import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, fonts, MAX_TEXT_SCALE, type } from '../constants/theme';
import { i18n } from '../i18n';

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
        styles.text,
        type[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isSpaced && styles.spaced,
        struck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  spaced: { letterSpacing: 0.6 },
  struck: { textDecorationLine: 'line-through' },
});
