import { json, sql } from '../../../platform/database/index.js';
import { ApiError, conflict, found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';
import { addRating } from '../../catalogue/index.js';

// Other shoppers see a first name and nothing else of the author.
const ratingColumns = sql`id, stars, text, options, created_at,
  moderation is not distinct from 'hidden' as is_hidden,
  (select split_part(name, ' ', 1) from user_profiles where user_profiles.id = user_id) as author`;

/** The item that a product is a variant of, and the options of the one that this shopper received, if any. */
async function itemFor({ db }, { userId, productId }) {
  const item = await db.one`
    select group_id, (
      select line.options from order_lines line
      join orders on orders.user_id = line.user_id and orders.id = line.order_id
      where line.user_id = ${userId}
        and line.product_id = any(array(select id from product_listings where group_id = p.group_id))
        and status_history @> '[{"status": "delivered"}]'
      order by line.product_id = p.id desc limit 1) as received_options
    from product_listings p where id = ${productId}`;
  return found(item, 'product');
}

export async function listRatings(ctx, { userId, productId, query }) {
  const { groupId, receivedOptions } = await itemFor(ctx, {
    userId,
    productId,
  });
  const after = startAfter(query);
  const [ratings, mine = null] = await Promise.all([
    ctx.db.many`
      select ${ratingColumns} from ratings where group_id = ${groupId} and id < ${after}
        and moderation is distinct from 'hidden'
      order by id desc limit ${PAGE_ROWS}`,
    ctx.db.one`
      select ${ratingColumns} from ratings where user_id = ${userId} and group_id = ${groupId}`,
  ]);
  return {
    ...pageOf(ratings),
    mine,
    canRate: Boolean(receivedOptions) && !mine,
  };
}

export const rateProduct = (ctx, { userId, productId, stars, text = '' }) =>
  ctx.db.transactionFor(userId, async () => {
    const { groupId, receivedOptions } = await itemFor(ctx, {
      userId,
      productId,
    });
    if (!receivedOptions) {
      throw new ApiError(
        403,
        'notReceived',
        'You can rate this item once it has been delivered to you.',
      );
    }
    const options = json(receivedOptions);
    const rating = await ctx.db.one`
      insert into ratings (user_id, group_id, id, options, stars, text, created_at)
      values (${userId}, ${groupId}, ${newId()}, ${options}, ${stars}, ${text.trim()}, ${ctx.clock.now()})
      on conflict do nothing returning ${ratingColumns}`;
    if (!rating) {
      throw conflict('alreadyRated', 'You have already rated this item.');
    }
    await addRating(ctx, { productId, stars });
    return rating;
  });
