import { MAX_CART_LINES, MAX_LINE_QTY } from '../../../../rules/cart.js';
import {
  array,
  boolean,
  count,
  id,
  integer,
  nullable,
  object,
  string,
} from '../../../platform/schemas.js';
import { productSchema } from '../../catalogue/index.js';

export const cartRequest = object(
  {
    lines: array(
      object({ productId: id, qty: integer(1, MAX_LINE_QTY) }),
      MAX_CART_LINES,
    ),
  },
  { version: integer(0, 2 ** 31 - 1) },
);

const line = object({
  productId: string,
  qty: count,
  priceP: count,
  addedAtP: count,
  mrpP: count,
  dealId: nullable(string),
  isGrocery: boolean,
  primeEligible: boolean,
  product: productSchema,
});

export const cart = object({
  lines: array(line),
  version: count,
  isMember: boolean,
  memberPerk: boolean,
  allGrocery: boolean,
  itemCount: count,
  mrpP: count,
  savingsP: count,
  subtotalP: count,
  deliveryFeeP: count,
  missingForFreeDeliveryP: count,
  totalP: count,
  groceryP: count,
  cashbackP: count,
  payMethods: array(string),
});
