export const ALL_CLEARED = {
  category: undefined,
  subcategory: undefined,
  brand: undefined,
  attribute: undefined,
  minPriceP: undefined,
  maxPriceP: undefined,
  minDiscount: undefined,
  minRating: undefined,
  inStock: undefined,
  primeEligible: undefined,
};

export const isFiltered = search =>
  Object.keys(ALL_CLEARED).some(name => search[name]);

/** How many results there are, not counting the close matches that follow a few exact ones. */
export const countOf = ({ closestFrom, total }) => closestFrom || total;

/** The search that one of the server's suggestions stands for. */
export const searchOf = ({ text, kind }) =>
  ({
    query: { q: text },
    brand: { q: '', brand: [text] },
    category: { q: '', category: text, subcategory: undefined },
  })[kind];

export function describePrices(t, { minPriceP, maxPriceP }) {
  // A band starts one paisa above the one before it.
  const fromP = minPriceP % 100 === 1 ? minPriceP - 1 : minPriceP;
  if (fromP && maxPriceP) {
    return t('search:price.between', { fromP, toP: maxPriceP });
  }
  if (maxPriceP) {
    return t('search:price.upTo', { toP: maxPriceP });
  }
  return fromP ? t('search:price.above', { fromP }) : undefined;
}
