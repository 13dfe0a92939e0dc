import * as catalogue from '../../../domains/catalogue/index.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import { idParams, object, string } from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { fileOf, takeFilesAsBodies } from '../uploads.js';
import { addPicture } from './actions.js';
import { actOnCategory } from './categories.js';
import { exportFile, importFile } from './files.js';
import { importQuery, importReport, importSummary } from './importSchemas.js';
import { productDetail } from './schemas.js';

const MAX_CATALOGUE_BYTES = 50 * 2 ** 20;

const forPicture = (summary, reply) => ({
  bodyLimit: catalogue.MAX_PICTURE_BYTES,
  ...forAdmins(summary, { params: idParams, reply }),
});

/** In a scope of their own, where a request's body is the file, whatever its content type. */
export function fileRoutes(app, ctx) {
  takeFilesAsBodies(app);

  app.post(
    '/staff/products/:id/pictures',
    forPicture('Add the picture that is the request’s body', productDetail),
    request =>
      addPicture(ctx, request.staff, request.params.id, fileOf(request)),
  );

  app.post(
    '/staff/categories/:id/picture',
    forPicture(
      'Give a category the picture that is the request’s body',
      object({}),
    ),
    request => {
      const { id } = request.params;
      const about = { id, action: 'category.pictured' };
      return actOnCategory(ctx, request.staff, about, async () => {
        const picture = await catalogue.storePicture(ctx, fileOf(request));
        await catalogue.updateCategory(ctx, id, { picture });
      });
    },
  );

  app.post(
    '/staff/catalogue/import',
    {
      bodyLimit: MAX_CATALOGUE_BYTES,
      ...forAdmins(
        'Import or preview the CSV file or workbook that is the request’s body',
        {
          querystring: importQuery,
          reply: importReport,
        },
      ),
    },
    request => importFile(ctx, request.staff, fileOf(request), request.query),
  );

  app.get(
    '/staff/imports',
    forAdmins('The latest imports', {
      querystring: pageQuery(),
      reply: pageSchema(importSummary),
    }),
    ({ query }) => catalogue.listImports(ctx, query),
  );

  app.get(
    '/staff/imports/:id',
    forAdmins('An import’s report', { params: idParams, reply: importReport }),
    ({ params }) => catalogue.getImport(ctx, params.id),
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
