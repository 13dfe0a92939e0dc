import { tidyAttributes } from '../../../../../rules/attributes.js';
import { discountPercent } from '../../../../../rules/money.js';
import { FACET, nameKey } from '../indexing/facetValues.js';

/** What `category` names: a category if there is one of that name, and else a subcategory. */
export function categoryNamed({ facetValues }, name) {
  const category = facetValues.get(FACET.category, name);
  return category?.products > 0
    ? category
    : facetValues.get(FACET.subcategory, name);
}

/** Within a category, its own subcategories are chosen and counted. */
export const subcategoryFacetFor = (index, { category }) =>
  category && categoryNamed(index, category)?.facet === FACET.category
    ? FACET.subcategoryOf(category)
    : FACET.subcategory;

function hasAnyOf({ values, valuesStart, facetValues }, wanted) {
  const isWanted = new Uint8Array(facetValues.byId.length);
  wanted.filter(Boolean).forEach(({ id }) => (isWanted[id] = 1));
  const { items } = values;
  return doc => {
    for (let at = valuesStart[doc]; at < valuesStart[doc + 1]; at++) {
      if (isWanted[items[at]] === 1) {
        return true;
      }
    }
    return false;
  };
}

/** `Colour:Red` and `Size:M` must be true of one variant, which must be in stock. */
function attributeFilters(index, chosen) {
  const byFacet = new Map();
  for (const text of chosen) {
    const asTyped = text.split(/:(.*)/s, 2);
    const [tidied] = Object.entries(
      tidyAttributes(Object.fromEntries([asTyped])),
    );
    const [value] = [asTyped, tidied].flatMap(
      ([name, its]) => index.facetValues.get(FACET.attribute(name), its) ?? [],
    );
    const key = nameKey(value?.facet ?? FACET.attribute(tidied[0]));
    byFacet.set(key, [...(byFacet.get(key) ?? []), value]);
  }
  return [...byFacet.values()].map(values => {
    const hasValue = hasAnyOf(index, values);
    return {
      facet: values.find(Boolean)?.facet,
      passes: doc => index.isInStock[doc] && hasValue(doc),
    };
  });
}

/**
 * The request's filters, as `{facet, passes(doc)}`. A filter with a `facet` is left out when that
 * facet is counted, so that the shopper sees what another choice would give.
 */
export function filtersOf(index, request, { priceInWords }, prices) {
  const { category, subcategory, grocery, minRating, minDiscount } = request;
  const brands = request.brand?.filter(Boolean) ?? [];
  const named = (facet, names) => ({
    facet,
    passes: hasAnyOf(
      index,
      names.map(name => index.facetValues.get(facet, name)),
    ),
  });
  const priced = (facet, { minPriceP = 0, maxPriceP = Infinity }) =>
    (minPriceP > 0 || maxPriceP < Infinity) && {
      facet,
      passes: doc => prices.of(doc) >= minPriceP && prices.of(doc) <= maxPriceP,
    };
  return [
    category && { passes: hasAnyOf(index, [categoryNamed(index, category)]) },
    grocery !== undefined && {
      passes: doc => index.isGrocery[doc] === Number(grocery),
    },
    request.inStock && { passes: doc => index.isInStock[doc] },
    request.primeEligible && { passes: doc => index.primeEligible[doc] },
    priced(undefined, priceInWords),
    priced('price', request),
    subcategory && named(subcategoryFacetFor(index, request), [subcategory]),
    brands.length > 0 && named(FACET.brand, brands),
    minRating && {
      facet: 'rating',
      passes: doc => index.rating[doc] >= minRating,
    },
    minDiscount && {
      facet: 'discount',
      passes: doc =>
        discountPercent(index.mrpP[doc], prices.of(doc)) >= minDiscount,
    },
    ...attributeFilters(index, request.attribute ?? []),
  ]
    .filter(Boolean)
    .map(({ facet = null, passes }) => ({ facet, passes }));
}

export const PASSES = -1;
export const FAILS = -2;

/** PASSES, or the place of the only filter that the document fails if that has a facet, or else FAILS. */
export function verdictOn(filters, doc) {
  let verdict = PASSES;
  for (let at = 0; at < filters.length && verdict !== FAILS; at++) {
    if (!filters[at].passes(doc)) {
      verdict = verdict === PASSES && filters[at].facet !== null ? at : FAILS;
    }
  }
  return verdict;
}
