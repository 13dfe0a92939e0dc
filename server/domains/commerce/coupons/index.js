export { couponFor, knownCouponCode, listedCoupons } from './offers.js';
export {
  couponWithUse,
  createCoupon,
  endCoupon,
  listCouponOrders,
  listCoupons,
} from './records.js';
export {
  couponOffer as couponOfferSchema,
  couponTerms,
  typedCouponCode,
} from './schemas.js';
export { lockCoupons, releaseCouponUse, takeCouponUse } from './uses.js';
