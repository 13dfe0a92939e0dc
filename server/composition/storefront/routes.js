import { listDeals } from '../../domains/catalogue/index.js';
import { createRecommender } from '../../domains/discovery/index.js';
import { boolean, idParams, object, text } from '../../platform/schemas.js';
import { createPages } from './pages.js';
import {
  categoryPage,
  dealsPage,
  frontPage,
  frontRowKind,
  relatedPage,
  row,
} from './schemas.js';
import { sharedProductRoute } from './sharedProduct.js';

const MAX_DEALS = 100;

export function routes(app, ctx) {
  const pages = createPages(ctx, createRecommender(ctx));

  // Countdowns run by this clock, since a phone's own may be wrong.
  const withNow = page => ({ ...page, now: ctx.clock.now() });

  for (const front of ['home', 'grocery']) {
    app.get(
      `/${front}`,
      {
        schema: {
          summary: `The ${front} page: categories, deals and this shopper's rows`,
          response: { 200: frontPage },
        },
      },
      async ({ userId }) => withNow(await pages.front(userId, front)),
    );

    app.get(
      `/${front}/rows/:kind`,
      {
        schema: {
          summary: `More of one row of the ${front} page`,
          params: object({ kind: frontRowKind }),
          response: { 200: row },
        },
      },
      ({ userId, params }) => pages.wholeRow(userId, front, params.kind),
    );
  }

  app.get(
    '/categories',
    {
      schema: {
        summary:
          'A category with its subcategories and best sellers, or with no name every category',
        querystring: object({}, { name: text(500), grocery: boolean }),
        response: { 200: categoryPage },
      },
    },
    ({ userId, query }) => pages.category(userId, query),
  );

  app.get(
    '/deals',
    {
      schema: {
        summary: 'Products whose deal is running or opens within a day',
        response: { 200: dealsPage },
      },
    },
    async ({ userId }) =>
      withNow({
        items: await listDeals(ctx.replica, { userId, limit: MAX_DEALS }),
      }),
  );

  app.route(sharedProductRoute(ctx));

  app.get(
    '/products/:id/related',
    {
      schema: {
        summary: 'What is bought with a product, and what is like it',
        params: idParams,
        response: { 200: relatedPage },
      },
    },
    async ({ userId, params }) =>
      withNow(await pages.related(userId, params.id)),
  );
}
