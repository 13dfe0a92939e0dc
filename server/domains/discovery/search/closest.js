import { sumOf } from '../../../../rules/money.js';
import { sql } from '../../../platform/database/index.js';
import { entriesMatching, matchesAmong } from './matches.js';
import { loosely, relevanceOf } from './ranking.js';
import { readItems, readResults } from './results.js';
import { allOf } from './terms.js';

/** With fewer exact matches than this, close ones make up the number. */
export const FEW_MATCHES = 10;

const MAX_WORDS = 8;
const FINE_TIERS = 24;
const IN_PLACE_OF_NONE = { leastShare: 0, entries: 200 };
const AFTER_A_FEW = { leastShare: 0.35, entries: 30 };

const byShare = (a, b) => b.share - a.share;

const isLoose = word => word.looseReadings.length > word.readings.length;

export const canLoosen = words => words.length > 1 || words.some(isLoose);

const subsetsOf = words =>
  words
    .reduce(
      (subsets, word) => subsets.flatMap(kept => [[...kept, word], kept]),
      [[]],
    )
    .filter(
      kept =>
        kept.length > 0 &&
        (kept.length < words.length ||
          words.length === MAX_WORDS ||
          words.some(isLoose)),
    )
    .map(kept => ({ kept, share: sumOf(kept, word => word.share) }));

/** Queries for products with only some of the words, starting with those that lose the least meaning. */
function tiersOf({ words: allWords, tags }, leastShare) {
  const words = allWords.toSorted(byShare).slice(0, MAX_WORDS);
  return subsetsOf(words)
    .filter(({ share }) => share >= leastShare)
    .sort(byShare)
    .filter(({ kept }, place) => place < FINE_TIERS || kept.length <= 2)
    .map(({ kept }, place) => {
      const missing = words.filter(
        word => place < FINE_TIERS && !kept.includes(word),
      );
      return allOf([
        ...kept.map(word => loosely(word)),
        ...missing.map(word => `!${loosely(word)}`),
        ...tags,
      ]);
    });
}

function closeMatches(ctx, search, { leastShare, entries }) {
  const relevance = relevanceOf({ ...search, isClosest: true });
  const tiers = entriesMatching(tiersOf(search, leastShare));
  return sql`${matchesAmong(ctx, { ...search, relevance }, tiers)} limit ${sql.lit(entries)}`;
}

export const findClosest = async (ctx, search) => ({
  ...(await readResults(
    ctx,
    search,
    closeMatches(ctx, search, IN_PLACE_OF_NONE),
  )),
  closestFrom: 0,
});

/** Puts close matches after the few exact ones. The filters' counts stay those of the exact ones. */
export async function addClosest(ctx, search, exact) {
  const close = await readItems(
    ctx,
    search,
    closeMatches(ctx, search, AFTER_A_FEW),
    FEW_MATCHES,
  );
  const shown = new Set(exact.items.map(({ groupId }) => groupId));
  const others = close.filter(({ groupId }) => !shown.has(groupId));
  const items = [...exact.items, ...others].slice(0, FEW_MATCHES);
  return others.length > 0
    ? { ...exact, items, total: items.length, closestFrom: exact.total }
    : exact;
}
