import {
  MAX_REVIEW_LENGTH,
  MAX_STARS,
  REPORT_REASONS,
} from '../../../../rules/ratings.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import {
  boolean,
  count,
  enumOf,
  idParams,
  integer,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { productFields } from '../../catalogue/index.js';
import { reportReview } from './moderation.js';
import { listRatings, rateProduct } from './ratings.js';

const rating = object({
  id: string,
  author: string,
  stars: count,
  text: string,
  options: productFields.options,
  isHidden: boolean,
  createdAt: time,
});

export function routes(app, ctx) {
  app.get(
    '/products/:id/ratings',
    {
      schema: {
        summary:
          'Buyers’ ratings, newest first, and whether this shopper may add one',
        params: idParams,
        querystring: pageQuery(),
        response: {
          200: object({
            ...pageSchema(rating).properties,
            mine: nullable(rating),
            canRate: boolean,
          }),
        },
      },
    },
    ({ userId, params, query }) =>
      listRatings(ctx, { userId, productId: params.id, query }),
  );

  app.post(
    '/products/:id/ratings',
    {
      schema: {
        summary: 'Rate an item that was delivered to this shopper, once',
        params: idParams,
        body: object(
          { stars: integer(1, MAX_STARS) },
          { text: text(MAX_REVIEW_LENGTH, 0) },
        ),
        response: { 200: rating },
      },
    },
    ({ userId, params, body }) =>
      rateProduct(ctx, { ...body, userId, productId: params.id }),
  );

  app.post(
    '/ratings/:id/reports',
    {
      schema: {
        summary: 'Ask staff to look at a review',
        params: idParams,
        body: object({ reason: enumOf(REPORT_REASONS) }),
        response: { 200: object({}) },
      },
    },
    async ({ userId, params, body }) => {
      await reportReview(ctx, { ...body, userId, ratingId: params.id });
      return {};
    },
  );
}
