import { MAX_MESSAGE_LENGTH } from '../../rules/tickets.js';
import {
  array,
  nullable,
  object,
  oneOf,
  string,
  text,
  time,
} from '../platform/schemas.js';

export const messageText = text(MAX_MESSAGE_LENGTH);

export const ticket = object({
  id: string,
  userId: string,
  orderId: nullable(string),
  paymentId: nullable(string),
  claim: nullable(string),
  about: nullable(string),
  subject: string,
  status: oneOf(['open', 'answered', 'closed']),
  messages: array(
    object(
      { from: oneOf(['user', 'support']), text: string, at: string },
      { agent: string },
    ),
  ),
  waitingSince: nullable(time),
  createdAt: time,
  updatedAt: time,
});
