import { rupees } from '../../../rules/money.js';
import {
  array,
  boolean,
  count,
  id,
  integer,
  nullable,
  object,
  string,
  time,
} from '../../platform/schemas.js';

export const MAX_STOCK = 1_000_000_000;
export const MAX_PRICE_P = rupees(10_000_000);

const price = integer(1, MAX_PRICE_P);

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
    priceP: price,
    mrpP: price,
    onHand: integer(0, MAX_STOCK),
    primeEligible: boolean,
  },
);

export const newDealSchema = object({
  productId: id,
  priceP: price,
  startsAt: time,
  endsAt: time,
  quantity: integer(1, MAX_STOCK),
  limitPerShopper: integer(1, MAX_STOCK),
});
