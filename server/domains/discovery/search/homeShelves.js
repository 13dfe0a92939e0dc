const LEAST_SHARE = 0.1;
const NEARLY_AS_FULL = 0.7;
const MAX_SHELVES = 6;
// So that a shelf of one product is no proof.
const DOUBT_IN_PRODUCTS = 2;

/**
 * The names of the shelves that a thing fills most, which is what its word means in this catalogue:
 * `salt` is at home under Salts, not under Bath. `things` are `{shelf, products}`.
 */
export function homeShelvesOf(things, { shelvesById }) {
  const counts = new Map();
  for (const { shelf: id, products } of things) {
    const shelf = shelvesById.get(id);
    counts.set(shelf, (counts.get(shelf) ?? 0) + products);
  }
  const filled = [...counts]
    .filter(([shelf]) => shelf?.subcategory || shelf?.category)
    .map(([shelf, count]) => ({
      name: shelf.subcategory || shelf.category,
      share: count / (shelf.products + DOUBT_IN_PRODUCTS),
    }))
    .sort((a, b) => b.share - a.share);
  const enough = Math.min(filled[0]?.share * NEARLY_AS_FULL, 0.5);
  return filled
    .filter(({ share }) => share >= Math.max(enough, LEAST_SHARE))
    .slice(0, MAX_SHELVES)
    .map(({ name }) => name);
}
