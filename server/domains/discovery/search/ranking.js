import { sumOf } from '../../../../rules/money.js';
import { sql } from '../../../platform/database/index.js';
import { anyOf, anyReading, phrase, tag, ZONE } from './terms.js';
import { isAccessory, thingIn } from './text/titles.js';

// What an entry scores, on top of its standing: 1,000 for being in stock, and a few hundred for
// ratings and sales. The first six are shared out among the query's words.
const POINTS = {
  words: 10_000,
  partOfWord: 7000,
  asMeant: 2500,
  asTyped: 1500,
  inName: 1000,
  inCategory: 1500,
  eachPairSideBySide: 1500,
  isTheThing: 1200,
  isOneOfTheLastTwoWords: 600,
  isAtHome: 2000,
  accessory: -2500,
  eachDoublingOfLength: -700,
};

const LEAST_WEIGHT = 3;
const TRUST_IN_CORRECTION = 0.6;
const TRUST_IN_QUANTITY = 1.2;

const NAME = ZONE.thing + ZONE.name;
const SIGNALS_IN_A_STEP = 3;
const NO_SIGNAL = { query: tag.nothing, points: 0 };
const ENOUGH_TO_STAY_POSITIVE = 100_000;

export const brevityOf = titleWords =>
  ENOUGH_TO_STAY_POSITIVE +
  Math.round(POINTS.eachDoublingOfLength * Math.log2(titleWords + 10));

/** BM25's inverse document frequency. */
const rarityOf = (products, allProducts) =>
  Math.log(1 + (Math.max(allProducts - products, 0) + 0.5) / (products + 0.5));

/** Gives each word its `share` of the query's meaning: the rarer the word, the larger. */
export function weigh(words, afterName, allProducts) {
  const thing =
    thingIn(words.filter(({ term }) => !afterName.includes(term))) ??
    words.at(-1);
  const weights = words.map(
    ({ looseProducts, correction, isQuantity }) =>
      (LEAST_WEIGHT + rarityOf(looseProducts, allProducts)) *
      (correction ? TRUST_IN_CORRECTION : 1) *
      (isQuantity ? TRUST_IN_QUANTITY : 1),
  );
  const total = sumOf(weights, weight => weight);
  return words.map((word, at) => ({
    ...word,
    share: weights[at] / total,
    isTheThing: word === thing,
  }));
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
    isClosest &&
      word.parts.length > 0 && [
        `${anyReading(word.parts)}&!${loosely(word)}`,
        POINTS.partOfWord,
      ],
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
    points: POINTS.eachPairSideBySide,
  }));
}

function thingSignals(words) {
  const thing = words.find(word => word.isTheThing);
  const wantsAccessory = words.some(word => word.readings.some(isAccessory));
  return [
    { query: strictly(thing, ZONE.thing), points: POINTS.isTheThing },
    {
      query: anyOf(words.slice(-2).map(word => strictly(word, ZONE.thing))),
      points: POINTS.isOneOfTheLastTwoWords,
    },
    thing.homeShelves.length > 0 && {
      query: anyOf(thing.homeShelves.map(tag.category)),
      points: POINTS.isAtHome,
    },
    !wantsAccessory && { query: tag.accessory, points: POINTS.accessory },
  ].filter(Boolean);
}

/** SQL for how well entry `e` answers the words. */
export function relevanceOf({ words, ...options }) {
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
      sql`case when e.terms @@ ${query}::tsquery then ${Math.round(points)}::integer else 0 end`,
  );
  return sql`(e.standing + e.brevity + ${sql.join(terms, sql` + `)})`;
}
