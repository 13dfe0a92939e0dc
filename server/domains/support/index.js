export { closeTicket, getTicket, replyToTicket } from './conversation.js';
export {
  messageText as messageTextSchema,
  ticket as ticketSchema,
} from './schemas.js';
export { ticketView } from './view.js';
