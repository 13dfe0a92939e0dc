import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { readDescription } from '../cells/descriptions.js';
import { readFlag, readStatus } from '../cells/flags.js';
import { readCount, readRating } from '../cells/numbers.js';
import {
  meansNothing,
  readAddress,
  readBarcode,
  readCode,
  textUpTo,
} from '../cells/text.js';
import { refuse, unlessRefused } from '../problems.js';
import {
  attributesOf,
  declarationsOf,
  keywordsOf,
  optionsOf,
  taxOf,
} from './facts.js';
import { bareLink, itemKey, optionsKey, skuFrom } from './identity.js';
import { nameIn, parentNameOf } from './parents.js';
import { galleryOf } from './pictures.js';
import { createPlaceReader } from './places.js';
import { createPriceReader } from './prices.js';
import { stockOf } from './stock.js';
import { createSumCheck, refuseAsTotal, TOTAL } from './totals.js';

const RUPEES = /^(inr|rs\.?|₹|rupees?|)$/i;

const readTitle = textUpTo(PRODUCT_LIMITS.title);
const readBrand = text =>
  meansNothing(text) ? '' : textUpTo(PRODUCT_LIMITS.name)(text);

function checkIsProduct(row, name) {
  if (TOTAL.test(name || row.cells.find(Boolean)?.trim())) {
    refuseAsTotal();
  }
  if (!name) {
    refuse(row.plan.fields.title ? 'It has no title' : 'It has no SKU');
  }
  if (row.kind === 'grouping') {
    refuse('It only groups other products');
  }
  if (row.kinds.includes('unshipped')) {
    row.note(
      'The file says that it is not shipped, but Potli will take orders to deliver it',
    );
  }
  row.read('currency', text => RUPEES.test(text) || refuse('is not rupees'));
}

function statusOf(row) {
  const isWithdrawn = row.read('withdrawn', readFlag);
  const said = [
    ...row.readEach('status', readStatus),
    isWithdrawn !== undefined && (isWithdrawn ? 'withdrawn' : 'active'),
    row.parent && statusOf(row.parent),
  ];
  return ['withdrawn', 'active'].find(status => said.includes(status));
}

function madeUpSku(row, item, options) {
  const link = row.text('link') ?? '';
  return skuFrom(
    nameIn(row, 'handle') ||
      (meansNothing(link) ? itemKey(item) : bareLink(link)),
    optionsKey(options),
  );
}

function groupOf(row, item, options = {}) {
  const group = row.family?.name || nameIn(row, 'group') || parentNameOf(row);
  if (group) {
    return { group };
  }
  return item.title && Object.keys(options).length > 0
    ? { group: itemKey(item), groupIsGuessed: true }
    : undefined;
}

const descriptionOf = row =>
  row.readExtra('description', () =>
    readDescription(row.written('description'), {
      escapesLineEnds: Boolean(row.kind),
    }),
  );

/** Gives `productIn(row)`, which may refuse the row. One with no title or no price can only update. */
export function createProductReader(plan, settings) {
  const pricesOf = createPriceReader(plan, settings);
  const placesIn = createPlaceReader(plan);
  const checkIsNoSum = createSumCheck();

  function pricesIn(row, { title, status, gstRateBp }) {
    // Whatever its price, a row that says so must still take its product off sale.
    if (status === 'withdrawn') {
      return unlessRefused(() => pricesOf(row, gstRateBp));
    }
    const prices = pricesOf(row, gstRateBp);
    return !prices && title && plan.prices.length > 0
      ? refuse('It has no price, or a price of zero')
      : prices;
  }

  return row => {
    const code = row.read('sku', readCode) || row.read('id', readCode);
    const title = row.read('title', readTitle) || undefined;
    checkIsProduct(row, code || title);
    const item = { title, brand: row.read('brand', readBrand) };
    const options = optionsOf(row);
    const status = statusOf(row);
    const { hsn, gstRateBp } = taxOf(row);
    const prices = pricesIn(row, { title, status, gstRateBp });
    const stock = stockOf(row, settings);
    checkIsNoSum({ code, title, priceP: prices?.priceP, stock });
    const group = groupOf(row, item, options);
    const places = placesIn(row, item);
    // Every product has the same keys, since objects of one shape are far quicker to copy and read.
    return {
      line: row.line,
      sku: code || madeUpSku(row, item, options),
      title,
      brand: item.brand,
      status,
      hsn,
      gstRateBp,
      priceP: prices?.priceP,
      mrpP: prices?.mrpP,
      upcomingPrices: prices?.upcomingPrices,
      options,
      attributes: attributesOf(row, options),
      stock,
      lot: row.text('lot'),
      stockExported: row.read('stockExported', readCount),
      isGrocery:
        row.read('grocery', readFlag) ?? (settings.grocery || undefined),
      group: group?.group,
      groupIsGuessed: group?.groupIsGuessed,
      category: places?.category,
      subcategory: places?.subcategory,
      otherCategories: places?.otherCategories,
      description: descriptionOf(row),
      keywords: keywordsOf(row),
      declarations: declarationsOf(row),
      images: galleryOf(row),
      barcode: row.readExtra('barcode', readBarcode),
      rating: row.readExtra('rating', readRating),
      ratingCount: row.readExtra('ratingCount', readCount),
      sold: row.readExtra('sold', readCount),
      primeEligible: row.read('memberDelivery', readFlag),
      tryOnModelUrl: row.readExtra('tryOnModel', readAddress),
    };
  };
}
