import { stateOfGstin } from './gstin.js';
import { rupees, sumOf } from './money.js';
import {
  netOf,
  netOfUnits,
  spreadDeliveryFee,
  unitsOf,
} from './orderPricing.js';

// Prices include tax. Rates are in hundredths of a per cent: 1800 is 18%.

const TERRITORIES_WITHOUT_LEGISLATURE = ['04', '26', '31', '35', '38'];

const CLOTHES_LINEN_AND_SHOES = /^(?!63053[23]|6309|6310)(6[123]|640[1-5])/;
// ₹2,500 with its 5%.
const LOWER_RATE_UP_TO_P = rupees(2_625);

/** Each way of taxing a sale, with the taxes that share the rate equally. */
export const TAX_PARTS = {
  'CGST+SGST': ['cgstP', 'sgstP'],
  'CGST+UTGST': ['cgstP', 'utgstP'],
  IGST: ['igstP'],
  none: [],
};

const NO_TAX = { cgstP: 0, sgstP: 0, utgstP: 0, igstP: 0 };
const AMOUNTS = ['amountP', 'taxableP', ...Object.keys(NO_TAX)];

const amountsBy = amountOf =>
  Object.fromEntries(AMOUNTS.map(name => [name, amountOf(name)]));

/** Takes two state codes. A seller who is not registered has none. */
export function taxesBetween(sellerState, placeOfSupply) {
  if (!sellerState) {
    return 'none';
  }
  if (sellerState !== placeOfSupply) {
    return 'IGST';
  }
  return TERRITORIES_WITHOUT_LEGISLATURE.includes(sellerState)
    ? 'CGST+UTGST'
    : 'CGST+SGST';
}

/** A sale's `placeOfSupply` and `taxes`. A business is supplied in the state of its GSTIN, wherever the goods go. */
export function supplyOf({ sellerGstin, buyerGstin, deliveryState }) {
  const sellerState = sellerGstin && stateOfGstin(sellerGstin).code;
  const buyerState = buyerGstin ? stateOfGstin(buyerGstin) : deliveryState;
  const placeOfSupply = buyerState?.code ?? sellerState;
  return { placeOfSupply, taxes: taxesBetween(sellerState, placeOfSupply) };
}

function rateCharged({ hsn, gstRateBp, amountP, qty }, taxes) {
  if (taxes === 'none') {
    return 0;
  }
  if (CLOTHES_LINEN_AND_SHOES.test(hsn ?? '')) {
    return amountP <= LOWER_RATE_UP_TO_P * qty ? 500 : 1800;
  }
  return gstRateBp;
}

/** Rule 35 of the CGST Rules: each tax is rounded half up, and the taxable value is the rest. */
export function splitTax(amountP, rateBp, taxes) {
  const parts = TAX_PARTS[taxes];
  const split = { amountP, taxableP: amountP, ...NO_TAX };
  for (const part of parts) {
    const divisor = (10_000 + rateBp) * parts.length;
    const doubled = BigInt(amountP) * BigInt(rateBp * 2);
    split[part] = Number((doubled + BigInt(divisor)) / BigInt(divisor * 2));
    split.taxableP -= split[part];
  }
  return split;
}

export const totalOf = lines =>
  amountsBy(name => sumOf(lines, line => line[name]));

/** An order's lines as its invoice shows them. Delivery bears the rate of the goods. */
export const invoiceLines = ({ lines, deliveryFeeP }, taxes) =>
  spreadDeliveryFee(lines, deliveryFeeP).map(line => {
    const rateBp = rateCharged(line, taxes);
    return { ...line, rateBp, ...splitTax(line.amountP, rateBp, taxes) };
  });

/** The documents that those lines need, each `{title, lines}`. Only a consumer's may mix taxed and untaxed goods. */
export function invoicesFor(lines, { taxes, buyerGstin }) {
  if (taxes === 'none') {
    return [{ title: 'Bill', lines }];
  }
  const documents = [
    { title: 'Tax invoice', lines: lines.filter(line => line.rateBp > 0) },
    { title: 'Bill of supply', lines: lines.filter(line => line.rateBp === 0) },
  ].filter(document => document.lines.length > 0);
  return documents.length > 1 && !buyerGstin
    ? [{ title: 'Invoice-cum-bill of supply', lines }]
    : documents;
}

function runningCredits(lines, qtyBackOf) {
  const isAllBack = lines.every(line => qtyBackOf(line) === line.qty);
  return lines.map(line =>
    isAllBack ? line.amountP : netOfUnits(line, qtyBackOf(line)),
  );
}

/**
 * What a credit note holds when `qtyOf(line)` more units come back. It takes all of an order's
 * invoice lines, each with its `creditedQty`. A note is the difference between two running
 * credits, so an order's notes undo its invoice exactly.
 */
export function creditNoteLines(lines, qtyOf, taxes) {
  const before = runningCredits(lines, line => line.creditedQty);
  const after = runningCredits(lines, line => line.creditedQty + qtyOf(line));
  return lines
    .map((line, place) => {
      const old = splitTax(before[place], line.rateBp, taxes);
      const now = splitTax(after[place], line.rateBp, taxes);
      const amounts = amountsBy(name => now[name] - old[name]);
      const { creditedQty } = line;
      const back = unitsOf(line, creditedQty, creditedQty + qtyOf(line));
      return { ...back, ...amounts, deliveryP: amounts.amountP - netOf(back) };
    })
    .filter(line => line.qty > 0 || line.amountP > 0);
}
