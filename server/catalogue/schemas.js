import {
  array,
  boolean,
  count,
  id,
  integer,
  nullable,
  object,
  paise,
  string,
  time,
} from '../platform/schemas.js';

export const MAX_STOCK = 1_000_000_000;

const deal = object({
  id: string,
  priceP: count,
  regularPriceP: count,
  membersFrom: time,
  startsAt: time,
  endsAt: time,
  quantity: count,
  left: count,
  limitPerShopper: count,
  leftForYou: count,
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
  options: { type: 'object', additionalProperties: string },
  priceP: count,
  mrpP: count,
  rating: { type: 'number' },
  ratingCount: count,
  stock: count,
  isGrocery: boolean,
  primeEligible: boolean,
  tryOnModelUrl: nullable(string),
  barcode: nullable(string),
  images: array(string),
  deal: nullable(deal),
};

export const productSchema = object(productFields);

export const productPageSchema = object({
  ...productFields,
  description: string,
  variants: array(productSchema),
});

export const productChangesSchema = object(
  {},
  {
    priceP: paise,
    mrpP: paise,
    onHand: integer(0, MAX_STOCK),
    primeEligible: boolean,
  },
);

export const newDealSchema = object({
  productId: id,
  priceP: paise,
  startsAt: time,
  endsAt: time,
  quantity: integer(1, MAX_STOCK),
  limitPerShopper: integer(1, MAX_STOCK),
});
