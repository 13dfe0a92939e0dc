import { setNeedsGstRate } from '../../catalogue/index.js';
import { lacksGstRate } from './rates.js';

const NAMED = 20;

const needsRates = ctx => lacksGstRate(ctx, { gstRateBp: null });

/** How many products cannot be sold for want of a GST rate, and the first of them. */
export async function listUnratedProducts(ctx) {
  if (!needsRates(ctx)) {
    return { items: [], total: 0 };
  }
  const items = await ctx.db.many`
    select id, sku, (select count(*) from products_lacking_gst_rate) as total
    from products_lacking_gst_rate order by sku limit ${NAMED}`;
  return { items, total: items[0]?.total ?? 0 };
}

/** Keeps those products from shoppers, and names them in the log. */
export async function holdBackUnratedProducts(ctx) {
  await ctx.db.inLane('bulk', () => setNeedsGstRate(ctx, needsRates(ctx)));
  const { items, total } = await listUnratedProducts(ctx);
  if (total > 0) {
    ctx.log.warn(
      { total, skus: items.map(({ sku }) => sku) },
      'products with no GST rate are not on sale; import a gst_rate for each',
    );
  }
}
