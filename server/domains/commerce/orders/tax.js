import { invoiceLines, supplyOf, totalOf } from '../../../../rules/gst.js';
import { stateNamed } from '../../../../rules/states.js';
import { gstRateOf, sellerOf } from '../seller/index.js';

/** The tax that the invoice will show inside the `totals` of a cart or an order. */
export function gstIn(ctx, totals, { buyerGstin, address } = totals) {
  const { taxes } = supplyOf({
    sellerGstin: sellerOf(ctx).gstin,
    buyerGstin,
    deliveryState: stateNamed(address?.state),
  });
  const lines = totals.lines.map(line => {
    const goods = line.product ?? line;
    return { ...line, hsn: goods.hsn, gstRateBp: gstRateOf(ctx, goods) ?? 0 };
  });
  const total = totalOf(invoiceLines({ ...totals, lines }, taxes));
  return total.amountP - total.taxableP;
}
