import { formatRupees } from '../../../../rules/index.js';
import {
  GROCERY_DISCOUNT_CAP_PERCENT,
  lowestGroceryPriceP,
} from '../../../../rules/pricing.js';
import { sql } from '../../../platform/database/index.js';
import { badField } from '../../../platform/errors.js';

const LOWEST_PERCENT = sql.lit(100 - GROCERY_DISCOUNT_CAP_PERCENT);

/** `lowestGroceryPriceP`, in SQL. */
export const lowestGroceryPrice = mrpP =>
  sql`(${mrpP} * ${LOWEST_PERCENT} + 99) / 100`;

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

export function checkPrices(product) {
  if (product.priceP > product.mrpP) {
    throw badField('priceP', 'aboveMrp', 'The price cannot be above the MRP.');
  }
  checkGroceryCap(product, product.priceP);
}
