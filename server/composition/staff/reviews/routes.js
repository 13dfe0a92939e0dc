import {
  listModeratedReviews,
  moderateReview,
  MODERATIONS,
} from '../../../domains/commerce/index.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import {
  array,
  count,
  enumOf,
  idParams,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { forStaff } from '../access.js';
import { recordAction } from '../log/actions.js';
import { shopperSchema } from '../shoppers.js';

const review = object({
  id: string,
  title: nullable(string),
  stars: count,
  text: string,
  shopper: shopperSchema,
  reports: array(object({ reason: string, count })),
  createdAt: time,
});

const DECISIONS = [
  ['hide', 'hidden', 'Hide a review from everyone but its author'],
  ['keep', 'kept', 'Keep a reported review, or show a hidden one again'],
];

const decide = (ctx, staff, ratingId, moderation) =>
  ctx.db.transaction(async () => {
    const before = await moderateReview(ctx, ratingId, moderation);
    if (before.moderation !== moderation) {
      await recordAction(ctx, staff, {
        action: `review.${moderation}`,
        subjectId: ratingId,
        subject: before.title ?? 'Review',
      });
    }
    return {};
  });

export function reviewRoutes(app, ctx) {
  app.get(
    '/staff/reviews',
    forStaff('Reviews that were reported, hidden or kept, newest first', {
      querystring: pageQuery({
        status: { ...enumOf(MODERATIONS), default: 'reported' },
      }),
      reply: pageSchema(review),
    }),
    ({ query }) => listModeratedReviews(ctx, query),
  );

  for (const [verb, moderation, summary] of DECISIONS) {
    app.post(
      `/staff/reviews/:id/${verb}`,
      forStaff(summary, { params: idParams, reply: object({}) }),
      ({ staff, params }) => decide(ctx, staff, params.id, moderation),
    );
  }
}
