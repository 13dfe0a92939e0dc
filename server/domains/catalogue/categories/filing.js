import { json } from '../../../platform/database/index.js';
import { badField } from '../../../platform/errors.js';

const MAX_CATEGORIES = 10_000;

export const isSamePlace = (a, b) =>
  a.category === b.category && a.subcategory === b.subcategory;

/** Adds those of the places, and of their parents, that are new. One may bring a `hindi_name`, `picture` and `position`. */
export async function addCategories({ db }, places) {
  const parents = places.map(({ category }) => ({ category, subcategory: '' }));
  const given = json([...places, ...parents]);
  await db.run`
    insert into categories (name, hindi_name, picture, position)
    select category, hindi_name, picture, position from jsonb_populate_recordset(null::category_listings, ${given})
    where subcategory = '' on conflict do nothing`;
  await db.run`
    insert into categories (parent_id, name, hindi_name, picture, position)
    select parent.id, subcategory, place.hindi_name, place.picture, place.position
    from jsonb_populate_recordset(null::category_listings, ${given}) place
      join categories parent on parent.parent_id is null and parent.name = category
    where subcategory <> '' on conflict do nothing`;
}

// A present name comes after a former one, and so wins.
const knownNames = ({ db }) => db.many`
  select coalesce(parent.name, '') as parent, known.name, place.category, place.subcategory
  from (select parent_id, name, category_id, false as is_present from category_aliases
    union all select parent_id, name, id, true from categories) known
  join category_listings place on place.id = known.category_id
  left join categories parent on parent.id = known.parent_id
  order by is_present`;

/**
 * Files products under the shop's own categories, whatever the letter case that they come with and
 * whatever staff have renamed or merged since. It notes the categories that the shop lacks.
 */
export async function openFiler(ctx) {
  const places = new Map();
  const added = [];
  const exactly = (parent, name) => `${parent}\n${name}`;
  const inAnyCase = (parent, name) => `${parent}\n\n${name.toLowerCase()}`;
  function remember({ parent, name, ...place }) {
    places.set(exactly(parent, name), place);
    places.set(inAnyCase(parent, name), place);
    return place;
  }
  const known = await knownNames(ctx);
  known.forEach(remember);

  function add(parent, name) {
    if (known.length + added.length >= MAX_CATEGORIES) {
      throw badField(
        'category',
        'tooManyCategories',
        `A shop has at most ${MAX_CATEGORIES} categories and subcategories.`,
      );
    }
    const place = { category: parent || name, subcategory: parent && name };
    added.push(place);
    return remember({ parent, name, ...place });
  }
  const under = (parent, name) =>
    places.get(exactly(parent, name)) ??
    places.get(inAnyCase(parent, name)) ??
    add(parent, name);

  function placeOf({ category, subcategory }) {
    const top = under('', category);
    return subcategory && !top.subcategory
      ? under(top.category, subcategory)
      : top;
  }

  return {
    file(product) {
      if (!product.category && !product.otherCategories) {
        return product;
      }
      const filed = { ...product };
      const main = product.category ? placeOf(product) : {};
      if (product.category) {
        filed.category = main.category;
        filed.subcategory = main.subcategory || (product.subcategory && '');
      }
      filed.otherCategories &&= product.otherCategories
        .map(placeOf)
        .filter(
          (place, at, all) =>
            ![main, ...all.slice(0, at)].some(seen => isSamePlace(seen, place)),
        );
      return filed;
    },
    saveNewCategories: () =>
      added.length > 0 && addCategories(ctx, added.splice(0)),
  };
}
