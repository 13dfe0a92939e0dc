import { optionsKey, skuFrom } from '../identity.js';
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

// Shopify's own limit is 2,048 variants and 250 pictures.
const MAX_ROWS_OF_ITEM = 2500;

async function* runsOfOneHandle(rows) {
  let run = [];
  for await (const row of rows) {
    const handle = row.text('group');
    const continues =
      handle &&
      handle === run[0]?.text('group') &&
      run.length < MAX_ROWS_OF_ITEM;
    if (run.length > 0 && !continues) {
      yield run;
      run = [];
    }
    run.push(row);
  }
  if (run.length > 0) {
    yield run;
  }
}

const onlyAddsPicture = row =>
  row.text('images') &&
  !row.text('title') &&
  !row.text('sku') &&
  [...row.plan.prices, ...row.plan.options].every(
    ({ column }) => !row.textOf([column]),
  );

// Shopify charges the price even when the compare-at price is lower.
function chargedAmounts(amounts) {
  const price = amounts.find(({ kind }) => kind === 'price');
  return amounts.filter(({ paise }) => paise >= price?.paise);
}

function readItem(row) {
  if (
    /^(draft|archived)$/i.test(row.text('status')) ||
    /^false$/i.test(row.text('published'))
  ) {
    refuse('It is not published in Shopify');
  }
  const item = itemFields(row);
  const hasOnlyType = item.subcategory && !item.category;
  return hasOnlyType
    ? { ...item, category: item.subcategory, subcategory: '' }
    : item;
}

function productsOfRun(run, pricesOf) {
  const first = run.find(row => row.text('title')) ?? run[0];
  const images = run.flatMap(row => imagesOf(row));
  let item;
  function readVariant(row) {
    item ??= readItem(first);
    const handle = row.text('group') || item.title;
    const options = optionsOf(row, first);
    return {
      ...item,
      ...pricesOf(row, chargedAmounts),
      ...variantFields(row, readShopStock),
      sku: row.read('sku', readCode) || skuFrom(handle, optionsKey(options)),
      group: handle,
      options,
      images: galleryOf(row, [...imagesOf(row, 'variantImage'), ...images]),
    };
  }
  return run
    .filter(row => !onlyAddsPicture(row))
    .flatMap(row => row.toProducts(readVariant));
}

/** Rows with one handle are one item. The first describes it; the rest add variants and pictures. */
export const shopify = {
  name: 'a Shopify export',
  fieldNames: {
    category: ['productcategory'],
    subcategory: ['type'],
    status: ['status'],
    published: ['published', 'publishedononlinestore'],
    variantImage: ['variantimage', 'variantimageurl'],
  },
  recognises: has =>
    (has('handle') || has('urlhandle')) &&
    (has('option1value') || has('variantprice')),
  async *products(rows, { pricesOf }) {
    for await (const run of runsOfOneHandle(rows)) {
      yield* productsOfRun(run, pricesOf);
    }
  },
};
