import { intersection } from '../indexing/postings.js';
import { relatedForms } from '../text/inflections.js';
import { TYPE_WORDS } from '../text/productTypes.js';
import { soundOf } from '../text/sounds.js';
import {
  translationsBySound,
  translationsByStart,
  translationsByStem,
} from '../text/synonyms.js';
import { isEnglish } from '../text/words.js';
import { spellings, termsNear, transliterations } from './spelling.js';

// A guess is `{kind, meanings, cost}`. Its cost is in edits: 1 is one wrong letter.
const COSTS = {
  listedWord: 0.45,
  listedStem: 1.2,
  completion: 0.6,
  listedCompletion: 1,
};
const ODDS = {
  eachEdit: -6,
  productType: 1.5,
  withNeighbour: 2,
  besideNeighbour: 3,
};
const MAX_COMPLETIONS = 8;

/** The commonest terms that start so. */
export const completionsOf = (index, start) =>
  index.vocabulary
    .startingWith(start)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_COMPLETIONS)
    .filter(term => term.read(index).length > 0)
    .map(({ text }) => text);

/** The English for the listed words that start so, where the shop has it. */
export const listedCompletionsOf = (index, start) =>
  translationsByStart(start)
    .filter(name => index.postingsOf(name).length > 0)
    .slice(0, MAX_COMPLETIONS);

function candidatesFor(index, typed, isLast) {
  const { word, term } = typed;
  const forms = { kind: 'spelling', meanings: relatedForms(term), cost: 1 };
  const isStocked = index.postingsOf(term).length > 0;
  // A real word is spelt right and is whole, even when the shop has nothing of the kind.
  if (TYPE_WORDS.has(term) || (term.length > 2 && isEnglish(term))) {
    return isStocked
      ? []
      : [
          ...transliterations(index, typed),
          ...(/(ed|ing)$/.test(term) ? [forms] : []),
        ];
  }
  if (isStocked) {
    return spellings(typed, index.vocabulary.soundingLike(soundOf(term)));
  }
  const respelt = spellings(typed, termsNear(index, typed)).filter(
    ({ meanings }) => !isLast || !meanings[0].startsWith(word),
  );
  const heard = word.length > 2 ? translationsBySound(word) : [];
  return [
    ...respelt,
    ...transliterations(index, typed),
    {
      kind: respelt.some(({ meanings }) => meanings[0] === heard[0])
        ? 'spelling'
        : 'sound',
      meanings: heard,
      cost: COSTS.listedWord,
      isListed: true,
    },
    {
      kind: 'sound',
      meanings: translationsByStem(word),
      cost: COSTS.listedStem,
      isListed: true,
    },
    {
      kind: 'completion',
      meanings: completionsOf(index, word),
      cost: COSTS.completion * (isLast ? 1 : 2),
    },
    {
      kind: 'completion',
      meanings: isLast ? listedCompletionsOf(index, word) : [],
      cost: COSTS.listedCompletion,
    },
  ];
}

/** What a word may have been meant as, each with its `odds` by itself, the likeliest first. */
export const guessesFor = (index, typed, isLast) =>
  index.remember(`guesses ${typed.word} ${isLast}`, () =>
    candidatesFor(index, typed, isLast)
      .flatMap(guess => {
        const counts = guess.meanings.map(
          meaning => index.postingsOf(meaning).length,
        );
        const products = Math.max(0, ...counts);
        const isType = TYPE_WORDS.has(guess.meanings[0]);
        const odds =
          Math.log(products + 0.5) +
          guess.cost * ODDS.eachEdit +
          isType * ODDS.productType;
        const meanings =
          products > 0
            ? guess.meanings.filter((_, at) => counts[at] > 0)
            : guess.meanings;
        const isSurelyMeant =
          (isType || guess.isListed) && guess.cost < 1 && meanings.length > 0;
        return products > 0 || isSurelyMeant
          ? { ...guess, meanings, products, odds }
          : [];
      })
      .sort((a, b) => b.odds - a.odds)
      .slice(0, 5),
  );

function supportFrom(index, [meaning], neighbour, side) {
  const together = intersection(
    index.postingsOf(meaning),
    neighbour.postings,
    50,
  ).length;
  const pair =
    side === 0
      ? `${neighbour.term} ${meaning}`
      : `${meaning} ${neighbour.term}`;
  return (
    together &&
    ODDS.withNeighbour +
      Math.log(together) +
      (index.postingsOf(pair).length > 0) * ODDS.besideNeighbour
  );
}

/**
 * The likeliest guess between the words `[before, after]`. A wrong letter that neither bears out
 * gives none: `coca cola` is not `cocoa cola`.
 */
export function likeliestBeside(index, guesses, neighbours) {
  const known = neighbours.map(word => word?.postings.length > 0 && word);
  if (!known.some(Boolean)) {
    return guesses[0];
  }
  return guesses
    .filter(({ meanings }) => !known.some(word => word.term === meanings[0]))
    .map(guess => ({
      ...guess,
      support: known.reduce(
        (sum, word, side) =>
          sum + (word && supportFrom(index, guess.meanings, word, side)),
        0,
      ),
    }))
    .filter(
      ({ support, cost, kind }) =>
        support > 0 || (cost < 1 && kind !== 'completion'),
    )
    .sort((a, b) => b.odds + b.support - a.odds - a.support)[0];
}
