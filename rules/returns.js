import { guaranteeLimit, keptQty, qtyIn } from './refunds.js';
import { addDays, istDay, startOfIstDay } from './time.js';

export const RETURN_DAYS = 10;

export const RETURN_REASONS = [
  'damaged',
  'wrongItem',
  'size',
  'quality',
  'notNeeded',
  'other',
];

/** The way to the shopper's door. */
export const DELIVERY_STEPS = [
  'placed',
  'packed',
  'shipped',
  'outForDelivery',
  'delivered',
];

const BEFORE_DISPATCH = ['awaitingPayment', 'placed', 'packed'];

/** When the order first had that status, if it ever did. */
export const reachedAt = (order, status) =>
  order.statusHistory.find(step => step.status === status)?.at;

export const canCancel = order => BEFORE_DISPATCH.includes(order.status);

/** The day of delivery is day 0, and returns close as day 10 ends in India. Null before delivery. */
export function returnsCloseAt(order) {
  const deliveredAt = reachedAt(order, 'delivered');
  return deliveredAt
    ? startOfIstDay(addDays(istDay(deliveredAt), RETURN_DAYS + 1))
    : null;
}

export const openReturnOf = order =>
  order.returns.find(({ status }) => status === 'open');

/** The units that have had no refund and are in no open return, as lines. */
export const unclaimedLines = order =>
  order.lines
    .map(line => ({
      ...line,
      qty: keptQty(line) - qtyIn(openReturnOf(order)?.lines ?? [], line),
    }))
    .filter(line => line.qty > 0);

/** Why a return cannot be asked for at `now`, as a code, or null when it can. */
export function whyNoReturn(order, now) {
  const closesAt = returnsCloseAt(order);
  if (!closesAt) {
    return 'notDelivered';
  }
  if (openReturnOf(order)) {
    return 'returnOpen';
  }
  if (now >= closesAt) {
    return 'returnsClosed';
  }
  const isAnyLeft = order.lines.some(keptQty) && guaranteeLimit(order) > 0;
  return isAnyLeft ? null : 'nothingToReturn';
}
