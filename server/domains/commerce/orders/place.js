import {
  cartTotals,
  isShort,
  linesIn,
  MAX_LINE_QTY,
} from '../../../../rules/cart.js';
import { formatRupees } from '../../../../rules/index.js';
import { addSeconds, MINUTE_S } from '../../../../rules/time.js';
import { badField, conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { fingerprint } from '../../../platform/signing.js';
import { getAddress, postalPart } from '../../identity/index.js';
import { getCart, takeFromCart } from '../cart/index.js';
import { chosenDelivery, isServed } from '../delivery/index.js';
import { markPlaced } from './confirm.js';
import { cancelReplacedOrders, takeHolds } from './holds.js';
import { checkPayMethod } from './payment.js';
import { getOrder, insertOrder, unpaidOrRequested } from './queries.js';

const MAX_WAITING_ORDERS = 3;

function repeatOf(earlier, request) {
  const repeat = earlier.find(
    order => order.clientRequestId === request.clientRequestId,
  );
  if (repeat && repeat.requestFingerprint !== fingerprint(request)) {
    throw conflict(
      'requestIdReused',
      'That clientRequestId was used for a different order.',
    );
  }
  return repeat;
}

function ordersToReplace(unpaid) {
  const replaced = unpaid.filter(order => !order.pendingPaymentId);
  if (unpaid.length - replaced.length >= MAX_WAITING_ORDERS) {
    throw conflict(
      'tooManyUnpaidOrders',
      'Your earlier payments are still with the bank. Finish or cancel one first.',
    );
  }
  return replaced;
}

async function servedAddress(ctx, userId, addressId) {
  const address = await getAddress(ctx, userId, addressId);
  if (!isServed(ctx, address.pincode)) {
    throw badField(
      'addressId',
      'pincodeNotServed',
      `We do not deliver to ${address.pincode} yet.`,
    );
  }
  return postalPart(address);
}

async function goodsInStock(ctx, userId, group) {
  const cart = await getCart(ctx, userId);
  const lines = linesIn(cart.lines, group);
  if (lines.length === 0) {
    throw conflict('cartEmpty', 'There is nothing in your cart to order.');
  }
  const productIds = lines.filter(isShort).map(line => line.productId);
  if (productIds.length > 0) {
    throw conflict('soldOut', 'Some items have just sold out.', { productIds });
  }
  return { lines, totals: cartTotals(lines, cart.isMember) };
}

function checkTotal(shownP, totalP) {
  if (shownP !== totalP) {
    throw conflict(
      'totalChanged',
      `Your total is now ${formatRupees(totalP)}. Nothing has been charged.`,
      { totalP },
    );
  }
}

async function draftOrder(ctx, userId, request) {
  const address = await servedAddress(ctx, userId, request.addressId);
  const { lines, totals } = await goodsInStock(ctx, userId, request.group);
  const delivery = chosenDelivery(ctx, request, totals);
  checkTotal(request.totalP, totals.subtotalP + delivery.feeP);
  checkPayMethod(request.payMethod, request.totalP);
  const createdAt = ctx.clock.now();
  return {
    userId,
    id: newId(),
    request,
    fingerprint: fingerprint(request),
    address,
    lines,
    totals,
    delivery,
    createdAt,
    history:
      request.payMethod === 'cod'
        ? []
        : [{ status: 'awaitingPayment', at: createdAt }],
    holdUntil: addSeconds(
      createdAt,
      ctx.settings.ORDER_HOLD_MINUTES * MINUTE_S,
    ),
  };
}

async function orderFromCart(ctx, userId, request) {
  const earlier = await unpaidOrRequested(ctx, userId, request.clientRequestId);
  const repeat = repeatOf(earlier, request);
  if (repeat) {
    return getOrder(ctx, userId, repeat.id);
  }
  const replaced = ordersToReplace(earlier);
  const made = await insertOrder(ctx, await draftOrder(ctx, userId, request));
  const order = made.payMethod === 'cod' ? await markPlaced(ctx, made) : made;
  await cancelReplacedOrders(ctx, replaced, order);
  await takeHolds(ctx, order);
  return order;
}

/** A refused order changes nothing, except that lines which have sold out leave the cart. */
export async function createOrder(ctx, userId, request) {
  try {
    return await ctx.db.transactionFor(userId, () =>
      orderFromCart(ctx, userId, request),
    );
  } catch (error) {
    if (error.code === 'soldOut') {
      const wholeLines = error.details.productIds.map(productId => ({
        productId,
        qty: MAX_LINE_QTY,
      }));
      await takeFromCart(ctx, userId, wholeLines);
    }
    throw error;
  }
}
