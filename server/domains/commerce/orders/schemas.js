import { CART_GROUPS, MAX_CART_LINES } from '../../../../rules/cart.js';
import { DELIVERY_TYPES } from '../../../../rules/delivery.js';
import { ADDRESS_ON_PARCEL } from '../../../../rules/orderChanges.js';
import { PAY_METHODS } from '../../../../rules/payMethods.js';
import {
  array,
  boolean,
  clientRequestId,
  count,
  day,
  enumOf,
  id,
  nullable,
  object,
  paise,
  refusal,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { productFields } from '../../catalogue/index.js';
import { addressSchema, postalAddressSchema } from '../../identity/index.js';
import { cartSchema, wantedLine } from '../cart/index.js';
import { typedCouponCode } from '../coupons/index.js';
import { deliveryOptionSchema, slotSchema } from '../delivery/index.js';
import { ORDER_STATUSES } from './status.js';

const group = enumOf(CART_GROUPS);

const typedGstin = text(40);

export const checkoutQuery = object(
  {},
  {
    group,
    addressId: id,
    ...wantedLine,
    coupon: typedCouponCode,
    buyerGstin: typedGstin,
    whatIsLeft: boolean,
  },
);

export const checkout = object({
  cart: cartSchema,
  shortLines: cartSchema.properties.lines,
  addresses: array(
    object({
      ...addressSchema.properties,
      served: boolean,
      refusal: refusal({ pincode: string }),
    }),
  ),
  addressId: nullable(string),
  lastPayMethod: nullable(enumOf(PAY_METHODS)),
  lastBuyer: nullable(
    object({ buyerGstin: string, buyerName: nullable(string) }),
  ),
  deliveryOptions: array(
    object({
      ...deliveryOptionSchema.properties,
      gstP: count,
      coupon: cartSchema.properties.coupon,
      cashRefusal: refusal({ max: count, maxP: count }),
    }),
  ),
  slots: array(slotSchema),
  pendingPaymentId: nullable(string),
});

const shown = object(
  {},
  {
    lines: array(object({ ...wantedLine, priceP: paise }), MAX_CART_LINES),
    address: object(
      Object.fromEntries(ADDRESS_ON_PARCEL.map(field => [field, text(200, 0)])),
    ),
    deliveryDay: day,
  },
);

export const orderRequest = object(
  {
    addressId: id,
    deliveryType: enumOf(DELIVERY_TYPES),
    payMethod: enumOf(PAY_METHODS),
    totalP: paise,
    clientRequestId,
  },
  {
    slotStart: nullable(time),
    group,
    buyNow: object(wantedLine, { coupon: typedCouponCode }),
    buyerGstin: typedGstin,
    buyerName: text(200),
    shown,
  },
);

export const orderedAgain = object({
  cart: cartSchema,
  short: array(
    object({ productId: string, title: string, qty: count, addedQty: count }),
  ),
});

const line = object({
  productId: string,
  groupId: string,
  sku: string,
  title: string,
  brand: string,
  options: productFields.options,
  image: nullable(string),
  isGrocery: boolean,
  qty: count,
  priceP: count,
  mrpP: count,
  couponP: count,
  bearsCoupon: boolean,
});

export const order = object({
  id: string,
  userId: string,
  number: string,
  status: enumOf(ORDER_STATUSES),
  statusHistory: array(object({ status: enumOf(ORDER_STATUSES), at: time })),
  lines: array(line),
  addressId: string,
  address: postalAddressSchema,
  deliveryType: enumOf(DELIVERY_TYPES),
  deliveryDay: day,
  slotStart: nullable(time),
  slotEnd: nullable(time),
  payMethod: enumOf(PAY_METHODS),
  buyerGstin: nullable(string),
  buyerName: nullable(string),
  subtotalP: count,
  couponCode: nullable(string),
  couponP: count,
  deliveryFeeP: count,
  totalP: count,
  cashbackP: count,
  payBy: nullable(time),
  createdAt: time,
  placedAt: nullable(time),
});

/** An order as the API shows it. Send it through `orderSchema`, which drops the inner fields. */
export const orderView = row => ({
  ...row,
  payBy: row.status === 'awaitingPayment' ? row.holdUntil : null,
});
