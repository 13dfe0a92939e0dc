import { formatRupees } from '../../rules/index.js';
import {
  GROCERY_DISCOUNT_CAP_PERCENT,
  lowestGroceryPriceP,
} from '../../rules/pricing.js';
import { badField } from '../platform/errors.js';

export function checkGroceryCap({ isGrocery, mrpP }, priceP) {
  if (isGrocery && priceP < lowestGroceryPriceP(mrpP)) {
    const lowest = formatRupees(lowestGroceryPriceP(mrpP));
    throw badField(
      'priceP',
      'belowGroceryCap',
      `Groceries are at most ${GROCERY_DISCOUNT_CAP_PERCENT}% off, so the price must be ${lowest} or more.`,
    );
  }
}
