import {
  dropIncomplete,
  matchBarcodes,
  matchSkus,
  reviewRenames,
} from './identity.js';
import { addUpLots } from './lots.js';
import { foreseeOutcome } from './outcome.js';
import {
  capGroceryDiscounts,
  doubtSurprisingPrices,
  dropMrpsBelowPrice,
} from './prices.js';
import { foldRepeats, separateCrowds, separateLookalikes } from './repeats.js';
import { reviewCounts, warnOfMissingStock } from './stock.js';

const STEPS = [
  matchSkus,
  matchBarcodes,
  addUpLots,
  foldRepeats,
  dropIncomplete,
  dropMrpsBelowPrice,
  separateLookalikes,
  separateCrowds,
  reviewRenames,
  doubtSurprisingPrices,
  capGroceryDiscounts,
  reviewCounts,
  warnOfMissingStock,
];

/** Leaves in `incoming` only what can be merged, and gives what merging it would do. */
export async function reviewStaged(ctx, findings, options) {
  // Every cursor here is read to its end.
  await ctx.db.run`set local cursor_tuple_fraction = 1`;
  for (const step of STEPS) {
    await step(ctx, findings, options);
  }
  return foreseeOutcome(ctx);
}
