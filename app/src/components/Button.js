import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { Amount } from './Amount';
import { Hint } from './Hint';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'navy', ink: 'brass' },
  secondary: { ground: 'clear', ink: 'navy', outline: 'navy' },
  brass: { ground: 'brass', ink: 'navy' },
  danger: { ground: 'negative', ink: 'white' },
  disabled: { ground: 'well', ink: 'quiet' },
};

/** A `narrow` one shares a row, so its label shrinks to fit. */
export function Button({
  label,
  amountP,
  detail = amountP === undefined ? undefined : formatRupees(amountP),
  icon,
  variant = 'primary',
  compact,
  narrow,
  loading = false,
  disabled,
  reason,
  needsNetwork,
  onPress,
  style,
}) {
  const { t } = useTranslation('common');
  const isCutOff = !useIsOnline() && needsNetwork;
  const isDisabled = Boolean(disabled || isCutOff);
  const shownReason = isCutOff ? t('offline.unavailable') : disabled && reason;
  const {
    ground,
    ink,
    outline = ground,
  } = LOOKS[isDisabled ? 'disabled' : variant];
  const textVariant = compact ? 'strong' : 'heading';
  const hasAmount = amountP !== undefined;
  return (
    <View style={[styles.block, style]}>
      <Touchable
        label={detail ? `${label} ${detail}` : label}
        aria-busy={loading}
        disabled={isDisabled || loading}
        onPress={onPress}
        style={[
          styles.button,
          compact && styles.compact,
          narrow && styles.narrow,
          { backgroundColor: colors[ground], borderColor: colors[outline] },
        ]}
      >
        <Row style={[styles.content, loading && styles.hidden]}>
          {icon && <Icon name={icon} size={20} color={ink} />}
          <Text
            variant={textVariant}
            color={ink}
            numberOfLines={narrow ? 1 : undefined}
            adjustsFontSizeToFit={narrow}
            style={detail ? styles.labelBeside : styles.labelAlone}
          >
            {label}
          </Text>
          {hasAmount && (
            <Amount amountP={amountP} variant={textVariant} color={ink} />
          )}
          {!hasAmount && Boolean(detail) && (
            <Text variant={textVariant} color={ink}>
              {detail}
            </Text>
          )}
        </Row>
        {loading && (
          <ActivityIndicator
            aria-hidden
            color={colors[ink]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {Boolean(shownReason) && <Hint>{shownReason}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  compact: {
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
  },
  narrow: { paddingHorizontal: space.sm },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
  labelAlone: { flexShrink: 1, textAlign: 'center' },
  labelBeside: { flex: 1 },
});
