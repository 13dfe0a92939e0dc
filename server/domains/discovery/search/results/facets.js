import quickselect from 'quickselect';
import { sumOf } from '../../../../../rules/money.js';
import { compareOptionValues } from '../../../../../rules/variants.js';
import { remembering } from '../../../../platform/remembering.js';
import { FACET, nameKey } from '../indexing/facetValues.js';
import { STEPS } from '../indexing/steps.js';
import { categoryNamed, subcategoryFacetFor } from './filters.js';

const MAX_NAMES = 1000;
const MAX_ATTRIBUTES = 12;
const MAX_ATTRIBUTE_VALUES = 100;

// An attribute that fewer of the results have does not suit them, as Storage does not suit shirts.
const LEAST_COVERAGE = 0.1;

function valuesByFacet(values) {
  const byFacet = new Map();
  for (const value of values) {
    if (!byFacet.get(value.facet)?.push(value)) {
      byFacet.set(value.facet, [value]);
    }
  }
  return byFacet;
}

function largest(values = [], counts, limit) {
  const compare = (a, b) =>
    counts[b.id] - counts[a.id] ||
    (a.name < b.name ? -1 : Number(a.name > b.name));
  if (values.length > limit) {
    quickselect(values, limit, 0, values.length - 1, compare);
  }
  return values.slice(0, limit).sort(compare);
}

/** The chosen attributes, then those that can narrow the most results. */
function suitedAttributes(byFacet, counts, { filters, total }) {
  return [...byFacet.values()]
    .filter(([{ attribute }]) => attribute)
    .map(values => ({
      name: values[0].attribute,
      values,
      isChosen: filters.some(({ facet }) => facet === values[0].facet),
      canNarrow: values.length > 1,
      coverage: Math.min(sumOf(values, ({ id }) => counts[id]) / total, 1),
    }))
    .filter(({ isChosen, coverage }) => isChosen || coverage >= LEAST_COVERAGE)
    .sort(
      (a, b) =>
        b.isChosen - a.isChosen ||
        b.canNarrow - a.canNarrow ||
        b.coverage - a.coverage ||
        (a.name < b.name ? -1 : 1),
    )
    .slice(0, MAX_ATTRIBUTES);
}

const isMeasure = remembering(name => compareOptionValues(name, '') < 0);

function countedSteps(counts, facet) {
  const counted = [];
  STEPS.forEach((step, place) => {
    if (step.facet === facet && counts[place] > 0) {
      counted.push({ count: counts[place], ...step.choice });
    }
  });
  return counted;
}

/** The reply's `facets`, from the tally. */
export function facetsOf(index, { tally, filters }, request) {
  const { values: counts, total } = tally;
  const steps = facet => countedSteps(tally.steps, facet);
  const byFacet = valuesByFacet(tally.met);
  const listed = (values, limit = MAX_NAMES) =>
    largest(values, counts, limit).map(({ id, name }) => ({
      name,
      count: counts[id],
    }));
  const chosenCategory =
    request.category && categoryNamed(index, request.category);
  const brandLike = request.brandLike && nameKey(request.brandLike);
  return {
    categories: listed(
      byFacet
        .get(FACET.category)
        ?.filter(value => !chosenCategory || value === chosenCategory),
    ),
    subcategories: listed(
      byFacet
        .get(subcategoryFacetFor(index, request))
        ?.filter(({ name }) => name),
    ),
    brands: listed(
      byFacet
        .get(FACET.brand)
        ?.filter(({ name }) => !brandLike || nameKey(name).includes(brandLike)),
    ),
    brandCount: byFacet.get(FACET.brand)?.length ?? 0,
    attributes: suitedAttributes(byFacet, counts, { filters, total }).map(
      ({ name, values }) => {
        const commonest = listed(values, MAX_ATTRIBUTE_VALUES);
        return {
          name,
          values: isMeasure(commonest[0].name)
            ? commonest.sort((a, b) => compareOptionValues(a.name, b.name))
            : commonest,
        };
      },
    ),
    prices: steps('price'),
    ratings: steps('rating'),
    discounts: steps('discount'),
    inStock: steps('inStock')[0]?.count ?? 0,
    primeEligible: steps('primeEligible')[0]?.count ?? 0,
  };
}
