import {
  searchQuery,
  searchResults,
  suggestions,
  suggestionsQuery,
} from './schemas.js';
import { searchProducts } from './search.js';
import { suggest } from './suggestions.js';
import { keepVocabulary } from './vocabulary.js';

export function routes(app, { replica: ctx }) {
  const withVocabulary = keepVocabulary(ctx);

  app.get(
    '/products',
    {
      schema: {
        summary: 'Search or browse the catalogue, with counts for the filters',
        querystring: searchQuery,
        response: { 200: searchResults },
      },
    },
    ({ query, userId }) => withVocabulary(searchProducts, { ...query, userId }),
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
    async ({ query }) => ({
      items: await withVocabulary(suggest, query),
    }),
  );
}
