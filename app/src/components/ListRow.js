import { StyleSheet, View } from 'react-native';
import { radii, space } from '../constants/theme';
import { ChoiceMark } from './ChoiceMark';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

function RowIcon({ tile, ...icon }) {
  return tile ? (
    <Disc size={40} color="paper" style={styles.tile}>
      <Icon {...icon} />
    </Disc>
  ) : (
    <Icon {...icon} />
  );
}

/**
 * With `onPress` the whole row is a button, or the radio, checkbox or switch that `control` names.
 * `action` is a link at the end of a row that is not itself pressed. A disabled row shows its `reason`.
 */
export function ListRow({
  icon,
  iconTile,
  left,
  title,
  subtitle,
  subtitleColor = 'quiet',
  right,
  action,
  control,
  checked,
  disabled,
  reason,
  spokenLabel,
  numberOfLines,
  onPress,
  chevron = Boolean(onPress) && !control && !right,
  style,
}) {
  const ink = disabled ? 'quiet' : 'navy';
  const shownReason = disabled && reason;
  const secondLine = shownReason || subtitle;
  const content = (
    <>
      {icon ? <RowIcon name={icon} color={ink} tile={iconTile} /> : left}
      <View style={styles.words}>
        <Text variant="label" color={ink} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(secondLine) && (
          <Text
            variant="caption"
            color={shownReason ? 'caution' : subtitleColor}
            numberOfLines={numberOfLines}
          >
            {secondLine}
          </Text>
        )}
      </View>
      {right && <View style={styles.right}>{right}</View>}
      {action && <LinkButton inline {...action} />}
      {control &&
        (disabled ? (
          <Icon name="cancel" color="quiet" />
        ) : (
          <ChoiceMark kind={control} checked={checked} />
        ))}
      {chevron && <Icon name="chevron-right" color="quiet" />}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      role={control}
      label={spokenLabel}
      checked={control && Boolean(checked)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  tile: { borderRadius: radii.field },
  words: { flex: 1 },
  right: { alignItems: 'flex-end' },
});
