import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState, Row, Skeleton, Text } from '../../components';
import { sizes, space } from '../../constants/theme';
import {
  attributeName,
  attributeValue,
  isColour,
  sizeOptionOf,
  swatchOf,
} from '../../utils/attributes';
import { optionAxes } from '../../utils/variants';
import { OptionChoice } from './OptionChoice';

const distinct = values => new Set(values).size;

function lookOf({ name, choices }, product) {
  const swatches = choices.flatMap(({ value }) => swatchOf(value) ?? []);
  return {
    // Two shades of blue would look the same, so then all go by their names.
    isSwatch: isColour(name) && distinct(swatches) === choices.length,
    showsPrice: distinct(choices.map(({ variant }) => variant.priceP)) > 1,
    showsStock: name === sizeOptionOf(product),
  };
}

function Axis({ axis, product, unchosenSize, choose }) {
  const { t } = useTranslation('product');
  const { name, choices } = axis;
  const title = name ? attributeName(name) : t('option');
  const isOpen =
    Boolean(unchosenSize) && (name ?? unchosenSize) === unchosenSize;
  const chosen = isOpen ? undefined : choices.find(each => each.isChosen);
  const look = lookOf(axis, product);
  return (
    <View style={look.isSwatch ? styles.beside : styles.above}>
      {isOpen ? (
        <Text variant="strong">{t('chooseSize')}</Text>
      ) : (
        <Text color="quiet">
          {title}{' '}
          <Text variant="strong">{chosen && attributeValue(chosen.value)}</Text>
        </Text>
      )}
      {choices.some(each => each !== chosen) && (
        <Row
          wrap
          role="radiogroup"
          aria-label={title}
          style={look.isSwatch ? styles.swatches : styles.chips}
        >
          {choices.map(choice => (
            <OptionChoice
              key={choice.value}
              product={product}
              choice={choice}
              selected={choice === chosen}
              unchosenSize={unchosenSize}
              look={look}
              onChoose={variant => choose(variant, name)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

/** Takes what `useProductChoice` gives. With `only`, it shows just the option of that name. */
export function OptionPicker({ query, only, ...choice }) {
  const { product } = choice;
  // A product that is known only from its card has no variants yet.
  if (!product.variants) {
    return (
      (product.variantCount !== 1 || query.isError) && (
        <QueryState
          compact
          query={query}
          skeleton={
            <Skeleton width="70%" height={sizes.touch} radius="field" />
          }
        />
      )
    );
  }
  return optionAxes(product, product.variants)
    .filter(({ name }) => !only || (name ?? only) === only)
    .sort((a, b) => isColour(b.name) - isColour(a.name))
    .map(axis => <Axis key={axis.name} axis={axis} {...choice} />);
}

const styles = StyleSheet.create({
  above: { gap: space.sm },
  beside: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  swatches: { maxWidth: '100%', gap: 0 },
  chips: { alignItems: 'stretch' },
});
