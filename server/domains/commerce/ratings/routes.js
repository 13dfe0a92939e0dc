import { MAX_REVIEW_LENGTH, MAX_STARS } from '../../../../rules/ratings.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import {
  boolean,
  count,
  idParams,
  integer,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { productFields } from '../../catalogue/index.js';
import { listRatings, rateProduct } from './ratings.js';

const rating = object({
  id: string,
  author: string,
  stars: count,
  text: string,
  options: productFields.options,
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
}
