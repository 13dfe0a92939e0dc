import { DELIVERY_STEPS } from '../../../../rules/returns.js';
import {
  failDelivery,
  orderDetail,
  receiveReturn,
  rejectReturn,
} from '../../../domains/commerce/index.js';
import { messageTextSchema as reason } from '../../../domains/support/index.js';
import { pageSchema } from '../../../platform/paging.js';
import {
  clientRequestId,
  enumOf,
  id,
  idParams,
  object,
  paise,
  text,
} from '../../../platform/schemas.js';
import { forStaff } from '../access.js';
import { lookUpQuery } from '../lookUp.js';
import { actOnOrder, advance, refund } from './actions.js';
import {
  findOrders,
  listQueue,
  QUEUES,
  withShopperAndActions,
} from './queries.js';
import { listedOrder, staffOrder } from './schemas.js';

const CHANGES = {
  advance: {
    summary: 'Take an order one step towards the door, or correct its tracking',
    body: object(
      { status: enumOf(DELIVERY_STEPS.slice(1)) },
      { courier: text(60, 0), trackingNumber: text(60, 0) },
    ),
    action: 'order.advanced',
    change: advance,
  },
  'fail-delivery': {
    summary: 'Cancel, refund and restock an order that cannot be delivered',
    body: object({ reason }),
    action: 'order.deliveryFailed',
    change: failDelivery,
  },
  'receive-return': {
    summary: 'Restock a return and refund it',
    body: object({ returnId: id }),
    action: 'order.returnReceived',
    change: receiveReturn,
  },
  'reject-return': {
    summary: 'Turn a return down',
    body: object({ returnId: id, reason }),
    action: 'order.returnRejected',
    change: rejectReturn,
  },
  refund: {
    summary: 'Refund under the purchase guarantee',
    body: object(
      { amountP: paise, reason, clientRequestId },
      { refundableP: paise },
    ),
    action: 'order.refunded',
    change: refund,
  },
};

export function orderRoutes(app, ctx) {
  app.get(
    '/staff/orders',
    forStaff('Orders by number, mobile number or id, newest first', {
      querystring: lookUpQuery,
      reply: pageSchema(listedOrder),
    }),
    ({ query }) => findOrders(ctx, query),
  );

  app.get(
    '/staff/orders/queue',
    forStaff('The orders that wait in one status, soonest due first', {
      querystring: object({ status: enumOf(QUEUES) }, { cursor: id }),
      reply: pageSchema(listedOrder),
    }),
    ({ query }) => listQueue(ctx, query),
  );

  app.get(
    '/staff/orders/:id',
    forStaff('An order with its payments, returns and staff actions', {
      params: idParams,
      reply: staffOrder,
    }),
    async ({ params }) =>
      withShopperAndActions(
        ctx,
        await orderDetail(ctx, { orderId: params.id }),
      ),
  );

  for (const [name, { summary, body, ...kind }] of Object.entries(CHANGES)) {
    app.post(
      `/staff/orders/:id/${name}`,
      forStaff(summary, { params: idParams, body, reply: staffOrder }),
      request =>
        actOnOrder(ctx, request.staff, kind, {
          ...request.body,
          orderId: request.params.id,
        }),
    );
  }
}
