import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Touchable } from '../../components';
import { Swatch } from '../../components/shop';
import { colors, radii, sizes } from '../../constants/theme';
import { useCurrentProduct } from '../../hooks/useCurrentProduct';
import { attributeValue } from '../../utils/attributes';
import { whyUnavailable } from '../../utils/availability';
import { changesFrom, FEW_LEFT } from '../../utils/variants';

/** One value of an option. A size that is left only in another colour says so, since choosing it changes the colour too. */
export function OptionChoice({
  product,
  choice,
  selected,
  unchosenSize,
  look,
  onChoose,
}) {
  const { t } = useTranslation('product');
  const { value } = choice;
  const label = attributeValue(value);
  const variant = useCurrentProduct(choice.variant);
  const { stock } = variant;
  const isSoldOut = stock === 0;
  const isScarce = look.showsStock && !isSoldOut && stock <= FEW_LEFT;
  const others = changesFrom(product, variant).filter(
    other => other !== value && other !== variant.options[unchosenSize],
  );
  const notes = [
    look.showsPrice && formatRupees(variant.priceP),
    isScarce && t('left', { stock }),
    others.length > 0 &&
      t('comesIn', { others: others.map(attributeValue).join(', ') }),
  ];
  const detail = isSoldOut
    ? whyUnavailable(variant)
    : notes.filter(Boolean).join(' · ');
  const control = { disabled: isSoldOut, onPress: () => onChoose(variant) };
  return look.isSwatch ? (
    <Touchable
      role="radio"
      label={detail ? `${label}, ${detail}` : label}
      checked={selected}
      style={[styles.ring, selected && styles.chosen]}
      {...control}
    >
      <Swatch name={value} size={36} ticked={selected} />
      {isSoldOut && <View style={styles.stroke} />}
    </Touchable>
  ) : (
    <Chip
      outlined
      label={label}
      detail={detail}
      detailColor={isScarce ? 'caution' : 'quiet'}
      selected={selected}
      style={styles.chip}
      {...control}
    />
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: 58, maxWidth: '100%', paddingVertical: 0 },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.navy },
  stroke: {
    position: 'absolute',
    width: sizes.touch,
    height: 2,
    backgroundColor: colors.quiet,
    transform: [{ rotate: '-45deg' }],
  },
});
