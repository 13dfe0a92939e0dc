import { idList, sql } from '../../../platform/database/index.js';
import { PAGE_ROWS, pageOf, startAfter } from '../../../platform/paging.js';

const LAST_CHARACTER = '\u{10ffff}';
const FOLDED_SKU = sql`lower(sku) collate "C"`;

/** The lists that staff can ask for by name. */
export const PRODUCT_LISTS = {
  withdrawn: sql`status = 'withdrawn'`,
  noCategory: sql`category = ''`,
  noHsn: sql`hsn is null`,
  noGstRate: sql`gst_rate_bp is null`,
};

const skuStartsWith = start =>
  sql`${FOLDED_SKU} between lower(${start}) and lower(${start}) || ${LAST_CHARACTER}`;

// Each word must start a word, so that "men" does not find "women".
const titleHas = q =>
  sql`brand || ' ' || title ~* all(${q
    .split(/\s+/)
    .map(
      word => `(^|[^a-z0-9])${word.replace(/[!-/:-@[-`{-~]/g, '\\$&')}`,
    )}::text[])`;

const isNarrowed = ({ show, category }) => Boolean(show ?? category);

/** The condition for being in a named list or a category and, within it, for having `q` in the SKU or title. */
export const productsMatching = ({ show, category, subcategory, q }) =>
  sql.join(
    [
      PRODUCT_LISTS[show] ?? sql`true`,
      category && sql`category = ${category}`,
      subcategory && sql`subcategory = ${subcategory}`,
      q?.trim() && sql`(${skuStartsWith(q.trim())} or ${titleHas(q.trim())})`,
    ].filter(Boolean),
    sql` and `,
  );

export const productsWithVariants = ids => sql`
  group_id in (select group_id from products where id = any(${idList(ids)}))`;

export const listingsOf = ({ db }, ids) => db.many`
  select p.* from unnest(${ids}::uuid[]) with ordinality as listed (id, place)
  join product_listings p using (id) order by place`;

function bySku({ db }, start, cursor) {
  const isLater = cursor
    ? sql`(${FOLDED_SKU}, id) > (select ${FOLDED_SKU}, id from products where id = ${cursor})`
    : sql`true`;
  return db.many`
    select * from product_listings where ${skuStartsWith(start)} and ${isLater}
    order by ${FOLDED_SKU}, id limit ${PAGE_ROWS}`;
}

/** In the whole catalogue, `q` is the start of a SKU, or else words for the shoppers' `search`. */
export async function findProductsForStaff(ctx, search, query) {
  const q = query.q?.trim();
  if (!q || isNarrowed(query)) {
    return pageOf(
      await ctx.db.many`
        select * from product_listings where id = any(array(
          select id from products where ${productsMatching(query)} and id < ${startAfter(query)}
          order by id desc limit ${PAGE_ROWS}))
        order by id desc`,
    );
  }
  const rows = await bySku(ctx, q, query.cursor);
  if (rows.length > 0 || query.cursor) {
    return pageOf(rows);
  }
  const ids = (await search(q)).map(({ id }) => id);
  return pageOf(await listingsOf(ctx, ids));
}
