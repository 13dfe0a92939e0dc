import { announceChange } from './changeLog.js';

/** Says whether a product needs a GST rate to be on sale, and tells search of those that this changes. */
export const setNeedsGstRate = (ctx, isNeeded) =>
  ctx.db.transaction(async () => {
    const isChanged = await ctx.db.run`
      update listing_rules set needs_gst_rate = ${isNeeded} where needs_gst_rate <> ${isNeeded}`;
    if (isChanged) {
      await ctx.db.run`
        insert into product_changes (product_id) select id from products_lacking_gst_rate`;
      announceChange(ctx);
    }
  });
