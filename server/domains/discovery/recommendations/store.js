import { sumOf } from '../../../../rules/money.js';
import { bestOf } from './shelves.js';

const keyOf = (category, subcategory) =>
  `${category}\t${subcategory}`.toLowerCase();

/** Gives each shelf its `picture`, and what staff have said of it and of its category. */
async function withDetails({ db }, shelves) {
  const [pictures, settings] = await Promise.all([
    db.many`select id, images[1] as picture from product_listings where id = any(${shelves.map(shelf => shelf.picturedId)}::uuid[])`,
    db.many`select * from category_listings where num_nonnulls(hindi_name, picture, position) > 0`,
  ]);
  const pictureById = new Map(pictures.map(({ id, picture }) => [id, picture]));
  const byKey = new Map(
    settings.map(row => [keyOf(row.category, row.subcategory), row]),
  );
  return shelves.map(shelf => ({
    ...shelf,
    picture: pictureById.get(shelf.picturedId),
    byStaff: {
      category: byKey.get(keyOf(shelf.category, '')),
      subcategory: byKey.get(keyOf(shelf.category, shelf.subcategory)),
    },
  }));
}

// The costliest shelf stands for its section: a phone for Mobiles, not a charging cable.
const pictureOf = shelves =>
  shelves.filter(shelf => shelf.picture).sort((a, b) => b.worthP - a.worthP)[0]
    ?.picture ?? null;

function sectionsBy(level, shelves) {
  const byName = new Map();
  for (const shelf of shelves.filter(each => each[level] !== '')) {
    byName.set(shelf[level], [...(byName.get(shelf[level]) ?? []), shelf]);
  }
  return [...byName]
    .map(([name, own]) => {
      const { hindiName, picture, position } = own[0].byStaff[level] ?? {};
      return {
        name,
        hindiName: hindiName ?? null,
        parent: level === 'category' ? null : own[0].category,
        picture: picture ?? pictureOf(own),
        position: position ?? Number.MAX_VALUE,
        size: sumOf(own, shelf => shelf.size),
        best: bestOf(own),
        sections: level === 'category' ? sectionsBy('subcategory', own) : [],
      };
    })
    .sort(
      (a, b) =>
        a.position - b.position ||
        b.size - a.size ||
        (a.name < b.name ? -1 : 1),
    );
}

/**
 * The shop or the grocery store as a tree of `sections`, each with its `best` items. They are in the
 * staff's order, and then the largest first. A store with a single category opens straight on its
 * subcategories.
 */
export async function arrangeStore(ctx, shelves, grocery) {
  const categories = sectionsBy('category', await withDetails(ctx, shelves));
  const inner = categories.length === 1 ? categories[0].sections : [];
  return {
    grocery,
    isEmpty: shelves.length === 0,
    best: bestOf(shelves),
    categories,
    sections: inner.length > 1 ? inner : categories,
  };
}
