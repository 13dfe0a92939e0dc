import { istDay } from '../../../../rules/time.js';
import { guardText, verbatim } from '../../../platform/tables/index.js';
import { amount, blank, field, fixed, placeOfSupply, rate } from './cells.js';
import { byDocument, byHsn, bySeries, byState, exempted } from './gstr1Rows.js';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const NATURES = {
  invoice: 'Invoices for outward supply',
  creditNote: 'Credit Note',
};

function date({ issuedAt }) {
  const [year, month, day] = istDay(issuedAt).split('-');
  return `${day}-${MONTHS[month - 1]}-${year}`;
}

// The tool takes only plain ASCII, and would read a guarding apostrophe as part of the name.
const isPlain = name => /^[ -~]{1,99}$/.test(name) && guardText(name) === name;

const RECEIVER = {
  'GSTIN/UIN of Recipient': field('buyerGstin'),
  'Receiver Name': ({ buyerName }) =>
    buyerName && isPlain(buyerName) ? buyerName : '',
};

const PLACE = { 'Place Of Supply': placeOfSupply };

const INVOICE = {
  'Invoice Number': field('number'),
  'Invoice date': date,
  'Invoice Value': amount('documentP'),
  ...PLACE,
};

const NOTE = {
  'Note Number': field('number'),
  'Note Date': date,
  'Note Type': fixed('C'),
  ...PLACE,
};

const FULL_RATE = { 'Applicable % of Tax Rate': blank };
const NO_MARKETPLACE = { 'E-Commerce GSTIN': blank };
const TAXABLE = { 'Taxable Value': amount('taxableP'), 'Cess Amount': blank };
const CREDITED = {
  'Note Value': amount('documentP'),
  ...FULL_RATE,
  Rate: rate,
  ...TAXABLE,
};

const HSN_COLUMNS = {
  HSN: ({ hsn }) => (/^\d+$/.test(hsn) ? verbatim(hsn) : hsn),
  Description: blank,
  UQC: fixed('NOS-NUMBERS'),
  'Total Quantity': field('qty'),
  'Total Value': amount('amountP'),
  'Taxable Value': amount('taxableP'),
  'Integrated Tax Amount': amount('igstP'),
  'Central Tax Amount': amount('cgstP'),
  'State/UT Tax Amount': amount('stateTaxP'),
  'Cess Amount': fixed('0.00'),
  Rate: rate,
};

/** The names, headers and their order are those of the GST portal's offline tool. */
export const GSTR1_FILES = {
  'b2b,sez,de.csv': {
    rows: byDocument('b2b'),
    columns: {
      ...RECEIVER,
      ...INVOICE,
      'Reverse Charge': fixed('N'),
      ...FULL_RATE,
      'Invoice Type': fixed('Regular B2B'),
      ...NO_MARKETPLACE,
      Rate: rate,
      ...TAXABLE,
    },
  },
  'b2cl.csv': {
    rows: byDocument('b2cl'),
    columns: {
      ...INVOICE,
      ...FULL_RATE,
      Rate: rate,
      ...TAXABLE,
      ...NO_MARKETPLACE,
    },
  },
  'b2cs.csv': {
    rows: byState,
    columns: {
      Type: fixed('OE'),
      ...PLACE,
      Rate: rate,
      ...FULL_RATE,
      ...TAXABLE,
      ...NO_MARKETPLACE,
    },
  },
  'cdnr.csv': {
    rows: byDocument('cdnr'),
    columns: {
      ...RECEIVER,
      ...NOTE,
      'Reverse Charge': fixed('N'),
      'Note Supply Type': fixed('Regular B2B'),
      ...CREDITED,
    },
  },
  'cdnur.csv': {
    rows: byDocument('cdnur'),
    columns: { 'UR Type': fixed('B2CL'), ...NOTE, ...CREDITED },
  },
  'exemp.csv': {
    rows: exempted,
    columns: {
      Description: field('description'),
      'Nil Rated Supplies': fixed('0.00'),
      'Exempted(other than nil rated/non GST supply)': amount('exemptedP'),
      'Non-GST Supplies': fixed('0.00'),
    },
  },
  'hsn(b2b).csv': { rows: byHsn({ isRegistered: true }), columns: HSN_COLUMNS },
  'hsn(b2c).csv': {
    rows: byHsn({ isRegistered: false }),
    columns: HSN_COLUMNS,
  },
  'docs.csv': {
    rows: bySeries,
    columns: {
      'Nature of Document': ({ kind }) => NATURES[kind],
      'Sr. No. From': field('firstNumber'),
      'Sr. No. To': field('lastNumber'),
      'Total Number': field('issued'),
      Cancelled: fixed(0),
    },
  },
};
