import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';

/** The base of every control: a role, a thumb-sized target, and a sign that it was pressed. */
export function Touchable({
  role = 'button',
  label,
  checked,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.65 },
});
