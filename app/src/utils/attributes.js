import { SWATCHES } from '../constants/swatches';
import { i18n } from '../i18n';

const TRANSLATED =
  `battery cameras care colour display fabric fit flavour gender material memory
  pack pattern processor size sleeve storage warranty weight`.split(/\s+/);

/** A merchant may give an option or attribute any name, and only the usual ones are translated. */
export function attributeName(name) {
  // Grocers call the pack's size its quantity, which on a product's page is how many to buy.
  const key = name.toLowerCase().replace(/^quantity$/, 'pack');
  return TRANSLATED.includes(key) ? i18n.t(`product:options.${key}`) : name;
}

/** Plain colours, and whom a thing is for, are translated. Any other value is as the merchant wrote it. */
export const attributeValue = value =>
  /^[A-Z][a-z]+$/.test(value)
    ? i18n.t(`product:values.${value}`, { defaultValue: value })
    : value;

export const isColour = name => /^colou?r$/i.test(name);

/** By the first colour that it names, so Navy Blue is navy. Undefined if it names none. */
export const swatchOf = value =>
  value
    .toLowerCase()
    .split(/[^a-z]+/)
    .map(word => SWATCHES.get(word))
    .find(Boolean);

/** The option that must fit the shopper, and so is never chosen for them. */
export const sizeOptionOf = ({ options, isGrocery }) =>
  Object.keys(options).find(
    name => !isGrocery && /\bsize\b/i.test(name) && !/pack|screen/i.test(name),
  );
