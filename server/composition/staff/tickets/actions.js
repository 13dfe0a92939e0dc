import {
  closeForSupport,
  getTicket,
  replyToTicket,
} from '../../../domains/support/index.js';
import { recordAction } from '../log/actions.js';
import { ticketDetail } from './queries.js';

/** Runs `change`, and logs it unless it was a repeat that changed nothing. */
async function actOnTicket(ctx, staff, ticketId, action, change) {
  const { userId } = await getTicket(ctx, { ticketId });
  await ctx.db.transactionFor(userId, async () => {
    const before = await getTicket(ctx, { ticketId });
    const { status, messages, number } = await change();
    if (status !== before.status || messages.length > before.messages.length) {
      await recordAction(ctx, staff, {
        action,
        subjectId: ticketId,
        subject: number,
      });
    }
  });
  return ticketDetail(ctx, ticketId);
}

export const reply = (ctx, staff, ticketId, message) =>
  actOnTicket(ctx, staff, ticketId, 'ticket.answered', () =>
    // The shopper sees only a first name.
    replyToTicket(ctx, {
      ...message,
      ticketId,
      agent: staff.name.split(' ')[0],
    }),
  );

export const close = (ctx, staff, ticketId, { messageCount }) =>
  actOnTicket(ctx, staff, ticketId, 'ticket.closed', () =>
    closeForSupport(ctx, { ticketId, messageCount }),
  );
