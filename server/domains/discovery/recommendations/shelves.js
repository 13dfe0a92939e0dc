import { highestOf } from '../search/index.js';

const BEST_ITEMS = 40;
const DOCS_IN_A_STEP = 4096;
const REPEAT_PENALTY = 0.3;

/** Sales lead, and a rating is drawn towards 3.5 until many have given it. Only what is sold out has none. */
function meritOf(index, first) {
  let [sold, isInStock] = [0, false];
  for (
    let doc = first;
    doc < index.size && index.group[doc] === index.group[first];
    doc++
  ) {
    sold +=
      index.isListed[doc] && Math.floor(2 ** (index.salesDoublings[doc] - 1));
    isInStock ||= index.isListed[doc] && index.isInStock[doc];
  }
  const raters = index.ratingCount[first];
  return isInStock
    ? Math.log1p(sold) +
        Math.log1p(raters) / 4 +
        (index.rating[first] * raters + 3.5 * 10) / (raters + 10)
    : 0;
}

function describeShelf(index, place, docs) {
  const front = highestOf(index, docs, BEST_ITEMS, doc => meritOf(index, doc));
  const [pictured] = front
    .filter(doc => index.hasPicture[doc])
    .sort((a, b) => index.priceP[b] - index.priceP[a]);
  return {
    category: index.facetValues.categoryOf(place)?.name ?? '',
    subcategory: place.name,
    size: docs.length,
    best: front
      .map(doc => ({
        groupId: index.groupIdOf(doc),
        merit: meritOf(index, doc),
      }))
      .filter(({ merit }) => merit > 0),
    picturedId: pictured === undefined ? null : index.ids.at(pictured),
    worthP: front.reduce((sum, doc) => sum + index.priceP[doc], 0),
  };
}

/** Every leaf category of one store, with its best items. Run it with `inTurns`. */
export function* listShelves(index, { grocery }) {
  const { group, values, valuesStart, facetValues } = index;
  const docsByValue = facetValues.byId.map(value => (value.isLeaf ? [] : null));
  for (let doc = 0, lastGroup = -1; doc < index.size; doc++) {
    if (doc % DOCS_IN_A_STEP === 0) {
      yield;
    }
    if (
      index.isListed[doc] &&
      group[doc] !== lastGroup &&
      index.isGrocery[doc] === Number(grocery)
    ) {
      lastGroup = group[doc];
      for (let at = valuesStart[doc]; at < valuesStart[doc + 1]; at++) {
        docsByValue[values.items[at]]?.push(doc);
      }
    }
  }
  const shelves = [];
  for (const [id, docs] of docsByValue.entries()) {
    if (docs?.length > 0) {
      yield shelves.push(describeShelf(index, facetValues.byId[id], docs));
    }
  }
  return shelves;
}

/** The best sellers of some shelves, mixed so that one shelf does not fill the list. */
export const bestOf = shelves =>
  shelves
    .flatMap(({ best }) =>
      best.map((item, place) => ({
        groupId: item.groupId,
        score: item.merit - place * REPEAT_PENALTY,
      })),
    )
    .sort((a, b) => b.score - a.score)
    .slice(0, BEST_ITEMS);
