import {
  invoiceListSchema,
  listInvoices,
  listUnratedProducts,
} from '../../../domains/commerce/index.js';
import {
  count,
  idParams,
  listOf,
  object,
  string,
} from '../../../platform/schemas.js';
import { forAdmins, forStaff } from '../access.js';

export function invoiceRoutes(app, ctx) {
  app.get(
    '/staff/orders/:id/invoices',
    forStaff('An order’s invoices and credit notes', {
      params: idParams,
      reply: invoiceListSchema,
    }),
    ({ params }) => listInvoices(ctx, { orderId: params.id }),
  );

  app.get(
    '/staff/unrated-products',
    forAdmins(
      'The products that are not on sale because they have no GST rate',
      {
        reply: listOf(object({ id: string, sku: string }), { total: count }),
      },
    ),
    () => listUnratedProducts(ctx),
  );
}
