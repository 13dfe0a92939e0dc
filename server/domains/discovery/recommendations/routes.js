import { idParams, object } from '../../../platform/schemas.js';
import { recordView } from './history.js';

export function routes(app, ctx) {
  app.post(
    '/products/:id/views',
    {
      schema: {
        summary: 'Note that the shopper looked at a product',
        params: idParams,
        response: { 200: object({}) },
      },
    },
    async ({ userId, params }) => {
      await recordView(ctx, { userId, productId: params.id });
      return {};
    },
  );
}
