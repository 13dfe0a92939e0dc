import { stringify } from 'csv-stringify/sync';

// A spreadsheet would run these as formulas, or turn them into numbers and lose digits.
const AT_RISK = /^'*([=+\-@＝＋－＠\t\r]|(0\d+|\d{12,}|\d+e\d+)$)/i;

export const guardText = text => (AT_RISK.test(text) ? `'${text}` : text);

export const unguardText = cell =>
  cell.startsWith("'") && AT_RISK.test(cell) ? cell.slice(1) : cell;

const VERBATIM = Symbol('verbatim');

/** Marks digits of our own that must be written as they are, such as the amount -12.50. */
export const verbatim = text => ({ [VERBATIM]: text });

const cellOf = value =>
  typeof value === 'number'
    ? value
    : (value?.[VERBATIM] ?? guardText(String(value ?? '')));

/** Rows as CSV text in which every text stays text. A number, such as -5, stays a number. */
export const csvLines = rows =>
  stringify(
    rows.map(row => row.map(cellOf)),
    // Some spreadsheets split on semicolons too, which would start a new, unguarded cell.
    { quoted_match: /[;\t\r]/ },
  );
