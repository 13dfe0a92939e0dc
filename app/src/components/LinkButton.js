import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `inline` keeps the full target but takes only a line's height, to sit in a row of text. */
export function LinkButton({
  label,
  spokenLabel = label,
  icon,
  color = 'link',
  inline,
  disabled,
  onPress,
  style,
}) {
  const ink = disabled ? 'quiet' : color;
  return (
    <Touchable
      label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.link, inline && styles.inline, style]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  inline: { marginVertical: -space.md },
  label: { flexShrink: 1 },
});
