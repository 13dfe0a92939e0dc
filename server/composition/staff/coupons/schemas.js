import { COUPON_KINDS } from '../../../../rules/coupons.js';
import {
  couponTerms,
  typedCouponCode,
} from '../../../domains/commerce/index.js';
import {
  array,
  boolean,
  count,
  enumOf,
  integer,
  MAX_AMOUNT_P,
  nullable,
  object,
  paise,
  string,
  text,
  time,
} from '../../../platform/schemas.js';

const names = array(text(200), 50);
const limit = integer(1, 1_000_000_000);

export const newCoupon = object(
  { code: typedCouponCode, kind: enumOf(COUPON_KINDS) },
  {
    percent: integer(1, 100),
    maxOffP: paise,
    amountP: paise,
    minimumP: integer(0, MAX_AMOUNT_P),
    startsAt: time,
    endsAt: time,
    categories: names,
    brands: names,
    firstOrderOnly: boolean,
    isListed: boolean,
    maxUses: limit,
    usesPerNumber: limit,
  },
);

export const staffCoupon = object({
  id: string,
  ...couponTerms,
  isListed: boolean,
  maxUses: nullable(count),
  usesPerNumber: nullable(count),
  state: enumOf(['upcoming', 'running', 'usedUp', 'ended']),
  uses: count,
  unpaidUses: count,
  givenP: count,
  salesP: count,
});

export const couponOrder = object({
  id: string,
  number: string,
  status: string,
  couponP: count,
  totalP: count,
  createdAt: time,
});
