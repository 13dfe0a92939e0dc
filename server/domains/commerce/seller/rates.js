/**
 * A product's or an order line's rate, or null. `potli serve` has no ASSUMED_GST_RATE_BP among
 * its settings, so a real shop never guesses.
 */
export const gstRateOf = ({ settings }, { gstRateBp }) =>
  gstRateBp ?? settings.ASSUMED_GST_RATE_BP ?? null;

export const lacksGstRate = (ctx, product) =>
  Boolean(ctx.settings.SELLER_GSTIN) && gstRateOf(ctx, product) === null;
