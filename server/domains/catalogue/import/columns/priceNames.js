import { anyWord } from './names.js';

/** What is the merchant's own business, and neither a selling price nor for shoppers to see. */
export const PRIVATE =
  anyWord(`cost*, purc*, pur, buy*, wholesale*, dealer*, distributor*, suppl*, vendor*,
  procure*, factory, inward, moving, landing*, landed, trade*, margin, profit, commission, settlement, cp, pp, ptr, pts,
  p ?rate, p price`);

/** Words that show a price or a count to be some other one than today's. */
export const NOT_THE_PRESENT =
  anyWord(`benchmark*, min, minimum*, minimal, lowest, last, previous, avg, average,
  opening, op, forecast*`);

/** Words for a figure that is to replace the one beside it. */
export const REVISED = anyWord('new, revised, updated');

const NOT_A_SELLING_PRICE =
  anyWord(`gst, igst, cgst, sgst, tax, vat, cess, duty, conversion, exchange,
  foreign, usd, eur, gbp, aed, cad, aud, international, currency, shipping, delivery, freight,
  date, from, to, start*, end*, type, view, display, show, hide, rule, upcoming, effective, measure, extra,
  business, b 2 b, bulk, quantity, qty, tier, progressive, member*, group, case, box, carton, map, max, maximum,
  return*, transfer, valuation, value, total, competitor*, recommended, suggested, percent, off, at price`);

const MRP = /\bmrp\b|^mrp|एमआरपी|max(imum)? ?retail/;
const COMPARED =
  /compare ?(at|to|price)|strike|\b(msrp|rrp)\b(?!.* type)|(suggested|recommended) retail/;

/** The kinds of selling price, by words in a column's name. */
const KINDS = Object.entries({
  offer:
    /^offer$|(\bsale|offer|discount(ed)?|special|deal|promo(tional)?) ?(selling)? ?price|(offer|special) ?rate/,
  list: /^retail$|(regular|original|actual|list|retail|market|marked|old) ?(price|rate)/,
  selling:
    /^(sp|selling)$|\b(selling|sell|sales?|s|our|your|listing|final|current|net) ?(price|rate)/,
  plain:
    /^((product|item|variant|unit|standard) ?)*(price|rate)( per (unit|piece))?$|^(बिक्री |विक्रय )?(कीमत|मूल्य|दाम|दर|रेट)$/,
  other: /price|\brate\b/,
});

/** `offer`, `selling`, `plain`, `other`, `list`, `compared` or `mrp`, or nothing if it is no selling price. */
export function priceKindOf(words) {
  if (PRIVATE.test(words) || NOT_THE_PRESENT.test(words)) {
    return undefined;
  }
  const rest = words.replace(MRP, '').replace(COMPARED, '');
  if (NOT_A_SELLING_PRICE.test(rest)) {
    return undefined;
  }
  if (rest !== words) {
    return MRP.test(words) ? 'mrp' : 'compared';
  }
  return KINDS.find(([, pattern]) => pattern.test(words))?.[0];
}
