import { bareLink, itemKey, optionsKey, skuFrom } from '../identity.js';
import { refuse } from '../problems.js';
import {
  galleryOf,
  imagesOf,
  itemFields,
  optionsOf,
  variantFields,
} from '../rowFields.js';
import { meansNothing, readCode } from '../textCells.js';

const TOTAL = /^(grand |sub ?)?totals?:?$/i;
const RUPEES = /^(inr|rs\.?|₹|rupees?|)$/i;

function checkIsProduct(row) {
  const code = row.text('sku') || row.text('id');
  const title = row.text('title');
  if (TOTAL.test(code || title || row.cells.find(Boolean).trim())) {
    refuse('It is a row of totals');
  }
  row.read('currency', text => RUPEES.test(text) || refuse('is not rupees'));
}

function skuOf(row, item, options) {
  const link = row.text('link') ?? '';
  return (
    row.read('sku', readCode) ||
    row.read('id', readCode) ||
    skuFrom(
      meansNothing(link) ? itemKey(item) : bareLink(link),
      optionsKey(options),
    )
  );
}

function groupOf(row, item, options = {}) {
  const group = row.text('group') ?? '';
  if (!meansNothing(group) && group !== '0') {
    return { group };
  }
  return (
    Object.keys(options).length > 0 && {
      group: itemKey(item),
      groupIsGuessed: true,
    }
  );
}

function readProduct(row, pricesOf) {
  checkIsProduct(row);
  const item = itemFields(row);
  const options = optionsOf(row);
  const own = {
    sku: skuOf(row, item, options),
    options,
    images: galleryOf(row, imagesOf(row)),
  };
  return Object.assign(
    own,
    item,
    pricesOf(row),
    variantFields(row),
    groupOf(row, item, options),
  );
}

/** Every row is a whole product. */
export const plain = {
  name: 'a plain table',
  fieldNames: { currency: ['currency', 'currencycode'] },
  hasOptionColumns: true,
  recognises: () => true,
  async *products(rows, { pricesOf }) {
    for await (const row of rows) {
      yield* row.toProducts(() => readProduct(row, pricesOf));
    }
  },
};
