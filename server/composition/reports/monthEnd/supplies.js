import { rupees } from '../../../../rules/money.js';
import { sql } from '../../../platform/database/index.js';

// A consumer's invoice from another state is reported by itself when it is worth more than this.
const LARGE_INVOICE_P = rupees(1_00_000);

/** The month's invoices and credit notes. `sign` is -1 for a note. */
export const documentsIn = period => sql`
  select *, case kind when 'invoice' then 1 else -1 end as sign
  from invoice_summaries where ${period.holds('issued_at')}`;

/** Their lines, each with the part of GSTR-1 that reports it. A bill from before the shop had a GSTIN has none. */
export const suppliesIn = period => sql`
  select d.kind, d.sign, d.series, d.serial, d.number, d.title as document, d.issued_at, d.order_number,
    d.credited_number, d.seller_gstin, d.buyer_gstin, d.buyer_name, d.place_of_supply, d.amount_p as document_p,
    l.position, l.sku, l.title, l.hsn, l.qty, l.rate_bp, l.amount_p, l.taxable_p, l.cgst_p, l.sgst_p, l.utgst_p, l.igst_p,
    case when d.taxes = 'none' then null
      when l.rate_bp = 0 then 'exemp'
      when d.buyer_gstin is not null then case d.kind when 'invoice' then 'b2b' else 'cdnr' end
      when d.taxes = 'IGST' and d.invoice_amount_p > ${sql.lit(LARGE_INVOICE_P)}
        then case d.kind when 'invoice' then 'b2cl' else 'cdnur' end
      else 'b2cs' end as section
  from (${documentsIn(period)}) d, lateral (select * from invoiced_items where invoice_id = d.id offset 0) l`;

/** The GSTINs under which the shop issued the month's documents, the latest first. */
export async function gstinsIn({ db }, period) {
  const rows = await db.many`
    select seller_gstin from (${documentsIn(period)}) d where taxes <> 'none'
    group by seller_gstin order by max(issued_at) desc`;
  return rows.map(({ sellerGstin }) => sellerGstin);
}
