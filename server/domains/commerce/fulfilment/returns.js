import { formatRupees } from '../../../../rules/index.js';
import { returnRefund } from '../../../../rules/refunds.js';
import {
  openReturnOf,
  RETURN_DAYS,
  unclaimedLines,
  whyNoReturn,
} from '../../../../rules/returns.js';
import { json } from '../../../platform/database/index.js';
import { badField, conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { restock } from '../../catalogue/index.js';
import { issueCreditNotes } from '../invoices/index.js';
import { setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { payBack } from './money.js';
import { tellShopper } from './notices.js';
import { reasonOf } from './schemas.js';
import { areAmong, requireDistinct, sellableOf } from './units.js';

const REFUSALS = {
  notDelivered: 'Only an order that was delivered can be returned.',
  returnOpen: 'A return is already open on this order.',
  returnsClosed: `Returns close ${RETURN_DAYS} days after delivery.`,
  nothingToReturn: 'Nothing on this order is left to refund.',
};

function linesToReturn(order, asked) {
  const kept = unclaimedLines(order);
  if (!asked) {
    return kept.map(({ productId, qty }) => ({ productId, qty }));
  }
  requireDistinct(asked);
  if (!areAmong(asked, kept)) {
    throw badField(
      'lines',
      'tooManyToReturn',
      'That is more than you have from this order.',
    );
  }
  return asked;
}

/** Takes `{userId, orderId}` and a `returnRequest`, whose `refundP` is what the shopper was shown. */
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
    const { reasonCode = null, refundToBank = false } = request;
    const [id, storedLines] = [newId(), json(lines)];
    await ctx.db.run`
      insert into returns (user_id, order_id, id, status, reason, reason_code, refund_to_bank, lines, created_at)
      values (${order.userId}, ${order.id}, ${id}, 'open', ${reason}, ${reasonCode}, ${refundToBank},
        ${storedLines}, ${order.asOf})`;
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

async function takeInGoods(ctx, order, entry, goods) {
  if (order.status !== 'returned') {
    await setOrderStatus(ctx, order, 'returned');
    await issueCreditNotes(ctx, order, entry.lines);
    await restock(ctx, sellableOf(entry.lines, goods));
  }
}

/** The first half of `receiveReturn`: the goods are back, and the refund is still to be made. */
export const markReturned = (ctx, request) =>
  decideReturn(ctx, request, 'received', (order, entry) =>
    takeInGoods(ctx, order, entry, request),
  );

/** Takes `{orderId, returnId?, restock?, writeOff?}`, and refunds the goods. Safe to repeat. */
export const receiveReturn = (ctx, request) =>
  decideReturn(ctx, request, 'received', async (order, entry) => {
    const { id, refundP, cashbackP } = entry;
    await ctx.db.run`
      update returns set status = 'received', refund_p = ${refundP}, cashback_p = ${cashbackP},
        coupon_p = ${entry.couponP}, delivery_fee_p = ${entry.deliveryFeeP}
      where user_id = ${order.userId} and order_id = ${order.id} and id = ${id}`;
    await tellShopper(ctx, order, 'returnReceived', { refundP });
    await payBack(ctx, order, {
      key: id,
      reason: 'returned',
      toBank: entry.refundToBank,
      refundP,
      cashbackP,
    });
    await takeInGoods(ctx, order, entry, request);
    await setOrderStatus(ctx, order, 'refunded');
  });

/** Takes `{orderId, returnId?, reason}`; the shopper sees the reason. Safe to repeat. */
export const rejectReturn = (ctx, request) =>
  decideReturn(ctx, request, 'rejected', async (order, { id }) => {
    const reason = reasonOf(request);
    if (order.status === 'returned') {
      throw conflict('returnNotOpen', 'These goods have already come back.');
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
