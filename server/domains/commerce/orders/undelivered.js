import { sql } from '../../../platform/database/index.js';

// The condition of the index orders_undelivered.
export const undeliveredOrderIds = userId => sql`
  select id from orders
  where user_id = ${userId} and status in ('placed', 'packed', 'shipped', 'outForDelivery')`;

export const listUndeliveredOrders = ({ db }, userId) =>
  db.many`${undeliveredOrderIds(userId)}`;
