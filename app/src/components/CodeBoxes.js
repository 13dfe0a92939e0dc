import { cleanTyped } from '@potli/rules/typedInput.js';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { FieldError } from './Field';
import { Row } from './Row';
import { Text } from './Text';

export const CODE_LENGTH = 6;

// A pasted SMS holds other numbers besides the code.
const codeIn = text => cleanTyped(text).match(/\d{6}/)?.[0];

// A paste or the keyboard's suggestion lands after the digits that are there, and is meant in their place.
function digitsOf(text, before) {
  const added = text.startsWith(before) ? text.slice(before.length) : '';
  return (
    codeIn(added) ??
    codeIn(text) ??
    cleanTyped(text).replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

/** One unseen input lies over the boxes, so that pasting and the phone's own autofill work. */
export function CodeBoxes({ label, value, onChangeText, error, ...input }) {
  const [isFocused, setFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;
  return (
    <View style={styles.field}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                error && styles.invalid,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={text => onChangeText(digitsOf(text, value))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...input}
        />
      </View>
      {Boolean(error) && <FieldError align="center">{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.brass,
    backgroundColor: colors.well,
  },
  active: {
    borderWidth: 2,
    borderColor: colors.navy,
    backgroundColor: colors.paper,
  },
  invalid: { borderColor: colors.negative },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: colors.clear },
});
