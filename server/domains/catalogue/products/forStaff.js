import { inNaturalOrder, nearestVariants } from '../../../../rules/variants.js';
import { sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';
import { dealsOfProduct } from '../deals/forStaff.js';
import { stockCounts } from '../stock/shelf.js';
import { VARIANTS_ON_A_PAGE } from './page.js';

const FORMER_PRICES_SHOWN = 10;
const LAST_CHARACTER = '\u{10ffff}';

const skuStartsWith = start => sql`
  lower(sku) collate "C" between lower(${start}) and lower(${start}) || ${LAST_CHARACTER}`;

const inOrderOf = ({ db }, ids) => db.many`
  select p.* from unnest(${ids}::uuid[]) with ordinality as listed (id, place)
  join product_listings p using (id) order by place`;

/** The latest products, or those whose SKU starts with `q`, or else what `search(q)` finds for shoppers. */
export async function findProductsForStaff(ctx, search, query) {
  const q = query.q?.trim();
  const rows = await ctx.db.many`
    select * from product_listings where ${q ? skuStartsWith(q) : sql`true`} and id < ${startAfter(query)}
    order by id desc limit ${PAGE_ROWS}`;
  if (rows.length > 0 || !q || query.cursor) {
    return pageOf(rows);
  }
  const ids = (await search(q)).map(({ id }) => id);
  return pageOf(await inOrderOf(ctx, ids));
}

async function otherVariants(ctx, { id, groupId }) {
  const all = await ctx.db.many`
    select id, options from products where group_id = ${groupId} order by id`;
  const ids = inNaturalOrder(nearestVariants(all, id, VARIANTS_ON_A_PAGE))
    .map(variant => variant.id)
    .filter(other => other !== id);
  return { variants: await inOrderOf(ctx, ids), variantCount: all.length };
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
