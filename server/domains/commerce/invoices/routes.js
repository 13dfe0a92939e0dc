import { found } from '../../../platform/errors.js';
import { idParams, integer, object, text } from '../../../platform/schemas.js';
import { pdfSchema } from '../printing/index.js';
import { checkPdfUrl, fileNameOf } from './links.js';
import { invoiceListSchema, listInvoices } from './list.js';
import { printDocuments } from './pdf.js';
import { documentsByIds } from './queries.js';

export function routes(app, ctx) {
  app.get(
    '/orders/:id/invoices',
    {
      schema: {
        summary: 'An order’s invoices and credit notes',
        params: idParams,
        response: { 200: invoiceListSchema },
      },
    },
    ({ userId, params }) => listInvoices(ctx, { userId, orderId: params.id }),
  );

  app.get(
    '/invoices/:id/pdf',
    {
      config: { access: 'public' },
      schema: {
        summary:
          'An invoice or a credit note, at the signed address in its pdfUrl',
        params: idParams,
        querystring: object({
          expiresMs: integer(0, Number.MAX_SAFE_INTEGER),
          signature: text(100),
        }),
        response: { 200: pdfSchema },
      },
    },
    async ({ params, query }, reply) => {
      checkPdfUrl(ctx, { ...query, ...params });
      const [document] = await documentsByIds(ctx, [params.id]);
      const pdf = await printDocuments([found(document, 'invoice')]);
      return reply
        .type('application/pdf')
        .header(
          'content-disposition',
          `inline; filename="${fileNameOf(document)}"`,
        )
        .send(pdf);
    },
  );
}
