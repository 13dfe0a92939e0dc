import { formatRupees } from '../../../../rules/index.js';
import { keptQty, returnRefund } from '../../../../rules/refunds.js';
import {
  openReturnOf,
  RETURN_DAYS,
  whyNoReturn,
} from '../../../../rules/returns.js';
import { json } from '../../../platform/database/index.js';
import { badField, conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { restock } from '../../catalogue/index.js';
import { setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { payBack } from './money.js';
import { tellShopper } from './notices.js';
import { reasonOf } from './schemas.js';

const REFUSALS = {
  notDelivered: 'Only an order that was delivered can be returned.',
  returnOpen: 'A return is already open on this order.',
  returnsClosed: `Returns close ${RETURN_DAYS} days after delivery.`,
  nothingToReturn: 'Nothing on this order is left to refund.',
};

function linesToReturn(order, asked) {
  const kept = new Map(
    order.lines.filter(keptQty).map(line => [line.productId, keptQty(line)]),
  );
  if (!asked) {
    return [...kept].map(([productId, qty]) => ({ productId, qty }));
  }
  if (new Set(asked.map(line => line.productId)).size < asked.length) {
    throw badField('lines', 'badRequest', 'lines names a product twice.');
  }
  if (asked.some(({ productId, qty }) => qty > (kept.get(productId) ?? 0))) {
    throw badField(
      'lines',
      'tooManyToReturn',
      'That is more than you have from this order.',
    );
  }
  return asked;
}

/** Takes `{userId, orderId, reason, lines?, refundP?}`, where `refundP` is what the shopper was shown. */
export const requestReturn = (ctx, request) =>
  changeOrder(ctx, request, async order => {
    const reason = reasonOf(request);
    const refusal = whyNoReturn(order, order.asOf);
    if (refusal) {
      throw conflict(refusal, REFUSALS[refusal]);
    }
    const lines = linesToReturn(order, request.lines);
    const { refundP } = returnRefund(order, lines);
    if (refundP !== (request.refundP ?? refundP)) {
      throw conflict(
        'refundChanged',
        `The refund is now ${formatRupees(refundP)}.`,
        { refundP },
      );
    }
    const [id, storedLines] = [newId(), json(lines)];
    await ctx.db.run`
      insert into returns (user_id, order_id, id, status, reason, lines, created_at)
      values (${order.userId}, ${order.id}, ${id}, 'open', ${reason}, ${storedLines}, ${order.asOf})`;
    await setOrderStatus(ctx, order, 'returnRequested');
  });

/** Runs `decide` on the return that staff mean, unless it has already ended as `outcome`. */
const decideReturn = (ctx, request, outcome, decide) =>
  changeOrder(ctx, request, async order => {
    const entry = request.returnId
      ? order.returns.find(({ id }) => id === request.returnId)
      : (openReturnOf(order) ?? order.returns.at(-1));
    if (entry?.status === 'open') {
      await decide(order, entry);
    } else if (entry?.status !== outcome) {
      throw conflict('returnNotOpen', 'That return is not open.');
    }
  });

async function takeInGoods(ctx, order, entry) {
  if (order.status !== 'returned') {
    await setOrderStatus(ctx, order, 'returned');
    await restock(ctx, entry.lines);
  }
}

/** The first half of `receiveReturn`: the goods are back, and the refund is still to be made. */
export const markReturned = (ctx, request) =>
  decideReturn(ctx, request, 'received', (order, entry) =>
    takeInGoods(ctx, order, entry),
  );

/** Takes `{orderId, returnId?}`: restocks the goods and refunds them. Safe to repeat. */
export const receiveReturn = (ctx, request) =>
  decideReturn(ctx, request, 'received', async (order, entry) => {
    const { id, refundP, cashbackP } = entry;
    await ctx.db.run`
      update returns set status = 'received', refund_p = ${refundP}, cashback_p = ${cashbackP}
      where user_id = ${order.userId} and order_id = ${order.id} and id = ${id}`;
    await tellShopper(ctx, order, 'returnReceived', { refundP });
    await payBack(ctx, order, {
      key: id,
      reason: 'returned',
      refundP,
      cashbackP,
    });
    await takeInGoods(ctx, order, entry);
    await setOrderStatus(ctx, order, 'refunded');
  });

/** Takes `{orderId, returnId?, reason}`; the shopper sees the reason. Safe to repeat. */
export const rejectReturn = (ctx, request) =>
  decideReturn(ctx, request, 'rejected', async (order, { id }) => {
    const reason = reasonOf(request);
    if (order.status === 'returned') {
      throw conflict('returnNotOpen', 'These goods are already back in stock.');
    }
    await ctx.db.run`
      update returns set status = 'rejected', rejection = ${reason}
      where user_id = ${order.userId} and order_id = ${order.id} and id = ${id}`;
    const statusBefore = order.statusHistory.at(-2).status;
    await setOrderStatus(
      ctx,
      order,
      order.refundableP > 0 ? statusBefore : 'refunded',
    );
    await tellShopper(ctx, order, 'returnRejected');
  });
