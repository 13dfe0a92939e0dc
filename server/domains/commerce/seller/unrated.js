import { lacksGstRate } from './rates.js';

const NAMED = 20;

/** How many products cannot be sold for want of a GST rate, and the first of them. */
export async function listUnratedProducts(ctx) {
  if (!lacksGstRate(ctx, { gstRateBp: null })) {
    return { items: [], total: 0 };
  }
  const items = await ctx.db.many`
    with unrated as not materialized (
      select id, sku from product_listings where gst_rate_bp is null and status = 'active')
    select id, sku, (select count(*) from unrated) as total from unrated order by sku limit ${NAMED}`;
  return { items, total: items[0]?.total ?? 0 };
}

export async function warnOfUnratedProducts(ctx) {
  const { items, total } = await listUnratedProducts(ctx);
  if (total > 0) {
    ctx.log.warn(
      { total, skus: items.map(({ sku }) => sku) },
      'products with no GST rate are not on sale; import a gst_rate for each',
    );
  }
}
