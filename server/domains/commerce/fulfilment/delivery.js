import { DELIVERY_STEPS, reachedAt } from '../../../../rules/returns.js';
import { badField } from '../../../platform/errors.js';
import { setOrderStatus } from '../orders/index.js';
import { changeOrder } from './detail.js';
import { creditCashback, recordCash } from './money.js';
import { tellShopper } from './notices.js';

const STAFF_STEPS = DELIVERY_STEPS.slice(1);

const NOTICES = {
  packed: 'orderPacked',
  shipped: 'orderShipped',
  outForDelivery: 'orderOutForDelivery',
};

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

async function settleAtTheDoor(ctx, order) {
  const paymentId =
    order.payMethod === 'cod'
      ? (await recordCash(ctx, order)).id
      : order.paymentId;
  const cashbackP = await creditCashback(ctx, order, paymentId);
  const code = cashbackP > 0 ? 'orderDeliveredWithCashback' : 'orderDelivered';
  await tellShopper(ctx, order, code, { cashbackP });
}

/**
 * Takes `{orderId, status, courier?, trackingNumber?}` one step towards the door. A step that was
 * already taken changes only the courier and tracking number.
 */
export const advanceOrder = (ctx, request) =>
  changeOrder(ctx, request, async order => {
    const { status } = request;
    if (!STAFF_STEPS.includes(status)) {
      throw badField(
        'status',
        'badRequest',
        `status must be one of ${STAFF_STEPS.join(', ')}.`,
      );
    }
    if (request.courier || request.trackingNumber) {
      await saveCourier(ctx, order, request);
    }
    if (reachedAt(order, status) && order.status !== 'cancelled') {
      return;
    }
    await setOrderStatus(ctx, order, status);
    await (status === 'delivered'
      ? settleAtTheDoor(ctx, order)
      : tellShopper(ctx, order, NOTICES[status]));
  });
