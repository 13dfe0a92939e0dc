import { MAX_CART_LINES, maxQtyOf } from '../../../../rules/cart.js';
import { COUPON_BARS } from '../../../../rules/coupons.js';
import { ApiError, badField, conflict } from '../../../platform/errors.js';
import { knownCouponCode } from '../coupons/index.js';
import { priceCart, productIn } from './read.js';
import { refuseOverDealLimit, refuseShortLines } from './shortLines.js';
import { cartChanged, saveCart, storedCart } from './stored.js';

function refuseRepeats(lines) {
  const ids = lines.map(line => line.productId);
  const again = ids.findIndex((id, index) => ids.indexOf(id) < index);
  if (again >= 0) {
    throw badField(
      `lines.${again}.productId`,
      'repeatedProduct',
      'A product can have only one line in the cart.',
    );
  }
}

function refuseUnknown(wanted, priced) {
  const index = wanted.findIndex(
    (line, place) => line.productId !== priced[place]?.productId,
  );
  if (index >= 0) {
    throw new ApiError(404, 'notFound', 'We could not find that product.', {
      field: `lines.${index}.productId`,
      productIds: [wanted[index].productId],
    });
  }
}

/** A coupon that more goods would bring to life is kept, and the cart says what it lacks. */
function refuseBarred({ barredBy }) {
  if (barredBy) {
    throw conflict(barredBy, COUPON_BARS[barredBy], { field: 'coupon' });
  }
}

/**
 * Makes `lines` the whole cart. Only a quantity that goes up is checked against the stock, so that
 * a line that sold out meanwhile does not block a change to another. With no `coupon`, the cart keeps its own.
 */
export async function replaceCart(ctx, userId, request) {
  const { lines, version, coupon } = request;
  refuseRepeats(lines);
  const newCode = coupon && (await knownCouponCode(ctx, userId, request));
  const stored = await storedCart(ctx, userId, { wantedLines: lines });
  if ((version ?? stored.version) !== stored.version) {
    throw cartChanged();
  }
  const before = new Map(stored.lines.map(line => [line.productId, line]));
  const qtyBefore = line => before.get(line.productId)?.qty ?? 0;
  const cart = await priceCart(ctx, {
    ...stored,
    lines: lines.map(line =>
      line.qty === qtyBefore(line) ? before.get(line.productId) : line,
    ),
    couponCode: coupon === undefined ? stored.couponCode : newCode,
  });
  refuseUnknown(lines, cart.lines);
  const grown = cart.lines.filter(line => line.qty > qtyBefore(line));
  refuseShortLines(grown);
  refuseOverDealLimit(grown);
  if (newCode) {
    refuseBarred(cart.coupon);
  }
  return { ...cart, version: await saveCart(ctx, cart, version) };
}

/**
 * Raises the cart to at least these quantities, as far as the stock allows, so a repeat adds nothing.
 * Gives the `cart`, and the lines that fell `short`, each with the `addedQty` that the cart has of it.
 */
export async function topUpCart(ctx, userId, wanted) {
  const { lines: present, version } = await storedCart(ctx, userId);
  const stored = await storedCart(ctx, userId, {
    wantedLines: [...present, ...wanted],
  });
  const lines = new Map(present.map(line => [line.productId, line]));
  const qtyOf = productId => lines.get(productId)?.qty ?? 0;
  for (const { productId, qty: wantedQty } of wanted) {
    const product = productIn(ctx, stored, productId);
    const qty = Math.min(wantedQty, maxQtyOf(product));
    const hasRoom = lines.has(productId) || lines.size < MAX_CART_LINES;
    if (hasRoom && qty > qtyOf(productId)) {
      lines.set(productId, { productId, qty });
    }
  }
  const cart = await priceCart(ctx, { ...stored, lines: [...lines.values()] });
  return {
    cart: { ...cart, version: await saveCart(ctx, cart, version) },
    short: wanted
      .map(line => ({ ...line, addedQty: qtyOf(line.productId) }))
      .filter(line => line.addedQty < line.qty),
  };
}
