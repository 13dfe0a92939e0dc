import { LRUCache } from 'lru-cache';
import { idParams } from '../platform/schemas.js';
import {
  pictureQuery,
  resizedPicture,
  sendPicture,
  servedWidth,
} from './pictures.js';
import { productPage } from './products.js';
import { productPageSchema } from './schemas.js';

const RESIZED_CACHE_BYTES = 32 * 1024 * 1024;

const jpegReply = {
  content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } },
};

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
    ({ userId, params }) => productPage(ctx, { userId, id: params.id }),
  );

  const resized = new LRUCache({
    maxSize: RESIZED_CACHE_BYTES,
    sizeCalculation: jpeg => jpeg.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: { id, width } }) =>
      resizedPicture(ctx, id, width),
  });

  app.get(
    '/pictures/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A product picture, sized to fill w pixels',
        params: idParams,
        querystring: pictureQuery,
        response: { 200: jpegReply },
      },
    },
    async ({ params: { id }, query }, reply) => {
      const width = servedWidth(query.w);
      const jpeg = await resized.fetch(`${id} ${width}`, {
        context: { id, width },
      });
      return sendPicture(reply, 'image/jpeg', jpeg);
    },
  );
}
