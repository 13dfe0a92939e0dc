import { formatRupees } from '../../../../rules/index.js';

// A serial is unique in its series, so the count tells whether one is missing.
async function numbersHaveNoGaps({ db }) {
  const rows = await db.many`
    select series, last_serial, count(serial) as issued, coalesce(max(serial), 0) as highest
    from invoice_series left join invoices using (series) group by series, last_serial
    having count(serial) <> last_serial or max(serial) <> last_serial`;
  return rows.map(
    ({ series, lastSerial, issued, highest }) =>
      `Series ${series} has given out ${lastSerial} numbers, but has ${issued} documents, numbered up to ${highest}.`,
  );
}

async function linesAddUp({ db }) {
  const rows = await db.many`
    select number from invoices left join (
      select invoice_id, sum(amount_p) as lines_p, sum(taxable_p) as lines_taxable_p
      from invoice_lines group by invoice_id) as summed on invoice_id = id
    where (amount_p, taxable_p) is distinct from (lines_p, lines_taxable_p)`;
  return rows.map(
    ({ number }) => `The lines of ${number} do not come to its total.`,
  );
}

// Orders that shipped before the shop's first invoice have none.
async function invoicesMatchOrders({ db }) {
  const rows = await db.many`
    select number, total_p, coalesce(invoiced_p, 0) as invoiced_p from orders left join (
      select order_id, sum(amount_p) as invoiced_p from invoices where kind = 'invoice' group by order_id
    ) as invoiced on order_id = id
    where case when invoiced_p is not null then invoiced_p <> total_p
      else (jsonb_path_query_first(status_history, '$[*] ? (@.status == "shipped")') ->> 'at')::timestamptz
        > (select min(issued_at) from invoices) end`;
  return rows.map(({ number, totalP, invoicedP }) => {
    const [shipped, invoiced] = [totalP, invoicedP].map(formatRupees);
    return `Order ${number} shipped for ${shipped}, but its invoices come to ${invoiced}.`;
  });
}

async function notesUndoInvoices({ db }) {
  const rows = await db.many`
    select number, invoiced_p, credited_p from orders join (
      select order_id, sum(amount_p) filter (where kind = 'invoice') as invoiced_p,
        coalesce(sum(amount_p) filter (where kind = 'creditNote'), 0) as credited_p
      from invoices group by order_id) as documents on order_id = id
    where credited_p > invoiced_p or (status = 'cancelled' and credited_p < invoiced_p)`;
  return rows.map(({ number, invoicedP, creditedP }) => {
    const [invoiced, credited] = [invoicedP, creditedP].map(formatRupees);
    return `Order ${number} was invoiced for ${invoiced}, but its credit notes come to ${credited}.`;
  });
}

export const bookChecks = [
  numbersHaveNoGaps,
  linesAddUp,
  invoicesMatchOrders,
  notesUndoInvoices,
];
