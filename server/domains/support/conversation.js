import { parseMessage } from '../../../rules/tickets.js';
import { json } from '../../platform/database/index.js';
import { conflict, found, parseField } from '../../platform/errors.js';
import { requestIdReused } from './open.js';
import { openTo, tellWriter } from './ownership.js';
import { previewOf, WHOLE } from './view.js';

// Staff have room to answer after the shopper's last message.
const MAX_MESSAGES = { user: 200, support: 210 };

// Whatever the status was: a shopper who writes on a closed ticket opens it again.
const STATUS_AFTER_MESSAGE = { user: 'open', support: 'answered' };

export const getTicket = async ({ db }, { ticketId, userId }) =>
  found(
    await db.one`
      select ${WHOLE} from tickets where id = ${ticketId} and ${openTo(userId)}`,
    'ticket',
  );

function isRepeat(ticket, { from, text, clientRequestId }) {
  const earlier =
    clientRequestId &&
    ticket.messages.find(
      sent => sent.from === from && sent.clientRequestId === clientRequestId,
    );
  if (earlier && earlier.text !== text) {
    throw requestIdReused();
  }
  return Boolean(earlier);
}

function append({ db, clock }, ticket, message) {
  const at = clock.now();
  const status = STATUS_AFTER_MESSAGE[message.from];
  // A second message does not send the shopper to the back of the queue.
  const waitingSince = status === 'open' ? (ticket.waitingSince ?? at) : null;
  const added = json([{ ...message, at }]);
  return db.one`
    update tickets set messages = messages || ${added}, status = ${status},
      waiting_since = ${waitingSince}, updated_at = ${at}
    where id = ${ticket.id} returning ${WHOLE}`;
}

/** Adds the request's text as the sender's, once. `whenNew` runs first, in the same transaction. */
async function addMessage(ctx, request, sender, whenNew) {
  const text = parseField(request, 'text', parseMessage);
  const message = { ...sender, text, clientRequestId: request.clientRequestId };
  const { userId } = await getTicket(ctx, request);
  return ctx.db.transactionFor(userId, async () => {
    const ticket = await getTicket(ctx, request);
    if (isRepeat(ticket, message)) {
      return ticket;
    }
    if (ticket.messages.length >= MAX_MESSAGES[sender.from]) {
      throw conflict(
        'ticketFull',
        'This conversation is full. Start a new one.',
      );
    }
    await whenNew?.(ticket, text);
    return append(ctx, ticket, message);
  });
}

export const writeToSupport = (ctx, request) =>
  addMessage(ctx, request, { from: 'user' });

/** Takes `{ticketId, text, agent?, clientRequestId?}`. The shopper sees `agent`, a name. */
export const replyToTicket = (ctx, request) =>
  addMessage(
    ctx,
    request,
    { from: 'support', agent: request.agent },
    (ticket, text) =>
      tellWriter(ctx, ticket, 'ticketAnswered', { reply: previewOf(text) }),
  );
