import { sumOf } from '../../rules/money.js';
import { sql } from '../platform/database/index.js';
import { anyOf, anyReading, phrase, tag, ZONE } from './terms.js';
import { isAccessory } from './text/titles.js';

/** In points, of which a product that has every word of the query gets 10,000. */
export const POINTS = {
  words: 10_000,
  asMeant: 1500,
  asTyped: 500,
  inName: 1000,
  inCategory: 1500,
  sideBySide: 2000,
  isTheThing: 1500,
  accessory: -2500,
  eachDoublingOfLength: -700,
};

const NAME = ZONE.thing + ZONE.name;
const SIGNALS_IN_A_STEP = 3;
const NO_SIGNAL = { query: null, points: 0 };
const ENOUGH_TO_STAY_POSITIVE = 100_000;

export const brevityOf = titleWords =>
  ENOUGH_TO_STAY_POSITIVE +
  Math.round(POINTS.eachDoublingOfLength * Math.log2(titleWords + 10));

/** BM25's inverse document frequency. */
const rarityOf = (products, allProducts) =>
  Math.log(1 + (Math.max(allProducts - products, 0) + 0.5) / (products + 0.5));

/** Gives each word its `share` of the query's meaning: the rarer the word, the larger. */
export function weigh(words, allProducts) {
  const rarities = words.map(
    word => rarityOf(word.looseProducts, allProducts) + (POINTS.flat ?? 1),
  );
  const total = sumOf(rarities, rarity => rarity);
  return words.map((word, at) => ({ ...word, share: rarities[at] / total }));
}

export const strictly = (word, zones) =>
  anyReading([...word.readings, ...word.compounds], zones);

export const loosely = (word, zones) =>
  anyReading([...word.looseReadings, ...word.compounds], zones);

function wordSignals(word, { isClosest, hasCategories }) {
  const within = isClosest ? loosely : strictly;
  const hasLooseReadings = word.looseReadings.length > word.readings.length;
  return [
    isClosest && [
      loosely(word),
      POINTS.words + (hasLooseReadings ? 0 : POINTS.asMeant),
    ],
    isClosest && hasLooseReadings && [strictly(word), POINTS.asMeant],
    word.readings.length > 1 && [phrase(word.readings[0]), POINTS.asTyped],
    [within(word, NAME), POINTS.inName],
    hasCategories && [within(word, ZONE.category), POINTS.inCategory],
  ]
    .filter(Boolean)
    .map(([query, points]) => ({ query, points: points * word.share }));
}

function pairSignals(words, { isClosest }) {
  const readingsOf = word =>
    anyReading(isClosest ? word.looseReadings : word.readings);
  return words.slice(1).map((word, at) => ({
    query: anyOf([
      `${readingsOf(words[at])}<->${readingsOf(word)}`,
      ...word.withPrevious.map(reading => phrase(reading)),
    ]),
    points: POINTS.sideBySide / (words.length - 1),
  }));
}

function thingSignals(words) {
  const wantsAccessory = words.some(word => word.readings.some(isAccessory));
  return [
    {
      query: anyOf(words.map(word => strictly(word, ZONE.thing))),
      points: POINTS.isTheThing,
    },
    ...(wantsAccessory
      ? []
      : [{ query: tag.accessory, points: POINTS.accessory }]),
  ];
}

/** SQL for how well entry `e` answers the words. */
export function relevanceOf(words, options) {
  if (words.length === 0) {
    return sql`e.standing`;
  }
  const signals = [
    ...words.flatMap(word => wordSignals(word, options)),
    ...pairSignals(words, options),
    ...thingSignals(words),
  ];
  // Padding keeps the number of distinct prepared statements small.
  while (signals.length % SIGNALS_IN_A_STEP > 0) {
    signals.push(NO_SIGNAL);
  }
  const terms = signals.map(
    ({ query, points }) =>
      sql`case when e.terms @@ ${query}::tsquery then ${Math.round(
        points,
      )}::integer else 0 end`,
  );
  return sql`(e.standing + e.brevity + ${sql.join(terms, sql` + `)})`;
}
