import { getOrder } from './queries.js';

/** The order that was made under `clientRequestId`, or else the one that `orderId` names. */
export async function findRequestedOrder(
  ctx,
  { userId, clientRequestId, orderId = null },
) {
  const order = await ctx.db.one`
    select id from orders where user_id = ${userId} and client_request_id = ${clientRequestId}
    union all
    select id from orders where user_id = ${userId} and id = ${orderId}`;
  return order && getOrder(ctx, userId, order.id);
}
