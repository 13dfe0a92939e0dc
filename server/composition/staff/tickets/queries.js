import { NIL as FIRST_ID } from 'uuid';
import { orderDetail } from '../../../domains/commerce/index.js';
import { getTicket, ticketView } from '../../../domains/support/index.js';
import { sql } from '../../../platform/database/index.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';
import { paymentsBeside } from '../../../domains/money/index.js';
import { getShopper, SHOPPER } from '../shoppers.js';

const TICKETS = sql`select t.*, ${SHOPPER} from tickets t join user_profiles u on u.id = t.user_id`;

/** Longest waiting first. The cursor holds the time too, which a ticket loses once it is answered. */
export async function waitingTickets(
  { db, clock },
  { cursor = `0_${FIRST_ID}` },
) {
  const [sinceMs, id] = cursor.split('_');
  const since = new Date(Number(sinceMs));
  const rows = await db.many`
    ${TICKETS} where t.status = 'open' and (t.waiting_since, t.id) > (${since}, ${id})
    order by t.waiting_since, t.id limit ${PAGE_ROWS}`;
  const { items, nextCursor } = pageOf(rows.map(ticketView));
  return {
    items: items.map(ticket => ({
      ...ticket,
      waitedS: Math.floor((clock.now() - ticket.waitingSince) / 1000),
    })),
    nextCursor:
      nextCursor && `${items.at(-1).waitingSince.getTime()}_${nextCursor}`,
  };
}

export async function ticketsByStatus({ db }, query) {
  const rows = await db.many`
    ${TICKETS} where t.status = ${query.status} and t.id < ${startAfter(query)}
    order by t.id desc limit ${PAGE_ROWS}`;
  return pageOf(rows.map(ticketView));
}

export async function ticketDetail(ctx, ticketId) {
  const ticket = await getTicket(ctx, { ticketId });
  const { userId, orderId } = ticket;
  const [shopper, order, payments] = await Promise.all([
    getShopper(ctx, userId),
    orderId ? orderDetail(ctx, { orderId }) : undefined,
    paymentsBeside(ctx, ticket),
  ]);
  return { ...ticketView(ticket), shopper, order, payments };
}
