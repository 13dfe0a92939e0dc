import { CART_GROUPS } from '../../../../rules/cart.js';
import { DELIVERY_TYPES } from '../../../../rules/delivery.js';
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
  string,
  time,
} from '../../../platform/schemas.js';
import { productFields } from '../../catalogue/index.js';
import { addressSchema, postalAddressSchema } from '../../identity/index.js';
import { cartSchema } from '../cart/index.js';
import { deliveryOptionSchema, slotSchema } from '../delivery/index.js';
import { ORDER_STATUSES } from './status.js';

const group = enumOf(CART_GROUPS);

export const checkoutQuery = object({}, { group });

export const checkout = object({
  cart: cartSchema,
  addresses: array(object({ ...addressSchema.properties, served: boolean })),
  addressId: nullable(string),
  lastPayMethod: nullable(enumOf(PAY_METHODS)),
  deliveryOptions: array(deliveryOptionSchema),
  slots: array(slotSchema),
  pendingPaymentId: nullable(string),
});

export const orderRequest = object(
  {
    addressId: id,
    deliveryType: enumOf(DELIVERY_TYPES),
    payMethod: enumOf(PAY_METHODS),
    totalP: paise,
    clientRequestId,
  },
  { slotStart: nullable(time), group },
);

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
