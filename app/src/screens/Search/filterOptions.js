import { CLEARED, describePrices } from './filters';

// For each filter sheet, its groups of options. An option's `changes` are what a tap on it does.

const categories = (_t, facets, draft) =>
  [facets.categories, facets.subcategories]
    .filter(level => level.length > 1)
    .map(level =>
      level.map(({ name, count }) => ({
        title: name,
        count,
        control: 'radio',
        checked: draft.category === name,
        changes: { category: name },
      })),
    );

function brands(_t, facets, { brand: chosen = [] }) {
  const option = ({ name, count }) => {
    const others = chosen.filter(
      other => other.toLowerCase() !== name.toLowerCase(),
    );
    const checked = others.length < chosen.length;
    const next = checked ? others : [...chosen, name];
    return {
      title: name,
      count,
      control: 'checkbox',
      checked,
      changes: next.length > 0 ? { brand: next } : CLEARED.brand,
    };
  };
  return [facets.brands.map(option)];
}

const prices = (t, facets, draft) => [
  facets.prices.map(({ count, ...band }) => ({
    title: describePrices(t, band),
    count,
    control: 'radio',
    checked:
      draft.minPriceP === band.minPriceP && draft.maxPriceP === band.maxPriceP,
    changes: band,
  })),
];

const more = (t, facets, draft) => [
  facets.ratings.map(({ minRating, count }) => ({
    title: t('search:rated', { stars: minRating }),
    icon: 'star',
    count,
    control: 'radio',
    checked: draft.minRating === minRating,
    changes: { minRating },
  })),
  [
    ['inStock', 'package-variant-closed'],
    ['primeEligible', 'crown'],
  ].map(([name, icon]) => ({
    title: t(`search:only.${name}`),
    icon,
    count: facets[name],
    control: 'switch',
    checked: draft[name],
    changes: { [name]: draft[name] ? undefined : true },
  })),
];

export const FILTER_OPTIONS = {
  category: categories,
  brand: brands,
  price: prices,
  more,
};
