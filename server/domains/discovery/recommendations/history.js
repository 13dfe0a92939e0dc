import { found } from '../../../platform/errors.js';

const VIEWS_KEPT = 40;
const ORDERS_READ = 20;

export async function recordView({ db, clock }, { userId, productId }) {
  const now = clock.now();
  const view = await db.one`
    with seen as (select group_id, id from product_listings where id = ${productId}),
    forgotten as (
      delete from product_views where user_id = ${userId} and group_id in (
        select old.group_id from product_views old, seen
        where user_id = ${userId} and old.group_id <> seen.group_id
        order by at desc offset ${VIEWS_KEPT}::integer - 1))
    insert into product_views select ${userId}, group_id, id, ${now} from seen
    on conflict (user_id, group_id) do update set product_id = excluded.product_id, at = excluded.at
    returning at`;
  found(view, 'product');
}

/**
 * What a shopper lately did, newest first: `{kind, productId, groupId, at, stars, title, category,
 * isGrocery}`. `kind` is view, cart or buy, and `stars` is their own rating of the item or null.
 */
export function historyOf({ db, clock }, userId) {
  const now = clock.now();
  return db.many`
    with events as (
      select 'view' as kind, product_id, at from product_views where user_id = ${userId}
      union all
      select 'cart', product_id, ${now}::timestamptz from cart_items where user_id = ${userId}
      union all
      select 'buy', product_id, placed_at from (
        select user_id, id as order_id, placed_at from order_summaries
        where user_id = ${userId} and placed_at is not null and status <> 'cancelled'
        order by user_id desc, id desc limit ${ORDERS_READ}) latest
      join ordered_items using (user_id, order_id))
    select kind, product_id, at, item.*,
      (select stars from item_ratings where user_id = ${userId} and group_id = item.group_id)
    from events, lateral (
      select group_id, title, category, is_grocery from product_listings
      where id = product_id and status = 'active' limit 1) item
    order by at desc, product_id`;
}
