import { json, sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { announceChange } from '../products/changeLog.js';

export const getCategory = async ({ db }, id) =>
  found(
    await db.one`select * from category_listings where id = ${id}`,
    'category',
  );

/** The top categories, or the subcategories of `parent`, that hold any product. */
export function listCategories({ db }, parent) {
  const name = sql.id(parent ? 'subcategory' : 'category');
  const isWithin = parent ? sql`category = ${parent}` : sql`true`;
  return db.many`
    select c.*, products from category_listings c join (
      select ${name}, count(*) as products from (
        select category, subcategory from products
        union all
        select place.* from products, jsonb_to_recordset(other_categories) as place (category text, subcategory text)
        where other_categories <> '[]') listed
      where ${isWithin} group by 1) counted using (${name})
    where ${isWithin} and (subcategory = '') = ${sql.lit(!parent)}
    order by position, products desc, ${name}`;
}

/** Sets `hindiName` or `picture`. Null removes one. */
export async function updateCategory(ctx, id, { hindiName, picture }) {
  const changes = json({ hindi_name: hindiName, picture });
  await ctx.db.run`
    update categories c set (hindi_name, picture) = (select hindi_name, picture from jsonb_populate_record(c, ${changes}))
    where id = ${id}`;
  announceChange(ctx);
}

/** Puts a category at that place, from 1, among its neighbours, whose order is fixed from then on. */
export async function placeCategory(ctx, id, position) {
  const { category, subcategory } = await getCategory(ctx, id);
  const ids = (await listCategories(ctx, subcategory && category))
    .map(neighbour => neighbour.id)
    .filter(other => other !== id)
    .toSpliced(position - 1, 0, id);
  await ctx.db.run`
    update categories set position = array_position(${ids}::uuid[], id)
    where id in (select id from categories where id = any(${ids}::uuid[]) order by id for no key update)`;
  announceChange(ctx);
}
