import { inNaturalOrder, nearestVariants } from '../../../../rules/variants.js';
import { found } from '../../../platform/errors.js';
import { dealsOfProduct } from '../deals/forStaff.js';
import { stockCounts } from '../stock/shelf.js';
import { listingsOf } from './finding.js';
import { VARIANTS_ON_A_PAGE } from './page.js';

const FORMER_PRICES_SHOWN = 10;

async function otherVariants(ctx, { id, groupId }) {
  const all = await ctx.db.many`
    select id, options from products where group_id = ${groupId} order by id`;
  const ids = inNaturalOrder(nearestVariants(all, id, VARIANTS_ON_A_PAGE))
    .map(variant => variant.id)
    .filter(other => other !== id);
  return { variants: await listingsOf(ctx, ids), variantCount: all.length };
}

export async function productForStaff(ctx, id) {
  const { db } = ctx;
  const product = found(
    await db.one`
      select p.*, unshipped from product_listings p join (${await stockCounts(ctx)}) counts on product_id = id
      where id = ${id}`,
    'product',
  );
  return {
    ...product,
    ...(await otherVariants(ctx, product)),
    deals: await dealsOfProduct(ctx, id),
    formerPrices: await db.many`
      select price_p, ended_at from price_history where product_id = ${id}
      order by ended_at desc limit ${FORMER_PRICES_SHOWN}`,
    asOf: ctx.clock.now(),
  };
}
