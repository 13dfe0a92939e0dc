import { DELIVERY_STEPS, reachedAt } from '../../../../rules/returns.js';
import { idList } from '../../../platform/database/index.js';
import { badField } from '../../../platform/errors.js';
import { issueInvoices } from '../invoices/index.js';
import { setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { creditCashback, recordCash } from './money.js';
import { tellShopper } from './notices.js';

const saveCourier = (
  { db },
  order,
  { courier = null, trackingNumber = null },
) => db.run`
  insert into fulfilments as old (user_id, order_id, courier, tracking_number)
  values (${order.userId}, ${order.id}, ${courier}, ${trackingNumber})
  on conflict (user_id, order_id) do update set
    courier = coalesce(excluded.courier, old.courier),
    tracking_number = coalesce(excluded.tracking_number, old.tracking_number)`;

/** Notes that those of these orders that wait to be packed are going on a pick list. */
export const notePicked = ({ db, clock }, orderIds) => db.run`
  insert into fulfilments as old (user_id, order_id, picked_at)
  select user_id, id, ${clock.now()} from orders
  where id = any(${idList(orderIds)}) and status = 'placed' order by id
  on conflict (user_id, order_id) do update set picked_at = coalesce(old.picked_at, excluded.picked_at)`;

/** What each step does besides its status. It gives the code and the values of the shopper's notice. */
const STEPS = {
  packed: () => ['orderPacked'],
  async shipped(ctx, order) {
    await issueInvoices(ctx, order);
    return ['orderShipped'];
  },
  outForDelivery: () => ['orderOutForDelivery'],
  async delivered(ctx, order) {
    const paymentId = order.paymentId ?? (await recordCash(ctx, order));
    const cashbackP = await creditCashback(ctx, order, paymentId);
    const code =
      cashbackP > 0 ? 'orderDeliveredWithCashback' : 'orderDelivered';
    return [code, { cashbackP }];
  },
};

const stepsBetween = (from, to) =>
  DELIVERY_STEPS.slice(
    Math.max(DELIVERY_STEPS.indexOf(from), 0) + 1,
    DELIVERY_STEPS.indexOf(to),
  );

async function takeStep(ctx, order, status) {
  await setOrderStatus(ctx, order, status);
  return STEPS[status](ctx, order);
}

/**
 * Takes `{orderId, status, courier?, trackingNumber?}` one step towards the door, or with
 * `catchesUp` as many as it needs. A step that was already taken changes only the tracking.
 */
export const advanceOrder = (ctx, request) =>
  changeOrder(ctx, request, async order => {
    const { status, catchesUp } = request;
    if (!Object.hasOwn(STEPS, status)) {
      throw badField(
        'status',
        'badRequest',
        `status must be one of ${Object.keys(STEPS).join(', ')}.`,
      );
    }
    if (request.courier || request.trackingNumber) {
      await saveCourier(ctx, order, request);
    }
    if (reachedAt(order, status) && order.status !== 'cancelled') {
      return;
    }
    for (const missed of catchesUp ? stepsBetween(order.status, status) : []) {
      await takeStep(ctx, order, missed);
    }
    await tellShopper(ctx, order, ...(await takeStep(ctx, order, status)));
  });
