import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, Skeleton, Text } from '../../components';
import { sizes, space } from '../../constants/theme';
import { changesFrom, optionAxes } from '../../utils/variants';

/** A size that is left only in another colour says so, since choosing it changes the colour too. */
function Choice({ product, choice, showsPrice, onChoose }) {
  const { t } = useTranslation('product');
  const { value, isChosen, variant } = choice;
  const isSoldOut = variant.stock === 0;
  const others = changesFrom(product, variant).filter(other => other !== value);
  const details = [
    showsPrice && formatRupees(variant.priceP),
    !isSoldOut &&
      others.length > 0 &&
      t('comesIn', { others: others.join(', ') }),
  ];
  return (
    <Chip
      label={value}
      detail={details.filter(Boolean).join(' · ')}
      spokenLabel={isSoldOut ? `${value}, ${t('soldOut')}` : undefined}
      selected={isChosen}
      disabled={isSoldOut}
      onPress={() => onChoose(variant.id)}
      style={styles.chip}
    />
  );
}

const USUAL_OPTIONS = ['size', 'colour', 'pack', 'storage'];

/** A merchant may give an option any name, and only the usual ones are translated. */
function nameInWords(name, t) {
  const usual = USUAL_OPTIONS.find(each => each === name?.toLowerCase());
  return usual ? t(`options.${usual}`) : (name ?? t('option'));
}

function Axis({ axis: { name, choices }, ...picker }) {
  const { t } = useTranslation('product');
  const title = nameInWords(name, t);
  const chosen = choices.find(choice => choice.isChosen);
  const prices = new Set(choices.map(({ variant }) => variant.priceP));
  return (
    <View style={styles.axis}>
      <Text color="quiet">
        {title} <Text variant="strong">{chosen?.value}</Text>
      </Text>
      {choices.some(choice => choice !== chosen) && (
        <Row wrap role="radiogroup" aria-label={title} style={styles.choices}>
          {choices.map(choice => (
            <Choice
              key={choice.value}
              choice={choice}
              showsPrice={prices.size > 1}
              {...picker}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

/** A product that is known only from its card has no `variants` yet. */
export function OptionPicker({ product, onChoose }) {
  const { variants = [product], variantCount } = product;
  return (
    <>
      {optionAxes(product, variants).map(axis => (
        <Axis
          key={axis.name}
          axis={axis}
          product={product}
          onChoose={onChoose}
        />
      ))}
      {variantCount > variants.length && (
        <Skeleton width="70%" height={sizes.touch - space.xs} radius="field" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  axis: { gap: space.sm },
  choices: { alignItems: 'stretch' },
  chip: { minWidth: 52, maxWidth: '100%', paddingVertical: 0 },
});
