import { cashbackFor, groceryTotal } from './cashback.js';
import { applyCoupon } from './coupons.js';
import {
  deliveryFee,
  FREE_DELIVERY_FROM_P,
  hasMemberPerk,
  hasStandardFee,
} from './delivery.js';
import { sumOf } from './money.js';
import { grossOf, orderTotals } from './orderPricing.js';

export const MAX_LINE_QTY = 10;
export const MAX_CART_LINES = 100;
export const CART_GROUPS = ['shop', 'grocery'];

export const groupOf = line => (line.isGrocery ? 'grocery' : 'shop');

/** With no `group`, every line. */
export const linesIn = (lines, group) =>
  lines.filter(line => !group || groupOf(line) === group);

/** The most of a product that a shopper can put in the cart. */
export const maxQtyOf = ({ stock, deal }) =>
  Math.min(MAX_LINE_QTY, stock, deal?.applies ? deal.leftForYou : Infinity);

/** A line has one price. One that holds more than its deal allows, as when the deal began later, costs the usual price. */
export function cartLine(product, qty) {
  const { id: productId, mrpP, isGrocery, primeEligible, deal } = product;
  const isOnDeal = Boolean(deal?.applies) && qty <= deal.leftForYou;
  return {
    productId,
    qty,
    priceP: isOnDeal ? deal.priceP : (deal?.regularPriceP ?? product.priceP),
    dealId: isOnDeal ? deal.id : null,
    mrpP,
    isGrocery,
    primeEligible,
    product,
  };
}

export const unitsIn = lines => sumOf(lines, line => line.qty);

export const isShort = line => line.qty > line.product.stock;

/**
 * What lines come to, by standard delivery unless `choices` has a `deliveryType` and `fastFeesP`.
 * With a `coupon` among them, the `lines` that it gives carry their shares of it.
 */
export function cartTotals(cartLines, isMember, choices = {}) {
  const goods = cartLines.map(line => ({ ...line, couponP: 0 }));
  const { deliveryType = 'standard', fastFeesP } = choices;
  const subtotalP = sumOf(goods, grossOf);
  const mrpP = sumOf(goods, line => line.mrpP * line.qty);
  const memberPerk = hasMemberPerk(goods, isMember);
  const feeP = deliveryFee(deliveryType, { subtotalP, memberPerk }, fastFeesP);
  const standardFeeP = hasStandardFee(deliveryType) ? feeP : 0;
  const { lines, waivedFeeP, coupon } = choices.coupon
    ? applyCoupon(choices.coupon, goods, standardFeeP)
    : { lines: goods, waivedFeeP: 0, coupon: null };
  const groceryP = groceryTotal(lines);
  return {
    ...orderTotals(lines, feeP - waivedFeeP),
    lines,
    coupon,
    itemCount: unitsIn(lines),
    allGrocery: lines.every(line => line.isGrocery),
    memberPerk,
    mrpP,
    savingsP: mrpP - subtotalP,
    missingForFreeDeliveryP:
      standardFeeP > waivedFeeP ? FREE_DELIVERY_FROM_P - subtotalP : 0,
    groceryP,
    cashbackP: cashbackFor(groceryP),
  };
}

const distanceOf = ({ refusal }) =>
  refusal?.missingP ?? Number.MAX_SAFE_INTEGER;

/** Each coupon with what it `savesP` on a cart, or its `refusal`. The best come first, then the nearest to applying. */
export const rankCoupons = (coupons, { lines, isMember }) =>
  coupons
    .map(coupon => cartTotals(lines, isMember, { coupon }).coupon)
    .sort((a, b) => b.savesP - a.savesP || distanceOf(a) - distanceOf(b));
