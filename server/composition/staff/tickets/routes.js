import {
  findTickets,
  messageTextSchema,
  ticketSchema,
  waitingTickets,
} from '../../../domains/support/index.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import {
  array,
  clientRequestId,
  count,
  id,
  idParams,
  integer,
  object,
  text,
} from '../../../platform/schemas.js';
import { forStaff } from '../access.js';
import { staffOrder } from '../orders/schemas.js';
import { staffPayment } from '../payments/schemas.js';
import { shopperSchema } from '../shoppers.js';
import { close, reply } from './actions.js';
import { ticketDetail } from './queries.js';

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
    forStaff(
      'Tickets, newest first. `q` is words, or a ticket’s, order’s or mobile number',
      {
        querystring: pageQuery({
          q: text(100, 0),
          status: heading.status,
          orderId: id,
          userId: id,
        }),
        reply: pageSchema(listed),
      },
    ),
    ({ query }) => findTickets(ctx, query),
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
    forStaff(
      'Close a ticket, unless the shopper has written past `messageCount`',
      {
        params: idParams,
        body: object({}, { messageCount: integer(1, 100_000) }),
        reply: detail,
      },
    ),
    ({ staff, params, body }) => close(ctx, staff, params.id, body),
  );
}
