import { isDeepStrictEqual } from 'node:util';
import { formatRupees } from '../../../../rules/index.js';
import { cleanTyped } from '../../../../rules/typedInput.js';
import {
  advanceOrder,
  getOrderById,
  orderDetail,
  refundUnderGuarantee,
} from '../../../domains/commerce/index.js';
import { conflict } from '../../../platform/errors.js';
import { recordAction } from '../log/actions.js';
import { withShopperAndActions } from './queries.js';

const stateOf = order => [
  order.statusHistory,
  order.refundableP,
  order.courier,
  order.trackingNumber,
];

/** Runs `change(ctx, request, order)`, and logs it unless it was a repeat that changed nothing. */
export async function actOnOrder(ctx, staff, { action, change }, request) {
  const { orderId, clientRequestId, ...details } = request;
  const { userId, number } = await getOrderById(ctx, orderId);
  const order = await ctx.db.transactionFor(userId, async () => {
    const before = await orderDetail(ctx, { orderId });
    const after = await change(ctx, request, before);
    if (!isDeepStrictEqual(stateOf(before), stateOf(after))) {
      await recordAction(ctx, staff, {
        action,
        subjectId: orderId,
        subject: number,
        details: { ...details, refundedP: after.refundedP - before.refundedP },
      });
    }
    return after;
  });
  return withShopperAndActions(ctx, order);
}

export const advance = (ctx, request) =>
  advanceOrder(ctx, {
    ...request,
    courier: cleanTyped(request.courier) || null,
    trackingNumber:
      request.trackingNumber && cleanTyped(request.trackingNumber),
  });

/** `refundableP` is what the agent was shown. It stops two agents from both settling one claim. */
export async function refund(ctx, request, before) {
  const { refundableP: shownP = before.refundableP } = request;
  const after = await refundUnderGuarantee(ctx, request);
  const isRetry = after.refundableP === before.refundableP;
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
