import { cashbackFor, groceryTotal } from './cashback.js';
import { sumOf } from './money.js';

// These read an order's `lines` (each with `returnedQty`), its `deliveryFeeP`, and what has moved:
// `paidP`, `refundedP`, `cashbackCreditedP` and `cashbackTakenBackP`. Cashback never leaves the
// wallet, where it may have been spent. It is taken back by making a refund smaller.

export const keptQty = line => line.qty - line.returnedQty;

/** Refunds and the cashback in the wallet together never pass what was paid. */
const roomToRefund = order =>
  order.paidP - order.refundedP - order.cashbackCreditedP;

function excessCashback(order, qtyKeptOf) {
  const kept = order.lines.map(line => ({ ...line, qty: qtyKeptOf(line) }));
  const heldP = order.cashbackCreditedP - order.cashbackTakenBackP;
  return Math.max(heldP - cashbackFor(groceryTotal(kept)), 0);
}

/** Cashback that an earlier refund was too small to cover. It comes off the next one. */
export const cashbackOwed = order => excessCashback(order, keptQty);

/** What comes back for `returning`, a list of `{productId, qty}`, and how that is made up. */
export function returnRefund(order, returning) {
  const qtyOf = line =>
    returning.find(({ productId }) => productId === line.productId)?.qty ?? 0;
  const qtyLeftOf = line => keptQty(line) - qtyOf(line);

  const goodsP = sumOf(order.lines, line => line.priceP * qtyOf(line));
  const deliveryFeeP =
    sumOf(order.lines, qtyLeftOf) === 0 ? order.deliveryFeeP : 0;
  const cashbackP = Math.min(
    goodsP + deliveryFeeP,
    excessCashback(order, qtyLeftOf),
  );
  const dueP = goodsP + deliveryFeeP - cashbackP;
  const refundP = Math.min(dueP, roomToRefund(order));
  return {
    goodsP,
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

/** The order's cashback, or less if the guarantee has already paid back most of it. */
export const cashbackAtDelivery = order =>
  Math.min(order.cashbackP, order.totalP - order.refundedP);

/** How much of a refund goes to the wallet: its own part first, and all that did not come through the bank. */
export const walletShareOfRefund = ({ method, walletP, refundedP }, amountP) =>
  ['cod', 'store'].includes(method)
    ? amountP
    : Math.min(amountP, Math.max(walletP - refundedP, 0));
