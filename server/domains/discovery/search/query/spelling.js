import editDistance from 'damerau-levenshtein';
import { stem } from '../text/inflections.js';
import {
  asInitials,
  isIndic,
  isTamil,
  pronounce,
  soundOf,
  unvoiced,
} from '../text/sounds.js';

// In edits: 1 is one wrong letter.
const COSTS = {
  doubledLetter: 0.4,
  sameSound: 0.7,
  otherInitial: 0.3,
  unlikeSound: 3,
};
const MAX_EDITS = 4;
const LEAST_LIKENESS = 0.5;

const squeezed = word => word.replace(/(.)\1/g, '$1');
const sortedLetters = word => [...word].sort().join('');

function editCost(typed, { text, word }, { sound, said }) {
  const edits = Math.min(
    editDistance(typed.term, text).steps,
    editDistance(typed.word, word).steps,
    editDistance(typed.word, text).steps,
  );
  if (edits > MAX_EDITS) {
    return Infinity;
  }
  const isByEar =
    sound === soundOf(text) ||
    sortedLetters(typed.word) === sortedLetters(word);
  const isSaidAlike =
    squeezed(typed.term) === squeezed(text) || said === pronounce(text);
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

export function termsNear({ vocabulary }, typed) {
  const { length } = typed.word;
  return new Set([
    ...oneEditFrom(typed.word).flatMap(
      word => vocabulary.get(stem(word)) ?? [],
    ),
    ...vocabulary.soundingLike(soundOf(typed.term)),
    ...(length < 7 ? [] : vocabulary.startingWith(typed.term.slice(0, 3))),
  ]);
}

/** Those of the `near` terms that the typed word may be a misspelling of. */
export function spellings(typed, near) {
  const { length } = typed.word;
  const allowed = length < 4 ? (length - 2) * 0.7 : length < 7 ? 1.4 : 2.4;
  const heard = { sound: soundOf(typed.term), said: pronounce(typed.term) };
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
      cost: editCost(typed, term, heard),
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
