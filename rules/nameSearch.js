import { cleanTyped } from './typedInput.js';

// Letters that are heard alike, or that English spellings confuse. Vowels, h and y are left out.
const SOUNDS = Object.entries({
  k: 'कखkq',
  g: 'गघg',
  c: 'चछc',
  j: 'जझjz',
  t: 'टठतथt',
  d: 'डढदधd',
  n: 'ङञणनमnm\u0901\u0902',
  p: 'पफpf',
  b: 'बभb',
  v: 'वvw',
  r: 'रऋr\u0943',
  l: 'लळl',
  s: 'शषसs',
});
const SOUND_OF = new Map(
  SOUNDS.flatMap(([sound, letters]) =>
    [...letters].map(letter => [letter, sound]),
  ),
);

const wordsOf = text =>
  cleanTyped(text)
    .normalize('NFD')
    .toLowerCase()
    .split(/[ ,()-]+/);

/** मुंबई, मुम्बई and Mumbai are all "nb". */
const soundOf = word =>
  [...word.replace(/c(?!h)/g, 'k')]
    .map(letter => SOUND_OF.get(letter))
    .join('')
    .replace(/(.)\1+/g, '$1');

const isSpeltLike = (word, typed) => word.startsWith(typed);

const soundsLike = (word, typed) =>
  isSpeltLike(word, typed) ||
  (/[क-ह]/.test(typed) && soundOf(word) === soundOf(typed));

const startsToSoundLike = (word, typed) =>
  soundsLike(word, typed) ||
  (/[क-ह]/.test(typed) &&
    soundOf(typed).length > 1 &&
    soundOf(word).startsWith(soundOf(typed)));

/**
 * The `items` whose `textOf` has a word that starts like each typed word. When there are none,
 * Hindi words are matched by their sound, against Hindi and English alike.
 */
export function findByName(items, typed, textOf) {
  const wanted = wordsOf(typed);
  const words = items.map(item => wordsOf(textOf(item)));
  for (const matches of [isSpeltLike, soundsLike, startsToSoundLike]) {
    const found = items.filter((_, place) =>
      wanted.every(each => words[place].some(word => matches(word, each))),
    );
    if (found.length > 0) {
      return found;
    }
  }
  return [];
}
