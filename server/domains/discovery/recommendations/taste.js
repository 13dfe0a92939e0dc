import { DAY_S } from '../../../../rules/time.js';
import { boughtWith } from './sales.js';

const INTEREST = { view: 1, cart: 2, buy: 3 };
const NEUTRAL_STARS = 3;
const HALF_LIFE_S = 14 * DAY_S;
const MAX_INTERESTS = 6;

const PULL = { boughtWith: 1.5, similar: 1, sameCategory: 0.2 };

function interestIn({ kind, stars, at }, now) {
  const strength = stars
    ? (stars - NEUTRAL_STARS) * INTEREST.buy
    : INTEREST[kind];
  return strength / 2 ** ((now - at) / 1000 / HALF_LIFE_S);
}

/** The items that say most about a shopper. One that they rated badly has a negative weight. */
function strongestInterests(history, now) {
  const interests = new Map();
  for (const event of history) {
    const earlier = interests.get(event.groupId)?.weight ?? 0;
    const weight = earlier + interestIn(event, now);
    interests.set(event.groupId, { ...event, weight });
  }
  return [...interests.values()]
    .sort((a, b) => Math.abs(b.weight) - Math.abs(a.weight))
    .slice(0, MAX_INTERESTS);
}

/** Each list votes for its items, and more for its first ones. */
function tally(lists) {
  const scores = new Map();
  for (const { items, weight } of lists) {
    items.forEach(({ groupId }, place) =>
      scores.set(groupId, (scores.get(groupId) ?? 0) + weight / (place + 3)),
    );
  }
  return [...scores]
    .filter(([, score]) => score > 0)
    .sort(([, a], [, b]) => b - a)
    .map(([groupId]) => ({ groupId }));
}

/** Items that the shopper has not met, which go with those they liked and not with those they disliked. */
export async function picksFor(ctx, recommender, history) {
  const interests = strongestInterests(history, ctx.clock.now());
  if (interests.length === 0) {
    return [];
  }
  const partners = await boughtWith(
    ctx,
    interests.map(({ groupId }) => groupId),
  );
  const listsFor = async ({
    productId,
    groupId,
    category,
    isGrocery,
    weight,
  }) => [
    {
      weight: weight * PULL.boughtWith,
      items: partners.filter(({ withGroupId }) => withGroupId === groupId),
    },
    {
      weight: weight * PULL.similar,
      items: await recommender.similarTo(productId),
    },
    {
      weight: weight * PULL.sameCategory,
      items: category ? await recommender.bestIn(category, isGrocery) : [],
    },
  ];
  const lists = await Promise.all(interests.map(listsFor));
  const met = new Set(history.map(({ groupId }) => groupId));
  return tally(lists.flat()).filter(({ groupId }) => !met.has(groupId));
}

/** What the shopper bought and did not dislike: the most often bought first, then the latest. */
export function worthBuyingAgain(history) {
  const bought = new Map();
  for (const event of history) {
    if (
      event.kind === 'buy' &&
      (event.stars ?? NEUTRAL_STARS) >= NEUTRAL_STARS
    ) {
      const latest = bought.get(event.groupId) ?? { ...event, times: 0 };
      bought.set(event.groupId, { ...latest, times: latest.times + 1 });
    }
  }
  return [...bought.values()].sort((a, b) => b.times - a.times);
}
