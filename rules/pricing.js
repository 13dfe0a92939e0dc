import { MINUTE_S } from './time.js';

export const GROCERY_DISCOUNT_CAP_PERCENT = 35;

export const MEMBERS_HEAD_START_S = 30 * MINUTE_S;

/** The least that a grocery may be sold for. Rounded up, so the discount never passes the cap. */
export const lowestGroceryPriceP = mrpP =>
  Math.ceil((mrpP * (100 - GROCERY_DISCOUNT_CAP_PERCENT)) / 100);
