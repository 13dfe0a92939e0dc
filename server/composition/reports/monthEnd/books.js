import { sql } from '../../../platform/database/index.js';
import { unmatchedOrders } from './bridge.js';
import { amount, dayOf, field, placeOfSupply, rate } from './cells.js';
import { suppliesIn } from './supplies.js';

/** The files for the shop's accountant. Every column of amounts can be summed as it stands. */
export const BOOK_FILES = {
  'sales-register.csv': {
    rows: ({ period }) => sql`
      select issued_at, document, number, credited_number, order_number, seller_gstin, buyer_name, buyer_gstin,
        place_of_supply, section, sku, title, hsn, rate_bp, sign * qty as qty, sign * taxable_p as taxable_p,
        sign * cgst_p as cgst_p, sign * sgst_p as sgst_p, sign * utgst_p as utgst_p, sign * igst_p as igst_p,
        sign * amount_p as amount_p
      from (${suppliesIn(period)}) s order by kind desc, series, serial, position`,
    columns: {
      date: dayOf('issuedAt'),
      document: field('document'),
      number: field('number'),
      against_invoice: field('creditedNumber'),
      order: field('orderNumber'),
      seller_gstin: field('sellerGstin'),
      buyer: field('buyerName'),
      buyer_gstin: field('buyerGstin'),
      place_of_supply: placeOfSupply,
      gstr1_section: field('section'),
      sku: field('sku'),
      item: field('title'),
      hsn: field('hsn'),
      quantity: field('qty'),
      rate,
      taxable: amount('taxableP'),
      cgst: amount('cgstP'),
      sgst: amount('sgstP'),
      utgst: amount('utgstP'),
      igst: amount('igstP'),
      total: amount('amountP'),
    },
  },

  'ledger.csv': {
    rows: ({ period }) => sql`
      select *, greatest(-amount_p, 0) as debit_p, greatest(amount_p, 0) as credit_p
      from ledger_lines where ${period.holds('dated_at')} order by dated_at, user_id, journal_entry, id`,
    columns: {
      date: dayOf('datedAt'),
      journal_entry: field('journalEntry'),
      reason: field('reason'),
      account: field('account'),
      debit: amount('debitP'),
      credit: amount('creditP'),
      shopper_id: field('userId'),
      payment_id: field('paymentId'),
    },
  },

  'unmatched-orders.csv': {
    rows: ({ period }) => sql`
      select unmatched.*, number, status, paid_p - refunded_p - invoiced_p + credited_p as gap_p
      from (${unmatchedOrders(period)}) unmatched join order_summaries o on o.id = order_id order by o.id`,
    columns: {
      order: field('number'),
      status_today: field('status'),
      paid: amount('paidP'),
      invoiced: amount('invoicedP'),
      refunded: amount('refundedP'),
      credited: amount('creditedP'),
      ledger_less_register: amount('gapP'),
    },
  },

  'settlements.csv': {
    rows: ({ period }) => sql`
      select *, gross_p - fee_p - tax_p as net_p from settled_items
      where ${period.holdsDay('day')} order by day, utr, id`,
    columns: {
      date: field('day'),
      utr: field('utr'),
      line: field('id'),
      kind: field('kind'),
      payment_id: field('paymentId'),
      in_ledger: ({ isBooked }) => (isBooked ? 'yes' : 'no'),
      gross: amount('grossP'),
      fee: amount('feeP'),
      gst_on_fee: amount('taxP'),
      net: amount('netP'),
    },
  },

  'courier-cash.csv': {
    rows: ({ period }) => sql`
      select c.*, number from cash_collections c join order_summaries o on o.id = c.order_id
      where ${period.holds('collected_at')} order by lower(courier), collected_at, o.id`,
    columns: {
      courier: field('courier'),
      date: dayOf('collectedAt'),
      order: field('number'),
      tracking_number: field('trackingNumber'),
      collected: amount('amountP'),
    },
  },
};
