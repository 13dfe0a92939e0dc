import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `selected` it is a radio, unless `role` says otherwise. `detail` is a second line. */
export function Chip({
  label,
  detail,
  detailColor = 'quiet',
  spokenLabel = detail ? `${label}, ${detail}` : label,
  icon,
  endIcon,
  ground = 'well',
  outlined,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  disabled,
  onPress,
  style,
}) {
  const restingInk = disabled ? 'quiet' : 'navy';
  const ink = selected ? 'brass' : restingInk;
  return (
    <Touchable
      role={role}
      label={spokenLabel}
      checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={onPress}
      style={[!detail && styles.slim, style]}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: colors[ground] },
          outlined && styles.outlined,
          disabled && styles.disabled,
          selected && styles.selected,
        ]}
      >
        <Row gap="xs">
          {icon && <Icon name={icon} size={16} color={ink} />}
          <Text
            variant={detail && !disabled ? 'strong' : 'label'}
            color={ink}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
          {endIcon && <Icon name={endIcon} size={16} color={ink} />}
        </Row>
        {Boolean(detail) && (
          <Text
            variant="caption"
            color={selected ? 'white' : detailColor}
            align="center"
          >
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slim: { paddingVertical: space.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  outlined: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderColor: colors.link,
    backgroundColor: colors.paper,
  },
  disabled: {
    backgroundColor: colors.clear,
    borderColor: colors.quiet,
    borderStyle: 'dashed',
  },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
  label: { flexShrink: 1 },
});
