import { MAX_LINE_QTY } from '@potli/rules/cart.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { haptics } from '../device/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Step({ icon, color, disabled, ...props }) {
  return (
    <Touchable
      disabled={disabled}
      style={[styles.step, disabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

/** `label` names what is counted. With a `min` of 0, the last step down is a bin. */
export function Stepper({
  value,
  min = 0,
  max = MAX_LINE_QTY,
  label,
  filled,
  onChange,
  style,
}) {
  const { t } = useTranslation('cart');
  const signColor = filled ? 'brass' : 'navy';
  const removes = value === 1 && min === 0;
  const stepBy = change => () => {
    haptics.tap();
    onChange(value + change);
  };
  return (
    <View style={[styles.stepper, style]}>
      <View style={[styles.ground, filled && styles.filled]} />
      <Step
        color={signColor}
        icon={removes ? 'trash-can-outline' : 'minus'}
        label={
          removes
            ? t('stepper.remove', { label })
            : t('stepper.fewer', { label })
        }
        repeatable={!removes}
        disabled={value <= min}
        onPress={stepBy(-1)}
      />
      <Text
        variant="strong"
        color={filled ? 'white' : 'navy'}
        align="center"
        aria-live="polite"
        style={styles.count}
      >
        {value}
      </Text>
      <Step
        color={signColor}
        icon="plus"
        label={t('stepper.more', { label })}
        repeatable
        disabled={value >= max}
        onPress={stepBy(1)}
      />
    </View>
  );
}

// The targets reach a little past the box that is drawn.
const OVERHANG = space.xs;

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -OVERHANG,
  },
  ground: {
    position: 'absolute',
    inset: OVERHANG,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  filled: { borderColor: colors.navy, backgroundColor: colors.navy },
  step: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  count: { minWidth: 18 },
});
