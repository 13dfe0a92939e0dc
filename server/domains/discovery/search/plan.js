import { sumOf } from '../../../../rules/money.js';
import { MAX_AMOUNT_P } from '../../../platform/schemas.js';
import { traitsWanted } from './facets.js';
import { relevanceOf, strictly, weigh } from './ranking.js';
import { allOf, anyOf, tag } from './terms.js';

const EVERYTHING = anyOf([tag.grocery(true), tag.grocery(false)]);

export const filterTags = ({ category, brand = [], grocery }) =>
  [
    category && tag.category(category),
    brand.length > 0 && anyOf(brand.map(tag.brand)),
    grocery !== undefined && tag.grocery(grocery),
  ].filter(Boolean);

export function shelvesFor({ shelves }, { category, grocery }) {
  const wanted = category && tag.category(category);
  const isInCategory = shelf =>
    [shelf.category, shelf.subcategory].map(tag.category).includes(wanted);
  return shelves.filter(
    shelf =>
      (grocery ?? shelf.isGrocery) === shelf.isGrocery &&
      (!wanted || isInCategory(shelf)),
  );
}

function priceRange(limits) {
  const minPriceP = Math.max(...limits.map(limit => limit.minPriceP ?? 0));
  const maxPriceP = Math.min(
    ...limits.map(limit => limit.maxPriceP ?? MAX_AMOUNT_P),
  );
  return {
    minPriceP,
    maxPriceP,
    hasPriceRange: minPriceP > 0 || maxPriceP < MAX_AMOUNT_P,
  };
}

/** All that the queries need to know of a search: what matches, in which order, and about how many. */
export function planSearch(
  vocabulary,
  request,
  { words: allWords, afterName, priceInWords },
) {
  const found = allWords.filter(word => word.products > 0);
  const words = weigh(
    found.length > 0 ? found : allWords,
    afterName,
    vocabulary.products,
  );
  const tags = filterTags(request);
  const isOnlySigns =
    Boolean(request.q?.trim()) &&
    words.length + Object.keys(priceInWords).length === 0;
  const shelves = isOnlySigns ? [] : shelvesFor(vocabulary, request);
  const onShelves = sumOf(shelves, shelf => shelf.products);
  const hasCategories = shelves.some(
    shelf => shelf.category || shelf.subcategory,
  );
  const hasBrand = request.brand.length > 0;
  return {
    vocabulary,
    userId: request.userId,
    sort: request.sort,
    page: request.page,
    words,
    lacksWords: words.length < allWords.length,
    tags,
    match: isOnlySigns
      ? tag.nothing
      : allOf([...words.map(word => strictly(word)), ...tags]) || EVERYTHING,
    traits: traitsWanted(request),
    ...priceRange([request, priceInWords]),
    hasCategories,
    relevance: relevanceOf({ words, hasCategories }),
    shelves,
    isWholeShelves: words.length === 0 && !hasBrand,
    atMost: Math.min(onShelves, ...words.map(word => word.products)),
    // As if words fell on products by chance. Words typed together meet more often than that.
    atLeast: words.reduce(
      (count, word) => count * Math.min(word.products / vocabulary.products, 1),
      hasBrand ? 0 : onShelves,
    ),
  };
}
