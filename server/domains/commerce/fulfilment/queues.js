import { sql } from '../../../platform/database/index.js';
import { selectOrders } from './queries.js';
import { standingOf } from './standing.js';

/** The statuses in which an order waits for staff. */
export const QUEUES = [
  'placed',
  'packed',
  'shipped',
  'outForDelivery',
  'returnRequested',
];

const idsOf = rows => rows.map(({ id }) => id);

/** The length of each queue, by status. */
export function countQueues({ db }) {
  const columns = QUEUES.map(
    status =>
      sql`(select count(*) from orders where status = ${sql.lit(status)}) as ${sql.id(status)}`,
  );
  return db.one`select ${sql.join(columns)}`;
}

/** The ids in a queue that come after the id `cursor`, soonest due first. */
export async function queuedOrderIds({ db }, { status, cursor, limit }) {
  const afterCursor = cursor
    ? sql`(delivery_day, id) > ((select delivery_day from orders where id = ${cursor}), ${cursor})`
    : sql`true`;
  return idsOf(
    await db.many`
      select id from orders where status = ${status} and ${afterCursor}
      order by delivery_day, id limit ${limit}`,
  );
}

export const orderIdsTrackedAs = async ({ db }, trackingNumber) =>
  idsOf(
    await db.many`select order_id as id from fulfilments where tracking_number = ${trackingNumber}`,
  );

/** Any shoppers' orders, without their lists of payments and refunds, in the order of `ids`. */
export async function ordersByIds({ db, clock }, ids) {
  const rows = await db.many`
    ${selectOrders} where o.id = any(${ids}::uuid[]) order by array_position(${ids}::uuid[], o.id)`;
  return rows.map(row => standingOf(row, clock.now()));
}
