import { idParams } from '../../../platform/schemas.js';
import { pictureRoute } from './pictureRoute.js';
import { resizedPicture } from './pictures.js';
import { createProductPageReader } from './page.js';
import { productPageSchema } from './schemas.js';

export function routes(app, ctx) {
  const readProductPage = createProductPageReader(ctx.replica);

  app.get(
    '/products/:id',
    {
      schema: {
        summary: 'A product and its variants, priced for this shopper',
        params: idParams,
        response: { 200: productPageSchema },
      },
    },
    ({ userId, params }) => readProductPage({ userId, id: params.id }),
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
