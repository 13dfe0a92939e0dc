import { fullTitle, variantWords } from '@potli/rules/titles.js';
import { compareOptionValues } from '@potli/rules/variants.js';
import { attributeValue } from './attributes';

/** A stock this low is worth telling. */
export const FEW_LEFT = 5;

/** "Blue · M", or '' for a product without options. */
export const describeOptions = options =>
  Object.values(options).map(attributeValue).join(' · ');

/** The options that an item's title leaves out, in the shopper's language. */
export const variantFacts = item => variantWords(item).map(attributeValue);

const unique = values => [...new Set(values)];

/** The values of `variant`'s options that differ from `chosen`'s. */
export const changesFrom = (chosen, { options }) =>
  Object.keys(options)
    .filter(name => options[name] !== chosen.options[name])
    .map(name => options[name]);

/** Of some variants, one in stock if there is any, that differs least from `chosen`. */
function nearestTo(chosen, variants) {
  const distance = variant => changesFrom(chosen, variant).length;
  const inStock = variants.filter(({ stock }) => stock > 0);
  return (inStock.length > 0 ? inStock : variants).reduce((best, variant) =>
    distance(variant) < distance(best) ? variant : best,
  );
}

const choicesOn = (name, chosen, variants) =>
  unique(variants.flatMap(({ options }) => options[name] ?? []))
    .sort(compareOptionValues)
    .map(value => {
      const isChosen = value === chosen.options[name];
      const having = variants.filter(({ options }) => options[name] === value);
      return {
        value,
        isChosen,
        variant: isChosen ? chosen : nearestTo(chosen, having),
      };
    });

/**
 * Each option of a product, such as Size, with its `choices`: a value and the variant that it
 * leads to. Variants with missing or equal options share one axis with no name.
 */
export function optionAxes(chosen, variants) {
  const areToldApartBy = describe =>
    unique(variants.map(describe)).length === variants.length;
  const names = unique(variants.flatMap(({ options }) => Object.keys(options)));
  const isGrid =
    variants.every(({ options }) => names.every(name => name in options)) &&
    areToldApartBy(({ options }) => describeOptions(options));
  if (isGrid) {
    return names.map(name => ({
      name,
      choices: choicesOn(name, chosen, variants),
    }));
  }
  const describe = areToldApartBy(fullTitle) ? fullTitle : ({ sku }) => sku;
  const choices = variants.map(variant => ({
    value: describe(variant),
    isChosen: variant.id === chosen.id,
    variant,
  }));
  return [{ name: null, choices }];
}
