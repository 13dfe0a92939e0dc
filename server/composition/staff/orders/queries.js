import { orderColumns, orderView } from '../../../domains/commerce/index.js';
import { sql } from '../../../platform/database/index.js';
import { PAGE_ROWS, pageOf } from '../../../platform/paging.js';
import { actionsOn } from '../log/actions.js';
import { lookUp } from '../lookUp.js';
import { getShopper, SHOPPER } from '../shoppers.js';

/** The statuses in which an order waits for staff. */
export const QUEUES = [
  'placed',
  'packed',
  'shipped',
  'outForDelivery',
  'returnRequested',
];

/** Those due first come first. */
export async function listQueue(ctx, { status, cursor }) {
  const afterCursor = cursor
    ? sql`(o.delivery_day, o.id) > ((select delivery_day from orders where id = ${cursor}), ${cursor})`
    : sql`true`;
  const orders = await ctx.db.many`
    select ${orderColumns}, ${SHOPPER} from orders o join user_profiles u on u.id = o.user_id
    where o.status = ${status} and ${afterCursor}
    order by o.delivery_day, o.id limit ${PAGE_ROWS}`;
  return pageOf(orders.map(orderView));
}

const byNumber = typed =>
  sql`number = ${typed.replace(/^(PT\p{Dash}?)?/iu, 'PT-')}`;

export async function findOrders({ db }, query) {
  const matches = lookUp('orders', byNumber, query);
  const orders = await db.many`
    select ${orderColumns}, ${SHOPPER} from (${matches}) o join user_profiles u on u.id = o.user_id
    order by o.id desc`;
  return pageOf(orders.map(orderView));
}

export async function withShopperAndActions(ctx, order) {
  const [shopper, actions] = await Promise.all([
    getShopper(ctx, order.userId),
    actionsOn(ctx, order.id),
  ]);
  return { ...order, shopper, actions };
}
