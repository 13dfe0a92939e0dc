import { sql } from '../../../platform/database/index.js';
import { joinDeal, productColumns } from '../../catalogue/index.js';
import { NUMBERS } from './matches.js';

export const PAGE_SIZE = 20;
export const MAX_BRANDS = 40;

// The best variant stands for its group, which is counted under the traits of them all.
const groupsOf = matches => sql`
  found as (
    select max(key) as key, min(shelf) as shelf, min(brand) as brand, bit_or(traits) as traits
    from (${matches} offset 0) matches group by group_id)`;

const counts = sql`(
  select json_build_object(
    'edition', (select edition from search_edition),
    'total', coalesce(sum(products), 0),
    'kinds', coalesce(json_agg(array[shelf, traits, products]), '[]'),
    'brands', array(
      select json_build_array(brand, count(*)) from found where brand <> ''
      group by brand order by count(*) desc, brand limit ${sql.lit(MAX_BRANDS)}))
  from (
    select shelf, traits, count(*) as products from found group by shelf, traits) kinds)`;

const listing = (ctx, { userId, page }, size) => sql`
  select page.key, product.*
  from (
    select key from found order by key desc
    limit ${sql.lit(size)} offset (select ${(page - 1) * size}::integer)) page,
  lateral (
    select ${productColumns}, (select count(*) from products where group_id = p.group_id) as variant_count
    from product_listings p ${joinDeal(ctx, userId)}
    where p.id = (select product_id from search_entries where no = (abs(page.key) % ${NUMBERS})::integer)
    offset 0) product`;

export const readItems = (ctx, search, matches, size = PAGE_SIZE) =>
  ctx.db
    .many`with ${groupsOf(matches)} ${listing(ctx, search, size)} order by key desc`;

export async function readCounts({ db }, { vocabulary }, matches) {
  const row =
    await db.one`with ${groupsOf(matches)} select ${counts} as counts`;
  vocabulary.sawEdition(row.counts.edition);
  return row.counts;
}

/** A page of `matches` and the counts over all of them, in one round trip. */
export async function readResults(ctx, search, matches) {
  const rows = await ctx.db.many`
    with ${groupsOf(matches)}
    select case when row_number() over (order by key desc) = 1 then ${counts} end as counts, listed.*
    from (select) always left join (${listing(ctx, search, PAGE_SIZE)}) listed on true
    order by key desc`;
  search.vocabulary.sawEdition(rows[0].counts.edition);
  return { ...rows[0].counts, items: rows[0].id ? rows : [] };
}
