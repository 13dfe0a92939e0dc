import { SWATCHES } from '../constants/swatches';
import { i18n } from '../i18n';

const TRANSLATED =
  `battery cameras care colour display fabric fit flavour gender material memory
  pack pattern processor size sleeve storage warranty weight`.split(/\s+/);

/** A merchant may give an option or attribute any name, and only the usual ones are translated. */
export const attributeName = name =>
  TRANSLATED.includes(name.toLowerCase())
    ? i18n.t(`product:options.${name.toLowerCase()}`)
    : name;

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
