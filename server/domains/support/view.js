import { MAX_MESSAGE_LENGTH } from '../../../rules/tickets.js';
import { sql } from '../../platform/database/index.js';

const PREVIEW_LENGTH = 140;

const HEADING = sql`id, user_id, number, order_id, payment_id, claim, about, is_recovery, status,
  message_count, first_text, waiting_since, created_at, updated_at`;

/** The columns of one ticket, and of a ticket in a list. */
export const WHOLE = sql`${HEADING}, messages`;
export const SUMMARY = sql`${HEADING}, latest_messages`;

/** The start of a message on one line, never cut inside a character. */
export function previewOf(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start}…` : start;
}

/** A tickets row as the API shows it. Send it through `ticketSchema`, which drops the inner fields. */
export const ticketView = ticket => ({
  ...ticket,
  subject: previewOf(ticket.firstText),
});

/** In a list, a ticket has only as many of its latest messages as would fit in one. */
export function summaryView({ latestMessages, ...ticket }) {
  let length = 0;
  const lastLeftOut = latestMessages.findLastIndex(
    ({ text }) => (length += text.length) > MAX_MESSAGE_LENGTH,
  );
  return {
    ...ticketView(ticket),
    messages: latestMessages.slice(lastLeftOut + 1),
  };
}
