import { GST_RATES_BP, HSN } from '../../../../../rules/products.js';
import { refuse } from '../problems.js';
import { meansNothing } from './text.js';

const UNTAXED = /^(gst[ _-]?)?(exempt|nil|zero|non[ -]?(gst|taxable))/i;

/** Reads `18`, `0.18`, `GST@18%` or `GST_18` as 1800. `share` is 2 for a CGST, which is half the rate. */
export function readGstRate(text, share = 1) {
  if (meansNothing(text) || UNTAXED.test(text)) {
    return meansNothing(text) ? undefined : 0;
  }
  const [written] = /\d*[.,]?\d+(e[+-]\d+)?/i.exec(text.slice(0, 40)) ?? [];
  const percent = Number(written?.replace(',', '.')) * share;
  const readings = text.includes('%') ? [100] : [100, 10_000];
  return (
    readings
      .map(scale => Math.round(percent * scale))
      .find(rateBp => GST_RATES_BP.includes(rateBp)) ??
    refuse('is not a GST rate')
  );
}

export function readHsn(text) {
  const digits = text.replace(/\.0$|[ .,]/g, '');
  if (meansNothing(text) || digits === '0') {
    return undefined;
  }
  // A spreadsheet drops the 0 of 0401, milk.
  const hsn = digits.length % 2 ? `0${digits}` : digits;
  return HSN.test(hsn) ? hsn : refuse('is not an HSN of 4, 6 or 8 digits');
}
