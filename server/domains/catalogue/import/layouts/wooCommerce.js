import { LRUCache } from 'lru-cache';
import { istDay } from '../../../../../rules/time.js';
import { itemKey, optionsKey, skuFrom } from '../identity.js';
import { refuse } from '../problems.js';
import {
  galleryOf,
  imagesOf,
  itemFields,
  optionsOf,
  readShopStock,
  variantFields,
} from '../rowFields.js';
import { readCode } from '../textCells.js';

// Variations are written near their parents, so a very large file need not keep every parent.
const REMEMBERED_ROWS = 20_000;

// WooCommerce lists categories with commas, and writes a real comma as \, and a line break as \n.
const ESCAPES = {
  categoryOf: text => text.split(/(?<!\\),/)[0].replaceAll('\\,', ','),
  descriptionOf: text => text.replaceAll('\\n', '\n'),
};

const isOfType = (row, type) =>
  row.text('type')?.toLowerCase().split(/, ?/).includes(type);

const readDay = text =>
  text &&
  (/^\d{4}-\d\d-\d\d/.exec(text)?.[0] ??
    refuse('is not a date such as 2026-01-31'));

function isOnSale(row, today) {
  const from = row.read('saleStarts', readDay) || today;
  const until = row.read('saleEnds', readDay) || today;
  return from <= today && today <= until;
}

// WooCommerce charges a sale price only within its dates, and only if it is the lower.
const chargedAmounts = (row, today) => amounts =>
  amounts.filter(
    ({ kind, paise }) =>
      kind !== 'offer' ||
      (paise <= amounts.at(-1).paise && isOnSale(row, today)),
  );

function checkIsSold(row, parent) {
  if (
    [row, parent].some(each => /^(0|-1|false)$/i.test(each?.text('published')))
  ) {
    refuse('It is not published in WooCommerce');
  }
  if (isOfType(row, 'grouped')) {
    refuse('It only groups other products, and has no price');
  }
  if (isOfType(row, 'external') || isOfType(row, 'virtual')) {
    row.note(
      'WooCommerce does not ship this product, but Potli will take orders to deliver it',
    );
  }
  if (isOfType(row, 'variation') && !parent) {
    row.note('Its parent was not found, so it has only what its own row says');
  }
}

const namesOf = parent =>
  [parent.text('sku'), parent.text('id') && `id:${parent.text('id')}`].filter(
    Boolean,
  );

function readProduct(row, parent, { pricesOf, now }) {
  checkIsSold(row, parent);
  const item = itemFields(parent ?? row, ESCAPES);
  const options = optionsOf(row);
  const parentName = parent ? namesOf(parent)[0] : row.text('parent');
  return {
    ...item,
    ...pricesOf(row, chargedAmounts(row, istDay(now))),
    ...variantFields(row, readShopStock),
    sku:
      row.read('sku', readCode) ||
      row.read('id', readCode) ||
      skuFrom(itemKey(item), optionsKey(options)),
    group: isOfType(row, 'variation') ? parentName : undefined,
    options,
    images: galleryOf(row, [
      ...imagesOf(row),
      ...(parent ? imagesOf(parent) : []),
    ]),
  };
}

/** A "variable" row describes an item, and its "variation" rows are what is sold. */
export const wooCommerce = {
  name: 'a WooCommerce export',
  fieldNames: {
    type: ['type'],
    parent: ['parent'],
    published: ['published'],
    saleStarts: ['datesalepricestarts'],
    saleEnds: ['datesalepriceends'],
  },
  recognises: has =>
    has('type') && has('regularprice') && (has('parent') || has('published')),
  async *products(rows, reading) {
    const parents = new LRUCache({ max: REMEMBERED_ROWS });
    const parentOf = row => parents.get(row.text('parent'));
    const productsOf = row =>
      row.toProducts(() => readProduct(row, parentOf(row), reading));
    const beforeTheirParents = [];
    for await (const row of rows) {
      if (isOfType(row, 'variable')) {
        namesOf(row).forEach(name => parents.set(name, row));
      } else if (
        isOfType(row, 'variation') &&
        !parentOf(row) &&
        beforeTheirParents.length < REMEMBERED_ROWS
      ) {
        beforeTheirParents.push(row);
      } else {
        yield* productsOf(row);
      }
    }
    yield* beforeTheirParents.flatMap(productsOf);
  },
};
