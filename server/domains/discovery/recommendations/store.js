import { sumOf } from '../../../../rules/money.js';
import { bestOf } from './shelves.js';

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
    .map(([name, own]) => ({
      name,
      picture: pictureOf(own),
      size: sumOf(own, shelf => shelf.size),
      best: bestOf(own),
      sections: level === 'category' ? sectionsBy('subcategory', own) : [],
    }))
    .sort((a, b) => b.size - a.size);
}

/**
 * The shop or the grocery store as a tree of `sections`, the largest first, each with its `best`
 * items. A store with a single category opens straight on its subcategories.
 */
export function arrangeStore(shelves, grocery) {
  const categories = sectionsBy('category', shelves);
  const inner = categories.length === 1 ? categories[0].sections : [];
  return {
    grocery,
    isEmpty: shelves.length === 0,
    best: bestOf(shelves),
    categories,
    sections: inner.length > 1 ? inner : categories,
  };
}
