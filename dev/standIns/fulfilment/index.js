import { DELIVERY_STEPS, reachedAt } from '../../../rules/returns.js';
import {
  advanceOrder,
  cancelOrder,
  failDelivery,
  markReturned,
  orderDetail,
  orderDetailSchema,
  receiveReturn,
  requestReturn,
} from '../../../server/domains/commerce/index.js';
import { conflict } from '../../../server/platform/errors.js';
import { enumOf, idParams, object } from '../../../server/platform/schemas.js';

const WAY = [...DELIVERY_STEPS, 'returnRequested', 'returned', 'refunded'];

function takeStep(ctx, order, status) {
  const which = { orderId: order.id, restock: true };
  switch (status) {
    case 'shipped':
      return advanceOrder(ctx, {
        ...which,
        status,
        courier: 'Tez Express',
        trackingNumber: order.number.replace('PT-', 'TZ4700'),
      });
    case 'returnRequested':
      return requestReturn(ctx, { ...which, reason: 'No longer needed' });
    case 'returned':
      return markReturned(ctx, which);
    case 'refunded':
      return receiveReturn(ctx, which);
    case 'cancelled':
      return order.canCancel
        ? cancelOrder(ctx, which)
        : failDelivery(ctx, { ...which, reason: 'Nobody was at the address' });
    default:
      return advanceOrder(ctx, { ...which, status });
  }
}

function stepsTo(order, status) {
  if (order.status === status) {
    return [];
  }
  if (status === 'cancelled') {
    return [status];
  }
  const steps = WAY.slice(
    WAY.indexOf(order.status) + 1,
    WAY.indexOf(status) + 1,
  );
  const isOnTheWay = steps.length > 0 || reachedAt(order, status);
  if (!WAY.includes(order.status) || !isOnTheWay) {
    throw conflict(
      'wrongOrderStatus',
      `An order that is ${order.status} cannot become ${status}.`,
    );
  }
  return steps;
}

function controls(app, ctx) {
  app.post(
    '/orders/:id/advance',
    {
      schema: {
        params: idParams,
        body: object({ status: enumOf([...WAY, 'cancelled']) }),
        response: { 200: orderDetailSchema },
      },
    },
    async ({ params, body }) => {
      const order = await orderDetail(ctx, { orderId: params.id });
      for (const status of stepsTo(order, body.status)) {
        await takeStep(ctx, order, status);
        // Real steps are hours apart, so each one's push and refund have gone before the next.
        await ctx.jobs.runDue();
      }
      return orderDetail(ctx, { orderId: order.id });
    },
  );
}

export default { open: () => ({ controls }) };
