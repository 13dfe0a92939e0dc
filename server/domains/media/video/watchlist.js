import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';
import {
  PAGE_ROWS,
  pageOf,
  pageQuery,
  pageSchema,
  startAfter,
} from '../../../platform/paging.js';
import { id, object } from '../../../platform/schemas.js';
import { watchItem, watchItemWithCard } from './schemas.js';
import { cardColumns } from './titles.js';

const oneVideo = object({ videoId: id });

async function listWatchItems({ db }, userId, query) {
  const rows = await db.many`
    select w.id as item_id, w.user_id, w.video_id, w.added_at, ${cardColumns}
    from watch_items w join videos v on v.id = w.video_id
    where w.user_id = ${userId} and w.id < ${startAfter(query)}
    order by w.id desc limit ${PAGE_ROWS}`;
  const { items, nextCursor } = pageOf(rows);
  return { items, nextCursor: nextCursor && items.at(-1).itemId };
}

async function addWatchItem({ db, clock }, userId, videoId) {
  const item = await db.one`
    insert into watch_items as old (user_id, id, video_id, added_at)
    select ${userId}, ${newId()}, id, ${clock.now()} from videos where id = ${videoId}
    on conflict (video_id, user_id) do update set added_at = old.added_at
    returning *`;
  return found(item, 'title');
}

export function watchlistRoutes(app, ctx) {
  app.get(
    '/watchlist',
    {
      schema: {
        summary: 'The watchlist, last added first',
        querystring: pageQuery(),
        response: { 200: pageSchema(watchItemWithCard) },
      },
    },
    ({ userId, query }) => listWatchItems(ctx, userId, query),
  );

  app.post(
    '/watchlist',
    {
      schema: {
        summary: 'Add a title to the watchlist',
        body: oneVideo,
        response: { 200: watchItem },
      },
    },
    ({ userId, body }) => addWatchItem(ctx, userId, body.videoId),
  );

  app.delete(
    '/watchlist/:videoId',
    {
      schema: {
        summary: 'Take a title off the watchlist',
        params: oneVideo,
        response: { 200: object({}) },
      },
    },
    async ({ userId, params }) => {
      await ctx.db.run`
        delete from watch_items where user_id = ${userId} and video_id = ${params.videoId}`;
      return {};
    },
  );
}
