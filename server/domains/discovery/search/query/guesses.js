import editDistance from 'damerau-levenshtein';
import { intersection } from '../indexing/postings.js';
import { relatedForms, stem } from '../text/inflections.js';
import { TYPE_WORDS } from '../text/productTypes.js';
import {
  asInitials,
  isIndic,
  isTamil,
  pronounce,
  soundOf,
  unvoiced,
} from '../text/sounds.js';
import {
  translationsBySound,
  translationsByStart,
  translationsByStem,
} from '../text/synonyms.js';
import { isEnglish } from '../text/words.js';

// A guess is `{kind, meanings, cost}`. Its cost is in edits: 1 is one wrong letter.
const COSTS = {
  doubledLetter: 0.4,
  sameSound: 0.7,
  otherInitial: 0.3,
  listedWord: 0.45,
  listedStem: 1.2,
  completion: 0.6,
  listedCompletion: 1,
  unlikeSound: 3,
};
const ODDS = {
  eachEdit: -6,
  productType: 1.5,
  withNeighbour: 2,
  besideNeighbour: 3,
};
const MAX_COMPLETIONS = 8;
const LEAST_LIKENESS = 0.5;

const squeezed = word => word.replace(/(.)\1/g, '$1');
const sortedLetters = word => [...word].sort().join('');

function editCost(typed, { text, word }) {
  const edits = Math.min(
    editDistance(typed.term, text).steps,
    editDistance(typed.word, word).steps,
    editDistance(typed.word, text).steps,
  );
  const isByEar =
    soundOf(typed.term) === soundOf(text) ||
    sortedLetters(typed.word) === sortedLetters(word);
  const isSaidAlike =
    squeezed(typed.term) === squeezed(text) ||
    pronounce(typed.term) === pronounce(text);
  const cost = isSaidAlike
    ? COSTS.doubledLetter * Math.sqrt(edits)
    : edits * (isByEar ? COSTS.sameSound : 1);
  return cost + (typed.term[0] === text[0] ? 0 : COSTS.otherInitial);
}

function oneEditFrom(word) {
  const edits = [];
  for (let at = 0; at <= word.length; at++) {
    const [start, rest] = [word.slice(0, at), word.slice(at)];
    edits.push(
      start + rest.slice(1),
      start + rest.charAt(1) + rest.charAt(0) + rest.slice(2),
    );
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      edits.push(start + letter + rest, start + letter + rest.slice(1));
    }
  }
  return edits;
}

function termsNear({ vocabulary }, typed) {
  const { length } = typed.word;
  return new Set([
    ...oneEditFrom(typed.word).flatMap(
      word => vocabulary.get(stem(word)) ?? [],
    ),
    ...vocabulary.soundingLike(soundOf(typed.term)),
    ...(length < 7 ? [] : vocabulary.startingWith(typed.term.slice(0, 3))),
  ]);
}

function spellings(typed, near) {
  const { length } = typed.word;
  const allowed = length < 4 ? (length - 2) * 0.7 : length < 7 ? 1.4 : 2.4;
  return [...near]
    .filter(
      ({ text }) =>
        text.length > 2 &&
        Math.abs(text.length - typed.term.length) <= 2 &&
        isIndic(text) === isIndic(typed.term),
    )
    .map(term => ({
      kind: 'spelling',
      meanings: [term.text],
      cost: editCost(typed, term),
    }))
    .filter(({ cost }) => cost > 0 && cost <= allowed);
}

/** The catalogue's words in another script that are said like this one. */
export function transliterations({ vocabulary }, { word, term }) {
  const heard = isTamil(word) ? unvoiced : sound => sound;
  const said = heard(pronounce(word));
  const likenessTo = other =>
    editDistance(said, heard(pronounce(other))).similarity;
  // The index knows `jeans` as `jean`, so `जींस` is looked up without its last sound too.
  const sounds = new Set([
    soundOf(term),
    soundOf(term).replace(/(?<=.)[sg]$/, ''),
  ]);
  return [...sounds]
    .flatMap(sound => vocabulary.soundingLike(sound))
    .filter(({ text }) => isIndic(text) !== isIndic(term))
    .map(other => ({
      meanings: [other.text],
      likeness: Math.max(
        likenessTo(other.word),
        likenessTo(other.text),
        likenessTo(`${other.text}s`),
      ),
    }))
    .concat(
      asInitials(term).map(initials => ({ meanings: [initials], likeness: 1 })),
    )
    .filter(({ likeness }) => likeness >= LEAST_LIKENESS)
    .map(({ meanings, likeness }) => ({
      kind: 'sound',
      meanings,
      cost: (1 - likeness) * COSTS.unlikeSound,
    }));
}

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
