import { priceRises } from './repricing.js';

async function auditCoupons({ db }) {
  const rows = await db.many`
    select code, max_uses, uses_left, uses from coupons, lateral (
      select count(*) as uses from orders where coupon_code = code and status <> 'cancelled') used
    where uses + uses_left <> max_uses`;
  return rows.map(
    ({ code, maxUses, usesLeft, uses }) =>
      `Coupon ${code} had ${maxUses} uses: orders have ${uses}, and ${usesLeft} are left.`,
  );
}

async function auditInvoiceNumbers({ db }) {
  const rows = await db.many`
    select series, last_serial, count(serial) as issued
    from invoice_series left join invoices using (series) group by series
    having count(distinct number) <> last_serial or min(serial) <> 1 or max(serial) <> last_serial`;
  return rows.map(
    ({ series, lastSerial, issued }) =>
      `Series ${series} has a gap: it stands at ${lastSerial}, with ${issued} issued.`,
  );
}

/** An order that shipped has one invoice for its total. Whatever any other was invoiced has been credited. */
async function auditInvoices({ db }) {
  const rows = await db.many`
    select o.id, status, coalesce(invoices, 0) as invoices from orders o left join (
      select order_id, count(*) filter (where kind = 'invoice') as invoices,
        sum(case kind when 'invoice' then amount_p else -amount_p end) as net_p
      from invoices group by order_id) billed on order_id = o.id
    where invoices > 1 or (status = 'shipped' and invoices is null)
      or net_p <> case status when 'shipped' then total_p else 0 end`;
  return rows.map(
    ({ id, status, invoices }) =>
      `Order ${id} is ${status}, which its ${invoices} invoices and their credit notes do not bear out.`,
  );
}

async function auditPartCancellations({ db }, { partCancelled }) {
  const rows = await db.many`
    select told.id, count(order_id) as times from unnest(${[...partCancelled]}::uuid[]) as told (id)
    left join cancellations on order_id = told.id group by told.id having count(order_id) <> 1`;
  return rows.map(
    ({ id, times }) => `One unit of order ${id} was cancelled ${times} times.`,
  );
}

/** A sentence, or false, for each thing wrong with coupons, invoices, part cancellations and prices. */
export async function auditShop(potli, market) {
  const rises = await priceRises(potli, market);
  return [
    ...(await auditCoupons(potli.ctx)),
    ...(await auditInvoiceNumbers(potli.ctx)),
    ...(await auditInvoices(potli.ctx)),
    ...(await auditPartCancellations(potli.ctx, market)),
    market.sawHalfAnImport && 'An import changed only some of its prices.',
    rises.some(riseP => riseP !== market.riseP) &&
      'The prices are not those of the last acknowledged import.',
  ];
}

/** How much there was to audit. */
export const shopTotals = ({ ctx }) => ctx.db.one`
  select (select count(*) from orders where coupon_p > 0 and status <> 'cancelled') as coupon_uses,
    (select count(*) from cancellations) as part_cancellations,
    (select count(*) from invoices where kind = 'invoice') as invoices,
    (select count(*) from invoices where kind = 'creditNote') as credit_notes`;
