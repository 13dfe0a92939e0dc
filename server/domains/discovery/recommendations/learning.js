import { istDay } from '../../../../rules/time.js';
import { json, sql } from '../../../platform/database/index.js';
import { firstTrendingDay, SALES_COUNTED } from './sales.js';

const ORDERS_AT_ONCE = 500;

// Pairs grow as the square of a basket, so only its dearest items are paired.
const MAX_PAIRED_ITEMS = 12;

// A cancelled order is unlearned.
const WEIGHTS = { placed: 1, cancelled: -1 };

export async function queueOrder({ db }, { id, userId, status, placedAt }) {
  if (placedAt && status in WEIGHTS) {
    await db.withoutWaiting(db.run`
      insert into orders_to_learn (user_id, order_id, weight)
      values (${userId}, ${id}, ${WEIGHTS[status]})`);
  }
}

const takeOrders = ({ db }) => db.many`
  with taken as (
    delete from orders_to_learn where id = any(array(
      select id from orders_to_learn order by id limit ${ORDERS_AT_ONCE} for update skip locked))
    returning user_id, order_id, weight)
  select order_id, weight,
    (select placed_at from order_summaries where id = order_id) as placed_at,
    (select json_agg(item) from (
      select group_id, bool_or(is_grocery) as is_grocery,
        row_number() over (order by max(price_p) desc, group_id) as place
      from ordered_items where user_id = taken.user_id and order_id = taken.order_id
      group by group_id) item) as items
  from taken`;

const asTable = items => sql`(
  select * from jsonb_to_recordset(${json(items)}) as item (
    order_id uuid, weight integer, day date, group_id uuid, is_grocery boolean, place integer))`;

const countSales = ({ db }, items) => db.run`
  insert into daily_sales as old
  select day, group_id, bool_or(is_grocery), sum(weight) from ${asTable(items)} item group by 1, 2
  on conflict (day, group_id) do update set orders = old.orders + excluded.orders`;

const countPairs = ({ db }, items) => db.run`
  with paired as (select * from ${asTable(items)} item where place <= ${MAX_PAIRED_ITEMS})
  insert into bought_together as old
  select one.group_id, other.group_id, sum(weight)
  from paired one join paired other using (order_id, weight)
  where one.group_id <> other.group_id group by 1, 2
  on conflict (group_id, other_group_id) do update set orders = old.orders + excluded.orders`;

const forgetEmptyPairs = ({ db }, items) => db.run`
  delete from bought_together
  where orders = 0 and group_id = any(${items.filter(item => item.weight < 0).map(item => item.group_id)}::uuid[])`;

async function learnBatch(ctx) {
  const orders = await takeOrders(ctx);
  const items = orders.flatMap(order =>
    order.items.map(item => ({
      ...item,
      order_id: order.orderId,
      weight: order.weight,
      day: istDay(order.placedAt),
    })),
  );
  if (items.length > 0) {
    await countSales(ctx, items);
    await countPairs(ctx, items);
    await forgetEmptyPairs(ctx, items);
    ctx.db.publish(SALES_COUNTED, {});
  }
  return orders.length;
}

export async function learnFromOrders(ctx) {
  let learned;
  do {
    learned = await ctx.db.transaction(() => learnBatch(ctx));
  } while (learned === ORDERS_AT_ONCE);
  const firstDay = firstTrendingDay(ctx);
  await ctx.db.run`delete from daily_sales where day < ${firstDay}`;
}
