import { cartTotals } from '@potli/rules/cart.js';
import { changesSince } from '@potli/rules/orderChanges.js';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { asSeen } from '../../utils/checkout';

/** The cart before checkout left out what is not in stock. */
function asWanted({ cart, shortLines }) {
  const inFull = cart.lines.filter(line =>
    shortLines.every(short => short.productId !== line.productId),
  );
  return asSeen(cartTotals([...inFull, ...shortLines], cart.isMember, cart));
}

function changesBetween(agreed, terms) {
  // A new address, day or fee is no news to a shopper who has just chosen it.
  const isSameChoice = agreed.choice === terms.choice;
  const isFromCart = !agreed.choice;
  const changes = changesSince(
    isSameChoice ? agreed : { lines: agreed.lines },
    terms,
  );
  const isSameCoupon = agreed.couponCode === terms.couponCode;
  if (
    isSameCoupon &&
    agreed.isCouponApplied &&
    !terms.isCouponApplied &&
    (isSameChoice || isFromCart)
  ) {
    return [...changes, { kind: 'coupon' }];
  }
  const costsMore =
    (isSameChoice || isFromCart) && terms.totalP > agreed.totalP;
  return changes.length === 0 && costsMore ? [{ kind: 'total' }] : changes;
}

/**
 * The `changes` in an order's `terms` that the shopper did not make, since what they had `seen` on
 * the screen before or last `agreed` to here. They stay until `accept()`.
 */
export function useChanges({ page, terms, seen }) {
  const [accepted, setAccepted] = useState(seen);
  if (!terms) {
    return { changes: [] };
  }
  const agreed = accepted ?? asWanted(page);
  const changes = changesBetween(agreed, terms);
  if (changes.length === 0 && replaceEqualDeep(accepted, terms) !== accepted) {
    setAccepted(terms);
  }
  return { agreed, changes, accept: () => setAccepted(terms) };
}
