import { conflict } from '../../../platform/errors.js';

/**
 * A product's or an order line's rate, or null. `potli serve` has no ASSUMED_GST_RATE_BP among
 * its settings, so a real shop never guesses.
 */
export const gstRateOf = ({ settings }, { gstRateBp }) =>
  gstRateBp ?? settings.ASSUMED_GST_RATE_BP ?? null;

export const lacksGstRate = (ctx, product) =>
  Boolean(ctx.settings.SELLER_GSTIN) && gstRateOf(ctx, product) === null;

/** A registered seller cannot invoice a product that has no rate, and so does not sell it. */
export function requireGstRates(ctx, products) {
  const unrated = products.filter(product => lacksGstRate(ctx, product));
  if (unrated.length > 0) {
    throw conflict('notOnSale', `${unrated[0].title} is not on sale yet.`, {
      productIds: unrated.map(product => product.id),
    });
  }
}
