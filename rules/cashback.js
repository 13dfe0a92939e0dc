import { rupees, sumOf } from './money.js';
import { netOf } from './orderPricing.js';

export const CASHBACK_TIERS = [
  { fromP: rupees(1_000), percent: 5 },
  { fromP: rupees(2_000), percent: 10 },
  { fromP: rupees(3_000), percent: 15 },
];

/** What is paid for the groceries, after their share of any coupon. */
export const groceryTotal = lines =>
  sumOf(lines, line => (line.isGrocery ? netOf(line) : 0));

const cashbackPercent = groceryP =>
  CASHBACK_TIERS.filter(tier => tier.fromP <= groceryP).pop()?.percent ?? 0;

/** The tier's rate on the whole of the groceries, rounded down to the paisa. */
export const cashbackFor = groceryP =>
  Math.floor((groceryP * cashbackPercent(groceryP)) / 100);

/** `{percent, missingP}`, or null at the top tier. */
export function nextCashbackTier(groceryP) {
  const next = CASHBACK_TIERS.find(tier => tier.fromP > groceryP);
  return next
    ? { percent: next.percent, missingP: next.fromP - groceryP }
    : null;
}
