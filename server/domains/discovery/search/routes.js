import { found } from '../../../platform/errors.js';
import { object, text } from '../../../platform/schemas.js';
import { productsByIds, productSchema } from '../../catalogue/index.js';
import { engineOf } from './engine.js';
import {
  searchQuery,
  searchResults,
  suggestions,
  suggestionsQuery,
} from './schemas.js';
import { isPlain } from './search.js';

export function routes(app, ctx) {
  app.get(
    '/products',
    {
      schema: {
        summary: 'Search or browse the catalogue, with counts for the filters',
        querystring: searchQuery,
        response: { 200: searchResults },
      },
    },
    async ({ query, userId }, response) => {
      const { search, counter } = engineOf(ctx);
      const { items, reply } = await search(query, userId);
      if (query.q && isPlain(query)) {
        counter.count(query.q, reply);
      }
      response.type('application/json; charset=utf-8');
      return `{"items":[${items}],${JSON.stringify(reply).slice(1)}`;
    },
  );

  app.get(
    '/suggestions',
    {
      schema: {
        summary: 'Ways to finish what is being typed',
        querystring: suggestionsQuery,
        response: { 200: suggestions },
      },
    },
    async ({ query }) => ({ items: await engineOf(ctx).suggest(query) }),
  );

  app.get(
    '/barcodes/:code',
    {
      schema: {
        summary: 'The product on sale that has a barcode',
        params: object({ code: text(64) }),
        response: { 200: productSchema },
      },
    },
    async ({ params, userId }) => {
      const id = await engineOf(ctx).findBarcode(params.code);
      const [product] = await productsByIds(ctx, {
        userId,
        ids: [found(id, 'product')],
      });
      return product;
    },
  );
}
