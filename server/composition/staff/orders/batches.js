import { ApiError, conflict } from '../../../platform/errors.js';
import { actOnOrder, advance } from './actions.js';

/**
 * Advances one order of many. Nobody is looking at it, so this never replaces a courier or a
 * tracking number, and never sends off a parcel that needs a person's attention.
 */
function advanceUnseen(ctx, request, order) {
  const courier = order.courier || request.courier;
  const trackingNumber = order.trackingNumber || request.trackingNumber;
  const isLeaving =
    order.canCancel && order.placedAt && request.status !== 'packed';
  if (request.trackingNumber && request.trackingNumber !== trackingNumber) {
    throw conflict(
      'otherTracking',
      `It already has the tracking number ${trackingNumber}. Change that on its own page.`,
    );
  }
  if (isLeaving && order.needsRepacking) {
    throw conflict(
      'needsRepacking',
      'Items were cancelled after it was picked. Repack it, and ship it from its own page.',
    );
  }
  if (isLeaving && !courier) {
    throw conflict('noCourier', 'It has no courier.');
  }
  return advance(ctx, { ...request, courier, trackingNumber }, order);
}

const ADVANCE = { action: 'order.advanced', change: advanceUnseen };

async function withNumbers({ db }, refused) {
  const ids = refused.flatMap(({ orderId }) => orderId ?? []);
  const orders = await db.many`
    select id, number from order_summaries where id = any(${ids}::uuid[])`;
  const numbers = new Map(orders.map(({ id, number }) => [id, number]));
  return refused.map(entry => ({
    ...entry,
    number: numbers.get(entry.orderId),
  }));
}

/**
 * Advances each item's order in a transaction of its own, so that one refusal stops no other.
 * `orderIdOf(item)` and `stepOf(item)` give what `advance` takes, or throw what is wrong with the item.
 */
export async function advanceEach(ctx, staff, items, { orderIdOf, stepOf }) {
  const changedIds = new Set();
  const refused = [];
  let unchangedCount = 0;
  for (const item of items) {
    let orderId;
    try {
      orderId = await orderIdOf(item);
      const request = { ...stepOf(item), orderId };
      const { isChanged } = await actOnOrder(ctx, staff, ADVANCE, request);
      if (isChanged) {
        changedIds.add(orderId);
      } else {
        unchangedCount++;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { code, message } = error;
      refused.push({ line: item.line, orderId, code, message });
    }
  }
  return {
    changedIds: [...changedIds],
    unchangedCount,
    refused: await withNumbers(ctx, refused),
  };
}
