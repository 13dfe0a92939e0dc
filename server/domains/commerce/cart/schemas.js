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
import { couponOfferSchema, typedCouponCode } from '../coupons/index.js';
import { deliveryOfferSchema } from '../delivery/index.js';

export const wantedLine = { productId: id, qty: integer(1, MAX_LINE_QTY) };

export const cartRequest = object(
  { lines: array(object(wantedLine), MAX_CART_LINES) },
  { version: integer(0, 2 ** 31 - 1), coupon: nullable(typedCouponCode) },
);

const line = object(
  {
    productId: string,
    qty: count,
    priceP: count,
    addedAtP: count,
    mrpP: count,
    dealId: nullable(string),
    isGrocery: boolean,
    primeEligible: boolean,
    product: productSchema,
  },
  { couponP: count },
);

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
  coupon: nullable(couponOfferSchema),
  couponP: count,
  deliveryFeeP: count,
  missingForFreeDeliveryP: count,
  totalP: count,
  groceryP: count,
  cashbackP: count,
  payMethods: array(string),
  delivery: deliveryOfferSchema,
  heldProducts: array(productSchema),
});
