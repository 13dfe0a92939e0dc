import { json, sql } from '../../../platform/database/index.js';
import { badField, conflict } from '../../../platform/errors.js';
import { runHooks } from '../../../platform/modules.js';
import {
  announceChange,
  lockCatalogue,
  markEdited,
} from '../products/changeLog.js';
import { getCategory } from './categories.js';
import { addCategories, isSamePlace } from './filing.js';

const idOf = ({ category, subcategory }) => sql`(
  select id from category_listings where category = ${category} and subcategory = ${subcategory})`;

/** The place as the shop already spells it, and whether it exists. `moved` may be changing its own letter case. */
async function findPlace({ db }, wanted, moved) {
  const lookUp = (category, subcategory) => db.one`
    select category, subcategory from category_listings
    where id <> ${moved.id} and lower(category) = lower(${category}) and lower(subcategory) = lower(${subcategory})
    order by (category, subcategory) = (${category}, ${subcategory}) desc`;
  const place = await lookUp(wanted.category, wanted.subcategory);
  const { category } = (await lookUp(wanted.category, '')) ?? wanted;
  return { to: place ?? { ...wanted, category }, exists: Boolean(place) };
}

function checkMove(from, { to, exists }, { merge }) {
  if (!from.subcategory && to.category === from.category) {
    throw badField(
      'category',
      'intoItself',
      'A category cannot go inside itself.',
    );
  }
  if (exists && !merge) {
    throw conflict(
      'categoryExists',
      'There is already a category of that name. To join the two, merge them.',
    );
  }
}

/** `match` and `change` are parts of a place: a top category that stays one keeps its subcategories. */
async function refileProducts(ctx, match, change) {
  const { db } = ctx;
  await db.run`
    update products set category = ${change.category}, subcategory = coalesce(${change.subcategory ?? null}, subcategory),
      ${markEdited(ctx)}
    where id in (
      select id from products
      where category = ${match.category} and subcategory = coalesce(${match.subcategory ?? null}, subcategory)
      order by id for no key update)`;
  await db.run`
    update products p set ${markEdited(ctx)}, other_categories = to_jsonb(array(
      select case when place @> ${json(match)} then place || ${json(change)} else place end
      from jsonb_array_elements(other_categories) place
      except select jsonb_build_object('category', p.category, 'subcategory', p.subcategory)))
    where other_categories <> '[]' and (other_categories @> ${json([match])} or other_categories @>
      jsonb_build_array(jsonb_build_object('category', category, 'subcategory', subcategory)))`;
}

/** Leaves the category's name, and every name that led to it, pointing at where it went. */
async function leaveAliases({ db }, from, moves) {
  for (const { id, to } of moves) {
    await db.run`update category_aliases set category_id = ${idOf(to)} where category_id = ${id}`;
  }
  const { to } = moves.find(({ id }) => id === from.id);
  if (!to.subcategory) {
    await db.run`
      insert into category_aliases select ${idOf(to)}, name, category_id from category_aliases
      where parent_id = ${from.id} on conflict do nothing`;
  }
  await db.run`
    insert into category_aliases select parent_id, name, ${idOf(to)} from categories where id = ${from.id}
    on conflict (parent_id, name) do update set category_id = excluded.category_id`;
}

/**
 * Renames a category, moves it under another or, if `merge` allows, joins it to one that exists.
 * Files that go on using its old name lead to the new one. Call it in a transaction.
 */
export async function moveCategory(ctx, id, { merge, ...wanted }) {
  await lockCatalogue(ctx);
  const from = await getCategory(ctx, id);
  const destination = await findPlace(ctx, wanted, from);
  const { to } = destination;
  if (isSamePlace(from, to)) {
    return;
  }
  checkMove(from, destination, { merge });
  const { category, subcategory } = from;
  const match = subcategory ? { category, subcategory } : { category };
  const change = subcategory || to.subcategory ? to : { category: to.category };
  const moved = await ctx.db.many`
    select id, to_jsonb(c) || ${json(change)} as "to" from category_listings c
    where category = ${category} and to_jsonb(c) @> ${json(match)} order by subcategory`;

  await addCategories(
    ctx,
    moved.map(move => move.to),
  );
  await leaveAliases(ctx, from, moved);
  await ctx.db.run`delete from categories where id = ${id}`;
  await refileProducts(ctx, match, change);
  await runHooks(ctx, 'categoryMoved', { from: { category, subcategory }, to });
  announceChange(ctx);
}
