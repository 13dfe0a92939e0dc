import { MAX_LINE_QTY } from '../../../../rules/cart.js';
import { ApiError, conflict } from '../../../platform/errors.js';
import { takeFromCart } from '../cart/index.js';
import { markPlaced } from './confirm.js';
import { draftOrder } from './draft.js';
import { cancelReplacedOrders, takeHolds } from './holds.js';
import { insertOrder, orderOfRequest } from './queries.js';
import { readOrderRequest } from './request.js';

/** Gives the order as a promise, `storing`, so that its holds and the commit travel with it. */
async function storeOrder(ctx, draft) {
  const { id, request, totals, coupon, delivery } = draft;
  const inserting = insertOrder(ctx, draft);
  await ctx.db.withoutWaiting(inserting);
  const unpaid = {
    id,
    userId: request.userId,
    lines: totals.lines,
    couponCode: coupon?.code,
    slotStart: delivery.start,
  };
  const placed = request.payMethod === 'cod' && (await markPlaced(ctx, unpaid));
  await cancelReplacedOrders(ctx, draft.replaces, unpaid);
  await takeHolds(ctx, placed || unpaid);
  return { storing: placed || inserting };
}

async function repeatOf(ctx, request) {
  const earlier = await orderOfRequest(ctx, request);
  if (earlier && earlier.requestFingerprint !== request.fingerprint) {
    throw conflict(
      'requestIdReused',
      'That clientRequestId was used for a different order.',
    );
  }
  return earlier;
}

async function removeSoldOutLines(ctx, { userId, buyNow }, refusal) {
  if (refusal.code === 'soldOut' && !buyNow) {
    const lines = refusal.details.productIds.map(productId => ({
      productId,
      qty: MAX_LINE_QTY,
    }));
    await takeFromCart(ctx, { userId, lines });
  }
}

/**
 * A refused order changes nothing, except that lines which have sold out leave the cart. A repeated
 * request is always refused, at the latest by its unique id, so only a refusal looks for the first.
 */
export async function createOrder(ctx, userId, body) {
  const request = await readOrderRequest(ctx, userId, body);
  let draft;
  try {
    const { storing } = await ctx.db.transactionFor(userId, async () => {
      draft = await draftOrder(ctx, request);
      return storeOrder(ctx, draft);
    });
    return storing;
  } catch (error) {
    const repeat = await repeatOf(ctx, request);
    if (repeat) {
      return repeat;
    }
    if (!(error instanceof ApiError)) {
      throw error;
    }
    // A good draft that cannot be stored has lost a race. Drafting again says exactly what is left.
    const refusal = draft
      ? await draftOrder(ctx, request).then(
          () => error,
          exact => exact,
        )
      : error;
    await removeSoldOutLines(ctx, request, refusal);
    throw refusal;
  }
}
