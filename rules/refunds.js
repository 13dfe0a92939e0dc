import { cashbackFor, groceryTotal } from './cashback.js';
import { sumOf } from './money.js';
import { orderTotals, unitsOf } from './orderPricing.js';

// These read an order's `lines` (each with `returnedQty` and `guaranteedQty`), its `deliveryFeeP`,
// and what has moved: `paidP`, `refundedP`, `cashbackCreditedP` and `cashbackTakenBackP`. Cashback
// never leaves the wallet, where it may have been spent. It is taken back by making a refund smaller.

/** How many of a line's units are named in `units`, a list of `{productId, qty}`. */
export const qtyIn = (units, { productId }) =>
  sumOf(units, named => (named.productId === productId ? named.qty : 0));

const refundedQty = ({ returnedQty, guaranteedQty = 0 }) =>
  returnedQty + guaranteedQty;

export const keptQty = line => line.qty - refundedQty(line);

/** The lines that the shopper has had no refund for, once `leaving` have gone too. */
const keptLines = (order, leaving = []) =>
  order.lines
    .map(line =>
      unitsOf(line, refundedQty(line) + qtyIn(leaving, line), line.qty),
    )
    .filter(line => line.qty > 0);

/** Refunds and the cashback in the wallet together never pass what was paid. */
const roomToRefund = order =>
  order.paidP - order.refundedP - order.cashbackCreditedP;

function excessCashback(order, kept) {
  const heldP = order.cashbackCreditedP - order.cashbackTakenBackP;
  return Math.max(heldP - cashbackFor(groceryTotal(kept)), 0);
}

/** Cashback that an earlier refund was too small to cover. It comes off the next one. */
export const cashbackOwed = order => excessCashback(order, keptLines(order));

/** What the guarantee has paid back on goods that are still kept. It comes off the next refund. */
export function goodwillOutstanding(order) {
  const kept = keptLines(order);
  if (order.paidP === 0 || kept.length === 0) {
    return 0;
  }
  const stillPaidP = order.paidP - order.refundedP - order.cashbackTakenBackP;
  return Math.max(orderTotals(kept, order.deliveryFeeP).totalP - stillPaidP, 0);
}

/** What comes back for `units` of an order that has shipped, and how that is made up. */
export function returnRefund(order, units) {
  const kept = keptLines(order, units);
  const leaving = order.lines.map(line =>
    unitsOf(line, refundedQty(line), refundedQty(line) + qtyIn(units, line)),
  );
  const { subtotalP, couponP, deliveryFeeP, totalP } = orderTotals(
    leaving,
    kept.length === 0 ? order.deliveryFeeP : 0,
  );
  const cashbackP = Math.min(totalP, excessCashback(order, kept));
  const dueP = totalP - cashbackP;
  const refundP = Math.min(
    Math.max(dueP - goodwillOutstanding(order), 0),
    roomToRefund(order),
  );
  return {
    goodsP: subtotalP,
    couponP,
    deliveryFeeP,
    cashbackP,
    alreadyRefundedP: dueP - refundP,
    refundP,
  };
}

/** The most that staff may grant under the guarantee. */
export const guaranteeLimit = order =>
  roomToRefund(order) > 0 ? roomToRefund(order) + cashbackOwed(order) : 0;

export function guaranteeRefund(order, amountP) {
  const cashbackP = Math.min(amountP, cashbackOwed(order));
  return { cashbackP, refundP: amountP - cashbackP };
}

/** The cashback on what arrives, or less if the guarantee has already paid back most of the order. */
export const cashbackAtDelivery = order =>
  Math.min(
    cashbackFor(groceryTotal(keptLines(order))),
    (order.paidP || order.totalP) - order.refundedP,
  );

/** How much of a refund goes to the wallet: its own part first, and all that did not come through the bank. */
export const walletShareOfRefund = ({ method, walletP, refundedP }, amountP) =>
  ['cod', 'store'].includes(method)
    ? amountP
    : Math.min(amountP, Math.max(walletP - refundedP, 0));
