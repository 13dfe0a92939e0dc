import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import { raiseShield } from './TapShield';

/**
 * The base of every control: a role, a thumb-sized target, and a sign that it was pressed. A double
 * tap counts once, unless the control is `repeatable`, as a stepper or a key is.
 */
export function Touchable({
  role = 'button',
  label,
  checked,
  repeatable,
  onPress,
  style,
  ...props
}) {
  function press(event) {
    if (!repeatable) {
      raiseShield(event);
    }
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.65 },
});
