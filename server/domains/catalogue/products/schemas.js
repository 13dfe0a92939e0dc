import { rupees } from '../../../../rules/money.js';
import {
  DECLARATIONS,
  PRODUCT_LIMITS,
  PRODUCT_STATUSES,
} from '../../../../rules/products.js';
import {
  array,
  boolean,
  count,
  enumOf,
  id,
  integer,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';

export const MAX_STOCK = 1_000_000_000;
export const MAX_PRICE_P = rupees(10_000_000);

export const price = integer(1, MAX_PRICE_P);

export const shortText = text(PRODUCT_LIMITS.name, 0);

/** Where a product is listed. The subcategory is empty for one that is directly in its category. */
export const placeSchema = object({
  category: text(PRODUCT_LIMITS.name),
  subcategory: shortText,
});

export const namedValues = maxProperties => ({
  type: 'object',
  maxProperties,
  propertyNames: text(PRODUCT_LIMITS.name),
  additionalProperties: text(PRODUCT_LIMITS.name),
});

const textsByName = { type: 'object', additionalProperties: string };

const deal = object({
  id: string,
  priceP: count,
  regularPriceP: count,
  lowestPriceP: count,
  membersFrom: time,
  startsAt: time,
  endsAt: time,
  quantity: count,
  left: count,
  limitPerShopper: count,
  leftForYou: count,
  isOpen: boolean,
  applies: boolean,
});

export const productFields = {
  id: string,
  groupId: string,
  sku: string,
  title: string,
  brand: string,
  category: string,
  subcategory: string,
  options: textsByName,
  priceP: count,
  mrpP: count,
  rating: { type: 'number' },
  ratingCount: count,
  stock: count,
  status: enumOf([...PRODUCT_STATUSES, 'unrated']),
  isGrocery: boolean,
  primeEligible: boolean,
  tryOnModelUrl: nullable(string),
  barcode: nullable(string),
  images: array(string),
  deal: nullable(deal),
};

export const productSchema = object(productFields);

/** What only a product's own page shows. */
export const detailFields = {
  description: string,
  attributes: textsByName,
  declarations: object(
    {},
    Object.fromEntries(Object.keys(DECLARATIONS).map(name => [name, string])),
  ),
  otherCategories: array(object({ category: string, subcategory: string })),
  hsn: nullable(string),
  gstRateBp: nullable(count),
  variantCount: count,
};

export const productPageSchema = object({
  ...productFields,
  ...detailFields,
  variants: array(productSchema),
});

export const newDealSchema = object({
  productId: id,
  priceP: price,
  startsAt: time,
  endsAt: time,
  quantity: integer(1, MAX_STOCK),
  limitPerShopper: integer(1, MAX_STOCK),
});
