import { found } from '../../../platform/errors.js';
import {
  array,
  count,
  enumOf,
  listOf,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';
import { pdfUrlOf } from './links.js';
import { documentsOf } from './queries.js';

const amounts = {
  amountP: count,
  taxableP: count,
  cgstP: count,
  sgstP: count,
  utgstP: count,
  igstP: count,
};

const heading = {
  id: string,
  kind: enumOf(['invoice', 'creditNote']),
  number: string,
  title: string,
};

export const invoiceSummarySchema = object({
  ...heading,
  amountP: count,
  taxP: count,
});

export const invoiceListSchema = listOf(
  object({
    ...heading,
    issuedAt: time,
    creditedNumber: nullable(string),
    buyerGstin: nullable(string),
    placeOfSupply: nullable(string),
    taxes: string,
    lines: array(
      object({
        productId: string,
        sku: string,
        title: string,
        hsn: nullable(string),
        qty: count,
        priceP: count,
        rate: { type: 'number' },
        couponP: count,
        deliveryP: count,
        ...amounts,
      }),
    ),
    total: object(amounts),
    pdfUrl: string,
  }),
);

/** An order's invoices and credit notes. Staff give no `userId`, and reach any order. */
export async function listInvoices(ctx, { orderId, userId = null }) {
  const order = await ctx.db.one`
    select user_id, id from orders where id = ${orderId} and user_id = coalesce(${userId}, user_id)`;
  const documents = await documentsOf(ctx, found(order, 'order'));
  return {
    items: documents.map(document => ({
      ...document,
      buyerGstin: document.buyer.gstin,
      lines: document.lines.map(line => ({ ...line, rate: line.rateBp / 100 })),
      pdfUrl: pdfUrlOf(ctx, document.id),
    })),
  };
}
