import { methodRefusal } from '../../../../rules/payMethods.js';
import { badField, conflict } from '../../../platform/errors.js';
import {
  canPayOrdersBy,
  paymentInProgress,
  requireOpenAttempt,
} from '../../money/index.js';
import { getUser } from '../../identity/index.js';
import { cashRefusals } from './cash.js';
import { confirmOrder } from './confirm.js';
import { cancelIfExpired, isHoldOver } from './holds.js';
import { getOrder, unpaidOrder } from './queries.js';

/** `shopper` is `{userId, phone, address}`. */
export async function checkPayMethod(ctx, shopper, { payMethod, totalP }) {
  if (!canPayOrdersBy(ctx, payMethod)) {
    throw badField(
      'payMethod',
      'methodNotAllowed',
      'This shop does not take that method.',
    );
  }
  const refusal = methodRefusal(payMethod, totalP);
  if (refusal) {
    throw badField('payMethod', refusal.code, refusal.message);
  }
  const noCash =
    payMethod === 'cod' && (await cashRefusals(ctx, shopper))(totalP);
  if (noCash) {
    const { code, message, max, maxP } = noCash;
    throw conflict(code, message, { max, maxP });
  }
}

function checkPayable(ctx, order) {
  if (order.placedAt) {
    throw conflict('alreadyPlaced', 'This order has already been placed.');
  }
  if (order.status === 'cancelled' || isHoldOver(ctx, order)) {
    throw conflict(
      'orderExpired',
      'This order is no longer held for you. Check out again from your cart.',
    );
  }
}

export const orderPurpose = {
  async owed(ctx, { userId, refId }) {
    const order = await getOrder(ctx, userId, refId);
    checkPayable(ctx, order);
    return {
      amountP: order.totalP,
      title: `Order ${order.number}`,
      subject: { number: order.number },
    };
  },
  async onSuccess(ctx, { userId, refId, method }) {
    // Cash is recorded at delivery, long after its order was placed.
    if (method !== 'cod') {
      await confirmOrder(ctx, { userId, id: refId, payMethod: method });
    }
  },
  onFailure: (ctx, { userId, refId }) => cancelIfExpired(ctx, userId, refId),
};

/** Places an unpaid order as cash on delivery. Safe to repeat. */
export const switchToCash = (ctx, userId, id, clientRequestId) =>
  ctx.db.transactionFor(userId, async () => {
    const order = await getOrder(ctx, userId, id);
    if (order.payMethod === 'cod') {
      return order;
    }
    await requireOpenAttempt(ctx, { userId, clientRequestId });
    checkPayable(ctx, order);
    const { phone } = await getUser(ctx, userId);
    await checkPayMethod(
      ctx,
      { ...order, phone },
      { ...order, payMethod: 'cod' },
    );
    const { pendingPaymentId: paymentId } = await unpaidOrder(ctx, order);
    if (paymentId) {
      throw paymentInProgress(paymentId);
    }
    return confirmOrder(ctx, { ...order, payMethod: 'cod' });
  });
