import { formatRupees } from '../../../../rules/index.js';
import { guaranteeRefund, returnRefund } from '../../../../rules/refunds.js';
import { unclaimedLines } from '../../../../rules/returns.js';
import { json } from '../../../platform/database/index.js';
import { badField, conflict } from '../../../platform/errors.js';
import { runHooks } from '../../../platform/modules.js';
import { issueCreditNotes } from '../invoices/index.js';
import { giveBackHolds, setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { payBack } from './money.js';
import { reasonOf } from './schemas.js';
import { areAmong, areSameUnits, sellableOf } from './units.js';

// With a return open, the order ends when staff decide on that.
const STATUS_AFTER_FULL_REFUND = {
  placed: 'cancelled',
  packed: 'cancelled',
  shipped: 'refunded',
  outForDelivery: 'refunded',
  delivered: 'refunded',
};

const grantedIn = ({ refundP, cashbackP }) => refundP + cashbackP;

/** Named units also take back their own cashback, so only the money that moves is held to the limit. */
const leftToPayBack = order => order.refundableP - order.cashbackOwedP;

function isRepeat(order, { clientRequestId, amountP, lines = [] }) {
  const earlier = order.guaranteeRefunds.find(
    entry => entry.clientRequestId === clientRequestId,
  );
  if (!earlier) {
    return false;
  }
  const isOtherAmount = amountP && amountP !== grantedIn(earlier);
  if (isOtherAmount || !areSameUnits(lines, earlier.lines)) {
    throw conflict(
      'requestIdReused',
      'That request was used for a different refund.',
    );
  }
  return true;
}

function refundForUnits(order, { lines, amountP }) {
  if (order.canCancel) {
    throw conflict(
      'wrongOrderStatus',
      'These items have not shipped. Cancel them instead.',
    );
  }
  if (!areAmong(lines, unclaimedLines(order))) {
    throw conflict(
      'refundTooLarge',
      'Some of these items have been refunded already, or are in an open return.',
      { refundableP: order.refundableP },
    );
  }
  const refund = returnRefund(order, lines);
  if (amountP && amountP !== grantedIn(refund)) {
    throw conflict(
      'refundChanged',
      `These items come to ${formatRupees(grantedIn(refund))}.`,
      {
        amountP: grantedIn(refund),
      },
    );
  }
  return refund;
}

function refundAsked(order, request) {
  if (!request.lines && !request.amountP) {
    throw badField('amountP', 'badRequest', 'Give amountP or lines.');
  }
  const { refundableP } = order;
  const refund = request.lines
    ? refundForUnits(order, request)
    : guaranteeRefund(order, request.amountP);
  if (refundableP === 0 || refund.refundP > leftToPayBack(order)) {
    throw conflict(
      'refundTooLarge',
      `Only ${formatRupees(refundableP)} is left to refund.`,
      {
        refundableP,
      },
    );
  }
  return refund;
}

async function endFullyRefunded(ctx, order, goods) {
  const status = STATUS_AFTER_FULL_REFUND[order.status];
  if (status) {
    await setOrderStatus(ctx, order, status);
  }
  await (status === 'cancelled'
    ? giveBackHolds(ctx, order, {
        restockLines: sellableOf(order.lines, goods),
      })
    : issueCreditNotes(ctx, order));
}

/**
 * Takes `{orderId, reason, clientRequestId}` with `lines`, which are refunded at what was paid for
 * them and cannot then be returned, or with an `amountP` that comes off later refunds. If that
 * cancels the order, `restock` and `writeOff` say what becomes of its goods.
 */
export const refundUnderGuarantee = (ctx, request) =>
  changeOrder(ctx, request, async order => {
    const { userId, id: orderId } = order;
    const { lines = [], clientRequestId } = request;
    const reason = reasonOf(request);
    if (isRepeat(order, request)) {
      return;
    }
    const refund = refundAsked(order, request);
    const { refundP, cashbackP } = refund;
    await ctx.db.run`
      insert into guarantee_refunds (user_id, order_id, client_request_id, reason, lines, cashback_p, refund_p, created_at)
      values (${userId}, ${orderId}, ${clientRequestId}, ${reason}, ${json(lines)}, ${cashbackP}, ${refundP},
        ${order.asOf})`;
    await payBack(ctx, order, {
      key: `guarantee:${clientRequestId}`,
      reason: 'guarantee',
      refundP,
      cashbackP,
    });
    await runHooks(ctx, 'guaranteeRefunded', { userId, orderId, refundP });
    await (refundP === leftToPayBack(order)
      ? endFullyRefunded(ctx, order, request)
      : issueCreditNotes(ctx, order, lines));
  });
