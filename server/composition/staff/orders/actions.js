import { isDeepStrictEqual } from 'node:util';
import { unitsIn } from '../../../../rules/cart.js';
import { formatRupees } from '../../../../rules/index.js';
import { cleanTyped } from '../../../../rules/typedInput.js';
import {
  advanceOrder,
  cancelLines,
  getOrderById,
  orderDetail,
  refundUnderGuarantee,
} from '../../../domains/commerce/index.js';
import { conflict } from '../../../platform/errors.js';
import { actionsOn, recordAction } from '../log/actions.js';

const stateOf = order => [
  order.statusHistory,
  order.cancellations.length,
  order.guaranteeRefunds.length,
  order.courier,
  order.trackingNumber,
];

/** Runs `change(ctx, request, order)`, and logs it unless it was a repeat that changed nothing. Gives `{order, isChanged}`. */
export async function actOnOrder(ctx, staff, { action, change }, request) {
  const { orderId, clientRequestId, from, units, catchesUp, ...details } =
    request;
  const { userId, number } = await getOrderById(ctx, orderId);
  return ctx.db.transactionFor(userId, async () => {
    const before = await orderDetail(ctx, { orderId });
    const after = await change(ctx, request, before);
    const isChanged = !isDeepStrictEqual(stateOf(before), stateOf(after));
    if (isChanged) {
      await recordAction(ctx, staff, {
        action,
        subjectId: orderId,
        subject: number,
        details: { ...details, refundedP: after.refundedP - before.refundedP },
      });
    }
    return { order: after, isChanged };
  });
}

async function movedOn(ctx, { id, status, courier, trackingNumber }) {
  const step = (await actionsOn(ctx, id)).find(
    ({ details }) => details.status === status,
  );
  const words = status.replace(/[A-Z]/g, ' $&').toLowerCase();
  const tracking = [courier, trackingNumber].filter(Boolean).join(' ');
  const news = step
    ? `${step.staffName} has marked it ${words}`
    : `It is ${words}`;
  return conflict(
    'wrongOrderStatus',
    `This order has moved on. ${news}${tracking && ` (${tracking})`}. Nothing was changed.`,
  );
}

const itemsCancelled = details =>
  conflict(
    'totalChanged',
    'Items have been cancelled from this order meanwhile. Check it first.',
    details,
  );

/**
 * `from` and `units` are what staff were shown. They stop a second person from replacing the first
 * one's tracking, and cancelled units from being sent.
 */
export async function advance(ctx, request, before) {
  if (request.from && request.from !== before.status) {
    throw await movedOn(ctx, before);
  }
  if (request.units && request.units !== unitsIn(before.lines)) {
    throw itemsCancelled();
  }
  return advanceOrder(ctx, {
    ...request,
    courier: cleanTyped(request.courier) || null,
    trackingNumber:
      request.trackingNumber && cleanTyped(request.trackingNumber),
  });
}

/** `refundableP` is what the agent was shown. It stops two agents from both settling one claim. */
export async function refund(ctx, request, before) {
  const { refundableP: shownP = before.refundableP } = request;
  const after = await refundUnderGuarantee(ctx, request);
  const isRetry =
    after.guaranteeRefunds.length === before.guaranteeRefunds.length;
  if (!isRetry && shownP !== before.refundableP) {
    const { refundableP } = before;
    throw conflict(
      'refundableChanged',
      `This order has changed, and ${formatRupees(refundableP)} is now left to refund. Check its refunds first.`,
      { refundableP },
    );
  }
  return after;
}

/** `totalP` is what the agent was shown. It stops two agents from both cancelling one missing unit. */
export async function cancel(ctx, request, before) {
  const { totalP } = before;
  const after = await cancelLines(ctx, request);
  const isRetry = isDeepStrictEqual(stateOf(before), stateOf(after));
  if (!isRetry && totalP !== (request.totalP ?? totalP)) {
    throw itemsCancelled({ totalP });
  }
  return after;
}
