import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { sql } from '../../../../platform/database/index.js';
import { ownGroupId } from '../../products/save.js';
import { forEachRow } from './rows.js';

const repeatedSkus = sql`
  select sku, min(line) as first_line from incoming group by sku having count(*) > 1`;

const repeats = sql`
  select i.line, first_line, concat_ws(' and ',
      case when i.title <> first.title then 'title' end,
      case when i.options <> first.options then 'variant' end,
      case when (i.price_p, i.mrp_p) is distinct from (first.price_p, first.mrp_p) then 'price' end,
      case when i.last_count is distinct from first.last_count then 'stock' end) as difference,
    case when i.title = first.title and i.options is not distinct from first.options
      and (i.category, coalesce(i.subcategory, '')) <> (first.category, coalesce(first.subcategory, ''))
      then jsonb_build_object('category', i.category, 'subcategory', coalesce(i.subcategory, '')) end as other_place
  from (${repeatedSkus}) as repeated join incoming i using (sku) join incoming first on first.line = first_line
  where i.line > first_line`;

const addOtherPlaces = ({ db }) => db.run`
  update incoming set other_categories = to_jsonb(array(
    select distinct jsonb_array_elements(coalesce(other_categories, '[]') || places)
    order by 1 limit ${PRODUCT_LIMITS.otherCategories}))
  from (select first_line, jsonb_agg(other_place) as places from (${repeats}) repeats
    where other_place is not null group by first_line) listed
  where line = first_line`;

function report(findings, { line, firstLine, difference, otherPlace }) {
  if (!otherPlace) {
    findings.skip(
      line,
      difference
        ? `It clashes with line ${firstLine}, which was kept: the same product with another ${difference}`
        : `It repeats the product on line ${firstLine}`,
    );
  } else if (difference) {
    findings.note(
      line,
      `It adds a category to the product on line ${firstLine}, whose ${difference} was kept`,
    );
  }
}

/** Keeps the first row of each product. A later one that lists it elsewhere adds that category. */
export async function foldRepeats(ctx, findings) {
  if ((await forEachRow(ctx, repeats, row => report(findings, row))) > 0) {
    await addOtherPlaces(ctx);
    await ctx.db.run`
      delete from incoming i using (${repeatedSkus}) as repeated
      where i.sku = repeated.sku and i.line > first_line`;
  }
}

// Two products with the same title and options cannot be variants, since a shopper could not choose.
export const separateLookalikes = ({ db }) => db.run`
  with members as (
    select sku, group_id, options, line from incoming where group_is_guessed
    union all
    select sku, group_id, options, 0 from products
    where group_id in (select group_id from incoming where group_is_guessed)
  ), places as (
    select line, sku, first_value(sku) over (partition by group_id, options order by line) as holder from members
  )
  update incoming i set group_id = ${ownGroupId}
  from places where places.line = i.line and places.sku <> holder`;

export async function separateCrowds({ db }, findings) {
  const most = PRODUCT_LIMITS.variants;
  const count = await db.run`
    update incoming i set group_id = ${ownGroupId}
    where group_id in (select group_id from incoming group by group_id having count(*) > ${most})`;
  if (count > 0) {
    findings.warn({
      text: `An item has at most ${most} variants, so ${count} rows became separate products. Check the group column.`,
    });
  }
}
