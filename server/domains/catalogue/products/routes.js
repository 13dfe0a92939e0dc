import { idParams } from '../../../platform/schemas.js';
import { pictureRoute } from './pictureRoute.js';
import { resizedPicture } from './pictures.js';
import { readProductPage } from './page.js';
import { productPageSchema } from './schemas.js';

export function routes(app, ctx) {
  app.get(
    '/products/:id',
    {
      schema: {
        summary: 'A product and its variants, priced for this shopper',
        params: idParams,
        response: { 200: productPageSchema },
      },
    },
    ({ userId, params }) =>
      readProductPage(ctx.replica, { userId, id: params.id }),
  );

  app.get(
    '/pictures/:id',
    pictureRoute({
      summary: 'A product picture, sized to fill w pixels',
      params: idParams,
      type: 'image/jpeg',
      render: ({ id }, width) => resizedPicture(ctx, id, width),
    }),
  );
}
