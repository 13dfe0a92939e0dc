/** For each filter sheet, the changes that clear it. */
export const CLEARED = {
  category: { category: undefined },
  brand: { brand: undefined },
  price: { minPriceP: undefined, maxPriceP: undefined },
  more: { minRating: undefined, inStock: undefined, primeEligible: undefined },
};

export const ALL_CLEARED = Object.assign({}, ...Object.values(CLEARED));

export const countChosen = (search, filters) =>
  Object.keys(filters).filter(name => search[name]).length;

/** The search that one of the server's suggestions stands for. */
export const searchOf = ({ text, kind }) =>
  ({
    query: { q: text },
    brand: { q: '', brand: [text] },
    category: { q: '', category: text },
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
