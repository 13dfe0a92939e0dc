import { CLAIMS } from '../../../rules/tickets.js';
import { pageQuery, pageSchema } from '../../platform/paging.js';
import {
  clientRequestId,
  enumOf,
  id,
  idParams,
  nullable,
  object,
} from '../../platform/schemas.js';
import { closeTicket } from './closing.js';
import { getTicket, writeToSupport } from './conversation.js';
import { listOwnTickets } from './lists.js';
import { openTicket } from './open.js';
import { messageText, ticket } from './schemas.js';
import { ticketView } from './view.js';

const response = { 200: ticket };

const ownTicket = ({ userId, params }) => ({ userId, ticketId: params.id });

export function routes(app, ctx) {
  app.post(
    '/tickets',
    {
      schema: {
        summary:
          'Ask support about an order, a payment or anything else, or claim the guarantee',
        body: object(
          { text: messageText },
          {
            orderId: nullable(id),
            paymentId: nullable(id),
            claim: nullable(enumOf(CLAIMS)),
            clientRequestId,
          },
        ),
        response,
      },
    },
    async ({ userId, body }) => ticketView(await openTicket(ctx, userId, body)),
  );

  app.get(
    '/tickets',
    {
      schema: {
        summary: 'Tickets, newest first, each with only its latest messages',
        querystring: pageQuery(),
        response: { 200: pageSchema(ticket) },
      },
    },
    ({ userId, query }) => listOwnTickets(ctx, userId, query),
  );

  app.get(
    '/tickets/:id',
    { schema: { summary: 'One ticket', params: idParams, response } },
    async request => ticketView(await getTicket(ctx, ownTicket(request))),
  );

  app.post(
    '/tickets/:id/messages',
    {
      schema: {
        summary: 'Write on a ticket. A closed one opens again',
        params: idParams,
        body: object({ text: messageText }, { clientRequestId }),
        response,
      },
    },
    async request =>
      ticketView(
        await writeToSupport(ctx, { ...request.body, ...ownTicket(request) }),
      ),
  );

  app.post(
    '/tickets/:id/close',
    {
      schema: {
        summary: 'Mark a ticket as solved',
        params: idParams,
        response,
      },
    },
    async request => ticketView(await closeTicket(ctx, ownTicket(request))),
  );
}
