export { closeForSupport, closeTicket } from './closing.js';
export { getTicket, replyToTicket } from './conversation.js';
export { findTickets, waitingTickets } from './lists.js';
export {
  messageText as messageTextSchema,
  ticket as ticketSchema,
} from './schemas.js';
export { ticketView } from './view.js';
