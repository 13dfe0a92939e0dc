import { sumOf } from '../../../../../rules/money.js';
import { docOf, roleOf, seek, union } from '../indexing/postings.js';
import { ROLES } from '../indexing/roles.js';
import { HEAD_SHARE, POINTS } from './weights.js';

export const NO_MATCH = -Infinity;
const LEAST_WEIGHT = 3;

/** Whether a product has a word in a way that does not count, as "sugar-free" has `sugar`. */
export const isOnlyMention = score => score < POINTS.onlyMentioned / 2;

/** A clause scores a document by its role in the `postings`, or gives it `absent`. */
export function clause(postings, pointsFor, absent) {
  const points = new Float32Array(ROLES.length);
  ROLES.forEach((role, at) => (points[at] = pointsFor(role)));
  return { postings, points, absent };
}

const BLOCK_SIZE = 2048;

// Whoever is given a block has finished with it before the next is made, by any search.
const blockDocs = new Int32Array(BLOCK_SIZE);
const blockScores = new Float32Array(BLOCK_SIZE);

/** Scores some candidates clause by clause, and keeps those that none turns down. */
function scoreBlock(candidates, start, size, clauses) {
  const [docs, scores] = [blockDocs, blockScores];
  let count = Math.min(size, candidates.length - start);
  for (let at = 0; at < count; at++) {
    docs[at] = docOf(candidates[start + at]);
    scores[at] = 0;
  }
  for (const { postings, points, absent } of clauses) {
    let [kept, place] = [0, 0];
    for (let at = 0; at < count; at++) {
      const doc = docs[at];
      if (place < postings.length && docOf(postings[place]) < doc) {
        place = seek(postings, place + 1, doc);
      }
      const isThere = place < postings.length && docOf(postings[place]) === doc;
      const gain = isThere ? points[roleOf(postings[place++])] : absent;
      if (gain !== NO_MATCH) {
        docs[kept] = doc;
        scores[kept++] = scores[at] + gain;
      }
    }
    count = kept;
  }
  return { docs, scores, count };
}

/** The matches in order, a block at a time: the first `count` of `docs`, with their `scores`. */
export function* blocksOf(candidates, clauses) {
  for (let start = 0; start < candidates.length; start += BLOCK_SIZE) {
    yield scoreBlock(candidates, start, BLOCK_SIZE, clauses);
  }
}

const PROBE_SIZE = 32;

export function hasMatch(candidates, clauses, { orMention } = {}) {
  for (let start = 0; start < candidates.length; start += PROBE_SIZE) {
    const { scores, count } = scoreBlock(
      candidates,
      start,
      PROBE_SIZE,
      clauses,
    );
    for (let at = 0; at < count; at++) {
      if (orMention || !isOnlyMention(scores[at])) {
        return true;
      }
    }
  }
  return false;
}

export function asBlocks(hits) {
  hits.sort((a, b) => a.doc - b.doc);
  const docs = new Int32Array(hits.map(({ doc }) => doc));
  const scores = new Float32Array(hits.map(({ key }) => key));
  return [{ docs, scores, count: hits.length }];
}

const trustIn = ({ parts, guess }) => (parts ? 1.3 : guess ? 0.7 : 1);

/** Each word's share of the query's meaning, by BM25's inverse document frequency. */
export function sharesOf(index, words, lists) {
  const all = index.size - index.removals;
  const weights = lists.map(
    ({ length }, at) =>
      trustIn(words[at]) *
      (LEAST_WEIGHT + Math.log(1 + (all - length + 0.5) / (length + 0.5))),
  );
  const total = sumOf(weights, weight => weight);
  return weights.map(weight => weight / total);
}

export function pointsForWord(word, share, query, role, scale = 1) {
  if (word.negation) {
    return role === 'negated' ? POINTS.saysItIsWithout : NO_MATCH;
  }
  if (role === 'negated') {
    return POINTS.onlyMentioned;
  }
  const asAsked =
    word.isAfterName && (role === 'purpose' || role === 'detail')
      ? 'name'
      : role;
  const headShare =
    word === query.head ? (word.compound ? HEAD_SHARE.ofCompound : 1) : 0;
  return (
    share * POINTS.role[asAsked] +
    scale * headShare * (POINTS.headRole[role] ?? 0)
  );
}

/** The clauses that find nothing themselves: what must be absent, and a head noun of several words. */
export function sideClauses(index, { words, head }, scale = 1) {
  const absences = words
    .filter(({ negation }) => negation === 'implied')
    .map(({ postings }) =>
      clause(
        postings,
        role =>
          ({
            negated: POINTS.saysItIsWithout,
            description: POINTS.role.description,
            mixedCategory: 0,
          })[role] ?? NO_MATCH,
        0,
      ),
    );
  if (!head?.compound) {
    return absences;
  }
  const postings = union(head.compound.map(phrase => index.postingsOf(phrase)));
  return [
    ...absences,
    clause(postings, role => scale * (POINTS.headRole[role] ?? 0), 0),
  ];
}

export const soughtWords = ({ words }) =>
  words.filter(({ negation }) => negation !== 'implied');
