import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ServiceTile({
  icon,
  label,
  needsNetwork = true,
  onPress,
  style,
}) {
  const disabled = !useIsOnline() && needsNetwork;
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Disc size={48} color={disabled ? 'hairline' : 'navy'}>
        <Icon name={icon} color={disabled ? 'quiet' : 'brass'} />
      </Disc>
      <Text
        variant="caption"
        weight="medium"
        color={disabled ? 'quiet' : 'navy'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
});
