import { MAX_PICTURES } from '../products/pictures.js';
import { readDescription } from './descriptions.js';
import { readCount, readRating, readStock } from './numberCells.js';
import { refuse } from './problems.js';
import {
  meansNothing,
  readAddress,
  readAddresses,
  readBarcode,
  readCategoryPath,
  readFlag,
  textUpTo,
} from './textCells.js';

const readTitle = textUpTo(500);
const readName = textUpTo(200);

/** What the variants of one item have in common. */
export function itemFields(
  row,
  { categoryOf = text => text, descriptionOf = text => text } = {},
) {
  const path = row.read('category', text => readCategoryPath(categoryOf(text)));
  const subcategory = row.read('subcategory', readName);
  return {
    title: row.read('title', readTitle) || refuse('It has no title'),
    brand: row.read('brand', text =>
      meansNothing(text) ? '' : readName(text),
    ),
    category: path?.category,
    subcategory: subcategory || (path?.subcategory ?? subcategory),
    description: row.readExtra('description', () =>
      readDescription(descriptionOf(row.written('description'))),
    ),
  };
}

export const imagesOf = (row, field = 'images') =>
  (row.plan.fields[field] ?? []).flatMap(
    column => row.readExtra(field, readAddresses, [column]) ?? [],
  );

export function galleryOf(row, images) {
  const gallery = [...new Set(images)];
  if (gallery.length > MAX_PICTURES) {
    row.note(`Only the first ${MAX_PICTURES} pictures were kept`);
  }
  return gallery.length > 0 ? gallery.slice(0, MAX_PICTURES) : undefined;
}

/** A row's variant values. Their names may stand on another row, as in Shopify's export. */
export function optionsOf(row, namesRow = row) {
  const entries = row.plan.options.flatMap(
    ({ name, nameColumn, column, unit }) => {
      const value = row.readColumns([column], readName);
      if (/^(-?|n\/a|default title)$/i.test(value) || (unit && value === '0')) {
        return [];
      }
      const shownName =
        name ?? (namesRow.readColumns([nameColumn], readName) || column.name);
      return [
        [shownName, unit && /\d$/.test(value) ? `${value} ${unit}` : value],
      ];
    },
  );
  return row.plan.options.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Shop software lets stock go below zero, and WooCommerce may count it on the parent. */
export const readShopStock = text =>
  text === 'parent' ? undefined : readStock(text.replace(/^-\d+$/, '0'));

/** What each variant has for itself, apart from its prices, options and pictures. */
export function variantFields(row, parseStock = readStock) {
  const isSoldOut =
    row.readExtra('inStock', readFlag) === false ||
    row.readExtra('outOfStock', readFlag);
  return {
    line: row.line,
    stock: isSoldOut ? 0 : row.read('stock', parseStock),
    barcode: row.readExtra('barcode', readBarcode),
    rating: row.readExtra('rating', readRating),
    ratingCount: row.readExtra('ratingCount', readCount),
    sold: row.readExtra('sold', readCount),
    isGrocery: row.read('grocery', readFlag),
    primeEligible: row.read('memberDelivery', readFlag),
    tryOnModelUrl: row.readExtra('tryOnModel', readAddress),
  };
}
