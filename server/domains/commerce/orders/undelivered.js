export const listUndeliveredOrders = ({ db }, userId) => db.many`
  select id from orders
  where user_id = ${userId} and status in ('placed', 'packed', 'shipped', 'outForDelivery')`;
