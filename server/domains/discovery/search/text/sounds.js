const lettersOf = table =>
  new Map(
    table
      .trim()
      .split(/\s+/)
      .map(pair => [pair[0], pair.slice(1)]),
  );

const rewrite = (word, rules) =>
  rules.reduce((spelling, rule) => spelling.replace(...rule), word);

const CONSONANTS = lettersOf(`
  कk खkh गg घgh ङn चch छchh जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn \u0929n
  पp फph बb भbh मm यy रr \u0931r लl ळl \u0934l वv शsh षsh सs हh`);
const VOWELS = lettersOf(`
  अa आaa इi ईi उu ऊu ऋri ऎe एe ऐe ऒo ओo औo ऑo ऍe ॲa \u0901n \u0902n \u0903h`);
const VOWEL_SIGNS = lettersOf(`
  \u093eaa \u093fi \u0940i \u0941u \u0942u \u0943ri \u0945a \u0946e \u0947e \u0948a
  \u0949o \u094ao \u094bo \u094co \u0957o \u094d`);

export const isIndic = word => /^[\u0900-\u0d7f]/.test(word);

export const isTamil = word => /^[\u0b80-\u0bff]/.test(word);

// Unicode lays out every Indian script alike, so after a few local habits one table serves them all.
const AS_DEVANAGARI = [
  [/ஃப/g, 'फ'],
  [/(?:ங்|ങ്|\u0982)$/, 'न्ग'],
  [/(?<!ச்)ச(?!்ச)/g, 'स'],
  [/റ്റ/g, 'ट'],
  [/\u09cdয/g, ''],
  [/ভ/g, 'व'],
  [/ৎ/g, 'त्'],
  [/(?:\u0c02|\u0c82|\u0d02)$/, 'म्'],
  [/\u0bc8|\u0c48|\u0cc8|\u0d48/g, '\u093eइ'],
  [
    /[\u0980-\u0d7f]/g,
    letter => String.fromCharCode(0x900 + (letter.charCodeAt(0) % 0x80)),
  ],
];

/** A consonant carries an `a`, except at the end of the word. */
const romanise = word =>
  [...rewrite(word, AS_DEVANAGARI)]
    .map((letter, at, letters) => {
      const next = letters[at + 1];
      return CONSONANTS.has(letter)
        ? CONSONANTS.get(letter) + (next && !VOWEL_SIGNS.has(next) ? 'a' : '')
        : (VOWELS.get(letter) ?? VOWEL_SIGNS.get(letter) ?? letter);
    })
    .join('');

const LETTER_NAMES =
  'ए बी सी डी ई एफ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई जेड'.split(
    ' ',
  );
const LETTER_NAME = new RegExp(
  LETTER_NAMES.toSorted((a, b) => b.length - a.length)
    .map(name => `${name}(?!\\p{M})`)
    .join('|'),
  'gu',
);

/** Reads `एलजी` as `lg`. Gives nothing for a word that is not all names of letters. */
export function asInitials(word) {
  const initials = rewrite(word, AS_DEVANAGARI)
    .replace(/\u093f/g, '\u0940')
    .replace(LETTER_NAME, name =>
      String.fromCharCode(97 + LETTER_NAMES.indexOf(name)),
    );
  return isIndic(word) && /^[a-z]+$/.test(initials) ? [initials] : [];
}

const ENGLISH_SPELLING = [
  [/^kn/, 'n'],
  [/^wr/, 'r'],
  [/[ts]ion/g, 'shan'],
  [/ture/g, 'char'],
  [/tch/g, 'ch'],
  [/a[iy](?![aeiou])/g, 'e'],
  [/oa/g, 'o'],
  [/(?<!q)ui/g, 'oo'],
  [/[eiu]r(?![aeiouy])/g, 'ar'],
  [/u(?=[^aeiou]{2}|[^aeiou]$)(?<![aeo]u)/g, 'a'],
  [/wa(?=sh|t|l)/g, 'wo'],
  [/igh/g, 'ai'],
  [/dg/g, 'j'],
  [/(?<=s)ch|ch(?=[rnl])/g, 'k'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!h)/g, 'k'],
  [/qu/g, 'kv'],
  [/^x/, 'sh'],
  [/x/g, 'ks'],
  [/ge/g, 'je'],
  [/ea/g, 'i'],
  [/a([^aeiou])e$/, 'e$1'],
  [/i([^aeiou])e$/, 'ai$1'],
  [/(?<=[aeiouy].*[^aeiou])e$/, ''],
  [/(?<=[aeo])w(?![aeiou])/g, 'u'],
];

const FREE_SPELLING = [
  [/ee|y$/g, 'i'],
  [/oo/g, 'u'],
  [/ph/g, 'f'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/q/g, 'k'],
  [/(.)\1+/g, '$1'],
];

/** One spelling for the many ways of typing an Indian word: `chawal`, `chaaval`, `चावल`. */
export const plainSpelling = word =>
  rewrite(isIndic(word) ? romanise(word) : word, FREE_SPELLING);

/** Roughly how a word is said, whichever script it is in. */
export const pronounce = word =>
  plainSpelling(
    isIndic(word) ? word.replace('ेयर', 'ेर') : rewrite(word, ENGLISH_SPELLING),
  );

const SKELETON = [
  [/^[aeiou]+/, 'A'],
  [/(?<!^)[aeiouyh]/g, ''],
  [/c/g, 's'],
  [/j/g, 'g'],
  [/m(?=[pbfs])/g, 'n'],
  [/(.)\1+/g, '$1'],
];

/** The consonants that are heard. `mobile` and `मोबाइल` are both `mbl`. */
export const soundOf = word => rewrite(pronounce(word), SKELETON);

/** Tamil has one letter for k and g, one for t and d, and one for p and b. */
export const unvoiced = sound =>
  sound.replace(/[gdb]/g, letter => 'ktp'['gdb'.indexOf(letter)]);
