/** What a screen showed of some `cartTotals`. Checkout takes it as `seen`, and asks before it goes by anything else. */
export const asSeen = ({
  lines,
  subtotalP,
  coupon,
  couponP,
  deliveryFeeP,
  totalP,
}) => ({
  lines,
  subtotalP,
  couponCode: coupon?.code,
  isCouponApplied: Boolean(coupon && !coupon.refusal),
  couponP,
  deliveryFeeP,
  totalP,
});
