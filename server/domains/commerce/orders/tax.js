import { invoiceLines, taxesBetween, totalOf } from '../../../../rules/gst.js';
import { stateOfGstin } from '../../../../rules/gstin.js';
import { stateNamed } from '../../../../rules/states.js';
import { gstRateOf, sellerOf } from '../seller/index.js';

/** The tax that the invoice will show inside the `totals` of a cart or an order. */
export function gstIn(ctx, totals, { buyerGstin, address } = totals) {
  const { gstin } = sellerOf(ctx);
  const home = gstin && stateOfGstin(gstin).code;
  const placeOfSupply = buyerGstin
    ? stateOfGstin(buyerGstin)
    : stateNamed(address?.state);
  const lines = totals.lines.map(line => {
    const goods = line.product ?? line;
    return { ...line, hsn: goods.hsn, gstRateBp: gstRateOf(ctx, goods) ?? 0 };
  });
  const taxes = taxesBetween(home, placeOfSupply?.code ?? home);
  const total = totalOf(invoiceLines({ ...totals, lines }, taxes));
  return total.amountP - total.taxableP;
}
