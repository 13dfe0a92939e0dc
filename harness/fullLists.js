import { PRODUCT_LIMITS } from '../rules/products.js';
import { MAX_MESSAGE_LENGTH } from '../rules/tickets.js';
import { addProducts } from './products.js';

const MESSAGES_IN_A_FULL_TICKET = 200;

/** Hindi takes three bytes for each character. */
export const longest = (length, start = '') => start.padEnd(length, 'क');

/** Gives a shopper `count` tickets, each with the most messages of the greatest length. */
export async function addFullTickets({ ctx }, shopper, count) {
  for (let made = 0; made < count; made++) {
    await shopper.post('/tickets', { text: longest(MAX_MESSAGE_LENGTH) });
  }
  return ctx.db.many`
    update tickets set messages = (
      select jsonb_agg(message) from (
        select messages -> 0 as message from generate_series(1, ${MESSAGES_IN_A_FULL_TICKET}::integer)) copies)
    where user_id = ${shopper.userId} and length(messages #>> '{0,text}') = ${MAX_MESSAGE_LENGTH} returning id`;
}

/** One item with the most variants. */
export const addMostVariants = potli =>
  addProducts(
    potli,
    Array.from({ length: PRODUCT_LIMITS.variants }, (_, n) => ({
      group: 'thread',
      options: { Shade: `No ${n % 32}`, Size: String(Math.floor(n / 32)) },
    })),
  );
