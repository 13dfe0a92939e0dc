import { orderDetail } from '../../../domains/commerce/index.js';
import { paymentsBeside } from '../../../domains/money/index.js';
import { getTicket, ticketView } from '../../../domains/support/index.js';
import { getShopper } from '../shoppers.js';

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
