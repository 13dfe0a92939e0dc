import { PRODUCT_LIMITS } from '../../../../rules/products.js';
import {
  detailFields,
  editableFields,
  MAX_STOCK,
  PRODUCT_LISTS,
  productFields,
} from '../../../domains/catalogue/index.js';
import {
  array,
  count,
  enumOf,
  id,
  integer,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';

const MOST_AT_ONCE = 200;

export const staffDeal = object({
  id: string,
  productId: string,
  title: string,
  sku: string,
  state: enumOf([
    'upcoming',
    'membersOnly',
    'running',
    'soldOut',
    'notCheaper',
    'withdrawn',
    'unrated',
  ]),
  priceP: count,
  setPriceP: count,
  startsAt: time,
  endsAt: time,
  quantity: count,
  claimed: count,
  limitPerShopper: count,
});

/** `priceP` is the usual price here, whatever deal is running. */
export const staffProduct = object(
  {},
  {
    ...productFields,
    hsn: detailFields.hsn,
    gstRateBp: detailFields.gstRateBp,
    onHand: count,
    held: count,
    sold: count,
  },
);

export const productDetail = object(
  {
    ...detailFields,
    keywords: string,
    unshipped: count,
    version: count,
    upcomingPrices: array(object({ at: time, priceP: count })),
    formerPrices: array(object({ endedAt: time, priceP: count })),
    variants: array(staffProduct),
    deals: array(staffDeal),
    asOf: time,
  },
  staffProduct.properties,
);

export const version = integer(1, 2 ** 31 - 1);

export const productFilters = {
  q: text(100, 0),
  show: enumOf(Object.keys(PRODUCT_LISTS)),
  category: text(PRODUCT_LIMITS.name),
  subcategory: text(PRODUCT_LIMITS.name),
};

const { title, priceP, mrpP, options, barcode, ...sharedFields } =
  editableFields;
const { category, subcategory, hsn, gstRateBp } = sharedFields;

const newVariant = object(
  { sku: text(PRODUCT_LIMITS.sku), priceP, mrpP, stock: integer(0, MAX_STOCK) },
  { options, barcode },
);

export const newProduct = object(
  { title, variants: { ...array(newVariant, MOST_AT_ONCE), minItems: 1 } },
  sharedFields,
);

export const editOfMany = object(
  { changes: object({}, { category, subcategory, hsn, gstRateBp }) },
  { ids: array(id, MOST_AT_ONCE), matching: object({}, productFilters) },
);
