import { joinDeal, productColumns } from '../catalogue/index.js';
import { sql } from '../platform/database/index.js';
import { NUMBERS } from './matches.js';

export const PAGE_SIZE = 20;
const MAX_BRANDS = 40;

const counts = sql`json_build_object(
  'edition', (select edition from search_edition),
  'entries', (select coalesce(sum(entries), 0) from kinds),
  'total', (select coalesce(sum(products), 0) from kinds),
  'kinds', (select coalesce(json_agg(array[shelf, traits, products]), '[]') from kinds),
  'brands', (
    select coalesce(json_agg(json_build_array(brand, products)), '[]') from (
      select brand, count(*) as products from found where brand <> ''
      group by brand order by products desc, brand limit ${sql.lit(
        MAX_BRANDS,
      )}) brands))`;

/**
 * In one round trip: a page of `matches`, with the best variant standing for each group, and
 * the counts over all of them.
 */
export async function readResults(ctx, { vocabulary, userId, page }, matches) {
  const rows = await ctx.db.many`
    with found as materialized (
      select max(key) as key, min(shelf) as shelf, min(brand) as brand, bit_or(traits) as traits,
        count(*)::integer as entries
      from (${matches}) matches group by group_id
    ), kinds as (
      select shelf, traits, count(*) as products, sum(entries) as entries from found group by shelf, traits
    )
    select case when row_number() over (order by key desc) = 1 then ${counts} end as counts, listed.*
    from (select) always left join (
      select page.key, product.*
      from (
        select key from found order by key desc
        limit ${sql.lit(PAGE_SIZE)} offset (select ${
    (page - 1) * PAGE_SIZE
  }::integer)) page,
      lateral (
        select ${productColumns} from products p ${joinDeal(ctx, userId)}
        where p.id = (select product_id from search_entries where no = (abs(page.key) % ${NUMBERS})::integer)
        offset 0) product
    ) listed on true
    order by key desc`;
  vocabulary.sawEdition(rows[0].counts.edition);
  return { ...rows[0].counts, items: rows[0].id ? rows : [] };
}
