import { sql } from '../../../platform/database/index.js';
import { conflict, found } from '../../../platform/errors.js';
import {
  joinDeal,
  joinShownVariant,
  productColumns,
} from '../../catalogue/index.js';

const MAX_ITEMS = 200;

const wishesOf = userId => sql`
  select product_id, at, (select group_id from product_listings where id = product_id)
  from wishlist_items where user_id = ${userId}`;

/** Newest first. Each item is the variant that was saved, or another if only that is in stock. */
export const listWishlist = (ctx, userId) => ctx.db.many`
  select p.variant_count, ${productColumns}
  from (select distinct on (group_id) * from (${wishesOf(userId)}) wishes order by group_id, at) pick
  ${joinShownVariant} ${joinDeal(ctx, userId)}
  order by pick.at desc, p.id`;

const groupOf = async ({ db }, productId) =>
  found(
    await db.one`select group_id from product_listings where id = ${productId}`,
    'product',
  ).groupId;

/** An item is saved once for all its variants. */
export async function addToWishlist(ctx, { userId, productId }) {
  const [groupId, wishes] = await Promise.all([
    groupOf(ctx, productId),
    ctx.db.many`${wishesOf(userId)}`,
  ]);
  if (wishes.some(wish => wish.groupId === groupId)) {
    return;
  }
  if (wishes.length >= MAX_ITEMS) {
    throw conflict(
      'wishlistFull',
      `A wishlist holds ${MAX_ITEMS} items. Remove one first.`,
    );
  }
  await ctx.db.run`
    insert into wishlist_items values (${userId}, ${productId}, ${ctx.clock.now()})
    on conflict do nothing`;
}

export async function removeFromWishlist(ctx, { userId, productId }) {
  const groupId = await groupOf(ctx, productId);
  await ctx.db.run`
    delete from wishlist_items where user_id = ${userId}
      and product_id in (select id from product_listings where group_id = ${groupId})`;
}
