import { MAX_CART_LINES, MAX_LINE_QTY } from '../../../../rules/cart.js';
import {
  failDelivery,
  orderDetail,
  QUEUES,
  receiveReturn,
  rejectReturn,
  unitsSchema,
} from '../../../domains/commerce/index.js';
import { messageTextSchema as reason } from '../../../domains/support/index.js';
import { pageSchema } from '../../../platform/paging.js';
import {
  boolean,
  clientRequestId,
  enumOf,
  id,
  idParams,
  integer,
  MAX_AMOUNT_P,
  object,
  paise,
} from '../../../platform/schemas.js';
import { forPackers, forStaff } from '../access.js';
import { lookUpQuery } from '../lookUp.js';
import { actOnOrder, advance, cancel, refund } from './actions.js';
import { batchRoutes } from './batchRoutes.js';
import { invoiceRoutes } from './invoiceRoutes.js';
import { findOrders, listQueue, shownTo } from './queries.js';
import {
  listedOrder,
  nextStatus,
  shownStatus,
  staffOrder,
  trackingText,
} from './schemas.js';

const goods = {
  restock: {
    ...boolean,
    default: false,
    description: 'Put the goods on sale again. Without it they are written off',
  },
  writeOff: {
    ...unitsSchema,
    description: 'With restock, the units that cannot be sold',
  },
};

const CHANGES = {
  advance: {
    openTo: forPackers,
    summary: 'Take an order one step towards the door, or correct its tracking',
    body: object(
      { status: nextStatus },
      {
        from: shownStatus,
        units: integer(1, MAX_CART_LINES * MAX_LINE_QTY),
        courier: trackingText,
        trackingNumber: trackingText,
      },
    ),
    action: 'order.advanced',
    change: advance,
  },
  'cancel-lines': {
    summary: 'Cancel and refund some units of an order that has not shipped',
    body: object(
      { lines: unitsSchema, reason, clientRequestId },
      { ...goods, totalP: integer(0, MAX_AMOUNT_P) },
    ),
    action: 'order.linesCancelled',
    change: cancel,
  },
  'fail-delivery': {
    summary: 'Cancel and refund an order that cannot be delivered',
    body: object({ reason }, goods),
    action: 'order.deliveryFailed',
    change: failDelivery,
  },
  'receive-return': {
    summary: 'Take in a return and refund it',
    body: object({ returnId: id }, goods),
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
    summary: 'Refund some units, or an amount, under the purchase guarantee',
    body: object(
      { reason, clientRequestId },
      {
        lines: unitsSchema,
        amountP: paise,
        refundableP: paise,
        restock: {
          ...boolean,
          description: 'If this cancels the order, put its goods on sale again',
        },
        writeOff: goods.writeOff,
      },
    ),
    action: 'order.refunded',
    change: refund,
  },
};

export function orderRoutes(app, ctx) {
  app.get(
    '/staff/orders',
    forPackers('Orders by number, mobile number or id, newest first', {
      querystring: lookUpQuery,
      reply: pageSchema(listedOrder),
    }),
    ({ query }) => findOrders(ctx, query),
  );

  app.get(
    '/staff/orders/queue',
    forPackers('The orders that wait in one status, soonest due first', {
      querystring: object({ status: enumOf(QUEUES) }, { cursor: id }),
      reply: pageSchema(listedOrder),
    }),
    ({ query }) => listQueue(ctx, query),
  );

  app.get(
    '/staff/orders/:id',
    forPackers(
      'An order with its staff actions and, but for a packer, its payments and returns',
      {
        params: idParams,
        reply: staffOrder,
      },
    ),
    async ({ staff, params }) =>
      shownTo(ctx, staff, await orderDetail(ctx, { orderId: params.id })),
  );

  for (const [name, change] of Object.entries(CHANGES)) {
    const { openTo = forStaff, summary, body, ...kind } = change;
    app.post(
      `/staff/orders/:id/${name}`,
      openTo(summary, { params: idParams, body, reply: staffOrder }),
      async ({ staff, params, body: asked }) => {
        const request = { ...asked, orderId: params.id };
        const { order } = await actOnOrder(ctx, staff, kind, request);
        return shownTo(ctx, staff, order);
      },
    );
  }

  batchRoutes(app, ctx);
  invoiceRoutes(app, ctx);
}
