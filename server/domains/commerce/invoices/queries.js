import { totalOf } from '../../../../rules/gst.js';
import { json, sql } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { takeNumber } from './numbering.js';

const LINE_COLUMNS = Object.entries({
  productId: 'product_id',
  sku: 'sku',
  title: 'title',
  hsn: 'hsn',
  qty: 'qty',
  priceP: 'price_p',
  couponP: 'coupon_p',
  deliveryP: 'delivery_p',
  amountP: 'amount_p',
  rateBp: 'rate_bp',
  taxableP: 'taxable_p',
  cgstP: 'cgst_p',
  sgstP: 'sgst_p',
  utgstP: 'utgst_p',
  igstP: 'igst_p',
});

const lineFields = sql.join(
  LINE_COLUMNS.map(
    ([field, column]) => sql`${sql.lit(field)}, l.${sql.id(column)}`,
  ),
);

/** Numbers and stores an invoice or a credit note, and gives its id. */
export async function insertDocument(ctx, order, document) {
  const { kind, creditedId = null, title, placeOfSupply, taxes } = document;
  const { amountP, taxableP } = totalOf(document.lines);
  const id = newId();
  const rows = document.lines.map((line, position) => ({
    invoice_id: id,
    position,
    ...Object.fromEntries(
      LINE_COLUMNS.map(([field, column]) => [column, line[field]]),
    ),
  }));
  const { series, serial, number, issuedAt } = await takeNumber(ctx, kind);
  await ctx.db.run`
    with heading as (
      insert into invoices (user_id, order_id, id, kind, credited_id, series, serial, number, title,
        order_number, seller, buyer, place_of_supply, taxes, amount_p, taxable_p, issued_at)
      values (${order.userId}, ${order.id}, ${id}, ${kind}, ${creditedId}, ${series}, ${serial}, ${number},
        ${title}, ${order.number}, ${json(document.seller)}, ${json(document.buyer)}, ${placeOfSupply},
        ${taxes}, ${amountP}, ${taxableP}, ${issuedAt})
    )
    insert into invoice_lines select * from jsonb_populate_recordset(null::invoice_lines, ${json(rows)})`;
  return id;
}

async function findDocuments({ db }, condition) {
  const documents = await db.many`
    select i.*, credited.number as credited_number, credited.issued_at as credited_issued_at,
      (select json_agg(json_build_object(${lineFields}) order by position)
        from invoice_lines l where invoice_id = i.id) as lines
    from invoices i left join invoices credited on credited.id = i.credited_id
    where ${condition} order by i.kind desc, i.series, i.serial`;
  return documents.map(each => ({ ...each, total: totalOf(each.lines) }));
}

/** An order's invoices, and then its credit notes, each oldest first. */
export const documentsOf = (ctx, { userId, id }) =>
  findDocuments(ctx, sql`i.user_id = ${userId} and i.order_id = ${id}`);

export const documentsByIds = (ctx, ids) =>
  findDocuments(ctx, sql`i.id = any(${ids}::uuid[])`);

/** An `invoices` column that lists the documents of the order `o`. */
export const invoicesColumn = sql`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'kind', kind, 'number', number, 'title', title, 'amountP', amount_p,
    'taxP', amount_p - taxable_p) order by kind desc, series, serial), '[]')
  from invoices i where (i.user_id, i.order_id) = (o.user_id, o.id)) as invoices`;
