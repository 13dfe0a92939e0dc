import {
  creditNoteLines,
  invoiceLines,
  invoicesFor,
  supplyOf,
} from '../../../../rules/gst.js';
import { qtyIn } from '../../../../rules/refunds.js';
import { stateNamed } from '../../../../rules/states.js';
import { wholeName } from '../../../../rules/titles.js';
import { conflict } from '../../../platform/errors.js';
import { findPlace } from '../../identity/index.js';
import { gstRateOf, lacksGstRate, sellerOf } from '../seller/index.js';
import { documentsOf, insertDocument } from './queries.js';

/** The rate that counts is the one in force at dispatch, so the catalogue's comes before the order's copy. */
async function ratedLines(ctx, order) {
  const ids = order.lines.map(line => line.productId);
  const products = await ctx.db.many`
    select id, hsn, gst_rate_bp from product_listings where id = any(${ids}::uuid[])`;
  const lines = order.lines.map(line => {
    const product = products.find(({ id }) => id === line.productId);
    return {
      ...line,
      title: wholeName(line),
      hsn: product?.hsn ?? line.hsn,
      gstRateBp: product?.gstRateBp ?? gstRateOf(ctx, line),
    };
  });
  const skus = lines
    .filter(line => lacksGstRate(ctx, line))
    .map(line => line.sku);
  if (skus.length > 0) {
    throw conflict(
      'gstRateMissing',
      `The invoice needs a GST rate for ${skus.join(', ')}. Set it in the catalogue first.`,
      { skus },
    );
  }
  return lines;
}

// An address from before states were coded may name none, and then its pincode tells.
const stateOfAddress = async ({ state, pincode }) =>
  stateNamed(state) ?? stateNamed((await findPlace(pincode))?.state);

async function issue(ctx, order, documents) {
  const ids = [];
  for (const document of documents) {
    ids.push(await insertDocument(ctx, order, document));
  }
  if (ids.length > 0) {
    await ctx.jobs.enqueue('invoices.mail', { userId: order.userId, ids });
  }
}

/** Call it in the transaction that ships the order. */
export async function issueInvoices(ctx, order) {
  const { buyerGstin, buyerName, deliveryFeeP } = order;
  // An invoice is kept for years, so it holds no more of the buyer than the law asks for.
  const { phone, label, ...address } = order.address;
  const seller = sellerOf(ctx);
  const { placeOfSupply, taxes } = supplyOf({
    sellerGstin: seller.gstin,
    buyerGstin,
    deliveryState: await stateOfAddress(address),
  });
  const lines = invoiceLines(
    { lines: await ratedLines(ctx, order), deliveryFeeP },
    taxes,
  );
  const buyer = { name: buyerName || address.name, gstin: buyerGstin, address };
  const shared = { kind: 'invoice', seller, buyer, placeOfSupply, taxes };
  await issue(
    ctx,
    order,
    invoicesFor(lines, { taxes, buyerGstin }).map(each => ({
      ...shared,
      ...each,
    })),
  );
}

/**
 * Credits `units` of an order, or all that is left of it. No unit is credited twice, and an order
 * with no invoice gets no note. Call it before moving stock, so that no checkout waits on a number.
 */
export async function issueCreditNotes(ctx, order, units = order.lines) {
  const documents = await documentsOf(ctx, order);
  const invoices = documents.filter(({ kind }) => kind === 'invoice');
  const credited = documents
    .filter(({ kind }) => kind === 'creditNote')
    .flatMap(note => note.lines);
  const invoiced = invoices.flatMap(({ id, lines }) =>
    lines.map(line => ({
      ...line,
      invoiceId: id,
      creditedQty: qtyIn(credited, line),
    })),
  );
  const toCredit = creditNoteLines(
    invoiced,
    line => Math.min(qtyIn(units, line), line.qty - line.creditedQty),
    invoices[0]?.taxes,
  );
  const notes = invoices.map(invoice => ({
    ...invoice,
    kind: 'creditNote',
    title: 'Credit note',
    creditedId: invoice.id,
    lines: toCredit.filter(line => line.invoiceId === invoice.id),
  }));
  await issue(
    ctx,
    order,
    notes.filter(note => note.lines.length > 0),
  );
}
