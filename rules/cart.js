import { cashbackFor, groceryTotal } from './cashback.js';
import {
  deliveryFee,
  FREE_DELIVERY_FROM_P,
  hasMemberPerk,
} from './delivery.js';
import { sumOf } from './money.js';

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

/** What lines come to by standard delivery. */
export function cartTotals(lines, isMember) {
  const subtotalP = sumOf(lines, line => line.priceP * line.qty);
  const mrpP = sumOf(lines, line => line.mrpP * line.qty);
  const groceryP = groceryTotal(lines);
  const memberPerk = hasMemberPerk(lines, isMember);
  const deliveryFeeP = deliveryFee('standard', { subtotalP, memberPerk });
  return {
    itemCount: unitsIn(lines),
    allGrocery: lines.every(line => line.isGrocery),
    memberPerk,
    mrpP,
    savingsP: mrpP - subtotalP,
    subtotalP,
    deliveryFeeP,
    missingForFreeDeliveryP:
      deliveryFeeP > 0 ? FREE_DELIVERY_FROM_P - subtotalP : 0,
    totalP: subtotalP + deliveryFeeP,
    groceryP,
    cashbackP: cashbackFor(groceryP),
  };
}
