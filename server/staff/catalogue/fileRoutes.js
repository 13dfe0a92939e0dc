import { MAX_PICTURE_BYTES } from '../../catalogue/index.js';
import { badField } from '../../platform/errors.js';
import { idParams } from '../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { addPicture } from './actions.js';
import { productDetail } from './schemas.js';

function fileOf({ body }) {
  if (!Buffer.isBuffer(body)) {
    throw badField(
      'file',
      'badRequest',
      'Send the file as the request’s body.',
    );
  }
  return body;
}

/** In a scope of their own, where a request's body is the file, whatever its content type. */
export function fileRoutes(app, ctx) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (_request, bytes) => bytes,
  );

  app.post(
    '/staff/products/:id/pictures',
    {
      bodyLimit: MAX_PICTURE_BYTES,
      ...forAdmins('Add the picture that is the request’s body', {
        params: idParams,
        reply: productDetail,
      }),
    },
    request =>
      addPicture(ctx, request.staff, request.params.id, fileOf(request)),
  );
}
