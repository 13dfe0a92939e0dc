import {
  cancellationOf,
  minimumMissedBy,
} from '../../../../rules/cancelling.js';
import { formatRupees } from '../../../../rules/index.js';
import { json } from '../../../platform/database/index.js';
import { badField, conflict } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { reduceOrder, takeBackSold } from '../orders/index.js';
import { payBack } from './money.js';
import {
  areAmong,
  areSameUnits,
  requireDistinct,
  sellableOf,
} from './units.js';

const NEEDED_FOR = {
  belowFreeDelivery: 'free delivery',
  belowCouponMinimum: 'your coupon',
};

export function isRepeat(order, { clientRequestId, lines = [] }) {
  const earlier = order.cancellations.find(
    entry => entry.clientRequestId === clientRequestId,
  );
  if (earlier && !areSameUnits(lines, earlier.lines)) {
    throw conflict(
      'requestIdReused',
      'That request was used to cancel other items.',
    );
  }
  return Boolean(earlier);
}

export function requireMinimums(order, rest) {
  const { code, minimumP } = minimumMissedBy(order, rest) ?? {};
  if (code) {
    throw conflict(
      code,
      `The rest would be under the ${formatRupees(minimumP)} that ${NEEDED_FOR[code]} needs. Cancel less, or the whole order.`,
      { minimumP },
    );
  }
}

function requireCancellableUnits(order, units) {
  if (!order.placedAt) {
    throw conflict(
      'notPlaced',
      'An order that is not paid for can be cancelled only as a whole.',
    );
  }
  requireDistinct(units);
  if (!areAmong(units, order.lines)) {
    throw badField(
      'lines',
      'tooManyToCancel',
      'That is more than is left on this order.',
    );
  }
}

/** Takes `request.lines` off an order that keeps something, if `checkRest(order, rest)` does not throw. */
export async function cancelPart(ctx, order, request, checkRest) {
  const { userId } = order;
  const { clientRequestId = null, reason = null } = request;
  requireCancellableUnits(order, request.lines);
  const { lines, rest, amountP, refundP } = cancellationOf(
    order,
    request.lines,
  );
  checkRest?.(order, rest);
  const id = newId();
  await ctx.db.run`
    insert into cancellations (user_id, order_id, id, client_request_id, reason, lines, amount_p, refund_p, created_at)
    values (${userId}, ${order.id}, ${id}, ${clientRequestId}, ${reason}, ${json(lines)}, ${amountP}, ${refundP},
      ${order.asOf})`;
  await reduceOrder(ctx, order, rest);
  await payBack(ctx, order, { key: id, reason: 'itemsCancelled', refundP });
  await takeBackSold(ctx, { userId, lines }, sellableOf(lines, request));
}
