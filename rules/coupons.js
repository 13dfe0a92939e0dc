import { formatRupees, sumOf } from './money.js';
import { grossOf, LEAST_TO_PAY_P, spreadCoupon } from './orderPricing.js';
import { Refusal } from './refusal.js';
import { cleanTyped } from './typedInput.js';

export const COUPON_KINDS = ['percent', 'amount', 'freeDelivery'];

/** A code that the cart does not list is a secret, so it must be too long to stumble on. */
export const MIN_UNLISTED_CODE_LENGTH = 8;

/** What keeps a shopper from a coupon whatever they buy. The server puts one in its `barredBy`. */
export const COUPON_BARS = {
  couponNotStarted: 'This coupon has not started yet.',
  couponEnded: 'This coupon has ended.',
  couponAlreadyUsed: 'You have already used this coupon.',
  couponFirstOrderOnly: 'This coupon is only for a first order.',
  couponUsedUp: 'This coupon has been used up.',
};

export function parseCouponCode(text) {
  const code = cleanTyped(text).replace(/ /g, '').toUpperCase();
  if (!/^[A-Z0-9_-]{2,40}$/.test(code)) {
    throw new Refusal(
      'badCouponCode',
      'A coupon code has 2 to 40 English letters and digits.',
    );
  }
  return code;
}

const allows = (allowed, names) =>
  allowed.length === 0 ||
  allowed.some(one =>
    names.some(name => name.toLowerCase() === one.toLowerCase()),
  );

const categoryNamesOf = product =>
  [product, ...(product.otherCategories ?? [])].flatMap(place => [
    place.category,
    place.subcategory,
  ]);

const isFor = (coupon, { product }) =>
  allows(coupon.categories, categoryNamesOf(product)) &&
  allows(coupon.brands, [product.brand]);

const faceValueP = ({ percent, maxOffP, amountP }, goodsP) =>
  percent
    ? Math.min(Math.floor((goodsP * percent) / 100), maxOffP ?? Infinity)
    : (amountP ?? 0);

function refusalOf(coupon, { goodsP, savesP }) {
  if (coupon.barredBy) {
    return new Refusal(coupon.barredBy, COUPON_BARS[coupon.barredBy]);
  }
  if (goodsP === 0) {
    return new Refusal('couponNotForThese', 'This coupon is for other items.');
  }
  const missingP = coupon.minimumP - goodsP;
  if (missingP > 0) {
    const message = `Add ${formatRupees(missingP)} more of eligible items to use this coupon.`;
    return Object.assign(new Refusal('couponBelowMinimum', message), {
      missingP,
    });
  }
  if (savesP > 0) {
    return null;
  }
  return coupon.kind === 'freeDelivery'
    ? new Refusal(
        'couponNoFee',
        'This order has no standard delivery fee to take off.',
      )
    : new Refusal(
        'couponSavesNothing',
        'These items are already at their lowest price.',
      );
}

/**
 * Gives the cart's `lines` with their shares of the coupon, the `waivedFeeP` of `standardFeeP`, and
 * the `coupon` with what it `savesP`. One that does not apply changes nothing, and has a `refusal`.
 */
export function applyCoupon(coupon, lines, standardFeeP) {
  const appliesTo = line => isFor(coupon, line);
  const goodsP = sumOf(lines.filter(appliesTo), grossOf);
  const amountP = faceValueP(coupon, goodsP);
  const shared = spreadCoupon(lines, { amountP, appliesTo });
  const roomP = sumOf(lines, grossOf) + standardFeeP - LEAST_TO_PAY_P;
  const waivedFeeP =
    coupon.kind === 'freeDelivery'
      ? Math.min(standardFeeP, Math.max(roomP, 0))
      : 0;
  const savesP = waivedFeeP + sumOf(shared, line => line.couponP);
  const refusal = refusalOf(coupon, { goodsP, savesP });
  return refusal
    ? { lines, waivedFeeP: 0, coupon: { ...coupon, savesP: 0, refusal } }
    : { lines: shared, waivedFeeP, coupon: { ...coupon, savesP, refusal } };
}
