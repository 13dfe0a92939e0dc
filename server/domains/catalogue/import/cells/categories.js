import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { meansNothing, textUpTo } from './text.js';

const LONGEST_CELL = 5000;
const ROOT = /^(default category|all|all products|root|uncategori[sz]ed)$/i;

const readName = textUpTo(PRODUCT_LIMITS.name);

// A marketplace's `sling_bag`.
const asWords = name =>
  /^[a-z]+(_[a-z]+)+$/.test(name)
    ? name[0].toUpperCase() + name.slice(1).replaceAll('_', ' ')
    : name;

function entriesOf(text, { listsWithCommas }) {
  if (/^\[["'].*["']\]$/.test(text)) {
    return text.slice(2, -2).split(/["'], ?["']/);
  }
  // WooCommerce writes a comma inside a name as \,
  return text
    .split(listsWithCommas && !text.includes(';') ? /(?<!\\),/ : ';')
    .map(entry => entry.replaceAll('\\,', ','));
}

function levelsOf(entry, { nestsWithSlashes }) {
  const usesSlashes = nestsWithSlashes && !entry.includes('>');
  const levels = entry
    .split(usesSlashes ? '/' : /[>|]+/)
    .map(level => asWords(readName(level.trim())))
    .filter(level => !meansNothing(level));
  return ROOT.test(levels[0]) ? levels.slice(1) : levels;
}

/**
 * The paths in a cell, each a list of names from the top down, less any that only leads to another.
 * `style` tells how the column is written.
 */
export function readPaths(text, style = {}) {
  const paths = entriesOf(textUpTo(LONGEST_CELL)(text), style)
    .map(entry => levelsOf(entry, style))
    .filter(path => path.length > 0)
    .slice(0, 5 * PRODUCT_LIMITS.otherCategories);
  const leadsTo = (path, other) =>
    other.length > path.length && path.every((name, at) => name === other[at]);
  return paths.filter(path => !paths.some(other => leadsTo(path, other)));
}

/** A shop has two levels, so `Clothing > Ethnic Wear > Kurtis` is listed in Kurtis and then in Ethnic Wear. */
export const placesOf = ([category, ...below]) =>
  (below.length > 0 ? below.toReversed() : ['']).map(subcategory => ({
    category,
    subcategory,
  }));

/** The cell that `readPaths` reads as these places. */
export const placesCell = places =>
  places
    .map(({ category, subcategory }) =>
      subcategory ? `${category} > ${subcategory};` : `${category};`,
    )
    .join(' ');
