import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE = 99;

const LOOKS = {
  glass: { ground: 'glass', ink: 'white', outline: 'hairline' },
  paper: { ground: 'paper', ink: 'navy' },
  outlined: { ground: 'paper', ink: 'navy', outline: 'hairline' },
  navy: { ground: 'navy', ink: 'brass' },
  brass: { ground: 'brass', ink: 'navy' },
  plain: { ground: 'clear', ink: 'navy' },
};

/** `glass` is for dark grounds. The badge is not read out, so `label` should give its number. */
export function IconButton({
  icon,
  variant = 'glass',
  color,
  size = 40,
  badge,
  disabled,
  style,
  ...props
}) {
  const { ground, ink, outline = 'clear' } = LOOKS[variant];
  return (
    <Touchable
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...props}
    >
      <Disc
        size={size}
        color={ground}
        style={[styles.disc, { borderColor: colors[outline] }]}
      >
        <Icon name={icon} size={Math.round(size * 0.55)} color={color ?? ink} />
      </Disc>
      {badge > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" weight="bold" allowFontScaling={false}>
            {badge > MAX_BADGE ? `${MAX_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  disc: { borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.brass,
  },
});
