import { rupees, sumOf } from './money.js';
import { lowestGroceryPriceP } from './pricing.js';

// The cart, the order, its invoice and every refund take their amounts from here.
// A line is `{priceP, qty}`, and `couponP` once a coupon has been spread over it.

export const LEAST_TO_PAY_P = rupees(1);

export const grossOf = line => line.priceP * line.qty;

/** What the shopper pays for a line's goods. */
export const netOf = line => grossOf(line) - (line.couponP ?? 0);

/** What the first `qty` units of a line cost. Rounded down, so that the last unit settles the rest. */
export const netOfUnits = (line, qty) =>
  Number((BigInt(netOf(line)) * BigInt(qty)) / BigInt(line.qty));

/** A line's units after the first `from`, up to the `to`th, as a line with their share of the coupon. */
export function unitsOf(line, from, to) {
  const netP = netOfUnits(line, to) - netOfUnits(line, from);
  const qty = to - from;
  return { ...line, qty, couponP: line.priceP * qty - netP };
}

/** Shares out `amountP` by weight. Spare paise go to the largest remainders, and a tie to the earlier share. */
export function spread(amountP, weights) {
  if (amountP === 0) {
    return weights.map(() => 0);
  }
  const whole = BigInt(sumOf(weights, weight => weight));
  const shares = weights.map((weight, place) => {
    const exact = BigInt(amountP) * BigInt(weight);
    return {
      place,
      paise: Number(exact / whole),
      remainder: Number(exact % whole),
    };
  });
  const spareP = amountP - sumOf(shares, share => share.paise);
  const neediest = [...shares].sort(
    (a, b) => b.remainder - a.remainder || a.place - b.place,
  );
  for (const share of neediest.slice(0, spareP)) {
    share.paise += 1;
  }
  return shares.map(share => share.paise);
}

const roomForCoupon = line =>
  line.isGrocery
    ? Math.max(line.priceP - lowestGroceryPriceP(line.mrpP), 0) * line.qty
    : grossOf(line);

/**
 * Gives each line `bearsCoupon` and its `couponP`. The goods still cost at least ₹1.00, and a
 * grocery takes only what fits under the discount cap, so the shares may come to less than `amountP`.
 */
export function spreadCoupon(lines, { amountP, appliesTo = () => true }) {
  const weights = lines.map(line => (appliesTo(line) ? grossOf(line) : 0));
  const usableP = Math.min(
    amountP,
    sumOf(weights, weight => weight),
    Math.max(sumOf(lines, grossOf) - LEAST_TO_PAY_P, 0),
  );
  const shares = spread(usableP, weights);
  return lines.map((line, place) => ({
    ...line,
    bearsCoupon: weights[place] > 0,
    couponP: Math.min(shares[place], roomForCoupon(line)),
  }));
}

/** Gives each line `deliveryP`, its share of the fee, and `amountP`, all that is paid for it. */
export function spreadDeliveryFee(lines, deliveryFeeP) {
  const shares = spread(deliveryFeeP, lines.map(grossOf));
  return lines.map((line, place) => ({
    ...line,
    deliveryP: shares[place],
    amountP: netOf(line) + shares[place],
  }));
}

export function orderTotals(lines, deliveryFeeP) {
  const subtotalP = sumOf(lines, grossOf);
  const netP = sumOf(lines, netOf);
  return {
    subtotalP,
    couponP: subtotalP - netP,
    deliveryFeeP,
    totalP: netP + deliveryFeeP,
  };
}
