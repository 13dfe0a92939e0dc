import { HOUR_S } from '../../../../rules/time.js';
import { found } from '../../../platform/errors.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';

export const MODERATIONS = ['reported', 'hidden', 'kept'];

const REPORT_LIMIT = { name: 'reviewReports', max: 30, windowS: HOUR_S };

const lockReview = async ({ db }, id) =>
  found(
    await db.one`
      select moderation, (select title from product_listings where group_id = r.group_id limit 1) as title
      from ratings r where id = ${id} for no key update`,
    'review',
  );

/** A shopper counts once. A new shopper's report brings back a review that staff chose to keep. */
export const reportReview = (ctx, { userId, ratingId, reason }) =>
  ctx.db.transactionFor(userId, async () => {
    await consumeRateLimit(ctx, REPORT_LIMIT, userId);
    const { moderation } = await lockReview(ctx, ratingId);
    const isNew = await ctx.db.run`
      insert into review_reports (user_id, rating_id, reason, created_at)
      values (${userId}, ${ratingId}, ${reason}, ${ctx.clock.now()}) on conflict do nothing`;
    if (isNew && moderation !== 'hidden') {
      await ctx.db.run`
        update ratings set moderation = 'reported' where id = ${ratingId}`;
    }
  });

/** Gives the review as it was before: `{moderation, title}`. */
export const moderateReview = (ctx, ratingId, moderation) =>
  ctx.db.transaction(async () => {
    const before = await lockReview(ctx, ratingId);
    await ctx.db.run`
      update ratings set moderation = ${moderation} where id = ${ratingId}`;
    return before;
  });

/** `reports` has the number of shoppers who gave each reason. */
export const listModeratedReviews = async ({ db }, query) =>
  pageOf(
    await db.many`
      select id, stars, text, created_at,
        (select title from product_listings where group_id = r.group_id limit 1) as title,
        (select json_build_object('id', u.id, 'name', name, 'phone', phone)
          from user_profiles u where u.id = r.user_id) as shopper,
        (select coalesce(json_agg(given order by count desc, reason), '[]') from (
          select reason, count(*) from review_reports where rating_id = r.id group by reason) given) as reports
      from ratings r where moderation = ${query.status} and id < ${startAfter(query)}
      order by id desc limit ${PAGE_ROWS}`,
  );
