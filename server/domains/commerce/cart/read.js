import {
  cartLine,
  cartTotals,
  isShort,
  linesIn,
} from '../../../../rules/cart.js';
import { sumOf } from '../../../../rules/money.js';
import { methodsFor } from '../../../../rules/payMethods.js';
import { found } from '../../../platform/errors.js';
import { canPayOrdersBy } from '../../money/index.js';
import { couponFor } from '../coupons/index.js';
import { deliveryOffer } from '../delivery/index.js';
import { storedCart } from './stored.js';

/** The product as it stands for a shopper, to whom what their unpaid `orders` hold is still on offer. */
function withOwnHolds(product, orders) {
  if (product.status !== 'active') {
    return { ...product, stock: 0 };
  }
  const holds = orders
    .flatMap(order => order.lines)
    .filter(hold => hold.productId === product.id);
  const stock = product.stock + sumOf(holds, hold => hold.qty);
  const { deal } = product;
  const claimed = sumOf(holds, hold =>
    hold.dealId === deal?.id ? hold.qty : 0,
  );
  if (claimed === 0) {
    return { ...product, stock };
  }
  return {
    ...product,
    stock,
    priceP: deal.isOpen ? deal.priceP : product.priceP,
    deal: {
      ...deal,
      applies: deal.isOpen,
      left: deal.left + claimed,
      leftForYou: deal.leftForYou + claimed,
    },
  };
}

export const productIn = (ctx, cart, productId, orders = cart.unpaidOrders) =>
  withOwnHolds(cart.products.get(productId), orders);

/** Prices the `lines` and `couponCode` of a stored cart as they stand now. Lines of unknown products are left out. */
export async function priceCart(ctx, cart) {
  const lines = cart.lines
    .filter(line => cart.products.has(line.productId))
    .map(({ productId, qty, addedAtP }) => {
      const line = cartLine(productIn(ctx, cart, productId), qty);
      return { ...line, addedAtP: addedAtP ?? line.priceP };
    });
  const coupon =
    cart.couponCode && (await couponFor(ctx, cart, cart.couponCode));
  return { ...cart, lines, coupon };
}

/** What a shopper is about to buy: the cart, one `group` of it, or in its place `buyNow`'s line and `couponCode`. */
export async function getCart(ctx, userId, { group, buyNow, addressId } = {}) {
  const wantedLines = buyNow && [buyNow];
  const stored = await storedCart(ctx, userId, { wantedLines, addressId });
  if (buyNow) {
    found(stored.products.get(buyNow.productId), 'product');
    const { couponCode } = buyNow;
    return priceCart(ctx, { ...stored, lines: wantedLines, couponCode });
  }
  const cart = await priceCart(ctx, stored);
  return { ...cart, lines: linesIn(cart.lines, group) };
}

export const replaceableOrders = cart =>
  cart.unpaidOrders.filter(order => order.isReplaceable);

/** An order that awaits the bank, and so cannot be replaced, while it holds units or a deal that a line counts on. */
export function orderInTheWay(ctx, cart) {
  const replaceable = replaceableOrders(cart);
  const blocked = cart.lines.find(({ productId, qty, priceP }) => {
    const free = cartLine(productIn(ctx, cart, productId, replaceable), qty);
    return isShort(free) || free.priceP !== priceP;
  });
  return cart.unpaidOrders.find(
    ({ isReplaceable, lines }) =>
      !isReplaceable &&
      lines.some(line => line.productId === blocked?.productId),
  );
}

function heldProducts(ctx, cart) {
  const holds = cart.unpaidOrders.flatMap(order => order.lines);
  const productIds = new Set(holds.map(hold => hold.productId));
  return [...productIds].map(productId => productIn(ctx, cart, productId));
}

export function cartView(ctx, cart) {
  const totals = cartTotals(cart.lines, cart.isMember, cart);
  return {
    ...cart,
    ...totals,
    payMethods: methodsFor(totals.totalP).filter(method =>
      canPayOrdersBy(ctx, method),
    ),
    delivery: deliveryOffer(ctx, cart, cart.address?.pincode),
    heldProducts: heldProducts(ctx, cart),
  };
}
