import {
  attributeName,
  attributeValue,
  isColour,
} from '../../utils/attributes';
import { anyOf, oneOf, setting } from './filterOptions';
import { describePrices } from './filters';

const ASKED_FIRST = ['Gender', 'Size', 'Colour'];
const ASKED_LAST = ['Care', 'In the box', 'Warranty'];
const LEADING_ATTRIBUTES = 3;

const section = (key, title, options, more) => ({
  key,
  title,
  options,
  chosen: options.filter(each => each.checked).map(each => each.label),
  ...more,
});

/** The attributes that would narrow these results, with those that shoppers ask for first in front. */
export function attributesIn(facets) {
  const names = facets.attributes
    .filter(({ values }) => values.length > 1)
    .map(({ name }) => name);
  return [
    ...new Set([...ASKED_FIRST.filter(name => names.includes(name)), ...names]),
  ];
}

function attributeSections({ facets, search, keptAttributes = [] }) {
  const chosen = (search.attribute ?? []).map(each => each.split(':')[0]);
  const names = new Set([
    ...keptAttributes,
    ...attributesIn(facets),
    ...chosen,
  ]);
  return [...names].map(name => {
    const { values = [] } =
      facets.attributes.find(each => each.name === name) ?? {};
    return section(
      `${name}:`,
      attributeName(name),
      anyOf(search, 'attribute', values, `${name}:`).map(option => ({
        ...option,
        label: attributeValue(option.label),
        swatch: isColour(name) && option.label,
      })),
      { isAttribute: true, lists: isColour(name) ? 'colours' : undefined },
    );
  });
}

function placeSections(t, { facets, search, categoryName }) {
  const categories = oneOf(
    search,
    'category',
    facets.categories,
    categoryName,
  ).map(option => ({
    ...option,
    changes: { ...option.changes, subcategory: undefined },
  }));
  return [
    section('category', t('search:filter.category'), categories),
    section(
      'subcategory',
      t('search:filter.subcategory'),
      oneOf(search, 'subcategory', facets.subcategories, categoryName),
    ),
  ].filter(({ options, chosen }) => options.length > 1 || chosen.length > 0);
}

const priceAndBrand = (t, { facets, search }) => [
  section(
    'price',
    t('search:filter.price'),
    facets.prices.map(({ count, ...band }) =>
      setting(search, band, { label: describePrices(t, band), count }),
    ),
    { chosen: [describePrices(t, search)].filter(Boolean) },
  ),
  section(
    'brand',
    t('search:filter.brand'),
    anyOf(search, 'brand', facets.brands),
    {
      lists: 'brands',
      hasUnlisted: facets.brandCount > facets.brands.length,
    },
  ),
];

function atLeast(search, field, counted, labelOf) {
  const isListed =
    !search[field] || counted.some(each => each[field] === search[field]);
  return (isListed ? counted : [{ ...search, count: 0 }, ...counted]).map(
    ({ [field]: least, count }) =>
      setting(search, { [field]: least }, { label: labelOf(least), count }),
  );
}

const lastSections = (t, { facets, search }) => [
  section(
    'discount',
    t('search:filter.discount'),
    atLeast(search, 'minDiscount', facets.discounts, percent =>
      t('search:discounted', { percent }),
    ),
  ),
  section(
    'rating',
    t('search:filter.rating'),
    atLeast(search, 'minRating', facets.ratings, stars =>
      t('search:rated', { stars }),
    ),
  ),
  section(
    'delivery',
    t('search:filter.delivery'),
    ['inStock', 'primeEligible'].map(name =>
      setting(
        search,
        { [name]: true },
        {
          label: t(`search:only.${name}`),
          count: facets[name],
          control: 'checkbox',
        },
      ),
    ),
  ),
];

/**
 * The filters for a `search` with these `facets`, each `{key, title, options, chosen}`. The `scope`
 * that the screen was opened on is not among them. `keptAttributes` keep their places even when empty.
 */
export function filterSections(t, given) {
  const attributes = attributeSections(given);
  const leading = attributes
    .filter(({ key }) => !ASKED_LAST.some(name => key === `${name}:`))
    .slice(0, LEADING_ATTRIBUTES);
  const isOfUse = ({ key, isAttribute, options }) =>
    isAttribute ||
    key === 'price' ||
    options.some(each => each.count > 0 || each.checked);
  return [
    ...leading,
    ...placeSections(t, given),
    ...priceAndBrand(t, given),
    ...attributes.filter(each => !leading.includes(each)),
    ...lastSections(t, given),
  ].filter(each => isOfUse(each) && !given.scope[each.key]);
}

export const chosenIn = sections => sections.flatMap(each => each.chosen);
