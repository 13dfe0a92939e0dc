// The scope is the category or brand that the screen was opened on. New words are looked for
// within it, until the shopper leaves it.

export const NO_SCOPE = {
  category: undefined,
  subcategory: undefined,
  brand: undefined,
};

/** The parts of what was `opened` that the `search` still has. */
export const scopeOf = (opened, search) =>
  Object.fromEntries(
    Object.keys(NO_SCOPE)
      .filter(name => opened[name] && opened[name] === search[name])
      .map(name => [name, opened[name]]),
  );

export function scopeName({ category, subcategory, brand }, categoryName) {
  const place = subcategory ?? category;
  return place ? categoryName(place) : brand?.join(', ');
}
