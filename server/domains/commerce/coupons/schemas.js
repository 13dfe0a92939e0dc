import { COUPON_BARS, COUPON_KINDS } from '../../../../rules/coupons.js';
import {
  array,
  boolean,
  count,
  enumOf,
  nullable,
  object,
  refusal,
  string,
  text,
  time,
} from '../../../platform/schemas.js';

export const typedCouponCode = text(100);

export const couponTerms = {
  code: string,
  kind: enumOf(COUPON_KINDS),
  percent: nullable(count),
  maxOffP: nullable(count),
  amountP: nullable(count),
  minimumP: count,
  startsAt: time,
  endsAt: nullable(time),
  categories: array(string),
  brands: array(string),
  firstOrderOnly: boolean,
};

export const couponOffer = object({
  ...couponTerms,
  barredBy: nullable(enumOf(Object.keys(COUPON_BARS))),
  savesP: count,
  refusal: refusal({ missingP: count }),
});
