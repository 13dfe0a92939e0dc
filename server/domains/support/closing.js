import { conflict, found } from '../../platform/errors.js';
import { getTicket } from './conversation.js';
import { openTo, tellWriter } from './ownership.js';
import { WHOLE } from './view.js';

export const closeTicket = async ({ db, clock }, { ticketId, userId }) =>
  found(
    await db.one`
      update tickets set status = 'closed', waiting_since = null, updated_at = ${clock.now()}
      where id = ${ticketId} and ${openTo(userId)} returning ${WHOLE}`,
    'ticket',
  );

const isReply = ({ from, refundP }) => from === 'support' && !refundP;

/** When staff do not say what they have seen, that is the opening message and all up to their last reply. */
const surelySeen = messages => Math.max(messages.findLastIndex(isReply), 0) + 1;

/** `messageCount` is how many the agent was shown. Anything that the shopper wrote after them stops it. */
export async function closeForSupport(ctx, { ticketId, messageCount }) {
  const { userId } = await getTicket(ctx, { ticketId });
  return ctx.db.transactionFor(userId, async () => {
    const ticket = await getTicket(ctx, { ticketId });
    const { status, messages, number } = ticket;
    if (status === 'closed') {
      return ticket;
    }
    const unseen = messages.slice(messageCount ?? surelySeen(messages));
    if (unseen.some(({ from }) => from === 'user')) {
      throw conflict(
        'shopperWroteAgain',
        'The shopper has written again. Read their message before you close this.',
      );
    }
    await tellWriter(ctx, ticket, 'ticketClosed', { number });
    return closeTicket(ctx, { ticketId });
  });
}
