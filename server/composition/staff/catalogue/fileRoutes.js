import {
  MAX_PICTURE_BYTES,
  MAX_STOCK,
} from '../../../domains/catalogue/index.js';
import { badField } from '../../../platform/errors.js';
import {
  boolean,
  idParams,
  integer,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { addPicture } from './actions.js';
import { exportFile, importFile } from './files.js';
import { importReport, productDetail } from './schemas.js';

const MAX_CSV_BYTES = 50 * 2 ** 20;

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

  app.post(
    '/staff/catalogue/import',
    {
      bodyLimit: MAX_CSV_BYTES,
      ...forAdmins('Import the CSV file that is the request’s body', {
        querystring: object(
          {},
          {
            name: text(255),
            map: text(2000),
            grocery: boolean,
            paise: boolean,
            stock: integer(0, MAX_STOCK),
          },
        ),
        reply: importReport,
      }),
    },
    request => importFile(ctx, request.staff, fileOf(request), request.query),
  );

  app.get(
    '/staff/catalogue/export',
    forAdmins('The catalogue, as a CSV file that the import reads back', {
      reply: { content: { 'text/csv': { schema: string } } },
    }),
    async ({ staff }, reply) => {
      const csv = await exportFile(ctx, staff);
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  );
}
