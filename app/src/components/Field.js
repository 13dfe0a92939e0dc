import { cleanTyped } from '@potli/rules/typedInput.js';
import { createContext, useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';
import {
  colors,
  fonts,
  MAX_TEXT_SCALE,
  radii,
  sizes,
  space,
  type,
} from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A sheet gives its fields an input of its own, which lifts it above the keyboard. */
export const FieldInput = createContext(TextInput);

/** A labelled TextInput. `mask` is one of react-native-mask-input's, and `error` is already in words. */
export function Field({
  label,
  hideLabel,
  icon,
  prefix,
  right,
  hint,
  error,
  mask,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...input
}) {
  const [isFocused, setFocused] = useState(false);
  const Input = useContext(FieldInput);
  const masked = text =>
    mask ? formatWithMask({ text: cleanTyped(text), mask }).masked : text;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="caption" weight="medium" color="quiet">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          !right && styles.padded,
          isFocused && styles.focused,
          error && styles.invalid,
          boxStyle,
        ]}
      >
        {icon && <Icon name={icon} color="quiet" />}
        {Boolean(prefix) && <Text color="quiet">{prefix}</Text>}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={masked(value ?? '')}
          onChangeText={text => onChangeText(masked(text))}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.navy}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          // iOS brings a field of many lines above the keyboard only if the field itself cannot scroll.
          scrollEnabled={!input.multiline}
          style={[
            styles.input,
            !value && styles.empty,
            input.multiline && styles.multiline,
            inputStyle,
          ]}
          {...input}
        />
        {right}
      </Row>
      {Boolean(error) && <FieldError>{error}</FieldError>}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError(props) {
  useAnnouncement(props.children);
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      color="negative"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    paddingLeft: space.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  padded: { paddingRight: space.md },
  focused: { borderColor: colors.navy },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: 0,
    includeFontPadding: false,
    fontFamily: fonts.medium,
    fontSize: type.label.fontSize,
    color: colors.navy,
  },
  empty: { fontFamily: fonts.regular },
  multiline: {
    minHeight: 2 * sizes.touch,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
