import { canCancel, DELIVERY_STEPS, reachedAt } from './returns.js';
import { istDay } from './time.js';

export const isOnItsWay = ({ status }) =>
  DELIVERY_STEPS.includes(status) && status !== 'delivered';

/** Whether the day or the slot that was promised has passed. */
export const isLate = (order, now) =>
  isOnItsWay(order) &&
  (order.slotEnd
    ? new Date(order.slotEnd) < now
    : order.deliveryDay < istDay(now));

/** The day on which an order should now arrive, or null when it is late and nobody knows. */
export function expectedDay(order, now) {
  const outAt = reachedAt(order, 'outForDelivery');
  if (outAt && istDay(outAt) === istDay(now)) {
    return istDay(now);
  }
  return isLate(order, now) ? null : order.deliveryDay;
}

/** The parcel may still hold units that were cancelled after they were picked. */
export function needsRepacking(order) {
  const pickedAt = order.pickedAt ?? reachedAt(order, 'packed');
  return (
    Boolean(pickedAt) &&
    canCancel(order) &&
    order.cancellations.some(
      ({ createdAt }) => new Date(createdAt) >= new Date(pickedAt),
    )
  );
}
