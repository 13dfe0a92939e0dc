import { MAX_MESSAGE_LENGTH } from '../../../rules/tickets.js';
import {
  array,
  boolean,
  count,
  enumOf,
  nullable,
  object,
  string,
  text,
  time,
} from '../../platform/schemas.js';

export const messageText = text(MAX_MESSAGE_LENGTH);

export const ticket = object({
  id: string,
  number: string,
  userId: string,
  orderId: nullable(string),
  paymentId: nullable(string),
  claim: nullable(string),
  about: nullable(string),
  isRecovery: boolean,
  subject: string,
  status: enumOf(['open', 'answered', 'closed']),
  messageCount: count,
  messages: array(
    object(
      { from: enumOf(['user', 'support']), text: string, at: string },
      { agent: string, refundP: count },
    ),
  ),
  waitingSince: nullable(time),
  createdAt: time,
  updatedAt: time,
});
