import {
  messageTextSchema,
  ticketSchema,
} from '../../../domains/support/index.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import {
  array,
  clientRequestId,
  count,
  enumOf,
  id,
  idParams,
  object,
} from '../../../platform/schemas.js';
import { forStaff } from '../access.js';
import { staffOrder } from '../orders/schemas.js';
import { staffPayment } from '../payments/schemas.js';
import { shopperSchema } from '../shoppers.js';
import { close, reply } from './actions.js';
import { ticketDetail, ticketsByStatus, waitingTickets } from './queries.js';

const { messages, ...heading } = ticketSchema.properties;
const listed = object(
  { ...heading, shopper: shopperSchema },
  { waitedS: count },
);
const detail = object(
  {
    ...heading,
    messages,
    shopper: shopperSchema,
    payments: array(staffPayment),
  },
  { order: staffOrder },
);
const waitingCursor = {
  ...id,
  pattern: id.pattern.replace('^', '^\\d{1,13}_'),
};

export function ticketRoutes(app, ctx) {
  app.get(
    '/staff/tickets/waiting',
    forStaff('Open tickets, longest waiting first', {
      querystring: pageQuery({ cursor: waitingCursor }),
      reply: pageSchema(listed),
    }),
    ({ query }) => waitingTickets(ctx, query),
  );

  app.get(
    '/staff/tickets',
    forStaff('Answered or closed tickets, newest first', {
      querystring: object(
        { status: enumOf(['answered', 'closed']) },
        { cursor: id },
      ),
      reply: pageSchema(listed),
    }),
    ({ query }) => ticketsByStatus(ctx, query),
  );

  app.get(
    '/staff/tickets/:id',
    forStaff('A ticket beside its shopper’s order and payments', {
      params: idParams,
      reply: detail,
    }),
    ({ params }) => ticketDetail(ctx, params.id),
  );

  app.post(
    '/staff/tickets/:id/reply',
    forStaff('Answer a ticket', {
      params: idParams,
      body: object({ text: messageTextSchema }, { clientRequestId }),
      reply: detail,
    }),
    ({ staff, params, body }) => reply(ctx, staff, params.id, body),
  );

  app.post(
    '/staff/tickets/:id/close',
    forStaff('Close a ticket', { params: idParams, reply: detail }),
    ({ staff, params }) => close(ctx, staff, params.id),
  );
}
